"""Reads the caller's spaces with their current state."""

from sqlalchemy import bindparam, select, true
from sqlalchemy.orm import aliased

from nextbay.enums import OccurrenceState, SpaceState, WindowStatus
from nextbay.models import (
    IS_ACTIVE_RESERVATION,
    IS_LIVE_WINDOW,
    RecurrenceRule,
    Reservation,
    ShareWindow,
    Space,
)
from nextbay.natural_order import build_natural_sort_key
from nextbay.scheduling.intervals import Interval, compute_free_intervals
from nextbay.scheduling.recurrence import DatedInterval, compute_repeated_interval
from nextbay.scheduling.statuses import compute_live_window_status
from nextbay.schemas.recurrence_rules import Occurrence, OwnedRecurrenceRule, RecurrenceRuleOutput
from nextbay.schemas.reservations import SpaceReservation
from nextbay.schemas.spaces import OwnedSpace, SpaceOutput
from nextbay.schemas.windows import OwnedWindow, WindowOutput
from nextbay.services.context import MemberContext
from nextbay.services.occurrences import (
    is_occurrence_covered,
    is_occurrence_excluded,
    list_upcoming_occurrences,
)
from nextbay.services.reservation_queries import (
    SELECT_RESERVATIONS_WITH_HOLDERS,
    load_space_reservations,
)

ManualWindow = aliased(ShareWindow)

LAST_MANUAL_WINDOW = (
    select(ManualWindow.start_at, ManualWindow.end_at)
    .where(ManualWindow.space_id == Space.id, ManualWindow.occurrence_date.is_(None))
    .order_by(ManualWindow.created_at.desc())
    .limit(1)
    .lateral()
)
SELECT_OWNED_SPACES = (
    select(
        Space,
        ShareWindow,
        RecurrenceRule,
        LAST_MANUAL_WINDOW.c.start_at,
        LAST_MANUAL_WINDOW.c.end_at,
    )
    .select_from(Space)
    .outerjoin(
        ShareWindow,
        (ShareWindow.space_id == Space.id)
        & IS_LIVE_WINDOW
        & (ShareWindow.end_at > bindparam("now")),
    )
    .outerjoin(RecurrenceRule, RecurrenceRule.space_id == Space.id)
    .outerjoin(LAST_MANUAL_WINDOW, true())
    .where(Space.owner_id == bindparam("user_id"), Space.deleted_at.is_(None))
)


async def list_owned_spaces(context: MemberContext) -> list[OwnedSpace]:
    result = await context.session.execute(
        SELECT_OWNED_SPACES, {"user_id": context.user_id, "now": context.now}
    )
    rows = result.all()
    reservations = await load_space_reservations(
        context,
        SELECT_RESERVATIONS_WITH_HOLDERS.where(
            Reservation.window_id.in_([row.ShareWindow.id for row in rows if row.ShareWindow]),
            Reservation.end_at > context.now,
            IS_ACTIVE_RESERVATION,
        ).order_by(Reservation.start_at),
    )
    spaces = []
    for space, window, rule, last_start_at, last_end_at in rows:
        owned_window = build_owned_window(context, window, reservations) if window else None
        repeated_interval = None
        if last_start_at:
            repeated_interval = compute_repeated_interval(
                Interval(last_start_at, last_end_at), context.time_zone, context.now
            )
        spaces.append(
            OwnedSpace(
                **SpaceOutput.model_validate(space).model_dump(),
                state=compute_space_state(context, owned_window),
                window=owned_window,
                recurrence_rule=build_owned_rule(context, rule, window) if rule else None,
                repeated_interval=repeated_interval,
            )
        )
    return sorted(spaces, key=lambda space: build_natural_sort_key(space.label))


def compute_space_state(context: MemberContext, window: OwnedWindow | None) -> SpaceState:
    if window is None:
        return SpaceState.IDLE
    if window.status == WindowStatus.SCHEDULED:
        return SpaceState.SCHEDULED
    if any(reservation.start_at <= context.now for reservation in window.reservations):
        return SpaceState.RESERVED
    return SpaceState.SHARED


def build_owned_window(
    context: MemberContext, window: ShareWindow, all_reservations: list[SpaceReservation]
) -> OwnedWindow:
    reservations = [item for item in all_reservations if item.window_id == window.id]
    reserved_intervals = [Interval(item.start_at, item.end_at) for item in reservations]
    return OwnedWindow(
        **WindowOutput.model_validate(window).model_dump(exclude={"status"}),
        status=compute_live_window_status(window.start_at, context.now),
        occurrence_date=window.occurrence_date,
        free_intervals=compute_free_intervals(window.interval, reserved_intervals, context.now),
        reservations=reservations,
    )


def compute_occurrence_state(
    rule: RecurrenceRule, occurrence: DatedInterval, window: ShareWindow | None
) -> OccurrenceState:
    if window and is_occurrence_covered(occurrence, window):
        return OccurrenceState.COVERED
    is_displaced = window is not None and occurrence.interval.end_at <= window.start_at
    if is_displaced or is_occurrence_excluded(rule, occurrence):
        return OccurrenceState.SKIPPED
    return OccurrenceState.SCHEDULED


def build_owned_rule(
    context: MemberContext, rule: RecurrenceRule, window: ShareWindow | None
) -> OwnedRecurrenceRule:
    occurrences = [
        Occurrence(
            occurrence_date=occurrence.occurrence_date,
            start_at=occurrence.interval.start_at,
            end_at=occurrence.interval.end_at,
            state=compute_occurrence_state(rule, occurrence, window),
        )
        for occurrence in list_upcoming_occurrences(context, rule)
    ]
    return OwnedRecurrenceRule(
        **RecurrenceRuleOutput.model_validate(rule).model_dump(), occurrences=occurrences
    )
