from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from nextbay.routers.dependencies import (
    App,
    Claims,
    PathId,
    PrivilegedTransaction,
    PrivilegedWriteContext,
    ReadContext,
    WriteContext,
)
from nextbay.schemas.buildings import (
    AdminTransfer,
    BuildingCreate,
    BuildingJoin,
    BuildingOutput,
    BuildingUpdate,
    ListedMember,
)
from nextbay.services import buildings, joining, memberships
from nextbay.services.locking import begin_user_write

router = APIRouter(prefix="/buildings", tags=["buildings"])


@router.post("", status_code=201)
async def register_building(
    app: App, claims: Claims, session: PrivilegedTransaction, body: BuildingCreate
) -> BuildingOutput:
    caller = await begin_user_write(session, claims, app.clock)
    return await joining.register_building(session, caller, body)


@router.post("/join")
async def join_building(
    app: App, claims: Claims, session: PrivilegedTransaction, body: BuildingJoin
) -> BuildingOutput:
    caller = await begin_user_write(session, claims, app.clock)
    return await joining.join_building(session, caller, body.invite_code)


@router.get("/{id}")
async def get_building(context: ReadContext, building_id: PathId) -> BuildingOutput:
    context.require_building(building_id)
    return await buildings.load_building(context.session, building_id)


@router.patch("/{id}")
async def update_building(
    context: WriteContext, building_id: PathId, body: BuildingUpdate
) -> BuildingOutput:
    context.require_building(building_id)
    return await buildings.update_building(context, body)


@router.post("/{id}/code/regenerate")
async def regenerate_invite_code(context: WriteContext, building_id: PathId) -> BuildingOutput:
    context.require_building(building_id)
    return await buildings.regenerate_invite_code(context)


@router.get("/{id}/members")
async def list_members(context: ReadContext, building_id: PathId) -> list[ListedMember]:
    """List the members in natural apartment order."""
    context.require_building(building_id)
    return await buildings.list_members(context)


@router.delete("/{id}/members/{userId}", status_code=204)
async def remove_member(
    context: PrivilegedWriteContext,
    session: PrivilegedTransaction,
    building_id: PathId,
    user_id: Annotated[UUID, Path(alias="userId")],
    regenerate_code: Annotated[bool, Query(alias="regenerateCode")] = False,
) -> None:
    """Remove a member, as the admin. The caller's own id means leaving."""
    context.require_building(building_id)
    if user_id == context.user_id:
        await memberships.leave_building(session, context)
    else:
        await memberships.remove_member(session, context, user_id, regenerate_code=regenerate_code)


@router.put("/{id}/admin")
async def transfer_admin(
    context: PrivilegedWriteContext,
    session: PrivilegedTransaction,
    building_id: PathId,
    body: AdminTransfer,
) -> BuildingOutput:
    context.require_building(building_id)
    await memberships.transfer_admin(session, context, body.user_id)
    return await buildings.load_building(session, building_id)
