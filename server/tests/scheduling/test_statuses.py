import pytest

from nextbay.enums import ReservationStatus
from nextbay.scheduling.statuses import compute_live_window_status, compute_reservation_status
from tests.support.intervals import parse_timestamp

NOON = parse_timestamp("12:00")


@pytest.mark.parametrize(("now", "expected"), [("11:59:59", "scheduled"), ("12:00", "open")])
def test_window_opens_at_its_start(now, expected):
    assert compute_live_window_status(NOON, parse_timestamp(now)) == expected


@pytest.mark.parametrize(("now", "expected"), [("11:59:59", "active"), ("12:00", "completed")])
def test_active_reservation_completes_at_its_end(now, expected):
    status = compute_reservation_status(ReservationStatus.ACTIVE, NOON, parse_timestamp(now))

    assert status == expected


@pytest.mark.parametrize("status", [ReservationStatus.CANCELLED, ReservationStatus.VOIDED])
def test_inactive_reservation_keeps_its_status_after_its_end(status):
    assert compute_reservation_status(status, NOON, parse_timestamp("13:00")) == status
