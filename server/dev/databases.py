"""Creates, migrates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import asyncio
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from dev.settings import load_settings

ALEMBIC_INI_PATH = Path(__file__).resolve().parents[1] / "alembic.ini"


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def quote_database_name(database_url: str) -> str:
    escaped_name = (make_url(database_url).database or "").replace('"', '""')
    return f'"{escaped_name}"'


async def execute_statement(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(database_url, timeout=5)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


def execute_maintenance_statement(database_url: str, statement: str) -> None:
    asyncio.run(execute_statement(replace_database_name(database_url, "postgres"), statement))


def create_database_if_missing(database_url: str) -> None:
    try:
        asyncio.run(execute_statement(database_url, "SELECT 1"))
    except asyncpg.InvalidCatalogNameError:
        name = quote_database_name(database_url)
        statement = f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"
        execute_maintenance_statement(database_url, statement)


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_INI_PATH, attributes={"settings": load_settings(database_url)})


def prepare_database(database_url: str) -> None:
    create_database_if_missing(database_url)
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(purpose: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database beside the development one, and drop it after."""
    name = f"nextbay_{purpose}_{secrets.token_hex(4)}"
    database_url = replace_database_name(load_settings().database_url, name)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        execute_maintenance_statement(database_url, f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")
