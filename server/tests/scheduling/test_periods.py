from datetime import timedelta

import pytest

from nextbay.errors import ApiError
from nextbay.scheduling.periods import (
    can_shorten_reservation,
    resolve_reservation_edit,
    resolve_reservation_interval,
    resolve_window_edit,
    resolve_window_interval,
)
from tests.support.intervals import parse_interval, parse_timestamp


def parse_arguments(*times):
    return [parse_timestamp(text) if text else None for text in times]


@pytest.mark.parametrize(
    ("start", "end", "expected"),
    [
        pytest.param(None, "17:00", ("10:00", "17:00"), id="omitted start"),
        pytest.param("10:08", "17:00", ("10:00", "17:00"), id="start equal to now"),
        pytest.param("10:00", "17:00", ("10:00", "17:00"), id="current quarter hour"),
        pytest.param("10:09", "17:00", ("10:15", "17:00"), id="start just after now"),
        pytest.param("12:01", "16:59", ("12:15", "16:45"), id="both bounds"),
    ],
)
def test_window_rounds_inward_unless_it_starts_now(start, end, expected):
    interval = resolve_window_interval(*parse_arguments(start, end, "10:08"))

    assert interval == parse_interval(*expected)


@pytest.mark.parametrize(
    ("start", "end", "now"),
    [
        pytest.param("12:00", "12:45", "10:00", id="45 minutes"),
        pytest.param(None, "10:45", "10:14:59", id="31 minutes ignoring seconds"),
        pytest.param(None, "2027-01-27 10:00", "10:00", id="336 hours"),
        pytest.param(None, "2027-04-03 11:00", "2027-03-20 10:00", id="336 hours into DST"),
    ],
)
def test_window_at_a_limit_is_accepted(start, end, now):
    interval = resolve_window_interval(*parse_arguments(start, end, now))

    assert interval.end_at == parse_timestamp(end)


@pytest.mark.parametrize(
    ("start", "end", "now", "expected"),
    [
        ("09:59", "17:00", "10:08", ("start_in_past", "startAt")),
        ("12:00", "12:30", "10:00", ("window_too_short", "endAt")),
        ("12:01", "12:59", "10:00", ("window_too_short", "endAt")),
        ("14:00", "12:00", "10:00", ("window_too_short", "endAt")),
        (None, "17:00", "16:30", ("window_too_short", "endAt")),
        (None, "2027-01-27 10:15", "10:08", ("end_too_far_ahead", "endAt")),
        ("2027-01-27 09:00", "2027-01-27 12:00", "10:00", ("end_too_far_ahead", "endAt")),
        (None, "2027-11-06 10:00", "2027-10-23 10:00", ("end_too_far_ahead", "endAt")),
    ],
)
def test_window_beyond_a_limit_is_refused(start, end, now, expected):
    with pytest.raises(ApiError) as error:
        resolve_window_interval(*parse_arguments(start, end, now))

    assert (error.value.code, error.value.field) == expected


def test_window_edit_rounds_the_end_down():
    interval = resolve_window_edit(*parse_arguments("10:00", "15:14", "12:00"))

    assert interval == parse_interval("10:00", "15:00")


def test_window_edit_counts_the_length_from_the_start():
    interval = resolve_window_edit(*parse_arguments("10:00", "12:15", "12:10"))

    assert interval == parse_interval("10:00", "12:15")


@pytest.mark.parametrize(
    ("end", "now", "expected"),
    [
        ("12:00", "12:00", "end_in_past"),
        ("12:10", "12:05", "end_in_past"),
        ("10:30", "10:05", "window_too_short"),
        ("2027-01-27 12:15", "12:00", "end_too_far_ahead"),
    ],
)
def test_window_edit_beyond_a_limit_is_refused(end, now, expected):
    with pytest.raises(ApiError) as error:
        resolve_window_edit(*parse_arguments("10:00", end, now))

    assert error.value.code == expected


@pytest.mark.parametrize(
    ("start", "end", "expected"),
    [
        pytest.param(None, "12:08", ("10:00", "12:15"), id="2 hours from now"),
        pytest.param("12:14", "13:01", ("12:00", "13:15"), id="both bounds"),
        pytest.param("12:00", "13:00", ("12:00", "13:00"), id="already on the quarter hour"),
    ],
)
def test_reservation_rounds_outward(start, end, expected):
    interval = resolve_reservation_interval(*parse_arguments(start, end, "10:08"))

    assert interval == parse_interval(*expected)


@pytest.mark.parametrize(("start", "now"), [("12:00", "10:00"), (None, "12:00:59")])
def test_reservation_of_30_minutes_is_accepted(start, now):
    interval = resolve_reservation_interval(*parse_arguments(start, "12:30", now))

    assert interval == parse_interval("12:00", "12:30")


def test_reservation_length_is_elapsed_time_across_a_daylight_saving_change():
    now = parse_timestamp("2027-10-31 02:45")

    interval = resolve_reservation_interval(None, now + timedelta(minutes=30), now)

    assert interval.end_at.isoformat() == "2027-10-31T01:15:00+00:00"


@pytest.mark.parametrize(
    ("start", "end", "now", "expected"),
    [
        ("09:59", "12:00", "10:08", ("start_in_past", "startAt")),
        ("12:00", "12:15", "10:00", ("reservation_too_short", "endAt")),
        ("14:00", "12:00", "10:00", ("reservation_too_short", "endAt")),
        (None, "10:30", "10:01", ("reservation_too_short", "endAt")),
        (None, "2027-03-28 03:00", "2027-03-28 01:45", ("reservation_too_short", "endAt")),
        (None, "2027-01-27 10:15", "10:00", ("end_too_far_ahead", "endAt")),
    ],
)
def test_reservation_beyond_a_limit_is_refused(start, end, now, expected):
    with pytest.raises(ApiError) as error:
        resolve_reservation_interval(*parse_arguments(start, end, now))

    assert (error.value.code, error.value.field) == expected


def test_reservation_edit_rounds_the_end_up():
    interval = resolve_reservation_edit(*parse_arguments("10:00", "13:01", "11:00"))

    assert interval == parse_interval("10:00", "13:15")


def test_reservation_edit_counts_the_length_from_the_start():
    interval = resolve_reservation_edit(*parse_arguments("10:00", "12:15", "11:55"))

    assert interval == parse_interval("10:00", "12:15")


@pytest.mark.parametrize(
    ("end", "now", "expected"),
    [("11:05", "11:05", "end_in_past"), ("10:15", "10:05", "reservation_too_short")],
)
def test_reservation_edit_beyond_a_limit_is_refused(end, now, expected):
    with pytest.raises(ApiError) as error:
        resolve_reservation_edit(*parse_arguments("10:00", end, now))

    assert error.value.code == expected


@pytest.mark.parametrize(
    ("window", "expected"),
    [
        pytest.param(("10:00", "14:30"), True, id="30 minutes remain"),
        pytest.param(("10:00", "14:15"), False, id="15 minutes remain"),
        pytest.param(("10:00", "13:00"), False, id="nothing remains"),
        pytest.param(("14:15", "15:30"), False, id="window starts later"),
    ],
)
def test_reservation_can_be_shortened_only_if_it_stays_valid(window, expected):
    reservation = parse_interval("14:00", "16:00")

    assert can_shorten_reservation(reservation, parse_interval(*window)) is expected
