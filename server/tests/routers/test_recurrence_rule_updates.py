"""Editing, pausing and removing a weekly schedule. Today is Wednesday 2027-01-13."""

from urllib.parse import urlencode

import pytest

from tests.support.factories import create_recurrence_rule, create_reservation, create_window
from tests.support.responses import get_error, list_notifications
from tests.support.sharing import (
    build_confirmation,
    end_window,
    fetch_live_window,
    fetch_reservation,
    fetch_space,
    format_periods,
    skip_occurrence,
    update_recurrence_rule,
    update_window_end,
)
from tests.support.times import format_period, parse_local_time

THURSDAY = ("2027-01-14 08:00", "2027-01-14 17:30")
FRIDAY = ("2027-01-15 08:00", "2027-01-15 17:30")


@pytest.fixture
async def rule(owner, space):
    """Thursdays and Fridays from 08:00 to 17:30."""
    return await create_recurrence_rule(owner, space, weekdays=[4, 5])


@pytest.fixture
async def reservation(owner, neighbour, space, rule):
    """All of Thursday's window."""
    return await create_reservation(neighbour, await fetch_live_window(owner, space), *THURSDAY)


async def delete_rule(owner, space, confirmed=()):
    query = urlencode(build_confirmation(confirmed), doseq=True)
    return await owner.send_request("DELETE", f"/spaces/{space['id']}/recurrence-rule?{query}")


async def set_time_zone(admin, building, time_zone):
    await admin.fetch_json("PATCH", f"/buildings/{building['id']}", {"timeZone": time_zone})


async def test_new_hours_apply_to_the_scheduled_window(owner, space, rule):
    await update_recurrence_rule(owner, rule, startTime="09:00", endTime="16:00")

    window = await fetch_live_window(owner, space)
    assert format_period(window) == ("2027-01-14 09:00", "2027-01-14 16:00")


async def test_removing_a_weekday_replaces_its_scheduled_window(owner, space, rule):
    await update_recurrence_rule(owner, rule, weekdays=[5])

    assert format_period(await fetch_live_window(owner, space)) == FRIDAY


async def test_adding_an_earlier_weekday_replaces_an_unreserved_window(owner, space, rule):
    await update_recurrence_rule(owner, rule, weekdays=[3, 4, 5])

    assert format_period(await fetch_live_window(owner, space)) == ("10:00", "17:30")


async def test_adding_an_earlier_weekday_keeps_a_reserved_window(owner, space, rule, reservation):
    response = await update_recurrence_rule(owner, rule, weekdays=[3, 4, 5])

    assert response.status_code == 200
    assert format_periods((await fetch_live_window(owner, space))["reservations"]) == [THURSDAY]


async def test_editing_weekdays_keeps_a_changed_return_time(owner, space, rule):
    await update_window_end(owner, await fetch_live_window(owner, space), "2027-01-14 12:00")

    response = await update_recurrence_rule(owner, rule, weekdays=[4, 5, 6])

    window = await fetch_live_window(owner, space)
    assert response.status_code == 200
    assert format_period(window) == ("2027-01-14 08:00", "2027-01-14 12:00")


async def test_start_moved_into_the_past_opens_and_announces_the_window(owner, neighbour, space):
    rule = await create_recurrence_rule(owner, space, start="14:00")

    await update_recurrence_rule(owner, rule, startTime="08:00")

    notifications = await list_notifications(neighbour, "window_opened")
    assert format_periods(notifications) == [("10:00", "17:30")]


async def test_longer_hours_keep_the_reservation(owner, space, rule, reservation):
    await update_recurrence_rule(owner, rule, startTime="07:00", endTime="19:00")

    window = await fetch_live_window(owner, space)
    assert format_period(window) == ("2027-01-14 07:00", "2027-01-14 19:00")
    assert format_periods(window["reservations"]) == [THURSDAY]


@pytest.mark.parametrize("changes", [{"endTime": "12:00"}, {"weekdays": [5]}, {"isPaused": True}])
async def test_edit_that_affects_a_reservation_needs_confirmation(
    owner, space, rule, reservation, changes
):
    overview = await fetch_space(owner, space)

    response = await update_recurrence_rule(owner, rule, **changes)

    assert get_error(response) == (409, "reservations_unconfirmed")
    assert await fetch_space(owner, space) == overview


async def test_confirmed_earlier_end_shortens_the_reservation(owner, neighbour, rule, reservation):
    await update_recurrence_rule(owner, rule, confirmed=[reservation], endTime="12:00")

    current = await fetch_reservation(neighbour, reservation)
    assert current["status"] == "active"
    assert format_period(current) == ("2027-01-14 08:00", "2027-01-14 12:00")


@pytest.mark.parametrize("changes", [{"startTime": "09:00"}, {"weekdays": [5]}, {"isPaused": True}])
async def test_confirmed_edit_voids_a_reservation_whose_start_is_no_longer_shared(
    owner, neighbour, rule, reservation, changes
):
    await update_recurrence_rule(owner, rule, confirmed=[reservation], **changes)

    assert (await fetch_reservation(neighbour, reservation))["status"] == "voided"
    assert len(await list_notifications(neighbour, "reservation_voided")) == 1


