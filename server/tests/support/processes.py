"""Runs the production entry points as subprocesses. They use the system clock."""

import os
import re
import subprocess
import sys
import tempfile
from contextlib import asynccontextmanager, contextmanager
from pathlib import Path

from httpx2 import AsyncClient

from dev.api_user import ApiUser
from tests.support.polling import TIMEOUT_SECONDS, wait_until

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]


class Process:
    def __init__(self, popen, log_path):
        self._popen = popen
        self._log_path = log_path

    def read_log(self):
        return self._log_path.read_text()

    def send_signal(self, signal_number):
        self._popen.send_signal(signal_number)

    async def wait_for_log(self, pattern):
        def search_log():
            has_exited = self._popen.poll() is not None
            match = re.search(pattern, self.read_log())
            assert match or not has_exited, self.read_log()
            return match

        return await wait_until(search_log)

    async def wait_for_exit(self):
        await wait_until(lambda: self._popen.poll() is not None)
        return self._popen.returncode


@contextmanager
def run_module(arguments, settings, **variables):
    environment = {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "DATABASE_POOL_SIZE": "3",
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        **variables,
    }
    with (
        tempfile.NamedTemporaryFile() as log_file,
        subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=environment,
            stdout=log_file,
            stderr=subprocess.STDOUT,
        ) as popen,
    ):
        try:
            yield Process(popen, Path(log_file.name))
        finally:
            popen.kill()


@asynccontextmanager
async def run_api_process(settings):
    """Yield the process and an HTTP client for it."""
    arguments = ["uvicorn", "nextbay.main:app", "--host", "127.0.0.1", "--port", "0"]
    with run_module(arguments, settings) as process:
        url = (await process.wait_for_log(r"running on (http://\S+) "))[1]
        async with AsyncClient(base_url=url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
            yield process, client


def run_worker_process(settings, smtp_server):
    return run_module(
        ["nextbay.worker"],
        settings,
        SMTP_HOST="127.0.0.1",
        SMTP_PORT=str(smtp_server.port),
        SMTP_SECURITY="none",
        MAIL_FROM="nextbay@example.com",
    )


def bind_user(user, client):
    """Return `user` with the same sign-in, sending its requests through `client`."""
    return ApiUser(client, user.email, user.tokens)
