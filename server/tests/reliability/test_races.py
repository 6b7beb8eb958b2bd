"""Concurrent requests, each in its own committed transaction."""

import asyncio
from collections import Counter
from uuid import uuid4

import pytest

from nextbay.services.locking import lock_building
from tests.support.factories import create_building, create_member, create_reservation, create_user
from tests.support.responses import get_error, list_notifications
from tests.support.table_locks import wait_for_blocked_backends
from tests.support.times import build_period, format_period, parse_local_time

CONFLICT = (409, "reservation_conflict")


def get_outcome(response):
    return response.status_code if response.is_success else get_error(response)


async def count_outcomes(requests):
    return Counter(map(get_outcome, await asyncio.gather(*requests)))


def send_reservation(user, window, start=None, end="12:00", **fields):
    body = {"windowId": window["id"], **build_period(start, end), **fields}
    return user.send_request("POST", "/reservations", body)


def send_extension(holder, reservation, end):
    body = {"endAt": parse_local_time(end)}
    return holder.send_request("PATCH", f"/reservations/{reservation['id']}", body)


def send_removal(caller, building, member):
    return caller.send_request("DELETE", f"/buildings/{building['id']}/members/{member.id}")


def send_transfer(admin, building, member):
    return admin.send_request("PUT", f"/buildings/{building['id']}/admin", {"userId": member.id})


@pytest.fixture
def race_requests(database, owner_connection, building):
    """Start every request before any commits, and grant the building's lock in argument order."""

    async def race_requests(*requests):
        tasks = []
        async with database.begin_privileged_session() as session:
            await lock_building(session, building["id"])
            for request in requests:
                tasks.append(asyncio.create_task(request))
                await wait_for_blocked_backends(owner_connection, len(tasks))
        return [get_outcome(response) for response in await asyncio.gather(*tasks)]

    return race_requests


async def test_one_of_50_members_gets_the_slot(client, building, owner, space, window):
    members = [await create_member(client, building) for _ in range(50)]

    outcomes = await count_outcomes(send_reservation(member, window) for member in members)

    assert outcomes == {201: 1, CONFLICT: 49}
    assert len(await owner.fetch_json("GET", f"/spaces/{space['id']}/reservations")) == 1


async def test_parallel_reservations_of_one_member_stop_at_the_limit(neighbour, window):
    outcomes = await count_outcomes(
        send_reservation(neighbour, window, f"{hour}:00", f"{hour + 1}:00")
        for hour in range(10, 17)
    )

    assert outcomes == {201: 2, (409, "reservation_limit_reached"): 5}
    assert len(await neighbour.fetch_json("GET", "/reservations")) == 2


async def test_parallel_retries_of_one_reservation_create_it_once(owner, neighbour, window):
    reservation_id = uuid4()

    outcomes = await count_outcomes(
        send_reservation(neighbour, window, id=reservation_id) for _ in range(5)
    )

    assert outcomes == {201: 5}
    assert len(await list_notifications(owner, "reservation_created")) == 1


async def test_reservation_just_before_end_sharing_warns_the_owner(
    race_requests, owner, neighbour, window
):
    outcomes = await race_requests(
        send_reservation(neighbour, window),
        owner.send_request("POST", f"/windows/{window['id']}/end"),
    )

    assert outcomes == [201, (409, "reservations_unconfirmed")]
    [reservation] = await neighbour.fetch_json("GET", "/reservations")
    assert reservation["status"] == "active"


async def test_reservation_just_after_end_sharing_is_refused(
    race_requests, owner, neighbour, window
):
    outcomes = await race_requests(
        owner.send_request("POST", f"/windows/{window['id']}/end"),
        send_reservation(neighbour, window),
    )

    assert outcomes == [200, (409, "window_closed")]
    assert await neighbour.fetch_json("GET", "/reservations") == []


async def test_reservation_just_before_the_holders_removal_is_cancelled(
    race_requests, building, admin, owner, neighbour, space, window
):
    outcomes = await race_requests(
        send_reservation(neighbour, window), send_removal(admin, building, neighbour)
    )

    assert outcomes == [201, 204]
    [reservation] = await owner.fetch_json("GET", f"/spaces/{space['id']}/reservations")
    assert reservation["status"] == "cancelled"


