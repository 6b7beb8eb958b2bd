from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from nextbay.enums import ReservationStatus
from nextbay.models.base import Base, IntervalColumns, inline_enum


class Reservation(IntervalColumns, Base):
    __tablename__ = "reservations"
    __table_args__ = (
        ForeignKeyConstraint(
            ["window_id", "space_id", "building_id"],
            ["share_windows.id", "share_windows.space_id", "share_windows.building_id"],
            ondelete="CASCADE",
        ),
        CheckConstraint("start_at < end_at", name="interval"),
        ExcludeConstraint(
            ("space_id", "="),
            (text("tstzrange(start_at, end_at)"), "&&"),
            where=text("status = 'active'"),
            name="ex_reservations_active_overlap",
        ),
        Index(None, "space_id", "start_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    window_id: Mapped[UUID] = mapped_column(index=True)
    space_id: Mapped[UUID]
    building_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    status: Mapped[ReservationStatus]
    created_at: Mapped[datetime]


IS_ACTIVE_RESERVATION = Reservation.status == inline_enum(ReservationStatus.ACTIVE)

Index(
    "ix_reservations_active_building",
    Reservation.building_id,
    Reservation.end_at,
    postgresql_where=IS_ACTIVE_RESERVATION,
)
Index("ix_reservations_active_end", Reservation.end_at, postgresql_where=IS_ACTIVE_RESERVATION)
