import asyncio

from nextbay.jobs import advance_due_buildings, purge_old_rows
from nextbay.services.locking import lock_building
from tests.support.factories import (
    create_building,
    create_member,
    create_recurrence_rule,
    create_reservation,
    create_space,
    create_space_request,
    create_user,
    create_window,
)
from tests.support.history import advance_90_days
from tests.support.responses import list_notifications
from tests.support.sharing import end_window, format_periods
from tests.support.table_locks import wait_for_blocked_backends
from tests.support.times import parse_local_time


async def list_stored_statuses(connection, table):
    rows = await connection.fetch(f"SELECT status FROM {table} ORDER BY start_at")
    return [row["status"] for row in rows]


async def list_announced_periods(user):
    return format_periods(await list_notifications(user, "window_opened"))


async def run_in_two_workers(job, database, clock, building, connection):
    """Run `job` twice, holding the building's lock until both runs have selected the building."""
    async with asyncio.TaskGroup() as tasks, database.begin_privileged_session() as session:
        await lock_building(session, building["id"])
        tasks.create_task(job(database, clock))
        tasks.create_task(job(database, clock))
        await wait_for_blocked_backends(connection, min_count=2)


async def test_window_is_not_announced_before_its_start(owner, neighbour, space, run_worker_at):
    await create_window(owner, space, "14:00", "17:00")

    await run_worker_at("13:59:59")

    assert await list_announced_periods(neighbour) == []


async def test_window_is_opened_and_announced_at_its_start(
    owner, neighbour, space, run_worker_at, owner_connection
):
    await create_window(owner, space, "14:00", "17:00")

    await run_worker_at("14:00")

    assert await list_stored_statuses(owner_connection, "share_windows") == ["open"]
    assert await list_announced_periods(neighbour) == [("14:00", "17:00")]


async def test_announcement_has_the_first_free_interval(
    owner, admin, neighbour, space, run_worker_at
):
    window = await create_window(owner, space, "12:00", "17:00")
    await create_reservation(admin, window, "12:00", "13:00")
    await create_reservation(admin, window, "15:00", "16:00")

    await run_worker_at("12:00")

    assert await list_announced_periods(neighbour) == [("13:00", "15:00")]


async def test_fully_reserved_window_is_not_announced(
    owner, admin, neighbour, space, run_worker_at
):
    window = await create_window(owner, space, "14:00", "17:00")
    await create_reservation(admin, window, "14:00", "17:00")

    await run_worker_at("14:00")

    assert await list_announced_periods(neighbour) == []


async def test_cancelled_window_is_not_opened(owner, space, run_worker_at, owner_connection):
    await end_window(owner, await create_window(owner, space, "14:00", "17:00"))

    await run_worker_at("14:00")

    assert await list_stored_statuses(owner_connection, "share_windows") == ["cancelled"]


async def test_window_that_started_during_an_outage_is_announced_with_its_remaining_time(
    owner, neighbour, space, run_worker_at
):
    await create_window(owner, space, "14:00", "17:00")

    await run_worker_at("15:20")

    assert await list_announced_periods(neighbour) == [("15:15", "17:00")]


async def test_window_that_passed_during_an_outage_is_never_announced(
    owner, space, run_worker_at, owner_connection
):
    await create_window(owner, space, "14:00", "17:00")

    await run_worker_at("17:00")

    assert await list_stored_statuses(owner_connection, "share_windows") == ["ended"]
    assert await owner_connection.fetchval("SELECT count(*) FROM notifications") == 0


async def test_repeated_runs_announce_once(owner, neighbour, space, run_worker_at):
    window = await create_window(owner, space, "14:00", "17:00")
    await create_reservation(neighbour, window, "14:00", "15:00")

    for now in ("14:00", "14:00", "15:00"):
        await run_worker_at(now)

    assert await list_announced_periods(neighbour) == [("15:00", "17:00")]


async def test_window_opened_by_a_write_is_not_announced_again(
    owner, neighbour, space, clock, run_worker_at
):
    await create_window(owner, space, "14:00", "17:00")
    clock.set_time(parse_local_time("14:00"))
    await create_space(neighbour, "P-4")

    await run_worker_at("14:30")

    assert await list_announced_periods(neighbour) == [("14:00", "17:00")]


async def test_one_run_announces_each_buildings_window_to_its_own_members(
    client, owner, neighbour, space, run_worker_at
):
    other_owner = await create_user(client)
    other_neighbour = await create_member(client, await create_building(other_owner, "Breza 4"))
    await create_window(other_owner, await create_space(other_owner), "14:00", "20:00")
    await create_window(owner, space, "14:00", "17:00")

    await run_worker_at("14:00")

    assert await list_announced_periods(neighbour) == [("14:00", "17:00")]
    assert await list_announced_periods(other_neighbour) == [("14:00", "20:00")]


async def test_reservation_is_completed_at_its_end(
    neighbour, window, run_worker_at, owner_connection
):
    await create_reservation(neighbour, window, "10:00", "12:00")
    await create_reservation(neighbour, window, "12:00", "14:00")

    await run_worker_at("12:00")

    assert await list_stored_statuses(owner_connection, "reservations") == ["completed", "active"]


async def test_reservation_that_ends_with_its_window_is_completed_not_voided(
    neighbour, window, run_worker_at, owner_connection
):
    await create_reservation(neighbour, window, end="17:00")

    await run_worker_at("17:00")

    assert await list_stored_statuses(owner_connection, "share_windows") == ["ended"]
    assert await list_stored_statuses(owner_connection, "reservations") == ["completed"]
    assert await list_notifications(neighbour, "reservation_voided") == []


async def test_request_expires_at_its_end(neighbour, run_worker_at, owner_connection):
    await create_space_request(neighbour, "14:00", "16:00")
    await create_space_request(neighbour, "15:00", "18:00")

    await run_worker_at("16:00")

    assert await list_stored_statuses(owner_connection, "space_requests") == ["expired", "open"]


async def test_two_workers_announce_once(
    owner, neighbour, building, space, database, clock, owner_connection, caplog
):
    await create_window(owner, space, "14:00", "17:00")
    clock.set_time(parse_local_time("14:00"))

    await run_in_two_workers(advance_due_buildings, database, clock, building, owner_connection)

    assert await list_announced_periods(neighbour) == [("14:00", "17:00")]
    assert caplog.messages == []


async def test_two_workers_create_one_next_occurrence(
    owner, building, space, database, clock, owner_connection, caplog
):
    await create_recurrence_rule(owner, space)
    clock.set_time(parse_local_time("17:30"))

    await run_in_two_workers(advance_due_buildings, database, clock, building, owner_connection)

    assert await list_stored_statuses(owner_connection, "share_windows") == ["ended", "scheduled"]
    assert caplog.messages == []


async def test_two_workers_purge_only_the_expired_rows(
    neighbour, building, window, database, clock, owner_connection, caplog
):
    await create_reservation(neighbour, window, "10:00", "12:00")
    await create_reservation(neighbour, window, "14:00", "16:00")
    await advance_90_days(clock, "13:00")

    await run_in_two_workers(purge_old_rows, database, clock, building, owner_connection)

    assert await list_stored_statuses(owner_connection, "reservations") == ["completed"]
    assert caplog.messages == []
