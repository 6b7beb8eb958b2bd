"""Writes notifications, in the transaction that causes them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnExpressionArgument, exists, insert, literal, select

from nextbay.enums import NotificationKind
from nextbay.mail_templates import render_shortened_mail, render_voided_mail
from nextbay.models import Membership, Notification, Reservation, ShareWindow, Space, SpaceRequest
from nextbay.scheduling.intervals import Interval
from nextbay.services.context import BuildingContext
from nextbay.services.mail_queue import enqueue_mail

HOLDER_MAIL_RENDERERS = {
    NotificationKind.RESERVATION_SHORTENED: render_shortened_mail,
    NotificationKind.RESERVATION_VOIDED: render_voided_mail,
}
HOLDER_MAIL_GRACE_PERIOD = timedelta(days=1)


async def notify_window_opened(
    context: BuildingContext, window: ShareWindow, free_interval: Interval
) -> None:
    await insert_notifications(
        context,
        recipient_filter=Membership.notify_new_free & (Membership.user_id != window.owner_id),
        kind=NotificationKind.WINDOW_OPENED,
        subject_id=window.id,
        interval=free_interval,
        space_id=window.space_id,
    )


async def notify_owner(
    context: BuildingContext, kind: NotificationKind, reservation: Reservation
) -> None:
    owner_id = select(Space.owner_id).where(Space.id == reservation.space_id).scalar_subquery()
    await insert_notifications(
        context,
        recipient_filter=Membership.notify_my_space & (Membership.user_id == owner_id),
        kind=kind,
        subject_id=reservation.space_id,
        interval=reservation.interval,
        space_id=reservation.space_id,
        actor_id=reservation.user_id,
    )


async def notify_holder(
    context: BuildingContext, kind: NotificationKind, reservation: Reservation
) -> None:
    """Report a voided or shortened reservation in the app and by mail. No toggle applies."""
    await insert_notifications(
        context,
        recipient_filter=Membership.user_id == reservation.user_id,
        kind=kind,
        subject_id=reservation.id,
        interval=reservation.interval,
        space_id=reservation.space_id,
        needs_dismissal=True,
    )
    space = await context.session.get_one(Space, reservation.space_id)
    render_mail = HOLDER_MAIL_RENDERERS[kind]
    enqueue_mail(
        context.session,
        user_id=reservation.user_id,
        content=render_mail(space.label, reservation.interval, context.time_zone, context.now),
        now=context.now,
        expires_at=reservation.end_at + HOLDER_MAIL_GRACE_PERIOD,
    )


async def notify_space_requested(context: BuildingContext, request: SpaceRequest) -> None:
    owns_space = exists().where(Space.owner_id == Membership.user_id, Space.deleted_at.is_(None))
    is_neighbour = Membership.user_id != request.user_id
    await insert_notifications(
        context,
        recipient_filter=Membership.notify_space_requests & is_neighbour & owns_space,
        kind=NotificationKind.SPACE_REQUESTED,
        subject_id=request.id,
        interval=request.interval,
        actor_id=request.user_id,
    )


async def notify_request_matched(
    context: BuildingContext, request: SpaceRequest, window: ShareWindow
) -> None:
    await insert_notifications(
        context,
        recipient_filter=Membership.user_id == request.user_id,
        kind=NotificationKind.SPACE_REQUEST_MATCHED,
        subject_id=window.id,
        interval=request.interval,
        space_id=window.space_id,
    )


async def insert_notifications(
    context: BuildingContext,
    *,
    recipient_filter: ColumnExpressionArgument[bool],
    kind: NotificationKind,
    subject_id: UUID,
    interval: Interval,
    space_id: UUID | None = None,
    actor_id: UUID | None = None,
    needs_dismissal: bool = False,
) -> None:
    """Insert, in one statement, a row for each Membership that matches `recipient_filter`."""
    columns = {
        "user_id": Membership.user_id,
        "building_id": Membership.building_id,
        "kind": literal(kind.value),
        "subject_id": literal(subject_id, Notification.subject_id.type),
        "space_label": select(Space.label).where(Space.id == space_id).scalar_subquery(),
        "actor_id": literal(actor_id, Notification.actor_id.type),
        "start_at": literal(interval.start_at),
        "end_at": literal(interval.end_at),
        "needs_dismissal": literal(needs_dismissal),
        "created_at": literal(context.now),
    }
    rows = select(*columns.values()).where(
        Membership.building_id == context.building_id, recipient_filter
    )
    await context.session.execute(insert(Notification).from_select(list(columns), rows))