async def test_reservation_just_after_the_holders_removal_is_refused(
    race_requests, building, admin, owner, neighbour, space, window
):
    outcomes = await race_requests(
        send_removal(admin, building, neighbour), send_reservation(neighbour, window)
    )

    assert outcomes == [204, (403, "membership_required")]
    assert await owner.fetch_json("GET", f"/spaces/{space['id']}/reservations") == []


async def test_reservation_just_before_the_owners_removal_is_voided_and_notified(
    race_requests, building, admin, owner, neighbour, window
):
    outcomes = await race_requests(
        send_reservation(neighbour, window), send_removal(admin, building, owner)
    )

    assert outcomes == [201, 204]
    [reservation] = await neighbour.fetch_json("GET", "/reservations")
    assert reservation["status"] == "voided"
    assert len(await list_notifications(neighbour, "reservation_voided")) == 1


async def test_reservation_just_after_an_extension_into_its_slot_is_refused(
    race_requests, admin, neighbour, window
):
    reservation = await create_reservation(neighbour, window, end="12:00")

    outcomes = await race_requests(
        send_extension(neighbour, reservation, "13:00"),
        send_reservation(admin, window, "12:00", "14:00"),
    )

    assert outcomes == [200, CONFLICT]
    assert await admin.fetch_json("GET", "/reservations") == []


async def test_extension_just_after_a_reservation_of_that_slot_is_refused(
    race_requests, admin, neighbour, window
):
    reservation = await create_reservation(neighbour, window, end="12:00")

    outcomes = await race_requests(
        send_reservation(admin, window, "12:00", "14:00"),
        send_extension(neighbour, reservation, "13:00"),
    )

    assert outcomes == [201, CONFLICT]
    [reservation] = await neighbour.fetch_json("GET", "/reservations")
    assert format_period(reservation) == ("10:00", "12:00")


async def test_parallel_wrong_codes_get_five_attempts(client):
    user = await create_user(client)

    outcomes = await count_outcomes(
        user.send_request("POST", "/buildings/join", {"inviteCode": "AAAAAAAA"}) for _ in range(20)
    )

    assert outcomes == {(404, "invite_code_not_found"): 5, (429, "join_locked"): 15}


async def test_parallel_joins_of_two_buildings_create_one_membership(client, building):
    other_building = await create_building(await create_user(client))
    user = await create_user(client)

    outcomes = await count_outcomes(
        user.send_request("POST", "/buildings/join", {"inviteCode": item["inviteCode"]})
        for item in (building, other_building)
    )

    assert outcomes == {200: 1, (409, "already_member"): 1}


async def test_member_cannot_leave_just_after_becoming_admin(
    race_requests, building, admin, neighbour
):
    outcomes = await race_requests(
        send_transfer(admin, building, neighbour), send_removal(neighbour, building, neighbour)
    )

    assert outcomes == [200, (409, "admin_transfer_required")]
    updated_building = await admin.fetch_json("GET", f"/buildings/{building['id']}")
    assert updated_building["adminId"] == neighbour.id


async def test_transfer_to_a_member_who_just_left_is_refused(
    race_requests, building, admin, neighbour
):
    outcomes = await race_requests(
        send_removal(neighbour, building, neighbour), send_transfer(admin, building, neighbour)
    )

    assert outcomes == [204, (403, "forbidden")]
    updated_building = await admin.fetch_json("GET", f"/buildings/{building['id']}")
    assert updated_building["adminId"] == admin.id


async def test_join_just_after_the_last_member_left_is_refused(
    race_requests, client, building, admin
):
    user = await create_user(client)

    outcomes = await race_requests(
        send_removal(admin, building, admin),
        user.send_request("POST", "/buildings/join", {"inviteCode": building["inviteCode"]}),
    )

    assert outcomes == [204, (404, "invite_code_not_found")]
