from datetime import datetime

from nextbay.enums import DevicePlatform
from nextbay.schemas.base import Schema
from nextbay.schemas.fields import Token


class DeviceRegistrationInput(Schema):
    platform: DevicePlatform
    token: Token | None = None


class DeviceRegistrationOutput(Schema):
    device_id: str
    platform: DevicePlatform
    updated_at: datetime
