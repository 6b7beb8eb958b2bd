from datetime import UTC, datetime, timedelta


class SettableClock:
    """A clock that moves only when it is told to."""

    def __init__(self, now: datetime) -> None:
        self.set_time(now)

    def __call__(self) -> datetime:
        return self._now

    def set_time(self, now: datetime) -> None:
        self._now = now.astimezone(UTC)

    def advance_time(self, duration: timedelta) -> None:
        self._now += duration
