"""Setting a weekly schedule, and the windows that it creates. Today is Wednesday 2027-01-13."""

import pytest

from tests.support.factories import (
    create_recurrence_rule,
    create_reservation,
    create_space,
    create_window,
)
from tests.support.responses import get_error, list_notifications
from tests.support.sharing import (
    end_window,
    fetch_live_window,
    fetch_reservation,
    fetch_skipped_dates,
    fetch_space,
    format_periods,
    skip_occurrence,
)
from tests.support.times import format_period, parse_local_time

THURSDAY = ("2027-01-14 08:00", "2027-01-14 17:30")
FRIDAY = ("2027-01-15 08:00", "2027-01-15 17:30")
RULE_BODY = {"weekdays": [1, 2, 3, 4, 5], "startTime": "08:00", "endTime": "17:30"}


async def test_schedule_set_during_its_hours_shares_the_rest_of_the_day(owner, neighbour, space):
    await create_recurrence_rule(owner, space)

    windows = await neighbour.fetch_json("GET", "/windows?open=1")

    assert format_periods(windows) == [("10:00", "17:30")]


async def test_schedule_creates_only_its_next_window(owner, neighbour, space):
    await create_recurrence_rule(owner, space, weekdays=[4, 5])

    windows = await neighbour.fetch_json("GET", "/windows?scheduled=1")

    assert format_periods(windows) == [THURSDAY]


async def test_overview_has_the_rule_and_its_days_for_two_weeks(owner, space):
    await create_recurrence_rule(owner, space, weekdays=[5, 1])

    rule = (await fetch_space(owner, space))["recurrenceRule"]

    dates = [occurrence["occurrenceDate"] for occurrence in rule["occurrences"]]
    assert rule["weekdays"] == [1, 5]
    assert (rule["startTime"], rule["endTime"]) == ("08:00:00", "17:30:00")
    assert dates == ["2027-01-15", "2027-01-18", "2027-01-22", "2027-01-25"]


async def test_overnight_schedule_ends_on_the_next_day(owner, space):
    await create_recurrence_rule(owner, space, start="22:00", end="06:00")

    assert format_period(await fetch_live_window(owner, space)) == ("22:00", "2027-01-14 06:00")


@pytest.mark.parametrize(
    ("changes", "code"),
    [
        ({"weekdays": []}, "validation_failed"),
        ({"weekdays": [0]}, "validation_failed"),
        ({"startTime": "08:10"}, "validation_failed"),
        ({"endTime": "08:30"}, "window_too_short"),
    ],
)
async def test_invalid_schedule_is_refused(owner, space, changes, code):
    path = f"/spaces/{space['id']}/recurrence-rule"

    response = await owner.send_request("PUT", path, {**RULE_BODY, **changes})

    assert get_error(response) == (422, code)
    assert (await fetch_space(owner, space))["recurrenceRule"] is None


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("PUT", "", RULE_BODY),
        ("POST", "/skip", {"occurrenceDate": "2027-01-14"}),
        ("DELETE", "", None),
    ],
)
async def test_only_the_owner_can_change_a_schedule(owner, admin, space, method, suffix, body):
    await create_recurrence_rule(owner, space)
    path = f"/spaces/{space['id']}/recurrence-rule{suffix}"

    assert get_error(await admin.send_request(method, path, body)) == (403, "forbidden")


async def test_next_window_is_created_when_the_previous_one_is_over(owner, space, run_worker_at):
    await create_recurrence_rule(owner, space)

    await run_worker_at("17:30")

    window = await fetch_live_window(owner, space)
    assert (window["status"], format_period(window)) == ("scheduled", THURSDAY)


async def test_any_write_creates_the_next_window_with_the_worker_stopped(
    owner, neighbour, space, clock
):
    await create_recurrence_rule(owner, space)
    clock.set_time(parse_local_time("18:00"))

    await create_space(neighbour, "P-4")

    assert format_period(await fetch_live_window(owner, space)) == THURSDAY


async def test_schedule_continues_with_the_current_day_after_an_outage(owner, space, run_worker_at):
    await create_recurrence_rule(owner, space)

    await run_worker_at("2027-01-19 12:05")

    window = await fetch_live_window(owner, space)
    assert format_period(window) == ("2027-01-19 12:00", "2027-01-19 17:30")


async def test_24_hour_occurrences_follow_each_other_without_a_gap(owner, space, run_worker_at):
    await create_recurrence_rule(owner, space, start="08:00", end="08:00")

    await run_worker_at("2027-01-14 08:00:02")

    window = await fetch_live_window(owner, space)
    assert format_period(window) == ("2027-01-14 08:00", "2027-01-15 08:00")


async def test_weekly_0800_in_berlin_keeps_its_wall_clock_time_across_daylight_saving(
    owner, space, clock, run_worker_at
):
    clock.set_time(parse_local_time("2027-03-25 20:00"))
    await create_recurrence_rule(owner, space, start="08:00", end="17:30")
    friday_window = await fetch_live_window(owner, space)

    await run_worker_at("2027-03-26 17:30")

    monday_window = await fetch_live_window(owner, space)
    assert friday_window["startAt"] == "2027-03-26T07:00:00Z"
    assert monday_window["startAt"] == "2027-03-29T06:00:00Z"


