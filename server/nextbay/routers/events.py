"""`WS /events`: tells the app when to refetch.

The client sends `{"accessToken": …}` as its first message. The server answers `{"type": "ready"}`
and then sends `{"type": "invalidate"}` after changes. A refusal closes the socket with
4000 plus the HTTP status, such as 4401.
"""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from nextbay.database import CONNECTION_ERRORS
from nextbay.errors import ApiError, ErrorCode
from nextbay.event_hub import EventHub, Subscription
from nextbay.routers.dependencies import App, ClientAddress
from nextbay.schemas.auth import SocketAuthentication
from nextbay.services.auth import authenticate_socket
from nextbay.services.callers import identify_caller
from nextbay.services.context import AppContext
from nextbay.tokens import TokenClaims

AUTHENTICATION_TIMEOUT_SECONDS = 5
SEND_TIMEOUT_SECONDS = 10
CLOSE_CODE_OFFSET = 4000

router = APIRouter()


@router.websocket("/events")
async def stream_events(socket: WebSocket, app: App, client_address: ClientAddress) -> None:
    await socket.accept()
    # TimeoutError means that the client stopped reading. Returning drops its connection.
    with suppress(WebSocketDisconnect, TimeoutError):
        try:
            claims = await authenticate_socket(
                app, client_address, lambda: receive_access_token(socket)
            )
            await serve_subscription(socket, app, claims)
        except ApiError as error:
            await close_socket(socket, error.code)
        except (DBAPIError, *CONNECTION_ERRORS):
            await close_socket(socket, ErrorCode.SERVICE_UNAVAILABLE)


async def receive_access_token(socket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await socket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return SocketAuthentication.model_validate_json(message.get("text") or "").access_token
    except (TimeoutError, ValidationError) as error:
        raise ApiError(ErrorCode.INVALID_TOKEN, "first message has no access_token") from error


async def serve_subscription(socket: WebSocket, app: AppContext, claims: TokenClaims) -> None:
    """Send events until the client disconnects or sends a second message."""
    hub: EventHub = socket.app.state.event_hub
    subscription = Subscription()
    client_message = asyncio.create_task(socket.receive())
    client_message.add_done_callback(lambda _task: subscription.has_event.set())
    # The user's topic comes before the membership is read, so that no change is missed.
    hub.subscribe(subscription, claims.user_id, building_id=None)
    try:
        await refresh_subscription(app, hub, subscription, claims)
        event_type = "ready"
        while not client_message.done():
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await socket.send_json({"type": event_type})
            event_type = "invalidate"
            await subscription.has_event.wait()
            subscription.has_event.clear()
            if subscription.needs_authentication:
                subscription.needs_authentication = False
                await refresh_subscription(app, hub, subscription, claims)
    finally:
        hub.unsubscribe(subscription)
        client_message.cancel()


async def refresh_subscription(
    app: AppContext, hub: EventHub, subscription: Subscription, claims: TokenClaims
) -> None:
    """Subscribe to the caller's current building. Raises ApiError if the sign-in is revoked."""
    async with app.database.begin_member_session() as session:
        caller = await identify_caller(session, claims, app.clock())
    hub.subscribe(subscription, caller.user_id, caller.building_id)


async def close_socket(socket: WebSocket, code: ErrorCode) -> None:
    async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
        await socket.close(CLOSE_CODE_OFFSET + code.status_code, reason=code.value)
