import asyncio

import pytest

from nextbay.jobs import advance_due_buildings
from tests.support.factories import (
    create_building,
    create_member,
    create_space,
    create_user,
    create_window,
)
from tests.support.responses import list_notifications
from tests.support.table_locks import block_writes, wait_for_blocked_backends
from tests.support.times import parse_local_time


@pytest.fixture
async def recipients(client, clock):
    """One member in each of three buildings, whose windows are due to be announced."""
    members = []
    for _ in range(3):
        owner = await create_user(client)
        members.append(await create_member(client, await create_building(owner)))
        await create_window(owner, await create_space(owner), start="12:00")
    clock.set_time(parse_local_time("12:00"))
    return members


async def count_announcements(recipients):
    return [len(await list_notifications(member, "window_opened")) for member in recipients]


async def run_job_with_first_building_failing(database, clock, owner_connection):
    async with block_writes(owner_connection, "notifications"):
        job = asyncio.create_task(advance_due_buildings(database, clock))
        [process_id] = await wait_for_blocked_backends(owner_connection)
        await owner_connection.execute("SELECT pg_terminate_backend($1, 10000)", process_id)
    await job


async def test_failure_in_one_building_stops_no_other(
    database, clock, owner_connection, recipients
):
    await run_job_with_first_building_failing(database, clock, owner_connection)

    assert sorted(await count_announcements(recipients)) == [0, 1, 1]


async def test_failed_building_is_advanced_by_the_next_run(
    database, clock, owner_connection, recipients
):
    await run_job_with_first_building_failing(database, clock, owner_connection)

    await advance_due_buildings(database, clock)

    assert await count_announcements(recipients) == [1, 1, 1]


async def test_two_workers_announce_each_window_once(database, clock, owner_connection, recipients):
    async with block_writes(owner_connection, "notifications"):
        jobs = asyncio.gather(*(advance_due_buildings(database, clock) for _ in range(2)))
        await wait_for_blocked_backends(owner_connection, min_count=2)
    await jobs

    assert await count_announcements(recipients) == [1, 1, 1]
