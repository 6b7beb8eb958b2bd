"""Assembles the FastAPI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI

from nextbay.clock import Clock
from nextbay.database import Database
from nextbay.error_handlers import install_error_handlers
from nextbay.event_hub import EventHub
from nextbay.middleware import BodyLimitMiddleware, ResponseHeadersMiddleware
from nextbay.routers import (
    auth,
    buildings,
    devices,
    events,
    health,
    me,
    notifications,
    recurrence_rules,
    reservations,
    space_requests,
    spaces,
    windows,
)
from nextbay.schemas.errors import ErrorResponse
from nextbay.services.context import AppContext
from nextbay.settings import ApiSettings
from nextbay.tokens import TokenSigner

# Routes are matched in order, so the most requested come first.
ROUTER_MODULES = (
    health,
    windows,
    notifications,
    reservations,
    space_requests,
    spaces,
    me,
    buildings,
    auth,
    recurrence_rules,
    devices,
    events,
)


def create_app(settings: ApiSettings, clock: Clock) -> FastAPI:
    database = Database(settings)
    event_hub = EventHub(settings.database_url)

    @asynccontextmanager
    async def manage_connections(_app: FastAPI) -> AsyncIterator[None]:
        listener = asyncio.create_task(event_hub.listen_forever())
        yield
        listener.cancel()
        with suppress(asyncio.CancelledError):
            await listener
        await database.close()

    app = FastAPI(
        title="Nextbay",
        version="1.0.0",
        lifespan=manage_connections,
        docs_url=None,
        redoc_url=None,
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The server failed."},
        },
    )
    signer = TokenSigner(settings.jwt_secret.get_secret_value())
    app.state.context = AppContext(database, clock, signer)
    app.state.event_hub = event_hub
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ResponseHeadersMiddleware, clock=clock)
    install_error_handlers(app)
    for module in ROUTER_MODULES:
        app.include_router(module.router)
    return app
