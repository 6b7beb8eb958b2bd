"""Outsiders call every route with a building's ids and e-mail addresses, but no credential."""

from dataclasses import replace
from uuid import uuid4

import pytest

from tests.support.factories import (
    create_building,
    create_reservation,
    create_space,
    create_space_request,
    create_user,
)
from tests.support.responses import get_error
from tests.support.route_catalog import OPERATIONS, build_valid_arguments, call_route
from tests.support.table_dumps import dump_tables, find_rows_containing
from tests.support.times import build_period

CALLER_KINDS = ("anonymous", "no building", "other building")
# The status for each of CALLER_KINDS. A route that succeeds acts on the caller's own data.
EXPECTED_STATUSES = {
    "GET /health": (200, 200, 200),
    "POST /auth/signup": (201, 201, 201),
    "POST /auth/login": (401, 401, 401),
    "POST /auth/refresh": (401, 401, 401),
    "POST /auth/logout": (401, 401, 401),
    "POST /auth/forgot": (204, 204, 204),
    "POST /auth/reset": (422, 422, 422),
    "GET /me": (401, 200, 200),
    "PATCH /me": (401, 200, 200),
    "DELETE /me": (401, 204, 204),
    "GET /me/export": (401, 200, 200),
    "PUT /devices/{deviceId}": (401, 200, 200),
    "DELETE /devices/{deviceId}": (401, 204, 204),
    "GET /notifications": (401, 200, 200),
    "POST /notifications/read": (401, 204, 204),
    "POST /notifications/{id}/dismiss": (401, 403, 403),
    "POST /buildings": (401, 403, 409),
    "POST /buildings/join": (401, 404, 409),
    "GET /buildings/{id}": (401, 403, 403),
    "PATCH /buildings/{id}": (401, 403, 403),
    "POST /buildings/{id}/code/regenerate": (401, 403, 403),
    "GET /buildings/{id}/members": (401, 403, 403),
    "DELETE /buildings/{id}/members/{userId}": (401, 403, 403),
    "PUT /buildings/{id}/admin": (401, 403, 403),
    "GET /spaces": (401, 403, 200),
    "POST /spaces": (401, 403, 201),
    "PATCH /spaces/{id}": (401, 403, 403),
    "DELETE /spaces/{id}": (401, 403, 403),
    "GET /spaces/{id}/reservations": (401, 403, 403),
    "PUT /spaces/{id}/recurrence-rule": (401, 403, 403),
    "POST /spaces/{id}/recurrence-rule/skip": (401, 403, 403),
    "DELETE /spaces/{id}/recurrence-rule": (401, 403, 403),
    "GET /windows": (401, 403, 200),
    "POST /windows": (401, 403, 403),
    "PATCH /windows/{id}": (401, 403, 403),
    "POST /windows/{id}/end": (401, 403, 403),
    "GET /reservations": (401, 403, 200),
    "POST /reservations": (401, 403, 403),
    "PATCH /reservations/{id}": (401, 403, 403),
    "POST /reservations/{id}/complete": (401, 403, 403),
    "DELETE /reservations/{id}": (401, 403, 403),
    "GET /space-requests": (401, 403, 200),
    "POST /space-requests": (401, 403, 201),
    "DELETE /space-requests/{id}": (401, 403, 403),
}
CREDENTIAL_FIELDS = {"password", "refreshToken", "resetCode", "inviteCode"}
# Anyone who knows an address can start a reset, which changes only these tables.
PASSWORD_RESET_TABLES = {"password_resets", "outgoing_mail"}


def replace_credentials(arguments):
    if arguments.body is None:
        return arguments
    guesses = dict.fromkeys(CREDENTIAL_FIELDS & arguments.body.keys(), "incorrect")
    return replace(arguments, body={**arguments.body, **guesses})


async def create_access_token(client, caller_kind):
    if caller_kind == "anonymous":
        return None
    user = await create_user(client)
    if caller_kind == "other building":
        await create_building(user)
    return user.tokens["accessToken"]


async def call_every_route(client, building, caller_kind):
    """Use a new caller for each route, because some routes change or delete the caller."""
    arguments = build_valid_arguments(building)
    return {
        route: await call_route(
            client,
            route,
            replace_credentials(arguments[route]),
            await create_access_token(client, caller_kind),
        )
        for route in OPERATIONS
    }


