"""Creates test data through the API."""

import secrets

from dev.api_user import sign_up_user
from tests.support.times import TIME_ZONE, build_period

PASSWORD = "correct horse battery"


async def create_user(client, display_name="Resident", apartment="1"):
    email = f"user-{secrets.token_hex(6)}@example.com"
    return await sign_up_user(
        client, email=email, password=PASSWORD, display_name=display_name, apartment=apartment
    )


async def create_building(user, name="Lipa 12"):
    return await user.fetch_json("POST", "/buildings", {"name": name, "timeZone": TIME_ZONE.key})


async def create_member(client, building, display_name="Resident", apartment="1"):
    user = await create_user(client, display_name, apartment)
    await user.fetch_json("POST", "/buildings/join", {"inviteCode": building["inviteCode"]})
    return user


async def create_space(owner, label="P-3", note=None):
    return await owner.fetch_json("POST", "/spaces", {"label": label, "note": note})


async def create_window(owner, space, start=None, end="17:00"):
    body = {"spaceId": space["id"], **build_period(start, end)}
    return await owner.fetch_json("POST", "/windows", body)


async def create_reservation(holder, window, start=None, end="12:00"):
    body = {"windowId": window["id"], **build_period(start, end)}
    return await holder.fetch_json("POST", "/reservations", body)


async def create_space_request(requester, start="14:00", end="16:00"):
    return await requester.fetch_json("POST", "/space-requests", build_period(start, end))


async def create_recurrence_rule(
    owner, space, weekdays=(1, 2, 3, 4, 5), start="08:00", end="17:30"
):
    body = {"weekdays": weekdays, "startTime": start, "endTime": end}
    return await owner.fetch_json("PUT", f"/spaces/{space['id']}/recurrence-rule", body)
