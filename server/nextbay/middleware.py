"""ASGI middleware."""

from starlette.datastructures import MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from nextbay.clock import Clock

MAX_BODY_BYTES = 64 * 1024
SERVER_TIME_HEADER = "X-Server-Time"


class BodyLimitMiddleware:
    """Stops reading a body at MAX_BODY_BYTES. Starlette's own limit answers in plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                raise HTTPException(413, f"body exceeds max_body_bytes={MAX_BODY_BYTES}")
            return message

        await self.app(scope, receive_within_limit, send)


class ResponseHeadersMiddleware:
    """Forbids caching, and sends the time by which the app corrects the phone's clock."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.append(SERVER_TIME_HEADER, self.clock().isoformat(timespec="milliseconds"))
                headers.append("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_headers)
