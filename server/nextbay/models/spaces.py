from datetime import date, datetime, time
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CheckConstraint,
    Date,
    ForeignKey,
    Index,
    SmallInteger,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from nextbay.models.base import Base, create_building_foreign_key


class Space(Base):
    __tablename__ = "spaces"
    __table_args__ = (
        UniqueConstraint("id", "building_id"),
        Index(
            "uq_spaces_normalized_label",
            "building_id",
            "normalized_label",
            unique=True,
            postgresql_where=text("deleted_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    building_id: Mapped[UUID] = mapped_column(
        ForeignKey("buildings.id", ondelete="CASCADE"), index=True
    )
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    label: Mapped[str]
    normalized_label: Mapped[str]
    note: Mapped[str | None]
    created_at: Mapped[datetime]
    # A deleted space keeps its row while neighbours' history refers to it.
    deleted_at: Mapped[datetime | None]


class RecurrenceRule(Base):
    """The weekly schedule of one space. It creates one window at a time."""

    __tablename__ = "recurrence_rules"
    __table_args__ = (
        create_building_foreign_key("space_id", "spaces.id"),
        CheckConstraint(
            "cardinality(weekdays) > 0 AND weekdays <@ '{1,2,3,4,5,6,7}'", name="weekdays"
        ),
    )

    space_id: Mapped[UUID] = mapped_column(primary_key=True)
    building_id: Mapped[UUID] = mapped_column(index=True)
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    start_time: Mapped[time]
    end_time: Mapped[time]
    is_paused: Mapped[bool]
    skipped_dates: Mapped[list[date]] = mapped_column(ARRAY(Date))
    # When the owner last took the space back. Occurrences that began earlier are not shared.
    last_return_at: Mapped[datetime | None]
    # When to create the next window. Null while the rule is paused or the space has a window.
    due_at: Mapped[datetime | None] = mapped_column(index=True)
