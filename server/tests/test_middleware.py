from datetime import datetime

import pytest

from tests.support.responses import get_error

MAX_BODY_BYTES = 64 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}
VALID_BODY = b'{"email": "ana@example.com"}'


async def test_body_of_64_kib_is_accepted(client):
    content = VALID_BODY.ljust(MAX_BODY_BYTES)

    response = await client.post("/auth/forgot", content=content, headers=JSON_HEADERS)

    assert response.status_code == 204


async def test_body_over_64_kib_is_refused(client):
    content = VALID_BODY.ljust(MAX_BODY_BYTES + 1)

    response = await client.post("/auth/forgot", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


async def test_chunked_body_is_not_read_past_the_limit(client):
    chunk_count = 0

    async def generate_chunks():
        nonlocal chunk_count
        while chunk_count < 1000:
            chunk_count += 1
            yield b" " * 1024

    response = await client.post("/auth/forgot", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")
    assert chunk_count == 65


@pytest.mark.parametrize("path", ["/health", "/me"])
async def test_response_forbids_caching(client, path):
    response = await client.get(path)

    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("path", ["/health", "/me"])
async def test_response_has_the_server_time(client, clock, path):
    response = await client.get(path)

    assert datetime.fromisoformat(response.headers["X-Server-Time"]) == clock()
