"""The worker's jobs. Each one is safe to interrupt, repeat or run in two workers at once."""

import logging
from collections.abc import Awaitable, Callable, Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID
from zoneinfo import ZoneInfo

from nextbay.clock import Clock
from nextbay.database import Database
from nextbay.models import Building
from nextbay.services import retention
from nextbay.services.building_state import SELECT_DUE_BUILDING_IDS, advance_building_state
from nextbay.services.context import BuildingContext
from nextbay.services.events import publish_building_event
from nextbay.services.locking import lock_building

logger = logging.getLogger(__name__)


async def advance_due_buildings(database: Database, clock: Clock) -> None:
    async with database.begin_privileged_session() as session:
        building_ids = (await session.scalars(SELECT_DUE_BUILDING_IDS, {"now": clock()})).all()
    await update_buildings(database, clock, building_ids, advance_building_state)


async def purge_old_rows(database: Database, clock: Clock) -> None:
    async with database.begin_privileged_session() as session:
        building_ids = await retention.list_purgeable_building_ids(session, clock())
        batches = await retention.list_notification_batches(session, clock())
        await retention.purge_expired_account_rows(session, clock())
    await update_buildings(database, clock, building_ids, retention.purge_building_history)
    for building_id, notification_ids in batches:
        with log_and_suppress_exception("purge_notifications", building_id):
            async with database.begin_privileged_session() as session:
                await lock_building(session, building_id)
                await retention.purge_notifications(session, notification_ids, clock())


async def update_buildings(
    database: Database,
    clock: Clock,
    building_ids: Iterable[UUID],
    update_building: Callable[[BuildingContext], Awaitable[None]],
) -> None:
    """Update each building in its own transaction, so that one failure stops no other."""
    for building_id in building_ids:
        with log_and_suppress_exception(update_building.__name__, building_id):
            async with database.begin_privileged_session() as session:
                await lock_building(session, building_id)
                if building := await session.get(Building, building_id):
                    time_zone = ZoneInfo(building.time_zone)
                    await update_building(BuildingContext(session, building_id, time_zone, clock()))
                    await publish_building_event(session, building_id)


@contextmanager
def log_and_suppress_exception(step_name: str, building_id: UUID) -> Iterator[None]:
    """Log and suppress an exception, so that the job goes on with the other buildings."""
    try:
        yield
    except Exception:
        logger.exception("%s failed for building_id=%s", step_name, building_id)
