"""Create the tables, their constraints, the member role and its row-level security."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


# Roles are cluster-wide, so another database may have created this one, even concurrently.
CREATE_MEMBER_ROLE = """
DO $$ BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'nextbay_member') THEN
        CREATE ROLE nextbay_member NOLOGIN;
        GRANT nextbay_member TO CURRENT_USER;
    ELSIF NOT pg_has_role('nextbay_member', 'MEMBER') THEN
        GRANT nextbay_member TO CURRENT_USER;
    END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
    NULL;
END $$
"""

CREATE_FUNCTIONS = (
    """
    CREATE FUNCTION get_current_user_id() RETURNS uuid LANGUAGE sql STABLE
    RETURN nullif(current_setting('nextbay.user_id', true), '')::uuid
    """,
    # SECURITY DEFINER, because a policy on memberships that read memberships would recurse.
    """
    CREATE FUNCTION get_current_building_id() RETURNS uuid
    LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    BEGIN
        RETURN (SELECT building_id FROM memberships WHERE user_id = get_current_user_id());
    END $$
    """,
    # SECURITY DEFINER, because the member role cannot read auth_sessions.
    """
    CREATE FUNCTION find_caller(auth_session_id uuid)
    RETURNS TABLE (user_id uuid, building_id uuid, role varchar, time_zone text)
    LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp ROWS 1 AS $$
    BEGIN
        RETURN QUERY
        SELECT auth_sessions.user_id, buildings.id, memberships.role, buildings.time_zone
        FROM auth_sessions
        LEFT JOIN memberships ON memberships.user_id = auth_sessions.user_id
        LEFT JOIN buildings ON buildings.id = memberships.building_id
        WHERE auth_sessions.id = auth_session_id;
    END $$
    """,
    "REVOKE EXECUTE ON FUNCTION get_current_building_id, find_caller FROM PUBLIC",
    "GRANT EXECUTE ON FUNCTION get_current_building_id, find_caller TO nextbay_member",
)

# The sub-selects make PostgreSQL call each function once per statement instead of once per row.
IS_OWN_BUILDING = "building_id = (SELECT get_current_building_id())"
IS_OWN_ROW = "user_id = (SELECT get_current_user_id())"
IS_OWN_SPACE = "owner_id = (SELECT get_current_user_id())"
IS_ADMINISTERED = (
    f"id = (SELECT building_id FROM memberships WHERE {IS_OWN_ROW} AND role = 'admin')"
)
IS_TO_NEIGHBOUR = "EXISTS (SELECT FROM memberships WHERE user_id = outgoing_mail.user_id)"

# Each table's privileges for the member role, and its policies by name.
MEMBER_ACCESS = {
    "users": (
        "SELECT, UPDATE (display_name, apartment, notify_new_free, notify_my_space,"
        " notify_space_requests)",
        {"own_row": "USING (id = (SELECT get_current_user_id()))"},
    ),
    "device_registrations": (
        "SELECT (user_id, device_id, platform, updated_at), INSERT, UPDATE, DELETE",
        {"own_row": f"USING ({IS_OWN_ROW})"},
    ),
    "buildings": (
        "SELECT, UPDATE (name, street_label, time_zone, invite_code)",
        {
            "own_building": "FOR SELECT USING (id = (SELECT get_current_building_id()))",
            "administered": f"FOR UPDATE USING ({IS_ADMINISTERED})",
        },
    ),
    "memberships": (
        "SELECT, UPDATE (display_name, apartment, notify_new_free, notify_my_space,"
        " notify_space_requests)",
        {
            "own_building": f"FOR SELECT USING ({IS_OWN_BUILDING})",
            "own_row": f"FOR UPDATE USING ({IS_OWN_ROW})",
        },
    ),
    "spaces": (
        "SELECT, INSERT, UPDATE (label, normalized_label, note, deleted_at)",
        {
            "own_building": f"USING ({IS_OWN_BUILDING})",
            "own_insert": f"AS RESTRICTIVE FOR INSERT WITH CHECK ({IS_OWN_SPACE})",
            "own_update": f"AS RESTRICTIVE FOR UPDATE USING ({IS_OWN_SPACE})",
        },
    ),
    "recurrence_rules": (
        "SELECT, INSERT, UPDATE, DELETE",
        {"own_building": f"USING ({IS_OWN_BUILDING})"},
    ),
    "share_windows": (
        "SELECT, INSERT, UPDATE (start_at, end_at, status)",
        {"own_building": f"USING ({IS_OWN_BUILDING})"},
    ),
    "reservations": (
        "SELECT, INSERT, UPDATE (end_at, status)",
        {
            "own_building": f"USING ({IS_OWN_BUILDING})",
            "own_insert": f"AS RESTRICTIVE FOR INSERT WITH CHECK ({IS_OWN_ROW})",
        },
    ),
    "space_requests": (
        "SELECT, INSERT, UPDATE (status)",
        {
            "own_building": f"USING ({IS_OWN_BUILDING})",
            "own_insert": f"AS RESTRICTIVE FOR INSERT WITH CHECK ({IS_OWN_ROW})",
        },
    ),
    "notifications": (
        "SELECT, INSERT, UPDATE (is_read, needs_dismissal)",
        {
            "own_row": f"USING ({IS_OWN_ROW})",
            "own_building": f"FOR INSERT WITH CHECK ({IS_OWN_BUILDING})",
        },
    ),
    "outgoing_mail": ("INSERT", {"to_neighbour": f"FOR INSERT WITH CHECK ({IS_TO_NEIGHBOUR})"}),
}


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    create_tables()
    grant_member_access()


def grant_member_access() -> None:
    op.execute(CREATE_MEMBER_ROLE)
    for statement in CREATE_FUNCTIONS:
        op.execute(statement)
    for table, (privileges, policies) in MEMBER_ACCESS.items():
        op.execute(f"GRANT {privileges} ON {table} TO nextbay_member")
        op.execute(f"ALTER TABLE {table} ENABLE ROW LEVEL SECURITY")
        for name, definition in policies.items():
            op.execute(f"CREATE POLICY {name} ON {table} {definition}")


def create_tables() -> None:
    op.create_table(
        "buildings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("street_label", sa.Text(), nullable=False),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_buildings"),
        sa.UniqueConstraint("invite_code", name="uq_buildings_invite_code"),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_digest", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_digest", name="pk_rate_limit_counters"),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("apartment", sa.Text(), nullable=False),
        sa.Column("notify_new_free", sa.Boolean(), nullable=False),
        sa.Column("notify_my_space", sa.Boolean(), nullable=False),
        sa.Column("notify_space_requests", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_users"),
        sa.UniqueConstraint("email", name="uq_users_email"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_auth_sessions_user_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_auth_sessions"),
    )
    op.create_index("ix_auth_sessions_user_id", "auth_sessions", ["user_id"])
    op.create_table(
        "device_registrations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("platform", sa.String(32), nullable=False),
        sa.Column("token", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name="fk_device_registrations_user_id",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "device_id", name="pk_device_registrations"),
    )
    op.create_table(
        "failed_join_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name="fk_failed_join_attempts_user_id",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name="pk_failed_join_attempts"),
    )
    op.create_index("ix_failed_join_attempts_user_id", "failed_join_attempts", ["user_id"])
    op.create_table(
        "memberships",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.String(32), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("apartment", sa.Text(), nullable=False),
        sa.Column("notify_new_free", sa.Boolean(), nullable=False),
        sa.Column("notify_my_space", sa.Boolean(), nullable=False),
        sa.Column("notify_space_requests", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["building_id"],
            ["buildings.id"],
            name="fk_memberships_building_id",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_memberships_user_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name="pk_memberships"),
        sa.UniqueConstraint("building_id", "user_id", name="uq_memberships_building_id_user_id"),
    )
    op.create_index(
        "uq_memberships_admin",
        "memberships",
        ["building_id"],
        unique=True,
        postgresql_where=sa.text("role = 'admin'"),
    )
    op.create_table(
        "outgoing_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_outgoing_mail_user_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_outgoing_mail"),
    )
    op.create_index("ix_outgoing_mail_next_attempt_at", "outgoing_mail", ["next_attempt_at"])
    op.create_index("ix_outgoing_mail_user_id", "outgoing_mail", ["user_id"])
    op.create_table(
        "password_credentials",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name="fk_password_credentials_user_id",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name="pk_password_credentials"),
    )
    op.create_table(
        "password_resets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_password_resets_user_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name="pk_password_resets"),
    )
    op.create_table(
        "spaces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("normalized_label", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["building_id"],
            ["buildings.id"],
            name="fk_spaces_building_id",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name="fk_spaces_owner_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_spaces"),
        sa.UniqueConstraint("id", "building_id", name="uq_spaces_id_building_id"),
    )
    op.create_index("ix_spaces_building_id", "spaces", ["building_id"])
    op.create_index("ix_spaces_owner_id", "spaces", ["owner_id"])
    op.create_index(
        "uq_spaces_normalized_label",
        "spaces",
        ["building_id", "normalized_label"],
        unique=True,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("space_label", sa.Text(), nullable=True),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("is_read", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("needs_dismissal", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"],
            ["memberships.user_id"],
            name="fk_notifications_actor_id",
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "building_id"],
            ["memberships.user_id", "memberships.building_id"],
            name="fk_notifications_user_id_building_id",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name="pk_notifications"),
    )
    op.create_index(
        "ix_notifications_actor_id",
        "notifications",
        ["actor_id"],
        postgresql_where=sa.text("actor_id IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_user_id_needs_dismissal_id",
        "notifications",
        ["user_id", "needs_dismissal", "id"],
    )
    op.create_table(
        "recurrence_rules",
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("weekdays", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.Column("is_paused", sa.Boolean(), nullable=False),
        sa.Column("skipped_dates", sa.ARRAY(sa.Date()), nullable=False),
        sa.Column("changed_ends", postgresql.JSONB(), server_default="{}", nullable=False),
        sa.Column("last_return_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "cardinality(weekdays) > 0 AND weekdays <@ '{1,2,3,4,5,6,7}'",
            name=op.f("ck_recurrence_rules_weekdays"),
        ),
        sa.ForeignKeyConstraint(
            ["space_id", "building_id"],
            ["spaces.id", "spaces.building_id"],
            name="fk_recurrence_rules_space_id_building_id",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("space_id", name="pk_recurrence_rules"),
    )
    op.create_index("ix_recurrence_rules_building_id", "recurrence_rules", ["building_id"])
    op.create_index("ix_recurrence_rules_due_at", "recurrence_rules", ["due_at"])
    op.create_table(
        "share_windows",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("occurrence_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("start_at < end_at", name=op.f("ck_share_windows_interval")),
        sa.ForeignKeyConstraint(
            ["space_id", "building_id"],
            ["spaces.id", "spaces.building_id"],
            name="fk_share_windows_space_id_building_id",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name="pk_share_windows"),
        sa.UniqueConstraint(
            "id", "space_id", "building_id", name="uq_share_windows_id_space_id_building_id"
        ),
    )
    op.create_index(
        "ix_share_windows_live_building",
        "share_windows",
        ["building_id"],
        postgresql_where=sa.text("status IN ('scheduled', 'open')"),
    )
    op.create_index(
        "ix_share_windows_live_end",
        "share_windows",
        ["end_at"],
        postgresql_where=sa.text("status IN ('scheduled', 'open')"),
    )
    op.create_index(
        "ix_share_windows_scheduled",
        "share_windows",
        ["start_at"],
        postgresql_where=sa.text("status = 'scheduled'"),
    )
    op.create_index(
        "ix_share_windows_space_id_created_at",
        "share_windows",
        ["space_id", "created_at"],
    )
    op.create_index(
        "uq_share_windows_live",
        "share_windows",
        ["space_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('scheduled', 'open')"),
    )
    op.create_table(
        "space_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("start_at < end_at", name=op.f("ck_space_requests_interval")),
        sa.ForeignKeyConstraint(
            ["user_id", "building_id"],
            ["memberships.user_id", "memberships.building_id"],
            name="fk_space_requests_user_id_building_id",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name="pk_space_requests"),
    )
    op.create_index(
        "ix_space_requests_open",
        "space_requests",
        ["building_id"],
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        "ix_space_requests_open_end",
        "space_requests",
        ["end_at"],
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index("ix_space_requests_user_id", "space_requests", ["user_id"])
    op.create_table(
        "reservations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("window_id", sa.Uuid(), nullable=False),
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("space_id"), "="),
            (sa.text("tstzrange(start_at, end_at)"), "&&"),
            where=sa.text("status = 'active'"),
            using="gist",
            name="ex_reservations_active_overlap",
        ),
        sa.CheckConstraint("start_at < end_at", name=op.f("ck_reservations_interval")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_reservations_user_id", ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["window_id", "space_id", "building_id"],
            ["share_windows.id", "share_windows.space_id", "share_windows.building_id"],
            name="fk_reservations_window_id_space_id_building_id",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name="pk_reservations"),
    )
    op.create_index(
        "ix_reservations_active_building",
        "reservations",
        ["building_id", "end_at"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_reservations_active_end",
        "reservations",
        ["end_at"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_reservations_space_id_start_at",
        "reservations",
        ["space_id", "start_at"],
    )
    op.create_index("ix_reservations_user_id", "reservations", ["user_id"])
    op.create_index("ix_reservations_window_id", "reservations", ["window_id"])
