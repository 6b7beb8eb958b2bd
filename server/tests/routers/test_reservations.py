"""Reserving and cancelling."""

from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.factories import create_reservation, create_space, create_window
from tests.support.responses import get_error, list_notifications
from tests.support.sharing import (
    cancel_reservation,
    end_window,
    fetch_free_periods,
    fetch_reservation,
    list_ids,
)
from tests.support.times import build_period, format_period, parse_local_time


async def post_reservation(user, window, start=None, end="12:00", **fields):
    body = {"windowId": window["id"], **build_period(start, end), **fields}
    return await user.send_request("POST", "/reservations", body)


async def test_member_reserves_an_open_window(neighbour, space, window):
    response = await post_reservation(neighbour, window, end="12:00")

    reservation = response.json()
    assert (response.status_code, reservation["status"]) == (201, "active")
    assert (reservation["spaceId"], reservation["userId"]) == (space["id"], neighbour.id)
    assert format_period(reservation) == ("10:00", "12:00")


async def test_two_hours_from_now_round_outward(neighbour, window, clock):
    clock.set_time(parse_local_time("10:08"))

    reservation = await create_reservation(neighbour, window, end="12:08")

    assert format_period(reservation) == ("10:00", "12:15")


async def test_two_hours_across_the_daylight_saving_change_are_elapsed_time(
    owner, neighbour, space, clock
):
    clock.set_time(parse_local_time("2027-03-28 01:30"))
    window = await create_window(owner, space, end="2027-03-28 08:00")

    response = await post_reservation(neighbour, window, endAt=clock() + timedelta(hours=2))

    assert format_period(response.json()) == ("2027-03-28 01:30", "2027-03-28 04:30")


async def test_scheduled_window_can_be_reserved_days_ahead(owner, neighbour, space):
    window = await create_window(owner, space, "2027-01-16 09:00", "2027-01-16 18:00")

    await create_reservation(neighbour, window, "2027-01-16 09:00", "2027-01-16 12:00")

    assert await fetch_free_periods(neighbour, window) == [("2027-01-16 12:00", "2027-01-16 18:00")]


async def test_own_space_cannot_be_reserved(owner, window):
    assert get_error(await post_reservation(owner, window)) == (403, "own_space")


@pytest.mark.parametrize(
    ("start", "end", "field", "code"),
    [
        ("13:45", "15:00", "startAt", "reservation_outside_window"),
        (None, "15:00", "startAt", "reservation_outside_window"),
        ("16:00", "17:01", "endAt", "reservation_outside_window"),
        ("14:00", "14:15", "endAt", "reservation_too_short"),
        ("09:45", "15:00", "startAt", "start_in_past"),
    ],
)
async def test_invalid_period_is_refused(owner, neighbour, space, start, end, field, code):
    window = await create_window(owner, space, "14:00", "17:00")

    response = await post_reservation(neighbour, window, start, end)

    assert get_error(response) == (422, code)
    assert list(response.json()["fieldErrors"]) == [field]


async def test_last_listed_30_minutes_can_be_reserved(neighbour, window, clock):
    clock.set_time(parse_local_time("16:30:59"))

    reservation = await create_reservation(neighbour, window, end="17:00")

    assert format_period(reservation) == ("16:30", "17:00")


async def test_window_ended_early_cannot_be_reserved(owner, neighbour, window):
    await end_window(owner, window)

    assert get_error(await post_reservation(neighbour, window)) == (409, "window_closed")


@pytest.mark.parametrize(
    ("start", "end"),
    [("12:00", "14:00"), ("11:00", "12:01"), ("13:59", "15:00"), ("11:00", "15:00")],
)
async def test_overlapping_reservation_is_a_conflict(admin, neighbour, window, start, end):
    await create_reservation(admin, window, "12:00", "14:00")

    response = await post_reservation(neighbour, window, start, end)

    assert get_error(response) == (409, "reservation_conflict")


@pytest.mark.parametrize(("start", "end"), [("10:00", "12:00"), ("14:00", "17:00")])
async def test_adjacent_reservations_coexist(admin, neighbour, window, start, end):
    await create_reservation(admin, window, "12:00", "14:00")

    assert (await post_reservation(neighbour, window, start, end)).status_code == 201


