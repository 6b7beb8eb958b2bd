from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from nextbay.enums import SpaceRequestStatus
from nextbay.models.base import Base, IntervalColumns, create_building_foreign_key, inline_enum


class SpaceRequest(IntervalColumns, Base):
    """A period for which a member asks the building for a space."""

    __tablename__ = "space_requests"
    __table_args__ = (
        create_building_foreign_key("user_id", "memberships.user_id"),
        CheckConstraint("start_at < end_at", name="interval"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    building_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(index=True)
    status: Mapped[SpaceRequestStatus]
    created_at: Mapped[datetime]


IS_OPEN_REQUEST = SpaceRequest.status == inline_enum(SpaceRequestStatus.OPEN)

Index("ix_space_requests_open", SpaceRequest.building_id, postgresql_where=IS_OPEN_REQUEST)
Index("ix_space_requests_open_end", SpaceRequest.end_at, postgresql_where=IS_OPEN_REQUEST)
