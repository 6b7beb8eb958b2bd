"""Fills the demo building through the API, so that its data obeys every rule."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta

from httpx2 import AsyncClient
from sqlalchemy import exists, select
from tzlocal import get_localzone_name

from dev.api_user import ApiUser, create_client, sign_up_user
from dev.clock import SettableClock
from dev.demo_data import BUILDING_NAME, DEMO_PASSWORD, RESIDENTS, SPACES, STREET_LABEL
from nextbay.application import create_app
from nextbay.models import User
from nextbay.scheduling.intervals import floor_to_step
from nextbay.settings import ApiSettings

EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]


@dataclass
class DemoBuilding:
    """Acts as the residents. Periods are in hours from the clock's current quarter hour."""

    clock: SettableClock
    users: dict[str, ApiUser] = field(default_factory=dict)
    owners: dict[str, ApiUser] = field(default_factory=dict)
    space_ids: dict[str, str] = field(default_factory=dict)
    window_ids: dict[str, str] = field(default_factory=dict)

    def build_period(self, start_hours: float, end_hours: float) -> dict[str, datetime]:
        now = floor_to_step(self.clock())
        return {
            "startAt": now + timedelta(hours=start_hours),
            "endAt": now + timedelta(hours=end_hours),
        }

    async def share_space(self, label: str, start_hours: float, end_hours: float) -> None:
        body = {"spaceId": self.space_ids[label], **self.build_period(start_hours, end_hours)}
        window = await self.owners[label].fetch_json("POST", "/windows", body)
        self.window_ids[label] = window["id"]

    async def reserve_space(
        self, label: str, username: str, start_hours: float, end_hours: float
    ) -> str:
        body = {"windowId": self.window_ids[label], **self.build_period(start_hours, end_hours)}
        return (await self.users[username].fetch_json("POST", "/reservations", body))["id"]

    async def schedule_daily(self, label: str, start_time: str, end_time: str) -> None:
        body = {"weekdays": EVERY_DAY, "startTime": start_time, "endTime": end_time}
        path = f"/spaces/{self.space_ids[label]}/recurrence-rule"
        await self.owners[label].fetch_json("PUT", path, body)


async def add_residents(demo: DemoBuilding, client: AsyncClient) -> None:
    for resident in RESIDENTS:
        demo.users[resident.username] = await sign_up_user(
            client,
            email=resident.email,
            password=DEMO_PASSWORD,
            display_name=resident.display_name,
            apartment=resident.apartment,
        )
    admin, *neighbours = demo.users.values()
    time_zone = (get_localzone_name() or "UTC").replace("Etc/UTC", "UTC")
    body = {"name": BUILDING_NAME, "streetLabel": STREET_LABEL, "timeZone": time_zone}
    building = await admin.fetch_json("POST", "/buildings", body)
    for user in neighbours:
        demo.clock.advance_time(timedelta(hours=7))
        await user.fetch_json("POST", "/buildings/join", {"inviteCode": building["inviteCode"]})
    for space in SPACES:
        owner = demo.owners[space.label] = demo.users[space.owner_username]
        body = {"label": space.label, "note": space.note}
        demo.space_ids[space.label] = (await owner.fetch_json("POST", "/spaces", body))["id"]


async def add_history(demo: DemoBuilding, now: datetime) -> None:
    for days_ago, label, username, is_cancelled in (
        (12, "P-5", "lena", False),
        (9, "P-3", "ben", False),
        (7, "P-21", "maja", True),
        (5, "G-14", "maja", False),
        (3, "P-5", "omar", False),
        (2, "G-2", "ana", False),
    ):
        demo.clock.set_time(now - timedelta(days=days_ago))
        await demo.share_space(label, 0, 6)
        reservation_id = await demo.reserve_space(label, username, 1, 5)
        if is_cancelled:
            await demo.users[username].fetch_json("DELETE", f"/reservations/{reservation_id}")


async def add_current_activity(demo: DemoBuilding, now: datetime) -> None:
    demo.clock.set_time(now - timedelta(minutes=45))
    await demo.share_space("P-21", 0, 9)
    await demo.reserve_space("P-21", "maja", 0, 2.5)
    await demo.share_space("P-5", 0, 8)
    await demo.reserve_space("P-5", "ben", 0, 3)
    demo.clock.set_time(now)
    await demo.share_space("P-11", 0, 7.5)
    await demo.share_space("G-14", 0, 9.5)
    await demo.reserve_space("G-14", "omar", 3.5, 5.5)
    await demo.share_space("P-8", 47, 58)
    await demo.users["lena"].fetch_json("POST", "/space-requests", demo.build_period(76, 81))


async def add_schedules(demo: DemoBuilding) -> None:
    """Cover every hour of every day, so that the list has free spaces on any later day."""
    await demo.schedule_daily("G-14", "06:00", "20:00")
    await demo.schedule_daily("P-11", "08:00", "17:30")
    await demo.schedule_daily("P-21", "16:00", "09:00")
    await demo.schedule_daily("G-6", "19:00", "07:00")


async def seed_demo_building(settings: ApiSettings, now: datetime) -> None:
    """Seed the database unless it has a demo resident already."""
    demo = DemoBuilding(SettableClock(now - timedelta(days=40)))
    app = create_app(settings, demo.clock)
    has_demo_resident = exists().where(User.email.in_(resident.email for resident in RESIDENTS))
    async with app.router.lifespan_context(app), create_client(app) as client:
        async with app.state.context.database.begin_privileged_session() as session:
            if await session.scalar(select(has_demo_resident)):
                return
        await add_residents(demo, client)
        await add_history(demo, now)
        await add_current_activity(demo, now)
        await add_schedules(demo)
