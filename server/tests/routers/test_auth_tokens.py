from datetime import timedelta

import jwt
import pytest

from tests.support.accounts import fetch_profile, log_in, log_out, refresh_tokens
from tests.support.responses import get_error

INVALID_TOKEN = (401, "invalid_token")
ONE_SECOND = timedelta(seconds=1)


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


async def test_access_token_tells_the_app_its_user_and_expiry(clock, admin):
    profile = await admin.fetch_json("GET", "/me")

    claims = read_claims(admin.tokens["accessToken"])

    assert claims["sub"] == profile["id"]
    assert claims["exp"] == (clock() + timedelta(minutes=15)).timestamp()


async def test_access_token_lasts_15_minutes(client, clock, admin):
    clock.advance_time(timedelta(minutes=15) - ONE_SECOND)
    before_expiry = await fetch_profile(client, admin.tokens["accessToken"])
    clock.advance_time(ONE_SECOND)
    at_expiry = await fetch_profile(client, admin.tokens["accessToken"])

    assert before_expiry.status_code == 200
    assert get_error(at_expiry) == INVALID_TOKEN


async def test_refresh_replaces_an_expired_access_token(client, clock, admin):
    clock.advance_time(timedelta(days=1))

    tokens = (await refresh_tokens(client, admin.tokens)).json()

    assert (await fetch_profile(client, tokens["accessToken"])).json()["id"] == admin.id


async def test_refresh_can_be_retried_with_the_same_token(client, admin):
    await refresh_tokens(client, admin.tokens)

    assert (await refresh_tokens(client, admin.tokens)).status_code == 200


async def test_auth_session_expires_after_90_days_without_a_refresh(client, clock, admin):
    clock.advance_time(timedelta(days=90))

    assert get_error(await refresh_tokens(client, admin.tokens)) == INVALID_TOKEN


async def test_refresh_extends_the_auth_session_by_90_days(client, clock, admin):
    clock.advance_time(timedelta(days=90) - ONE_SECOND)
    tokens = (await refresh_tokens(client, admin.tokens)).json()

    clock.advance_time(timedelta(days=90) - ONE_SECOND)

    assert (await refresh_tokens(client, tokens)).status_code == 200


async def test_access_token_is_refused_as_a_refresh_token(client, admin):
    response = await refresh_tokens(client, {"refreshToken": admin.tokens["accessToken"]})

    assert get_error(response) == INVALID_TOKEN


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
async def test_token_without_the_servers_signature_is_refused(client, admin, key, algorithm):
    tokens = {
        name: jwt.encode(read_claims(token), key, algorithm) for name, token in admin.tokens.items()
    }

    assert get_error(await fetch_profile(client, tokens["accessToken"])) == INVALID_TOKEN
    assert get_error(await refresh_tokens(client, tokens)) == INVALID_TOKEN


@pytest.mark.parametrize("header", [b"", b"Bearer", b"Bearer a.b.c", b"Bearer \xff", b"Basic YQ=="])
async def test_malformed_authorization_header_gets_a_bearer_challenge(client, header):
    response = await client.get("/me", headers={"Authorization": header})

    assert get_error(response) == INVALID_TOKEN
    assert response.headers["WWW-Authenticate"] == "Bearer"


async def test_logout_revokes_both_tokens_at_once(client, admin):
    response = await log_out(client, admin.tokens)

    assert response.status_code == 204
    assert get_error(await fetch_profile(client, admin.tokens["accessToken"])) == INVALID_TOKEN
    assert get_error(await refresh_tokens(client, admin.tokens)) == INVALID_TOKEN


async def test_logout_revokes_tokens_issued_before_a_refresh(client, clock, admin):
    clock.advance_time(ONE_SECOND)
    refreshed_tokens = (await refresh_tokens(client, admin.tokens)).json()

    await log_out(client, refreshed_tokens)

    assert get_error(await fetch_profile(client, admin.tokens["accessToken"])) == INVALID_TOKEN
    assert get_error(await refresh_tokens(client, admin.tokens)) == INVALID_TOKEN


async def test_logout_keeps_other_auth_sessions(client, admin):
    other_tokens = (await log_in(client, admin.email)).json()

    await log_out(client, admin.tokens)

    assert (await fetch_profile(client, other_tokens["accessToken"])).status_code == 200


async def test_logout_can_be_retried(client, admin):
    await log_out(client, admin.tokens)

    assert (await log_out(client, admin.tokens)).status_code == 204
