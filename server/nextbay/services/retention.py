"""Deletes history older than 90 days, and rows that have expired."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, select, union

from nextbay.database import PrivilegedSession
from nextbay.models import (
    AuthSession,
    DeviceRegistration,
    FailedJoinAttempt,
    Membership,
    Notification,
    OutgoingMail,
    PasswordReset,
    RateLimitCounter,
    Reservation,
    ShareWindow,
    Space,
    SpaceRequest,
)
from nextbay.scheduling.intervals import HISTORY_RETENTION
from nextbay.services.auth import AUTH_SESSION_LIFETIME
from nextbay.services.building_state import advance_building_state
from nextbay.services.context import BuildingContext
from nextbay.services.joining import JOIN_ATTEMPT_PERIOD, JOIN_LOCK_DURATION
from nextbay.services.notifications import build_current_filter

IS_RESERVATION_EXPIRED = Reservation.end_at <= bindparam("cutoff")
# Deleting a window deletes its reservations, and a voided one can end after a shortened window.
IS_WINDOW_EXPIRED = (ShareWindow.end_at <= bindparam("cutoff")) & ~exists().where(
    Reservation.window_id == ShareWindow.id
)
IS_REQUEST_EXPIRED = SpaceRequest.end_at <= bindparam("cutoff")
IS_NOTIFICATION_EXPIRED = Notification.created_at <= bindparam("cutoff")
IS_SPACE_UNREFERENCED = Space.deleted_at.is_not(None) & ~exists().where(
    ShareWindow.space_id == Space.id
)

SELECT_PURGEABLE_BUILDING_IDS = union(
    select(Reservation.building_id).where(IS_RESERVATION_EXPIRED),
    select(ShareWindow.building_id).where(IS_WINDOW_EXPIRED),
    select(SpaceRequest.building_id).where(IS_REQUEST_EXPIRED),
    select(Notification.building_id).where(
        IS_NOTIFICATION_EXPIRED | ~build_current_filter(Notification.building_id)
    ),
    select(Space.building_id).where(IS_SPACE_UNREFERENCED),
)

SPACE_IDS = select(Space.id).where(Space.building_id == bindparam("building_id"))
USER_IDS = select(Membership.user_id).where(Membership.building_id == bindparam("building_id"))
PURGE_BUILDING_STATEMENTS = (
    delete(Reservation).where(Reservation.space_id.in_(SPACE_IDS), IS_RESERVATION_EXPIRED),
    delete(ShareWindow).where(ShareWindow.space_id.in_(SPACE_IDS), IS_WINDOW_EXPIRED),
    delete(SpaceRequest).where(SpaceRequest.user_id.in_(USER_IDS), IS_REQUEST_EXPIRED),
    delete(Notification).where(
        Notification.user_id.in_(USER_IDS),
        IS_NOTIFICATION_EXPIRED | ~build_current_filter(bindparam("building_id")),
    ),
    delete(Space).where(Space.building_id == bindparam("building_id"), IS_SPACE_UNREFERENCED),
)


async def list_purgeable_building_ids(session: PrivilegedSession, now: datetime) -> Sequence[UUID]:
    parameters = {"now": now, "cutoff": now - HISTORY_RETENTION}
    return (await session.scalars(SELECT_PURGEABLE_BUILDING_IDS, parameters)).all()


async def purge_building_history(context: BuildingContext) -> None:
    await advance_building_state(context)
    cutoff = context.now - HISTORY_RETENTION
    for statement in PURGE_BUILDING_STATEMENTS:
        await context.session.execute(
            statement,
            {"building_id": context.building_id, "now": context.now, "cutoff": cutoff},
            execution_options={"synchronize_session": False},
        )


async def purge_expired_account_rows(session: PrivilegedSession, now: datetime) -> None:
    join_attempt_cutoff = now - JOIN_ATTEMPT_PERIOD - JOIN_LOCK_DURATION
    device_cutoff = now - AUTH_SESSION_LIFETIME
    for statement in (
        delete(AuthSession).where(AuthSession.expires_at <= now),
        delete(PasswordReset).where(PasswordReset.expires_at <= now),
        delete(OutgoingMail).where(OutgoingMail.expires_at <= now),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now),
        delete(FailedJoinAttempt).where(FailedJoinAttempt.attempted_at <= join_attempt_cutoff),
        delete(DeviceRegistration).where(DeviceRegistration.updated_at <= device_cutoff),
    ):
        await session.execute(statement)
