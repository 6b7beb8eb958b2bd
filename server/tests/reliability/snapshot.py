"""The rows of all buildings at one moment, and the invariants that hold for them."""

from collections import Counter
from datetime import timedelta
from itertools import combinations
from types import SimpleNamespace

# Hypothesis replays a run by list index, so no order depends on a random id.
QUERIES = {
    "buildings": "SELECT *, id AS building_id FROM buildings ORDER BY created_at",
    "memberships": "SELECT * FROM memberships ORDER BY joined_at",
    "spaces": "SELECT * FROM spaces ORDER BY created_at",
    "rules": """SELECT r.*, s.owner_id FROM recurrence_rules r JOIN spaces s ON s.id = r.space_id
        ORDER BY s.created_at""",
    "windows": """SELECT w.* FROM share_windows w JOIN spaces s ON s.id = w.space_id
        ORDER BY w.created_at, s.created_at, w.start_at, w.status""",
    "reservations": "SELECT * FROM reservations ORDER BY created_at",
    "requests": "SELECT * FROM space_requests ORDER BY created_at",
    "notifications": """SELECT n.* FROM notifications n JOIN memberships m USING (user_id)
        ORDER BY m.joined_at, n.id""",
}


def filter_rows(rows, **values):
    return [row for row in rows if values.items() <= vars(row).items()]


async def load_snapshot(connection):
    tables = {}
    for name, query in QUERIES.items():
        tables[name] = [SimpleNamespace(**row) for row in await connection.fetch(query)]
    return Snapshot(**tables)


class Snapshot(SimpleNamespace):
    @property
    def admins(self):
        return filter_rows(self.memberships, role="admin")

    @property
    def listed_spaces(self):
        return filter_rows(self.spaces, deleted_at=None)

    @property
    def live_windows(self):
        return [window for window in self.windows if window.status in ("scheduled", "open")]

    @property
    def active_reservations(self):
        return filter_rows(self.reservations, status="active")

    def find_building_id(self, user_id):
        memberships = filter_rows(self.memberships, user_id=user_id)
        return memberships[0].building_id if memberships else None

    def list_foreign_rows(self, *own_building_ids):
        rows = [row for table in vars(self).values() for row in table]
        return [row for row in rows if row.building_id not in own_building_ids]


def check_invariants(snapshot, now):
    check_active_reservations_do_not_overlap(snapshot)
    check_active_reservations_lie_in_live_windows(snapshot)
    check_limits(snapshot)
    check_each_building_has_one_admin(snapshot)
    check_each_voided_reservation_has_one_notification(snapshot, now)
    check_live_rows_belong_to_members_of_their_building(snapshot)
    check_each_schedule_continues(snapshot)


def check_active_reservations_do_not_overlap(snapshot):
    for first, second in combinations(snapshot.active_reservations, 2):
        if first.space_id == second.space_id:
            assert first.end_at <= second.start_at or second.end_at <= first.start_at


def check_active_reservations_lie_in_live_windows(snapshot):
    for reservation in snapshot.active_reservations:
        [window] = filter_rows(snapshot.live_windows, id=reservation.window_id)
        assert window.start_at <= reservation.start_at < reservation.end_at <= window.end_at
        assert reservation.end_at - reservation.start_at >= timedelta(minutes=30)
        assert reservation.user_id != window.owner_id


def check_limits(snapshot):
    for member in snapshot.memberships:
        assert len(filter_rows(snapshot.active_reservations, user_id=member.user_id)) <= 2
        assert len(filter_rows(snapshot.requests, user_id=member.user_id, status="open")) <= 2
    for space in snapshot.spaces:
        max_count = 0 if space.deleted_at else 1
        assert len(filter_rows(snapshot.live_windows, space_id=space.id)) <= max_count


def check_each_building_has_one_admin(snapshot):
    for building in snapshot.buildings:
        assert len(filter_rows(snapshot.admins, building_id=building.id)) == 1


def check_each_voided_reservation_has_one_notification(snapshot, now):
    notifications = filter_rows(snapshot.notifications, kind="reservation_voided")
    counts = Counter((item.user_id, item.subject_id) for item in notifications)
    for member in snapshot.memberships:
        # Notifications are deleted with the membership, and after 90 days.
        min_created_at = max(member.joined_at, now - timedelta(days=90))
        for reservation in filter_rows(snapshot.reservations, user_id=member.user_id):
            if reservation.created_at > min_created_at:
                expected_count = 1 if reservation.status == "voided" else 0
                assert counts[member.user_id, reservation.id] == expected_count


def check_live_rows_belong_to_members_of_their_building(snapshot):
    for row in snapshot.listed_spaces + snapshot.live_windows + snapshot.rules:
        assert snapshot.find_building_id(row.owner_id) == row.building_id
    for row in snapshot.active_reservations + snapshot.requests + snapshot.notifications:
        assert snapshot.find_building_id(row.user_id) == row.building_id


def check_each_schedule_continues(snapshot):
    for rule in filter_rows(snapshot.rules, is_paused=False):
        windows = filter_rows(snapshot.live_windows, space_id=rule.space_id)
        assert windows or rule.due_at
        assert all(window.occurrence_date not in rule.skipped_dates for window in windows)
