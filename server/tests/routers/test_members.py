"""The member list, the admin role, and who may end a membership."""

from datetime import timedelta
from unittest.mock import ANY
from uuid import uuid4

import pytest

from tests.support.factories import (
    create_building,
    create_member,
    create_space,
    create_user,
    create_window,
)
from tests.support.responses import get_error
from tests.support.table_dumps import dump_tables, find_tables_containing


@pytest.fixture(params=["unknown", "no building", "other building"])
async def non_member_id(request, client):
    if request.param == "unknown":
        return str(uuid4())
    user = await create_user(client)
    if request.param == "no building":
        return user.id
    return (await create_member(client, await create_building(user))).id


async def list_members(caller, building):
    return await caller.fetch_json("GET", f"/buildings/{building['id']}/members")


async def fetch_roles(caller, building):
    return {member["userId"]: member["role"] for member in await list_members(caller, building)}


async def transfer_admin(caller, building, user_id):
    path = f"/buildings/{building['id']}/admin"
    return await caller.send_request("PUT", path, {"userId": user_id})


async def remove_member(caller, building, user_id, query=""):
    path = f"/buildings/{building['id']}/members/{user_id}{query}"
    return await caller.send_request("DELETE", path)


async def test_members_are_in_natural_apartment_order(client, admin, building):
    for apartment in ("B10", "10", "4B", "b2", "2", "4a", "4"):
        await create_member(client, building, apartment=apartment)

    members = await list_members(admin, building)

    apartments = [member["apartment"] for member in members]
    assert apartments == ["2", "4", "4a", "4B", "9", "10", "b2", "B10"]


async def test_members_of_one_apartment_are_ordered_by_name_ignoring_case(client, admin, building):
    for display_name in ("Zala", "ana"):
        await create_member(client, building, display_name, apartment="9")

    members = await list_members(admin, building)

    assert [member["displayName"] for member in members] == ["ana", "Maja Kovač", "Zala"]


async def test_member_list_holds_no_email_or_toggle(admin, neighbour, building):
    members = await list_members(admin, building)

    assert members[0] == {
        "isSuccessor": ANY,
        "buildingId": building["id"],
        "userId": neighbour.id,
        "role": "member",
        "displayName": "Ben",
        "apartment": "4",
        "joinedAt": "2027-01-13T09:00:00Z",
    }


async def test_transfer_swaps_the_roles(admin, neighbour, building):
    response = await transfer_admin(admin, building, neighbour.id)

    assert response.json()["adminId"] == neighbour.id
    assert await fetch_roles(admin, building) == {admin.id: "member", neighbour.id: "admin"}


async def test_transfer_moves_the_admin_rights_at_once(admin, neighbour, building):
    path = f"/buildings/{building['id']}/code/regenerate"

    await transfer_admin(admin, building, neighbour.id)

    assert get_error(await admin.send_request("POST", path)) == (403, "admin_required")
    assert (await neighbour.send_request("POST", path)).status_code == 200


async def test_transfer_to_oneself_keeps_the_admin(admin, building):
    response = await transfer_admin(admin, building, admin.id)

    assert response.json()["adminId"] == admin.id


async def test_member_cannot_take_the_admin_role(neighbour, building):
    response = await transfer_admin(neighbour, building, neighbour.id)

    assert get_error(response) == (403, "admin_required")


@pytest.mark.parametrize("send_change", [transfer_admin, remove_member])
async def test_admin_cannot_target_a_non_member(
    owner_connection, admin, building, non_member_id, send_change
):
    initial_rows = await dump_tables(owner_connection)

    response = await send_change(admin, building, non_member_id)

    assert get_error(response) == (403, "forbidden")
    assert await dump_tables(owner_connection) == initial_rows


async def test_member_cannot_remove_anyone(admin, owner, neighbour, building):
    for target in (admin, owner):
        response = await remove_member(neighbour, building, target.id)
        assert get_error(response) == (403, "admin_required")


@pytest.mark.parametrize(("query", "expected_status"), [("", 200), ("?regenerateCode=true", 404)])
async def test_removed_member_can_rejoin_unless_the_code_is_regenerated(
    admin, neighbour, building, query, expected_status
):
    removal = await remove_member(admin, building, neighbour.id, query)

    response = await neighbour.send_request(
        "POST", "/buildings/join", {"inviteCode": building["inviteCode"]}
    )

    assert (removal.status_code, response.status_code) == (204, expected_status)


async def test_admin_cannot_leave_while_others_remain(admin, neighbour, building):
    response = await remove_member(admin, building, admin.id)

    assert get_error(response) == (409, "admin_transfer_required")
    assert await fetch_roles(admin, building) == {admin.id: "admin", neighbour.id: "member"}


async def test_admin_leaves_after_a_transfer(admin, neighbour, building):
    await transfer_admin(admin, building, neighbour.id)

    await remove_member(admin, building, admin.id)

    assert await fetch_roles(neighbour, building) == {neighbour.id: "admin"}


async def test_last_members_departure_deletes_the_building_and_keeps_the_account(
    owner_connection, admin, building
):
    await create_window(admin, await create_space(admin))

    await remove_member(admin, building, admin.id)

    assert await find_tables_containing(owner_connection, building["id"]) == set()
    assert (await admin.fetch_json("GET", "/me"))["buildingId"] is None


async def test_member_list_marks_the_longest_standing_member_as_successor(
    client, clock, admin, building
):
    await create_member(client, building, "Earlier", "20")
    clock.advance_time(timedelta(minutes=1))
    await create_member(client, building, "Later", "1")

    members = await admin.fetch_json("GET", f"/buildings/{building['id']}/members")

    assert [member["displayName"] for member in members if member["isSuccessor"]] == ["Earlier"]
