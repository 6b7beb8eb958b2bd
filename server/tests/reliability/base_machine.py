"""Sends a state machine's requests, and checks the invariants after each write."""

import asyncio
from datetime import timedelta
from uuid import UUID

from hypothesis import note
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, precondition, rule

from tests.conftest import DELETE_ALL_ROWS
from tests.reliability.snapshot import check_invariants, load_snapshot
from tests.support.factories import create_user

READ_PATHS = ("/windows", "/spaces", "/reservations", "/space-requests", "/notifications")
INDEXES = st.integers(0, 7)


def row_rule(list_name, **strategies):
    """Declare a rule whose `row` argument is drawn from the snapshot's list of that name."""

    def list_rows(machine):
        return getattr(machine.snapshot, list_name)

    def decorate_method(method):
        rows = st.runner().map(list_rows).flatmap(st.sampled_from)
        return precondition(list_rows)(rule(row=rows, **strategies)(method))

    return decorate_method


class BaseMachine(RuleBasedStateMachine):
    """Runs in a thread, because Hypothesis is synchronous. Its coroutines run on `loop`."""

    def __init__(self, loop, app, client, connection):
        super().__init__()
        self.loop = loop
        self.client = client
        self.connection = connection
        self.clock = app.state.context.clock
        self.database = app.state.context.database
        self.users = {}
        self.run_coroutine(connection.execute(DELETE_ALL_ROWS))
        self.reload_snapshot()

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def reload_snapshot(self):
        self.snapshot = self.run_coroutine(load_snapshot(self.connection))
        check_invariants(self.snapshot, self.clock())

    def add_user(self):
        user = self.run_coroutine(create_user(self.client))
        self.users[UUID(user.id)] = user
        return UUID(user.id)

    def send_request(self, user_id, method, path, body=None):
        response = self.run_coroutine(self.users[user_id].send_request(method, path, body))
        assert response.status_code < 500
        assert response.status_code != 401
        return response

    def send_write(self, user_id, method, path, body=None):
        # Distinct creation times give the snapshot's rows a reproducible order.
        self.clock.advance_time(timedelta(milliseconds=1))
        before = self.snapshot
        response = self.send_request(user_id, method, path, body)
        note(f"{self.clock()} {method} {path} {body}: {response.status_code}")
        self.reload_snapshot()
        after = self.snapshot

        if not response.is_success:
            assert after == before
        elif (method, path) != ("DELETE", "/me"):  # That also deletes history in former buildings.
            own_ids = before.find_building_id(user_id), after.find_building_id(user_id)
            assert after.list_foreign_rows(*own_ids) == before.list_foreign_rows(*own_ids)
        return response

    def send_building_write(self, user_id, method, path, body=None):
        """Send a write that names a building's row: first as a foreign user, who is refused."""
        building_id = self.snapshot.find_building_id(user_id)
        foreign_members = [
            member for member in self.snapshot.memberships if member.building_id != building_id
        ]
        for member in foreign_members[:1]:
            assert self.send_request(member.user_id, method, path, body).status_code == 403
        return self.send_write(user_id, method, path, body)

    def check_reads_hold_no_foreign_id(self, user_id):
        building_id = self.snapshot.find_building_id(user_id)
        text = "".join(self.send_request(user_id, "GET", path).text for path in READ_PATHS)
        for row in self.snapshot.list_foreign_rows(building_id):
            if isinstance(getattr(row, "id", None), UUID):
                assert str(row.id) not in text
