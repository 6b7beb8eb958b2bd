"""The development worker, which prints mail instead of sending it: `python -m dev.worker`."""

import asyncio

from dev.mailers import ConsoleMailer
from dev.settings import load_settings
from nextbay.clock import get_system_time
from nextbay.worker import run_worker

if __name__ == "__main__":
    asyncio.run(run_worker(load_settings(), ConsoleMailer(), get_system_time))
