"""Resolves a verified access token to its user and membership."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import column, text
from sqlalchemy.ext.asyncio import AsyncSession

from nextbay.enums import MembershipRole
from nextbay.errors import ApiError, ErrorCode
from nextbay.services.context import MemberContext
from nextbay.tokens import TokenClaims

# `nextbay.user_id` is the transaction-local setting that the row-level security policies read.
IDENTIFY_CALLER = text(
    "SELECT set_config('nextbay.user_id', user_id::text, true)::uuid AS user_id,"
    " building_id, role, time_zone FROM find_caller(:auth_session_id)"
).columns(column("user_id"), column("building_id"), column("role"), column("time_zone"))


@dataclass(frozen=True)
class Caller:
    session: AsyncSession
    user_id: UUID
    now: datetime
    member: MemberContext | None

    @property
    def building_id(self) -> UUID | None:
        return self.member.building_id if self.member else None

    def require_member(self) -> MemberContext:
        if self.member is None:
            raise create_membership_error(self.user_id)
        return self.member


async def identify_caller(session: AsyncSession, claims: TokenClaims, now: datetime) -> Caller:
    result = await session.execute(IDENTIFY_CALLER, {"auth_session_id": claims.auth_session_id})
    row = result.one_or_none()
    if row is None:
        raise create_revoked_session_error()
    member = None
    if row.building_id:
        member = MemberContext(
            session=session,
            building_id=row.building_id,
            time_zone=ZoneInfo(row.time_zone),
            now=now,
            user_id=claims.user_id,
            role=MembershipRole(row.role),
        )
    return Caller(session, claims.user_id, now, member)


def create_revoked_session_error() -> ApiError:
    return ApiError(ErrorCode.INVALID_TOKEN, "the token's auth session is revoked")


def create_membership_error(user_id: UUID) -> ApiError:
    return ApiError(ErrorCode.MEMBERSHIP_REQUIRED, f"user_id={user_id} has no building")
