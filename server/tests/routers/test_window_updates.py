"""Changing the return time of a window."""

import pytest

from tests.support.factories import create_reservation, create_window
from tests.support.responses import get_error, list_notifications
from tests.support.sharing import (
    end_window,
    fetch_free_periods,
    fetch_live_window,
    fetch_reservation,
    format_periods,
    list_ids,
    update_window_end,
)
from tests.support.times import format_period, parse_local_time


@pytest.mark.parametrize(
    ("end", "expected_end"), [("15:00", "15:00"), ("20:00", "20:00"), ("20:14", "20:00")]
)
async def test_owner_moves_the_end_either_way(owner, neighbour, window, end, expected_end):
    response = await update_window_end(owner, window, end)

    assert format_period(response.json()) == ("10:00", expected_end)
    assert await fetch_free_periods(neighbour, window) == [("10:00", expected_end)]


async def test_scheduled_window_stays_scheduled(owner, space):
    window = await create_window(owner, space, "14:00", "17:00")

    updated = (await update_window_end(owner, window, "19:00")).json()

    assert (updated["status"], format_period(updated)) == ("scheduled", ("14:00", "19:00"))


async def test_14_day_limit_counts_from_the_time_of_the_change(owner, window, clock):
    clock.set_time(parse_local_time("16:00"))

    response = await update_window_end(owner, window, "2027-01-27 16:00")

    assert format_period(response.json()) == ("10:00", "2027-01-27 16:00")


@pytest.mark.parametrize(
    ("end", "code"),
    [
        ("10:00", "end_in_past"),
        ("10:30", "window_too_short"),
        ("2027-01-27 10:15", "end_too_far_ahead"),
    ],
)
async def test_end_beyond_a_limit_is_refused(owner, window, end, code):
    assert get_error(await update_window_end(owner, window, end)) == (422, code)


async def test_only_the_owner_can_change_the_time(admin, window):
    assert get_error(await update_window_end(admin, window, "20:00")) == (403, "forbidden")


async def test_window_ended_early_cannot_be_changed(owner, window):
    await end_window(owner, window)

    assert get_error(await update_window_end(owner, window, "20:00")) == (409, "window_closed")


async def test_window_past_its_end_cannot_be_extended(owner, window, clock):
    clock.set_time(parse_local_time("17:00"))

    assert get_error(await update_window_end(owner, window, "20:00")) == (409, "window_closed")


async def test_change_is_not_announced_again(owner, neighbour, window):
    response = await update_window_end(owner, window, "20:00")

    assert response.status_code == 200
    assert len(await list_notifications(neighbour, "window_opened")) == 1


async def test_reservation_up_to_the_new_end_is_not_affected(owner, neighbour, window):
    reservation = await create_reservation(neighbour, window, end="14:00")

    response = await update_window_end(owner, window, "14:00")

    current = await fetch_reservation(neighbour, reservation)
    assert response.status_code == 200
    assert (current["status"], format_period(current)) == ("active", ("10:00", "14:00"))
    assert await list_notifications(neighbour, "reservation_shortened") == []


async def test_warning_names_only_the_reservations_past_the_new_end(
    owner, admin, neighbour, window
):
    await create_reservation(neighbour, window, "10:00", "11:00")
    shortened = await create_reservation(neighbour, window, "12:00", "15:00")
    voided = await create_reservation(admin, window, "15:00", "17:00")

    response = await update_window_end(owner, window, "14:00")

    details = response.json()["details"]
    assert get_error(response) == (409, "reservations_unconfirmed")
    assert list_ids(details["affectedReservations"]) == list_ids([shortened, voided])
    assert details["shortenedReservationIds"] == [shortened["id"]]


async def test_partly_confirmed_change_has_no_effect(owner, admin, neighbour, space, window):
    confirmed = await create_reservation(neighbour, window, "12:00", "15:00")
    await create_reservation(admin, window, "15:00", "17:00")

    response = await update_window_end(owner, window, "14:00", confirmed=[confirmed])

    current = await fetch_live_window(owner, space)
    assert get_error(response) == (409, "reservations_unconfirmed")
    assert format_period(current) == ("10:00", "17:00")
    assert format_periods(current["reservations"]) == [("12:00", "15:00"), ("15:00", "17:00")]


async def test_reservation_is_shortened_if_30_minutes_remain(owner, neighbour, window):
    reservation = await create_reservation(neighbour, window, "14:00", "17:00")

    await update_window_end(owner, window, "14:30", confirmed=[reservation])

    current = await fetch_reservation(neighbour, reservation)
    assert (current["status"], format_period(current)) == ("active", ("14:00", "14:30"))


async def test_running_reservation_counts_its_length_from_its_start(
    owner, neighbour, window, clock
):
    reservation = await create_reservation(neighbour, window, "10:00", "17:00")
    clock.set_time(parse_local_time("13:55"))

    await update_window_end(owner, window, "14:00", confirmed=[reservation])

    current = await fetch_reservation(neighbour, reservation)
    assert (current["status"], format_period(current)) == ("active", ("10:00", "14:00"))


@pytest.mark.parametrize("end", ["14:15", "14:00", "12:00"])
async def test_reservation_is_voided_if_less_than_30_minutes_remain(owner, neighbour, window, end):
    reservation = await create_reservation(neighbour, window, "14:00", "17:00")

    await update_window_end(owner, window, end, confirmed=[reservation])

    assert (await fetch_reservation(neighbour, reservation))["status"] == "voided"
    assert len(await list_notifications(neighbour, "reservation_voided")) == 1


async def test_repeated_change_succeeds_and_notifies_once(owner, neighbour, window):
    reservation = await create_reservation(neighbour, window, end="17:00")
    await update_window_end(owner, window, "14:00", confirmed=[reservation])

    response = await update_window_end(owner, window, "14:00", confirmed=[reservation])

    assert response.status_code == 200
    assert len(await list_notifications(neighbour, "reservation_shortened")) == 1
