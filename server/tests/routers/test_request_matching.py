"""Telling a requester that a space is free."""

import pytest

from tests.support.factories import (
    create_recurrence_rule,
    create_reservation,
    create_space,
    create_space_request,
    create_window,
)
from tests.support.responses import list_notifications
from tests.support.sharing import (
    cancel_reservation,
    complete_reservation,
    end_window,
    fetch_list_item,
    fetch_live_window,
    update_reservation_end,
    update_window_end,
)
from tests.support.times import format_period, parse_local_time


async def list_matched_window_ids(requester):
    notifications = await list_notifications(requester, "space_request_matched")
    return [notification["subjectId"] for notification in notifications]


async def fetch_matching_window_id(user, space_request):
    return (await fetch_list_item(user, "/space-requests", space_request))["matchingWindowId"]


@pytest.mark.parametrize(("start", "end"), [(None, "17:00"), ("14:00", "16:00")])
async def test_share_that_covers_the_period_notifies(owner, neighbour, space, start, end):
    await create_space_request(neighbour, "14:00", "16:00")

    window = await create_window(owner, space, start, end)

    [notification] = await list_notifications(neighbour, "space_request_matched")
    assert (notification["subjectId"], notification["spaceLabel"]) == (window["id"], "P-3")
    assert format_period(notification) == ("14:00", "16:00")


@pytest.mark.parametrize(("start", "end"), [("14:15", "17:00"), (None, "15:45")])
async def test_share_of_part_of_the_period_does_not_notify(owner, neighbour, space, start, end):
    await create_space_request(neighbour, "14:00", "16:00")

    await create_window(owner, space, start, end)

    assert await list_matched_window_ids(neighbour) == []


async def test_share_of_the_remaining_period_notifies(owner, neighbour, space, clock):
    await create_space_request(neighbour, "14:00", "16:00")
    clock.set_time(parse_local_time("14:40"))

    window = await create_window(owner, space)

    assert await list_matched_window_ids(neighbour) == [window["id"]]


async def test_match_ignores_the_toggles(owner, neighbour, space):
    toggles = {"notifyNewFree": False, "notifyMySpace": False, "notifySpaceRequests": False}
    await neighbour.fetch_json("PATCH", "/me", toggles)
    await create_space_request(neighbour)

    window = await create_window(owner, space)

    assert await list_matched_window_ids(neighbour) == [window["id"]]


async def test_requesters_own_share_does_not_notify(neighbour):
    await create_space_request(neighbour)

    await create_window(neighbour, await create_space(neighbour))

    assert await list_matched_window_ids(neighbour) == []


async def test_withdrawn_request_is_not_matched(owner, neighbour, space):
    space_request = await create_space_request(neighbour)
    await neighbour.fetch_json("DELETE", f"/space-requests/{space_request['id']}")

    await create_window(owner, space)

    assert await list_matched_window_ids(neighbour) == []


async def test_next_window_of_a_schedule_notifies(owner, neighbour, space, run_worker_at):
    await create_recurrence_rule(owner, space)
    await create_space_request(neighbour, "2027-01-14 14:00", "2027-01-14 16:00")

    await run_worker_at("17:30")

    window = await fetch_live_window(owner, space)
    assert await list_matched_window_ids(neighbour) == [window["id"]]


async def test_cancellation_that_frees_the_period_notifies(admin, neighbour, window):
    reservation = await create_reservation(admin, window, "13:00", "15:00")
    await create_space_request(neighbour, "14:00", "16:00")

    await cancel_reservation(admin, reservation)

    assert await list_matched_window_ids(neighbour) == [window["id"]]


async def test_cancellation_that_frees_part_of_the_period_does_not_notify(admin, neighbour, window):
    reservation = await create_reservation(admin, window, "14:00", "15:00")
    await create_reservation(admin, window, "15:00", "16:00")
    await create_space_request(neighbour, "14:00", "16:00")

    await cancel_reservation(admin, reservation)

    assert await list_matched_window_ids(neighbour) == []


async def test_holder_leaving_early_notifies(admin, neighbour, window):
    reservation = await create_reservation(admin, window, end="17:00")
    await create_space_request(neighbour, "14:00", "16:00")

    await complete_reservation(admin, reservation)

    assert await list_matched_window_ids(neighbour) == [window["id"]]


async def test_holder_moving_the_end_earlier_notifies(admin, neighbour, window):
    reservation = await create_reservation(admin, window, end="17:00")
    await create_space_request(neighbour, "14:00", "16:00")

    await update_reservation_end(admin, reservation, "14:00")

    assert await list_matched_window_ids(neighbour) == [window["id"]]


async def test_later_return_time_that_covers_the_period_notifies(owner, neighbour, window):
    await create_space_request(neighbour, "16:00", "19:00")

    await update_window_end(owner, window, "19:00")

    assert await list_matched_window_ids(neighbour) == [window["id"]]


async def test_time_freed_by_a_voided_reservation_notifies(owner, admin, neighbour, window):
    reservation = await create_reservation(admin, window, "15:45", "17:00")
    await create_space_request(neighbour, "14:00", "16:00")

    await update_window_end(owner, window, "16:00", confirmed=[reservation])

    assert await list_matched_window_ids(neighbour) == [window["id"]]


async def test_changes_outside_the_period_do_not_notify_again(
    owner, admin, neighbour, space, run_worker_at
):
    await create_space_request(neighbour, "14:00", "16:00")
    window = await create_window(owner, space, "11:00", "17:00")

    await cancel_reservation(admin, await create_reservation(admin, window, "12:00", "14:00"))
    await update_window_end(owner, window, "19:00")
    await run_worker_at("11:00")

    assert await list_matched_window_ids(neighbour) == [window["id"]]


async def test_match_is_not_delivered_after_the_window_is_ended(owner, neighbour, space):
    await create_space_request(neighbour)
    window = await create_window(owner, space)

    await end_window(owner, window)

    assert await list_matched_window_ids(neighbour) == []


async def test_match_is_not_delivered_after_the_requested_period(owner, neighbour, space, clock):
    await create_space_request(neighbour, "14:00", "16:00")
    await create_window(owner, space, end="22:00")

    clock.set_time(parse_local_time("16:00"))

    assert await list_matched_window_ids(neighbour) == []


async def test_request_names_a_window_that_is_free_for_its_period(neighbour, window):
    space_request = await create_space_request(neighbour, "14:00", "16:00")

    assert await fetch_matching_window_id(neighbour, space_request) == window["id"]


async def test_request_names_no_window_once_its_period_is_reserved(admin, neighbour, window):
    space_request = await create_space_request(neighbour, "14:00", "16:00")

    await create_reservation(admin, window, "15:00", "17:00")

    assert await fetch_matching_window_id(neighbour, space_request) is None
