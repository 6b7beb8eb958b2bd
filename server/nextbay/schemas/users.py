from datetime import datetime
from uuid import UUID

from nextbay.schemas.base import InputSchema, OutputSchema
from nextbay.schemas.fields import Apartment, DisplayName


class UserUpdate(InputSchema):
    display_name: DisplayName | None = None
    apartment: Apartment | None = None
    notify_new_free: bool | None = None
    notify_my_space: bool | None = None
    notify_space_requests: bool | None = None


class UserProfile(OutputSchema):
    id: UUID
    email: str
    display_name: str
    apartment: str
    notify_new_free: bool
    notify_my_space: bool
    notify_space_requests: bool
    created_at: datetime


class UserOutput(UserProfile):
    building_id: UUID | None
