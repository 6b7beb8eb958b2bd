"""Asking the building for a space."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from nextbay import limits
from nextbay.enums import SpaceRequestStatus
from nextbay.errors import ApiError, ErrorCode
from nextbay.models import IS_OPEN_REQUEST, Membership, Reservation, SpaceRequest
from nextbay.scheduling.intervals import is_period_covered
from nextbay.scheduling.periods import resolve_reservation_interval
from nextbay.schemas.space_requests import OpenSpaceRequest, SpaceRequestCreate, SpaceRequestOutput
from nextbay.services.availability import WindowFields, list_available_windows
from nextbay.services.client_ids import insert_with_client_id
from nextbay.services.context import MemberContext, create_forbidden_error
from nextbay.services.notifier import notify_space_requested


async def list_space_requests(context: MemberContext) -> list[OpenSpaceRequest]:
    result = await context.session.execute(
        select(SpaceRequest, Membership)
        .join(Membership)
        .where(
            SpaceRequest.building_id == context.building_id,
            SpaceRequest.end_at > context.now,
            IS_OPEN_REQUEST,
        )
        .order_by(SpaceRequest.start_at, SpaceRequest.created_at)
    )
    rows = result.all()
    own_requests = [request for request, _ in rows if request.user_id == context.user_id]
    windows = await list_available_windows(context) if own_requests else []
    matching_window_ids = {
        request.id: find_matching_window_id(context, request, windows) for request in own_requests
    }
    return [
        OpenSpaceRequest(
            **SpaceRequestOutput.model_validate(request).model_dump(),
            requester=membership,
            matching_window_id=matching_window_ids.get(request.id),
        )
        for request, membership in rows
    ]


async def create_space_request(context: MemberContext, body: SpaceRequestCreate) -> SpaceRequest:
    if await context.session.get(SpaceRequest, body.id):
        return await get_own_request(context, body.id)
    interval = resolve_reservation_interval(body.start_at, body.end_at, context.now)
    if len(await list_own_open_requests(context)) >= limits.MAX_OPEN_SPACE_REQUESTS:
        raise ApiError(
            ErrorCode.SPACE_REQUEST_LIMIT_REACHED,
            f"caller already has max_open_space_requests={limits.MAX_OPEN_SPACE_REQUESTS}",
        )
    request = SpaceRequest(
        id=body.id,
        building_id=context.building_id,
        user_id=context.user_id,
        start_at=interval.start_at,
        end_at=interval.end_at,
        status=SpaceRequestStatus.OPEN,
        created_at=context.now,
    )
    await insert_with_client_id(context.session, request)
    await notify_space_requested(context, request)
    return request


async def withdraw_space_request(context: MemberContext, request_id: UUID) -> None:
    request = await get_own_request(context, request_id)
    if request.status == SpaceRequestStatus.OPEN:
        request.status = SpaceRequestStatus.WITHDRAWN


async def get_own_request(context: MemberContext, request_id: UUID) -> SpaceRequest:
    request = await context.session.get(SpaceRequest, request_id)
    if request is None or request.user_id != context.user_id:
        raise create_forbidden_error("request_id", request_id)
    return request


async def close_met_requests(context: MemberContext, reservation: Reservation) -> None:
    for request in await list_own_open_requests(context):
        if is_period_covered(request.interval, [reservation.interval], context.now):
            request.status = SpaceRequestStatus.MET


async def list_own_open_requests(context: MemberContext) -> Sequence[SpaceRequest]:
    requests = await context.session.scalars(
        select(SpaceRequest).where(SpaceRequest.user_id == context.user_id, IS_OPEN_REQUEST)
    )
    return requests.all()


def find_matching_window_id(
    context: MemberContext, request: SpaceRequest, windows: list[WindowFields]
) -> UUID | None:
    for window in windows:
        if is_period_covered(request.interval, window["free_intervals"], context.now):
            window_id: UUID = window["id"]
            return window_id
    return None
