import pytest

from tests.support.factories import (
    create_reservation,
    create_space,
    create_space_request,
    create_user,
    create_window,
)
from tests.support.responses import list_notifications

NOTIFICATION_KINDS_BY_TOGGLE = {
    "notifyNewFree": "window_opened",
    "notifyMySpace": "reservation_created",
    "notifySpaceRequests": "space_requested",
}


@pytest.mark.parametrize(
    "changes",
    [
        {"displayName": "Benjamin"},
        {"apartment": "4b"},
        {"notifyNewFree": False},
        {"notifyMySpace": False},
        {"notifySpaceRequests": False},
        {},
    ],
)
async def test_update_changes_only_the_given_fields(neighbour, changes):
    profile = await neighbour.fetch_json("GET", "/me")

    updated_profile = await neighbour.fetch_json("PATCH", "/me", changes)

    assert updated_profile == {**profile, **changes}
    assert await neighbour.fetch_json("GET", "/me") == updated_profile


async def test_update_ignores_fields_that_are_not_editable(client, admin, building):
    user = await create_user(client)
    profile = await user.fetch_json("GET", "/me")

    await user.fetch_json(
        "PATCH", "/me", {"id": admin.id, "email": "new@example.com", "buildingId": building["id"]}
    )

    assert await user.fetch_json("GET", "/me") == profile


@pytest.mark.usefixtures("window")
async def test_neighbours_see_the_new_name_and_apartment(owner, neighbour):
    await owner.fetch_json("PATCH", "/me", {"displayName": "Ana Horvat", "apartment": "14"})

    [window] = await neighbour.fetch_json("GET", "/windows?open=1")
    assert window["owner"] == {"displayName": "Ana Horvat", "apartment": "14"}


@pytest.mark.parametrize(("toggle", "disabled_kind"), NOTIFICATION_KINDS_BY_TOGGLE.items())
async def test_toggle_disables_only_its_own_kind(owner, neighbour, window, toggle, disabled_kind):
    await owner.fetch_json("PATCH", "/me", {toggle: False})

    await create_window(neighbour, await create_space(neighbour, "P-4"))
    await create_reservation(neighbour, window)
    await create_space_request(neighbour, "18:00", "20:00")

    kinds = {item["kind"] for item in await owner.fetch_json("GET", "/notifications")}
    assert kinds == set(NOTIFICATION_KINDS_BY_TOGGLE.values()) - {disabled_kind}


async def test_toggle_set_before_joining_applies_in_the_building(client, building, owner, space):
    user = await create_user(client)
    await user.fetch_json("PATCH", "/me", {"notifyNewFree": False})
    await user.fetch_json("POST", "/buildings/join", {"inviteCode": building["inviteCode"]})

    await create_window(owner, space)

    assert await list_notifications(user, "window_opened") == []


async def test_toggle_can_be_enabled_again(owner, neighbour, space):
    await neighbour.fetch_json("PATCH", "/me", {"notifyNewFree": False})
    await neighbour.fetch_json("PATCH", "/me", {"notifyNewFree": True})

    await create_window(owner, space)

    assert len(await list_notifications(neighbour, "window_opened")) == 1
