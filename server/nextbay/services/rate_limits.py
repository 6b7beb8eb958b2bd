"""Fixed-window rate limits. The counters are rows, so all API processes share them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from math import ceil

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert

from nextbay.database import PrivilegedSession
from nextbay.errors import ApiError, ErrorCode
from nextbay.models import RateLimitCounter
from nextbay.services.context import AppContext


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    period: timedelta


SIGNUPS_PER_ADDRESS = RateLimit("signups_per_address", 500, timedelta(hours=1))
FAILED_LOGINS_PER_ADDRESS = RateLimit("failed_logins_per_address", 300, timedelta(minutes=15))
# Keyed by e-mail and client address together, so that a stranger cannot lock the owner out.
FAILED_LOGINS_PER_ACCOUNT = RateLimit("failed_logins_per_account", 10, timedelta(minutes=15))
RESET_MAIL_PER_ADDRESS = RateLimit("reset_mail_per_address", 100, timedelta(hours=1))
RESET_MAIL_PER_ACCOUNT = RateLimit("reset_mail_per_account", 5, timedelta(hours=1))
MAIL_PER_RECIPIENT = RateLimit("mail_per_recipient", 20, timedelta(hours=1))
UNAUTHENTICATED_SOCKETS = RateLimit("unauthenticated_sockets", 300, timedelta(minutes=1))


async def increment_counter(
    session: PrivilegedSession, limit: RateLimit, key_digest: str, now: datetime
) -> tuple[int, datetime]:
    """Return the key's new attempt count and the end of its period."""
    is_expired = RateLimitCounter.expires_at <= now
    result = await session.execute(
        insert(RateLimitCounter)
        .values(
            key_digest=key_digest,
            attempt_count=1,
            expires_at=now + limit.period,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_digest],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.period), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    return attempt_count, expires_at


async def count_attempt(
    session: PrivilegedSession, app: AppContext, limit: RateLimit, *key_parts: str
) -> None:
    """Count one attempt, or raise if `limit` is exhausted for this key."""
    now = app.clock()
    key_digest = app.signer.compute_digest(limit.name, *key_parts)
    attempt_count, expires_at = await increment_counter(session, limit, key_digest, now)
    if attempt_count > limit.max_attempts:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"{limit.name} exceeds max_attempts={limit.max_attempts} in period={limit.period}",
            retry_after_seconds=ceil((expires_at - now).total_seconds()),
        )


async def release_attempt(
    session: PrivilegedSession, app: AppContext, limit: RateLimit, *key_parts: str
) -> None:
    """Uncount an attempt that succeeded. Counting first is what bounds parallel attempts."""
    await session.execute(
        update(RateLimitCounter)
        .where(
            RateLimitCounter.key_digest == app.signer.compute_digest(limit.name, *key_parts),
            RateLimitCounter.attempt_count > 0,
        )
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )


async def clear_attempts(
    session: PrivilegedSession, app: AppContext, limit: RateLimit, *key_parts: str
) -> None:
    key_digest = app.signer.compute_digest(limit.name, *key_parts)
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key_digest == key_digest))
