"""Turns weekly schedules into windows, one occurrence at a time."""

from collections.abc import Iterator
from datetime import date, datetime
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
    changed_ends = {
        date.fromisoformat(key): datetime.fromisoformat(value)
        for key, value in rule.changed_ends.items()
    }
    return WeeklyPattern(
        rule.weekdays, rule.start_time, rule.end_time, context.time_zone, changed_ends
    )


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


def is_occurrence_covered(occurrence: DatedInterval, window: ShareWindow) -> bool:
    """Return whether a manual share, or an extended earlier day, shares some of its hours."""
    is_other_window = window.occurrence_date != occurrence.occurrence_date
    return is_other_window and window.interval.overlaps(occurrence.interval)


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


async def record_changed_end(context: BuildingContext, window: ShareWindow) -> None:
    """Store an occurrence's new end on its rule, in case `window` is replaced and created again."""
    if window.occurrence_date is None:
        return
    if rule := await context.session.get(RecurrenceRule, window.space_id):
        earliest_key = get_earliest_occurrence_date(context.time_zone, context.now).isoformat()
        ends = rule.changed_ends | {window.occurrence_date.isoformat(): window.end_at.isoformat()}
        rule.changed_ends = {key: value for key, value in ends.items() if key >= earliest_key}


async def record_owner_return(context: BuildingContext, window: ShareWindow) -> None:
    """Make the space's schedule, if it has one, continue after `window`, which is over."""
    if rule := await context.session.get(RecurrenceRule, window.space_id):
        rule.last_return_at = min(window.end_at, context.now)
        rule.due_at = context.now
        if window.occurrence_date and window.end_at > context.now:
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
