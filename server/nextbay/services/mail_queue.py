"""The outgoing mail queue: requests add rows, and the worker sends them with retry."""

import asyncio
import logging
from datetime import datetime, timedelta
from email.message import EmailMessage
from hashlib import sha256
from uuid import UUID

from email_validator import validate_email
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from nextbay.clock import Clock
from nextbay.database import Database
from nextbay.mail_templates import MailContent
from nextbay.mailer import Mailer
from nextbay.models import OutgoingMail, User
from nextbay.services.rate_limits import MAIL_PER_RECIPIENT, increment_counter

logger = logging.getLogger(__name__)

LEASE_DURATION = timedelta(minutes=5)
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (10, 30, 60, 120, 300)]


def enqueue_mail(
    session: AsyncSession,
    *,
    user_id: UUID,
    content: MailContent,
    now: datetime,
    expires_at: datetime,
) -> None:
    session.add(
        OutgoingMail(
            user_id=user_id,
            subject=content.subject,
            body=content.body,
            next_attempt_at=now,
            expires_at=expires_at,
        )
    )


async def send_due_mail(database: Database, mailer: Mailer, clock: Clock) -> None:
    """Send every due message. A cancellation takes effect after the current one.

    Interrupting a message would delay it until its lease ends, or send it twice.
    """
    while True:
        delivery = asyncio.create_task(send_next_mail(database, mailer, clock))
        try:
            if not await asyncio.shield(delivery):
                return
        except asyncio.CancelledError:
            await delivery
            raise


async def send_next_mail(database: Database, mailer: Mailer, clock: Clock) -> bool:
    """Attempt one message. Returns False if none is due."""
    leased = await lease_next_mail(database, clock())
    if leased is None:
        return False
    mail, recipient = leased
    if mail.attempt_count == 0 and await postpone_excess_mail(database, mail, clock()):
        return True
    try:
        await asyncio.to_thread(mailer.send_message, build_message(mail, recipient, clock()))
    except (OSError, ValueError) as error:
        # These errors can quote the recipient's address, so only the error type is logged.
        logger.warning("sending mail_id=%s failed: %s", mail.id, type(error).__name__)
        await schedule_retry(database, mail, clock())
    else:
        async with database.begin_privileged_session() as session:
            await session.execute(delete(OutgoingMail).where(OutgoingMail.id == mail.id))
    return True


async def lease_next_mail(database: Database, now: datetime) -> tuple[OutgoingMail, str] | None:
    """Return one due message with its address, and hide it from other workers for the lease.

    A row lock held during the SMTP exchange would make account deletion wait for SMTP.
    """
    async with database.begin_privileged_session() as session:
        result = await session.execute(
            select(OutgoingMail, User.email)
            .join(User)
            .where(OutgoingMail.next_attempt_at <= now, OutgoingMail.expires_at > now)
            .order_by(OutgoingMail.next_attempt_at)
            .limit(1)
            .with_for_update(of=OutgoingMail, skip_locked=True)
        )
        row = result.one_or_none()
        if row is None:
            return None
        mail, recipient = row
        mail.next_attempt_at = now + LEASE_DURATION
        return mail, recipient


async def postpone_excess_mail(database: Database, mail: OutgoingMail, now: datetime) -> bool:
    """Count `mail` against its recipient's limit. Past it, postpone `mail` and return True."""
    key_digest = sha256(f"{MAIL_PER_RECIPIENT.name}:{mail.user_id}".encode()).hexdigest()
    async with database.begin_privileged_session() as session:
        mail_count, period_end_at = await increment_counter(
            session, MAIL_PER_RECIPIENT, key_digest, now
        )
        if mail_count <= MAIL_PER_RECIPIENT.max_attempts:
            return False
        await session.execute(
            update(OutgoingMail)
            .where(OutgoingMail.id == mail.id)
            .values(next_attempt_at=period_end_at)
        )
        return True


async def schedule_retry(database: Database, mail: OutgoingMail, now: datetime) -> None:
    delay = RETRY_DELAYS[min(mail.attempt_count, len(RETRY_DELAYS) - 1)]
    async with database.begin_privileged_session() as session:
        await session.execute(
            update(OutgoingMail)
            .where(OutgoingMail.id == mail.id)
            .values(attempt_count=mail.attempt_count + 1, next_attempt_at=now + delay)
        )


def build_message(mail: OutgoingMail, recipient: str, now: datetime) -> EmailMessage:
    validated = validate_email(recipient, check_deliverability=False, test_environment=True)
    message = EmailMessage()
    # The ASCII form of an internationalized domain needs no SMTPUTF8 support from the server.
    message["To"] = validated.ascii_email or recipient
    message["Subject"] = mail.subject
    message["Date"] = now
    message.set_content(mail.body, cte="quoted-printable")
    return message
