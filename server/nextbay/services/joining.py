"""The two ways into a building: registering it and joining with its code."""

from datetime import datetime, timedelta
from math import ceil
from uuid import UUID

from sqlalchemy import select

from nextbay.database import PrivilegedSession
from nextbay.enums import MembershipRole
from nextbay.errors import ApiError, ErrorCode
from nextbay.models import Building, FailedJoinAttempt, Membership, User
from nextbay.schemas.buildings import BuildingCreate, BuildingOutput
from nextbay.services.buildings import generate_invite_code, load_building
from nextbay.services.callers import Caller
from nextbay.services.client_ids import insert_with_client_id
from nextbay.services.events import publish_building_event, publish_user_event
from nextbay.services.locking import lock_building

MAX_FAILED_JOIN_ATTEMPTS = 5
JOIN_ATTEMPT_PERIOD = timedelta(minutes=10)
JOIN_LOCK_DURATION = timedelta(minutes=10)


async def register_building(
    session: PrivilegedSession, caller: Caller, body: BuildingCreate
) -> BuildingOutput:
    if caller.building_id == body.id:
        return await load_building(session, body.id)
    require_no_membership(caller)
    building = Building(
        **body.model_dump(), invite_code=generate_invite_code(), created_at=caller.now
    )
    await lock_building(session, building.id)
    await insert_with_client_id(session, building)
    await add_membership(session, caller, building.id, MembershipRole.ADMIN)
    return await load_building(session, building.id)


async def join_building(
    session: PrivilegedSession, caller: Caller, invite_code: str
) -> BuildingOutput:
    if caller.building_id:
        current_building = await load_building(session, caller.building_id)
        if current_building.invite_code == invite_code:
            return current_building
    require_no_membership(caller)
    await require_join_unlocked(session, caller.user_id, caller.now)
    building_id = await lock_building_by_code(session, invite_code)
    if building_id is None:
        session.add(FailedJoinAttempt(user_id=caller.user_id, attempted_at=caller.now))
        # The error rolls the transaction back, and the attempt has to count.
        await session.commit()
        raise ApiError(
            ErrorCode.INVITE_CODE_NOT_FOUND, "invite_code matches no building", field="inviteCode"
        )
    await add_membership(session, caller, building_id, MembershipRole.MEMBER)
    return await load_building(session, building_id)


def require_no_membership(caller: Caller) -> None:
    if caller.building_id:
        raise ApiError(
            ErrorCode.ALREADY_MEMBER, f"caller is a member of building_id={caller.building_id}"
        )


async def require_join_unlocked(session: PrivilegedSession, user_id: UUID, now: datetime) -> None:
    result = await session.scalars(
        select(FailedJoinAttempt.attempted_at)
        .where(FailedJoinAttempt.user_id == user_id)
        .order_by(FailedJoinAttempt.attempted_at.desc())
        .limit(MAX_FAILED_JOIN_ATTEMPTS)
    )
    timestamps = result.all()
    if len(timestamps) < MAX_FAILED_JOIN_ATTEMPTS:
        return
    locked_until = timestamps[0] + JOIN_LOCK_DURATION
    if timestamps[0] - timestamps[-1] < JOIN_ATTEMPT_PERIOD and now < locked_until:
        raise ApiError(
            ErrorCode.JOIN_LOCKED,
            f"joining is locked until {locked_until.isoformat()}",
            retry_after_seconds=ceil((locked_until - now).total_seconds()),
        )


async def lock_building_by_code(session: PrivilegedSession, invite_code: str) -> UUID | None:
    select_building_id = select(Building.id).where(Building.invite_code == invite_code)
    building_id = await session.scalar(select_building_id)
    if building_id is None:
        return None
    await lock_building(session, building_id)
    # The code can be regenerated, or the building deleted, during the wait for the lock.
    return (await session.scalars(select_building_id)).one_or_none()


async def add_membership(
    session: PrivilegedSession, caller: Caller, building_id: UUID, role: MembershipRole
) -> None:
    membership = Membership(
        user_id=caller.user_id, building_id=building_id, role=role, joined_at=caller.now
    )
    membership.copy_profile_from(await session.get_one(User, caller.user_id))
    session.add(membership)
    await session.flush()
    await publish_building_event(session, building_id)
    await publish_user_event(session, caller.user_id)
