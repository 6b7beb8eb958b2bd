"""Typed dependencies. `scope="function"` commits a transaction before the response is sent."""

from collections.abc import AsyncIterator
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPBearer

from nextbay.database import MemberSession, PrivilegedSession
from nextbay.services.callers import Caller, identify_caller
from nextbay.services.context import AppContext, MemberContext
from nextbay.services.locking import begin_building_write
from nextbay.tokens import TokenClaims

PathId = Annotated[UUID, Path(alias="id")]


async def get_app_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


App = Annotated[AppContext, Depends(get_app_context)]


async def get_client_address(connection: HTTPConnection) -> str:
    """Return the rate-limit key of the client: its IPv4 address or its IPv6 /64 network."""
    host = connection.client.host if connection.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


ClientAddress = Annotated[str, Depends(get_client_address)]


class AccessTokenBearer(HTTPBearer):
    """Reads the Authorization header and verifies its token."""

    async def __call__(self, request: Request) -> TokenClaims:  # type: ignore[override]
        credentials = await super().__call__(request)
        assert credentials is not None, "HTTPBearer raises without credentials"
        app = await get_app_context(request)
        return app.signer.verify_access_token(credentials.credentials, app.clock())


async def open_member_session(app: App) -> AsyncIterator[MemberSession]:
    async with app.database.begin_member_session() as session:
        yield session


async def open_privileged_session(app: App) -> AsyncIterator[PrivilegedSession]:
    async with app.database.begin_privileged_session() as session:
        yield session


Claims = Annotated[TokenClaims, Depends(AccessTokenBearer(scheme_name="HTTPBearer"))]
MemberTransaction = Annotated[MemberSession, Depends(open_member_session, scope="function")]
PrivilegedTransaction = Annotated[
    PrivilegedSession, Depends(open_privileged_session, scope="function")
]


async def get_caller(app: App, claims: Claims, session: MemberTransaction) -> Caller:
    return await identify_caller(session, claims, app.clock())


async def get_read_context(app: App, claims: Claims, session: MemberTransaction) -> MemberContext:
    return (await identify_caller(session, claims, app.clock())).require_member()


async def get_write_context(app: App, claims: Claims, session: MemberTransaction) -> MemberContext:
    return (await begin_building_write(session, claims, app.clock)).require_member()


async def get_privileged_write_context(
    app: App, claims: Claims, session: PrivilegedTransaction
) -> MemberContext:
    return (await begin_building_write(session, claims, app.clock)).require_member()


CurrentCaller = Annotated[Caller, Depends(get_caller)]
ReadContext = Annotated[MemberContext, Depends(get_read_context)]
WriteContext = Annotated[MemberContext, Depends(get_write_context)]
PrivilegedWriteContext = Annotated[MemberContext, Depends(get_privileged_write_context)]
