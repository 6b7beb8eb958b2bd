import asyncio

import pytest

from tests.support.accounts import fetch_profile, log_in, sign_up
from tests.support.factories import PASSWORD
from tests.support.responses import get_error
from tests.support.table_dumps import find_tables_containing


async def test_signup_signs_in_a_user_with_no_building_and_all_toggles_on(client):
    response = await sign_up(client, "ana@example.com", displayName="Ana", apartment="12")

    profile = (await fetch_profile(client, response.json()["accessToken"])).json()
    assert response.status_code == 201
    assert profile == {
        "id": profile["id"],
        "email": "ana@example.com",
        "displayName": "Ana",
        "apartment": "12",
        "buildingId": None,
        "notifyNewFree": True,
        "notifyMySpace": True,
        "notifySpaceRequests": True,
        "createdAt": "2027-01-13T09:00:00Z",
    }


@pytest.mark.parametrize("email", ["ana@example.com", " Ana@Example.COM "])
async def test_signup_refuses_a_registered_email(client, email):
    await sign_up(client, "ana@example.com")

    response = await sign_up(client, email)

    assert get_error(response) == (409, "email_taken")
    assert response.json()["fieldErrors"] == {"email": "email_taken"}


async def test_refused_signup_keeps_the_existing_password(client, admin):
    await sign_up(client, admin.email, password="another password")

    assert (await log_in(client, admin.email, "another password")).status_code == 401
    assert (await log_in(client, admin.email, PASSWORD)).status_code == 200


async def test_parallel_signups_with_one_email_create_one_account(client):
    responses = await asyncio.gather(*(sign_up(client, "ana@example.com") for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize("character", ["a", " ", "e\u0301", "🚗"])
@pytest.mark.parametrize("length", [8, 128])
async def test_password_of_8_to_128_characters_signs_in(client, character, length):
    await sign_up(client, "ana@example.com", password=character * length)

    response = await log_in(client, "ana@example.com", character * length)

    assert response.status_code == 200


@pytest.mark.parametrize("character", ["a", "e\u0301", "🚗"])
@pytest.mark.parametrize(("length", "reason"), [(7, "string_too_short"), (129, "string_too_long")])
async def test_signup_refuses_a_password_outside_the_limits(client, character, length, reason):
    response = await sign_up(client, password=character * length)

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"password": reason}


async def test_password_is_stored_only_as_an_argon2id_hash(client, owner_connection):
    await sign_up(client)

    assert await find_tables_containing(owner_connection, PASSWORD) == set()
    assert await find_tables_containing(owner_connection, "$argon2id$") == {"password_credentials"}


async def test_login_returns_tokens_of_the_account(client, admin):
    tokens = (await log_in(client, admin.email)).json()

    assert tokens.keys() == {"accessToken", "refreshToken"}
    assert (await fetch_profile(client, tokens["accessToken"])).json()["id"] == admin.id


async def test_login_ignores_case_and_outer_spaces_of_the_email(client):
    await sign_up(client, "Ana.Novak+parking@Example.com")

    response = await log_in(client, " ANA.NOVAK+PARKING@EXAMPLE.COM ")

    assert response.status_code == 200


async def test_login_accepts_either_encoding_of_an_accent(client):
    await sign_up(client, "ana@example.com", password="caf\u00e9 au lait")

    response = await log_in(client, "ana@example.com", "cafe\u0301 au lait")

    assert response.status_code == 200


@pytest.mark.parametrize("password", ["", "short", PASSWORD.upper(), f" {PASSWORD} "])
async def test_login_refuses_a_wrong_password(client, admin, password):
    response = await log_in(client, admin.email, password)

    assert get_error(response) == (401, "invalid_credentials")


async def test_last_character_of_a_long_password_counts(client):
    await sign_up(client, "ana@example.com", password="a" * 128)

    response = await log_in(client, "ana@example.com", "a" * 127 + "b")

    assert get_error(response) == (401, "invalid_credentials")


async def test_failed_login_answers_alike_for_known_and_unknown_emails(client, admin):
    known = await log_in(client, admin.email, "incorrect")
    unknown = await log_in(client, "nobody@example.com", "incorrect")

    assert known.status_code == unknown.status_code == 401
    assert (known.headers, known.text) == (unknown.headers, unknown.text)
