"""The logs of the production entry points."""

import logging
import signal

import pytest

from nextbay.clock import get_system_time
from nextbay.logs import RepeatFilter
from tests.support.event_sockets import subscribe_user
from tests.support.factories import PASSWORD, create_user
from tests.support.polling import wait_until
from tests.support.processes import run_api_process, run_worker_process

FORWARDED_HEADERS = {"X-Forwarded-For": "203.0.113.7"}


async def stop_process(process):
    """Stop `process` normally and return its log."""
    process.send_signal(signal.SIGTERM)
    await process.wait_for_exit()
    return process.read_log()


@pytest.fixture
async def failing_apartment(app, owner_connection):
    """An apartment that causes an unexpected database error, which quotes the user's row."""
    await owner_connection.execute(
        "ALTER TABLE users ADD CONSTRAINT fault CHECK (apartment != 'X')"
    )
    yield "X"
    await owner_connection.execute("ALTER TABLE users DROP CONSTRAINT fault")


async def test_api_log_holds_no_personal_data_or_token(settings, failing_apartment):
    async with run_api_process(settings) as (process, client):
        client.headers.update(FORWARDED_HEADERS)
        user = await create_user(client, "Ana Novak")
        await client.post("/auth/login", json={"email": user.email, "password": "wrong"})
        await client.post("/auth/forgot", json={"email": user.email})
        await client.get("/unknown", params={"email": user.email})
        path = f"/events?token={user.tokens['accessToken']}"
        async with subscribe_user(
            client.base_url, user, path=path, additional_headers=FORWARDED_HEADERS
        ):
            with pytest.raises(RuntimeError, match="returned 500"):
                await create_user(client, "Ana Novak", failing_apartment)
        log = await stop_process(process)

    assert "CheckViolationError" in log
    values = [*FORWARDED_HEADERS.values(), *user.tokens.values(), "@example.com", PASSWORD, "Novak"]
    assert [value for value in values if value in log] == []


async def test_worker_log_names_a_refusal_without_the_recipient(
    settings, smtp_server, client, clock
):
    clock.set_time(get_system_time())
    user = await create_user(client)
    await client.post("/auth/forgot", json={"email": user.email})
    smtp_server.refused_recipients.add(user.email)

    with run_worker_process(settings, smtp_server) as worker:
        await worker.wait_for_log("SMTPRecipientsRefused")
        log = await stop_process(worker)

    assert user.email not in log


async def test_worker_logs_a_database_outage_without_repeats(
    proxied_settings, database_proxy, smtp_server
):
    job_count = 3
    database_proxy.start_outage()

    with run_worker_process(proxied_settings, smtp_server) as worker:
        await wait_until(lambda: database_proxy.refused_count > job_count + 1)
        log = await stop_process(worker)

    messages = [line.partition(": ")[2] for line in log.splitlines() if " INFO " not in line]
    assert len(messages) == len(set(messages)) >= job_count
    assert all("cannot connect to the database" in message for message in messages)


def test_repeated_record_passes_once_a_minute():
    records = [logging.makeLogRecord({"msg": "fault", "created": time}) for time in (0, 59, 60)]
    repeat_filter = RepeatFilter()

    assert [repeat_filter.filter(record) for record in records] == [True, False, True]
