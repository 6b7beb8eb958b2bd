"""The base models and the small models that several resources embed."""

from datetime import datetime
from uuid import UUID

from pydantic import AliasGenerator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class InputSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True)


class OutputSchema(BaseModel):
    # With validation aliases, reading a row would raise an AttributeError for each camelCase name.
    model_config = ConfigDict(
        alias_generator=AliasGenerator(serialization_alias=to_camel), from_attributes=True
    )


class TimeInterval(OutputSchema):
    """A half-open interval: it includes `startAt` and excludes `endAt`."""

    start_at: datetime
    end_at: datetime


class Neighbour(OutputSchema):
    """Everything that one member can see of another."""

    display_name: str
    apartment: str


class SpaceSummary(OutputSchema):
    id: UUID
    label: str
    note: str | None
