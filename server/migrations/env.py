"""Runs the migrations, in one transaction, on the database that DATABASE_URL names."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from nextbay.database import create_engine
from nextbay.models import Base
from nextbay.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    # Code that calls Alembic passes its settings as an attribute of the configuration.
    engine = create_engine(context.config.attributes.get("settings") or DatabaseSettings())
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(migrate_database())
