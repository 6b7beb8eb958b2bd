from datetime import datetime
from uuid import UUID

from nextbay.schemas.base import Schema
from nextbay.schemas.fields import Apartment, DisplayName


class UserUpdate(Schema):
    display_name: DisplayName | None = None
    apartment: Apartment | None = None
    notify_new_free: bool | None = None
    notify_my_space: bool | None = None
    notify_space_requests: bool | None = None


class UserProfile(Schema):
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
