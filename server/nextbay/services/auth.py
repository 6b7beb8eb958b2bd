"""Sign-up, sign-in, token refresh, sign-out and socket authentication.

Password hashing runs between transactions, so that it holds no database connection.
"""

from collections.abc import Awaitable, Callable
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from nextbay.database import PrivilegedSession
from nextbay.errors import ApiError, ErrorCode
from nextbay.models import AuthSession, PasswordCredential, User
from nextbay.passwords import hash_password, verify_password
from nextbay.schemas.auth import LoginInput, SignupInput, TokenPair
from nextbay.services.context import AppContext
from nextbay.services.events import publish_user_event
from nextbay.services.locking import lock_user
from nextbay.services.rate_limits import (
    FAILED_LOGINS_PER_ACCOUNT,
    FAILED_LOGINS_PER_ADDRESS,
    SIGNUPS_PER_ADDRESS,
    UNAUTHENTICATED_SOCKETS,
    count_attempt,
    release_attempt,
)
from nextbay.tokens import TokenClaims

AUTH_SESSION_LIFETIME = timedelta(days=90)


async def sign_up(app: AppContext, body: SignupInput, client_address: str) -> TokenPair:
    async with app.database.begin_privileged_session() as session:
        await count_attempt(session, app, SIGNUPS_PER_ADDRESS, client_address)
    password_hash = await hash_password(body.password)
    async with app.database.begin_privileged_session() as session:
        user_id = await session.scalar(
            insert(User)
            .values(id=uuid4(), created_at=app.clock(), **body.model_dump(exclude={"password"}))
            .on_conflict_do_nothing(index_elements=[User.email])
            .returning(User.id)
        )
        if user_id is None:
            raise ApiError(ErrorCode.EMAIL_TAKEN, "email is already registered", field="email")
        session.add(PasswordCredential(user_id=user_id, password_hash=password_hash))
        return start_auth_session(session, app, user_id)


async def log_in(app: AppContext, body: LoginInput, client_address: str) -> TokenPair:
    async with app.database.begin_privileged_session() as session:
        await count_attempt(session, app, FAILED_LOGINS_PER_ADDRESS, client_address)
        await count_attempt(session, app, FAILED_LOGINS_PER_ACCOUNT, client_address, body.email)
        credential = await session.scalar(
            select(PasswordCredential).join(User).where(User.email == body.email)
        )
    is_valid = await verify_password(
        body.password, credential.password_hash if credential else None
    )
    if credential is None or not is_valid:
        raise create_credentials_error()
    async with app.database.begin_privileged_session() as session:
        # A password reset or an account deletion can commit during the verification.
        await lock_user(session, credential.user_id)
        current = await session.get(PasswordCredential, credential.user_id)
        if current is None or current.password_hash != credential.password_hash:
            raise create_credentials_error()
        await release_attempt(session, app, FAILED_LOGINS_PER_ADDRESS, client_address)
        await release_attempt(session, app, FAILED_LOGINS_PER_ACCOUNT, client_address, body.email)
        return start_auth_session(session, app, credential.user_id)


async def refresh_tokens(app: AppContext, refresh_token: str) -> TokenPair:
    claims = app.signer.verify_refresh_token(refresh_token)
    now = app.clock()
    async with app.database.begin_privileged_session() as session:
        extended_id = await session.scalar(
            update(AuthSession)
            .where(AuthSession.id == claims.auth_session_id, AuthSession.expires_at > now)
            .values(expires_at=now + AUTH_SESSION_LIFETIME)
            .returning(AuthSession.id)
        )
    if extended_id is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "the token's auth session is revoked or expired")
    return app.signer.issue_tokens(claims, now)


async def log_out(app: AppContext, refresh_token: str) -> None:
    claims = app.signer.verify_refresh_token(refresh_token)
    async with app.database.begin_privileged_session() as session:
        await session.execute(delete(AuthSession).where(AuthSession.id == claims.auth_session_id))
        await publish_user_event(session, claims.user_id)


async def authenticate_socket(
    app: AppContext, client_address: str, receive_access_token: Callable[[], Awaitable[str]]
) -> TokenClaims:
    """Count the socket as unauthenticated until it has sent a valid token."""
    async with app.database.begin_privileged_session() as session:
        await count_attempt(session, app, UNAUTHENTICATED_SOCKETS, client_address)
    claims = app.signer.verify_access_token(await receive_access_token(), app.clock())
    async with app.database.begin_privileged_session() as session:
        await release_attempt(session, app, UNAUTHENTICATED_SOCKETS, client_address)
    return claims


def start_auth_session(session: PrivilegedSession, app: AppContext, user_id: UUID) -> TokenPair:
    now = app.clock()
    auth_session = AuthSession(id=uuid4(), user_id=user_id, expires_at=now + AUTH_SESSION_LIFETIME)
    session.add(auth_session)
    return app.signer.issue_tokens(TokenClaims(user_id, auth_session.id), now)


def create_credentials_error() -> ApiError:
    return ApiError(ErrorCode.INVALID_CREDENTIALS, "email and password match no account")
