"""Sharing a space and ending the share early."""

from uuid import uuid4

import pytest

from tests.support.factories import create_reservation, create_window
from tests.support.responses import get_error, list_notifications
from tests.support.sharing import (
    cancel_reservation,
    end_window,
    fetch_reservation,
    fetch_space,
    format_periods,
    list_ids,
)
from tests.support.times import build_period, format_period, parse_local_time


async def post_window(user, space, start=None, end="17:00", **fields):
    body = {"spaceId": space["id"], **build_period(start, end), **fields}
    return await user.send_request("POST", "/windows", body)


async def test_share_now_opens_a_window_from_the_current_quarter_hour(owner, space, clock):
    clock.set_time(parse_local_time("10:08"))

    response = await post_window(owner, space)

    assert response.status_code == 201
    assert response.json()["status"] == "open"
    assert format_period(response.json()) == ("10:00", "17:00")


async def test_later_share_is_scheduled_and_rounded_inward(owner, space):
    window = await create_window(owner, space, "14:05", "16:55")

    assert window["status"] == "scheduled"
    assert format_period(window) == ("14:15", "16:45")


async def test_time_sent_with_another_offset_is_returned_in_utc(owner, space, clock):
    clock.set_time(parse_local_time("23:00"))

    response = await post_window(owner, space, endAt="2027-01-13T19:00:00-05:00")

    assert response.json()["endAt"] == "2027-01-14T00:00:00Z"


@pytest.mark.parametrize(
    ("start", "end", "field", "code"),
    [
        (None, "2027-01-28 10:00", "endAt", "end_too_far_ahead"),
        (None, "10:30", "endAt", "window_too_short"),
        ("09:45", "17:00", "startAt", "start_in_past"),
    ],
)
async def test_period_beyond_a_limit_is_refused(owner, space, start, end, field, code):
    response = await post_window(owner, space, start, end)

    assert get_error(response) == (422, code)
    assert list(response.json()["fieldErrors"]) == [field]


async def test_only_the_owner_can_share_a_space(admin, space):
    assert get_error(await post_window(admin, space)) == (403, "forbidden")


@pytest.mark.parametrize("start", [None, "14:00"], ids=["open", "scheduled"])
async def test_space_has_at_most_one_live_window(owner, space, start):
    await create_window(owner, space, start, "17:00")

    response = await post_window(owner, space, "18:00", "20:00")

    assert get_error(response) == (409, "space_has_window")


async def test_window_past_its_end_does_not_block_a_new_share(owner, space, window, clock):
    clock.set_time(parse_local_time("17:00"))

    assert (await post_window(owner, space, end="20:00")).status_code == 201


async def test_retry_with_the_same_id_shares_and_announces_once(owner, neighbour, space, clock):
    window_id = uuid4()
    first = await post_window(owner, space, "10:00", id=window_id)
    clock.set_time(parse_local_time("10:16"))

    second = await post_window(owner, space, "10:00", id=window_id)

    assert (second.status_code, second.json()) == (201, first.json())
    assert len(await list_notifications(neighbour, "window_opened")) == 1


@pytest.mark.parametrize("start", [None, "14:00"], ids=["open", "scheduled"])
async def test_ending_an_unreserved_window_cancels_it(owner, space, start):
    window = await create_window(owner, space, start)

    response = await owner.send_request("POST", f"/windows/{window['id']}/end")

    assert (response.status_code, response.json()["status"]) == (200, "cancelled")
    assert (await fetch_space(owner, space))["state"] == "idle"


async def test_only_the_owner_can_end_a_window(admin, window):
    assert get_error(await end_window(admin, window)) == (403, "forbidden")


async def test_warning_names_each_affected_neighbour_and_time(owner, admin, neighbour, window):
    await create_reservation(admin, window, "14:00", "15:00")
    await create_reservation(neighbour, window, "10:00", "12:00")

    response = await end_window(owner, window)

    affected = response.json()["details"]["affectedReservations"]
    assert get_error(response) == (409, "reservations_unconfirmed")
    assert [item["holder"]["displayName"] for item in affected] == ["Ben", "Maja Kovač"]
    assert format_periods(affected) == [("10:00", "12:00"), ("14:00", "15:00")]


async def test_unconfirmed_end_changes_nothing(owner, neighbour, space, window):
    await create_reservation(neighbour, window)

    await end_window(owner, window)

    assert (await fetch_space(owner, space))["state"] == "reserved"
    assert await list_notifications(neighbour, "reservation_voided") == []


async def test_confirmed_end_voids_running_and_upcoming_reservations(owner, neighbour, window):
    running = await create_reservation(neighbour, window)
    upcoming = await create_reservation(neighbour, window, "14:00", "15:00")

    response = await end_window(owner, window, confirmed=[running, upcoming])

    reservations = await neighbour.fetch_json("GET", "/reservations")
    assert response.json()["status"] == "ended"
    assert [reservation["status"] for reservation in reservations] == ["voided", "voided"]


async def test_reservation_made_during_the_warning_causes_another(owner, admin, neighbour, window):
    confirmed = await create_reservation(neighbour, window)
    unconfirmed = await create_reservation(admin, window, "14:00", "15:00")

    response = await end_window(owner, window, confirmed=[confirmed])

    affected = response.json()["details"]["affectedReservations"]
    assert get_error(response) == (409, "reservations_unconfirmed")
    assert list_ids(affected) == list_ids([confirmed, unconfirmed])


async def test_reservation_cancelled_during_the_warning_stays_cancelled(owner, neighbour, window):
    reservation = await create_reservation(neighbour, window)
    await cancel_reservation(neighbour, reservation)

    response = await end_window(owner, window, confirmed=[reservation])

    assert response.json()["status"] == "cancelled"
    assert (await fetch_reservation(neighbour, reservation))["status"] == "cancelled"


async def test_ending_does_not_affect_a_finished_reservation(owner, neighbour, window, clock):
    reservation = await create_reservation(neighbour, window, end="12:00")
    clock.set_time(parse_local_time("12:00"))

    response = await end_window(owner, window)

    assert response.status_code == 200
    assert (await fetch_reservation(neighbour, reservation))["status"] == "completed"


async def test_ending_twice_succeeds_and_notifies_once(owner, neighbour, window):
    reservation = await create_reservation(neighbour, window)
    await end_window(owner, window, confirmed=[reservation])

    response = await end_window(owner, window, confirmed=[reservation])

    assert (response.status_code, response.json()["status"]) == (200, "ended")
    assert len(await list_notifications(neighbour, "reservation_voided")) == 1


async def test_repeated_end_does_not_affect_a_newer_window(owner, space, window):
    await end_window(owner, window)
    await create_window(owner, space)

    await end_window(owner, window)

    assert (await fetch_space(owner, space))["state"] == "shared"


async def test_reservation_that_ends_with_its_window_is_completed(owner, neighbour, window, clock):
    reservation = await create_reservation(neighbour, window, end="17:00")
    clock.set_time(parse_local_time("17:00"))

    response = await end_window(owner, window)

    assert response.json()["status"] == "ended"
    assert (await fetch_reservation(neighbour, reservation))["status"] == "completed"


async def test_voided_time_can_be_reserved_in_a_new_window(owner, admin, neighbour, space, window):
    await end_window(owner, window, confirmed=[await create_reservation(neighbour, window)])

    reservation = await create_reservation(admin, await create_window(owner, space))

    assert (reservation["status"], format_period(reservation)) == ("active", ("10:00", "12:00"))
