"""A real server and a real client for `WS /events`."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager, suppress

import uvicorn
from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from tests.support.polling import TIMEOUT_SECONDS, wait_until


@asynccontextmanager
async def serve_app(app, **options):
    """Serve a started `app` from this process on a loopback port, and yield its URL."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None, **options))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        serving = asyncio.create_task(server.serve([listener]))
        try:
            await wait_until(lambda: server.started)
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await serving


def open_socket(server_url, path="/events", **options):
    url = str(server_url).replace("http", "ws", 1) + path
    return connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS, **options)


@asynccontextmanager
async def subscribe_user(server_url, user, **options):
    """Yield a socket that is authenticated as `user` and has received `ready`."""
    async with open_socket(server_url, **options) as connection:
        await send_access_token(connection, user.tokens["accessToken"])
        assert await receive_event(connection) == {"type": "ready"}
        yield connection


async def send_access_token(connection, access_token):
    await connection.send(json.dumps({"accessToken": access_token}))


async def receive_event(connection):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        return json.loads(await connection.recv())


async def receive_until_closed(connection):
    """Return the unread events and the close code."""
    events = []
    with suppress(ConnectionClosed):
        while True:
            events.append(await receive_event(connection))
    return events, connection.close_code


async def list_unread_events(connection):
    """Close `connection`, and return the events that the server sent before its close frame."""
    await connection.close()
    events, _close_code = await receive_until_closed(connection)
    return events
