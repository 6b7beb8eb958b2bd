from typing import Annotated

from fastapi import APIRouter, Path

from nextbay.routers.dependencies import App, Claims, MemberTransaction
from nextbay.schemas.devices import DeviceRegistrationInput, DeviceRegistrationOutput
from nextbay.services import devices
from nextbay.services.locking import begin_user_write

router = APIRouter(prefix="/devices", tags=["devices"])

DeviceId = Annotated[str, Path(alias="deviceId", pattern=r"^[A-Za-z0-9._:-]{1,100}$")]


@router.put("/{deviceId}")
async def register_device(
    app: App,
    claims: Claims,
    session: MemberTransaction,
    device_id: DeviceId,
    body: DeviceRegistrationInput,
) -> DeviceRegistrationOutput:
    caller = await begin_user_write(session, claims, app.clock)
    registration = await devices.register_device(caller, device_id, body)
    return DeviceRegistrationOutput.model_validate(registration)


@router.delete("/{deviceId}", status_code=204)
async def unregister_device(
    app: App, claims: Claims, session: MemberTransaction, device_id: DeviceId
) -> None:
    caller = await begin_user_write(session, claims, app.clock)
    await devices.unregister_device(caller, device_id)
