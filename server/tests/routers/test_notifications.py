import pytest

from nextbay.services.notifications import MAX_LISTED_NOTIFICATIONS
from tests.support.factories import create_member, create_reservation, create_space, create_window
from tests.support.responses import get_error, list_notifications
from tests.support.sharing import (
    cancel_reservation,
    complete_reservation,
    end_window,
    fetch_list_item,
    update_reservation_end,
    update_window_end,
)
from tests.support.times import format_period, parse_local_time

ALL_TOGGLES_OFF = {"notifyNewFree": False, "notifyMySpace": False, "notifySpaceRequests": False}
INSERT_DISMISSED_COPIES = """
    INSERT INTO notifications
        (user_id, building_id, kind, subject_id, start_at, end_at, created_at, needs_dismissal)
    SELECT user_id, building_id, kind, subject_id, start_at, end_at, created_at, false
    FROM notifications, generate_series(1, $2::int) WHERE id = $1
"""


@pytest.fixture
async def voided_notification(owner, neighbour, window):
    await end_window(owner, window, confirmed=[await create_reservation(neighbour, window)])
    [notification] = await list_notifications(neighbour, "reservation_voided")
    return notification


async def dismiss_notification(user, notification):
    return await user.send_request("POST", f"/notifications/{notification['id']}/dismiss")


async def test_share_now_is_announced_to_every_neighbour(owner, admin, neighbour, space):
    window = await create_window(owner, space, end="17:00")

    for member in (admin, neighbour):
        [notification] = await list_notifications(member, "window_opened")
        assert (notification["subjectId"], notification["spaceLabel"]) == (window["id"], "P-3")
        assert format_period(notification) == ("10:00", "17:00")


async def test_share_is_not_announced_to_its_owner(owner, window):
    assert await owner.fetch_json("GET", "/notifications") == []


async def test_share_is_not_announced_to_a_member_who_joins_later(client, building, window):
    member = await create_member(client, building)

    assert await member.fetch_json("GET", "/notifications") == []


@pytest.mark.parametrize(("toggle", "expected_count"), [("notifyNewFree", 0), ("notifyMySpace", 1)])
async def test_announcement_follows_its_own_toggle(owner, neighbour, space, toggle, expected_count):
    await neighbour.fetch_json("PATCH", "/me", {toggle: False})

    await create_window(owner, space)

    assert len(await list_notifications(neighbour, "window_opened")) == expected_count


async def test_announcement_is_not_delivered_after_the_end(neighbour, window, clock):
    clock.set_time(parse_local_time("17:00"))

    assert await list_notifications(neighbour, "window_opened") == []


async def test_announcement_is_not_delivered_after_an_early_end(owner, neighbour, window):
    await end_window(owner, window)

    assert await list_notifications(neighbour, "window_opened") == []


async def test_owner_is_notified_of_a_reservation(owner, neighbour, space, window):
    await create_reservation(neighbour, window, "12:00", "14:00")

    [notification] = await list_notifications(owner, "reservation_created")
    assert (notification["subjectId"], notification["spaceLabel"]) == (space["id"], "P-3")
    assert notification["actor"] == {"displayName": "Ben", "apartment": "4"}
    assert format_period(notification) == ("12:00", "14:00")


async def test_other_members_are_not_notified_of_a_reservation(admin, neighbour, window):
    await create_reservation(neighbour, window)

    assert await list_notifications(admin, "reservation_created") == []
    assert await list_notifications(neighbour, "reservation_created") == []


async def test_owner_is_notified_of_a_cancellation(owner, neighbour, window):
    reservation = await create_reservation(neighbour, window, "12:00", "14:00")

    await cancel_reservation(neighbour, reservation)

    [notification] = await list_notifications(owner, "reservation_cancelled")
    assert format_period(notification) == ("12:00", "14:00")


async def test_owner_is_notified_of_the_new_end_after_an_extension(owner, neighbour, window):
    reservation = await create_reservation(neighbour, window, end="12:00")

    await update_reservation_end(neighbour, reservation, "14:00")

    [notification] = await list_notifications(owner, "reservation_changed")
    assert format_period(notification) == ("10:00", "14:00")


@pytest.mark.parametrize(("toggle", "expected_count"), [("notifyMySpace", 0), ("notifyNewFree", 5)])
async def test_notifications_to_the_owner_follow_their_own_toggle(
    owner, neighbour, window, toggle, expected_count
):
    await owner.fetch_json("PATCH", "/me", {toggle: False})

    await cancel_reservation(neighbour, await create_reservation(neighbour, window))
    reservation = await create_reservation(neighbour, window)
    await update_reservation_end(neighbour, reservation, "14:00")
    await complete_reservation(neighbour, reservation)

    assert len(await owner.fetch_json("GET", "/notifications")) == expected_count


