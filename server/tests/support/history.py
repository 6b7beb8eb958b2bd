from datetime import timedelta

from tests.support.times import parse_local_time


async def advance_90_days(clock, start, *users):
    """Set the clock to 90 days after `start`. A request halfway keeps `users` signed in."""
    clock.set_time(parse_local_time(start))
    clock.advance_time(timedelta(days=45))
    for user in users:
        await user.fetch_json("GET", "/me")
    clock.advance_time(timedelta(days=45))
