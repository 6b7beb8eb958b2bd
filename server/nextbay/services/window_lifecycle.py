"""Adds, resizes and closes windows, with the effects on reservations and requests.

Manual shares, weekly schedules and departures all change windows through this module.
"""

from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from nextbay.enums import NotificationKind, ReservationStatus, WindowStatus
from nextbay.errors import ApiError, ErrorCode
from nextbay.models import (
    Reservation,
    ShareWindow,
    Space,
)
from nextbay.scheduling.intervals import Interval
from nextbay.scheduling.periods import can_shorten_reservation
from nextbay.scheduling.statuses import compute_live_window_status
from nextbay.services import notifier
from nextbay.services.client_ids import insert_with_client_id
from nextbay.services.context import BuildingContext
from nextbay.services.request_matching import list_matching_requests, notify_matching_requests
from nextbay.services.reservation_queries import (
    SELECT_RESERVATIONS_WITH_HOLDERS,
    load_space_reservations,
)
from nextbay.services.window_queries import list_active_reservations, load_free_intervals


async def add_window(
    context: BuildingContext,
    space: Space,
    interval: Interval,
    *,
    window_id: UUID,
    occurrence_date: date | None = None,
) -> ShareWindow:
    window = ShareWindow(
        id=window_id,
        space_id=space.id,
        building_id=space.building_id,
        owner_id=space.owner_id,
        start_at=interval.start_at,
        end_at=interval.end_at,
        status=compute_live_window_status(interval.start_at, context.now),
        occurrence_date=occurrence_date,
        created_at=context.now,
    )
    await insert_with_client_id(context.session, window)
    if window.status == WindowStatus.OPEN:
        await notifier.notify_window_opened(context, window, interval)
    await notify_matching_requests(context, window, released_interval=interval)
    return window


async def open_window(context: BuildingContext, window: ShareWindow) -> None:
    window.status = WindowStatus.OPEN
    if free_intervals := await load_free_intervals(context, window):
        await notifier.notify_window_opened(context, window, free_intervals[0])


async def resize_window(
    context: BuildingContext,
    window: ShareWindow,
    interval: Interval,
    confirmed_ids: Collection[UUID],
) -> None:
    """Move `window` to `interval`. Reservations that no longer fit are shortened or voided."""
    affected_reservations = [
        reservation
        for reservation in await list_active_reservations(context, window)
        if not interval.contains(reservation.interval)
    ]
    shortened_ids = [
        reservation.id
        for reservation in affected_reservations
        if can_shorten_reservation(reservation.interval, interval)
    ]
    await require_confirmation(context, affected_reservations, confirmed_ids, shortened_ids)
    previous_matches = await list_matching_requests(context, window)
    for reservation in affected_reservations:
        if reservation.id in shortened_ids:
            reservation.end_at = interval.end_at
            await notifier.notify_holder(
                context, NotificationKind.RESERVATION_SHORTENED, reservation
            )
        else:
            await void_reservation(context, reservation)

    window.start_at, window.end_at = interval
    matches = await list_matching_requests(context, window)
    new_matches = [request for request in matches if request not in previous_matches]
    await notifier.notify_requests_matched(context, new_matches, window)


async def close_window(
    context: BuildingContext, window: ShareWindow, confirmed_ids: Collection[UUID]
) -> None:
    """End `window` early at its owner's request, once each active reservation is confirmed."""
    reservations = await list_active_reservations(context, window)
    await require_confirmation(context, reservations, confirmed_ids, shortened_ids=[])
    window.status = WindowStatus.ENDED if reservations else WindowStatus.CANCELLED
    for reservation in reservations:
        await void_reservation(context, reservation)


async def cancel_window(context: BuildingContext, window: ShareWindow) -> None:
    """Cancel `window` without a confirmation, and void its active reservations."""
    window.status = WindowStatus.CANCELLED
    for reservation in await list_active_reservations(context, window):
        await void_reservation(context, reservation)


async def void_reservation(context: BuildingContext, reservation: Reservation) -> None:
    reservation.status = ReservationStatus.VOIDED
    await notifier.notify_holder(context, NotificationKind.RESERVATION_VOIDED, reservation)


async def require_confirmation(
    context: BuildingContext,
    affected_reservations: Sequence[Reservation],
    confirmed_ids: Collection[UUID],
    shortened_ids: list[UUID],
) -> None:
    affected_ids = {reservation.id for reservation in affected_reservations}
    if unconfirmed_ids := affected_ids.difference(confirmed_ids):
        query = SELECT_RESERVATIONS_WITH_HOLDERS.where(Reservation.id.in_(affected_ids))
        raise ApiError(
            ErrorCode.RESERVATIONS_UNCONFIRMED,
            f"confirmed_reservation_ids lacks {', '.join(map(str, unconfirmed_ids))}",
            affected_reservations=await load_space_reservations(
                context, query.order_by(Reservation.start_at)
            ),
            shortened_reservation_ids=shortened_ids,
        )
