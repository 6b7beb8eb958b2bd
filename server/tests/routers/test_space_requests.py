"""Asking for a space: posting, listing and closing a request."""

from uuid import uuid4

import pytest

from tests.support.factories import create_reservation, create_space, create_space_request
from tests.support.responses import get_error, list_notifications
from tests.support.sharing import list_ids, update_reservation_end
from tests.support.times import build_period, format_period, parse_local_time


async def post_request(user, start="14:00", end="16:00", **fields):
    body = {**build_period(start, end), **fields}
    return await user.send_request("POST", "/space-requests", body)


async def withdraw_request(user, space_request):
    return await user.send_request("DELETE", f"/space-requests/{space_request['id']}")


async def list_requests(user):
    return await user.fetch_json("GET", "/space-requests")


@pytest.mark.parametrize(
    ("start", "end", "expected"),
    [("14:05", "15:50", ("14:00", "16:00")), (None, "12:00", ("10:00", "12:00"))],
)
async def test_member_posts_a_period_that_rounds_outward(neighbour, start, end, expected):
    response = await post_request(neighbour, start, end)

    assert (response.status_code, response.json()["status"]) == (201, "open")
    assert format_period(response.json()) == expected


async def test_request_carries_no_free_text(owner, neighbour):
    await post_request(neighbour, note="Call me on 555-0100")

    [space_request] = await list_requests(owner)

    assert "Call me on 555-0100" not in space_request.values()


@pytest.mark.parametrize(
    ("start", "end", "code"),
    [
        ("09:00", "12:00", "start_in_past"),
        ("14:00", "14:15", "reservation_too_short"),
        ("2027-01-27 09:00", "2027-01-27 12:00", "end_too_far_ahead"),
    ],
)
async def test_period_that_cannot_be_reserved_is_refused(neighbour, start, end, code):
    assert get_error(await post_request(neighbour, start, end)) == (422, code)


async def test_retry_with_the_same_id_posts_and_notifies_once(owner, neighbour, space):
    request_id = str(uuid4())
    await post_request(neighbour, id=request_id)

    response = await post_request(neighbour, id=request_id)

    assert response.status_code == 201
    assert list_ids(await list_requests(owner)) == [request_id]
    assert len(await list_notifications(owner, "space_requested")) == 1


async def test_third_open_request_is_refused(neighbour):
    await create_space_request(neighbour, "11:00", "12:00")
    await create_space_request(neighbour, "12:00", "13:00")

    assert get_error(await post_request(neighbour)) == (409, "space_request_limit_reached")


async def test_limit_counts_only_the_members_own_requests(admin, neighbour):
    await create_space_request(admin, "11:00", "12:00")
    await create_space_request(admin, "12:00", "13:00")

    assert (await post_request(neighbour)).status_code == 201


async def test_withdrawn_request_does_not_count_toward_the_limit(neighbour):
    await create_space_request(neighbour, "11:00", "12:00")
    await withdraw_request(neighbour, await create_space_request(neighbour, "12:00", "13:00"))

    assert (await post_request(neighbour)).status_code == 201


async def test_past_request_does_not_count_with_the_worker_stopped(neighbour, clock):
    await create_space_request(neighbour, "11:00", "12:00")
    await create_space_request(neighbour, "12:00", "13:00")
    clock.set_time(parse_local_time("12:00"))

    assert (await post_request(neighbour)).status_code == 201


async def test_owner_sees_who_is_looking_earliest_first(owner, admin, neighbour):
    await create_space_request(admin, "18:00", "20:00")
    await create_space_request(neighbour, "14:00", "16:00")

    requests = await list_requests(owner)

    assert [(item["requester"], format_period(item)) for item in requests] == [
        ({"displayName": "Ben", "apartment": "4"}, ("14:00", "16:00")),
        ({"displayName": "Maja Kovač", "apartment": "9"}, ("18:00", "20:00")),
    ]


