"""The caller's own account."""

from sqlalchemy import delete

from nextbay.database import PrivilegedSession
from nextbay.errors import ApiError, ErrorCode
from nextbay.models import Membership, User
from nextbay.schemas.users import UserOutput, UserProfile, UserUpdate
from nextbay.services.callers import Caller
from nextbay.services.events import publish_user_event
from nextbay.services.memberships import leave_building


async def get_user(caller: Caller) -> UserOutput:
    user = await caller.session.get(User, caller.user_id)
    # A read holds no lock, so a deletion can commit after the caller is identified.
    if user is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, f"user_id={caller.user_id} is deleted")
    profile = UserProfile.model_validate(user)
    return UserOutput(**profile.model_dump(), building_id=caller.building_id)


async def update_user(caller: Caller, body: UserUpdate) -> UserOutput:
    user = await caller.session.get_one(User, caller.user_id)
    for name, value in body.model_dump(exclude_none=True).items():
        setattr(user, name, value)
    if caller.member:
        membership = await caller.session.get_one(Membership, caller.user_id)
        membership.copy_profile_from(user)
    return await get_user(caller)


async def delete_account(session: PrivilegedSession, caller: Caller) -> None:
    # Leaving comes first: it notifies the holders of the reservations that the cascade removes.
    if caller.member:
        await leave_building(session, caller.member, appoint_successor=True)
    await session.execute(delete(User).where(User.id == caller.user_id))
    await publish_user_event(session, caller.user_id)
