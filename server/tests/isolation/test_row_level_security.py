"""Direct SQL under the member role, without the API's own checks."""

import pytest
from asyncpg import ForeignKeyViolationError, InsufficientPrivilegeError, connect
from sqlalchemy import text

from nextbay.services.callers import identify_caller
from tests.isolation.statements import copy_row, fetch_row
from tests.support.factories import create_user
from tests.support.table_dumps import list_table_names

# Each readable table, with the column that decides who sees a row.
BUILDING_TABLES = {
    "buildings": "id",
    "memberships": "building_id",
    "spaces": "building_id",
    "recurrence_rules": "building_id",
    "share_windows": "building_id",
    "reservations": "building_id",
    "space_requests": "building_id",
}
USER_TABLES = {"users": "id", "notifications": "user_id", "device_registrations": "user_id"}
UNREADABLE_TABLES = [
    "alembic_version",
    "auth_sessions",
    "failed_join_attempts",
    "outgoing_mail",
    "password_credentials",
    "password_resets",
    "rate_limit_counters",
]


@pytest.fixture
async def member_connection(settings):
    connection = await connect(settings.database_url, server_settings={"role": "nextbay_member"})
    yield connection
    await connection.close()


async def set_caller(connection, user):
    await connection.execute("SELECT set_config('nextbay.user_id', $1, false)", user.id)


async def select_visible_keys(connection, tables):
    return {
        name: {row[0] for row in await connection.fetch(f"SELECT {column}::text FROM {name}")}
        for name, column in tables.items()
    }


async def test_every_table_is_covered(owner_connection):
    table_names = await list_table_names(owner_connection)

    assert table_names == {*BUILDING_TABLES, *USER_TABLES, *UNREADABLE_TABLES}


async def test_query_for_another_buildings_spaces_returns_nothing(
    owner_connection, member_connection, own_building, foreign_building
):
    query = "SELECT * FROM spaces WHERE building_id = $1"
    await set_caller(member_connection, own_building.admin)

    rows = await member_connection.fetch(query, foreign_building.id)

    assert rows == []
    assert await owner_connection.fetch(query, foreign_building.id) != []


@pytest.mark.usefixtures("foreign_building")
async def test_building_tables_show_only_the_own_building(member_connection, own_building):
    await set_caller(member_connection, own_building.neighbour)

    visible_keys = await select_visible_keys(member_connection, BUILDING_TABLES)

    assert visible_keys == {name: {own_building.id} for name in BUILDING_TABLES}


async def test_user_tables_show_only_the_own_rows(member_connection, own_building):
    await set_caller(member_connection, own_building.admin)

    visible_keys = await select_visible_keys(member_connection, USER_TABLES)

    assert visible_keys == {name: {own_building.admin.id} for name in USER_TABLES}


@pytest.mark.usefixtures("foreign_building")
async def test_connection_without_a_caller_sees_no_row(member_connection):
    visible_keys = await select_visible_keys(member_connection, BUILDING_TABLES | USER_TABLES)

    assert not any(visible_keys.values())


@pytest.mark.usefixtures("foreign_building")
async def test_user_without_a_building_sees_no_building_row(client, member_connection):
    await set_caller(member_connection, await create_user(client))

    visible_keys = await select_visible_keys(member_connection, BUILDING_TABLES)

    assert not any(visible_keys.values())


async def test_former_member_sees_no_building_row(member_connection, own_building):
    member = own_building.neighbour
    await set_caller(member_connection, member)

    await member.fetch_json("DELETE", f"/buildings/{own_building.id}/members/{member.id}")

    assert not any((await select_visible_keys(member_connection, BUILDING_TABLES)).values())


async def test_admin_reads_no_other_email_address(member_connection, own_building):
    await set_caller(member_connection, own_building.admin)

    rows = await member_connection.fetch("SELECT email FROM users")

    assert [row["email"] for row in rows] == [own_building.admin.email]


@pytest.mark.parametrize(
    "statement",
    [
        *(f"SELECT * FROM {name}" for name in UNREADABLE_TABLES),
        *(f"DELETE FROM {name}" for name in UNREADABLE_TABLES),
        "SELECT token FROM device_registrations",
        "UPDATE password_credentials SET password_hash = ''",
        "UPDATE users SET email = 'other@example.com'",
        "UPDATE memberships SET role = 'admin'",
        "UPDATE memberships SET joined_at = '2000-01-01'",
        "UPDATE memberships SET building_id = gen_random_uuid()",
        "UPDATE spaces SET owner_id = gen_random_uuid()",
        "UPDATE reservations SET user_id = gen_random_uuid()",
        "INSERT INTO auth_sessions DEFAULT VALUES",
        "INSERT INTO buildings DEFAULT VALUES",
        "INSERT INTO memberships DEFAULT VALUES",
        "DELETE FROM buildings",
        "DELETE FROM memberships",
        "DELETE FROM reservations",
        "DELETE FROM users",
        "TRUNCATE reservations",
    ],
)
async def test_member_role_lacks_the_privilege(member_connection, neighbour, statement):
    await set_caller(member_connection, neighbour)

    with pytest.raises(InsufficientPrivilegeError, match="permission denied"):
        await member_connection.execute(statement)


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE buildings SET name = 'x' WHERE id = $1",
        "UPDATE memberships SET display_name = 'x' WHERE building_id = $1",
        "UPDATE spaces SET label = 'x' WHERE building_id = $1",
        "UPDATE recurrence_rules SET is_paused = true WHERE building_id = $1",
        "DELETE FROM recurrence_rules WHERE building_id = $1",
        "UPDATE share_windows SET status = 'cancelled' WHERE building_id = $1",
        "UPDATE reservations SET status = 'cancelled' WHERE building_id = $1",
        "UPDATE space_requests SET status = 'withdrawn' WHERE building_id = $1",
        "UPDATE notifications SET is_read = true WHERE building_id = $1",
    ],
)
async def test_write_to_another_building_matches_no_row(
    member_connection, admin, foreign_building, statement
):
    await set_caller(member_connection, admin)

    command_tag = await member_connection.execute(statement, foreign_building.id)

    assert command_tag in {"UPDATE 0", "DELETE 0"}


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE users SET display_name = 'x' WHERE id = $1",
        "UPDATE memberships SET display_name = 'x' WHERE user_id = $1",
        "UPDATE spaces SET label = 'x' WHERE owner_id = $1",
        "UPDATE notifications SET is_read = true WHERE user_id = $1",
        "UPDATE device_registrations SET token = 'x' WHERE user_id = $1",
        "DELETE FROM device_registrations WHERE user_id = $1",
    ],
)
async def test_write_to_a_neighbours_rows_matches_no_row(
    member_connection, own_building, statement
):
    await set_caller(member_connection, own_building.admin)

    command_tag = await member_connection.execute(statement, own_building.neighbour.id)

    assert command_tag in {"UPDATE 0", "DELETE 0"}


