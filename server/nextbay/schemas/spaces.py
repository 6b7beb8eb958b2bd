from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from nextbay.enums import SpaceState
from nextbay.schemas.base import InputSchema, SpaceSummary, TimeInterval
from nextbay.schemas.fields import SpaceLabel, SpaceNote
from nextbay.schemas.recurrence_rules import OwnedRecurrenceRule
from nextbay.schemas.windows import OwnedWindow


class SpaceCreate(InputSchema):
    id: UUID = Field(default_factory=uuid4)
    label: SpaceLabel
    note: SpaceNote = None


class SpaceUpdate(InputSchema):
    label: SpaceLabel | None = None
    note: SpaceNote = Field(default=None, description="Null or empty text removes the note.")


class SpaceOutput(SpaceSummary):
    building_id: UUID
    owner_id: UUID
    created_at: datetime


class OwnedSpace(SpaceOutput):
    state: SpaceState = Field(description="`reserved` means that a reservation is running now.")
    window: OwnedWindow | None
    recurrence_rule: OwnedRecurrenceRule | None
    repeated_interval: TimeInterval | None = Field(
        description="The next interval with the wall-clock hours of the last manual share. "
        "A `startAt` that is not in the future means now."
    )
