"""The worker process: `python -m nextbay.worker`."""

import asyncio
import logging
import signal

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from nextbay.clock import Clock, get_system_time
from nextbay.database import Database
from nextbay.jobs import advance_due_buildings, purge_old_rows
from nextbay.mailer import Mailer, SmtpMailer
from nextbay.services.mail_queue import send_due_mail
from nextbay.settings import DatabaseSettings, SmtpSettings

POLL_INTERVAL_SECONDS = 2
PURGE_INTERVAL_SECONDS = 3600


def create_scheduler(database: Database, mailer: Mailer, clock: Clock) -> AsyncIOScheduler:
    """Schedule each job to run at start-up and then at its interval."""
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for job, arguments, interval_seconds in (
        (advance_due_buildings, (database, clock), POLL_INTERVAL_SECONDS),
        (send_due_mail, (database, mailer, clock), POLL_INTERVAL_SECONDS),
        (purge_old_rows, (database, clock), PURGE_INTERVAL_SECONDS),
    ):
        scheduler.add_job(
            job, "interval", arguments, seconds=interval_seconds, next_run_time=get_system_time()
        )
    return scheduler


async def run_worker(settings: DatabaseSettings, mailer: Mailer, clock: Clock) -> None:
    """Run the jobs until SIGINT or SIGTERM."""
    database = Database(settings)
    scheduler = create_scheduler(database, mailer, clock)
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)
    scheduler.start()
    await stop_requested.wait()
    scheduler.shutdown()
    await database.close()


if __name__ == "__main__":
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    asyncio.run(run_worker(DatabaseSettings(), SmtpMailer(SmtpSettings()), get_system_time))
