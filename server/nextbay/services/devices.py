"""The phones on which a user receives notifications."""

from sqlalchemy import delete, func, select

from nextbay import limits
from nextbay.errors import ApiError, ErrorCode
from nextbay.models import DeviceRegistration
from nextbay.schemas.devices import DeviceRegistrationInput
from nextbay.services.callers import Caller


async def register_device(
    caller: Caller, device_id: str, body: DeviceRegistrationInput
) -> DeviceRegistration:
    registration = await caller.session.get(DeviceRegistration, (caller.user_id, device_id))
    if registration is None:
        await require_device_quota(caller)
        registration = DeviceRegistration(user_id=caller.user_id, device_id=device_id)
        caller.session.add(registration)
    registration.platform = body.platform
    registration.token = body.token
    registration.updated_at = caller.now
    return registration


async def unregister_device(caller: Caller, device_id: str) -> None:
    await caller.session.execute(
        delete(DeviceRegistration).where(
            DeviceRegistration.user_id == caller.user_id, DeviceRegistration.device_id == device_id
        )
    )


async def require_device_quota(caller: Caller) -> None:
    result = await caller.session.execute(
        select(func.count()).where(DeviceRegistration.user_id == caller.user_id)
    )
    if result.scalar_one() >= limits.MAX_DEVICES_PER_USER:
        raise ApiError(
            ErrorCode.DEVICE_LIMIT_REACHED,
            f"caller already has max_devices_per_user={limits.MAX_DEVICES_PER_USER}",
        )
