from datetime import timedelta

import pytest

from nextbay.scheduling.intervals import (
    ceil_to_step,
    compute_free_intervals,
    compute_remaining_duration,
    floor_to_step,
    is_period_covered,
)
from tests.support.intervals import parse_interval, parse_timestamp

WINDOW = parse_interval("10:00", "17:00")


def parse_intervals(periods):
    return [parse_interval(*period) for period in periods]


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [("10:00", "10:00"), ("10:08", "10:00"), ("10:14:59.999", "10:00"), ("10:15", "10:15")],
)
def test_floor_rounds_down_to_the_quarter_hour(timestamp, expected):
    assert floor_to_step(parse_timestamp(timestamp)) == parse_timestamp(expected)


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [("10:00", "10:00"), ("10:00:00.001", "10:15"), ("23:46", "2027-01-14 00:00")],
)
def test_ceil_rounds_up_to_the_quarter_hour(timestamp, expected):
    assert ceil_to_step(parse_timestamp(timestamp)) == parse_timestamp(expected)


@pytest.mark.parametrize(
    ("other", "expected"),
    [
        (("08:00", "10:00"), False),
        (("12:00", "14:00"), False),
        (("11:45", "14:00"), True),
        (("10:30", "11:00"), True),
        (("09:00", "13:00"), True),
    ],
)
def test_overlap_treats_intervals_as_half_open(other, expected):
    assert parse_interval("10:00", "12:00").overlaps(parse_interval(*other)) is expected


@pytest.mark.parametrize(
    ("other", "expected"),
    [(("10:00", "17:00"), True), (("09:45", "12:00"), False), (("16:00", "17:15"), False)],
)
def test_containment_includes_both_bounds(other, expected):
    assert WINDOW.contains(parse_interval(*other)) is expected


@pytest.mark.parametrize(
    ("now", "expected_minutes"), [("09:00", 60), ("10:08", 52), ("10:30:59", 30)]
)
def test_remaining_duration_counts_whole_minutes_from_start_or_now(now, expected_minutes):
    duration = compute_remaining_duration(parse_interval("10:00", "11:00"), parse_timestamp(now))

    assert duration == timedelta(minutes=expected_minutes)


@pytest.mark.parametrize(
    ("reserved", "expected"),
    [
        pytest.param([], [("10:00", "17:00")], id="no reservation"),
        pytest.param([("10:00", "17:00")], [], id="fully reserved"),
        pytest.param([("10:00", "12:00")], [("12:00", "17:00")], id="reserved now"),
        pytest.param(
            [("14:00", "15:00"), ("11:00", "12:00")],
            [("10:00", "11:00"), ("12:00", "14:00"), ("15:00", "17:00")],
            id="unordered reservations",
        ),
        pytest.param([("10:00", "12:00"), ("12:00", "14:00")], [("14:00", "17:00")], id="adjacent"),
        pytest.param(
            [("10:00", "12:00"), ("12:30", "17:00")], [("12:00", "12:30")], id="30-minute gap"
        ),
        pytest.param([("10:15", "12:00"), ("12:15", "16:45")], [], id="three 15-minute gaps"),
    ],
)
def test_free_intervals_are_the_gaps_of_at_least_30_minutes(reserved, expected):
    free_intervals = compute_free_intervals(WINDOW, parse_intervals(reserved), WINDOW.start_at)

    assert free_intervals == parse_intervals(expected)


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("08:00", [("10:00", "12:00"), ("13:00", "17:00")]),
        ("11:08", [("11:00", "12:00"), ("13:00", "17:00")]),
        ("11:30:59", [("11:30", "12:00"), ("13:00", "17:00")]),
        ("11:31", [("13:00", "17:00")]),
        ("14:20", [("14:15", "17:00")]),
        ("16:31", []),
    ],
)
def test_free_intervals_exclude_elapsed_time(now, expected):
    reserved = [parse_interval("12:00", "13:00")]

    free_intervals = compute_free_intervals(WINDOW, reserved, parse_timestamp(now))

    assert free_intervals == parse_intervals(expected)


@pytest.mark.parametrize(
    ("intervals", "now", "expected"),
    [
        pytest.param([("14:00", "16:00")], "10:00", True, id="exact"),
        pytest.param([("14:15", "17:00")], "10:00", False, id="late start"),
        pytest.param([("10:00", "15:45")], "10:00", False, id="early end"),
        pytest.param([("14:00", "15:00"), ("15:00", "16:00")], "10:00", False, id="split"),
        pytest.param([("14:30", "17:00")], "14:40", True, id="remainder only"),
    ],
)
def test_period_is_covered_if_one_interval_contains_its_remainder(intervals, now, expected):
    period = parse_interval("14:00", "16:00")

    assert is_period_covered(period, parse_intervals(intervals), parse_timestamp(now)) is expected
