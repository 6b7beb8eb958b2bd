"""Reads which windows of a building have free time."""

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import array

from nextbay.enums import WindowStatus
from nextbay.models import (
    IS_ACTIVE_RESERVATION,
    IS_LIVE_WINDOW,
    Membership,
    Reservation,
    ShareWindow,
    Space,
)
from nextbay.natural_order import build_natural_sort_key
from nextbay.scheduling.intervals import Interval, compute_free_intervals
from nextbay.scheduling.statuses import compute_live_window_status
from nextbay.schemas.base import Neighbour, SpaceSummary
from nextbay.schemas.windows import AvailableWindow
from nextbay.services.context import MemberContext

RESERVED_BOUNDS = (
    select(func.array_agg(array([Reservation.start_at, Reservation.end_at])))
    .where(Reservation.window_id == ShareWindow.id, IS_ACTIVE_RESERVATION)
    .scalar_subquery()
)

# Every open app polls this statement, so it is built once and selects columns, not entities.
SELECT_NEIGHBOURS_WINDOWS = (
    select(
        ShareWindow.id,
        ShareWindow.space_id,
        ShareWindow.owner_id,
        ShareWindow.start_at,
        ShareWindow.end_at,
        ShareWindow.created_at,
        Space.label,
        Space.note,
        Membership.display_name,
        Membership.apartment,
        RESERVED_BOUNDS.label("reserved_bounds"),
    )
    .join(Space, Space.id == ShareWindow.space_id)
    .join(Membership, Membership.user_id == ShareWindow.owner_id)
    .where(
        ShareWindow.building_id == bindparam("building_id"),
        ShareWindow.owner_id != bindparam("user_id"),
        ShareWindow.end_at > bindparam("now"),
        IS_LIVE_WINDOW,
    )
)


async def list_available_windows(
    context: MemberContext, status_filter: WindowStatus | None = None
) -> list[AvailableWindow]:
    """Return neighbours' windows with free time, by first free time and then by label."""
    now = context.now
    rows = await context.session.execute(
        SELECT_NEIGHBOURS_WINDOWS,
        {"building_id": context.building_id, "user_id": context.user_id, "now": now},
    )
    windows = []
    for row in rows:
        status = compute_live_window_status(row.start_at, now)
        if status_filter and status != status_filter:
            continue
        reserved_intervals = [Interval(*bounds) for bounds in row.reserved_bounds or []]
        interval = Interval(row.start_at, row.end_at)
        if free_intervals := compute_free_intervals(interval, reserved_intervals, now):
            windows.append(
                AvailableWindow(
                    id=row.id,
                    space_id=row.space_id,
                    building_id=context.building_id,
                    owner_id=row.owner_id,
                    start_at=row.start_at,
                    end_at=row.end_at,
                    status=status,
                    created_at=row.created_at,
                    space=SpaceSummary(id=row.space_id, label=row.label, note=row.note),
                    owner=Neighbour(display_name=row.display_name, apartment=row.apartment),
                    free_intervals=free_intervals,
                )
            )
    return sorted(
        windows,
        key=lambda window: (
            window.free_intervals[0].start_at,
            build_natural_sort_key(window.space.label),
        ),
    )
