from nextbay.models.auth import (
    AuthSession,
    FailedJoinAttempt,
    PasswordCredential,
    PasswordReset,
    RateLimitCounter,
)
from nextbay.models.base import Base
from nextbay.models.buildings import Building, Membership
from nextbay.models.notifications import Notification, OutgoingMail
from nextbay.models.recurrence_rules import RecurrenceRule
from nextbay.models.reservations import IS_ACTIVE_RESERVATION, Reservation
from nextbay.models.space_requests import IS_OPEN_REQUEST, SpaceRequest
from nextbay.models.spaces import Space
from nextbay.models.users import DeviceRegistration, User
from nextbay.models.windows import IS_LIVE_WINDOW, IS_SCHEDULED_WINDOW, ShareWindow

__all__ = [
    "IS_ACTIVE_RESERVATION",
    "IS_LIVE_WINDOW",
    "IS_OPEN_REQUEST",
    "IS_SCHEDULED_WINDOW",
    "AuthSession",
    "Base",
    "Building",
    "DeviceRegistration",
    "FailedJoinAttempt",
    "Membership",
    "Notification",
    "OutgoingMail",
    "PasswordCredential",
    "PasswordReset",
    "RateLimitCounter",
    "RecurrenceRule",
    "Reservation",
    "ShareWindow",
    "Space",
    "SpaceRequest",
    "User",
]
