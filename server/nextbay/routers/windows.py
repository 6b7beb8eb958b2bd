from typing import Annotated

from fastapi import APIRouter, Query

from nextbay.enums import WindowStatus
from nextbay.routers.dependencies import App, Claims, PathId, WriteContext
from nextbay.schemas.reservations import ReservationConfirmation
from nextbay.schemas.windows import AvailableWindow, WindowCreate, WindowOutput, WindowUpdate
from nextbay.services import availability, windows

router = APIRouter(prefix="/windows", tags=["windows"])


@router.get("", response_model=list[AvailableWindow])
async def list_windows(
    app: App,
    claims: Claims,
    is_open: Annotated[bool, Query(alias="open")] = False,
    is_scheduled: Annotated[bool, Query(alias="scheduled")] = False,
) -> list[availability.WindowFields]:
    """List neighbours' windows that have free time. Both flags, or neither, list both kinds."""
    status_filter = None
    if is_open != is_scheduled:
        status_filter = WindowStatus.OPEN if is_open else WindowStatus.SCHEDULED
    return await availability.poll_available_windows(app, claims, status_filter)


@router.post("", status_code=201)
async def create_window(context: WriteContext, body: WindowCreate) -> WindowOutput:
    return WindowOutput.model_validate(await windows.create_window(context, body))


@router.patch("/{id}")
async def update_window(
    context: WriteContext, window_id: PathId, body: WindowUpdate
) -> WindowOutput:
    return WindowOutput.model_validate(await windows.update_window(context, window_id, body))


@router.post("/{id}/end")
async def end_window(
    context: WriteContext, window_id: PathId, body: ReservationConfirmation | None = None
) -> WindowOutput:
    window = await windows.end_window(context, window_id, body or ReservationConfirmation())
    return WindowOutput.model_validate(window)
