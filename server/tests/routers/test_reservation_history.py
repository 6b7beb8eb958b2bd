"""Reservation lists: the holder's own, and the owner's history of a space."""

import pytest

from tests.support.factories import create_reservation, create_space, create_window
from tests.support.history import advance_90_days
from tests.support.responses import get_error
from tests.support.sharing import cancel_reservation, fetch_reservation, list_ids
from tests.support.times import format_period, parse_local_time


async def list_space_history(owner, space):
    return await owner.fetch_json("GET", f"/spaces/{space['id']}/reservations")


async def test_holder_sees_the_label_the_note_and_the_owner(neighbour, space, window):
    await create_reservation(neighbour, window)

    [entry] = await neighbour.fetch_json("GET", "/reservations")

    assert entry["space"] == {"id": space["id"], "label": "P-3", "note": "Level -1"}
    assert entry["owner"] == {"displayName": "Ana Novak", "apartment": "12"}


async def test_holder_sees_only_own_reservations_latest_start_first(admin, neighbour, window):
    earlier = await create_reservation(neighbour, window, "10:00", "11:00")
    later = await create_reservation(neighbour, window, "14:00", "15:00")
    await create_reservation(admin, window, "12:00", "13:00")

    reservations = await neighbour.fetch_json("GET", "/reservations")

    assert list_ids(reservations) == list_ids([later, earlier])


@pytest.mark.parametrize(
    ("now", "expected"), [("2027-01-14 00:30", "active"), ("2027-01-14 02:00", "completed")]
)
async def test_overnight_reservation_is_active_until_its_end(
    owner, neighbour, space, clock, now, expected
):
    window = await create_window(owner, space, end="2027-01-14 08:00")
    reservation = await create_reservation(neighbour, window, "22:00", "2027-01-14 02:00")

    clock.set_time(parse_local_time(now))

    assert (await fetch_reservation(neighbour, reservation))["status"] == expected


@pytest.mark.parametrize(("start", "expected_count"), [("11:59", 1), ("12:00", 0)])
async def test_history_covers_90_days_without_the_worker(
    owner, neighbour, space, window, clock, start, expected_count
):
    await create_reservation(neighbour, window, end="12:00")

    await advance_90_days(clock, start, owner, neighbour)

    assert len(await neighbour.fetch_json("GET", "/reservations")) == expected_count
    assert len(await list_space_history(owner, space)) == expected_count


async def test_space_history_names_upcoming_and_past_holders(
    owner, admin, neighbour, space, window, clock
):
    await create_reservation(neighbour, window, "10:00", "12:00")
    clock.set_time(parse_local_time("18:00"))
    evening_window = await create_window(owner, space, end="23:00")
    await create_reservation(admin, evening_window, "20:00", "22:00")

    history = await list_space_history(owner, space)

    assert [(entry["holder"], format_period(entry), entry["status"]) for entry in history] == [
        ({"displayName": "Maja Kovač", "apartment": "9"}, ("20:00", "22:00"), "active"),
        ({"displayName": "Ben", "apartment": "4"}, ("10:00", "12:00"), "completed"),
    ]


async def test_space_history_shows_a_cancellation(owner, neighbour, space, window):
    await cancel_reservation(neighbour, await create_reservation(neighbour, window))

    [entry] = await list_space_history(owner, space)

    assert entry["status"] == "cancelled"


async def test_space_history_excludes_the_owners_other_spaces(owner, neighbour, window):
    other_space = await create_space(owner, "P-4")
    await create_reservation(neighbour, window)

    assert await list_space_history(owner, other_space) == []


async def test_space_history_does_not_name_a_former_member(
    owner, neighbour, building, space, window
):
    await create_reservation(neighbour, window)
    await neighbour.fetch_json("DELETE", f"/buildings/{building['id']}/members/{neighbour.id}")

    [entry] = await list_space_history(owner, space)

    assert entry["holder"] is None


async def test_only_the_owner_can_read_the_space_history(admin, space):
    response = await admin.send_request("GET", f"/spaces/{space['id']}/reservations")

    assert get_error(response) == (403, "forbidden")
