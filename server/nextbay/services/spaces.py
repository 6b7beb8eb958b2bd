"""Adding, editing and deleting spaces."""

import unicodedata
from uuid import UUID

from sqlalchemy import delete, func, select

from nextbay import limits
from nextbay.errors import ApiError, ErrorCode
from nextbay.models import Membership, RecurrenceRule, Space
from nextbay.schemas.base import Neighbour
from nextbay.schemas.reservations import SpaceReservation
from nextbay.schemas.spaces import SpaceCreate, SpaceUpdate
from nextbay.services.client_ids import insert_with_client_id
from nextbay.services.context import BuildingContext, MemberContext, create_forbidden_error
from nextbay.services.reservation_queries import list_space_history
from nextbay.services.window_queries import create_live_window_error, find_live_window
from nextbay.text import remove_separators


async def get_owned_space(
    context: MemberContext, space_id: UUID, *, allow_deleted: bool = False
) -> Space:
    space = await context.session.get(Space, space_id)
    if space and space.owner_id == context.user_id and (allow_deleted or not space.deleted_at):
        return space
    raise create_forbidden_error("space_id", space_id)


async def create_space(context: MemberContext, body: SpaceCreate) -> Space:
    if await context.session.get(Space, body.id):
        return await get_owned_space(context, body.id)
    await require_unique_label(context, body.label, space_id=body.id)
    await require_space_quota(context)
    space = Space(
        id=body.id,
        building_id=context.building_id,
        owner_id=context.user_id,
        label=body.label,
        normalized_label=normalize_label(body.label),
        note=body.note,
        created_at=context.now,
    )
    await insert_with_client_id(context.session, space)
    return space


async def update_space(context: MemberContext, space_id: UUID, body: SpaceUpdate) -> Space:
    space = await get_owned_space(context, space_id)
    if body.label:
        await require_unique_label(context, body.label, space_id=space_id)
        space.label = body.label
        space.normalized_label = normalize_label(body.label)
    if "note" in body.model_fields_set:
        space.note = body.note
    return space


async def delete_space(context: MemberContext, space_id: UUID) -> None:
    space = await get_owned_space(context, space_id, allow_deleted=True)
    if space.deleted_at:
        return
    if window := await find_live_window(context, space_id):
        raise create_live_window_error(window)
    await archive_space(context, space)


async def list_space_reservations(context: MemberContext, space_id: UUID) -> list[SpaceReservation]:
    space = await get_owned_space(context, space_id)
    return await list_space_history(context, space.id)


async def archive_space(context: BuildingContext, space: Space) -> None:
    """Remove all of `space` but its label, which neighbours' history shows."""
    space.deleted_at = context.now
    space.note = None
    await context.session.execute(delete(RecurrenceRule).where(RecurrenceRule.space_id == space.id))


def normalize_label(label: str) -> str:
    return remove_separators(unicodedata.normalize("NFKC", label).casefold())


async def require_unique_label(context: MemberContext, label: str, *, space_id: UUID) -> None:
    owner = await context.session.scalar(
        select(Membership)
        .join(Space, Space.owner_id == Membership.user_id)
        .where(
            Space.building_id == context.building_id,
            Space.normalized_label == normalize_label(label),
            Space.deleted_at.is_(None),
            Space.id != space_id,
        )
    )
    if owner:
        raise ApiError(
            ErrorCode.SPACE_LABEL_TAKEN,
            f"label={label!r} is already listed by display_name={owner.display_name!r}",
            field="label",
            owner=Neighbour.model_validate(owner),
        )


async def require_space_quota(context: MemberContext) -> None:
    result = await context.session.execute(
        select(func.count()).where(Space.owner_id == context.user_id, Space.deleted_at.is_(None))
    )
    if result.scalar_one() >= limits.MAX_SPACES_PER_MEMBER:
        raise ApiError(
            ErrorCode.SPACE_LIMIT_REACHED,
            f"caller already owns max_spaces_per_member={limits.MAX_SPACES_PER_MEMBER}",
        )
