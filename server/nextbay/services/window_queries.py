"""Reads a window's current state, for writes that hold the building's lock."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from nextbay.errors import ApiError, ErrorCode
from nextbay.models import (
    IS_ACTIVE_RESERVATION,
    IS_LIVE_WINDOW,
    Reservation,
    ShareWindow,
)
from nextbay.scheduling.intervals import Interval, compute_free_intervals
from nextbay.services.context import BuildingContext

SELECT_LIVE_WINDOW = select(ShareWindow).where(
    ShareWindow.space_id == bindparam("space_id"), IS_LIVE_WINDOW
)
SELECT_ACTIVE_RESERVATIONS = select(Reservation).where(
    Reservation.window_id == bindparam("window_id"), IS_ACTIVE_RESERVATION
)


async def find_live_window(context: BuildingContext, space_id: UUID) -> ShareWindow | None:
    windows = await context.session.scalars(SELECT_LIVE_WINDOW, {"space_id": space_id})
    return windows.one_or_none()


async def list_active_reservations(
    context: BuildingContext, window: ShareWindow
) -> Sequence[Reservation]:
    reservations = await context.session.scalars(
        SELECT_ACTIVE_RESERVATIONS, {"window_id": window.id}
    )
    return reservations.all()


async def load_free_intervals(context: BuildingContext, window: ShareWindow) -> list[Interval]:
    reservations = await list_active_reservations(context, window)
    reserved_intervals = [reservation.interval for reservation in reservations]
    return compute_free_intervals(window.interval, reserved_intervals, context.now)


def require_live_window(window: ShareWindow) -> None:
    if not window.is_live:
        raise ApiError(ErrorCode.WINDOW_CLOSED, f"window_id={window.id} has status={window.status}")


def create_live_window_error(window: ShareWindow) -> ApiError:
    return ApiError(
        ErrorCode.SPACE_HAS_WINDOW, f"space_id={window.space_id} has the live window_id={window.id}"
    )
