"""Enumerations shared by the tables and the API schemas."""

from enum import StrEnum, auto


class MembershipRole(StrEnum):
    ADMIN = auto()
    MEMBER = auto()


class WindowStatus(StrEnum):
    SCHEDULED = auto()
    OPEN = auto()
    ENDED = auto()
    CANCELLED = auto()


class ReservationStatus(StrEnum):
    ACTIVE = auto()
    CANCELLED = auto()
    COMPLETED = auto()
    VOIDED = auto()


class SpaceRequestStatus(StrEnum):
    OPEN = auto()
    MET = auto()
    WITHDRAWN = auto()
    EXPIRED = auto()


class SpaceState(StrEnum):
    IDLE = auto()
    SCHEDULED = auto()
    SHARED = auto()
    RESERVED = auto()


class OccurrenceState(StrEnum):
    SCHEDULED = auto()
    SKIPPED = auto()
    COVERED = auto()


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class NotificationKind(StrEnum):
    WINDOW_OPENED = auto()
    RESERVATION_CREATED = auto()
    RESERVATION_CHANGED = auto()
    RESERVATION_CANCELLED = auto()
    RESERVATION_COMPLETED = auto()
    RESERVATION_SHORTENED = auto()
    RESERVATION_VOIDED = auto()
    SPACE_REQUESTED = auto()
    SPACE_REQUEST_MATCHED = auto()
