"""The production API and worker, stopped or killed in mid-write."""

import asyncio
import signal
from datetime import timedelta
from uuid import uuid4

import pytest
from httpx2 import TransportError

from nextbay.clock import get_system_time
from nextbay.jobs import advance_due_buildings
from nextbay.services.mail_queue import LEASE_DURATION, send_due_mail
from tests.support.polling import wait_until
from tests.support.processes import bind_user, run_api_process, run_worker_process
from tests.support.responses import list_notifications
from tests.support.table_locks import block_writes, wait_for_blocked_backends

HOUR = timedelta(hours=1)


@pytest.fixture
def app(app):
    """The subprocesses use the system clock, so the test data starts from it."""
    app.state.context.clock.set_time(get_system_time())
    return app


async def test_killed_api_keeps_the_acknowledged_write_and_none_of_the_unfinished_one(
    settings, owner_connection, clock, owner, neighbour, space
):
    now = clock()
    window_body = {"spaceId": space["id"], "endAt": now + 8 * HOUR}
    window = await owner.fetch_json("POST", "/windows", window_body)
    first_body = {"id": uuid4(), "windowId": window["id"], "endAt": now + HOUR}
    second_body = {"windowId": window["id"], "startAt": now + 2 * HOUR, "endAt": now + 3 * HOUR}

    async with run_api_process(settings) as (process, client):
        holder = bind_user(neighbour, client)
        acknowledged = await holder.fetch_json("POST", "/reservations", first_body)
        async with block_writes(owner_connection, "notifications"):
            request = asyncio.create_task(holder.send_request("POST", "/reservations", second_body))
            await wait_for_blocked_backends(owner_connection)
            process.send_signal(signal.SIGKILL)
            with pytest.raises(TransportError):
                await request

    reservations = await neighbour.fetch_json("GET", "/reservations")
    assert [reservation["id"] for reservation in reservations] == [acknowledged["id"]]
    await neighbour.fetch_json("POST", "/reservations", second_body)
    assert len(await list_notifications(owner, "reservation_created")) == 2


async def test_announcement_of_a_killed_worker_is_made_once_by_the_next_run(
    settings, smtp_server, owner_connection, database, clock, owner, neighbour, space
):
    now = clock()
    clock.set_time(now - 2 * HOUR)
    body = {"spaceId": space["id"], "startAt": now - HOUR, "endAt": now + 8 * HOUR}
    await owner.fetch_json("POST", "/windows", body)
    clock.set_time(now)

    async with block_writes(owner_connection, "notifications"):
        with run_worker_process(settings, smtp_server) as worker:
            await wait_for_blocked_backends(owner_connection)
            worker.send_signal(signal.SIGKILL)
    await advance_due_buildings(database, clock)

    assert len(await list_notifications(neighbour, "window_opened")) == 1


async def test_unacknowledged_mail_of_a_killed_worker_is_sent_after_its_lease(
    settings, smtp_server, database, clock, admin
):
    await admin.fetch_json("POST", "/auth/forgot", {"email": admin.email})
    smtp_server.can_acknowledge.clear()

    with run_worker_process(settings, smtp_server) as worker:
        await wait_until(lambda: smtp_server.messages)
        worker.send_signal(signal.SIGKILL)
    smtp_server.messages.clear()
    smtp_server.can_acknowledge.set()
    clock.set_time(get_system_time() + LEASE_DURATION)
    await send_due_mail(database, smtp_server.create_mailer(), clock)

    assert [message["To"] for message in smtp_server.messages] == [admin.email]


async def test_stopped_worker_finishes_its_message_and_leaves_the_rest_due(
    settings, smtp_server, owner_connection, clock, admin, owner
):
    for user in (admin, owner):
        await user.fetch_json("POST", "/auth/forgot", {"email": user.email})
    smtp_server.can_acknowledge.clear()

    with run_worker_process(settings, smtp_server) as worker:
        await wait_until(lambda: smtp_server.messages)
        worker.send_signal(signal.SIGTERM)
        await worker.wait_for_log("worker is stopping")
        smtp_server.can_acknowledge.set()
        exit_code = await worker.wait_for_exit()
        log = worker.read_log()

    assert (exit_code, len(smtp_server.messages)) == (0, 1)
    rows = await owner_connection.fetch("SELECT next_attempt_at FROM outgoing_mail")
    assert [row["next_attempt_at"] for row in rows] == [clock()]
    assert "Traceback" not in log
