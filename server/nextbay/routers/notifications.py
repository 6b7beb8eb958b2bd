from typing import Annotated

from fastapi import APIRouter, Path

from nextbay.routers.dependencies import CurrentCaller
from nextbay.schemas.notifications import MAX_NOTIFICATION_ID, NotificationOutput, NotificationsRead
from nextbay.services import notifications

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(caller: CurrentCaller) -> list[NotificationOutput]:
    """List the latest 100, newest first, without announcements whose subject is over."""
    return await notifications.list_notifications(caller)


@router.post("/read", status_code=204)
async def mark_notifications_read(caller: CurrentCaller, body: NotificationsRead) -> None:
    await notifications.mark_notifications_read(caller, body.up_to_id)


@router.post("/{id}/dismiss", status_code=204)
async def dismiss_notification(
    caller: CurrentCaller,
    notification_id: Annotated[int, Path(alias="id", ge=0, le=MAX_NOTIFICATION_ID)],
) -> None:
    await notifications.dismiss_notification(caller, notification_id)
