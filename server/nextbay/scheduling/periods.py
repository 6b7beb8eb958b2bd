"""Rounding and validation of the periods that members ask for.

A window rounds inward, so it is never longer than the owner offered. A reservation rounds
outward, so it is never shorter than the holder asked.
"""

from datetime import datetime, timedelta

from nextbay.errors import ApiError, ErrorCode
from nextbay.scheduling.intervals import (
    MAX_LEAD_TIME,
    MIN_DURATION,
    Interval,
    ceil_to_step,
    compute_remaining_duration,
    floor_to_step,
)


def resolve_window_interval(start_at: datetime | None, end_at: datetime, now: datetime) -> Interval:
    start_at = start_at or now
    validate_start(start_at, now)
    rounded_start_at = floor_to_step(now) if start_at <= now else ceil_to_step(start_at)
    interval = Interval(rounded_start_at, floor_to_step(end_at))
    validate_lead_time(interval.end_at, now)
    validate_window_duration(compute_remaining_duration(interval, now))
    return interval


def resolve_window_edit(start_at: datetime, end_at: datetime, now: datetime) -> Interval:
    interval = Interval(start_at, floor_to_step(end_at))
    validate_future_end(interval.end_at, now)
    validate_lead_time(interval.end_at, now)
    validate_window_duration(interval.end_at - start_at)
    return interval


def resolve_reservation_interval(
    start_at: datetime | None, end_at: datetime, now: datetime
) -> Interval:
    start_at = start_at or now
    validate_start(start_at, now)
    interval = Interval(floor_to_step(start_at), ceil_to_step(end_at))
    validate_lead_time(interval.end_at, now)
    validate_reservation_duration(compute_remaining_duration(interval, now))
    return interval


def resolve_reservation_edit(start_at: datetime, end_at: datetime, now: datetime) -> Interval:
    validate_future_end(end_at, now)
    interval = Interval(start_at, ceil_to_step(end_at))
    validate_reservation_duration(interval.end_at - start_at)
    return interval


def can_shorten_reservation(reservation: Interval, window: Interval) -> bool:
    """Return whether `reservation`, cut at the end of `window`, is valid inside `window`."""
    return window.start_at <= reservation.start_at <= window.end_at - MIN_DURATION


def is_valid_window_duration(duration: timedelta) -> bool:
    return duration > MIN_DURATION


def validate_start(start_at: datetime, now: datetime) -> None:
    min_start_at = floor_to_step(now)
    if start_at < min_start_at:
        raise ApiError(
            ErrorCode.START_IN_PAST,
            f"start_at={start_at.isoformat()} precedes min_start_at={min_start_at.isoformat()}",
            field="startAt",
        )


def validate_future_end(end_at: datetime, now: datetime) -> None:
    if end_at <= now:
        raise ApiError(
            ErrorCode.END_IN_PAST,
            f"end_at={end_at.isoformat()} is not after now={now.isoformat()}",
            field="endAt",
        )


def validate_lead_time(end_at: datetime, now: datetime) -> None:
    max_end_at = now + MAX_LEAD_TIME
    if end_at > max_end_at:
        raise ApiError(
            ErrorCode.END_TOO_FAR_AHEAD,
            f"end_at={end_at.isoformat()} exceeds max_end_at={max_end_at.isoformat()}",
            field="endAt",
        )


def validate_window_duration(duration: timedelta, *, field: str = "endAt") -> None:
    if not is_valid_window_duration(duration):
        raise ApiError(
            ErrorCode.WINDOW_TOO_SHORT,
            f"duration={duration} does not exceed min_duration={MIN_DURATION}",
            field=field,
        )


def validate_reservation_duration(duration: timedelta) -> None:
    if duration < MIN_DURATION:
        raise ApiError(
            ErrorCode.RESERVATION_TOO_SHORT,
            f"duration={duration} is less than min_duration={MIN_DURATION}",
            field="endAt",
        )
