"""Stable error codes, their HTTP statuses and the exception that carries them."""

from enum import StrEnum
from typing import Self


class ErrorCode(StrEnum):
    status_code: int

    def __new__(cls, value: str, status_code: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        return member

    INVALID_CREDENTIALS = "invalid_credentials", 401
    INVALID_TOKEN = "invalid_token", 401

    FORBIDDEN = "forbidden", 403
    MEMBERSHIP_REQUIRED = "membership_required", 403
    ADMIN_REQUIRED = "admin_required", 403
    OWN_SPACE = "own_space", 403

    ROUTE_NOT_FOUND = "route_not_found", 404
    INVITE_CODE_NOT_FOUND = "invite_code_not_found", 404
    RECURRENCE_RULE_NOT_FOUND = "recurrence_rule_not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405

    EMAIL_TAKEN = "email_taken", 409
    ALREADY_MEMBER = "already_member", 409
    ADMIN_TRANSFER_REQUIRED = "admin_transfer_required", 409
    DEVICE_LIMIT_REACHED = "device_limit_reached", 409
    SPACE_LABEL_TAKEN = "space_label_taken", 409
    SPACE_LIMIT_REACHED = "space_limit_reached", 409
    SPACE_HAS_WINDOW = "space_has_window", 409
    WINDOW_CLOSED = "window_closed", 409
    RESERVATIONS_UNCONFIRMED = "reservations_unconfirmed", 409
    OCCURRENCE_RESERVED = "occurrence_reserved", 409
    DISPLACED_DATES_UNCONFIRMED = "displaced_dates_unconfirmed", 409
    RESERVATION_CONFLICT = "reservation_conflict", 409
    RESERVATION_LIMIT_REACHED = "reservation_limit_reached", 409
    RESERVATION_NOT_ACTIVE = "reservation_not_active", 409
    RESERVATION_NOT_STARTED = "reservation_not_started", 409
    SPACE_REQUEST_LIMIT_REACHED = "space_request_limit_reached", 409

    BODY_TOO_LARGE = "body_too_large", 413

    VALIDATION_FAILED = "validation_failed", 422
    INVALID_RESET_CODE = "invalid_reset_code", 422
    START_IN_PAST = "start_in_past", 422
    END_IN_PAST = "end_in_past", 422
    END_TOO_FAR_AHEAD = "end_too_far_ahead", 422
    WINDOW_TOO_SHORT = "window_too_short", 422
    RESERVATION_TOO_SHORT = "reservation_too_short", 422
    RESERVATION_OUTSIDE_WINDOW = "reservation_outside_window", 422
    DATE_NOT_SCHEDULED = "date_not_scheduled", 422

    JOIN_LOCKED = "join_locked", 429
    RATE_LIMITED = "rate_limited", 429

    INTERNAL_ERROR = "internal_error", 500
    SERVICE_UNAVAILABLE = "service_unavailable", 503


class ApiError(Exception):
    """A refused request.

    `field` is the camelCase name of the request field at fault. `details` holds the fields of
    the `ErrorDetails` schema.
    """

    def __init__(
        self, code: ErrorCode, message: str, *, field: str | None = None, **details: object
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field
        self.details = details
