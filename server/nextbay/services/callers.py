"""Resolves a verified access token to its user and membership."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from nextbay.enums import MembershipRole
from nextbay.errors import ApiError, ErrorCode
from nextbay.services.context import MemberContext
from nextbay.tokens import TokenClaims

# `nextbay.user_id` is the transaction-local setting that the row-level security policies read.
IDENTIFY_CALLER = text(
    "SELECT building_id, role, time_zone, set_config('nextbay.user_id', user_id::text, true)"
    " FROM find_caller(:auth_session_id)"
)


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
            raise ApiError(ErrorCode.MEMBERSHIP_REQUIRED, f"user_id={self.user_id} has no building")
        return self.member


async def identify_caller(session: AsyncSession, claims: TokenClaims, now: datetime) -> Caller:
    result = await session.execute(IDENTIFY_CALLER, {"auth_session_id": claims.auth_session_id})
    row = result.one_or_none()
    if row is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "the token's auth session is revoked")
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
