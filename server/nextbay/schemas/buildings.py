from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from nextbay.enums import MembershipRole
from nextbay.schemas.base import Neighbour, Schema
from nextbay.schemas.fields import BuildingName, InviteCode, StreetLabel, TimeZoneName


class BuildingCreate(Schema):
    id: UUID = Field(default_factory=uuid4)
    name: BuildingName
    street_label: StreetLabel = ""
    time_zone: TimeZoneName


class BuildingUpdate(Schema):
    name: BuildingName | None = None
    street_label: StreetLabel | None = None
    time_zone: TimeZoneName | None = None


class BuildingJoin(Schema):
    invite_code: InviteCode


class AdminTransfer(Schema):
    user_id: UUID


class BuildingOutput(Schema):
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
