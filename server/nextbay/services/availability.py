"""Reads which windows of a building have free time."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, Select, bindparam, func, select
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
from nextbay.services.context import AppContext, MemberContext
from nextbay.services.member_reads import CALLER, build_member_read, execute_member_read
from nextbay.tokens import TokenClaims

# The fields of an AvailableWindow. FastAPI validates a whole list of them in one call.
WindowFields = dict[str, Any]

RESERVED_BOUNDS = (
    select(func.array_agg(array([Reservation.start_at, Reservation.end_at])))
    .where(Reservation.window_id == ShareWindow.id, IS_ACTIVE_RESERVATION)
    .scalar_subquery()
)


def build_windows_query(
    building_id: ColumnElement[UUID], user_id: ColumnElement[UUID]
) -> Select[*tuple[Any, ...]]:
    return (
        select(
            ShareWindow.id,
            ShareWindow.space_id,
            ShareWindow.building_id,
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
            ShareWindow.building_id == building_id,
            ShareWindow.owner_id != user_id,
            ShareWindow.end_at > bindparam("now"),
            IS_LIVE_WINDOW,
        )
    )


SELECT_WINDOWS = build_windows_query(bindparam("building_id"), bindparam("user_id"))
SELECT_WINDOWS_WITH_CALLER = build_member_read(
    build_windows_query(CALLER.c.building_id, CALLER.c.user_id)
)


async def list_available_windows(context: MemberContext) -> list[WindowFields]:
    result = await context.session.execute(
        SELECT_WINDOWS,
        {"building_id": context.building_id, "user_id": context.user_id, "now": context.now},
    )
    return build_available_windows(result.mappings(), context.now, status_filter=None)


async def poll_available_windows(
    app: AppContext, claims: TokenClaims, status_filter: WindowStatus | None
) -> list[WindowFields]:
    """List the windows in one round trip, because every open app polls them."""
    now = app.clock()
    rows = await execute_member_read(app.database, claims, SELECT_WINDOWS_WITH_CALLER, {"now": now})
    return build_available_windows(rows, now, status_filter)


def build_available_windows(
    rows: Iterable[RowMapping], now: datetime, status_filter: WindowStatus | None
) -> list[WindowFields]:
    """Return the windows that have free time, by first free time and then by label."""
    windows = []
    for row in rows:
        status = compute_live_window_status(row["start_at"], now)
        if status_filter and status != status_filter:
            continue
        reserved_intervals = [Interval(*bounds) for bounds in row["reserved_bounds"] or []]
        interval = Interval(row["start_at"], row["end_at"])
        if free_intervals := compute_free_intervals(interval, reserved_intervals, now):
            windows.append(
                {
                    "id": row["id"],
                    "space_id": row["space_id"],
                    "building_id": row["building_id"],
                    "owner_id": row["owner_id"],
                    "start_at": row["start_at"],
                    "end_at": row["end_at"],
                    "status": status,
                    "created_at": row["created_at"],
                    "space": {"id": row["space_id"], "label": row["label"], "note": row["note"]},
                    "owner": {"display_name": row["display_name"], "apartment": row["apartment"]},
                    "free_intervals": free_intervals,
                }
            )
    return sorted(
        windows,
        key=lambda window: (
            window["free_intervals"][0].start_at,
            build_natural_sort_key(window["space"]["label"]),
        ),
    )
