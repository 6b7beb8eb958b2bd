"""The development API: `uvicorn --factory dev.main:create_dev_app`."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.settings import load_settings
from nextbay.application import create_app
from nextbay.clock import Clock, get_system_time
from nextbay.middleware import SERVER_TIME_HEADER


def create_dev_app(database_url: str | None = None, clock: Clock = get_system_time) -> FastAPI:
    app = create_app(load_settings(database_url), clock)
    # The browser preview is served from another port. A phone needs no CORS headers.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[SERVER_TIME_HEADER],
    )
    return app
