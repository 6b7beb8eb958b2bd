from datetime import date, datetime

from nextbay.schemas.base import OutputSchema
from nextbay.schemas.buildings import MembershipOutput
from nextbay.schemas.devices import DeviceRegistrationOutput
from nextbay.schemas.notifications import NotificationRecord
from nextbay.schemas.recurrence_rules import RecurrenceRuleOutput
from nextbay.schemas.reservations import ReservationOutput
from nextbay.schemas.space_requests import SpaceRequestOutput
from nextbay.schemas.spaces import SpaceOutput
from nextbay.schemas.users import UserOutput
from nextbay.schemas.windows import WindowOutput


class ExportedSpace(SpaceOutput):
    deleted_at: datetime | None


class ExportedRecurrenceRule(RecurrenceRuleOutput):
    skipped_dates: list[date]


class ExportedReservation(ReservationOutput):
    space_label: str


class AccountExport(OutputSchema):
    """The caller's own data. It names no neighbour and holds no credential or invitation code."""

    exported_at: datetime
    user: UserOutput
    building_name: str | None
    membership: MembershipOutput | None
    spaces: list[ExportedSpace]
    recurrence_rules: list[ExportedRecurrenceRule]
    windows: list[WindowOutput]
    reservations: list[ExportedReservation]
    space_requests: list[SpaceRequestOutput]
    notifications: list[NotificationRecord]
    devices: list[DeviceRegistrationOutput]
