import json
from uuid import uuid4


async def copy_row(connection, table_name, source, **overrides):
    """Insert a copy of the row `source` with a new id and with `overrides`."""
    record = {**source, "id": str(uuid4()), **overrides}
    return await connection.execute(
        f"INSERT INTO {table_name} SELECT * FROM jsonb_populate_record(NULL::{table_name}, $1)",
        json.dumps(record),
    )


async def fetch_row(connection, table_name, **columns):
    """Return one row that has the values of `columns`, as a dictionary of JSON values."""
    text = await connection.fetchval(
        f"SELECT to_jsonb({table_name}) FROM {table_name} WHERE to_jsonb({table_name}) @> $1",
        json.dumps(columns),
    )
    return json.loads(text)
