"""The state that My places shows for each space."""

from tests.support.factories import (
    create_recurrence_rule,
    create_reservation,
    create_space,
    create_window,
)
from tests.support.sharing import (
    cancel_reservation,
    end_window,
    fetch_live_window,
    fetch_space,
    format_periods,
)
from tests.support.times import format_period, parse_local_time

BEN = {"displayName": "Ben", "apartment": "4"}


async def test_space_without_a_window_is_idle(owner, space):
    overview = await fetch_space(owner, space)

    assert (overview["state"], overview["window"]) == ("idle", None)


async def test_space_with_an_open_window_is_shared(owner, space, window):
    overview = await fetch_space(owner, space)

    assert overview["state"] == "shared"
    assert format_period(overview["window"]) == ("10:00", "17:00")
    assert overview["window"]["reservations"] == []


async def test_space_with_a_later_window_is_scheduled(owner, space):
    await create_window(owner, space, "2027-01-16 09:00", "2027-01-16 18:00")

    overview = await fetch_space(owner, space)

    assert overview["state"] == "scheduled"
    assert format_period(overview["window"]) == ("2027-01-16 09:00", "2027-01-16 18:00")


async def test_space_with_a_running_reservation_names_the_holder(owner, neighbour, space, window):
    await create_reservation(neighbour, window)

    overview = await fetch_space(owner, space)

    assert overview["state"] == "reserved"
    assert [item["holder"] for item in overview["window"]["reservations"]] == [BEN]


async def test_shared_space_lists_upcoming_reservations_in_order(
    owner, admin, neighbour, space, window
):
    await create_reservation(admin, window, "16:00", "17:00")
    await create_reservation(neighbour, window, "14:00", "15:00")

    overview = await fetch_space(owner, space)

    reservations = overview["window"]["reservations"]
    assert overview["state"] == "shared"
    assert format_periods(reservations) == [("14:00", "15:00"), ("16:00", "17:00")]
    assert reservations[0]["holder"] == BEN


async def test_owner_sees_the_free_intervals(owner, neighbour, space, window):
    await create_reservation(neighbour, window, "12:00", "14:00")

    free_intervals = (await fetch_live_window(owner, space))["freeIntervals"]

    assert format_periods(free_intervals) == [("10:00", "12:00"), ("14:00", "17:00")]


async def test_reservation_affects_only_its_own_space(owner, neighbour, window):
    await create_window(owner, await create_space(owner, "P-4"))
    await create_reservation(neighbour, window)

    spaces = await owner.fetch_json("GET", "/spaces")

    assert {item["label"]: item["state"] for item in spaces} == {"P-3": "reserved", "P-4": "shared"}


async def test_space_is_shared_again_after_a_cancellation(owner, neighbour, space, window):
    await cancel_reservation(neighbour, await create_reservation(neighbour, window))

    overview = await fetch_space(owner, space)

    assert (overview["state"], overview["window"]["reservations"]) == ("shared", [])


async def test_state_follows_the_clock_without_the_worker(owner, neighbour, space, clock):
    window = await create_window(owner, space, "11:00", "17:00")
    await create_reservation(neighbour, window, "12:00", "14:00")

    states = []
    for now in ("10:59", "11:00", "12:00", "14:00", "17:00"):
        clock.set_time(parse_local_time(now))
        states.append((await fetch_space(owner, space))["state"])

    assert states == ["scheduled", "shared", "reserved", "shared", "idle"]


async def test_overnight_reservation_is_running_for_the_owner_after_midnight(
    owner, neighbour, space, clock
):
    window = await create_window(owner, space, end="2027-01-14 08:00")
    await create_reservation(neighbour, window, "22:00", "2027-01-14 02:00")

    clock.set_time(parse_local_time("2027-01-14 00:30"))

    assert (await fetch_space(owner, space))["state"] == "reserved"


async def test_repeated_interval_has_the_hours_of_the_latest_share(owner, space, window, clock):
    clock.set_time(parse_local_time("18:00"))
    await create_window(owner, space, "19:00", "22:00")
    clock.set_time(parse_local_time("2027-01-15 07:00"))

    overview = await fetch_space(owner, space)

    assert format_period(overview["repeatedInterval"]) == ("2027-01-15 19:00", "2027-01-15 22:00")


async def test_repeated_interval_keeps_the_planned_end_of_a_share_ended_early(
    owner, space, window, clock
):
    clock.set_time(parse_local_time("12:00"))
    await end_window(owner, window)
    clock.set_time(parse_local_time("2027-01-14 07:00"))

    overview = await fetch_space(owner, space)

    assert format_period(overview["repeatedInterval"]) == ("2027-01-14 10:00", "2027-01-14 17:00")


async def test_repeated_interval_is_null_without_a_manual_share(owner, space):
    await create_recurrence_rule(owner, space)

    assert (await fetch_space(owner, space))["repeatedInterval"] is None
