from uuid import uuid4

import pytest

from tests.support.factories import create_reservation, create_space, create_window
from tests.support.responses import get_error
from tests.support.sharing import end_window, fetch_reservation, fetch_space, list_ids
from tests.support.times import parse_local_time


async def update_space(user, space, **changes):
    return await user.send_request("PATCH", f"/spaces/{space['id']}", changes)


async def delete_space(user, space):
    return await user.send_request("DELETE", f"/spaces/{space['id']}")


async def test_member_adds_a_space(owner, building):
    response = await owner.send_request("POST", "/spaces", {"label": " P-3 ", "note": "Level -1"})

    space = response.json()
    assert response.status_code == 201
    assert (space["label"], space["note"]) == ("P-3", "Level -1")
    assert (space["ownerId"], space["buildingId"]) == (owner.id, building["id"])


async def test_label_of_30_and_note_of_120_characters_are_accepted(owner):
    space = await create_space(owner, "ž" * 30, note="🚗" * 120)

    assert (space["label"], space["note"]) == ("ž" * 30, "🚗" * 120)


@pytest.mark.parametrize(
    ("field", "value"), [("label", " "), ("label", "x" * 31), ("note", "x" * 121)]
)
async def test_text_outside_its_length_limits_is_refused(owner, field, value):
    response = await owner.send_request("POST", "/spaces", {"label": "P-3", field: value})

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["fieldErrors"]) == [field]


async def test_retry_with_the_same_id_adds_one_space(owner):
    body = {"id": str(uuid4()), "label": "P-3"}
    first = await owner.fetch_json("POST", "/spaces", body)

    second = await owner.fetch_json("POST", "/spaces", body)

    assert second == first
    assert list_ids(await owner.fetch_json("GET", "/spaces")) == [body["id"]]


async def test_list_holds_only_own_spaces_in_natural_order(owner, neighbour):
    await create_space(owner, "P-10")
    await create_space(owner, "P-2")
    await create_space(neighbour, "P-5")

    spaces = await owner.fetch_json("GET", "/spaces")

    assert [space["label"] for space in spaces] == ["P-2", "P-10"]


@pytest.mark.parametrize("label", ["P-3", "p 3", "P3", "P–3"])
async def test_duplicate_label_is_refused_naming_who_listed_it(neighbour, space, label):
    response = await neighbour.send_request("POST", "/spaces", {"label": label})

    assert get_error(response) == (409, "space_label_taken")
    assert response.json()["details"]["owner"] == {"displayName": "Ana Novak", "apartment": "12"}


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"label": "P-4"}, ("P-4", "Level -1")),
        ({"label": "p 3"}, ("p 3", "Level -1")),
        ({"note": "By the lift"}, ("P-3", "By the lift")),
        ({"note": ""}, ("P-3", None)),
        ({"note": None}, ("P-3", None)),
    ],
)
async def test_edit_changes_only_the_given_fields(owner, space, changes, expected):
    await update_space(owner, space, **changes)

    updated = await fetch_space(owner, space)
    assert (updated["label"], updated["note"]) == expected


async def test_rename_to_a_label_in_use_is_refused(owner, space):
    other_space = await create_space(owner, "P-4")

    response = await update_space(owner, other_space, label="p3")

    assert get_error(response) == (409, "space_label_taken")


async def test_rename_releases_the_previous_label(owner, space):
    await update_space(owner, space, label="P-4")

    response = await owner.send_request("POST", "/spaces", {"label": "P-3"})

    assert response.status_code == 201


async def test_only_the_owner_can_edit_a_space(admin, space):
    assert get_error(await update_space(admin, space, label="P-4")) == (403, "forbidden")


async def test_only_the_owner_can_delete_a_space(admin, space):
    assert get_error(await delete_space(admin, space)) == (403, "forbidden")


async def test_deleted_space_is_not_listed(owner, space):
    response = await delete_space(owner, space)

    assert response.status_code == 204
    assert await owner.fetch_json("GET", "/spaces") == []


async def test_repeated_deletion_succeeds(owner, space):
    await delete_space(owner, space)

    assert (await delete_space(owner, space)).status_code == 204


async def test_neighbour_cannot_repeat_a_deletion(owner, neighbour, space):
    await delete_space(owner, space)

    assert get_error(await delete_space(neighbour, space)) == (403, "forbidden")


async def test_deleted_space_cannot_be_shared(owner, space):
    await delete_space(owner, space)

    body = {"spaceId": space["id"], "endAt": parse_local_time("17:00")}
    response = await owner.send_request("POST", "/windows", body)

    assert get_error(response) == (403, "forbidden")


async def test_deletion_releases_the_label(owner, neighbour, space):
    await delete_space(owner, space)

    response = await neighbour.send_request("POST", "/spaces", {"label": "P-3"})

    assert response.status_code == 201


@pytest.mark.parametrize("start", [None, "14:00"], ids=["open", "scheduled"])
async def test_live_window_blocks_deletion(owner, space, start):
    await create_window(owner, space, start)

    assert get_error(await delete_space(owner, space)) == (409, "space_has_window")


async def test_window_ended_early_does_not_block_deletion(owner, space, window):
    await end_window(owner, window)

    assert (await delete_space(owner, space)).status_code == 204


async def test_window_past_its_end_does_not_block_deletion(owner, space, window, clock):
    clock.set_time(parse_local_time("17:00"))

    assert (await delete_space(owner, space)).status_code == 204


async def test_deletion_keeps_neighbours_history_under_the_label(
    owner, neighbour, space, window, clock
):
    reservation = await create_reservation(neighbour, window)
    clock.set_time(parse_local_time("18:00"))

    await delete_space(owner, space)

    entry = await fetch_reservation(neighbour, reservation)
    assert entry["space"] == {"id": space["id"], "label": "P-3", "note": None}