@pytest.mark.parametrize("changes", [{"endTime": "12:00"}, {"weekdays": [5]}, {"isPaused": True}])
async def test_edit_keeps_a_window_that_is_already_open(owner, space, changes):
    rule = await create_recurrence_rule(owner, space)

    response = await update_recurrence_rule(owner, rule, **changes)

    assert response.status_code == 200
    assert format_period(await fetch_live_window(owner, space)) == ("10:00", "17:30")


async def test_ended_day_does_not_come_back_after_an_edit(owner, space):
    rule = await create_recurrence_rule(owner, space)
    await end_window(owner, await fetch_live_window(owner, space))

    await update_recurrence_rule(owner, rule, startTime="12:00")

    window = await fetch_live_window(owner, space)
    assert format_period(window) == ("2027-01-14 12:00", "2027-01-14 17:30")


async def test_pausing_cancels_the_scheduled_window(owner, space, rule):
    await update_recurrence_rule(owner, rule, isPaused=True)

    overview = await fetch_space(owner, space)
    assert (overview["state"], overview["recurrenceRule"]["isPaused"]) == ("idle", True)


async def test_paused_schedule_creates_no_next_window(owner, space, run_worker_at):
    rule = await create_recurrence_rule(owner, space)
    await update_recurrence_rule(owner, rule, isPaused=True)

    await run_worker_at("2027-01-14 09:00")

    assert await fetch_live_window(owner, space) is None


async def test_resuming_creates_the_next_window(owner, space, rule):
    await update_recurrence_rule(owner, rule, isPaused=True)

    await update_recurrence_rule(owner, rule, isPaused=False)

    assert format_period(await fetch_live_window(owner, space)) == THURSDAY


async def test_skipped_day_does_not_come_back_after_a_pause(owner, space, rule):
    await skip_occurrence(owner, space, "2027-01-14")
    await update_recurrence_rule(owner, rule, isPaused=True)

    await update_recurrence_rule(owner, rule, isPaused=False)

    assert format_period(await fetch_live_window(owner, space)) == FRIDAY


async def test_removal_cancels_the_scheduled_window(owner, space, rule):
    response = await delete_rule(owner, space)

    overview = await fetch_space(owner, space)
    assert response.status_code == 204
    assert (overview["state"], overview["recurrenceRule"]) == ("idle", None)


@pytest.mark.parametrize(("now", "expected"), [("17:29", "shared"), ("17:30", "idle")])
async def test_open_window_is_the_last_after_removal(owner, space, run_worker_at, now, expected):
    await create_recurrence_rule(owner, space)
    await delete_rule(owner, space)

    await run_worker_at(now)

    assert (await fetch_space(owner, space))["state"] == expected


async def test_removal_with_a_reservation_needs_confirmation(owner, space, reservation):
    assert get_error(await delete_rule(owner, space)) == (409, "reservations_unconfirmed")


async def test_confirmed_removal_voids_the_reservation(owner, neighbour, space, reservation):
    await delete_rule(owner, space, confirmed=[reservation])

    assert (await fetch_reservation(neighbour, reservation))["status"] == "voided"


async def test_removing_twice_succeeds(owner, space, rule):
    await delete_rule(owner, space)

    assert (await delete_rule(owner, space)).status_code == 204


async def test_time_zone_change_moves_the_scheduled_window(owner, admin, building, space, rule):
    await set_time_zone(admin, building, "Europe/London")

    window = await fetch_live_window(owner, space)
    assert (window["startAt"], window["endAt"]) == ("2027-01-14T08:00:00Z", "2027-01-14T17:30:00Z")


async def test_time_zone_change_keeps_a_reserved_window(owner, admin, building, space, reservation):
    window = await fetch_live_window(owner, space)

    await set_time_zone(admin, building, "Europe/London")

    assert await fetch_live_window(owner, space) == window


async def test_time_zone_change_applies_after_a_reserved_window(
    owner, admin, building, space, reservation, run_worker_at
):
    await set_time_zone(admin, building, "Europe/London")

    await run_worker_at("2027-01-14 17:30")

    assert (await fetch_live_window(owner, space))["startAt"] == "2027-01-15T08:00:00Z"


async def test_time_zone_change_keeps_a_manual_share(owner, admin, building, space, rule):
    await create_window(owner, space, "14:00", "17:00")

    await set_time_zone(admin, building, "Europe/London")

    assert format_period(await fetch_live_window(owner, space)) == ("14:00", "17:00")


async def test_new_evening_hours_apply_on_a_day_that_ran_to_its_end(owner, space, clock):
    rule = await create_recurrence_rule(owner, space)
    clock.set_time(parse_local_time("18:00"))

    await update_recurrence_rule(owner, rule, startTime="20:00", endTime="07:00")

    assert format_period(await fetch_live_window(owner, space)) == ("20:00", "2027-01-14 07:00")
