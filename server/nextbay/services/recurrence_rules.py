"""An owner's actions on a weekly schedule: set, pause, skip a day and remove.

Editing, pausing and removing leave a window that is already open as it is.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from nextbay.enums import WindowStatus
from nextbay.errors import ApiError, ErrorCode
from nextbay.models import RecurrenceRule, ShareWindow
from nextbay.scheduling.intervals import Interval, trim_elapsed_time
from nextbay.scheduling.periods import validate_window_duration
from nextbay.schemas.recurrence_rules import OccurrenceSkip, RecurrenceRuleInput
from nextbay.services import occurrences
from nextbay.services.building_state import open_started_windows
from nextbay.services.context import BuildingContext, MemberContext
from nextbay.services.spaces import get_owned_space
from nextbay.services.window_lifecycle import close_window, resize_window
from nextbay.services.window_queries import (
    create_live_window_error,
    find_live_window,
    list_active_reservations,
)


async def set_recurrence_rule(
    context: MemberContext, space_id: UUID, body: RecurrenceRuleInput
) -> RecurrenceRule:
    rule = await find_owned_rule(context, space_id)
    if rule is None:
        rule = RecurrenceRule(
            space_id=space_id, building_id=context.building_id, skipped_dates=[], changed_ends={}
        )
        context.session.add(rule)
    rule.weekdays = sorted(body.weekdays)
    rule.start_time = body.start_time
    rule.end_time = body.end_time
    rule.is_paused = body.is_paused
    duration = occurrences.build_pattern(context, rule).wall_clock_duration
    validate_window_duration(duration, field="endTime")
    await apply_rule_change(context, rule, body.confirmed_reservation_ids)
    return rule


async def skip_occurrence(
    context: MemberContext, space_id: UUID, body: OccurrenceSkip
) -> RecurrenceRule:
    rule = await find_owned_rule(context, space_id)
    if rule is None:
        raise ApiError(ErrorCode.RECURRENCE_RULE_NOT_FOUND, f"space_id={space_id} has no rule")
    occurrences_by_date = {
        item.occurrence_date: item for item in occurrences.list_upcoming_occurrences(context, rule)
    }
    occurrence = occurrences_by_date.get(body.occurrence_date)
    if occurrence is None:
        raise ApiError(
            ErrorCode.DATE_NOT_SCHEDULED,
            f"occurrence_date={body.occurrence_date} is not an upcoming occurrence",
            field="occurrenceDate",
        )
    window = await find_live_window(context, space_id)
    if window and occurrences.is_occurrence_covered(occurrence, window):
        raise create_live_window_error(window)
    occurrences.add_skipped_date(context, rule, body.occurrence_date)
    if window and window.occurrence_date == body.occurrence_date:
        await close_window(context, window, body.confirmed_reservation_ids)
    await occurrences.create_next_occurrence(context, rule)
    return rule


async def delete_recurrence_rule(
    context: MemberContext, space_id: UUID, confirmed_ids: Collection[UUID]
) -> None:
    if rule := await find_owned_rule(context, space_id):
        if window := await find_scheduled_occurrence(context, space_id):
            await close_window(context, window, confirmed_ids)
        await context.session.delete(rule)


async def apply_time_zone_change(context: BuildingContext) -> None:
    """Move each schedule's unreserved next window to its hours in `context.time_zone`."""
    rules = await context.session.scalars(
        select(RecurrenceRule).where(RecurrenceRule.building_id == context.building_id)
    )
    for rule in rules.all():
        window = await find_scheduled_occurrence(context, rule.space_id)
        if window and not await list_active_reservations(context, window):
            await apply_rule_change(context, rule, confirmed_ids=[])


async def apply_rule_change(
    context: BuildingContext, rule: RecurrenceRule, confirmed_ids: Collection[UUID]
) -> None:
    if window := await find_scheduled_occurrence(context, rule.space_id):
        interval = await find_replacement_interval(context, rule, window)
        if interval is None:
            await close_window(context, window, confirmed_ids)
        else:
            await resize_window(context, window, interval, confirmed_ids)
            await open_started_windows(context)
    await occurrences.create_next_occurrence(context, rule)


async def find_replacement_interval(
    context: BuildingContext, rule: RecurrenceRule, window: ShareWindow
) -> Interval | None:
    """Return the hours that `window` has under the changed `rule`, or None if it must close.

    If the rule now has an earlier day, a reserved window stays and an unreserved one closes.
    """
    if rule.is_paused or window.occurrence_date is None:
        return None
    next_date = next(occurrences.iterate_pending_occurrences(context, rule)).occurrence_date
    if next_date != window.occurrence_date and not await list_active_reservations(context, window):
        return None
    pattern = occurrences.build_pattern(context, rule)
    interval = pattern.find_interval(window.occurrence_date, context.now)
    return trim_elapsed_time(interval, context.now) if interval else None


async def find_owned_rule(context: MemberContext, space_id: UUID) -> RecurrenceRule | None:
    space = await get_owned_space(context, space_id)
    return await context.session.get(RecurrenceRule, space.id)


async def find_scheduled_occurrence(context: BuildingContext, space_id: UUID) -> ShareWindow | None:
    window = await find_live_window(context, space_id)
    if window and window.occurrence_date and window.status == WindowStatus.SCHEDULED:
        return window
    return None
