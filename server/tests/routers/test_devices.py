from datetime import timedelta

from tests.support.factories import create_user


async def list_registrations(connection):
    rows = await connection.fetch(
        "SELECT user_id::text, device_id, token FROM device_registrations"
    )
    return {tuple(row) for row in rows}


async def test_user_without_a_building_registers_a_device_without_a_token(client, owner_connection):
    user = await create_user(client)

    await user.fetch_json("PUT", "/devices/phone-1", {"platform": "android", "token": None})

    assert await list_registrations(owner_connection) == {(user.id, "phone-1", None)}


async def test_response_omits_the_push_token(admin):
    device = await admin.fetch_json("PUT", "/devices/phone-1", {"platform": "ios", "token": "abc"})

    assert device == {"deviceId": "phone-1", "platform": "ios", "updatedAt": "2027-01-13T09:00:00Z"}


async def test_repeated_registration_updates_the_row(owner_connection, clock, admin):
    await admin.fetch_json("PUT", "/devices/phone-1", {"platform": "ios", "token": "old"})
    clock.advance_time(timedelta(days=1))

    device = await admin.fetch_json("PUT", "/devices/phone-1", {"platform": "ios", "token": "new"})

    assert device["updatedAt"] == "2027-01-14T09:00:00Z"
    assert await list_registrations(owner_connection) == {(admin.id, "phone-1", "new")}


async def test_registration_without_a_token_clears_the_stored_one(owner_connection, admin):
    await admin.fetch_json("PUT", "/devices/phone-1", {"platform": "ios", "token": "old"})

    await admin.fetch_json("PUT", "/devices/phone-1", {"platform": "ios"})

    assert await list_registrations(owner_connection) == {(admin.id, "phone-1", None)}


async def test_unregistering_removes_only_that_device_of_the_caller(
    owner_connection, admin, neighbour
):
    for user, device_id in [(admin, "phone-1"), (admin, "phone-2"), (neighbour, "phone-1")]:
        await user.fetch_json("PUT", f"/devices/{device_id}", {"platform": "ios"})

    await admin.fetch_json("DELETE", "/devices/phone-1")

    assert await list_registrations(owner_connection) == {
        (admin.id, "phone-2", None),
        (neighbour.id, "phone-1", None),
    }


async def test_unregistering_an_unknown_device_succeeds(admin):
    response = await admin.send_request("DELETE", "/devices/phone-1")

    assert response.status_code == 204
