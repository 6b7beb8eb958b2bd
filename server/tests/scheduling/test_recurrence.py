from datetime import date, time, timedelta
from itertools import islice

import pytest

from nextbay.scheduling.recurrence import WeeklyPattern, compute_repeated_interval
from tests.support.intervals import parse_interval, parse_timestamp
from tests.support.times import TIME_ZONE

SATURDAY = 6
SUNDAY = 7


def build_pattern(weekdays=(1, 2, 3, 4, 5), start="08:00", end="17:30"):
    return WeeklyPattern(weekdays, time.fromisoformat(start), time.fromisoformat(end), TIME_ZONE)


def get_next_occurrence(pattern, now):
    return next(pattern.iterate_occurrences(parse_timestamp(now)))


def test_occurrences_fall_on_the_chosen_weekdays():
    occurrences = build_pattern().iterate_occurrences(parse_timestamp("07:00"))

    days = [occurrence.occurrence_date.day for occurrence in islice(occurrences, 5)]

    assert days == [13, 14, 15, 18, 19]


@pytest.mark.parametrize(("now", "expected_day"), [("16:59", 13), ("17:00", 14)])
def test_occurrence_in_progress_counts_while_more_than_30_minutes_remain(now, expected_day):
    assert get_next_occurrence(build_pattern(), now).occurrence_date.day == expected_day


def test_overnight_occurrence_belongs_to_the_day_on_which_it_starts():
    pattern = build_pattern(start="22:00", end="06:00")

    occurrence = get_next_occurrence(pattern, "2027-01-16 00:30")

    assert occurrence == (date(2027, 1, 15), parse_interval("2027-01-15 22:00", "2027-01-16 06:00"))


def test_equal_start_and_end_times_mean_a_full_day():
    occurrence = get_next_occurrence(build_pattern(start="08:00", end="08:00"), "10:00")

    assert occurrence.interval == parse_interval("08:00", "2027-01-14 08:00")


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2027-03-26 00:00", "2027-03-26T07:00:00+00:00"),
        ("2027-03-27 00:00", "2027-03-29T06:00:00+00:00"),
        ("2027-10-29 00:00", "2027-10-29T06:00:00+00:00"),
        ("2027-10-30 00:00", "2027-11-01T07:00:00+00:00"),
    ],
)
def test_wall_clock_start_is_kept_across_daylight_saving_changes(now, expected):
    assert get_next_occurrence(build_pattern(), now).interval.start_at.isoformat() == expected


@pytest.mark.parametrize(
    ("now", "expected_hours"), [("2027-03-27 12:00", 7), ("2027-10-30 12:00", 9)]
)
def test_overnight_occurrence_keeps_its_wall_clock_end_when_clocks_change(now, expected_hours):
    pattern = build_pattern([SATURDAY], "22:00", "06:00")

    start_at, end_at = get_next_occurrence(pattern, now).interval

    assert end_at - start_at == timedelta(hours=expected_hours)


def test_occurrence_inside_the_nonexistent_hour_is_omitted():
    pattern = build_pattern([SUNDAY], "02:00", "03:00")

    assert get_next_occurrence(pattern, "2027-03-27 12:00").occurrence_date == date(2027, 4, 4)


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        pytest.param("07:00", ("08:00", "17:00"), id="later today"),
        pytest.param("10:08", ("10:00", "17:00"), id="from now"),
        pytest.param("16:30", ("2027-01-14 08:00", "2027-01-14 17:00"), id="tomorrow"),
        pytest.param("2027-03-29 07:00", ("2027-03-29 08:00", "2027-03-29 17:00"), id="in DST"),
    ],
)
def test_repeated_interval_is_the_next_one_with_the_same_hours(now, expected):
    previous = parse_interval("2027-01-11 08:00", "2027-01-11 17:00")

    interval = compute_repeated_interval(previous, TIME_ZONE, parse_timestamp(now))

    assert interval == parse_interval(*expected)


def test_repeated_overnight_interval_ends_on_the_next_day():
    previous = parse_interval("2027-01-10 22:00", "2027-01-11 06:00")

    interval = compute_repeated_interval(previous, TIME_ZONE, parse_timestamp("10:00"))

    assert interval == parse_interval("22:00", "2027-01-14 06:00")


def test_interval_that_would_exceed_14_days_is_not_repeated():
    previous = parse_interval("2026-12-01 12:00", "2026-12-15 12:00")

    assert compute_repeated_interval(previous, TIME_ZONE, parse_timestamp("10:00")) is None
