"""The worker process: `python -m nextbay.worker`."""

import asyncio
import logging
import signal
from collections.abc import Awaitable, Callable

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from nextbay.clock import Clock, get_system_time
from nextbay.database import CONNECTION_ERRORS, Database
from nextbay.jobs import advance_due_buildings, purge_old_rows
from nextbay.logs import configure_logging
from nextbay.mailer import Mailer, SmtpMailer
from nextbay.services.mail_queue import send_due_mail
from nextbay.settings import DatabaseSettings, SmtpSettings

logger = logging.getLogger("nextbay.worker")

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
            run_job,
            "interval",
            (job, *arguments),
            seconds=interval_seconds,
            next_run_time=get_system_time(),
        )
    return scheduler


async def run_job(job: Callable[..., Awaitable[None]], *arguments: object) -> None:
    try:
        await job(*arguments)
    except asyncio.CancelledError:
        # APScheduler cancels running jobs at shutdown, and would log each one as an error.
        logger.info("%s was interrupted by the shutdown", job.__name__)
    except CONNECTION_ERRORS as error:
        logger.warning("%s failed: %r", job.__name__, error)
    except Exception:
        logger.exception("%s failed", job.__name__)


async def run_worker(settings: DatabaseSettings, mailer: Mailer, clock: Clock) -> None:
    """Run the jobs until SIGINT or SIGTERM."""
    database = Database(settings)
    scheduler = create_scheduler(database, mailer, clock)
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)
    scheduler.start()
    logger.info("worker has started")
    await stop_requested.wait()
    scheduler.shutdown()
    logger.info("worker is stopping")
    # AsyncIOScheduler does not wait for the jobs that it cancels.
    await asyncio.gather(*asyncio.all_tasks() - {asyncio.current_task()}, return_exceptions=True)
    await database.close()


if __name__ == "__main__":
    configure_logging()
    asyncio.run(run_worker(DatabaseSettings(), SmtpMailer(SmtpSettings()), get_system_time))
