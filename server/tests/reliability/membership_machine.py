"""The state machine's rules for accounts, buildings and memberships."""

from hypothesis import strategies as st
from hypothesis.stateful import precondition, rule

from tests.reliability.base_machine import INDEXES, BaseMachine, row_rule
from tests.reliability.snapshot import filter_rows

TIME_ZONES = st.sampled_from(["Europe/Berlin", "America/New_York", "Asia/Kathmandu"])


class MembershipMachine(BaseMachine):
    def select_non_member_id(self):
        """Return a user who has left a building, or else a new one."""
        user_ids = [key for key in self.users if not self.snapshot.find_building_id(key)]
        return user_ids[0] if user_ids else self.add_user()

    def select_neighbour_id(self, user_id, index):
        """Return another member of the user's building, or the user if there is none."""
        building_id = self.snapshot.find_building_id(user_id)
        members = filter_rows(self.snapshot.memberships, building_id=building_id)
        user_ids = [member.user_id for member in members if member.user_id != user_id] or [user_id]
        return user_ids[index % len(user_ids)]

    @precondition(lambda self: len(self.snapshot.buildings) < 2)
    @rule(time_zone=TIME_ZONES)
    def register_building(self, time_zone):
        body = {"name": "Lipa 12", "timeZone": time_zone}
        assert self.send_write(self.select_non_member_id(), "POST", "/buildings", body).is_success

    @row_rule("buildings")
    def join_building(self, row):
        body = {"inviteCode": row.invite_code}
        user_id = self.select_non_member_id()
        assert self.send_write(user_id, "POST", "/buildings/join", body).is_success

    @row_rule("admins", time_zone=TIME_ZONES)
    def change_time_zone(self, row, time_zone):
        body = {"timeZone": time_zone}
        self.send_building_write(row.user_id, "PATCH", f"/buildings/{row.building_id}", body)

    @row_rule("admins")
    def regenerate_code(self, row):
        path = f"/buildings/{row.building_id}/code/regenerate"
        self.send_building_write(row.user_id, "POST", path)

    @row_rule("admins", member_index=INDEXES)
    def transfer_admin(self, row, member_index):
        body = {"userId": self.select_neighbour_id(row.user_id, member_index)}
        self.send_building_write(row.user_id, "PUT", f"/buildings/{row.building_id}/admin", body)

    @row_rule("admins", member_index=INDEXES)
    def remove_member(self, row, member_index):
        member_id = self.select_neighbour_id(row.user_id, member_index)
        path = f"/buildings/{row.building_id}/members/{member_id}?regenerateCode=true"
        self.send_building_write(row.user_id, "DELETE", path)

    @row_rule("memberships")
    def leave_building(self, row):
        path = f"/buildings/{row.building_id}/members/{row.user_id}"
        self.send_building_write(row.user_id, "DELETE", path)

    @precondition(lambda self: self.users)
    @rule(user_index=INDEXES)
    def delete_account(self, user_index):
        user_id = list(self.users)[user_index % len(self.users)]
        assert self.send_write(user_id, "DELETE", "/me").is_success
        del self.users[user_id]
        assert str(user_id) not in repr(self.snapshot)

    @row_rule("memberships", is_enabled=st.booleans())
    def set_notification_toggles(self, row, is_enabled):
        body = dict.fromkeys(["notifyNewFree", "notifyMySpace", "notifySpaceRequests"], is_enabled)
        self.send_write(row.user_id, "PATCH", "/me", body)

    @row_rule("memberships", method=st.sampled_from(["PUT", "DELETE"]))
    def change_device_registration(self, row, method):
        self.send_write(row.user_id, method, "/devices/phone", {"platform": "ios"})

    @row_rule("notifications")
    def mark_notifications_read(self, row):
        self.send_write(row.user_id, "POST", "/notifications/read", {"upToId": row.id})

    @row_rule("notifications")
    def dismiss_notification(self, row):
        self.send_building_write(row.user_id, "POST", f"/notifications/{row.id}/dismiss")
