"""Each rate and quota is exhausted on one app instance and then exceeded on a second one."""

from datetime import timedelta

import pytest

from dev.api_user import create_client
from nextbay.application import create_app
from tests.support.accounts import (
    NEW_PASSWORD,
    deliver_mail,
    fetch_reset_code,
    log_in,
    request_password_reset,
    reset_password,
    sign_up,
)
from tests.support.factories import create_member, create_space
from tests.support.hashing import minimize_hashing_cost
from tests.support.responses import get_error
from tests.support.route_catalog import Arguments, call_route
from tests.support.table_dumps import find_tables_containing

# From a range reserved for documentation. `create_client` opens no socket.
OTHER_ADDRESS = "203.0.113.7"


@pytest.fixture(autouse=True)
def cheap_hashing(monkeypatch):
    minimize_hashing_cost(monkeypatch)


@pytest.fixture
async def second_instance_client(settings, clock):
    app = create_app(settings, clock)
    async with app.router.lifespan_context(app), create_client(app) as client:
        yield client


@pytest.fixture
async def other_address_client(app):
    async with create_client(app, OTHER_ADDRESS) as client:
        yield client


async def send_failed_logins(client, email, count):
    return [(await log_in(client, email, "incorrect")).status_code for _ in range(count)]


async def test_member_has_at_most_20_spaces(second_instance_client, owner):
    for index in range(20):
        await create_space(owner, f"P-{index}")

    response = await call_route(
        second_instance_client,
        "POST /spaces",
        Arguments(body={"label": "P-20"}),
        owner.tokens["accessToken"],
    )

    assert get_error(response) == (409, "space_limit_reached")


async def test_deleted_and_neighbours_spaces_do_not_count(owner, neighbour):
    await create_space(neighbour, "G-1")
    spaces = [await create_space(owner, f"P-{index}") for index in range(20)]
    await owner.fetch_json("DELETE", f"/spaces/{spaces[0]['id']}")

    response = await owner.send_request("POST", "/spaces", {"label": "P-20"})

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("device_id", "expected"),
    [("phone-20", (409, "device_limit_reached")), ("phone-0", (200, None))],
)
async def test_user_with_20_devices_can_only_renew_one(
    second_instance_client, owner, device_id, expected
):
    for index in range(20):
        await owner.fetch_json("PUT", f"/devices/phone-{index}", {"platform": "ios"})

    response = await call_route(
        second_instance_client,
        "PUT /devices/{deviceId}",
        Arguments({"deviceId": device_id}, {"platform": "ios"}),
        owner.tokens["accessToken"],
    )

    assert get_error(response) == expected


async def test_10_failed_logins_block_the_account_at_that_address(
    client, second_instance_client, admin
):
    statuses = await send_failed_logins(client, admin.email, 10)

    response = await log_in(second_instance_client, admin.email.upper())

    assert statuses == [401] * 10
    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "900"


async def test_unknown_email_has_the_same_login_limit(client):
    statuses = await send_failed_logins(client, "nobody@example.com", 11)

    assert statuses == [401] * 10 + [429]


async def test_login_block_ends_after_15_minutes_despite_more_attempts(client, clock, admin):
    await send_failed_logins(client, admin.email, 10)
    clock.advance_time(timedelta(minutes=14))
    blocked = await log_in(client, admin.email)

    clock.advance_time(timedelta(minutes=1))

    assert blocked.headers["Retry-After"] == "60"
    assert (await log_in(client, admin.email)).status_code == 200


async def test_successful_logins_do_not_count(client, admin):
    statuses = [(await log_in(client, admin.email)).status_code for _ in range(11)]

    assert statuses == [200] * 11


async def test_strangers_failed_logins_do_not_lock_the_owner_out(
    client, other_address_client, admin
):
    stranger_statuses = await send_failed_logins(other_address_client, admin.email, 20)

    response = await log_in(client, admin.email)

    assert stranger_statuses[-1] == 429
    assert response.status_code == 200


async def test_failed_logins_do_not_block_a_neighbour_at_the_same_address(client, admin, neighbour):
    await send_failed_logins(client, admin.email, 301)

    assert (await log_in(client, neighbour.email)).status_code == 200


async def test_password_reset_ends_the_login_block(app, client, admin):
    await send_failed_logins(client, admin.email, 10)

    await reset_password(client, admin.email, await fetch_reset_code(app, client, admin.email))

    assert (await log_in(client, admin.email, NEW_PASSWORD)).status_code == 200


async def test_address_has_300_failed_logins_across_accounts(client, second_instance_client):
    responses = [await log_in(client, f"user-{index}@example.com") for index in range(300)]

    refused = await log_in(second_instance_client, "another@example.com")

    assert {response.status_code for response in responses} == {401}
    assert get_error(refused) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("203.0.113.7", "::ffff:203.0.113.7", 429),
        ("::ffff:203.0.113.7", "::ffff:203.0.113.8", 200),
    ],
)
async def test_client_is_an_ipv4_address_or_an_ipv6_network(
    app, admin, first_address, second_address, expected_status
):
    async with create_client(app, first_address) as client:
        await send_failed_logins(client, admin.email, 10)

    async with create_client(app, second_address) as client:
        response = await log_in(client, admin.email)

    assert response.status_code == expected_status


async def test_200_neighbours_sign_up_join_and_sign_in_from_one_address(client, admin, building):
    for index in range(200):
        member = await create_member(client, building, apartment=str(index))
        await send_failed_logins(client, member.email, 1)
        assert (await log_in(client, member.email)).status_code == 200

    assert len(await admin.fetch_json("GET", f"/buildings/{building['id']}/members")) == 201


async def test_address_has_500_signups_an_hour(
    client, second_instance_client, other_address_client
):
    responses = [await sign_up(client, f"user-{index}@example.com") for index in range(500)]

    refused = await sign_up(second_instance_client)

    assert {response.status_code for response in responses} == {201}
    assert get_error(refused) == (429, "rate_limited")
    assert refused.headers["Retry-After"] == "3600"
    assert (await sign_up(other_address_client)).status_code == 201


async def test_account_gets_5_reset_messages_an_hour(
    app, other_address_client, second_instance_client, admin
):
    for _ in range(5):
        await request_password_reset(other_address_client, admin.email)

    refused = await request_password_reset(second_instance_client, admin.email)

    assert get_error(refused) == (429, "rate_limited")
    assert refused.headers["Retry-After"] == "3600"
    assert len(await deliver_mail(app)) == 5


async def test_unknown_email_has_the_same_reset_limit(client):
    responses = [await request_password_reset(client, "nobody@example.com") for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_address_has_100_reset_requests_an_hour(client, second_instance_client):
    emails = [f"user-{index}@example.com" for index in range(100)]
    responses = [await request_password_reset(client, email) for email in emails]

    refused = await request_password_reset(second_instance_client, "another@example.com")

    assert {response.status_code for response in responses} == {204}
    assert get_error(refused) == (429, "rate_limited")


async def test_counters_hold_no_client_address_or_email(owner_connection, other_address_client):
    await log_in(other_address_client, "nobody@example.com")
    await request_password_reset(other_address_client, "nobody@example.com")

    assert await find_tables_containing(owner_connection, OTHER_ADDRESS, "nobody") == set()
