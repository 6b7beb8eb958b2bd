from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from nextbay.enums import DevicePlatform
from nextbay.models.base import Base, ProfileColumns


class User(ProfileColumns, Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]


class DeviceRegistration(Base):
    __tablename__ = "device_registrations"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    device_id: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[DevicePlatform]
    # Deferred because the member role can write this column but not read it.
    token: Mapped[str | None] = mapped_column(deferred=True)
    updated_at: Mapped[datetime]
