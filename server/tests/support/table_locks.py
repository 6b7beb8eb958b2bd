"""Stops other transactions at a known statement."""

from contextlib import asynccontextmanager

from tests.support.polling import wait_until

# Unlike pg_stat_activity, pg_locks is not cached for the duration of a transaction.
SELECT_BLOCKED_PROCESS_IDS = """
    SELECT pid FROM pg_locks
    WHERE NOT granted
    AND database = (SELECT oid FROM pg_database WHERE datname = current_database())
"""


@asynccontextmanager
async def block_writes(connection, table_name):
    """Block every other transaction at its first write to `table_name`."""
    async with connection.transaction():
        await connection.execute(f"LOCK TABLE {table_name} IN SHARE MODE")
        yield


async def wait_for_blocked_backends(connection, min_count=1):
    """Return the process ids of the backends that wait for a table lock or an advisory lock."""

    async def list_process_ids():
        rows = await connection.fetch(SELECT_BLOCKED_PROCESS_IDS)
        return [row["pid"] for row in rows] if len(rows) >= min_count else None

    return await wait_until(list_process_ids)
