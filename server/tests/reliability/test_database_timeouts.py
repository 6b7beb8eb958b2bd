"""Faults that close no connection, and end only by a timeout."""

import asyncio
from contextlib import asynccontextmanager

from dev.api_user import create_client
from nextbay.application import create_app
from nextbay.database import SESSION_TIMEOUTS, Database
from nextbay.services.locking import lock_building
from tests.support.polling import TIMEOUT_SECONDS
from tests.support.processes import bind_user
from tests.support.responses import get_error

UNAVAILABLE = (503, "service_unavailable")


@asynccontextmanager
async def create_client_of_new_app(settings, clock):
    """Yield a client of an application whose pools have the patched timeouts."""
    app = create_app(settings, clock)
    async with app.router.lifespan_context(app), create_client(app) as client:
        yield client


async def test_connection_that_stops_answering_gets_503_and_is_replaced(
    proxied_settings, database_proxy, clock, monkeypatch
):
    monkeypatch.setattr("nextbay.database.COMMAND_TIMEOUT_SECONDS", 2)
    async with create_client_of_new_app(proxied_settings, clock) as client:
        await client.get("/health")
        database_proxy.stall_connections()

        response = await asyncio.wait_for(client.get("/health"), TIMEOUT_SECONDS)

        assert get_error(response) == UNAVAILABLE
        assert (await client.get("/health")).status_code == 200


async def test_write_gets_503_while_its_building_stays_locked(
    settings, database, clock, building, owner, monkeypatch
):
    monkeypatch.setitem(SESSION_TIMEOUTS, "lock_timeout", "50ms")
    async with (
        create_client_of_new_app(settings, clock) as client,
        database.begin_privileged_session() as session,
    ):
        await lock_building(session, building["id"])

        response = await bind_user(owner, client).send_request("POST", "/spaces", {"label": "P-3"})

    assert get_error(response) == UNAVAILABLE


async def test_lock_of_a_stalled_process_is_released(settings, building, owner, monkeypatch):
    monkeypatch.setitem(SESSION_TIMEOUTS, "idle_in_transaction_session_timeout", "1s")
    async with Database(settings).privileged_engine.connect() as stalled_connection:
        await lock_building(stalled_connection, building["id"])

        response = await owner.send_request("POST", "/spaces", {"label": "P-3"})
        await stalled_connection.invalidate()

    assert response.status_code == 201
