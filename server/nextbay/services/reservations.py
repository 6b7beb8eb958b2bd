"""A holder's actions on reservations: reserve, move the end, leave early and cancel."""

from uuid import UUID

from sqlalchemy import func, select

from nextbay import limits
from nextbay.enums import NotificationKind, ReservationStatus
from nextbay.errors import ApiError, ErrorCode
from nextbay.models import IS_ACTIVE_RESERVATION, Reservation, ShareWindow
from nextbay.scheduling.intervals import TIME_STEP, Interval, ceil_to_step
from nextbay.scheduling.periods import resolve_reservation_edit, resolve_reservation_interval
from nextbay.schemas.reservations import ReservationCreate, ReservationUpdate
from nextbay.services.client_ids import insert_with_client_id
from nextbay.services.context import BuildingContext, MemberContext, create_forbidden_error
from nextbay.services.notifier import notify_owner
from nextbay.services.request_matching import notify_matching_requests
from nextbay.services.space_requests import close_met_requests
from nextbay.services.window_queries import list_active_reservations, require_live_window


async def create_reservation(context: MemberContext, body: ReservationCreate) -> Reservation:
    if await context.session.get(Reservation, body.id):
        return await get_held_reservation(context, body.id)
    window = await get_reservable_window(context, body.window_id)
    interval = resolve_reservation_interval(body.start_at, body.end_at, context.now)
    await require_reservation_quota(context)
    await require_free_interval(context, window, interval, reservation_id=None)
    reservation = Reservation(
        id=body.id,
        window_id=window.id,
        space_id=window.space_id,
        building_id=context.building_id,
        user_id=context.user_id,
        start_at=interval.start_at,
        end_at=interval.end_at,
        status=ReservationStatus.ACTIVE,
        created_at=context.now,
    )
    await insert_with_client_id(context.session, reservation)
    await notify_owner(context, NotificationKind.RESERVATION_CREATED, reservation)
    await close_met_requests(context, reservation)
    return reservation


async def update_reservation(
    context: MemberContext, reservation_id: UUID, body: ReservationUpdate
) -> Reservation:
    reservation = await get_held_reservation(context, reservation_id)
    require_active_reservation(reservation)
    interval = resolve_reservation_edit(reservation.start_at, body.end_at, context.now)
    previous_end_at = reservation.end_at
    if interval.end_at == previous_end_at:
        return reservation
    window = await context.session.get_one(ShareWindow, reservation.window_id)
    await require_free_interval(context, window, interval, reservation_id=reservation_id)
    reservation.end_at = interval.end_at
    await notify_owner(context, NotificationKind.RESERVATION_CHANGED, reservation)
    if interval.end_at > previous_end_at:
        await close_met_requests(context, reservation)
    else:
        released_interval = Interval(interval.end_at, previous_end_at)
        await notify_matching_requests(context, window, released_interval=released_interval)
    return reservation


async def complete_reservation(context: MemberContext, reservation_id: UUID) -> Reservation:
    """Record that the holder has left, and free the rest of the reserved time."""
    reservation = await get_held_reservation(context, reservation_id)
    if reservation.status == ReservationStatus.COMPLETED:
        return reservation
    require_active_reservation(reservation)
    if reservation.start_at > context.now:
        raise ApiError(
            ErrorCode.RESERVATION_NOT_STARTED,
            f"start_at={reservation.start_at.isoformat()} is in the future",
        )
    released_interval = reservation.interval
    reservation.status = ReservationStatus.COMPLETED
    reservation.end_at = max(ceil_to_step(context.now), reservation.start_at + TIME_STEP)
    await notify_owner(context, NotificationKind.RESERVATION_COMPLETED, reservation)
    window = await context.session.get_one(ShareWindow, reservation.window_id)
    await notify_matching_requests(context, window, released_interval=released_interval)
    return reservation


async def cancel_reservation(context: MemberContext, reservation_id: UUID) -> None:
    reservation = await get_held_reservation(context, reservation_id)
    if reservation.status == ReservationStatus.ACTIVE:
        await cancel_active_reservation(context, reservation)


async def cancel_active_reservation(context: BuildingContext, reservation: Reservation) -> None:
    reservation.status = ReservationStatus.CANCELLED
    await notify_owner(context, NotificationKind.RESERVATION_CANCELLED, reservation)
    window = await context.session.get_one(ShareWindow, reservation.window_id)
    await notify_matching_requests(context, window, released_interval=reservation.interval)


async def get_held_reservation(context: MemberContext, reservation_id: UUID) -> Reservation:
    reservation = await context.session.get(Reservation, reservation_id)
    if reservation is None or reservation.user_id != context.user_id:
        raise create_forbidden_error("reservation_id", reservation_id)
    return reservation


async def get_reservable_window(context: MemberContext, window_id: UUID) -> ShareWindow:
    window = await context.session.get(ShareWindow, window_id)
    if window is None:
        raise create_forbidden_error("window_id", window_id)
    if window.owner_id == context.user_id:
        raise ApiError(ErrorCode.OWN_SPACE, f"window_id={window_id} belongs to the caller")
    require_live_window(window)
    return window


def require_active_reservation(reservation: Reservation) -> None:
    if reservation.status != ReservationStatus.ACTIVE:
        raise ApiError(
            ErrorCode.RESERVATION_NOT_ACTIVE,
            f"reservation_id={reservation.id} has status={reservation.status}",
        )


async def require_reservation_quota(context: MemberContext) -> None:
    result = await context.session.execute(
        select(func.count()).where(Reservation.user_id == context.user_id, IS_ACTIVE_RESERVATION)
    )
    if result.scalar_one() >= limits.MAX_ACTIVE_RESERVATIONS:
        raise ApiError(
            ErrorCode.RESERVATION_LIMIT_REACHED,
            f"caller already holds max_active_reservations={limits.MAX_ACTIVE_RESERVATIONS}",
        )


async def require_free_interval(
    context: MemberContext, window: ShareWindow, interval: Interval, *, reservation_id: UUID | None
) -> None:
    """Refuse `interval` unless it lies in `window` and overlaps only `reservation_id`."""
    description = f"interval=[{interval.start_at.isoformat()}, {interval.end_at.isoformat()})"
    if not window.interval.contains(interval):
        raise ApiError(
            ErrorCode.RESERVATION_OUTSIDE_WINDOW,
            f"{description} is not inside window_id={window.id}",
            field="startAt" if interval.start_at < window.start_at else "endAt",
        )
    for other in await list_active_reservations(context, window):
        if other.id != reservation_id and other.interval.overlaps(interval):
            raise ApiError(
                ErrorCode.RESERVATION_CONFLICT, f"{description} overlaps an active reservation"
            )
