"""The residents and spaces of the demo building. All are fictional."""

from typing import NamedTuple

DEMO_PASSWORD = "nextbay-demo"
BUILDING_NAME = "Lipa 12"
STREET_LABEL = "Lindenstraße 12"


class Resident(NamedTuple):
    username: str
    display_name: str
    apartment: str
    description: str = ""

    @property
    def email(self) -> str:
        return f"{self.username}@example.com"


class DemoSpace(NamedTuple):
    label: str
    owner_username: str
    note: str | None = None


RESIDENTS = (
    Resident("maja", "Maja Kovač", "9", "the admin, with two spaces and a running reservation"),
    Resident("ana", "Ana Novak", "12", "owns P-3, which is ready to share"),
    Resident("ben", "Ben Okafor", "4", "has no space of his own"),
    Resident("tomas", "Tomas Berg", "7"),
    Resident("lena", "Lena Fischer", "31"),
    Resident("omar", "Omar Haddad", "2"),
    Resident("chloe", "Chloé Martin", "10a"),
    Resident("yuki", "Yuki Tanaka", "18"),
)

SPACES = (
    DemoSpace("P-3", "ana", "Level −1, second bay left of the lift."),
    DemoSpace("P-5", "maja", "Level −1, by the bicycle room."),
    DemoSpace("G-2", "maja"),
    DemoSpace("G-14", "tomas", "Courtyard, under the lime tree."),
    DemoSpace("P-21", "lena", "Level −2. Narrow, best for a small car."),
    DemoSpace("P-8", "omar", "Level −1, opposite the ramp."),
    DemoSpace("P-11", "chloe", "Level −1, last bay on the right."),
    DemoSpace("G-6", "yuki", "Courtyard, next to the gate."),
)
