"""A manual share on a space with a Mon–Fri 08:00–17:30 schedule. Today is Wednesday 2027-01-13."""

import pytest

from tests.support.factories import create_recurrence_rule, create_reservation
from tests.support.responses import get_error
from tests.support.sharing import (
    cancel_reservation,
    end_window,
    fetch_live_window,
    fetch_space,
    skip_occurrence,
    update_recurrence_rule,
    update_window_end,
)
from tests.support.times import build_period, format_period, parse_local_time

WEDNESDAY, THURSDAY, FRIDAY = "2027-01-13", "2027-01-14", "2027-01-15"
THURSDAY_PERIOD = (f"{THURSDAY} 08:00", f"{THURSDAY} 17:30")


@pytest.fixture(autouse=True)
async def rule(owner, space):
    return await create_recurrence_rule(owner, space)


async def share_space(owner, space, start, end, confirmed_dates=()):
    body = {
        "spaceId": space["id"],
        **build_period(start, end),
        "confirmedDisplacedDates": confirmed_dates,
    }
    return await owner.send_request("POST", "/windows", body)


def get_displaced_dates(response):
    assert get_error(response) == (409, "displaced_dates_unconfirmed")
    return response.json()["details"]["displacedDates"]


@pytest.mark.parametrize(
    ("start", "end", "expected"),
    [
        (None, "12:00", [WEDNESDAY]),
        (None, f"{THURSDAY} 08:00", [WEDNESDAY]),
        (None, f"{THURSDAY} 08:15", [WEDNESDAY, THURSDAY]),
        ("2027-01-16 09:00", "2027-01-16 18:00", [WEDNESDAY, THURSDAY, FRIDAY]),
    ],
)
async def test_confirmation_names_the_displaced_days(owner, space, start, end, expected):
    response = await share_space(owner, space, start, end)

    assert get_displaced_dates(response) == expected


async def test_partly_confirmed_share_has_no_effect(owner, space):
    window = await fetch_live_window(owner, space)

    response = await share_space(owner, space, None, f"{THURSDAY} 12:00", [WEDNESDAY])

    assert get_displaced_dates(response) == [WEDNESDAY, THURSDAY]
    assert await fetch_live_window(owner, space) == window


async def test_confirmation_omits_skipped_days(owner, space):
    await skip_occurrence(owner, space, THURSDAY)

    response = await share_space(owner, space, None, f"{FRIDAY} 12:00")

    assert get_displaced_dates(response) == [WEDNESDAY, FRIDAY]


async def test_confirmation_names_only_the_open_day_of_a_paused_schedule(owner, space, rule):
    await update_recurrence_rule(owner, rule, isPaused=True)

    response = await share_space(owner, space, f"{FRIDAY} 09:00", f"{FRIDAY} 12:00")

    assert get_displaced_dates(response) == [WEDNESDAY]


async def test_confirmation_names_a_day_extended_past_its_scheduled_hours(owner, space, clock):
    await update_window_end(owner, await fetch_live_window(owner, space), "22:00")
    clock.set_time(parse_local_time("18:00"))

    response = await share_space(owner, space, "23:00", f"{THURSDAY} 07:00")

    assert get_displaced_dates(response) == [WEDNESDAY]


async def test_confirmed_share_replaces_the_schedules_window(owner, neighbour, space):
    response = await share_space(owner, space, None, "20:00", [WEDNESDAY])

    [window] = await neighbour.fetch_json("GET", "/windows")
    assert (window["id"], format_period(window)) == (response.json()["id"], ("10:00", "20:00"))


async def test_overview_tells_displaced_days_from_those_that_the_share_covers(owner, space):
    await share_space(owner, space, f"{THURSDAY} 12:00", f"{THURSDAY} 20:00", [WEDNESDAY, THURSDAY])

    occurrences = (await fetch_space(owner, space))["recurrenceRule"]["occurrences"]

    assert [item["state"] for item in occurrences[:3]] == ["skipped", "covered", "scheduled"]


async def test_day_that_another_window_covers_cannot_be_skipped(owner, space):
    await share_space(owner, space, f"{THURSDAY} 12:00", f"{THURSDAY} 20:00", [WEDNESDAY, THURSDAY])

    response = await skip_occurrence(owner, space, THURSDAY)

    assert get_error(response) == (409, "space_has_window")


async def test_share_between_two_occurrences_needs_no_confirmation(owner, space, run_worker_at):
    await run_worker_at("18:00")

    response = await share_space(owner, space, None, f"{THURSDAY} 08:00")

    assert response.status_code == 201


@pytest.mark.parametrize("end", ["12:00", "22:00", f"{THURSDAY} 08:00"])
async def test_schedule_resumes_with_the_first_day_after_the_share(
    owner, space, run_worker_at, end
):
    response = await share_space(owner, space, None, end, [WEDNESDAY])

    await run_worker_at(end)

    assert response.status_code == 201
    assert format_period(await fetch_live_window(owner, space)) == THURSDAY_PERIOD


async def test_ending_the_share_early_restores_the_days_that_have_not_begun(owner, space):
    dates = [WEDNESDAY, THURSDAY, FRIDAY]
    response = await share_space(owner, space, None, f"{FRIDAY} 20:00", dates)

    await end_window(owner, response.json())

    assert format_period(await fetch_live_window(owner, space)) == THURSDAY_PERIOD


async def test_reserved_occurrence_is_not_replaced(owner, neighbour, space):
    await create_reservation(neighbour, await fetch_live_window(owner, space))

    response = await share_space(owner, space, None, "20:00", [WEDNESDAY])

    assert get_error(response) == (409, "occurrence_reserved")


async def test_occurrence_is_replaced_once_its_reservation_is_cancelled(owner, neighbour, space):
    reservation = await create_reservation(neighbour, await fetch_live_window(owner, space))
    await cancel_reservation(neighbour, reservation)

    response = await share_space(owner, space, None, "20:00", [WEDNESDAY])

    assert response.status_code == 201
