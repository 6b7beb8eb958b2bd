from datetime import datetime

from nextbay.enums import DevicePlatform
from nextbay.schemas.base import InputSchema, OutputSchema
from nextbay.schemas.fields import Token


class DeviceRegistrationInput(InputSchema):
    platform: DevicePlatform
    token: Token | None = None


class DeviceRegistrationOutput(OutputSchema):
    device_id: str
    platform: DevicePlatform
    updated_at: datetime
