import asyncio
from datetime import timedelta

import pytest

from tests.support.accounts import (
    NEW_PASSWORD,
    deliver_mail,
    fetch_profile,
    fetch_reset_code,
    log_in,
    refresh_tokens,
    request_password_reset,
    reset_password,
)
from tests.support.factories import PASSWORD
from tests.support.responses import get_error
from tests.support.table_dumps import find_tables_containing

INVALID_RESET_CODE = (422, "invalid_reset_code")
WRONG_CODE = "1234567"


@pytest.fixture
async def reset_code(app, client, admin):
    return await fetch_reset_code(app, client, admin.email)


async def test_code_is_mailed_to_the_registered_address(app, client, admin):
    await request_password_reset(client, f" {admin.email.upper()} ")

    assert [message["To"] for message in await deliver_mail(app)] == [admin.email]


async def test_unknown_address_gets_no_mail(app, client):
    await request_password_reset(client, "nobody@example.com")

    assert await deliver_mail(app) == []


async def test_request_answers_alike_for_known_and_unknown_addresses(client, admin):
    known = await request_password_reset(client, admin.email)
    unknown = await request_password_reset(client, "nobody@example.com")

    assert known.status_code == unknown.status_code == 204
    assert known.headers == unknown.headers


@pytest.mark.usefixtures("reset_code")
async def test_wrong_code_answers_alike_for_known_and_unknown_addresses(client, admin):
    known = await reset_password(client, admin.email, WRONG_CODE)
    unknown = await reset_password(client, "nobody@example.com", WRONG_CODE)

    assert known.json()["fieldErrors"] == {"resetCode": "invalid_reset_code"}
    assert (known.status_code, known.text) == (unknown.status_code, unknown.text)


@pytest.mark.usefixtures("reset_code")
async def test_wrong_code_keeps_the_password_and_the_auth_session(client, admin):
    await reset_password(client, admin.email, WRONG_CODE)

    assert (await log_in(client, admin.email, PASSWORD)).status_code == 200
    assert (await fetch_profile(client, admin.tokens["accessToken"])).status_code == 200


async def test_reset_replaces_the_password(client, admin, reset_code):
    response = await reset_password(client, admin.email, reset_code)

    assert response.status_code == 204
    assert (await log_in(client, admin.email, NEW_PASSWORD)).status_code == 200
    assert (await log_in(client, admin.email, PASSWORD)).status_code == 401


@pytest.mark.parametrize("separator", [" ", "-"])
async def test_code_can_be_typed_in_groups(client, admin, reset_code, separator):
    typed_code = f" {reset_code[:4]}{separator}{reset_code[4:]}\n"

    assert (await reset_password(client, admin.email.upper(), typed_code)).status_code == 204


async def test_code_works_once(client, admin, reset_code):
    await reset_password(client, admin.email, reset_code)

    response = await reset_password(client, admin.email, reset_code, "a third password")

    assert get_error(response) == INVALID_RESET_CODE


async def test_code_works_once_for_parallel_requests(client, admin, reset_code):
    responses = await asyncio.gather(
        *(reset_password(client, admin.email, reset_code) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [204, 422, 422]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(1799, 204), (1800, 422)])
async def test_code_lasts_30_minutes(
    client, clock, admin, reset_code, elapsed_seconds, expected_status
):
    clock.advance_time(timedelta(seconds=elapsed_seconds))

    assert (await reset_password(client, admin.email, reset_code)).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 422)])
async def test_code_allows_5_attempts(client, admin, reset_code, failure_count, expected_status):
    await asyncio.gather(
        *(reset_password(client, admin.email, WRONG_CODE) for _ in range(failure_count))
    )

    assert (await reset_password(client, admin.email, reset_code)).status_code == expected_status


async def test_invalid_new_password_uses_no_attempt(client, admin, reset_code):
    refusals = [await reset_password(client, admin.email, reset_code, "short") for _ in range(5)]

    response = await reset_password(client, admin.email, reset_code)

    assert refusals[0].json()["fieldErrors"] == {"password": "string_too_short"}
    assert response.status_code == 204


async def test_new_code_invalidates_the_previous_one(client, admin, reset_code):
    await request_password_reset(client, admin.email)

    assert get_error(await reset_password(client, admin.email, reset_code)) == INVALID_RESET_CODE


@pytest.mark.usefixtures("reset_code")
async def test_new_code_has_its_own_attempts_and_lifetime(app, client, clock, admin):
    for _ in range(5):
        await reset_password(client, admin.email, WRONG_CODE)
    clock.advance_time(timedelta(minutes=30))

    new_code = await fetch_reset_code(app, client, admin.email)

    assert (await reset_password(client, admin.email, new_code)).status_code == 204


async def test_code_does_not_work_for_another_account(client, neighbour, reset_code):
    await request_password_reset(client, neighbour.email)

    response = await reset_password(client, neighbour.email, reset_code)

    assert get_error(response) == INVALID_RESET_CODE


async def test_reset_ends_every_auth_session_of_the_user(client, admin, neighbour, reset_code):
    second_tokens = (await log_in(client, admin.email)).json()

    await reset_password(client, admin.email, reset_code)

    for tokens in (admin.tokens, second_tokens):
        assert (await fetch_profile(client, tokens["accessToken"])).status_code == 401
        assert (await refresh_tokens(client, tokens)).status_code == 401
    assert (await refresh_tokens(client, neighbour.tokens)).status_code == 200


async def test_reset_ends_the_device_registrations_of_the_user(
    client, owner_connection, admin, neighbour, reset_code
):
    for user in (admin, neighbour):
        await user.fetch_json("PUT", "/devices/phone-1", {"platform": "ios"})

    await reset_password(client, admin.email, reset_code)

    rows = await owner_connection.fetch("SELECT user_id::text FROM device_registrations")
    assert [row["user_id"] for row in rows] == [neighbour.id]


async def test_mailed_code_is_not_stored_in_clear_text(owner_connection, reset_code):
    assert await find_tables_containing(owner_connection, reset_code) == set()
