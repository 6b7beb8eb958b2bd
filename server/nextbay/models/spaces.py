from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ForeignKey,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from nextbay.models.base import Base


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
