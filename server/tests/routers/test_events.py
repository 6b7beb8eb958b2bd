import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from nextbay.clock import get_system_time
from nextbay.routers import events
from nextbay.services import auth
from tests.support.event_sockets import (
    list_unread_events,
    open_socket,
    receive_event,
    receive_until_closed,
    send_access_token,
    serve_app,
    subscribe_user,
)
from tests.support.factories import PASSWORD, create_building, create_space, create_user
from tests.support.processes import bind_user, run_api_process

INVALIDATE = {"type": "invalidate"}
SOCKET_LIMIT = 3


@pytest.fixture(scope="module")
async def shared_server_url(shared_app):
    async with serve_app(shared_app) as url:
        yield url


@pytest.fixture
def server_url(app, shared_server_url):
    return shared_server_url


@pytest.fixture
def low_socket_limit(monkeypatch):
    limit = replace(auth.UNAUTHENTICATED_SOCKETS, max_attempts=SOCKET_LIMIT)
    monkeypatch.setattr(auth, "UNAUTHENTICATED_SOCKETS", limit)


async def send_refused_token(server_url, access_token):
    async with open_socket(server_url) as socket:
        await send_access_token(socket, access_token)
        return await receive_until_closed(socket)


async def exhaust_socket_limit(server_url):
    for _ in range(SOCKET_LIMIT):
        assert await send_refused_token(server_url, "wrong") == ([], 4401)


async def test_access_token_in_the_first_message_is_answered_with_ready(server_url, admin):
    async with open_socket(server_url) as socket:
        await send_access_token(socket, admin.tokens["accessToken"])

        assert await receive_event(socket) == {"type": "ready"}


@pytest.mark.parametrize(
    "message",
    ["", "text", "[]", "{}", '{"accessToken": 1}', '{"accessToken": "\\ud800"}', b"\x00"],
)
async def test_malformed_first_message_closes_with_4401(server_url, message):
    async with open_socket(server_url) as socket:
        await socket.send(message)

        assert await receive_until_closed(socket) == ([], 4401)


async def test_refresh_token_is_refused(server_url, admin):
    assert await send_refused_token(server_url, admin.tokens["refreshToken"]) == ([], 4401)


async def test_expired_access_token_is_refused(server_url, admin, clock):
    clock.advance_time(timedelta(minutes=15))

    assert await send_refused_token(server_url, admin.tokens["accessToken"]) == ([], 4401)


async def test_access_token_of_a_revoked_sign_in_is_refused(server_url, admin):
    await admin.fetch_json("POST", "/auth/logout", admin.tokens)

    assert await send_refused_token(server_url, admin.tokens["accessToken"]) == ([], 4401)


async def test_socket_with_the_token_only_in_its_url_times_out(server_url, admin, monkeypatch):
    monkeypatch.setattr(events, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)
    path = f"/events?accessToken={admin.tokens['accessToken']}"

    async with open_socket(server_url, path) as socket:
        assert await receive_until_closed(socket) == ([], 4401)


async def test_write_reaches_only_the_sockets_of_its_building(server_url, client, owner, neighbour):
    non_member = await create_user(client)
    foreign_member = await create_user(client)
    await create_building(foreign_member)
    async with (
        subscribe_user(server_url, neighbour) as neighbour_socket,
        subscribe_user(server_url, non_member) as non_member_socket,
        subscribe_user(server_url, foreign_member) as foreign_socket,
    ):
        await create_space(owner)

        assert await receive_event(neighbour_socket) == INVALIDATE
        assert await list_unread_events(non_member_socket) == []
        assert await list_unread_events(foreign_socket) == []


async def test_write_reaches_the_sockets_of_two_api_processes(settings, client, clock):
    clock.set_time(get_system_time())
    user = await create_user(client)
    await create_building(user)
    async with (
        run_api_process(settings) as (_, first_client),
        run_api_process(settings) as (_, second_client),
        subscribe_user(first_client.base_url, user) as first_socket,
        subscribe_user(second_client.base_url, user) as second_socket,
    ):
        await create_space(bind_user(user, second_client))

        assert await receive_event(first_socket) == INVALIDATE
        assert await receive_event(second_socket) == INVALIDATE


async def test_socket_follows_its_user_into_a_building(server_url, client, building, owner):
    user = await create_user(client)
    async with subscribe_user(server_url, user) as socket:
        await user.fetch_json("POST", "/buildings/join", {"inviteCode": building["inviteCode"]})
        assert await receive_event(socket) == INVALIDATE

        await create_space(owner)

        assert await receive_event(socket) == INVALIDATE


async def test_removed_member_gets_one_event_and_no_later_one(server_url, building, admin, owner):
    async with subscribe_user(server_url, owner) as removed_socket:
        await admin.fetch_json("DELETE", f"/buildings/{building['id']}/members/{owner.id}")
        assert await receive_event(removed_socket) == INVALIDATE

        async with subscribe_user(server_url, admin) as admin_socket:
            await create_space(admin)
            await receive_event(admin_socket)

        assert await list_unread_events(removed_socket) == []


async def test_sign_out_closes_only_the_socket_of_that_sign_in(server_url, client, owner):
    second_device = bind_user(owner, client)
    credentials = {"email": owner.email, "password": PASSWORD}
    second_device.tokens = await owner.fetch_json("POST", "/auth/login", credentials)
    async with (
        subscribe_user(server_url, owner) as revoked_socket,
        subscribe_user(server_url, second_device) as other_socket,
    ):
        await owner.fetch_json("POST", "/auth/logout", owner.tokens)

        assert await receive_until_closed(revoked_socket) == ([], 4401)
        assert await receive_event(other_socket) == INVALIDATE


async def test_account_deletion_closes_the_socket(server_url, owner):
    async with subscribe_user(server_url, owner) as socket:
        await owner.fetch_json("DELETE", "/me")

        _events, close_code = await receive_until_closed(socket)
        assert close_code == 4401


@pytest.mark.usefixtures("low_socket_limit")
class TestUnauthenticatedSocketLimit:
    async def test_parallel_sockets_past_the_limit_close_with_4429(self, server_url, monkeypatch):
        monkeypatch.setattr(events, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

        sockets = await asyncio.gather(*(open_socket(server_url) for _ in range(SOCKET_LIMIT + 2)))

        results = [await receive_until_closed(socket) for socket in sockets]
        assert sorted(results) == [([], 4401)] * SOCKET_LIMIT + [([], 4429)] * 2

    async def test_authenticated_sockets_do_not_count(self, server_url, admin):
        for _ in range(SOCKET_LIMIT):
            async with subscribe_user(server_url, admin):
                pass

        assert await send_refused_token(server_url, "wrong") == ([], 4401)

    async def test_other_client_address_is_not_limited(self, server_url, admin):
        await exhaust_socket_limit(server_url)
        headers = {"X-Forwarded-For": "203.0.113.7"}

        async with open_socket(server_url, additional_headers=headers) as socket:
            await send_access_token(socket, admin.tokens["accessToken"])

            assert await receive_event(socket) == {"type": "ready"}

    async def test_limit_ends_after_a_minute(self, server_url, admin, clock):
        await exhaust_socket_limit(server_url)
        clock.advance_time(timedelta(minutes=1))

        async with open_socket(server_url) as socket:
            await send_access_token(socket, admin.tokens["accessToken"])

            assert await receive_event(socket) == {"type": "ready"}