async def test_schedule_set_during_a_manual_share_starts_after_it(owner, space, run_worker_at):
    await create_window(owner, space, end="12:00")
    await create_recurrence_rule(owner, space)

    await run_worker_at("12:00")

    assert format_period(await fetch_live_window(owner, space)) == THURSDAY


async def test_ended_day_does_not_come_back(owner, space, run_worker_at):
    await create_recurrence_rule(owner, space)

    await end_window(owner, await fetch_live_window(owner, space))
    await run_worker_at("11:00")

    assert format_period(await fetch_live_window(owner, space)) == THURSDAY


async def test_day_ended_before_its_start_does_not_come_back(owner, space, run_worker_at):
    await create_recurrence_rule(owner, space, weekdays=[4, 5])

    await end_window(owner, await fetch_live_window(owner, space))
    await run_worker_at("2027-01-14 08:00")

    assert format_period(await fetch_live_window(owner, space)) == FRIDAY


async def test_night_ended_after_midnight_keeps_the_next_night(owner, space, run_worker_at):
    await create_recurrence_rule(owner, space, start="22:00", end="06:00")
    await run_worker_at("2027-01-14 01:00")

    await end_window(owner, await fetch_live_window(owner, space))

    window = await fetch_live_window(owner, space)
    assert format_period(window) == ("2027-01-14 22:00", "2027-01-15 06:00")


async def test_skipping_the_next_day_schedules_the_one_after(owner, space):
    await create_recurrence_rule(owner, space, weekdays=[4, 5])

    await skip_occurrence(owner, space, "2027-01-14")

    assert format_period(await fetch_live_window(owner, space)) == FRIDAY


async def test_skipping_today_ends_the_open_window(owner, space):
    await create_recurrence_rule(owner, space)

    await skip_occurrence(owner, space, "2027-01-13")

    assert format_period(await fetch_live_window(owner, space)) == THURSDAY


async def test_skipping_a_later_day_keeps_the_current_window(owner, space):
    await create_recurrence_rule(owner, space)
    window = await fetch_live_window(owner, space)

    await skip_occurrence(owner, space, "2027-01-14")

    assert await fetch_live_window(owner, space) == window
    assert await fetch_skipped_dates(owner, space) == ["2027-01-14"]


async def test_skipped_day_gets_no_window(owner, space, run_worker_at):
    await create_recurrence_rule(owner, space)
    await skip_occurrence(owner, space, "2027-01-14")

    await run_worker_at("17:30")

    assert format_period(await fetch_live_window(owner, space)) == FRIDAY


async def test_skipping_twice_succeeds_and_skips_one_day(owner, space):
    await create_recurrence_rule(owner, space, weekdays=[4, 5])
    await skip_occurrence(owner, space, "2027-01-14")

    response = await skip_occurrence(owner, space, "2027-01-14")

    assert response.status_code == 200
    assert await fetch_skipped_dates(owner, space) == ["2027-01-14"]


async def test_skipping_a_reserved_day_needs_confirmation(owner, neighbour, space):
    await create_recurrence_rule(owner, space, weekdays=[4, 5])
    await create_reservation(neighbour, await fetch_live_window(owner, space), *THURSDAY)

    response = await skip_occurrence(owner, space, "2027-01-14")

    assert get_error(response) == (409, "reservations_unconfirmed")
    assert await fetch_skipped_dates(owner, space) == []


async def test_confirmed_skip_voids_the_reservation(owner, neighbour, space):
    await create_recurrence_rule(owner, space, weekdays=[4, 5])
    window = await fetch_live_window(owner, space)
    reservation = await create_reservation(neighbour, window, *THURSDAY)

    await skip_occurrence(owner, space, "2027-01-14", confirmed=[reservation])

    assert (await fetch_reservation(neighbour, reservation))["status"] == "voided"
    assert len(await list_notifications(neighbour, "reservation_voided")) == 1


@pytest.mark.parametrize(
    "date", ["2027-01-12", "2027-01-16", "2027-02-01"], ids=["past", "saturday", "beyond 14 days"]
)
async def test_skipping_a_date_that_is_not_upcoming_is_refused(owner, space, date):
    await create_recurrence_rule(owner, space)

    assert get_error(await skip_occurrence(owner, space, date)) == (422, "date_not_scheduled")


async def test_skipping_without_a_schedule_is_refused(owner, space):
    response = await skip_occurrence(owner, space, "2027-01-14")

    assert get_error(response) == (404, "recurrence_rule_not_found")


@pytest.mark.parametrize(
    ("now", "expected"),
    [("2027-01-14 17:29", []), ("2027-01-14 17:30", [("2027-01-28 08:00", "2027-01-28 17:30")])],
)
async def test_window_is_created_only_once_it_ends_within_14_days(
    owner, neighbour, space, run_worker_at, now, expected
):
    await create_recurrence_rule(owner, space, weekdays=[4])
    await skip_occurrence(owner, space, "2027-01-14")
    await skip_occurrence(owner, space, "2027-01-21")

    await run_worker_at(now)

    assert format_periods(await neighbour.fetch_json("GET", "/windows")) == expected