async def test_only_the_admin_updates_the_building(member_connection, admin, neighbour):
    command_tags = []

    for caller in (neighbour, admin):
        await set_caller(member_connection, caller)
        command_tags.append(await member_connection.execute("UPDATE buildings SET name = 'x'"))

    assert command_tags == ["UPDATE 0", "UPDATE 1"]


@pytest.mark.parametrize(
    "table_name", ["spaces", "recurrence_rules", "share_windows", "reservations", "space_requests"]
)
async def test_insert_into_another_building_is_denied(
    owner_connection, member_connection, admin, foreign_building, table_name
):
    row = await fetch_row(owner_connection, table_name, building_id=foreign_building.id)
    await set_caller(member_connection, admin)

    with pytest.raises(InsufficientPrivilegeError, match="row-level security"):
        await copy_row(member_connection, table_name, row, owner_id=admin.id, user_id=admin.id)


@pytest.mark.parametrize(
    ("table_name", "overrides"),
    [("notifications", {"id": 0}), ("outgoing_mail", {}), ("device_registrations", {})],
)
async def test_insert_for_a_user_of_another_building_is_denied(
    owner_connection, member_connection, admin, foreign_building, table_name, overrides
):
    row = await fetch_row(owner_connection, table_name, user_id=foreign_building.admin.id)
    await set_caller(member_connection, admin)

    with pytest.raises(InsufficientPrivilegeError, match="row-level security"):
        await copy_row(member_connection, table_name, row, **overrides)


@pytest.mark.parametrize(
    ("table_name", "column"),
    [("spaces", "owner_id"), ("reservations", "user_id"), ("space_requests", "user_id")],
)
async def test_insert_in_a_neighbours_name_is_denied(
    owner_connection, member_connection, own_building, table_name, column
):
    row = await fetch_row(owner_connection, table_name, **{column: own_building.admin.id})
    await set_caller(member_connection, own_building.neighbour)

    with pytest.raises(InsufficientPrivilegeError, match="row-level security"):
        await copy_row(member_connection, table_name, row)


async def test_own_building_id_does_not_allow_reserving_a_foreign_window(
    owner_connection, member_connection, admin, building, foreign_building
):
    row = await fetch_row(owner_connection, "reservations", id=foreign_building.reservation_id)
    overrides = {"building_id": building["id"], "user_id": admin.id, "status": "completed"}
    await set_caller(member_connection, admin)

    with pytest.raises(ForeignKeyViolationError, match="window_id_space_id_building_id"):
        await copy_row(member_connection, "reservations", row, **overrides)


@pytest.mark.parametrize("table_name", ["share_windows", "recurrence_rules"])
async def test_own_building_id_does_not_allow_sharing_a_foreign_space(
    owner_connection, member_connection, own_building, foreign_building, table_name
):
    row = await fetch_row(owner_connection, table_name, building_id=own_building.id)
    await set_caller(member_connection, own_building.admin)

    with pytest.raises(ForeignKeyViolationError, match="space_id_building_id"):
        await copy_row(member_connection, table_name, row, space_id=foreign_building.idle_space_id)


async def test_own_building_id_does_not_allow_notifying_a_foreign_user(
    owner_connection, member_connection, own_building, foreign_building
):
    row = await fetch_row(owner_connection, "notifications", building_id=own_building.id)
    overrides = {"id": 0, "user_id": foreign_building.admin.id}
    await set_caller(member_connection, own_building.admin)

    with pytest.raises(ForeignKeyViolationError, match="user_id_building_id"):
        await copy_row(member_connection, "notifications", row, **overrides)


@pytest.mark.usefixtures("space")
async def test_commit_keeps_the_member_role_and_clears_the_caller(app, database, clock, owner):
    claims = app.state.context.signer.verify_access_token(owner.tokens["accessToken"], clock())
    query = text("SELECT current_user, count(*) FROM spaces")

    async with database.begin_member_session() as session:
        await identify_caller(session, claims, clock())
        before_commit = (await session.execute(query)).one()
        await session.commit()
        after_commit = (await session.execute(query)).one()

    assert before_commit == ("nextbay_member", 1)
    assert after_commit == ("nextbay_member", 0)
