from datetime import date, time
from typing import Annotated
from uuid import UUID

from pydantic import Field

from nextbay.enums import OccurrenceState
from nextbay.schemas.base import OutputSchema, TimeInterval
from nextbay.schemas.fields import WallClockTime
from nextbay.schemas.reservations import ReservationConfirmation

IsoWeekday = Annotated[int, Field(ge=1, le=7, description="1 is Monday and 7 is Sunday.")]


class RecurrenceRuleInput(ReservationConfirmation):
    weekdays: set[IsoWeekday] = Field(min_length=1)
    start_time: WallClockTime
    end_time: WallClockTime = Field(description="On the next day if not after `startTime`.")
    is_paused: bool = False


class OccurrenceSkip(ReservationConfirmation):
    occurrence_date: date


class Occurrence(TimeInterval):
    occurrence_date: date
    state: OccurrenceState = Field(
        description="`covered` means that another window shares some of these hours."
    )


class RecurrenceRuleOutput(OutputSchema):
    space_id: UUID
    weekdays: list[int]
    start_time: time
    end_time: time
    is_paused: bool


class OwnedRecurrenceRule(RecurrenceRuleOutput):
    occurrences: list[Occurrence] = Field(description="The scheduled days of the next 14 days.")