async def test_voided_reservation_is_reported_whatever_the_toggles(owner, neighbour, window):
    await neighbour.fetch_json("PATCH", "/me", ALL_TOGGLES_OFF)
    reservation = await create_reservation(neighbour, window, end="12:00")

    await end_window(owner, window, confirmed=[reservation])

    [notification] = await list_notifications(neighbour, "reservation_voided")
    assert (notification["subjectId"], notification["spaceLabel"]) == (reservation["id"], "P-3")
    assert format_period(notification) == ("10:00", "12:00")
    assert notification["needsDismissal"]


async def test_shortened_reservation_is_reported_whatever_the_toggles(owner, neighbour, window):
    await neighbour.fetch_json("PATCH", "/me", ALL_TOGGLES_OFF)
    reservation = await create_reservation(neighbour, window, end="17:00")

    await update_window_end(owner, window, "14:00", confirmed=[reservation])

    [notification] = await list_notifications(neighbour, "reservation_shortened")
    assert notification["subjectId"] == reservation["id"]
    assert format_period(notification) == ("10:00", "14:00")
    assert notification["needsDismissal"]


async def test_notification_keeps_the_label_of_a_deleted_space(
    owner, neighbour, space, voided_notification
):
    await owner.fetch_json("DELETE", f"/spaces/{space['id']}")

    current = await fetch_list_item(neighbour, "/notifications", voided_notification)
    assert current["spaceLabel"] == "P-3"


async def test_list_is_newest_first(owner, neighbour, voided_notification):
    await create_window(owner, await create_space(owner, "P-4"))

    notifications = await neighbour.fetch_json("GET", "/notifications")

    assert [item["kind"] for item in notifications] == ["window_opened", "reservation_voided"]


async def test_list_limit_never_drops_an_undismissed_notification(
    neighbour, voided_notification, owner_connection
):
    await owner_connection.execute(
        INSERT_DISMISSED_COPIES, voided_notification["id"], MAX_LISTED_NOTIFICATIONS
    )

    notifications = await neighbour.fetch_json("GET", "/notifications")

    assert len(notifications) == MAX_LISTED_NOTIFICATIONS
    assert voided_notification in notifications


async def test_marking_as_read_leaves_newer_notifications_unread(owner, neighbour, window):
    [displayed] = await neighbour.fetch_json("GET", "/notifications")
    await create_window(owner, await create_space(owner, "P-4"))

    await neighbour.fetch_json("POST", "/notifications/read", {"upToId": displayed["id"]})

    notifications = await neighbour.fetch_json("GET", "/notifications")
    read_states = {item["spaceLabel"]: item["isRead"] for item in notifications}
    assert read_states == {"P-3": True, "P-4": False}


async def test_marking_as_read_does_not_affect_other_members(admin, neighbour, window):
    [notification] = await neighbour.fetch_json("GET", "/notifications")

    await admin.fetch_json("POST", "/notifications/read", {"upToId": notification["id"]})

    assert not (await fetch_list_item(neighbour, "/notifications", notification))["isRead"]


async def test_marking_as_read_does_not_dismiss(neighbour, voided_notification):
    await neighbour.fetch_json("POST", "/notifications/read", {"upToId": voided_notification["id"]})

    current = await fetch_list_item(neighbour, "/notifications", voided_notification)
    assert (current["isRead"], current["needsDismissal"]) == (True, True)


async def test_undismissed_notification_outlasts_its_reservation(
    neighbour, voided_notification, run_worker_at
):
    await run_worker_at("2027-01-15 10:00")

    assert await list_notifications(neighbour, "reservation_voided") == [voided_notification]


async def test_dismissed_notification_stays_listed_as_read(neighbour, voided_notification):
    await dismiss_notification(neighbour, voided_notification)

    current = await fetch_list_item(neighbour, "/notifications", voided_notification)
    assert (current["isRead"], current["needsDismissal"]) == (True, False)


async def test_dismissing_twice_succeeds(neighbour, voided_notification):
    await dismiss_notification(neighbour, voided_notification)

    assert (await dismiss_notification(neighbour, voided_notification)).status_code == 204


async def test_only_the_recipient_can_dismiss(owner, voided_notification):
    assert get_error(await dismiss_notification(owner, voided_notification)) == (403, "forbidden")


async def test_announcement_is_dropped_once_its_free_period_is_over(
    owner, admin, neighbour, space, run_worker_at
):
    window = await create_window(owner, space, "11:00", "17:00")
    await create_reservation(admin, window, "12:00", "17:00")
    await run_worker_at("11:00")
    assert len(await list_notifications(neighbour, "window_opened")) == 1

    await run_worker_at("12:00")

    assert await list_notifications(neighbour, "window_opened") == []


async def test_dismissal_covers_earlier_alerts_about_the_same_reservation(owner, neighbour, window):
    reservation = await create_reservation(neighbour, window, end="16:00")
    await update_window_end(owner, window, "15:00", confirmed=[reservation])
    await end_window(owner, window, confirmed=[reservation])
    [voided] = await list_notifications(neighbour, "reservation_voided")

    await neighbour.fetch_json("POST", f"/notifications/{voided['id']}/dismiss")

    [shortened] = await list_notifications(neighbour, "reservation_shortened")
    assert shortened["needsDismissal"] is False
