"""Reading and editing a building."""

import secrets
import string
from dataclasses import replace
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from nextbay import limits
from nextbay.enums import MembershipRole
from nextbay.models import Building, Membership
from nextbay.models.base import inline_enum
from nextbay.natural_order import build_natural_sort_key
from nextbay.schemas.buildings import BuildingOutput, BuildingUpdate, ListedMember
from nextbay.services.context import MemberContext, create_forbidden_error
from nextbay.services.recurrence_rules import apply_time_zone_change

INVITE_CODE_ALPHABET = string.ascii_uppercase + "23456789"


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(limits.INVITE_CODE_LENGTH))


async def load_building(session: AsyncSession, building_id: UUID) -> BuildingOutput:
    result = await session.execute(
        select(Building.__table__, Membership.user_id.label("admin_id"))
        .join(Membership)
        .where(Building.id == building_id, Membership.role == inline_enum(MembershipRole.ADMIN))
    )
    row = result.one_or_none()
    # A read holds no lock, so a removal can commit after the caller is identified.
    if row is None:
        raise create_forbidden_error("building_id", building_id)
    return BuildingOutput.model_validate(row)


async def update_building(context: MemberContext, body: BuildingUpdate) -> BuildingOutput:
    context.require_admin()
    building = await context.session.get_one(Building, context.building_id)
    for name, value in body.model_dump(exclude_none=True).items():
        setattr(building, name, value)
    if building.time_zone != context.time_zone.key:
        await apply_time_zone_change(replace(context, time_zone=ZoneInfo(building.time_zone)))
    return await load_building(context.session, context.building_id)


async def regenerate_invite_code(context: MemberContext) -> BuildingOutput:
    context.require_admin()
    building = await context.session.get_one(Building, context.building_id)
    building.invite_code = generate_invite_code()
    return await load_building(context.session, context.building_id)


async def find_successor_id(context: MemberContext) -> UUID | None:
    """Return the longest-standing member apart from the admin."""
    user_ids = await context.session.scalars(
        select(Membership.user_id)
        .where(
            Membership.building_id == context.building_id, Membership.role != MembershipRole.ADMIN
        )
        .order_by(Membership.joined_at, Membership.user_id)
        .limit(1)
    )
    return user_ids.one_or_none()


async def list_members(context: MemberContext) -> list[ListedMember]:
    successor_id = await find_successor_id(context)
    result = await context.session.execute(
        select(Membership.__table__).where(Membership.building_id == context.building_id)
    )
    return sorted(
        (
            ListedMember(**row, is_successor=row["user_id"] == successor_id)
            for row in result.mappings()
        ),
        key=lambda member: (
            build_natural_sort_key(member.apartment),
            member.display_name.casefold(),
        ),
    )
