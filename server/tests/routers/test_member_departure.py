"""Leaving and removal have the same effects, so each test runs for both."""

from datetime import timedelta

import pytest

from tests.support.accounts import deliver_mail
from tests.support.factories import (
    create_building,
    create_recurrence_rule,
    create_reservation,
    create_space,
    create_space_request,
    create_window,
)
from tests.support.responses import get_error, list_notifications
from tests.support.times import parse_local_time


@pytest.fixture(params=["leaving", "removal"])
def end_membership(request, admin, building):
    async def send_deletion(member):
        caller = member if request.param == "leaving" else admin
        await caller.fetch_json("DELETE", f"/buildings/{building['id']}/members/{member.id}")

    return send_deletion


async def list_statuses(connection, table_name):
    rows = await connection.fetch(f"SELECT status FROM {table_name} ORDER BY start_at")
    return [row["status"] for row in rows]


async def test_former_member_keeps_the_account_and_loses_access(
    end_membership, neighbour, building
):
    await end_membership(neighbour)

    response = await neighbour.send_request("GET", f"/buildings/{building['id']}")
    assert get_error(response) == (403, "membership_required")
    assert (await neighbour.fetch_json("GET", "/me"))["buildingId"] is None


async def test_former_member_is_not_listed(end_membership, admin, neighbour, building):
    await end_membership(neighbour)

    members = await admin.fetch_json("GET", f"/buildings/{building['id']}/members")
    assert [member["userId"] for member in members] == [admin.id]


async def test_former_member_keeps_no_notification(end_membership, admin, neighbour):
    await create_window(admin, await create_space(admin, "P-9"))

    await end_membership(neighbour)

    assert await neighbour.fetch_json("GET", "/notifications") == []


@pytest.mark.usefixtures("window")
async def test_open_and_scheduled_windows_are_cancelled(end_membership, owner_connection, owner):
    await create_window(owner, await create_space(owner, "P-4"), start="14:00")

    await end_membership(owner)

    assert await list_statuses(owner_connection, "share_windows") == ["cancelled", "cancelled"]


async def test_only_the_members_own_reservations_are_cancelled(
    end_membership, owner_connection, admin, neighbour, window
):
    await create_reservation(neighbour, window, "10:00", "12:00")
    await create_reservation(admin, window, "12:00", "14:00")
    await create_reservation(neighbour, window, "14:00", "16:00")

    await end_membership(neighbour)

    statuses = await list_statuses(owner_connection, "reservations")
    assert statuses == ["cancelled", "active", "cancelled"]


async def test_owner_is_notified_of_the_cancellation(end_membership, owner, neighbour, window):
    await create_reservation(neighbour, window)

    await end_membership(neighbour)

    assert len(await list_notifications(owner, "reservation_cancelled")) == 1


async def test_neighbours_reservations_are_voided(end_membership, owner, neighbour, window):
    await create_reservation(neighbour, window, "10:00", "12:00")
    await create_reservation(neighbour, window, "14:00", "16:00")

    await end_membership(owner)

    reservations = await neighbour.fetch_json("GET", "/reservations")
    assert [reservation["status"] for reservation in reservations] == ["voided", "voided"]


async def test_holder_is_notified_in_the_app_and_by_mail_despite_the_toggles(
    end_membership, app, owner, neighbour, window
):
    await neighbour.fetch_json("PATCH", "/me", {"notifyNewFree": False, "notifyMySpace": False})
    reservation = await create_reservation(neighbour, window)

    await end_membership(owner)

    [notification] = await list_notifications(neighbour, "reservation_voided")
    assert notification["subjectId"] == reservation["id"]
    assert [message["To"] for message in await deliver_mail(app)] == [neighbour.email]


async def test_finished_reservation_stays_completed(
    end_membership, clock, owner, neighbour, window
):
    await create_reservation(neighbour, window, end="12:00")
    clock.set_time(parse_local_time("12:00"))

    await end_membership(owner)

    [reservation] = await neighbour.fetch_json("GET", "/reservations")
    assert reservation["status"] == "completed"
    assert await list_notifications(neighbour, "reservation_voided") == []


async def test_history_keeps_only_the_label_after_the_owner_moves_to_another_building(
    end_membership, owner, neighbour, space, window
):
    await create_reservation(neighbour, window)

    await end_membership(owner)
    await create_building(owner)

    [reservation] = await neighbour.fetch_json("GET", "/reservations")
    assert reservation["space"] == {"id": space["id"], "label": "P-3", "note": None}
    assert reservation["owner"] is None


async def test_label_is_free_for_the_next_tenant(end_membership, owner, neighbour, space):
    await end_membership(owner)

    response = await neighbour.send_request("POST", "/spaces", {"label": space["label"]})

    assert response.status_code == 201


@pytest.mark.usefixtures("window")
async def test_spaces_do_not_return_after_rejoining(end_membership, owner, building):
    await end_membership(owner)

    await owner.fetch_json("POST", "/buildings/join", {"inviteCode": building["inviteCode"]})

    assert await owner.fetch_json("GET", "/spaces") == []


async def test_weekly_schedule_creates_no_more_windows(end_membership, clock, admin, owner, space):
    await create_recurrence_rule(owner, space)

    await end_membership(owner)
    clock.advance_time(timedelta(days=1))
    # Any write applies the transitions that are due.
    await create_space(admin, "P-9")

    assert await admin.fetch_json("GET", "/windows") == []


async def test_open_space_requests_are_removed(end_membership, admin, neighbour):
    await create_space_request(neighbour)

    await end_membership(neighbour)

    assert await admin.fetch_json("GET", "/space-requests") == []
