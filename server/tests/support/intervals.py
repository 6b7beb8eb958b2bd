"""Builds the UTC values that `nextbay.scheduling` takes, from times in the building's zone."""

from datetime import UTC

from nextbay.scheduling.intervals import Interval
from tests.support.times import parse_local_time


def parse_timestamp(text):
    return parse_local_time(text).astimezone(UTC)


def parse_interval(start, end):
    return Interval(parse_timestamp(start), parse_timestamp(end))
