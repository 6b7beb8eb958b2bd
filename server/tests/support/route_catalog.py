"""The routes of openapi.json, and one valid request for each."""

import json
from dataclasses import dataclass, field
from pathlib import Path
from urllib.parse import quote

from tests.support.accounts import NEW_PASSWORD
from tests.support.factories import PASSWORD
from tests.support.populated_building import DEVICE_ID
from tests.support.times import parse_local_time

OPENAPI_PATH = Path(__file__).resolve().parents[2] / "openapi.json"
OPENAPI_DOCUMENT = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


@dataclass(frozen=True)
class Arguments:
    path: dict = field(default_factory=dict)
    body: dict | None = None
    query: dict = field(default_factory=dict)


def list_body_fields(route):
    request_body = OPERATIONS[route].get("requestBody")
    if request_body is None:
        return []
    schema = request_body["content"]["application/json"]["schema"]
    # An optional body is declared as `anyOf` its schema and null.
    schema_name = schema.get("anyOf", [schema])[0]["$ref"].rpartition("/")[2]
    return list(OPENAPI_DOCUMENT["components"]["schemas"][schema_name]["properties"])


def list_parameters(route, location):
    parameters = OPERATIONS[route].get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == location]


async def call_route(client, route, arguments, access_token=None, content=None):
    """Send `arguments` to `route`. `content` replaces the encoded body."""
    method, path_template = route.split()
    path_values = {name: quote(str(value), safe="") for name, value in arguments.path.items()}
    headers = {"Content-Type": "application/json"}
    if access_token:
        headers["Authorization"] = f"Bearer {access_token}"
    if content is None and arguments.body is not None:
        # Unlike the client's encoder, `json.dumps` escapes a lone surrogate.
        content = json.dumps(arguments.body)
    path = path_template.format(**path_values)
    return await client.request(
        method, path, params=arguments.query, content=content, headers=headers
    )


def build_valid_arguments(building):
    """Map each route to arguments that succeed for the admin of a `PopulatedBuilding`."""
    return {
        **build_account_arguments(building),
        **build_building_arguments(building),
        **build_space_arguments(building),
        **build_sharing_arguments(building),
    }


def build_account_arguments(building):
    email = {"email": building.admin.email}
    token = {"refreshToken": building.admin.tokens["refreshToken"]}
    profile = {"displayName": "Renamed", "apartment": "7"}
    return {
        "GET /health": Arguments(),
        "POST /auth/signup": Arguments(
            body={"email": "new@example.com", "password": PASSWORD, **profile}
        ),
        "POST /auth/login": Arguments(body={**email, "password": PASSWORD}),
        "POST /auth/refresh": Arguments(body=token),
        "POST /auth/logout": Arguments(body=token),
        "POST /auth/forgot": Arguments(body=email),
        "POST /auth/reset": Arguments(
            body={**email, "resetCode": building.reset_code, "password": NEW_PASSWORD}
        ),
        "GET /me": Arguments(),
        "PATCH /me": Arguments(body=profile),
        "DELETE /me": Arguments(),
        "GET /me/export": Arguments(),
        "PUT /devices/{deviceId}": Arguments({"deviceId": DEVICE_ID}, {"platform": "android"}),
        "DELETE /devices/{deviceId}": Arguments({"deviceId": DEVICE_ID}),
        "GET /notifications": Arguments(),
        "POST /notifications/read": Arguments(body={"upToId": building.notification_id}),
        "POST /notifications/{id}/dismiss": Arguments({"id": building.notification_id}),
    }


def build_building_arguments(building):
    path = {"id": building.id}
    neighbour = {"userId": building.neighbour.id}
    return {
        "POST /buildings": Arguments(body={"id": building.id, "name": "New", "timeZone": "UTC"}),
        "POST /buildings/join": Arguments(body={"inviteCode": building.invite_code}),
        "GET /buildings/{id}": Arguments(path),
        "PATCH /buildings/{id}": Arguments(path, {"name": "Renamed"}),
        "POST /buildings/{id}/code/regenerate": Arguments(path),
        "GET /buildings/{id}/members": Arguments(path),
        "DELETE /buildings/{id}/members/{userId}": Arguments({**path, **neighbour}),
        "PUT /buildings/{id}/admin": Arguments(path, neighbour),
    }


def build_space_arguments(building):
    idle_space = {"id": building.idle_space_id}
    recurring_space = {"id": building.recurring_space_id}
    return {
        "GET /spaces": Arguments(),
        "POST /spaces": Arguments(body={"label": "New"}),
        "PATCH /spaces/{id}": Arguments(idle_space, {"label": "Renamed"}),
        "DELETE /spaces/{id}": Arguments(idle_space),
        "GET /spaces/{id}/reservations": Arguments({"id": building.shared_space_id}),
        "PUT /spaces/{id}/recurrence-rule": Arguments(
            recurring_space, {"weekdays": [7], "startTime": "09:00", "endTime": "18:00"}
        ),
        "POST /spaces/{id}/recurrence-rule/skip": Arguments(
            recurring_space, {"occurrenceDate": "2027-01-16"}
        ),
        "DELETE /spaces/{id}/recurrence-rule": Arguments(recurring_space),
    }


def build_sharing_arguments(building):
    end = {"endAt": parse_local_time("16:00").isoformat()}
    period = {"startAt": parse_local_time("14:00").isoformat(), **end}
    window = {"id": building.window_id}
    reservation = {"id": building.reservation_id}
    return {
        "GET /windows": Arguments(),
        "POST /windows": Arguments(body={"spaceId": building.idle_space_id, **period}),
        "PATCH /windows/{id}": Arguments(window, end),
        "POST /windows/{id}/end": Arguments(
            window, {"confirmedReservationIds": [building.neighbour_reservation_id]}
        ),
        "GET /reservations": Arguments(),
        "POST /reservations": Arguments(body={"windowId": building.neighbour_window_id, **period}),
        "PATCH /reservations/{id}": Arguments(reservation, end),
        "POST /reservations/{id}/complete": Arguments(reservation),
        "DELETE /reservations/{id}": Arguments(reservation),
        "GET /space-requests": Arguments(),
        "POST /space-requests": Arguments(body=period),
        "DELETE /space-requests/{id}": Arguments({"id": building.space_request_id}),
    }
