"""Writes notifications, in the transaction that causes them."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnExpressionArgument, Insert, bindparam, exists, insert, select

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

SPACE_LABEL = select(Space.label).where(Space.id == bindparam("space_id")).scalar_subquery()
SPACE_OWNER_ID = select(Space.owner_id).where(Space.id == bindparam("space_id")).scalar_subquery()
OWNS_SPACE = exists().where(Space.owner_id == Membership.user_id, Space.deleted_at.is_(None))


def build_insert(*recipient_filters: ColumnExpressionArgument[bool]) -> Insert:
    """Build a statement that adds a row for each Membership that matches `recipient_filters`."""
    columns = {
        "user_id": Membership.user_id,
        "building_id": Membership.building_id,
        "kind": bindparam("kind"),
        "subject_id": bindparam("subject_id"),
        "space_label": SPACE_LABEL,
        "actor_id": bindparam("actor_id", type_=Notification.actor_id.type),
        "start_at": bindparam("start_at"),
        "end_at": bindparam("end_at"),
        "needs_dismissal": bindparam("needs_dismissal"),
        "created_at": bindparam("now"),
    }
    rows = select(*columns.values()).where(
        Membership.building_id == bindparam("building_id"), *recipient_filters
    )
    # Without "raw", the ORM would take the parameters for the attributes of new entities.
    return (
        insert(Notification).from_select(list(columns), rows).execution_options(dml_strategy="raw")
    )


INSERT_FOR_RECIPIENT = build_insert(Membership.user_id == bindparam("recipient_id"))
INSERT_FOR_OWNER = build_insert(Membership.notify_my_space, Membership.user_id == SPACE_OWNER_ID)
INSERT_FOR_NEIGHBOURS = build_insert(
    Membership.notify_new_free, Membership.user_id != SPACE_OWNER_ID
)
INSERT_FOR_ALL_OWNERS = build_insert(
    Membership.notify_space_requests, Membership.user_id != bindparam("actor_id"), OWNS_SPACE
)


async def notify_window_opened(
    context: BuildingContext, window: ShareWindow, free_interval: Interval
) -> None:
    parameters = build_parameters(
        context,
        kind=NotificationKind.WINDOW_OPENED,
        subject_id=window.id,
        interval=free_interval,
        space_id=window.space_id,
    )
    await context.session.execute(INSERT_FOR_NEIGHBOURS, parameters)


async def notify_owner(
    context: BuildingContext, kind: NotificationKind, reservation: Reservation
) -> None:
    parameters = build_parameters(
        context,
        kind=kind,
        subject_id=reservation.space_id,
        interval=reservation.interval,
        space_id=reservation.space_id,
        actor_id=reservation.user_id,
    )
    await context.session.execute(INSERT_FOR_OWNER, parameters)


async def notify_holder(
    context: BuildingContext, kind: NotificationKind, reservation: Reservation
) -> None:
    """Report a voided or shortened reservation in the app and by mail. No toggle applies."""
    parameters = build_parameters(
        context,
        kind=kind,
        subject_id=reservation.id,
        interval=reservation.interval,
        space_id=reservation.space_id,
        recipient_id=reservation.user_id,
        needs_dismissal=True,
    )
    await context.session.execute(INSERT_FOR_RECIPIENT, parameters)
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
    parameters = build_parameters(
        context,
        kind=NotificationKind.SPACE_REQUESTED,
        subject_id=request.id,
        interval=request.interval,
        actor_id=request.user_id,
    )
    await context.session.execute(INSERT_FOR_ALL_OWNERS, parameters)


async def notify_requests_matched(
    context: BuildingContext, requests: Sequence[SpaceRequest], window: ShareWindow
) -> None:
    parameter_sets = [
        build_parameters(
            context,
            kind=NotificationKind.SPACE_REQUEST_MATCHED,
            subject_id=window.id,
            interval=request.interval,
            space_id=window.space_id,
            recipient_id=request.user_id,
        )
        for request in requests
    ]
    if parameter_sets:
        await context.session.execute(INSERT_FOR_RECIPIENT, parameter_sets)


def build_parameters(
    context: BuildingContext,
    *,
    kind: NotificationKind,
    subject_id: UUID,
    interval: Interval,
    space_id: UUID | None = None,
    actor_id: UUID | None = None,
    recipient_id: UUID | None = None,
    needs_dismissal: bool = False,
) -> dict[str, object]:
    """Return the parameters of a statement from `build_insert`."""
    return {
        "building_id": context.building_id,
        "now": context.now,
        "kind": kind.value,
        "subject_id": subject_id,
        "start_at": interval.start_at,
        "end_at": interval.end_at,
        "space_id": space_id,
        "actor_id": actor_id,
        "recipient_id": recipient_id,
        "needs_dismissal": needs_dismissal,
    }
