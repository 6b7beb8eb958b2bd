from datetime import datetime
from uuid import UUID

from pydantic import Field

from nextbay.enums import NotificationKind
from nextbay.schemas.base import InputSchema, Neighbour, OutputSchema

# The largest integer that JavaScript represents exactly.
MAX_NOTIFICATION_ID = 2**53 - 1


class NotificationsRead(InputSchema):
    up_to_id: int = Field(ge=0, le=MAX_NOTIFICATION_ID)


class NotificationRecord(OutputSchema):
    """An event for one recipient.

    | kind | recipient | `subjectId` | `startAt`, `endAt` |
    |---|---|---|---|
    | window_opened | neighbours | window | its first free interval |
    | reservation_created, _changed, _cancelled, _completed | owner | space | the reservation |
    | reservation_shortened, _voided | holder | reservation | the reservation, after the change |
    | space_requested | owners | space request | the requested period |
    | space_request_matched | requester | window | the requested period |
    """

    id: int = Field(description="Increases with each notification of one recipient.")
    kind: NotificationKind
    subject_id: UUID
    space_label: str | None = Field(description="Null for `space_requested`.")
    start_at: datetime
    end_at: datetime
    created_at: datetime
    is_read: bool
    needs_dismissal: bool = Field(
        description="True for a voided or shortened reservation until the holder dismisses it."
    )


class NotificationOutput(NotificationRecord):
    actor: Neighbour | None = Field(
        description="On notifications to owners: the holder or requester, until they leave."
    )
