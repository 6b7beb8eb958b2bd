"""Reads that identify their caller in the same statement, outside a session."""

import pytest
from sqlalchemy import func, select

from nextbay.database import Database
from nextbay.models import Building
from nextbay.services.callers import identify_caller
from nextbay.services.member_reads import CALLER, build_member_read, execute_member_read
from tests.support.accounts import log_out
from tests.support.factories import create_user
from tests.support.responses import get_error

READ_ALL_BUILDINGS = build_member_read(select(Building.id).where(CALLER.c.user_id.is_not(None)))
COUNT_BUILDINGS = select(func.count(Building.id))


@pytest.fixture
async def single_connection_database(settings):
    database = Database(settings.model_copy(update={"database_pool_size": 1}))
    yield database
    await database.close()


@pytest.fixture
def claims(app, clock, admin):
    return app.state.context.signer.verify_access_token(admin.tokens["accessToken"], clock())


@pytest.mark.usefixtures("foreign_building")
async def test_query_without_a_building_filter_returns_no_foreign_row(database, claims, building):
    rows = await execute_member_read(database, claims, READ_ALL_BUILDINGS, {})

    assert [str(row["id"]) for row in rows] == [building["id"]]


async def test_connection_does_not_keep_the_caller(single_connection_database, claims):
    await execute_member_read(single_connection_database, claims, READ_ALL_BUILDINGS, {})

    async with single_connection_database.begin_member_session() as session:
        assert await session.scalar(COUNT_BUILDINGS) == 0


async def test_connection_does_not_stay_in_autocommit(single_connection_database, claims, clock):
    await execute_member_read(single_connection_database, claims, READ_ALL_BUILDINGS, {})

    async with single_connection_database.begin_member_session() as session:
        await identify_caller(session, claims, clock())
        assert await session.scalar(COUNT_BUILDINGS) == 1


@pytest.mark.usefixtures("window")
async def test_poll_gets_401_at_once_after_a_logout(client, neighbour):
    await neighbour.fetch_json("GET", "/windows?open=1")

    await log_out(client, neighbour.tokens)

    response = await neighbour.send_request("GET", "/windows?open=1")
    assert get_error(response) == (401, "invalid_token")


@pytest.mark.usefixtures("window")
async def test_poll_without_a_membership_gets_403(client):
    outsider = await create_user(client, "Outsider")

    response = await outsider.send_request("GET", "/windows?open=1")

    assert get_error(response) == (403, "membership_required")
