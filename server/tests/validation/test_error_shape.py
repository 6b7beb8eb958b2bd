import pytest

from tests.support.route_catalog import OPENAPI_DOCUMENT, OPERATIONS

SCHEMAS = OPENAPI_DOCUMENT["components"]["schemas"]
ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}}


def test_openapi_file_describes_the_application(app):
    assert app.openapi() == OPENAPI_DOCUMENT


def test_error_schema_requires_a_code_and_a_message():
    assert SCHEMAS["ErrorResponse"]["required"] == ["code", "message"]


def test_every_route_declares_only_the_error_schema_for_failures():
    for route, operation in OPERATIONS.items():
        error_contents = {
            status: response["content"]
            for status, response in operation["responses"].items()
            if not status.startswith("2")
        }
        assert error_contents == {"4XX": ERROR_CONTENT, "5XX": ERROR_CONTENT}, route


@pytest.mark.parametrize(
    ("route", "body", "expected_status", "expected_code"),
    [
        ("GET /me", None, 401, "invalid_token"),
        ("POST /auth/refresh", {"refreshToken": "x"}, 401, "invalid_token"),
        ("GET /unknown", None, 404, "route_not_found"),
        ("PUT /health", None, 405, "method_not_allowed"),
        ("POST /auth/login", {"email": "a" * 100_000}, 413, "body_too_large"),
        ("POST /auth/login", {}, 422, "validation_failed"),
    ],
)
async def test_error_has_the_declared_shape(client, route, body, expected_status, expected_code):
    response = await client.request(*route.split(), json=body)

    error = response.json()
    assert (response.status_code, error["code"]) == (expected_status, expected_code)
    assert error["code"] in SCHEMAS["ErrorCode"]["enum"]
    assert isinstance(error["message"], str)
    assert error.keys() <= SCHEMAS["ErrorResponse"]["properties"].keys()
