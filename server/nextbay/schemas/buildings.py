from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from nextbay.enums import MembershipRole
from nextbay.schemas.base import InputSchema, Neighbour, OutputSchema
from nextbay.schemas.fields import BuildingName, InviteCode, StreetLabel, TimeZoneName


class BuildingCreate(InputSchema):
    id: UUID = Field(default_factory=uuid4)
    name: BuildingName
    street_label: StreetLabel = ""
    time_zone: TimeZoneName


class BuildingUpdate(InputSchema):
    name: BuildingName | None = None
    street_label: StreetLabel | None = None
    time_zone: TimeZoneName | None = None


class BuildingJoin(InputSchema):
    invite_code: InviteCode


class AdminTransfer(InputSchema):
    user_id: UUID


class BuildingOutput(OutputSchema):
    id: UUID
    name: str
    street_label: str
    invite_code: str
    admin_id: UUID
    time_zone: str
    created_at: datetime


class MembershipOutput(Neighbour):
    building_id: UUID
    user_id: UUID
    role: MembershipRole
    joined_at: datetime


class ListedMember(MembershipOutput):
    is_successor: bool = Field(description="Becomes the admin if the admin's account is deleted.")
