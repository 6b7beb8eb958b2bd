"""The plain-text messages that Nextbay sends."""

from datetime import datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from nextbay import limits
from nextbay.scheduling.intervals import Interval


class MailContent(NamedTuple):
    """`subject` never holds a member's text: a header would decode `=?…?=` sequences in it."""

    subject: str
    body: str


def format_local_time(timestamp: datetime, time_zone: ZoneInfo) -> str:
    local_time = timestamp.astimezone(time_zone)
    return f"{local_time:%a} {local_time.day} {local_time:%b, %H:%M}"


def render_reset_mail(reset_code: str) -> MailContent:
    return MailContent(
        "Your Nextbay reset code",
        f"Type this code into Nextbay to choose a new password:\n\n{reset_code}\n\n"
        f"It works once, within {limits.RESET_CODE_LIFETIME_MINUTES} minutes. "
        "If you did not ask for it, you can ignore this message.",
    )


def render_voided_mail(
    space_label: str, reservation: Interval, time_zone: ZoneInfo, now: datetime
) -> MailContent:
    if reservation.start_at <= now:
        return MailContent(
            "Move your car: your reservation has ended early",
            f"The owner needs space {space_label} back. Please move your car now.\n\n"
            "Open Nextbay to find another space.",
        )
    return MailContent(
        "Your parking reservation is off",
        f"The owner needs space {space_label} back, so your reservation from "
        f"{format_local_time(reservation.start_at, time_zone)} is off.\n\n"
        "Open Nextbay to find another space.",
    )


def render_shortened_mail(
    space_label: str, reservation: Interval, time_zone: ZoneInfo, now: datetime
) -> MailContent:
    instruction = " Please move your car by then." if reservation.start_at <= now else ""
    return MailContent(
        "Your parking reservation ends earlier",
        f"The owner needs space {space_label} back sooner. Your reservation now ends on "
        f"{format_local_time(reservation.end_at, time_zone)}.{instruction}\n\n"
        "Open Nextbay to find a space for the rest of the time.",
    )
