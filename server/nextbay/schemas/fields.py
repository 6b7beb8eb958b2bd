"""Request field types. Each one normalizes typed input and then applies its limits."""

import unicodedata
from datetime import UTC, datetime, time
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from nextbay import limits
from nextbay.text import BLANK_PATTERN, FORMATTING_PATTERN, remove_separators

# Control characters, surrogates, and line and paragraph separators.
FORBIDDEN_CATEGORIES = {"Cc", "Cs", "Zl", "Zp"}
TIME_ZONE_NAMES = available_timezones() - {"localtime", "Factory"}
SUPPORTED_YEARS = range(2000, 2200)
MAX_RESERVATIONS_PER_WINDOW = limits.MAX_DAYS_AHEAD * 24 * 60 // limits.MIN_DURATION_MINUTES


def normalize_text(value: object) -> object:
    """Trim a string and compose its accents. Text with no visible character becomes empty."""
    if not isinstance(value, str):
        return value
    text = normalize_characters(FORMATTING_PATTERN.sub("", value).strip())
    return "" if BLANK_PATTERN.fullmatch(text) else text


def normalize_password(value: object) -> object:
    return normalize_characters(value) if isinstance(value, str) else value


def normalize_characters(text: str) -> str:
    """Refuse control characters, and compose accents so that limits count characters."""
    if any(unicodedata.category(character) in FORBIDDEN_CATEGORIES for character in text):
        raise PydanticCustomError(
            "invalid_characters", "text contains a control character or a line break"
        )
    return unicodedata.normalize("NFC", text)


def normalize_email(text: str) -> str:
    try:
        address = validate_email(text, check_deliverability=False, test_environment=True)
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "value is not an e-mail address") from error
    # A mail header decodes `=?…?=`, which would turn the address into a different one.
    if "=?" in address.local_part:
        raise PydanticCustomError("invalid_email", "value contains an RFC 2047 encoded word")
    return address.normalized.lower()


def normalize_invite_code(text: str) -> str:
    return remove_separators(text).upper().replace("0", "O").replace("1", "I")


def convert_empty_to_none(text: str | None) -> str | None:
    return text or None


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise PydanticCustomError("unknown_time_zone", "value is not an IANA time zone name")
    return name


def normalize_timestamp(value: datetime) -> datetime:
    if value.year not in SUPPORTED_YEARS:
        raise PydanticCustomError(
            "year_out_of_range", "year={year} is not supported", {"year": value.year}
        )
    return value.astimezone(UTC)


def validate_wall_clock_time(value: time) -> time:
    if value.tzinfo or value.minute % limits.TIME_STEP_MINUTES or value.second or value.microsecond:
        raise PydanticCustomError("invalid_time", "value is not a quarter hour without an offset")
    return value


Normalized = BeforeValidator(normalize_text)

Email = Annotated[
    str,
    StringConstraints(max_length=limits.MAX_EMAIL_LENGTH),
    Normalized,
    AfterValidator(normalize_email),
]
Password = Annotated[
    str,
    StringConstraints(max_length=limits.MAX_PASSWORD_LENGTH),
    BeforeValidator(normalize_password),
]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=limits.MIN_PASSWORD_LENGTH, max_length=limits.MAX_PASSWORD_LENGTH),
    BeforeValidator(normalize_password),
]
DisplayName = Annotated[
    str, StringConstraints(min_length=1, max_length=limits.MAX_DISPLAY_NAME_LENGTH), Normalized
]
Apartment = Annotated[
    str, StringConstraints(min_length=1, max_length=limits.MAX_APARTMENT_LENGTH), Normalized
]
BuildingName = Annotated[
    str, StringConstraints(min_length=1, max_length=limits.MAX_BUILDING_NAME_LENGTH), Normalized
]
StreetLabel = Annotated[
    str, StringConstraints(max_length=limits.MAX_STREET_LABEL_LENGTH), Normalized
]
SpaceLabel = Annotated[
    str, StringConstraints(min_length=1, max_length=limits.MAX_SPACE_LABEL_LENGTH), Normalized
]
SpaceNote = Annotated[
    Annotated[str, StringConstraints(max_length=limits.MAX_SPACE_NOTE_LENGTH), Normalized] | None,
    AfterValidator(convert_empty_to_none),
]
ShortText = Annotated[str, StringConstraints(min_length=1, max_length=100), Normalized]
InviteCode = Annotated[ShortText, AfterValidator(normalize_invite_code)]
ResetCode = Annotated[ShortText, AfterValidator(remove_separators)]
TimeZoneName = Annotated[ShortText, AfterValidator(validate_time_zone)]
Token = Annotated[str, StringConstraints(max_length=4096), Normalized]
Timestamp = Annotated[AwareDatetime, AfterValidator(normalize_timestamp)]
WallClockTime = Annotated[time, AfterValidator(validate_wall_clock_time)]
ReservationIds = Annotated[list[UUID], Field(max_length=MAX_RESERVATIONS_PER_WINDOW)]
