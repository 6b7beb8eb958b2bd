"""A building whose admin has a row in every table that can refer to a user."""

from dataclasses import dataclass

from dev.api_user import ApiUser
from tests.support import factories
from tests.support.accounts import fetch_reset_code
from tests.support.times import TIME_ZONE

DEVICE_ID = "phone-1"


@dataclass(frozen=True)
class PopulatedBuilding:
    """Every row belongs to `admin` unless its name says `neighbour`."""

    id: str
    invite_code: str
    admin: ApiUser
    neighbour: ApiUser
    reset_code: str
    idle_space_id: str
    shared_space_id: str
    recurring_space_id: str
    window_id: str
    neighbour_space_id: str
    neighbour_window_id: str
    neighbour_reservation_id: str
    reservation_id: str
    space_request_id: str
    notification_id: int


async def create_populated_building(app, client, name):
    """Each name, label and note in the building contains `name`, so that a leak can be found."""
    admin = await factories.create_user(client, f"{name} admin")
    await admin.send_request("POST", "/buildings/join", {"inviteCode": "WRONG"})
    building = await admin.fetch_json(
        "POST", "/buildings", {"name": name, "streetLabel": f"{name} 1", "timeZone": TIME_ZONE.key}
    )
    neighbour = await factories.create_member(client, building, f"{name} neighbour")
    for user in (admin, neighbour):
        device = {"platform": "ios", "token": f"{name} push token"}
        await user.fetch_json("PUT", f"/devices/{DEVICE_ID}", device)

    idle_space = await factories.create_space(admin, f"{name} idle")
    shared_space = await factories.create_space(admin, f"{name} shared", note=f"{name} note")
    recurring_space = await factories.create_space(admin, f"{name} recurring")
    await factories.create_recurrence_rule(admin, recurring_space, weekdays=[6])
    window = await factories.create_window(admin, shared_space)
    neighbour_reservation = await factories.create_reservation(neighbour, window)

    neighbour_space = await factories.create_space(neighbour, f"{name} garage")
    neighbour_window = await factories.create_window(neighbour, neighbour_space)
    reservation = await factories.create_reservation(admin, neighbour_window)
    space_request = await factories.create_space_request(admin)
    notifications = await admin.fetch_json("GET", "/notifications")
    reset_code = await fetch_reset_code(app, client, admin.email)
    await enqueue_voided_mail(owner=neighbour, holder=admin, label=f"{name} yard")

    return PopulatedBuilding(
        id=building["id"],
        invite_code=building["inviteCode"],
        admin=admin,
        neighbour=neighbour,
        reset_code=reset_code,
        idle_space_id=idle_space["id"],
        shared_space_id=shared_space["id"],
        recurring_space_id=recurring_space["id"],
        window_id=window["id"],
        neighbour_space_id=neighbour_space["id"],
        neighbour_window_id=neighbour_window["id"],
        neighbour_reservation_id=neighbour_reservation["id"],
        reservation_id=reservation["id"],
        space_request_id=space_request["id"],
        notification_id=notifications[0]["id"],
    )


async def enqueue_voided_mail(*, owner, holder, label):
    window = await factories.create_window(owner, await factories.create_space(owner, label))
    reservation = await factories.create_reservation(holder, window)
    body = {"confirmedReservationIds": [reservation["id"]]}
    await owner.fetch_json("POST", f"/windows/{window['id']}/end", body)
