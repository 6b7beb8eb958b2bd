from datetime import datetime
from zoneinfo import ZoneInfo

TIME_ZONE = ZoneInfo("Europe/Berlin")
TODAY = "2027-01-13"  # A Wednesday.


def parse_local_time(text):
    """Parse "17:00" (on TODAY) or "2027-01-16 09:00" in the building's time zone."""
    full_text = text if " " in text else f"{TODAY} {text}"
    return datetime.fromisoformat(full_text).replace(tzinfo=TIME_ZONE)


def format_local_time(timestamp):
    """Format an API timestamp in the form that `parse_local_time` reads."""
    local_time = datetime.fromisoformat(timestamp).astimezone(TIME_ZONE)
    return f"{local_time:%Y-%m-%d %H:%M}".removeprefix(f"{TODAY} ")


def format_period(item):
    return format_local_time(item["startAt"]), format_local_time(item["endAt"])


def build_period(start, end):
    return {"startAt": parse_local_time(start) if start else None, "endAt": parse_local_time(end)}


INITIAL_TIME = parse_local_time("10:00")
