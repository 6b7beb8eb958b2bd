"""Inserts rows whose id the client generates, so that a retried request creates nothing twice."""

from asyncpg import UniqueViolationError
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from nextbay.models import Building, Reservation, ShareWindow, Space, SpaceRequest
from nextbay.services.context import create_forbidden_error


async def insert_with_client_id(
    session: AsyncSession, row: Building | Space | ShareWindow | Reservation | SpaceRequest
) -> None:
    """Insert `row`, or refuse it if its id belongs to another caller's row."""
    row_id = row.id
    session.add(row)
    try:
        await session.flush()
    except IntegrityError as error:
        cause = error.driver_exception
        primary_key_name = f"pk_{row.__tablename__}"
        if isinstance(cause, UniqueViolationError) and cause.constraint_name == primary_key_name:
            raise create_forbidden_error("id", row_id) from error
        raise
