from datetime import timedelta

import pytest

from nextbay.jobs import purge_old_rows
from tests.support.factories import (
    create_recurrence_rule,
    create_reservation,
    create_space_request,
    create_user,
    create_window,
)
from tests.support.history import advance_90_days
from tests.support.responses import get_error
from tests.support.sharing import fetch_live_window, list_ids, update_window_end
from tests.support.times import format_period, parse_local_time

UNKNOWN_INVITE_CODE = {"inviteCode": "ZZZZZZZZ"}


@pytest.fixture
def count_rows(owner_connection):
    return lambda table: owner_connection.fetchval(f"SELECT count(*) FROM {table}")


@pytest.mark.parametrize(("start", "expected_count"), [("16:59", 1), ("17:00", 0)])
async def test_history_is_deleted_90_days_after_its_end(
    admin, neighbour, window, database, clock, count_rows, start, expected_count
):
    await create_reservation(neighbour, window, end="17:00")
    await create_space_request(admin, end="17:00")
    await advance_90_days(clock, start)

    await purge_old_rows(database, clock)

    assert await count_rows("reservations") == expected_count
    assert await count_rows("share_windows") == expected_count
    assert await count_rows("space_requests") == expected_count


async def test_voided_reservation_past_its_windows_end_is_kept_for_90_days(
    owner, neighbour, space, database, clock
):
    window = await create_window(owner, space, end="2027-01-20 17:00")
    voided = await create_reservation(neighbour, window, "2027-01-20 10:00", "2027-01-20 12:00")
    await update_window_end(owner, window, "17:00", confirmed=[voided])
    await advance_90_days(clock, "18:00", neighbour)

    await purge_old_rows(database, clock)

    assert list_ids(await neighbour.fetch_json("GET", "/reservations")) == [voided["id"]]


@pytest.mark.parametrize(("start", "expected_count"), [("09:59", 1), ("10:00", 0)])
async def test_notification_is_deleted_after_90_days(
    neighbour, window, database, clock, count_rows, start, expected_count
):
    await create_reservation(neighbour, window)
    await advance_90_days(clock, start)

    await purge_old_rows(database, clock)

    assert await count_rows("notifications") == expected_count


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("15:59", {"space_requested", "window_opened"}),
        ("16:00", {"window_opened"}),
        ("17:00", set()),
    ],
)
async def test_announcement_is_deleted_once_its_subject_is_over(
    neighbour, window, database, clock, owner_connection, now, expected
):
    await create_space_request(neighbour, "14:00", "16:00")
    clock.set_time(parse_local_time(now))

    await purge_old_rows(database, clock)

    rows = await owner_connection.fetch("SELECT kind FROM notifications")
    assert {row["kind"] for row in rows} == expected


async def test_announcements_beyond_one_batch_are_deleted_in_one_run(
    neighbour, window, database, clock, count_rows, monkeypatch
):
    monkeypatch.setattr("nextbay.services.retention.NOTIFICATION_BATCH_SIZE", 1)
    initial_count = await count_rows("notifications")
    clock.set_time(parse_local_time("17:00"))

    await purge_old_rows(database, clock)

    assert (initial_count, await count_rows("notifications")) == (2, 0)


@pytest.mark.parametrize(("start", "expected_count"), [("16:59", 1), ("17:00", 0)])
async def test_deleted_space_is_purged_with_the_last_of_its_history(
    owner, space, window, database, clock, count_rows, start, expected_count
):
    clock.set_time(parse_local_time("18:00"))
    await owner.fetch_json("DELETE", f"/spaces/{space['id']}")
    await advance_90_days(clock, start)

    await purge_old_rows(database, clock)

    assert await count_rows("spaces") == expected_count


async def test_space_outlasts_its_history(owner, space, window, database, clock):
    await advance_90_days(clock, "18:00", owner)

    await purge_old_rows(database, clock)

    assert list_ids(await owner.fetch_json("GET", "/spaces")) == [space["id"]]


async def test_schedule_continues_when_its_only_window_is_purged(owner, space, database, clock):
    await create_recurrence_rule(owner, space)
    await advance_90_days(clock, "18:00", owner)

    await purge_old_rows(database, clock)

    window = await fetch_live_window(owner, space)
    assert format_period(window) == ("2027-04-14 08:00", "2027-04-14 17:30")


async def test_only_auth_sessions_unused_for_90_days_are_deleted(
    admin, neighbour, database, clock, owner_connection
):
    await advance_90_days(clock, "10:00", neighbour)

    await purge_old_rows(database, clock)

    rows = await owner_connection.fetch("SELECT user_id::text FROM auth_sessions")
    assert [row["user_id"] for row in rows] == [neighbour.id]


@pytest.mark.parametrize(("start", "expected_count"), [("09:59", 1), ("10:00", 0)])
async def test_device_registration_is_deleted_90_days_after_its_last_update(
    admin, database, clock, count_rows, start, expected_count
):
    await admin.fetch_json("PUT", "/devices/phone-1", {"platform": "ios"})
    await advance_90_days(clock, start)

    await purge_old_rows(database, clock)

    assert await count_rows("device_registrations") == expected_count


@pytest.mark.parametrize(("minutes", "expected_count"), [(29, 1), (30, 0)])
async def test_reset_code_and_its_mail_are_deleted_once_expired(
    client, admin, database, clock, count_rows, minutes, expected_count
):
    await client.post("/auth/forgot", json={"email": admin.email})
    clock.advance_time(timedelta(minutes=minutes))

    await purge_old_rows(database, clock)

    assert await count_rows("password_resets") == expected_count
    assert await count_rows("outgoing_mail") == expected_count


async def test_expired_attempt_counters_are_deleted(client, database, clock, count_rows):
    user = await create_user(client)
    await user.send_request("POST", "/buildings/join", UNKNOWN_INVITE_CODE)
    clock.advance_time(timedelta(days=2))

    await purge_old_rows(database, clock)

    assert await count_rows("failed_join_attempts") == 0
    assert await count_rows("rate_limit_counters") == 0


async def test_purge_does_not_release_a_join_lock(client, database, clock):
    user = await create_user(client)
    for now in ("10:00", "10:09", "10:09", "10:09", "10:09"):
        clock.set_time(parse_local_time(now))
        await user.send_request("POST", "/buildings/join", UNKNOWN_INVITE_CODE)
    clock.set_time(parse_local_time("10:18"))

    await purge_old_rows(database, clock)

    response = await user.send_request("POST", "/buildings/join", UNKNOWN_INVITE_CODE)
    assert get_error(response) == (429, "join_locked")
