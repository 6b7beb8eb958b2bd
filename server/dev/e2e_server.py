"""The server of one Playwright worker: `python -m dev.e2e_server WEB_BUNDLE_DIRECTORY`.

It runs the API and the worker's jobs on a temporary database, with a clock that tests set and a
mailbox that they read. It prints its port, and stops when its standard input closes.
"""

import asyncio
import socket
import sys
from datetime import datetime
from typing import Annotated

import uvicorn
from fastapi import APIRouter, Body
from fastapi.staticfiles import StaticFiles

from dev.clock import SettableClock
from dev.databases import create_temporary_database
from dev.mailers import RecordingMailer
from dev.main import create_dev_app
from nextbay.clock import get_system_time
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