async def test_retry_with_the_same_id_reserves_and_notifies_once(owner, neighbour, window):
    reservation_id = str(uuid4())
    first = await post_reservation(neighbour, window, id=reservation_id)

    second = await post_reservation(neighbour, window, id=reservation_id)

    assert (second.status_code, second.json()) == (201, first.json())
    assert list_ids(await neighbour.fetch_json("GET", "/reservations")) == [reservation_id]
    assert len(await list_notifications(owner, "reservation_created")) == 1


async def test_retry_of_the_second_reservation_does_not_hit_the_limit(neighbour, window):
    await create_reservation(neighbour, window, "10:00", "11:00")
    second = await create_reservation(neighbour, window, "12:00", "13:00")

    response = await post_reservation(neighbour, window, "12:00", "13:00", id=second["id"])

    assert (response.status_code, response.json()) == (201, second)


async def test_id_of_another_members_reservation_is_refused(admin, neighbour, window):
    existing = await create_reservation(admin, window)

    response = await post_reservation(neighbour, window, "14:00", "15:00", id=existing["id"])

    assert get_error(response) == (403, "forbidden")


async def test_limit_of_two_counts_running_and_upcoming_reservations(owner, neighbour, window):
    other_window = await create_window(owner, await create_space(owner, "P-4"))
    await create_reservation(neighbour, window, "10:00", "11:00")
    await create_reservation(neighbour, other_window, "12:00", "13:00")

    response = await post_reservation(neighbour, window, "14:00", "15:00")

    assert get_error(response) == (409, "reservation_limit_reached")


async def test_two_reservations_at_the_same_time_are_allowed(owner, neighbour, window):
    other_window = await create_window(owner, await create_space(owner, "P-4"))
    await create_reservation(neighbour, window)

    assert (await post_reservation(neighbour, other_window)).status_code == 201


async def test_cancelled_reservation_does_not_count_toward_the_limit(neighbour, window):
    await create_reservation(neighbour, window, "10:00", "11:00")
    second = await create_reservation(neighbour, window, "12:00", "13:00")
    await cancel_reservation(neighbour, second)

    assert (await post_reservation(neighbour, window, "14:00", "15:00")).status_code == 201


async def test_finished_reservations_do_not_count_with_the_worker_stopped(
    owner, neighbour, space, clock
):
    window = await create_window(owner, space, end="2027-01-14 17:00")
    other_space = await create_space(owner, "P-4")
    other_window = await create_window(owner, other_space, end="2027-01-14 17:00")
    await create_reservation(neighbour, window, end="2027-01-14 10:00")
    await create_reservation(neighbour, other_window, end="2027-01-14 10:00")
    clock.set_time(parse_local_time("2027-01-14 10:01"))

    response = await post_reservation(neighbour, window, end="2027-01-14 12:00")

    assert response.status_code == 201


@pytest.mark.parametrize("start", [None, "11:00"], ids=["running", "upcoming"])
async def test_cancelling_frees_the_reserved_time(neighbour, window, start):
    reservation = await create_reservation(neighbour, window, start)

    response = await cancel_reservation(neighbour, reservation)

    assert response.status_code == 204
    assert (await fetch_reservation(neighbour, reservation))["status"] == "cancelled"
    assert await fetch_free_periods(neighbour, window) == [("10:00", "17:00")]


async def test_cancelling_twice_succeeds_and_notifies_once(owner, neighbour, window):
    reservation = await create_reservation(neighbour, window)
    await cancel_reservation(neighbour, reservation)

    response = await cancel_reservation(neighbour, reservation)

    assert response.status_code == 204
    assert len(await list_notifications(owner, "reservation_cancelled")) == 1


async def test_cancelling_a_finished_reservation_leaves_it_completed(neighbour, window, clock):
    reservation = await create_reservation(neighbour, window, end="12:00")
    clock.set_time(parse_local_time("12:00"))

    await cancel_reservation(neighbour, reservation)

    assert (await fetch_reservation(neighbour, reservation))["status"] == "completed"


async def test_cancelling_a_voided_reservation_leaves_it_voided(owner, neighbour, window):
    reservation = await create_reservation(neighbour, window)
    await end_window(owner, window, confirmed=[reservation])

    await cancel_reservation(neighbour, reservation)

    assert (await fetch_reservation(neighbour, reservation))["status"] == "voided"


async def test_only_the_holder_can_cancel(owner, neighbour, window):
    reservation = await create_reservation(neighbour, window)

    assert get_error(await cancel_reservation(owner, reservation)) == (403, "forbidden")
