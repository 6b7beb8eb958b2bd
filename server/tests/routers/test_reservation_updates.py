"""Extending a reservation and leaving early."""

import pytest

from tests.support.factories import create_reservation
from tests.support.responses import get_error, list_notifications
from tests.support.sharing import (
    cancel_reservation,
    complete_reservation,
    end_window,
    fetch_free_periods,
    fetch_reservation,
    update_reservation_end,
)
from tests.support.times import format_local_time, format_period, parse_local_time


@pytest.fixture
async def reservation(neighbour, window):
    return await create_reservation(neighbour, window, "10:00", "12:00")


async def test_extension_moves_the_end_of_the_same_reservation(neighbour, reservation):
    await update_reservation_end(neighbour, reservation, "13:50")

    [current] = await neighbour.fetch_json("GET", "/reservations")
    assert (current["id"], format_period(current)) == (reservation["id"], ("10:00", "14:00"))


async def test_earlier_end_frees_the_rest(neighbour, window, reservation):
    await update_reservation_end(neighbour, reservation, "11:00")

    assert await fetch_free_periods(neighbour, window) == [("11:00", "17:00")]


async def test_extension_can_reach_the_next_reservation(admin, neighbour, window, reservation):
    await create_reservation(admin, window, "12:15", "15:00")

    assert (await update_reservation_end(neighbour, reservation, "12:15")).status_code == 200


async def test_extension_into_the_next_reservation_is_a_conflict(
    admin, neighbour, window, reservation
):
    await create_reservation(admin, window, "14:00", "15:00")

    response = await update_reservation_end(neighbour, reservation, "14:15")

    assert get_error(response) == (409, "reservation_conflict")


async def test_holder_at_the_limit_can_extend(neighbour, window, reservation):
    await create_reservation(neighbour, window, "15:00", "16:00")

    assert (await update_reservation_end(neighbour, reservation, "13:00")).status_code == 200


@pytest.mark.parametrize(
    ("end", "code"),
    [
        ("17:15", "reservation_outside_window"),
        ("10:15", "reservation_too_short"),
        ("10:00", "end_in_past"),
    ],
)
async def test_invalid_end_is_refused(neighbour, reservation, end, code):
    assert get_error(await update_reservation_end(neighbour, reservation, end)) == (422, code)


async def test_finished_reservation_cannot_be_extended(neighbour, reservation, clock):
    clock.set_time(parse_local_time("12:00"))

    response = await update_reservation_end(neighbour, reservation, "13:00")

    assert get_error(response) == (409, "reservation_not_active")


async def test_voided_reservation_cannot_be_extended(owner, neighbour, window, reservation):
    await end_window(owner, window, confirmed=[reservation])

    response = await update_reservation_end(neighbour, reservation, "13:00")

    assert get_error(response) == (409, "reservation_not_active")


async def test_only_the_holder_can_extend(owner, reservation):
    response = await update_reservation_end(owner, reservation, "13:00")

    assert get_error(response) == (403, "forbidden")


async def test_repeated_extension_succeeds_and_notifies_once(owner, neighbour, reservation):
    await update_reservation_end(neighbour, reservation, "13:00")

    response = await update_reservation_end(neighbour, reservation, "13:00")

    assert response.status_code == 200
    assert len(await list_notifications(owner, "reservation_changed")) == 1


async def test_max_end_is_the_end_of_the_window(neighbour, reservation):
    current = await fetch_reservation(neighbour, reservation)

    assert format_local_time(current["maxEndAt"]) == "17:00"


@pytest.mark.parametrize("next_start", ["12:00", "14:00"])
async def test_max_end_is_the_start_of_the_next_reservation(
    admin, neighbour, window, reservation, next_start
):
    await create_reservation(admin, window, "16:00", "17:00")
    await create_reservation(admin, window, next_start, "15:00")

    current = await fetch_reservation(neighbour, reservation)

    assert format_local_time(current["maxEndAt"]) == next_start


async def test_max_end_ignores_cancelled_reservations(admin, neighbour, window, reservation):
    await cancel_reservation(admin, await create_reservation(admin, window, "14:00", "15:00"))

    current = await fetch_reservation(neighbour, reservation)

    assert format_local_time(current["maxEndAt"]) == "17:00"


async def test_max_end_is_null_once_the_reservation_is_finished(neighbour, reservation, clock):
    clock.set_time(parse_local_time("12:00"))

    assert (await fetch_reservation(neighbour, reservation))["maxEndAt"] is None


@pytest.mark.parametrize(
    ("now", "expected_end"), [("10:00", "10:15"), ("11:05", "11:15"), ("11:59", "12:00")]
)
async def test_leaving_completes_the_reservation_at_the_next_quarter_hour(
    neighbour, reservation, clock, now, expected_end
):
    clock.set_time(parse_local_time(now))

    await complete_reservation(neighbour, reservation)

    current = await fetch_reservation(neighbour, reservation)
    assert (current["status"], format_period(current)) == ("completed", ("10:00", expected_end))


async def test_leaving_lets_a_neighbour_reserve_at_once(
    admin, neighbour, window, reservation, clock
):
    clock.set_time(parse_local_time("11:05"))
    await complete_reservation(neighbour, reservation)

    next_reservation = await create_reservation(admin, window, end="13:00")

    assert format_period(next_reservation) == ("11:00", "13:00")


async def test_leaving_twice_succeeds_and_notifies_once(owner, neighbour, reservation, clock):
    first = await complete_reservation(neighbour, reservation)
    clock.set_time(parse_local_time("11:00"))

    second = await complete_reservation(neighbour, reservation)

    assert (second.status_code, second.json()) == (200, first.json())
    assert len(await list_notifications(owner, "reservation_completed")) == 1


async def test_upcoming_reservation_cannot_be_completed(neighbour, window):
    upcoming = await create_reservation(neighbour, window, "14:00", "15:00")

    response = await complete_reservation(neighbour, upcoming)

    assert get_error(response) == (409, "reservation_not_started")


async def test_cancelled_reservation_cannot_be_completed(neighbour, reservation):
    await cancel_reservation(neighbour, reservation)

    response = await complete_reservation(neighbour, reservation)

    assert get_error(response) == (409, "reservation_not_active")


async def test_only_the_holder_can_complete(owner, reservation):
    assert get_error(await complete_reservation(owner, reservation)) == (403, "forbidden")
