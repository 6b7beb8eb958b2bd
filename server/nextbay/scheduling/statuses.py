"""Statuses as of a given time. A stored status lags until the building's state advances."""

from datetime import datetime

from nextbay.enums import ReservationStatus, WindowStatus


def compute_live_window_status(start_at: datetime, now: datetime) -> WindowStatus:
    return WindowStatus.OPEN if start_at <= now else WindowStatus.SCHEDULED


def compute_reservation_status(
    stored_status: ReservationStatus, end_at: datetime, now: datetime
) -> ReservationStatus:
    if stored_status == ReservationStatus.ACTIVE and end_at <= now:
        return ReservationStatus.COMPLETED
    return stored_status
