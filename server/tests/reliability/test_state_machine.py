"""Random sequences of writes and clock changes in two buildings."""

import asyncio
from datetime import time, timedelta
from urllib.parse import urlencode
from uuid import UUID

import hypothesis
from hypothesis import strategies as st
from hypothesis.stateful import initialize, rule, run_state_machine_as_test

from nextbay.jobs import advance_due_buildings, purge_old_rows
from tests.reliability.base_machine import INDEXES, row_rule
from tests.reliability.membership_machine import MembershipMachine
from tests.support.times import INITIAL_TIME, parse_local_time

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


def sample_minutes(*values):
    return st.sampled_from([timedelta(minutes=value) for value in values])


# The last two are on the eves of the daylight-saving changes.
START_TIMES = st.sampled_from(
    [INITIAL_TIME, parse_local_time("2027-03-27 15:08"), parse_local_time("2027-10-30 22:53")]
)
OFFSETS = sample_minutes(0, 20, 60, 120, 240, 24 * 60)
RESERVATION_DURATIONS = sample_minutes(60, 20, 30, 45, 120, 300)
WINDOW_DURATIONS = sample_minutes(420, 30, 45, 100, 180, 30 * 60, 14 * 24 * 60)
CLOCK_STEPS = sample_minutes(1, 8, 15, 40, 60, 200, 24 * 60, 46 * 24 * 60)
WALL_CLOCK_TIMES = st.sampled_from([time(8), time(17, 30), time(2, 30), time(3, 15), time(22)])
LABELS = st.sampled_from(["P-1", "P-2", "P-3", "p 3", "P-4", "P-5"])
MOSTLY_TRUE = st.sampled_from([True, True, True, False])


