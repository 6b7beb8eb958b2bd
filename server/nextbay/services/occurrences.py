"""Turns weekly schedules into windows, one occurrence at a time."""

from collections.abc import Iterator
from datetime import date
from itertools import takewhile
from uuid import uuid4

from sqlalchemy import select

from nextbay.models import RecurrenceRule, ShareWindow, Space
from nextbay.scheduling.intervals import MAX_LEAD_TIME, trim_elapsed_time
from nextbay.scheduling.recurrence import DatedInterval, WeeklyPattern, get_earliest_occurrence_date
from nextbay.services.context import BuildingContext
from nextbay.services.window_lifecycle import add_window
from nextbay.services.window_queries import find_live_window


def build_pattern(context: BuildingContext, rule: RecurrenceRule) -> WeeklyPattern:
    return WeeklyPattern(rule.weekdays, rule.start_time, rule.end_time, context.time_zone)


def list_upcoming_occurrences(
    context: BuildingContext, rule: RecurrenceRule
) -> list[DatedInterval]:
    """Return the occurrences that start within the 14-day limit, excluded ones too."""
    max_start_at = context.now + MAX_LEAD_TIME
    occurrences = build_pattern(context, rule).iterate_occurrences(context.now)
    return list(takewhile(lambda item: item.interval.start_at < max_start_at, occurrences))


def is_occurrence_excluded(rule: RecurrenceRule, occurrence: DatedInterval) -> bool:
    if occurrence.occurrence_date in rule.skipped_dates:
        return True
    return rule.last_return_at is not None and occurrence.interval.start_at < rule.last_return_at


def iterate_pending_occurrences(
    context: BuildingContext, rule: RecurrenceRule
) -> Iterator[DatedInterval]:
    for occurrence in build_pattern(context, rule).iterate_occurrences(context.now):
        if not is_occurrence_excluded(rule, occurrence):
            yield occurrence


def add_skipped_date(context: BuildingContext, rule: RecurrenceRule, skipped_date: date) -> None:
    """Record `skipped_date`, and drop the dates whose occurrences are over."""
    earliest_date = get_earliest_occurrence_date(context.time_zone, context.now)
    dates = {*rule.skipped_dates, skipped_date}
    rule.skipped_dates = sorted(value for value in dates if value >= earliest_date)


async def record_owner_return(context: BuildingContext, window: ShareWindow) -> None:
    """Make the space's schedule, if it has one, continue after `window`, which is over."""
    if rule := await context.session.get(RecurrenceRule, window.space_id):
        rule.last_return_at = min(window.end_at, context.now)
        rule.due_at = context.now
        if window.occurrence_date:
            add_skipped_date(context, rule, window.occurrence_date)


async def create_due_occurrences(context: BuildingContext) -> None:
    due_rules = await context.session.scalars(
        select(RecurrenceRule).where(
            RecurrenceRule.building_id == context.building_id, RecurrenceRule.due_at <= context.now
        )
    )
    for rule in due_rules.all():
        await create_next_occurrence(context, rule)


async def create_next_occurrence(context: BuildingContext, rule: RecurrenceRule) -> None:
    rule.due_at = None
    if rule.is_paused or await find_live_window(context, rule.space_id):
        return
    occurrence_date, interval = next(iterate_pending_occurrences(context, rule))
    if interval.end_at > context.now + MAX_LEAD_TIME:
        rule.due_at = interval.end_at - MAX_LEAD_TIME
        return
    await add_window(
        context,
        await context.session.get_one(Space, rule.space_id),
        trim_elapsed_time(interval, context.now),
        window_id=uuid4(),
        occurrence_date=occurrence_date,
    )
