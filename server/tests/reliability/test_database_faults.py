import asyncio
from uuid import uuid4

import asyncpg
import pytest

from nextbay import event_hub
from nextbay.application import create_app
from tests.support.event_sockets import (
    open_socket,
    receive_event,
    receive_until_closed,
    serve_app,
    subscribe_user,
)
from tests.support.factories import PASSWORD, create_space
from tests.support.responses import get_error, list_notifications
from tests.support.table_locks import block_writes, wait_for_blocked_backends
from tests.support.times import build_period

UNAVAILABLE = (503, "service_unavailable")
INVALIDATE = {"type": "invalidate"}


@pytest.fixture
async def app(app, proxied_settings, monkeypatch):
    """An application of this test's own, whose connections pass through `database_proxy`."""
    monkeypatch.setattr(event_hub, "RECONNECT_DELAY_SECONDS", 0.05)
    proxied_app = create_app(proxied_settings, app.state.context.clock)
    async with proxied_app.router.lifespan_context(proxied_app):
        yield proxied_app


async def test_requests_get_503_during_an_outage(database_proxy, client, owner):
    database_proxy.start_outage()

    responses = [
        await client.get("/health"),
        await client.post("/auth/login", json={"email": owner.email, "password": PASSWORD}),
        await owner.send_request("GET", "/windows?open=1"),
        await owner.send_request("POST", "/spaces", {"label": "P-3"}),
    ]

    assert [get_error(response) for response in responses] == [UNAVAILABLE] * 4


async def test_first_requests_after_an_outage_succeed(database_proxy, client, owner):
    database_proxy.start_outage()
    await client.get("/health")
    database_proxy.end_outage()

    responses = [
        await client.post("/auth/login", json={"email": owner.email, "password": PASSWORD}),
        await owner.send_request("POST", "/spaces", {"label": "P-3"}),
    ]

    assert [response.status_code for response in responses] == [200, 201]


async def test_write_whose_backend_is_terminated_gets_503_and_can_be_retried(
    owner_connection, owner, neighbour, window
):
    body = {"id": uuid4(), "windowId": window["id"], **build_period(None, "12:00")}

    async with block_writes(owner_connection, "notifications"):
        request = asyncio.create_task(neighbour.send_request("POST", "/reservations", body))
        [process_id] = await wait_for_blocked_backends(owner_connection)
        await owner_connection.execute("SELECT pg_terminate_backend($1)", process_id)
        response = await request

    assert get_error(response) == UNAVAILABLE
    assert await neighbour.fetch_json("GET", "/reservations") == []
    await neighbour.fetch_json("POST", "/reservations", body)
    assert len(await list_notifications(owner, "reservation_created")) == 1


async def test_connection_that_closes_during_its_set_up_gets_503(client, monkeypatch):
    connect = asyncpg.connect

    async def open_closed_connection(*arguments, **options):
        connection = await connect(*arguments, **options)
        await connection.close()
        return connection

    monkeypatch.setattr(asyncpg, "connect", open_closed_connection)

    assert get_error(await client.get("/health")) == UNAVAILABLE


async def test_new_socket_closes_with_4503_during_an_outage(app, database_proxy):
    database_proxy.start_outage()

    async with serve_app(app) as url, open_socket(url) as socket:
        assert await receive_until_closed(socket) == ([], 4503)


async def test_open_socket_gets_an_event_for_the_outage_and_then_later_events(
    app, database_proxy, owner, neighbour
):
    async with serve_app(app) as url, subscribe_user(url, neighbour) as socket:
        database_proxy.start_outage()
        database_proxy.end_outage()
        assert await receive_event(socket) == INVALIDATE

        await create_space(owner)

        assert await receive_event(socket) == INVALIDATE


async def test_sign_in_revoked_during_an_outage_closes_its_socket_afterwards(
    app, database_proxy, owner_connection, neighbour
):
    async with serve_app(app) as url, subscribe_user(url, neighbour) as socket:
        database_proxy.start_outage()
        await owner_connection.execute("DELETE FROM auth_sessions")
        database_proxy.end_outage()

        assert await receive_until_closed(socket) == ([], 4401)
