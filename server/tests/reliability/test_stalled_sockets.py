"""A socket client that stops reading.

Events are too small to fill a TCP buffer within a test, so the stalled client is an ASGI `send`
that blocks, as Uvicorn's does once the buffer is full.
"""

import asyncio
import json

import pytest

from nextbay.routers import events
from tests.support.event_sockets import receive_event, serve_app, subscribe_user
from tests.support.factories import create_space
from tests.support.polling import wait_until


@pytest.fixture
async def start_stalled_socket(app, neighbour):
    """Return the server's task for a socket, once it is blocked on sending an event."""
    scope = {"type": "websocket", "path": "/events", "headers": [], "query_string": b""}
    incoming = asyncio.Queue()
    incoming.put_nowait({"type": "websocket.connect"})
    incoming.put_nowait({"type": "websocket.receive", "text": json.dumps(neighbour.tokens)})
    is_blocked = asyncio.Event()
    tasks = []

    async def send_message(message):
        if message["type"] != "websocket.accept":
            is_blocked.set()
            await asyncio.Future()

    async def start_stalled_socket():
        tasks.append(asyncio.create_task(app(scope, incoming.get, send_message)))
        await wait_until(is_blocked.is_set)
        return tasks[-1]

    yield start_stalled_socket
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)


async def test_stalled_socket_blocks_no_write_and_no_other_socket(
    app, start_stalled_socket, owner, monkeypatch
):
    monkeypatch.setattr(events, "SEND_TIMEOUT_SECONDS", None)
    await start_stalled_socket()

    async with serve_app(app) as url, subscribe_user(url, owner) as socket:
        for index in range(5):
            await create_space(owner, f"P-{index}")

            assert await receive_event(socket) == {"type": "invalidate"}


async def test_stalled_socket_holds_no_database_connection(start_stalled_socket, database):
    await start_stalled_socket()

    assert database.member_engine.pool.checkedout() == 0
    assert database.privileged_engine.pool.checkedout() == 0


async def test_stalled_socket_is_dropped_after_the_send_timeout(start_stalled_socket, monkeypatch):
    monkeypatch.setattr(events, "SEND_TIMEOUT_SECONDS", 0.01)

    task = await start_stalled_socket()

    await wait_until(task.done)
    assert task.exception() is None
