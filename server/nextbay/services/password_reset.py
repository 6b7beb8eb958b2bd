"""Password reset with a mailed, single-use code."""

import hmac
import secrets
import string
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from nextbay import limits
from nextbay.database import PrivilegedSession
from nextbay.errors import ApiError, ErrorCode
from nextbay.mail_templates import render_reset_mail
from nextbay.models import AuthSession, DeviceRegistration, PasswordCredential, PasswordReset, User
from nextbay.passwords import hash_password
from nextbay.schemas.auth import ResetPasswordInput
from nextbay.services.context import AppContext
from nextbay.services.events import publish_user_event
from nextbay.services.locking import lock_user
from nextbay.services.mail_queue import enqueue_mail
from nextbay.services.rate_limits import (
    FAILED_LOGINS_PER_ACCOUNT,
    RESET_MAIL_PER_ACCOUNT,
    RESET_MAIL_PER_ADDRESS,
    clear_attempts,
    count_attempt,
)

RESET_CODE_LIFETIME = timedelta(minutes=limits.RESET_CODE_LIFETIME_MINUTES)
MAX_RESET_ATTEMPTS = 5


async def request_password_reset(app: AppContext, email: str, client_address: str) -> None:
    """Mail a code that replaces any earlier one. An unknown `email` gets the same response."""
    now = app.clock()
    async with app.database.begin_privileged_session() as session:
        await count_attempt(session, app, RESET_MAIL_PER_ADDRESS, client_address)
        await count_attempt(session, app, RESET_MAIL_PER_ACCOUNT, email)
        user_id = await lock_user_by_email(session, email)
        if user_id is None:
            return
        reset_code = "".join(secrets.choice(string.digits) for _ in range(limits.RESET_CODE_LENGTH))
        expires_at = now + RESET_CODE_LIFETIME
        await session.merge(
            PasswordReset(
                user_id=user_id,
                code_digest=app.signer.compute_digest(email, reset_code),
                attempt_count=0,
                expires_at=expires_at,
            )
        )
        content = render_reset_mail(reset_code)
        enqueue_mail(session, user_id=user_id, content=content, now=now, expires_at=expires_at)


async def reset_password(app: AppContext, body: ResetPasswordInput, client_address: str) -> None:
    """Set the password, and end all of the user's sign-ins and device registrations."""
    reset = await verify_reset_code(app, body.email, body.reset_code)
    password_hash = await hash_password(body.password)
    async with app.database.begin_privileged_session() as session:
        await lock_user(session, reset.user_id)
        user_id = await session.scalar(
            delete(PasswordReset)
            .where(
                PasswordReset.user_id == reset.user_id,
                PasswordReset.code_digest == reset.code_digest,
            )
            .returning(PasswordReset.user_id)
        )
        if user_id is None:
            raise create_reset_code_error()
        await session.merge(PasswordCredential(user_id=user_id, password_hash=password_hash))
        await session.execute(delete(AuthSession).where(AuthSession.user_id == user_id))
        await session.execute(
            delete(DeviceRegistration).where(DeviceRegistration.user_id == user_id)
        )
        # The failed logins that led to the reset must not block the new password.
        await clear_attempts(session, app, FAILED_LOGINS_PER_ACCOUNT, client_address, body.email)
        await publish_user_event(session, user_id)


async def verify_reset_code(app: AppContext, email: str, reset_code: str) -> PasswordReset:
    """Commit one attempt, and then compare `reset_code`."""
    async with app.database.begin_privileged_session() as session:
        reset: PasswordReset | None = await session.scalar(
            update(PasswordReset)
            .where(
                PasswordReset.user_id.in_(select(User.id).where(User.email == email)),
                PasswordReset.expires_at > app.clock(),
                PasswordReset.attempt_count < MAX_RESET_ATTEMPTS,
            )
            .values(attempt_count=PasswordReset.attempt_count + 1)
            .returning(PasswordReset)
        )
    code_digest = app.signer.compute_digest(email, reset_code)
    if reset is None or not hmac.compare_digest(reset.code_digest, code_digest):
        raise create_reset_code_error()
    return reset


async def lock_user_by_email(session: PrivilegedSession, email: str) -> UUID | None:
    select_user_id = select(User.id).where(User.email == email)
    user_id = await session.scalar(select_user_id)
    if user_id is None:
        return None
    await lock_user(session, user_id)
    # The account can be deleted during the wait for the lock.
    return (await session.scalars(select_user_id)).one_or_none()


def create_reset_code_error() -> ApiError:
    return ApiError(
        ErrorCode.INVALID_RESET_CODE, "reset_code is wrong, used or expired", field="resetCode"
    )
