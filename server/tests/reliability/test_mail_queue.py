import asyncio
from datetime import timedelta

import pytest

from nextbay.services.mail_queue import send_due_mail
from tests.support.factories import create_reservation, create_space, create_user, create_window
from tests.support.polling import wait_until
from tests.support.sharing import end_window


async def request_reset(user):
    await user.fetch_json("POST", "/auth/forgot", {"email": user.email})


@pytest.fixture
def run_mail_job(database, smtp_server, clock):
    mailer = smtp_server.create_mailer()
    return lambda: send_due_mail(database, mailer, clock)


async def test_sent_mail_is_not_sent_again(run_mail_job, smtp_server, clock, admin):
    await request_reset(admin)

    await run_mail_job()
    clock.advance_time(timedelta(minutes=10))
    await run_mail_job()

    assert smtp_server.recipients == [admin.email]


async def test_mail_is_sent_after_an_smtp_outage(run_mail_job, smtp_server, clock, admin):
    smtp_server.is_available = False
    await request_reset(admin)
    for _ in range(20):
        await run_mail_job()
        clock.advance_time(timedelta(minutes=1))
    assert smtp_server.messages == []

    smtp_server.is_available = True
    clock.advance_time(timedelta(minutes=5))
    await run_mail_job()

    assert smtp_server.recipients == [admin.email]


async def test_failed_mail_waits_for_its_retry_delay(run_mail_job, smtp_server, admin):
    await request_reset(admin)
    smtp_server.is_available = False
    await run_mail_job()

    smtp_server.is_available = True
    await run_mail_job()

    assert smtp_server.messages == []


async def test_expired_reset_code_is_not_sent(run_mail_job, smtp_server, clock, admin):
    await request_reset(admin)
    clock.advance_time(timedelta(minutes=30))

    await run_mail_job()

    assert smtp_server.messages == []


async def test_refused_recipient_blocks_no_other_mail(run_mail_job, smtp_server, admin, owner):
    smtp_server.refused_recipients.add(admin.email)
    await request_reset(admin)
    await request_reset(owner)

    await run_mail_job()

    assert smtp_server.recipients == [owner.email]


async def test_requests_do_not_wait_for_smtp(run_mail_job, smtp_server, admin):
    smtp_server.can_acknowledge.clear()
    await request_reset(admin)
    job = asyncio.create_task(run_mail_job())
    await wait_until(lambda: smtp_server.messages)

    await request_reset(admin)
    await admin.fetch_json("DELETE", "/me")

    assert not job.done()
    smtp_server.can_acknowledge.set()
    await job


async def test_two_workers_send_each_message_once(run_mail_job, smtp_server, client):
    users = [await create_user(client) for _ in range(10)]
    for user in users:
        await request_reset(user)

    await asyncio.gather(run_mail_job(), run_mail_job())

    assert sorted(smtp_server.recipients) == sorted(user.email for user in users)


@pytest.mark.parametrize(
    "label", ["=?utf-8?q?=0D=0ABcc:_a@b.c?=", "<a href='x'>P-3</a>", "Garaža № 3 🚗", "{0} %s"]
)
async def test_space_label_arrives_as_plain_text(
    run_mail_job, smtp_server, owner, neighbour, label
):
    window = await create_window(owner, await create_space(owner, label))
    reservation = await create_reservation(neighbour, window)
    confirmation = {"confirmedReservationIds": [reservation["id"]]}
    await owner.fetch_json("POST", f"/windows/{window['id']}/end", confirmation)

    await run_mail_job()

    [message] = smtp_server.messages
    assert smtp_server.recipients == [neighbour.email]
    assert message.get_content_type() == "text/plain"
    assert label in message.get_content()


async def test_message_that_cannot_be_built_blocks_no_other_mail(
    run_mail_job, smtp_server, owner_connection, admin, owner
):
    await request_reset(admin)
    await request_reset(owner)
    await owner_connection.execute("UPDATE users SET email = 'invalid' WHERE id = $1", admin.id)

    await run_mail_job()

    assert smtp_server.recipients == [owner.email]


async def test_internationalized_domain_is_sent_in_its_ascii_form(
    run_mail_job, smtp_server, owner_connection, admin
):
    await request_reset(admin)
    await owner_connection.execute("UPDATE users SET email = 'ana@münchen.example.com'")

    await run_mail_job()

    assert smtp_server.recipients == ["ana@xn--mnchen-3ya.example.com"]


async def void_reservations(owner, holder, space, reservation_count):
    for _ in range(reservation_count):
        window = await create_window(owner, space)
        await end_window(owner, window, confirmed=[await create_reservation(holder, window)])


async def test_one_recipient_gets_at_most_20_messages_an_hour(
    run_mail_job, smtp_server, owner, neighbour, space
):
    await void_reservations(owner, neighbour, space, 21)

    await run_mail_job()

    assert len(smtp_server.messages) == 20


async def test_mail_past_the_hourly_limit_is_sent_in_the_next_hour(
    run_mail_job, smtp_server, clock, owner, neighbour, space
):
    await void_reservations(owner, neighbour, space, 21)
    await run_mail_job()
    clock.advance_time(timedelta(hours=1))

    await run_mail_job()

    assert len(smtp_server.messages) == 21
