"""Finds the space requests that a window can meet."""

from sqlalchemy import bindparam, select

from nextbay.models import IS_OPEN_REQUEST, ShareWindow, SpaceRequest
from nextbay.scheduling.intervals import Interval, is_period_covered
from nextbay.services import notifier
from nextbay.services.context import BuildingContext
from nextbay.services.window_queries import load_free_intervals

SELECT_NEIGHBOURS_REQUESTS = select(SpaceRequest).where(
    SpaceRequest.building_id == bindparam("building_id"),
    SpaceRequest.user_id != bindparam("owner_id"),
    IS_OPEN_REQUEST,
)


async def list_matching_requests(
    context: BuildingContext, window: ShareWindow
) -> list[SpaceRequest]:
    """Return neighbours' open requests for whose whole period `window` is free."""
    result = await context.session.scalars(
        SELECT_NEIGHBOURS_REQUESTS,
        {"building_id": context.building_id, "owner_id": window.owner_id},
    )
    requests = result.all()
    if not requests:
        return []
    free_intervals = await load_free_intervals(context, window)
    return [
        request
        for request in requests
        if is_period_covered(request.interval, free_intervals, context.now)
    ]


async def notify_matching_requests(
    context: BuildingContext, window: ShareWindow, *, released_interval: Interval
) -> None:
    """Notify the requests that `window` matches now that `released_interval` is free."""
    matches = await list_matching_requests(context, window)
    new_matches = [request for request in matches if request.interval.overlaps(released_interval)]
    await notifier.notify_requests_matched(context, new_matches, window)
