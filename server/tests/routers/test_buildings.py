import re
from uuid import uuid4

import pytest

from nextbay.services.buildings import generate_invite_code
from tests.support.factories import create_building, create_user
from tests.support.responses import get_error

BUILDING_BODY = {"name": "Lipa 12", "streetLabel": "Lipova ulica 12", "timeZone": "Europe/Berlin"}
INVITE_CODE_PATTERN = re.compile("[A-Z2-9]{8}")


@pytest.fixture
async def user(client):
    return await create_user(client)


async def test_registering_makes_the_caller_the_admin(user):
    response = await user.send_request("POST", "/buildings", BUILDING_BODY)

    building = response.json()
    assert response.status_code == 201
    assert building.items() >= {**BUILDING_BODY, "adminId": user.id}.items()
    assert (await user.fetch_json("GET", "/me"))["buildingId"] == building["id"]


async def test_building_gets_an_8_character_invite_code(building):
    assert INVITE_CODE_PATTERN.fullmatch(building["inviteCode"])


def test_invite_codes_use_a_to_z_and_2_to_9():
    characters = set("".join(generate_invite_code() for _ in range(500)))

    assert characters == set("ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789")


async def test_buildings_with_the_same_name_are_separate(user, building):
    second_building = await create_building(user, building["name"])

    assert second_building["id"] != building["id"]
    assert second_building["inviteCode"] != building["inviteCode"]


@pytest.mark.parametrize("time_zone", ["Asia/Calcutta", "Europe/Kiev", "Etc/GMT+1", "GMT", "UTC"])
async def test_time_zone_names_that_phones_report_are_accepted(user, time_zone):
    building = await user.fetch_json("POST", "/buildings", {**BUILDING_BODY, "timeZone": time_zone})

    assert (await user.fetch_json("GET", f"/buildings/{building['id']}"))["timeZone"] == time_zone


async def test_retried_registration_returns_the_same_building(user):
    body = {**BUILDING_BODY, "id": uuid4()}
    building = await user.fetch_json("POST", "/buildings", body)

    assert await user.fetch_json("POST", "/buildings", body) == building


async def test_member_cannot_register_a_second_building(neighbour):
    response = await neighbour.send_request("POST", "/buildings", BUILDING_BODY)

    assert get_error(response) == (409, "already_member")


async def test_every_member_reads_the_building_with_its_code(neighbour, building):
    assert await neighbour.fetch_json("GET", f"/buildings/{building['id']}") == building


@pytest.mark.parametrize(
    "changes", [{"name": "Lipa 14"}, {"streetLabel": "Lipova 14"}, {"timeZone": "Europe/Lisbon"}]
)
async def test_admin_changes_only_the_given_fields(admin, neighbour, building, changes):
    path = f"/buildings/{building['id']}"

    updated_building = await admin.fetch_json("PATCH", path, changes)

    assert updated_building == {**building, **changes}
    assert await neighbour.fetch_json("GET", path) == updated_building


async def test_update_ignores_the_code_and_the_admin(admin, neighbour, building):
    changes = {"inviteCode": "AAAAAAAA", "adminId": neighbour.id}

    assert await admin.fetch_json("PATCH", f"/buildings/{building['id']}", changes) == building


async def test_member_cannot_edit_the_building(neighbour, building):
    response = await neighbour.send_request("PATCH", f"/buildings/{building['id']}", {"name": "X"})

    assert get_error(response) == (403, "admin_required")


async def test_regenerating_replaces_the_code(user, admin, building):
    updated = await admin.fetch_json("POST", f"/buildings/{building['id']}/code/regenerate")

    responses = [
        await user.send_request("POST", "/buildings/join", {"inviteCode": invite_code})
        for invite_code in (building["inviteCode"], updated["inviteCode"])
    ]
    assert [response.status_code for response in responses] == [404, 200]


async def test_members_keep_access_after_regenerating(admin, neighbour, building):
    updated = await admin.fetch_json("POST", f"/buildings/{building['id']}/code/regenerate")

    assert await neighbour.fetch_json("GET", f"/buildings/{building['id']}") == updated


async def test_member_cannot_regenerate_the_code(neighbour, building):
    response = await neighbour.send_request("POST", f"/buildings/{building['id']}/code/regenerate")

    assert get_error(response) == (403, "admin_required")