def list_leaked_values(response, building):
    """Return the building's values that `response` holds and its request did not."""
    users = (building.admin, building.neighbour)
    private_values = [
        "Foreign house",
        *(value for value in vars(building).values() if isinstance(value, str)),
        *(value for user in users for value in (user.id, user.email)),
    ]
    request_text = f"{response.request.url} {response.request.content.decode()}"
    return [
        value for value in private_values if value in response.text and value not in request_text
    ]


async def dump_building_rows(connection, building):
    ids = (building.id, building.admin.id, building.neighbour.id)
    rows = await find_rows_containing(connection, *ids)
    return {(name, text) for name, text in rows if name not in PASSWORD_RESET_TABLES}


async def test_every_route_in_the_openapi_file_is_covered(foreign_building):
    assert EXPECTED_STATUSES.keys() == OPERATIONS.keys()
    assert build_valid_arguments(foreign_building).keys() == OPERATIONS.keys()


@pytest.mark.parametrize("route", OPERATIONS)
async def test_same_request_succeeds_for_the_admin_of_the_building(client, own_building, route):
    arguments = build_valid_arguments(own_building)[route]

    response = await call_route(client, route, arguments, own_building.admin.tokens["accessToken"])

    assert response.is_success, response.text


@pytest.mark.parametrize("caller_kind", CALLER_KINDS)
async def test_outsider_is_refused_by_every_building_route(client, foreign_building, caller_kind):
    responses = await call_every_route(client, foreign_building, caller_kind)

    index = CALLER_KINDS.index(caller_kind)
    assert {route: response.status_code for route, response in responses.items()} == {
        route: statuses[index] for route, statuses in EXPECTED_STATUSES.items()
    }


@pytest.mark.parametrize("caller_kind", CALLER_KINDS)
async def test_outsider_reads_nothing_of_a_building(client, foreign_building, caller_kind):
    responses = await call_every_route(client, foreign_building, caller_kind)

    for route, response in responses.items():
        assert list_leaked_values(response, foreign_building) == [], route


@pytest.mark.parametrize("caller_kind", CALLER_KINDS)
async def test_outsider_changes_nothing_of_a_building(
    client, owner_connection, foreign_building, caller_kind
):
    initial_rows = await dump_building_rows(owner_connection, foreign_building)

    await call_every_route(client, foreign_building, caller_kind)

    assert await dump_building_rows(owner_connection, foreign_building) == initial_rows


async def test_leak_check_finds_the_values_that_a_member_reads(foreign_building):
    response = await foreign_building.neighbour.send_request("GET", "/windows")

    leaked_values = list_leaked_values(response, foreign_building)

    assert {"Foreign house", foreign_building.id, foreign_building.window_id} <= set(leaked_values)


async def test_foreign_id_and_unknown_id_get_the_same_answer(admin, foreign_building):
    foreign_id, unknown_id = foreign_building.idle_space_id, str(uuid4())

    foreign = await admin.send_request("DELETE", f"/spaces/{foreign_id}")
    unknown = await admin.send_request("DELETE", f"/spaces/{unknown_id}")

    assert get_error(foreign) == (403, "forbidden")
    assert foreign.text.replace(foreign_id, unknown_id) == unknown.text


async def test_client_id_of_a_foreign_row_is_refused(
    owner_connection, neighbour, window, foreign_building
):
    space = await create_space(neighbour, "P-4")
    body = {"label": "P-5", "spaceId": space["id"], "windowId": window["id"]}
    foreign_ids = {
        "/spaces": foreign_building.idle_space_id,
        "/windows": foreign_building.window_id,
        "/reservations": foreign_building.reservation_id,
        "/space-requests": foreign_building.space_request_id,
    }
    initial_rows = await dump_tables(owner_connection)

    for path, foreign_id in foreign_ids.items():
        response = await neighbour.send_request(
            "POST", path, {"id": foreign_id, **body, **build_period("14:00", "16:00")}
        )
        assert get_error(response) == (403, "forbidden"), path

    assert await dump_tables(owner_connection) == initial_rows


async def test_client_id_of_a_neighbours_row_is_refused(admin, neighbour, space, window):
    own_space = await create_space(neighbour, "P-4")
    body = {"label": "P-5", "spaceId": own_space["id"], "windowId": window["id"]}
    existing_rows = {
        "/spaces": space,
        "/windows": window,
        "/reservations": await create_reservation(admin, window),
        "/space-requests": await create_space_request(admin),
    }

    for path, row in existing_rows.items():
        response = await neighbour.send_request(
            "POST", path, {"id": row["id"], **body, **build_period("14:00", "16:00")}
        )
        assert get_error(response) == (403, "forbidden"), path
