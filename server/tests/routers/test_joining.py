from datetime import timedelta

import pytest

from tests.support.accounts import log_in
from tests.support.factories import create_building, create_user
from tests.support.responses import get_error

CODE_NOT_FOUND = (404, "invite_code_not_found")
JOIN_LOCKED = (429, "join_locked")


@pytest.fixture
async def user(client):
    return await create_user(client)


async def join_building(user, invite_code):
    return await user.send_request("POST", "/buildings/join", {"inviteCode": invite_code})


async def send_wrong_codes(user, count):
    return [get_error(await join_building(user, "WRONG234")) for _ in range(count)]


async def test_joining_makes_the_user_a_member(user, building):
    response = await join_building(user, building["inviteCode"])

    assert (response.status_code, response.json()) == (200, building)
    assert (await user.fetch_json("GET", "/me"))["buildingId"] == building["id"]


@pytest.mark.parametrize(
    "typed_code",
    ["k7oiab29", " K7OI AB29\n", "K7OI-AB29", "k7oi\u2013ab29", "K701AB29", "\u200eK7OIAB29\u2060"],
)
async def test_code_is_read_as_people_type_it(owner_connection, user, building, typed_code):
    await owner_connection.execute("UPDATE buildings SET invite_code = 'K7OIAB29'")

    response = await join_building(user, typed_code)

    assert response.json().get("id") == building["id"]


async def test_unknown_code_is_refused_with_its_field(user):
    response = await join_building(user, "WRONG234")

    assert get_error(response) == CODE_NOT_FOUND
    assert response.json()["fieldErrors"] == {"inviteCode": "invite_code_not_found"}


async def test_retried_join_succeeds(neighbour, building):
    response = await join_building(neighbour, building["inviteCode"])

    assert (response.status_code, response.json()) == (200, building)


async def test_member_cannot_join_a_second_building(user, neighbour):
    other_building = await create_building(user)

    response = await join_building(neighbour, other_building["inviteCode"])

    assert get_error(response) == (409, "already_member")


async def test_member_cannot_tell_whether_another_code_exists(user, neighbour):
    other_building = await create_building(user)

    existing = await join_building(neighbour, other_building["inviteCode"])
    unknown = await join_building(neighbour, "WRONG234")

    assert (existing.status_code, existing.text) == (unknown.status_code, unknown.text)


async def test_member_joins_another_building_after_leaving(user, neighbour, building):
    other_building = await create_building(user)
    await neighbour.fetch_json("DELETE", f"/buildings/{building['id']}/members/{neighbour.id}")

    response = await join_building(neighbour, other_building["inviteCode"])

    assert response.json() == other_building


async def test_right_code_works_on_the_fifth_attempt(user, building):
    await send_wrong_codes(user, 4)

    assert (await join_building(user, building["inviteCode"])).status_code == 200


async def test_sixth_attempt_is_locked_for_10_minutes_even_with_the_right_code(user, building):
    errors = await send_wrong_codes(user, 5)

    response = await join_building(user, building["inviteCode"])

    assert errors == [CODE_NOT_FOUND] * 5
    assert get_error(response) == JOIN_LOCKED
    assert response.headers["Retry-After"] == "600"
    assert response.json()["details"] == {"retryAfterSeconds": 600}


async def test_lock_counts_from_the_fifth_failure(clock, user, building):
    await send_wrong_codes(user, 4)
    clock.advance_time(timedelta(minutes=9))
    await send_wrong_codes(user, 1)
    clock.advance_time(timedelta(minutes=9, seconds=59))

    response = await join_building(user, building["inviteCode"])

    assert (get_error(response), response.headers["Retry-After"]) == (JOIN_LOCKED, "1")


async def test_attempts_during_the_lock_do_not_extend_it(clock, user, building):
    await send_wrong_codes(user, 5)
    clock.advance_time(timedelta(minutes=9))
    errors = await send_wrong_codes(user, 5)

    clock.advance_time(timedelta(minutes=1))

    assert errors == [JOIN_LOCKED] * 5
    assert (await join_building(user, building["inviteCode"])).status_code == 200


@pytest.mark.parametrize("earlier_failure_count", [4, 5])
async def test_failures_stop_counting_after_10_minutes(clock, user, earlier_failure_count):
    await send_wrong_codes(user, earlier_failure_count)

    clock.advance_time(timedelta(minutes=10))

    assert await send_wrong_codes(user, 6) == [CODE_NOT_FOUND] * 5 + [JOIN_LOCKED]


async def test_signing_in_again_keeps_the_lock(client, user, building):
    await send_wrong_codes(user, 5)

    user.tokens = (await log_in(client, user.email)).json()

    assert get_error(await join_building(user, building["inviteCode"])) == JOIN_LOCKED


async def test_joining_and_leaving_keeps_the_failure_count(user, building):
    await send_wrong_codes(user, 4)

    await join_building(user, building["inviteCode"])
    await user.fetch_json("DELETE", f"/buildings/{building['id']}/members/{user.id}")

    assert await send_wrong_codes(user, 2) == [CODE_NOT_FOUND, JOIN_LOCKED]


async def test_lock_does_not_affect_another_user_at_the_same_address(client, user, building):
    await send_wrong_codes(user, 5)

    response = await join_building(await create_user(client), building["inviteCode"])

    assert response.status_code == 200
