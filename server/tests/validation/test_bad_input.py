"""Each test makes one part of a valid request invalid, on every route that has that part."""

from dataclasses import replace

import pytest

from tests.support.responses import get_error
from tests.support.route_catalog import OPERATIONS, call_route, list_body_fields, list_parameters
from tests.support.table_dumps import dump_tables

BODY_FIELDS = [(route, field) for route in OPERATIONS for field in list_body_fields(route)]
ROUTES_WITH_BODY = [route for route in OPERATIONS if list_body_fields(route)]
ALL_FIELDS = {field for _, field in BODY_FIELDS}
TIMESTAMP_FIELDS = {"startAt", "endAt"}
ID_FIELDS = {"id", "spaceId", "windowId", "userId"}

INVALID_VALUES = {
    "NUL": (ALL_FIELDS, "ana\0@example.com"),
    "short text with NUL": (ALL_FIELDS, "a\0"),
    "lone high surrogate": (ALL_FIELDS, "abcd\ud83defg"),
    "lone low surrogate": (ALL_FIELDS, "abcd\ude97efg"),
    "CRLF": (ALL_FIELDS, "a\r\nBcc: b"),
    "line feed": (ALL_FIELDS, "abcd\nefg"),
    "next line": (ALL_FIELDS, "abcd\x85efg"),
    "line separator": (ALL_FIELDS, "abcd\u2028efg"),
    "overlong text": (ALL_FIELDS, "a" * 5000),
    "object": (ALL_FIELDS, {"key": "value"}),
    "nested array": (ALL_FIELDS, [[[]]]),
    "huge integer": (ALL_FIELDS, 10**30),
    "NaN": (ALL_FIELDS, float("nan")),
    "time without an offset": (TIMESTAMP_FIELDS, "2027-01-13T15:00:00"),
    "date without a time": (TIMESTAMP_FIELDS, "2027-01-14"),
    "year 9999": (TIMESTAMP_FIELDS, "9999-12-31T23:59:59-14:00"),
    "year 1": (TIMESTAMP_FIELDS, "0001-01-01T00:00:00+14:00"),
    "30 February": (TIMESTAMP_FIELDS, "2027-02-30T15:00:00Z"),
    "date in year 9999": ({"occurrenceDate"}, "9999-12-31"),
    "hour 25": ({"startTime", "endTime"}, "25:00"),
    "wall-clock time with an offset": ({"startTime", "endTime"}, "08:00+01:00"),
    "malformed id": (ID_FIELDS, "not-a-uuid"),
    "malformed id in a list": ({"confirmedReservationIds"}, ["not-a-uuid"]),
    "unknown time zone": ({"timeZone"}, "Europe/Atlantis"),
    "time zone directory": ({"timeZone"}, "Europe"),
    "time zone path": ({"timeZone"}, "Europe/../UTC"),
    "offset as a time zone": ({"timeZone"}, "+01:00"),
    "unknown platform": ({"platform"}, "web"),
    "address without a domain": ({"email"}, "ana@"),
    "address with a name": ({"email"}, "Ana <ana@example.com>"),
    "two addresses": ({"email"}, "ana@example.com, ben@example.com"),
    "address with an encoded word": ({"email"}, "=?utf-8?q?a=0Ab?=@example.com"),
}
MALFORMED_BODIES = {
    "truncated JSON": b'{"label": "P',
    "trailing text": b"{} x",
    "form encoding": b"label=P-3",
    "invalid UTF-8": b'{"label": "\xc3\x28"}',
    "deep arrays": b"[" * 30_000 + b"]" * 30_000,
    "deep objects": b'{"a":' * 12_000,
    "integer with 5000 digits": b"1" * 5000,
    "array": b"[]",
    "string": b'"text"',
}


def get_field_errors(response):
    return response.status_code, list(response.json().get("fieldErrors", {}))


@pytest.mark.parametrize(("fields", "value"), INVALID_VALUES.values(), ids=INVALID_VALUES)
async def test_invalid_body_field_is_named_and_changes_nothing(
    client, owner_connection, valid_arguments, access_token, fields, value
):
    targets = [(route, field) for route, field in BODY_FIELDS if field in fields]
    initial_rows = await dump_tables(owner_connection)

    for route, field in targets:
        body = {**valid_arguments[route].body, field: value}
        arguments = replace(valid_arguments[route], body=body)
        response = await call_route(client, route, arguments, access_token)
        assert get_field_errors(response) == (422, [field]), route

    assert {field for _, field in targets} == fields
    assert await dump_tables(owner_connection) == initial_rows


@pytest.mark.parametrize("location", ["path", "query"])
@pytest.mark.parametrize("value", ["not valid", "\0", "a\n", "🚗", "9" * 200])
async def test_invalid_url_parameter_is_named_and_changes_nothing(
    client, owner_connection, valid_arguments, access_token, location, value
):
    targets = [(route, name) for route in OPERATIONS for name in list_parameters(route, location)]
    initial_rows = await dump_tables(owner_connection)

    for route, name in targets:
        parameters = {**getattr(valid_arguments[route], location), name: value}
        arguments = replace(valid_arguments[route], **{location: parameters})
        response = await call_route(client, route, arguments, access_token)
        assert get_field_errors(response) == (422, [name]), route

    assert targets != []
    assert await dump_tables(owner_connection) == initial_rows


@pytest.mark.parametrize("content", MALFORMED_BODIES.values(), ids=MALFORMED_BODIES)
async def test_malformed_body_is_refused_and_changes_nothing(
    client, owner_connection, valid_arguments, access_token, content
):
    initial_rows = await dump_tables(owner_connection)

    for route in ROUTES_WITH_BODY:
        response = await call_route(client, route, valid_arguments[route], access_token, content)
        assert get_error(response) == (422, "validation_failed"), route

    assert await dump_tables(owner_connection) == initial_rows


async def test_refresh_token_is_refused_as_an_access_token_by_every_route(
    client, owner_connection, populated_building, valid_arguments
):
    refresh_token = populated_building.admin.tokens["refreshToken"]
    protected_routes = [route for route in OPERATIONS if "security" in OPERATIONS[route]]
    initial_rows = await dump_tables(owner_connection)

    for route in protected_routes:
        response = await call_route(client, route, valid_arguments[route], refresh_token)
        assert get_error(response) == (401, "invalid_token"), route

    assert protected_routes != []
    assert await dump_tables(owner_connection) == initial_rows


async def test_every_missing_field_is_named(client):
    response = await client.post("/auth/signup", json={})

    assert get_field_errors(response) == (422, ["email", "password", "displayName", "apartment"])


@pytest.mark.parametrize("path", ["/auth/signup", "/auth/login", "/auth/reset"])
@pytest.mark.parametrize(
    "content",
    [
        pytest.param('{"password": "hunter2"}', id="too short"),
        pytest.param('{"password": "' + "hunter2" * 20 + '"}', id="too long"),
        pytest.param('{"password": "hunter2\\u0000"}', id="NUL"),
        pytest.param('{"password": ["hunter2"]}', id="wrong type"),
        pytest.param('{"password": "hunter2hunter2"', id="truncated JSON"),
        pytest.param('[{"password": "hunter2hunter2"}]', id="array"),
        pytest.param(
            '{"email": "a@example.com", "resetCode": "1", "password": "hunter2hunter2"}',
            id="fault in another field",
        ),
    ],
)
async def test_error_does_not_echo_the_password(client, caplog, path, content):
    headers = {"Content-Type": "application/json"}

    response = await client.post(path, content=content, headers=headers)

    assert response.is_client_error
    assert "hunter2" not in response.text + caplog.text
