from datetime import date, datetime, time
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CheckConstraint,
    Date,
    SmallInteger,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from nextbay.models.base import Base, create_building_foreign_key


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
    # The return times that the owner changed, by occurrence date. Both are in ISO 8601.
    changed_ends: Mapped[dict[str, str]] = mapped_column(JSONB, server_default="{}")
    # When the owner last took the space back. Occurrences that began earlier are not shared.
    last_return_at: Mapped[datetime | None]
    # When to create the next window. Null while the rule is paused or the space has a window.
    due_at: Mapped[datetime | None] = mapped_column(index=True)
