from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from nextbay.enums import MembershipRole
from nextbay.models.base import Base, ProfileColumns


class Building(Base):
    __tablename__ = "buildings"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    street_label: Mapped[str]
    invite_code: Mapped[str] = mapped_column(unique=True)
    time_zone: Mapped[str]
    created_at: Mapped[datetime]


class Membership(ProfileColumns, Base):
    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("building_id", "user_id"),
        Index(
            "uq_memberships_admin",
            "building_id",
            unique=True,
            postgresql_where=text("role = 'admin'"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    building_id: Mapped[UUID] = mapped_column(ForeignKey("buildings.id", ondelete="CASCADE"))
    role: Mapped[MembershipRole]
    joined_at: Mapped[datetime]
