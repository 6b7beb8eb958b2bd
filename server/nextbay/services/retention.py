"""Deletes history older than 90 days, and rows that have expired."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, delete, exists, func, select, union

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
from nextbay.services.notifications import IS_NOTIFICATION_CURRENT

NOTIFICATION_BATCH_SIZE = 10_000

IS_RESERVATION_EXPIRED = Reservation.end_at <= bindparam("cutoff")
# Deleting a window deletes its reservations, and a voided one can end after a shortened window.
IS_WINDOW_EXPIRED = (ShareWindow.end_at <= bindparam("cutoff")) & ~exists().where(
    Reservation.window_id == ShareWindow.id
)
IS_REQUEST_EXPIRED = SpaceRequest.end_at <= bindparam("cutoff")
IS_NOTIFICATION_EXPIRED = (
    Notification.created_at <= bindparam("cutoff")
) | ~IS_NOTIFICATION_CURRENT
IS_SPACE_UNREFERENCED = Space.deleted_at.is_not(None) & ~exists().where(
    ShareWindow.space_id == Space.id
)

SELECT_PURGEABLE_BUILDING_IDS = union(
    select(Reservation.building_id).where(IS_RESERVATION_EXPIRED),
    select(ShareWindow.building_id).where(IS_WINDOW_EXPIRED),
    select(SpaceRequest.building_id).where(IS_REQUEST_EXPIRED),
    select(Space.building_id).where(IS_SPACE_UNREFERENCED),
)
SELECT_EXPIRED_NOTIFICATION_IDS = (
    select(
        Notification.building_id,
        func.array_agg(Notification.id).aggregate_order_by(Notification.id),
    )
    .where(IS_NOTIFICATION_EXPIRED)
    .group_by(Notification.building_id)
)
DELETE_EXPIRED_NOTIFICATIONS = (
    delete(Notification)
    .where(Notification.id == any_(bindparam("notification_ids")), IS_NOTIFICATION_EXPIRED)
    .execution_options(synchronize_session=False)
)


def build_time_parameters(now: datetime) -> dict[str, datetime]:
    return {"now": now, "cutoff": now - HISTORY_RETENTION}


async def list_purgeable_building_ids(session: PrivilegedSession, now: datetime) -> Sequence[UUID]:
    return (await session.scalars(SELECT_PURGEABLE_BUILDING_IDS, build_time_parameters(now))).all()


async def purge_building_history(context: BuildingContext) -> None:
    await advance_building_state(context)
    space_ids = select(Space.id).where(Space.building_id == context.building_id)
    user_ids = select(Membership.user_id).where(Membership.building_id == context.building_id)
    for statement in (
        delete(Reservation).where(Reservation.space_id.in_(space_ids), IS_RESERVATION_EXPIRED),
        delete(ShareWindow).where(ShareWindow.space_id.in_(space_ids), IS_WINDOW_EXPIRED),
        delete(SpaceRequest).where(SpaceRequest.user_id.in_(user_ids), IS_REQUEST_EXPIRED),
        delete(Space).where(Space.building_id == context.building_id, IS_SPACE_UNREFERENCED),
    ):
        await context.session.execute(
            statement.execution_options(synchronize_session=False),
            build_time_parameters(context.now),
        )


async def list_notification_batches(
    session: PrivilegedSession, now: datetime
) -> list[tuple[UUID, Sequence[int]]]:
    """Return pairs of a building's id and a batch of its expired notifications' ids.

    In one transaction, a large building's announcements would hold its lock for many seconds.
    """
    rows = await session.execute(SELECT_EXPIRED_NOTIFICATION_IDS, build_time_parameters(now))
    return [
        (building_id, notification_ids[start_index : start_index + NOTIFICATION_BATCH_SIZE])
        for building_id, notification_ids in rows
        for start_index in range(0, len(notification_ids), NOTIFICATION_BATCH_SIZE)
    ]


async def purge_notifications(
    session: PrivilegedSession, notification_ids: Sequence[int], now: datetime
) -> None:
    parameters = {"notification_ids": notification_ids, **build_time_parameters(now)}
    await session.execute(DELETE_EXPIRED_NOTIFICATIONS, parameters)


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
