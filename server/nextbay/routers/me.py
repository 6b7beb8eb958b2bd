from fastapi import APIRouter

from nextbay.routers.dependencies import (
    App,
    Claims,
    CurrentCaller,
    MemberTransaction,
    PrivilegedTransaction,
)
from nextbay.schemas.export import AccountExport
from nextbay.schemas.users import UserOutput, UserUpdate
from nextbay.services import accounts, export
from nextbay.services.locking import begin_account_write

router = APIRouter(prefix="/me", tags=["me"])


@router.get("")
async def get_user(caller: CurrentCaller) -> UserOutput:
    return await accounts.get_user(caller)


@router.patch("")
async def update_user(
    app: App, claims: Claims, session: MemberTransaction, body: UserUpdate
) -> UserOutput:
    caller = await begin_account_write(session, claims, app.clock)
    return await accounts.update_user(caller, body)


@router.delete("", status_code=204)
async def delete_account(app: App, claims: Claims, session: PrivilegedTransaction) -> None:
    caller = await begin_account_write(session, claims, app.clock)
    await accounts.delete_account(session, caller)


@router.get("/export")
async def export_account(caller: CurrentCaller) -> AccountExport:
    return await export.export_account(caller)
