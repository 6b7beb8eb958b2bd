from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from nextbay.models import Base


def list_schema_differences(connection):
    context = MigrationContext.configure(connection, opts={"compare_server_default": True})
    return compare_metadata(context, Base.metadata)


async def test_migrations_produce_the_schema_of_the_models(database):
    async with database.privileged_engine.connect() as connection:
        differences = await connection.run_sync(list_schema_differences)

    assert differences == []
