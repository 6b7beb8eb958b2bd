from fastapi import APIRouter

from nextbay.routers.dependencies import PathId, ReadContext, WriteContext
from nextbay.schemas.space_requests import OpenSpaceRequest, SpaceRequestCreate, SpaceRequestOutput
from nextbay.services import space_requests

router = APIRouter(prefix="/space-requests", tags=["space requests"])


@router.get("")
async def list_space_requests(context: ReadContext) -> list[OpenSpaceRequest]:
    """List the building's open requests, the caller's own included."""
    return await space_requests.list_space_requests(context)


@router.post("", status_code=201)
async def create_space_request(
    context: WriteContext, body: SpaceRequestCreate
) -> SpaceRequestOutput:
    request = await space_requests.create_space_request(context, body)
    return SpaceRequestOutput.model_validate(request)


@router.delete("/{id}", status_code=204)
async def withdraw_space_request(context: WriteContext, request_id: PathId) -> None:
    await space_requests.withdraw_space_request(context, request_id)
