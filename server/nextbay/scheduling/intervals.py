"""Half-open UTC intervals, quarter-hour rounding and free time."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import NamedTuple

from nextbay import limits

TIME_STEP = timedelta(minutes=limits.TIME_STEP_MINUTES)
MIN_DURATION = timedelta(minutes=limits.MIN_DURATION_MINUTES)
MAX_LEAD_TIME = timedelta(days=limits.MAX_DAYS_AHEAD)
HISTORY_RETENTION = timedelta(days=limits.HISTORY_DAYS)


class Interval(NamedTuple):
    start_at: datetime
    end_at: datetime

    def overlaps(self, other: "Interval") -> bool:
        return self.start_at < other.end_at and other.start_at < self.end_at

    def contains(self, other: "Interval") -> bool:
        return self.start_at <= other.start_at and other.end_at <= self.end_at


def truncate_to_minute(timestamp: datetime) -> datetime:
    return timestamp.replace(second=0, microsecond=0)


def floor_to_step(timestamp: datetime) -> datetime:
    minute = timestamp.minute - timestamp.minute % limits.TIME_STEP_MINUTES
    return timestamp.replace(minute=minute, second=0, microsecond=0)


def ceil_to_step(timestamp: datetime) -> datetime:
    floored = floor_to_step(timestamp)
    return floored if floored == timestamp else floored + TIME_STEP


def compute_remaining_duration(interval: Interval, now: datetime) -> timedelta:
    """Return the length of `interval` from the later of its start and `now`, ignoring seconds."""
    return interval.end_at - max(interval.start_at, truncate_to_minute(now))


def trim_elapsed_time(interval: Interval, now: datetime) -> Interval:
    """Remove the part of `interval` that lies before the current quarter hour."""
    return Interval(max(interval.start_at, floor_to_step(now)), interval.end_at)


def compute_free_intervals(
    window: Interval, reserved_intervals: Iterable[Interval], now: datetime
) -> list[Interval]:
    """Return, in order, the unreserved parts of `window` that still fit a reservation."""
    gaps = []
    gap_start_at = trim_elapsed_time(window, now).start_at
    for reserved in sorted(reserved_intervals):
        gaps.append(Interval(gap_start_at, reserved.start_at))
        gap_start_at = max(gap_start_at, reserved.end_at)
    gaps.append(Interval(gap_start_at, window.end_at))
    return [gap for gap in gaps if compute_remaining_duration(gap, now) >= MIN_DURATION]


def is_period_covered(period: Interval, intervals: Iterable[Interval], now: datetime) -> bool:
    """Return whether one of `intervals` contains all that remains of `period`."""
    remaining_period = trim_elapsed_time(period, now)
    return any(interval.contains(remaining_period) for interval in intervals)
