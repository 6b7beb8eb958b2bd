"""Each pytest process gets a migrated database of its own, emptied before every test."""

import asyncpg
import pytest

from dev.api_user import create_client
from dev.clock import SettableClock
from dev.databases import create_temporary_database
from dev.settings import load_settings
from nextbay.application import create_app
from nextbay.jobs import advance_due_buildings
from nextbay.models import Base
from tests.support.factories import (
    create_building,
    create_member,
    create_space,
    create_user,
    create_window,
)
from tests.support.times import INITIAL_TIME, parse_local_time

DELETE_ALL_ROWS = ";".join(
    f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)
)


@pytest.fixture(scope="session")
def settings():
    with create_temporary_database("test") as database_url:
        yield load_settings(database_url)


@pytest.fixture(scope="session")
async def owner_connection(settings):
    """A direct connection as the owner of the tables."""
    connection = await asyncpg.connect(settings.database_url)
    yield connection
    await connection.close()


@pytest.fixture(scope="session")
async def shared_app(settings):
    app = create_app(settings, SettableClock(INITIAL_TIME))
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def app(shared_app, owner_connection):
    await owner_connection.execute(DELETE_ALL_ROWS)
    shared_app.state.context.clock.set_time(INITIAL_TIME)
    return shared_app


@pytest.fixture
def clock(app):
    return app.state.context.clock


@pytest.fixture
def database(app):
    return app.state.context.database


@pytest.fixture
def run_worker_at(database, clock):
    """Set the clock to a local time and run the job that applies due transitions."""

    async def run_job(local_time):
        clock.set_time(parse_local_time(local_time))
        await advance_due_buildings(database, clock)

    return run_job


@pytest.fixture
async def client(app):
    async with create_client(app) as client:
        yield client


@pytest.fixture
async def admin(client):
    user = await create_user(client, "Maja Kovač", "9")
    await create_building(user)
    return user


@pytest.fixture
async def building(admin):
    user = await admin.fetch_json("GET", "/me")
    return await admin.fetch_json("GET", f"/buildings/{user['buildingId']}")


@pytest.fixture
async def owner(client, building):
    return await create_member(client, building, "Ana Novak", "12")


@pytest.fixture
async def neighbour(client, building):
    return await create_member(client, building, "Ben", "4")


@pytest.fixture
async def space(owner):
    return await create_space(owner, "P-3", note="Level -1")


@pytest.fixture
async def window(owner, space):
    """P-3, shared from now (10:00) until 17:00."""
    return await create_window(owner, space)
