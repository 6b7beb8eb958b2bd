"""The status transitions that time causes. Writes and the worker both apply them."""

from sqlalchemy import bindparam, exists, select, union_all, update

from nextbay.enums import ReservationStatus, SpaceRequestStatus, WindowStatus
from nextbay.models import (
    IS_ACTIVE_RESERVATION,
    IS_LIVE_WINDOW,
    IS_OPEN_REQUEST,
    IS_SCHEDULED_WINDOW,
    RecurrenceRule,
    Reservation,
    ShareWindow,
    SpaceRequest,
)
from nextbay.services.context import BuildingContext
from nextbay.services.occurrences import create_due_occurrences, record_owner_return
from nextbay.services.window_lifecycle import open_window

IS_RESERVATION_OVER = IS_ACTIVE_RESERVATION & (Reservation.end_at <= bindparam("now"))
IS_REQUEST_OVER = IS_OPEN_REQUEST & (SpaceRequest.end_at <= bindparam("now"))
IS_WINDOW_OVER = IS_LIVE_WINDOW & (ShareWindow.end_at <= bindparam("now"))
HAS_WINDOW_STARTED = IS_SCHEDULED_WINDOW & (ShareWindow.start_at <= bindparam("now"))

DUE_TRANSITIONS = union_all(
    select(Reservation.building_id).where(IS_RESERVATION_OVER),
    select(SpaceRequest.building_id).where(IS_REQUEST_OVER),
    select(ShareWindow.building_id).where(IS_WINDOW_OVER),
    select(ShareWindow.building_id).where(HAS_WINDOW_STARTED),
    select(RecurrenceRule.building_id).where(RecurrenceRule.due_at <= bindparam("now")),
).subquery()
SELECT_DUE_BUILDING_IDS = select(DUE_TRANSITIONS.c.building_id).distinct()
SELECT_IS_BUILDING_DUE = select(
    exists().where(DUE_TRANSITIONS.c.building_id == bindparam("building_id"))
)


async def advance_building_state(context: BuildingContext) -> None:
    """Apply every transition that is due at `context.now`. Requires the building's lock."""
    parameters = {"building_id": context.building_id, "now": context.now}
    if not await context.session.scalar(SELECT_IS_BUILDING_DUE, parameters):
        return
    await complete_finished_reservations(context)
    await expire_past_requests(context)
    # Windows end before any opens, so one that passed entirely is never announced.
    await end_finished_windows(context)
    await create_due_occurrences(context)
    await open_started_windows(context)


async def complete_finished_reservations(context: BuildingContext) -> None:
    await context.session.execute(
        update(Reservation)
        .where(Reservation.building_id == context.building_id, IS_RESERVATION_OVER)
        .values(status=ReservationStatus.COMPLETED)
        .execution_options(synchronize_session="fetch"),
        {"now": context.now},
    )


async def expire_past_requests(context: BuildingContext) -> None:
    await context.session.execute(
        update(SpaceRequest)
        .where(SpaceRequest.building_id == context.building_id, IS_REQUEST_OVER)
        .values(status=SpaceRequestStatus.EXPIRED)
        .execution_options(synchronize_session="fetch"),
        {"now": context.now},
    )


async def end_finished_windows(context: BuildingContext) -> None:
    windows = await context.session.scalars(
        select(ShareWindow).where(ShareWindow.building_id == context.building_id, IS_WINDOW_OVER),
        {"now": context.now},
    )
    for window in windows.all():
        window.status = WindowStatus.ENDED
        await record_owner_return(context, window)


async def open_started_windows(context: BuildingContext) -> None:
    windows = await context.session.scalars(
        select(ShareWindow).where(
            ShareWindow.building_id == context.building_id, HAS_WINDOW_STARTED
        ),
        {"now": context.now},
    )
    for window in windows.all():
        await open_window(context, window)
