from datetime import date
from uuid import UUID

from pydantic import Field

from nextbay.errors import ErrorCode
from nextbay.schemas.base import Neighbour, OutputSchema
from nextbay.schemas.reservations import SpaceReservation


class ErrorDetails(OutputSchema):
    affected_reservations: list[SpaceReservation] | None = Field(
        default=None,
        description="With `reservations_unconfirmed`: the reservations that the change affects.",
    )
    shortened_reservation_ids: list[UUID] | None = Field(
        default=None,
        description="With `reservations_unconfirmed`: those that are shortened, not voided.",
    )
    displaced_dates: list[date] | None = Field(
        default=None,
        description="With `displaced_dates_unconfirmed`: the scheduled days that are displaced.",
    )
    owner: Neighbour | None = Field(
        default=None, description="With `space_label_taken`: the member who listed the label."
    )
    retry_after_seconds: int | None = Field(
        default=None, description="With status 429: the value of the `Retry-After` header."
    )


class ErrorResponse(OutputSchema):
    code: ErrorCode
    message: str
    field_errors: dict[str, str] | None = Field(
        default=None, description="Maps each request field at fault to a stable reason code."
    )
    details: ErrorDetails | None = None
