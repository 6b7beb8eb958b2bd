"""Periods that repeat at the same wall-clock time, across daylight-saving changes."""

from collections.abc import Collection, Iterator, Mapping
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, time, timedelta
from itertools import count
from typing import NamedTuple
from zoneinfo import ZoneInfo

from nextbay.scheduling.intervals import (
    MAX_LEAD_TIME,
    Interval,
    compute_remaining_duration,
    trim_elapsed_time,
)
from nextbay.scheduling.periods import is_valid_window_duration

ONE_DAY = timedelta(days=1)


class DatedInterval(NamedTuple):
    occurrence_date: date
    interval: Interval


def get_earliest_occurrence_date(time_zone: ZoneInfo, now: datetime) -> date:
    """Return yesterday's local date, because an overnight occurrence can still be in progress."""
    return now.astimezone(time_zone).date() - ONE_DAY


def convert_to_utc(local_start: datetime, local_end: datetime, time_zone: ZoneInfo) -> Interval:
    return Interval(
        local_start.replace(tzinfo=time_zone).astimezone(UTC),
        local_end.replace(tzinfo=time_zone).astimezone(UTC),
    )


@dataclass(frozen=True)
class WeeklyPattern:
    """ISO weekdays and hours. An `end_time` that is not after `start_time` is on the next day."""

    weekdays: Collection[int]
    start_time: time
    end_time: time
    time_zone: ZoneInfo
    changed_ends: Mapping[date, datetime] = field(default_factory=dict)

    @property
    def wall_clock_duration(self) -> timedelta:
        start = datetime.combine(date.min, self.start_time)
        end = datetime.combine(date.min, self.end_time)
        return end - start if end > start else end + ONE_DAY - start

    def find_interval(self, occurrence_date: date, now: datetime) -> Interval | None:
        """Return the occurrence that starts on that date, if what remains of it makes a window."""
        if occurrence_date.isoweekday() not in self.weekdays:
            return None
        start = datetime.combine(occurrence_date, self.start_time)
        interval = convert_to_utc(start, start + self.wall_clock_duration, self.time_zone)
        changed_end_at = self.changed_ends.get(occurrence_date)
        if changed_end_at and changed_end_at > interval.start_at:
            interval = Interval(interval.start_at, changed_end_at)
        is_valid = is_valid_window_duration(compute_remaining_duration(interval, now))
        return interval if is_valid else None

    def iterate_occurrences(self, now: datetime) -> Iterator[DatedInterval]:
        """Yield the occurrence in progress, if there is one, and all later ones, without end."""
        earliest_date = get_earliest_occurrence_date(self.time_zone, now)
        for day_offset in count():
            occurrence_date = earliest_date + timedelta(days=day_offset)
            if interval := self.find_interval(occurrence_date, now):
                yield DatedInterval(occurrence_date, interval)


def compute_repeated_interval(
    previous: Interval, time_zone: ZoneInfo, now: datetime
) -> Interval | None:
    """Move `previous` to today, or else tomorrow, at the same wall-clock hours."""
    start = previous.start_at.astimezone(time_zone)
    end = previous.end_at.astimezone(time_zone)
    offset_to_today = now.astimezone(time_zone).date() - start.date()
    for offset in (offset_to_today, offset_to_today + ONE_DAY):
        interval = convert_to_utc(start + offset, end + offset, time_zone)
        is_long_enough = is_valid_window_duration(compute_remaining_duration(interval, now))
        if is_long_enough and interval.end_at <= now + MAX_LEAD_TIME:
            return trim_elapsed_time(interval, now)
    return None
