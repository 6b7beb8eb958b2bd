"""Constraints hold even for the owner of the tables, who bypasses row-level security."""

import pytest
from asyncpg import (
    CheckViolationError,
    ExclusionViolationError,
    ForeignKeyViolationError,
    UniqueViolationError,
)

from tests.isolation.statements import copy_row, fetch_row
from tests.support.factories import create_recurrence_rule, create_reservation
from tests.support.times import parse_local_time


@pytest.fixture
async def reservation_row(owner_connection, neighbour, window):
    await create_reservation(neighbour, window, "10:00", "12:00")
    return await fetch_row(owner_connection, "reservations")


def build_interval_columns(start, end):
    return {
        "start_at": parse_local_time(start).isoformat(),
        "end_at": parse_local_time(end).isoformat(),
    }


@pytest.mark.usefixtures("space")
@pytest.mark.parametrize(
    ("table_name", "constraint_name"),
    [
        ("users", "uq_users_email"),
        ("buildings", "uq_buildings_invite_code"),
        ("spaces", "uq_spaces_normalized_label"),
    ],
)
async def test_duplicate_value_is_refused(owner_connection, table_name, constraint_name):
    row = await fetch_row(owner_connection, table_name)

    with pytest.raises(UniqueViolationError, match=constraint_name):
        await copy_row(owner_connection, table_name, row)


async def test_user_has_one_membership(owner_connection, neighbour, foreign_building):
    row = await fetch_row(owner_connection, "memberships", user_id=neighbour.id)

    with pytest.raises(UniqueViolationError, match="pk_memberships"):
        await copy_row(owner_connection, "memberships", row, building_id=foreign_building.id)


async def test_building_has_one_admin(owner_connection, neighbour):
    with pytest.raises(UniqueViolationError, match="uq_memberships_admin"):
        await owner_connection.execute(
            "UPDATE memberships SET role = 'admin' WHERE user_id = $1", neighbour.id
        )


@pytest.mark.parametrize("status", ["scheduled", "open"])
async def test_space_has_one_live_window(owner_connection, window, status):
    row = await fetch_row(owner_connection, "share_windows", id=window["id"])
    interval = build_interval_columns("18:00", "20:00")

    with pytest.raises(UniqueViolationError, match="uq_share_windows_live"):
        await copy_row(owner_connection, "share_windows", row, status=status, **interval)


@pytest.mark.parametrize("status", ["ended", "cancelled"])
async def test_closed_window_coexists_with_the_live_one(owner_connection, window, status):
    row = await fetch_row(owner_connection, "share_windows", id=window["id"])

    assert await copy_row(owner_connection, "share_windows", row, status=status) == "INSERT 0 1"


async def test_active_reservations_cannot_overlap(owner_connection, reservation_row):
    interval = build_interval_columns("11:45", "14:00")

    with pytest.raises(ExclusionViolationError, match="ex_reservations_active_overlap"):
        await copy_row(owner_connection, "reservations", reservation_row, **interval)


async def test_adjacent_reservations_coexist(owner_connection, reservation_row):
    interval = build_interval_columns("12:00", "14:00")

    command_tag = await copy_row(owner_connection, "reservations", reservation_row, **interval)

    assert command_tag == "INSERT 0 1"


@pytest.mark.parametrize("status", ["cancelled", "completed", "voided"])
async def test_inactive_reservation_can_overlap(owner_connection, reservation_row, status):
    command_tag = await copy_row(owner_connection, "reservations", reservation_row, status=status)

    assert command_tag == "INSERT 0 1"


@pytest.mark.usefixtures("own_building")
@pytest.mark.parametrize("table_name", ["share_windows", "reservations", "space_requests"])
async def test_interval_cannot_be_empty(owner_connection, table_name):
    with pytest.raises(CheckViolationError, match=f"ck_{table_name}_interval"):
        await owner_connection.execute(f"UPDATE {table_name} SET end_at = start_at")


@pytest.mark.parametrize("weekdays", [[], [0], [1, 8]])
async def test_recurrence_rule_needs_iso_weekdays(owner_connection, owner, space, weekdays):
    await create_recurrence_rule(owner, space)

    with pytest.raises(CheckViolationError, match="ck_recurrence_rules_weekdays"):
        await owner_connection.execute("UPDATE recurrence_rules SET weekdays = $1", weekdays)


@pytest.mark.usefixtures("foreign_building")
@pytest.mark.parametrize(
    "table_name",
    ["recurrence_rules", "share_windows", "reservations", "space_requests", "notifications"],
)
async def test_row_has_the_building_of_its_parent(owner_connection, building, table_name):
    with pytest.raises(ForeignKeyViolationError, match="_building_id"):
        await owner_connection.execute(f"UPDATE {table_name} SET building_id = $1", building["id"])


async def test_reservation_has_the_space_of_its_window(owner_connection, own_building):
    row = await fetch_row(owner_connection, "reservations", id=own_building.reservation_id)

    with pytest.raises(ForeignKeyViolationError, match="window_id_space_id_building_id"):
        await copy_row(owner_connection, "reservations", row, space_id=own_building.idle_space_id)
