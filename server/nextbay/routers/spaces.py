from fastapi import APIRouter

from nextbay.routers.dependencies import PathId, ReadContext, WriteContext
from nextbay.schemas.reservations import SpaceReservation
from nextbay.schemas.spaces import OwnedSpace, SpaceCreate, SpaceOutput, SpaceUpdate
from nextbay.services import space_overview, spaces

router = APIRouter(prefix="/spaces", tags=["spaces"])


@router.get("")
async def list_spaces(context: ReadContext) -> list[OwnedSpace]:
    """List the caller's own spaces with their state."""
    return await space_overview.list_owned_spaces(context)


@router.post("", status_code=201)
async def create_space(context: WriteContext, body: SpaceCreate) -> SpaceOutput:
    return SpaceOutput.model_validate(await spaces.create_space(context, body))


@router.patch("/{id}")
async def update_space(context: WriteContext, space_id: PathId, body: SpaceUpdate) -> SpaceOutput:
    return SpaceOutput.model_validate(await spaces.update_space(context, space_id, body))


@router.delete("/{id}", status_code=204)
async def delete_space(context: WriteContext, space_id: PathId) -> None:
    await spaces.delete_space(context, space_id)


@router.get("/{id}/reservations")
async def list_space_reservations(context: ReadContext, space_id: PathId) -> list[SpaceReservation]:
    """List the latest 100 reservations of an own space, latest start first."""
    return await spaces.list_space_reservations(context, space_id)
