"""A return time that the owner changed on a scheduled day outlives that day's window."""

import pytest

from tests.support.factories import create_recurrence_rule, create_window
from tests.support.sharing import fetch_live_window, update_recurrence_rule, update_window_end
from tests.support.times import format_period

SHORTENED_THURSDAY = ("2027-01-14 08:00", "2027-01-14 12:00")


@pytest.fixture(autouse=True)
async def rule(owner, space):
    rule = await create_recurrence_rule(owner, space, weekdays=[4, 5])
    await update_window_end(owner, await fetch_live_window(owner, space), "2027-01-14 12:00")
    return rule


async def test_changed_end_survives_a_manual_share_before_that_day(owner, space, run_worker_at):
    await create_window(owner, space, end="20:00")

    await run_worker_at("20:00")

    assert format_period(await fetch_live_window(owner, space)) == SHORTENED_THURSDAY


async def test_changed_end_survives_a_pause(owner, space, rule):
    await update_recurrence_rule(owner, rule, isPaused=True)

    await update_recurrence_rule(owner, rule, isPaused=False)

    assert format_period(await fetch_live_window(owner, space)) == SHORTENED_THURSDAY


async def test_changed_end_survives_a_time_zone_change(admin, building, owner, space):
    await admin.fetch_json("PATCH", f"/buildings/{building['id']}", {"timeZone": "Europe/Paris"})

    assert format_period(await fetch_live_window(owner, space)) == SHORTENED_THURSDAY


async def test_changed_end_does_not_apply_to_the_following_day(owner, space, run_worker_at):
    await run_worker_at("2027-01-14 12:00")

    window = await fetch_live_window(owner, space)
    assert format_period(window) == ("2027-01-15 08:00", "2027-01-15 17:30")


async def test_changed_end_before_the_new_start_does_not_apply(owner, space, rule):
    await update_recurrence_rule(owner, rule, startTime="19:00", endTime="23:00")

    window = await fetch_live_window(owner, space)
    assert format_period(window) == ("2027-01-14 19:00", "2027-01-14 23:00")
