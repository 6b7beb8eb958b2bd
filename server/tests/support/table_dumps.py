"""Reads every table in PostgreSQL's catalog, so that a new table needs no change here."""


async def list_table_names(connection):
    rows = await connection.fetch("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    return {row["tablename"] for row in rows}


async def dump_tables(connection):
    """Return a set with the table name and the JSON text of every row."""
    query = " UNION ALL ".join(
        f"SELECT '{name}', to_jsonb({name})::text FROM {name}"
        for name in sorted(await list_table_names(connection))
    )
    return {tuple(row) for row in await connection.fetch(query)}


async def find_rows_containing(connection, *values):
    return {
        (table_name, text)
        for table_name, text in await dump_tables(connection)
        if any(value in text for value in values)
    }


async def find_tables_containing(connection, *values):
    return {table_name for table_name, _ in await find_rows_containing(connection, *values)}
