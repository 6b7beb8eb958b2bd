"""Collects the caller's data for download."""

from collections.abc import Sequence
from typing import TypeVar

from sqlalchemy import ColumnElement, select

from nextbay.models import (
    Base,
    Building,
    DeviceRegistration,
    Membership,
    Notification,
    RecurrenceRule,
    Reservation,
    ShareWindow,
    Space,
    SpaceRequest,
)
from nextbay.schemas.export import AccountExport
from nextbay.services.accounts import get_user
from nextbay.services.callers import Caller

RowT = TypeVar("RowT", bound=Base)


async def export_account(caller: Caller) -> AccountExport:
    session, user_id = caller.session, caller.user_id

    async def list_rows(model: type[RowT], condition: ColumnElement[bool]) -> Sequence[RowT]:
        return (await session.scalars(select(model).where(condition))).all()

    spaces = await list_rows(Space, Space.owner_id == user_id)
    space_ids = [space.id for space in spaces]
    reservations = await session.execute(
        select(Reservation.__table__, Space.label.label("space_label"))
        .join(Space, Space.id == Reservation.space_id)
        .where(Reservation.user_id == user_id)
    )
    return AccountExport(
        exported_at=caller.now,
        user=await get_user(caller),
        building_name=await session.scalar(
            select(Building.name).where(Building.id == caller.building_id)
        ),
        membership=await session.get(Membership, user_id),
        spaces=spaces,
        recurrence_rules=await list_rows(RecurrenceRule, RecurrenceRule.space_id.in_(space_ids)),
        windows=await list_rows(ShareWindow, ShareWindow.space_id.in_(space_ids)),
        reservations=reservations.all(),
        space_requests=await list_rows(SpaceRequest, SpaceRequest.user_id == user_id),
        notifications=await list_rows(Notification, Notification.user_id == user_id),
        devices=await list_rows(DeviceRegistration, DeviceRegistration.user_id == user_id),
    )
