"""Reads and changes spaces, windows and reservations through the API."""

from tests.support.times import format_period, parse_local_time


def list_ids(items):
    return [item["id"] for item in items]


def format_periods(items):
    return [format_period(item) for item in items]


def build_confirmation(reservations):
    return {"confirmedReservationIds": list_ids(reservations)}


async def fetch_list_item(user, path, item):
    """Return the current version of `item` from the list at `path`."""
    [current] = [row for row in await user.fetch_json("GET", path) if row["id"] == item["id"]]
    return current


async def fetch_space(owner, space):
    return await fetch_list_item(owner, "/spaces", space)


async def fetch_live_window(owner, space):
    return (await fetch_space(owner, space))["window"]


async def fetch_reservation(holder, reservation):
    return await fetch_list_item(holder, "/reservations", reservation)


async def fetch_free_periods(user, window):
    return format_periods((await fetch_list_item(user, "/windows", window))["freeIntervals"])


async def end_window(owner, window, confirmed=()):
    path = f"/windows/{window['id']}/end"
    return await owner.send_request("POST", path, build_confirmation(confirmed))


async def update_window_end(owner, window, end, confirmed=()):
    body = {"endAt": parse_local_time(end), **build_confirmation(confirmed)}
    return await owner.send_request("PATCH", f"/windows/{window['id']}", body)


async def update_reservation_end(holder, reservation, end):
    body = {"endAt": parse_local_time(end)}
    return await holder.send_request("PATCH", f"/reservations/{reservation['id']}", body)


async def complete_reservation(holder, reservation):
    return await holder.send_request("POST", f"/reservations/{reservation['id']}/complete")


async def cancel_reservation(holder, reservation):
    return await holder.send_request("DELETE", f"/reservations/{reservation['id']}")


async def update_recurrence_rule(owner, rule, confirmed=(), **changes):
    body = {**rule, **changes, **build_confirmation(confirmed)}
    return await owner.send_request("PUT", f"/spaces/{rule['spaceId']}/recurrence-rule", body)


async def skip_occurrence(owner, space, occurrence_date, confirmed=()):
    body = {"occurrenceDate": occurrence_date, **build_confirmation(confirmed)}
    return await owner.send_request("POST", f"/spaces/{space['id']}/recurrence-rule/skip", body)


async def fetch_skipped_dates(owner, space):
    occurrences = (await fetch_space(owner, space))["recurrenceRule"]["occurrences"]
    return [item["occurrenceDate"] for item in occurrences if item["state"] == "skipped"]
