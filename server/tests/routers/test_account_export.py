import pytest

from tests.support.factories import create_user
from tests.support.populated_building import create_populated_building


@pytest.fixture
async def populated_building(app, client):
    return await create_populated_building(app, client, "Lipa")


def list_values(items, field):
    return sorted(item[field] for item in items)


async def test_export_of_a_new_user_holds_only_the_profile(client):
    user = await create_user(client)

    export = await user.fetch_json("GET", "/me/export")

    assert export == {
        "exportedAt": "2027-01-13T09:00:00Z",
        "user": await user.fetch_json("GET", "/me"),
        "buildingName": None,
        "membership": None,
        "spaces": [],
        "recurrenceRules": [],
        "windows": [],
        "reservations": [],
        "spaceRequests": [],
        "notifications": [],
        "devices": [],
    }


async def test_export_holds_each_kind_of_own_row(populated_building):
    admin = populated_building.admin

    export = await admin.fetch_json("GET", "/me/export")

    assert (export["buildingName"], export["membership"]["role"]) == ("Lipa", "admin")
    assert list_values(export["spaces"], "label") == ["Lipa idle", "Lipa recurring", "Lipa shared"]
    assert list_values(export["recurrenceRules"], "weekdays") == [[6]]
    assert list_values(export["windows"], "status") == ["open", "scheduled"]
    assert list_values(export["reservations"], "spaceLabel") == ["Lipa garage", "Lipa yard"]
    assert list_values(export["spaceRequests"], "id") == [populated_building.space_request_id]
    assert "reservation_voided" in list_values(export["notifications"], "kind")
    assert list_values(export["devices"], "deviceId") == ["phone-1"]


async def test_export_omits_the_rows_of_neighbours(populated_building):
    neighbour = populated_building.neighbour

    export = await neighbour.fetch_json("GET", "/me/export")

    assert list_values(export["spaces"], "label") == ["Lipa garage", "Lipa yard"]
    assert list_values(export["windows"], "ownerId") == [neighbour.id] * 2
    assert list_values(export["reservations"], "userId") == [neighbour.id]
    assert export["recurrenceRules"] == export["spaceRequests"] == []


async def test_export_names_no_neighbour(populated_building):
    neighbour = populated_building.neighbour

    export = await populated_building.admin.fetch_json("GET", "/me/export")

    for value in (neighbour.id, neighbour.email, "Lipa neighbour"):
        assert value not in str(export)


async def test_export_holds_no_credential(populated_building):
    export = await populated_building.admin.fetch_json("GET", "/me/export")

    for value in ("$argon2", "push token", populated_building.invite_code):
        assert value not in str(export)


async def test_export_marks_a_deleted_space(owner, space):
    await owner.fetch_json("DELETE", f"/spaces/{space['id']}")

    export = await owner.fetch_json("GET", "/me/export")

    assert list_values(export["spaces"], "deletedAt") == ["2027-01-13T09:00:00Z"]
