from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from nextbay.enums import NotificationKind
from nextbay.models.base import Base, IntervalColumns, create_building_foreign_key


class Notification(IntervalColumns, Base):
    __tablename__ = "notifications"
    __table_args__ = (
        create_building_foreign_key("user_id", "memberships.user_id"),
        Index(None, "user_id", "needs_dismissal", "id"),
        # Announcements, which are most rows, have no actor.
        Index(None, "actor_id", postgresql_where=text("actor_id IS NOT NULL")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID]
    building_id: Mapped[UUID]
    kind: Mapped[NotificationKind]
    # A window, space, reservation or space request, by `kind`. The notification outlives it.
    subject_id: Mapped[UUID]
    space_label: Mapped[str | None]
    # A reference instead of a name, so that no row names a deleted account.
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.user_id", ondelete="SET NULL")
    )
    is_read: Mapped[bool] = mapped_column(server_default=false())
    needs_dismissal: Mapped[bool]
    created_at: Mapped[datetime]


class OutgoingMail(Base):
    """A queued message. The worker resolves the address and deletes the row once it is sent."""

    __tablename__ = "outgoing_mail"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    subject: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime]
