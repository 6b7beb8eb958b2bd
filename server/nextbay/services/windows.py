"""An owner's actions on windows: share, change the time and end early."""

from datetime import date
from itertools import takewhile
from uuid import UUID

from nextbay.errors import ApiError, ErrorCode
from nextbay.models import RecurrenceRule, ShareWindow
from nextbay.scheduling.intervals import Interval
from nextbay.scheduling.periods import resolve_window_edit, resolve_window_interval
from nextbay.schemas.reservations import ReservationConfirmation
from nextbay.schemas.windows import WindowCreate, WindowUpdate
from nextbay.services import occurrences, window_lifecycle
from nextbay.services.context import MemberContext, create_forbidden_error
from nextbay.services.spaces import get_owned_space
from nextbay.services.window_queries import (
    create_live_window_error,
    find_live_window,
    list_active_reservations,
    require_live_window,
)


async def create_window(context: MemberContext, body: WindowCreate) -> ShareWindow:
    if await context.session.get(ShareWindow, body.id):
        return await get_owned_window(context, body.id)
    space = await get_owned_space(context, body.space_id)
    interval = resolve_window_interval(body.start_at, body.end_at, context.now)
    live_window = await find_live_window(context, space.id)
    if live_window:
        await require_replaceable_window(context, live_window)
    displaced_dates = await list_displaced_dates(context, space.id, live_window, interval)
    require_displacement_confirmation(displaced_dates, body.confirmed_displaced_dates)
    if live_window:
        await window_lifecycle.cancel_window(context, live_window)
    return await window_lifecycle.add_window(context, space, interval, window_id=body.id)


async def update_window(context: MemberContext, window_id: UUID, body: WindowUpdate) -> ShareWindow:
    window = await get_owned_window(context, window_id)
    require_live_window(window)
    interval = resolve_window_edit(window.start_at, body.end_at, context.now)
    await window_lifecycle.resize_window(context, window, interval, body.confirmed_reservation_ids)
    await occurrences.record_changed_end(context, window)
    return window


async def end_window(
    context: MemberContext, window_id: UUID, body: ReservationConfirmation
) -> ShareWindow:
    window = await get_owned_window(context, window_id)
    if window.is_live:
        await window_lifecycle.close_window(context, window, body.confirmed_reservation_ids)
        await occurrences.record_owner_return(context, window)
        await occurrences.create_due_occurrences(context)
    return window


async def get_owned_window(context: MemberContext, window_id: UUID) -> ShareWindow:
    window = await context.session.get(ShareWindow, window_id)
    if window is None or window.owner_id != context.user_id:
        raise create_forbidden_error("window_id", window_id)
    return window


async def require_replaceable_window(context: MemberContext, window: ShareWindow) -> None:
    """A manual share replaces only an unreserved window that the weekly schedule created."""
    if window.occurrence_date is None:
        raise create_live_window_error(window)
    if await list_active_reservations(context, window):
        raise ApiError(
            ErrorCode.OCCURRENCE_RESERVED,
            f"the window for occurrence_date={window.occurrence_date} has active reservations",
        )


async def list_displaced_dates(
    context: MemberContext, space_id: UUID, live_window: ShareWindow | None, interval: Interval
) -> list[date]:
    """A space has one live window, so a share displaces each occurrence before its end."""
    dates = set()
    # An open window can outlast its rule: after a pause, a removal or a later return time.
    if live_window and live_window.occurrence_date and live_window.start_at < interval.end_at:
        dates.add(live_window.occurrence_date)
    rule = await context.session.get(RecurrenceRule, space_id)
    if rule and not rule.is_paused:
        displaced_occurrences = takewhile(
            lambda occurrence: occurrence.interval.start_at < interval.end_at,
            occurrences.iterate_pending_occurrences(context, rule),
        )
        dates.update(occurrence.occurrence_date for occurrence in displaced_occurrences)
    return sorted(dates)


def require_displacement_confirmation(
    displaced_dates: list[date], confirmed_dates: list[date]
) -> None:
    if unconfirmed_dates := set(displaced_dates).difference(confirmed_dates):
        raise ApiError(
            ErrorCode.DISPLACED_DATES_UNCONFIRMED,
            f"confirmed_displaced_dates lacks {', '.join(map(str, sorted(unconfirmed_dates)))}",
            displaced_dates=displaced_dates,
        )
