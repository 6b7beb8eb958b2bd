"""A recipient's notifications: list, mark as read and dismiss."""

from sqlalchemy import bindparam, case, exists, select, true, update

from nextbay.enums import NotificationKind
from nextbay.models import (
    IS_LIVE_WINDOW,
    IS_OPEN_REQUEST,
    Membership,
    Notification,
    ShareWindow,
    SpaceRequest,
)
from nextbay.schemas.notifications import NotificationOutput
from nextbay.services.callers import Caller
from nextbay.services.context import create_forbidden_error
from nextbay.services.reservation_queries import build_neighbour

MAX_LISTED_NOTIFICATIONS = 100

IS_WINDOW_CURRENT = exists().where(
    ShareWindow.id == Notification.subject_id, IS_LIVE_WINDOW, ShareWindow.end_at > bindparam("now")
)
IS_REQUEST_CURRENT = exists().where(
    SpaceRequest.id == Notification.subject_id,
    IS_OPEN_REQUEST,
    SpaceRequest.end_at > bindparam("now"),
)
IS_FREE_PERIOD_CURRENT = IS_WINDOW_CURRENT & (Notification.end_at > bindparam("now"))
# An announcement is obsolete once its period, window or request is over. Other kinds stay.
IS_NOTIFICATION_CURRENT = case(
    (Notification.kind == NotificationKind.WINDOW_OPENED, IS_FREE_PERIOD_CURRENT),
    (Notification.kind == NotificationKind.SPACE_REQUEST_MATCHED, IS_FREE_PERIOD_CURRENT),
    (Notification.kind == NotificationKind.SPACE_REQUESTED, IS_REQUEST_CURRENT),
    else_=true(),
)

# LIMIT forces a lookup by key. A plain join compares each notification with every member.
ACTOR = (
    select(Membership.display_name, Membership.apartment)
    .where(Membership.user_id == Notification.actor_id)
    .limit(1)
    .lateral()
)
SELECT_NOTIFICATIONS = (
    select(Notification.__table__, ACTOR)
    .outerjoin_from(Notification, ACTOR, true())
    .where(Notification.user_id == bindparam("user_id"), IS_NOTIFICATION_CURRENT)
    # Undismissed rows sort first, so that the limit never cuts one off.
    .order_by(Notification.needs_dismissal.desc(), Notification.id.desc())
    .limit(MAX_LISTED_NOTIFICATIONS)
)


async def list_notifications(caller: Caller) -> list[NotificationOutput]:
    result = await caller.session.execute(
        SELECT_NOTIFICATIONS, {"user_id": caller.user_id, "now": caller.now}
    )
    notifications = [
        NotificationOutput(**row, actor=build_neighbour(row)) for row in result.mappings()
    ]
    return sorted(notifications, key=lambda notification: notification.id, reverse=True)


async def mark_notifications_read(caller: Caller, up_to_id: int) -> None:
    await caller.session.execute(
        update(Notification)
        .where(
            Notification.user_id == caller.user_id,
            Notification.id <= up_to_id,
            ~Notification.is_read,
        )
        .values(is_read=True)
    )


async def dismiss_notification(caller: Caller, notification_id: int) -> None:
    """Dismiss the notification, and the earlier ones about its subject, which it supersedes."""
    is_own = Notification.user_id == caller.user_id
    subject_id = await caller.session.scalar(
        select(Notification.subject_id).where(is_own, Notification.id == notification_id)
    )
    if subject_id is None:
        raise create_forbidden_error("notification_id", notification_id)
    await caller.session.execute(
        update(Notification)
        .where(is_own, Notification.subject_id == subject_id, Notification.id <= notification_id)
        .values(is_read=True, needs_dismissal=False)
    )
