from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from nextbay.enums import WindowStatus
from nextbay.models.base import Base, IntervalColumns, create_building_foreign_key, inline_enum

LIVE_STATUSES = (WindowStatus.SCHEDULED, WindowStatus.OPEN)


class ShareWindow(IntervalColumns, Base):
    """A period in which an owner shares a space. It is live while scheduled or open."""

    __tablename__ = "share_windows"
    __table_args__ = (
        create_building_foreign_key("space_id", "spaces.id"),
        UniqueConstraint("id", "space_id", "building_id"),
        CheckConstraint("start_at < end_at", name="interval"),
        Index(None, "space_id", "created_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    space_id: Mapped[UUID]
    building_id: Mapped[UUID]
    owner_id: Mapped[UUID]
    status: Mapped[WindowStatus]
    # The local date of the RecurrenceRule occurrence. Null for a manual share.
    occurrence_date: Mapped[date | None]
    created_at: Mapped[datetime]

    @property
    def is_live(self) -> bool:
        return self.status in LIVE_STATUSES


IS_LIVE_WINDOW = ShareWindow.status.in_([inline_enum(status) for status in LIVE_STATUSES])
IS_SCHEDULED_WINDOW = ShareWindow.status == inline_enum(WindowStatus.SCHEDULED)

Index("uq_share_windows_live", ShareWindow.space_id, unique=True, postgresql_where=IS_LIVE_WINDOW)
Index("ix_share_windows_live_building", ShareWindow.building_id, postgresql_where=IS_LIVE_WINDOW)
Index("ix_share_windows_live_end", ShareWindow.end_at, postgresql_where=IS_LIVE_WINDOW)
Index("ix_share_windows_scheduled", ShareWindow.start_at, postgresql_where=IS_SCHEDULED_WINDOW)
