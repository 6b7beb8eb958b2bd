"""The server of one Playwright worker: `python -m dev.e2e_server WEB_BUNDLE_DIRECTORY`.

It runs the API and the worker's jobs on a temporary database, with a clock that tests set and a
mailbox that they read. It prints its port, and stops when its standard input closes.
"""

import asyncio
import socket
import sys
from datetime import datetime
from typing import Annotated
from uuid import UUID

import uvicorn
from fastapi import APIRouter, Body
from fastapi.staticfiles import StaticFiles
from sqlalchemy import delete, text

from dev.clock import SettableClock
from dev.databases import create_temporary_database
from dev.mailers import RecordingMailer
from dev.main import create_dev_app
from nextbay.clock import get_system_time
from nextbay.models import RateLimitCounter
from nextbay.routers.dependencies import App
from nextbay.worker import create_scheduler

clock = SettableClock(get_system_time())
mailer = RecordingMailer()
router = APIRouter(prefix="/dev")


@router.put("/clock", status_code=204)
async def set_clock(now: Annotated[datetime, Body(embed=True)]) -> None:
    clock.set_time(now)


@router.get("/mail")
async def list_mail(recipient: str) -> list[dict[str, str]]:
    return [
        {"subject": message["Subject"], "body": message.get_content()}
        for message in mailer.messages
        if message["To"] == recipient
    ]


@router.delete("/rate-limits", status_code=204)
async def clear_rate_limits(app: App) -> None:
    """All tests share one client address and one hour, so their attempts would add up."""
    async with app.database.begin_privileged_session() as session:
        await session.execute(delete(RateLimitCounter))


@router.get("/space-labels")
async def select_space_labels(app: App, user_id: UUID, building_id: UUID) -> list[str]:
    """Query a building's spaces under the member role, with none of the API's own checks."""
    async with app.database.begin_member_session() as session:
        await session.execute(
            text("SELECT set_config('nextbay.user_id', :user_id, true)"), {"user_id": str(user_id)}
        )
        labels = await session.scalars(
            text("SELECT label FROM spaces WHERE building_id = :id"), {"id": building_id}
        )
        return list(labels)


async def serve_app(database_url: str, bundle_directory: str) -> None:
    app = create_dev_app(database_url, clock)
    app.include_router(router)
    app.mount("/", StaticFiles(directory=bundle_directory, html=True))
    scheduler = create_scheduler(app.state.context.database, mailer, clock)
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning", timeout_keep_alive=600))
    listener = socket.create_server(("127.0.0.1", 0))
    scheduler.start()
    serving = asyncio.create_task(server.serve([listener]))
    print(listener.getsockname()[1], flush=True)
    await asyncio.to_thread(sys.stdin.read)
    scheduler.pause()
    server.should_exit = True
    await serving


if __name__ == "__main__":
    with create_temporary_database("e2e") as temporary_url:
        asyncio.run(serve_app(temporary_url, sys.argv[1]))
