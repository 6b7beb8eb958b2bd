"""Prepares PostgreSQL, or exits with one line that says what to do.

`python -m dev.prepare dev` creates, migrates and seeds the development database.
`python -m dev.prepare test` only checks that tests can create databases of their own.
"""

import asyncio
import sys
from collections.abc import Iterator
from contextlib import contextmanager

import asyncpg
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.databases import create_temporary_database, execute_statement, prepare_database
from dev.demo_data import DEMO_PASSWORD, RESIDENTS
from dev.seed import seed_demo_building
from dev.settings import load_settings
from nextbay.clock import get_system_time
from nextbay.database import MEMBER_ROLE


@contextmanager
def exit_on_setup_error() -> Iterator[None]:
    try:
        url = make_url(load_settings().database_url)
    except ValueError:
        sys.exit(
            "Set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/DATABASE and JWT_SECRET to"
            " at least 32 characters, or unset them."
        )
    privilege_message = (
        f"The role in {url} lacks a right. Use a superuser, or a role that owns the database"
        f" after: ALTER ROLE {url.username} CREATEDB CREATEROLE"
    )
    try:
        yield
    except (OSError, asyncpg.CannotConnectNowError):
        sys.exit(f"Cannot reach PostgreSQL at {url}. Start it, or set DATABASE_URL to its address.")
    except asyncpg.InvalidAuthorizationSpecificationError:
        sys.exit(f"PostgreSQL refused the login in {url}. Set DATABASE_URL to one that it accepts.")
    except asyncpg.InsufficientPrivilegeError:
        sys.exit(privilege_message)
    except DBAPIError as error:
        if isinstance(error.driver_exception, asyncpg.InsufficientPrivilegeError):
            sys.exit(privilege_message)
        raise


def prepare_development_database() -> None:
    settings = load_settings()
    prepare_database(settings.database_url)
    asyncio.run(execute_statement(settings.database_url, f"SET ROLE {MEMBER_ROLE}"))
    asyncio.run(seed_demo_building(settings, get_system_time()))
    print(f"Demo logins, all with the password {DEMO_PASSWORD}")
    for resident in RESIDENTS:
        if resident.description:
            print(f"  {resident.email:<20} {resident.description}")


def check_test_databases() -> None:
    with create_temporary_database("check") as database_url:
        asyncio.run(execute_statement(database_url, f"SET ROLE {MEMBER_ROLE}"))


if __name__ == "__main__":
    commands = {"dev": prepare_development_database, "test": check_test_databases}
    with exit_on_setup_error():
        commands[sys.argv[1]]()
