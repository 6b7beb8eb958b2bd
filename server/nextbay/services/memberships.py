"""Leaving a building, removing a member and transferring the admin role."""

from uuid import UUID

from sqlalchemy import delete, select, update

from nextbay.database import PrivilegedSession
from nextbay.enums import MembershipRole
from nextbay.errors import ApiError, ErrorCode
from nextbay.models import IS_ACTIVE_RESERVATION, Building, Membership, Reservation, Space
from nextbay.services.buildings import find_successor_id, regenerate_invite_code
from nextbay.services.context import MemberContext, create_forbidden_error
from nextbay.services.events import publish_user_event
from nextbay.services.reservations import cancel_active_reservation
from nextbay.services.spaces import archive_space
from nextbay.services.window_lifecycle import cancel_window
from nextbay.services.window_queries import find_live_window


async def transfer_admin(session: PrivilegedSession, context: MemberContext, user_id: UUID) -> None:
    context.require_admin()
    await require_membership(session, context, user_id)
    # The one-admin index is checked row by row, so the demotion comes first.
    await set_role(session, context.user_id, MembershipRole.MEMBER)
    await set_role(session, user_id, MembershipRole.ADMIN)


async def remove_member(
    session: PrivilegedSession, context: MemberContext, user_id: UUID, *, regenerate_code: bool
) -> None:
    context.require_admin()
    await require_membership(session, context, user_id)
    await delete_membership(session, context, user_id)
    if regenerate_code:
        await regenerate_invite_code(context)


async def leave_building(
    session: PrivilegedSession, context: MemberContext, *, appoint_successor: bool = False
) -> None:
    """End the caller's membership. The last member's departure deletes the building.

    An admin is refused unless `appoint_successor` gives the role to the longest-standing member.
    """
    if context.role == MembershipRole.ADMIN:
        successor_id = await find_successor_id(context)
        if successor_id is None:
            await session.execute(delete(Building).where(Building.id == context.building_id))
            await publish_user_event(session, context.user_id)
            return
        if not appoint_successor:
            raise ApiError(
                ErrorCode.ADMIN_TRANSFER_REQUIRED,
                f"building_id={context.building_id} has other members and no other admin",
            )
        await transfer_admin(session, context, successor_id)
    await delete_membership(session, context, context.user_id)


async def delete_membership(
    session: PrivilegedSession, context: MemberContext, user_id: UUID
) -> None:
    """Withdraw the member's spaces and reservations, notify those affected, and delete the row."""
    spaces = await session.scalars(
        select(Space).where(Space.owner_id == user_id, Space.deleted_at.is_(None))
    )
    for space in spaces.all():
        if window := await find_live_window(context, space.id):
            await cancel_window(context, window)
        await archive_space(context, space)
    reservations = await session.scalars(
        select(Reservation).where(Reservation.user_id == user_id, IS_ACTIVE_RESERVATION)
    )
    for reservation in reservations.all():
        await cancel_active_reservation(context, reservation)
    await session.execute(delete(Membership).where(Membership.user_id == user_id))
    await publish_user_event(session, user_id)


async def require_membership(
    session: PrivilegedSession, context: MemberContext, user_id: UUID
) -> None:
    membership = await session.get(Membership, user_id)
    if membership is None or membership.building_id != context.building_id:
        raise create_forbidden_error("user_id", user_id)


async def set_role(session: PrivilegedSession, user_id: UUID, role: MembershipRole) -> None:
    await session.execute(update(Membership).where(Membership.user_id == user_id).values(role=role))
