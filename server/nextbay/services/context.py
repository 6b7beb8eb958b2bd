"""What a use case knows about its transaction: the session, the caller and the time."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from nextbay.clock import Clock
from nextbay.database import Database
from nextbay.enums import MembershipRole
from nextbay.errors import ApiError, ErrorCode
from nextbay.tokens import TokenSigner


@dataclass(frozen=True)
class AppContext:
    """The dependencies of use cases that open their own transactions."""

    database: Database
    clock: Clock
    signer: TokenSigner


@dataclass(frozen=True)
class BuildingContext:
    session: AsyncSession
    building_id: UUID
    time_zone: ZoneInfo
    now: datetime


@dataclass(frozen=True)
class MemberContext(BuildingContext):
    user_id: UUID
    role: MembershipRole

    def require_building(self, building_id: UUID) -> None:
        if building_id != self.building_id:
            raise create_forbidden_error("building_id", building_id)

    def require_admin(self) -> None:
        if self.role != MembershipRole.ADMIN:
            raise ApiError(ErrorCode.ADMIN_REQUIRED, f"role={self.role} is not admin")


def create_forbidden_error(parameter: str, value: UUID | int) -> ApiError:
    """Unknown and foreign ids get the same answer, so a caller cannot tell them apart."""
    return ApiError(ErrorCode.FORBIDDEN, f"{parameter}={value} is not accessible to the caller")
