from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from nextbay.enums import SpaceRequestStatus
from nextbay.schemas.base import InputSchema, Neighbour, OutputSchema
from nextbay.schemas.fields import Timestamp


class SpaceRequestCreate(InputSchema):
    id: UUID = Field(default_factory=uuid4)
    start_at: Timestamp | None = None
    end_at: Timestamp


class SpaceRequestOutput(OutputSchema):
    id: UUID
    building_id: UUID
    user_id: UUID
    start_at: datetime
    end_at: datetime
    status: SpaceRequestStatus
    created_at: datetime


class OpenSpaceRequest(SpaceRequestOutput):
    requester: Neighbour
    matching_window_id: UUID | None = Field(
        description="On the caller's own requests: a window that is free for the whole period."
    )