async def test_owner_of_several_spaces_is_notified_once(owner, neighbour, space):
    await create_space(owner, "P-4")

    space_request = await create_space_request(neighbour, "14:00", "16:00")

    [notification] = await list_notifications(owner, "space_requested")
    assert notification["subjectId"] == space_request["id"]
    assert notification["actor"] == {"displayName": "Ben", "apartment": "4"}
    assert format_period(notification) == ("14:00", "16:00")


async def test_member_without_a_space_is_not_notified(admin, neighbour, space):
    await create_space_request(neighbour)

    assert await list_notifications(admin, "space_requested") == []


async def test_member_whose_space_is_deleted_is_not_notified(owner, neighbour, space):
    await owner.fetch_json("DELETE", f"/spaces/{space['id']}")

    await create_space_request(neighbour)

    assert await list_notifications(owner, "space_requested") == []


async def test_owner_is_not_notified_of_an_own_request(owner, space):
    await create_space_request(owner)

    assert await list_notifications(owner, "space_requested") == []


@pytest.mark.parametrize(
    ("toggles", "expected_count"),
    [({"notifySpaceRequests": False}, 0), ({"notifyNewFree": False, "notifyMySpace": False}, 1)],
)
async def test_notification_follows_its_own_toggle(
    owner, neighbour, space, toggles, expected_count
):
    await owner.fetch_json("PATCH", "/me", toggles)

    await create_space_request(neighbour)

    assert len(await list_notifications(owner, "space_requested")) == expected_count


async def test_withdrawn_request_is_neither_listed_nor_delivered(owner, neighbour, space):
    space_request = await create_space_request(neighbour)

    await withdraw_request(neighbour, space_request)

    assert await list_requests(owner) == []
    assert await list_notifications(owner, "space_requested") == []


async def test_past_request_is_neither_listed_nor_delivered(owner, neighbour, space, clock):
    await create_space_request(neighbour, "14:00", "16:00")

    clock.set_time(parse_local_time("16:00"))

    assert await list_requests(owner) == []
    assert await list_notifications(owner, "space_requested") == []


async def test_withdrawing_twice_succeeds(neighbour):
    space_request = await create_space_request(neighbour)
    await withdraw_request(neighbour, space_request)

    assert (await withdraw_request(neighbour, space_request)).status_code == 204


async def test_only_the_requester_can_withdraw(admin, neighbour):
    space_request = await create_space_request(neighbour)

    assert get_error(await withdraw_request(admin, space_request)) == (403, "forbidden")


async def test_reservation_closes_the_request_that_it_covers(neighbour, window):
    await create_space_request(neighbour, "14:00", "16:00")
    other_request = await create_space_request(neighbour, "18:00", "20:00")

    await create_reservation(neighbour, window, "14:00", "16:00")

    assert list_ids(await list_requests(neighbour)) == [other_request["id"]]


async def test_reservation_of_the_remaining_time_closes_the_request(neighbour, window, clock):
    await create_space_request(neighbour, "14:00", "16:00")
    clock.set_time(parse_local_time("14:40"))

    await create_reservation(neighbour, window, end="16:00")

    assert await list_requests(neighbour) == []


async def test_extension_that_covers_the_period_closes_the_request(neighbour, window):
    await create_space_request(neighbour, "14:00", "16:00")
    reservation = await create_reservation(neighbour, window, "14:00", "15:00")

    await update_reservation_end(neighbour, reservation, "16:00")

    assert await list_requests(neighbour) == []


async def test_partial_reservation_leaves_the_request_open(neighbour, window):
    space_request = await create_space_request(neighbour, "14:00", "16:00")

    await create_reservation(neighbour, window, "14:00", "15:00")

    assert list_ids(await list_requests(neighbour)) == [space_request["id"]]


async def test_another_members_reservation_leaves_the_request_open(admin, neighbour, window):
    space_request = await create_space_request(neighbour, "14:00", "16:00")

    await create_reservation(admin, window, "14:00", "16:00")

    assert list_ids(await list_requests(neighbour)) == [space_request["id"]]