class ParkingMachine(MembershipMachine):
    @initialize(start_time=START_TIMES)
    def create_buildings(self, start_time):
        """Give each building a reserved manual share, a reserved schedule and a request."""
        self.clock.set_time(start_time)
        for time_zone in ("Europe/Berlin", "Asia/Kathmandu"):
            self.register_building(time_zone)
            for _ in range(2):
                self.join_building(self.snapshot.buildings[-1])
            first, second, third = self.snapshot.memberships[-3:]
            self.create_space(first, "P-1")
            self.share_space(self.snapshot.spaces[-1], None, 7 * HOUR, is_confirmed=True)
            self.reserve_window(self.snapshot.windows[-1], 0, timedelta(), 2 * HOUR)
            self.create_space(second, "P-2")
            self.set_schedule(self.snapshot.spaces[-1], range(1, 8), time(8), time(17, 30), True)
            self.reserve_window(self.snapshot.windows[-1], 1, 2 * HOUR, 2 * HOUR)
            self.request_space(third, HOUR, HOUR)

    @rule(step=CLOCK_STEPS, is_worker_running=st.booleans())
    def advance_clock(self, step, is_worker_running):
        self.clock.advance_time(step)
        for user in self.users.values():
            user.tokens = self.send_request(
                UUID(user.id), "POST", "/auth/refresh", user.tokens
            ).json()
        if is_worker_running:
            self.run_jobs()

    @rule()
    def run_jobs(self):
        self.run_coroutine(advance_due_buildings(self.database, self.clock))
        self.run_coroutine(purge_old_rows(self.database, self.clock))
        self.reload_snapshot()
        now = self.clock()
        for row in self.snapshot.active_reservations + self.snapshot.live_windows:
            assert row.end_at > now
        for window in self.snapshot.live_windows:
            assert window.status == ("open" if window.start_at <= now else "scheduled")

    @row_rule("memberships")
    def read_lists(self, row):
        self.check_reads_hold_no_foreign_id(row.user_id)

    @row_rule("memberships", label=LABELS)
    def create_space(self, row, label):
        self.send_write(row.user_id, "POST", "/spaces", {"label": label})

    @row_rule("listed_spaces", label=LABELS)
    def rename_space(self, row, label):
        self.send_building_write(row.owner_id, "PATCH", f"/spaces/{row.id}", {"label": label})

    @row_rule("listed_spaces")
    def delete_space(self, row):
        self.send_building_write(row.owner_id, "DELETE", f"/spaces/{row.id}")

    @row_rule(
        "listed_spaces",
        offset=st.none() | OFFSETS,
        duration=WINDOW_DURATIONS,
        is_confirmed=MOSTLY_TRUE,
    )
    def share_space(self, row, offset, duration, is_confirmed):
        now = self.clock()
        start_at = now + offset if offset else None
        dates = [(now + index * DAY).date() for index in range(-2, 17)]
        body = {
            "spaceId": row.id,
            "startAt": start_at,
            "endAt": (start_at or now) + duration,
            "confirmedDisplacedDates": dates if is_confirmed else [],
        }
        self.send_building_write(row.owner_id, "POST", "/windows", body)

    @row_rule("live_windows", duration=WINDOW_DURATIONS, is_confirmed=MOSTLY_TRUE)
    def change_window_end(self, row, duration, is_confirmed):
        body = {"endAt": row.start_at + duration, **self.build_confirmation(is_confirmed)}
        self.send_building_write(row.owner_id, "PATCH", f"/windows/{row.id}", body)

    @row_rule("live_windows", is_confirmed=MOSTLY_TRUE)
    def end_window(self, row, is_confirmed):
        body = self.build_confirmation(is_confirmed)
        self.send_building_write(row.owner_id, "POST", f"/windows/{row.id}/end", body)

    @row_rule(
        "listed_spaces",
        weekdays=st.sets(st.integers(1, 7), min_size=1) | st.just(range(1, 8)),
        start_time=WALL_CLOCK_TIMES,
        end_time=WALL_CLOCK_TIMES,
        is_active=MOSTLY_TRUE,
    )
    def set_schedule(self, row, weekdays, start_time, end_time, is_active):
        body = {
            "weekdays": sorted(weekdays),
            "startTime": start_time,
            "endTime": end_time,
            "isPaused": not is_active,
            **self.build_confirmation(is_confirmed=True),
        }
        self.send_building_write(row.owner_id, "PUT", f"/spaces/{row.id}/recurrence-rule", body)

    @row_rule("rules", day_count=st.integers(0, 2), is_confirmed=MOSTLY_TRUE)
    def skip_occurrence(self, row, day_count, is_confirmed):
        occurrence_date = (self.clock() + day_count * DAY).date()
        body = {"occurrenceDate": occurrence_date, **self.build_confirmation(is_confirmed)}
        path = f"/spaces/{row.space_id}/recurrence-rule/skip"
        self.send_building_write(row.owner_id, "POST", path, body)

    @row_rule("rules", is_confirmed=MOSTLY_TRUE)
    def delete_schedule(self, row, is_confirmed):
        query = urlencode(self.build_confirmation(is_confirmed), doseq=True)
        path = f"/spaces/{row.space_id}/recurrence-rule?{query}"
        self.send_building_write(row.owner_id, "DELETE", path)

    @row_rule("live_windows", member_index=INDEXES, offset=OFFSETS, duration=RESERVATION_DURATIONS)
    def reserve_window(self, row, member_index, offset, duration):
        start_at = max(row.start_at, self.clock()) + offset
        body = {"windowId": row.id, "startAt": start_at, "endAt": start_at + duration}
        user_id = self.select_neighbour_id(row.owner_id, member_index)
        self.send_building_write(user_id, "POST", "/reservations", body)

    @row_rule("live_windows", member_index=INDEXES)
    def reserve_three_slots(self, row, member_index):
        for index in range(3):
            self.reserve_window(row, member_index, (2 + 2 * index) * HOUR, HOUR / 2)

    @row_rule("active_reservations", duration=RESERVATION_DURATIONS | WINDOW_DURATIONS)
    def change_reservation_end(self, row, duration):
        body = {"endAt": row.start_at + duration}
        self.send_building_write(row.user_id, "PATCH", f"/reservations/{row.id}", body)

    @row_rule("active_reservations")
    def complete_reservation(self, row):
        self.send_building_write(row.user_id, "POST", f"/reservations/{row.id}/complete")

    @row_rule("active_reservations")
    def cancel_reservation(self, row):
        self.send_building_write(row.user_id, "DELETE", f"/reservations/{row.id}")

    @row_rule("memberships", offset=OFFSETS, duration=RESERVATION_DURATIONS)
    def request_space(self, row, offset, duration):
        start_at = self.clock() + offset
        body = {"startAt": start_at, "endAt": start_at + duration}
        self.send_write(row.user_id, "POST", "/space-requests", body)

    @row_rule("requests")
    def withdraw_request(self, row):
        self.send_building_write(row.user_id, "DELETE", f"/space-requests/{row.id}")

    def build_confirmation(self, is_confirmed):
        reservations = self.snapshot.active_reservations if is_confirmed else []
        return {"confirmedReservationIds": [reservation.id for reservation in reservations]}


async def test_random_writes_keep_the_invariants(app, client, owner_connection, caplog):
    loop = asyncio.get_running_loop()
    settings = hypothesis.settings(
        max_examples=20,
        stateful_step_count=50,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )

    await asyncio.to_thread(
        run_state_machine_as_test,
        lambda: ParkingMachine(loop, app, client, owner_connection),
        settings=settings,
    )

    assert [record for record in caplog.records if record.name == "nextbay.jobs"] == []
