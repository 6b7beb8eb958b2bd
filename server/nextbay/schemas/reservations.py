from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from nextbay.enums import ReservationStatus
from nextbay.schemas.base import InputSchema, Neighbour, OutputSchema, SpaceSummary
from nextbay.schemas.fields import ReservationIds, Timestamp


class ReservationCreate(InputSchema):
    id: UUID = Field(default_factory=uuid4)
    window_id: UUID
    start_at: Timestamp | None = None
    end_at: Timestamp


class ReservationUpdate(InputSchema):
    end_at: Timestamp


class ReservationConfirmation(InputSchema):
    """The owner's consent to void or shorten the listed reservations."""

    confirmed_reservation_ids: ReservationIds = Field(default_factory=list)


class ReservationOutput(OutputSchema):
    id: UUID
    window_id: UUID
    space_id: UUID
    building_id: UUID
    user_id: UUID
    start_at: datetime
    end_at: datetime
    status: ReservationStatus
    created_at: datetime


class HeldReservation(ReservationOutput):
    """A reservation as its holder sees it."""

    space: SpaceSummary
    owner: Neighbour | None = Field(description="Null once the owner has left the building.")
    max_end_at: datetime | None = Field(
        description="The latest `endAt` that an extension can reach. Null unless active."
    )


class SpaceReservation(ReservationOutput):
    """A reservation as the owner of the space sees it."""

    holder: Neighbour | None = Field(description="Null once the holder has left the building.")
