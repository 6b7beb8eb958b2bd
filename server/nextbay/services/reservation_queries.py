"""Reads reservations, as their holder or as the owner of the space sees them."""

from typing import Any
from uuid import UUID

from sqlalchemy import Executable, RowMapping, bindparam, case, func, select
from sqlalchemy.orm import aliased

from nextbay.enums import ReservationStatus
from nextbay.models import IS_ACTIVE_RESERVATION, Membership, Reservation, ShareWindow, Space
from nextbay.scheduling.intervals import HISTORY_RETENTION
from nextbay.scheduling.statuses import compute_reservation_status
from nextbay.schemas.base import Neighbour, SpaceSummary
from nextbay.schemas.reservations import HeldReservation, SpaceReservation
from nextbay.services.context import BuildingContext, MemberContext

MAX_SPACE_HISTORY_LENGTH = 100

LaterReservation = aliased(Reservation)

NEXT_RESERVATION_START = (
    select(func.min(LaterReservation.start_at))
    .where(
        LaterReservation.window_id == Reservation.window_id,
        LaterReservation.status == ReservationStatus.ACTIVE,
        LaterReservation.start_at >= Reservation.end_at,
    )
    .scalar_subquery()
)
WINDOW_END = (
    select(ShareWindow.end_at).where(ShareWindow.id == Reservation.window_id).scalar_subquery()
)
IS_UNFINISHED = IS_ACTIVE_RESERVATION & (Reservation.end_at > bindparam("now"))

SELECT_HELD_RESERVATIONS = (
    select(
        Reservation.__table__,
        Space.label,
        Space.note,
        Membership.display_name,
        Membership.apartment,
        case((IS_UNFINISHED, func.coalesce(NEXT_RESERVATION_START, WINDOW_END))).label(
            "max_end_at"
        ),
    )
    .join(Space, Space.id == Reservation.space_id)
    .outerjoin(Membership, Membership.user_id == Space.owner_id)
    .where(
        Reservation.user_id == bindparam("user_id"),
        Reservation.end_at > bindparam("history_start_at"),
    )
    .order_by(Reservation.start_at.desc(), Reservation.created_at.desc())
)

SELECT_RESERVATIONS_WITH_HOLDERS = select(
    Reservation.__table__, Membership.display_name, Membership.apartment
).outerjoin(Membership, Membership.user_id == Reservation.user_id)


async def list_held_reservations(context: MemberContext) -> list[HeldReservation]:
    result = await context.session.execute(
        SELECT_HELD_RESERVATIONS,
        {
            "user_id": context.user_id,
            "now": context.now,
            "history_start_at": context.now - HISTORY_RETENTION,
        },
    )
    return [
        HeldReservation(
            **apply_current_status(context, row),
            space=SpaceSummary(id=row["space_id"], label=row["label"], note=row["note"]),
            owner=build_neighbour(row),
        )
        for row in result.mappings()
    ]


async def list_space_history(context: BuildingContext, space_id: UUID) -> list[SpaceReservation]:
    return await load_space_reservations(
        context,
        SELECT_RESERVATIONS_WITH_HOLDERS.where(
            Reservation.space_id == space_id, Reservation.end_at > context.now - HISTORY_RETENTION
        )
        .order_by(Reservation.start_at.desc(), Reservation.created_at.desc())
        .limit(MAX_SPACE_HISTORY_LENGTH),
    )


async def load_space_reservations(
    context: BuildingContext, query: Executable
) -> list[SpaceReservation]:
    """Run `query`, which narrows SELECT_RESERVATIONS_WITH_HOLDERS."""
    result = await context.session.execute(query)
    return [
        SpaceReservation(**apply_current_status(context, row), holder=build_neighbour(row))
        for row in result.mappings()
    ]


def apply_current_status(context: BuildingContext, row: RowMapping) -> dict[str, Any]:
    status = compute_reservation_status(row["status"], row["end_at"], context.now)
    return {**row, "status": status}


def build_neighbour(row: RowMapping) -> Neighbour | None:
    """Read the outer-joined Membership columns, which are null for a former member."""
    if row["display_name"] is None:
        return None
    return Neighbour(display_name=row["display_name"], apartment=row["apartment"])
