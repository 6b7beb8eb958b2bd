"""The two connection pools and their session types."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from functools import partial
from typing import TypeVar

import asyncpg
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from nextbay.errors import ApiError, ErrorCode
from nextbay.settings import DatabaseSettings

MEMBER_ROLE = "nextbay_member"
CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 8

SessionT = TypeVar("SessionT", bound=AsyncSession)


class MemberSession(AsyncSession):
    """Runs as `nextbay_member`: row-level security limits it to the caller's building."""


class PrivilegedSession(AsyncSession):
    """Runs as the owner of the tables, to whom row-level security does not apply."""


async def open_connection(database_url: str, **server_settings: str) -> asyncpg.Connection:
    try:
        return await asyncpg.connect(
            database_url, timeout=CONNECT_TIMEOUT_SECONDS, server_settings=server_settings
        )
    except (OSError, asyncpg.PostgresError) as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "cannot connect to the database") from error


def create_engine(settings: DatabaseSettings, **server_settings: str) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg parses the URL itself, so libpq parameters such as `sslmode` work.
        async_creator=partial(open_connection, settings.database_url, **server_settings),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )


@asynccontextmanager
async def commit_on_success(session: SessionT) -> AsyncIterator[SessionT]:
    async with session:
        yield session
        await session.commit()


class Database:
    def __init__(self, settings: DatabaseSettings) -> None:
        # A role set at connection start-up survives commits, unlike `SET LOCAL ROLE`.
        self.member_engine = create_engine(settings, role=MEMBER_ROLE)
        self.privileged_engine = create_engine(settings)

    def begin_member_session(self) -> AbstractAsyncContextManager[MemberSession]:
        return commit_on_success(MemberSession(self.member_engine, expire_on_commit=False))

    def begin_privileged_session(self) -> AbstractAsyncContextManager[PrivilegedSession]:
        return commit_on_success(PrivilegedSession(self.privileged_engine, expire_on_commit=False))

    async def close(self) -> None:
        await self.member_engine.dispose()
        await self.privileged_engine.dispose()
