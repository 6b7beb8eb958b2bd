"""The lists of open and scheduled windows."""

import pytest

from tests.support.factories import create_reservation, create_space, create_window
from tests.support.sharing import end_window, fetch_free_periods, format_periods
from tests.support.times import parse_local_time


async def list_labels(user, query="open=1"):
    windows = await user.fetch_json("GET", f"/windows?{query}")
    return [window["space"]["label"] for window in windows]


async def test_list_is_empty_while_nothing_is_shared(neighbour, space):
    assert await list_labels(neighbour) == []


async def test_row_has_the_space_the_owner_and_the_free_time(neighbour, space, window):
    [row] = await neighbour.fetch_json("GET", "/windows?open=1")

    assert row["id"] == window["id"]
    assert row["space"] == {"id": space["id"], "label": "P-3", "note": "Level -1"}
    assert row["owner"] == {"displayName": "Ana Novak", "apartment": "12"}
    assert format_periods(row["freeIntervals"]) == [("10:00", "17:00")]


@pytest.mark.parametrize(("start", "query"), [(None, "open=1"), ("14:00", "scheduled=1")])
async def test_own_windows_are_not_listed(owner, space, start, query):
    await create_window(owner, space, start)

    assert await list_labels(owner, query) == []


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("open=1", ["P-3"]),
        ("scheduled=1", ["P-1"]),
        ("open=1&scheduled=1", ["P-3", "P-1"]),
        ("", ["P-3", "P-1"]),
    ],
)
async def test_query_selects_open_or_scheduled_windows(owner, neighbour, window, query, expected):
    await create_window(owner, await create_space(owner, "P-1"), "14:00")

    assert await list_labels(neighbour, query) == expected


async def test_scheduled_window_is_open_at_its_start_without_the_worker(
    owner, neighbour, space, clock
):
    await create_window(owner, space, "14:00")

    clock.set_time(parse_local_time("14:00"))

    assert await list_labels(neighbour, "open=1") == ["P-3"]
    assert await list_labels(neighbour, "scheduled=1") == []


@pytest.mark.parametrize(("now", "expected"), [("16:30:59", ["P-3"]), ("16:31", []), ("17:00", [])])
async def test_window_is_listed_while_30_minutes_remain(neighbour, window, clock, now, expected):
    clock.set_time(parse_local_time(now))

    assert await list_labels(neighbour) == expected


async def test_window_ended_early_is_not_listed(owner, neighbour, window):
    await end_window(owner, window)

    assert await list_labels(neighbour) == []


async def test_fully_reserved_window_is_not_listed(admin, neighbour, window):
    await create_reservation(admin, window, end="17:00")

    assert await list_labels(neighbour) == []


async def test_window_without_30_contiguous_free_minutes_is_not_listed(admin, neighbour, window):
    await create_reservation(admin, window, "10:15", "12:00")
    await create_reservation(admin, window, "12:15", "16:45")

    assert await list_labels(neighbour) == []


async def test_free_intervals_surround_the_reservations(admin, neighbour, window):
    await create_reservation(admin, window, "12:00", "14:00")

    assert await fetch_free_periods(neighbour, window) == [("10:00", "12:00"), ("14:00", "17:00")]


async def test_spaces_free_now_are_in_natural_label_order(owner, neighbour, clock):
    await create_window(owner, await create_space(owner, "P-10"))
    clock.set_time(parse_local_time("11:00"))
    await create_window(owner, await create_space(owner, "P-2"))

    assert await list_labels(neighbour) == ["P-2", "P-10"]


async def test_space_reserved_now_and_free_later_is_listed_last(owner, admin, neighbour, window):
    await create_window(owner, await create_space(owner, "P-9"))

    await create_reservation(admin, window, end="12:00")

    assert await list_labels(neighbour) == ["P-9", "P-3"]
    assert await fetch_free_periods(neighbour, window) == [("12:00", "17:00")]


async def test_scheduled_windows_are_listed_earliest_first(owner, neighbour):
    await create_window(owner, await create_space(owner, "P-1"), "15:00")
    await create_window(owner, await create_space(owner, "P-2"), "12:00")

    assert await list_labels(neighbour, "scheduled=1") == ["P-2", "P-1"]


async def test_list_does_not_reveal_who_reserved(admin, neighbour, window):
    await create_reservation(neighbour, window)

    response = await admin.send_request("GET", "/windows?open=1")

    assert window["id"] in response.text
    assert neighbour.id not in response.text
    assert "Ben" not in response.text
