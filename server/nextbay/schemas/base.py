"""The base model and the small models that several resources embed."""

from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, from_attributes=True)


class TimeInterval(Schema):
    """A half-open interval: it includes `startAt` and excludes `endAt`."""

    start_at: datetime
    end_at: datetime


class Neighbour(Schema):
    """Everything that one member can see of another."""

    display_name: str
    apartment: str


class SpaceSummary(Schema):
    id: UUID
    label: str
    note: str | None
