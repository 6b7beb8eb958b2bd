from datetime import date, datetime
from uuid import UUID, uuid4

from pydantic import Field

from nextbay.enums import WindowStatus
from nextbay.schemas.base import InputSchema, Neighbour, OutputSchema, SpaceSummary, TimeInterval
from nextbay.schemas.fields import Timestamp
from nextbay.schemas.reservations import ReservationConfirmation, SpaceReservation


class WindowCreate(InputSchema):
    id: UUID = Field(default_factory=uuid4)
    space_id: UUID
    start_at: Timestamp | None = None
    end_at: Timestamp
    confirmed_displaced_dates: list[date] = Field(default_factory=list)


class WindowUpdate(ReservationConfirmation):
    end_at: Timestamp


class WindowOutput(OutputSchema):
    id: UUID
    space_id: UUID
    building_id: UUID
    owner_id: UUID
    start_at: datetime
    end_at: datetime
    status: WindowStatus
    created_at: datetime


class AvailableWindow(WindowOutput):
    """A window as a neighbour sees it."""

    space: SpaceSummary
    owner: Neighbour
    free_intervals: list[TimeInterval] = Field(
        description="Intervals that can be reserved, in order. Never empty."
    )


class OwnedWindow(WindowOutput):
    """A scheduled or open window as its owner sees it."""

    occurrence_date: date | None = Field(description="Set if the weekly schedule created it.")
    free_intervals: list[TimeInterval]
    reservations: list[SpaceReservation] = Field(description="Running and upcoming, in order.")
