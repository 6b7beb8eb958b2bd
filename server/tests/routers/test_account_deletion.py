from datetime import timedelta

import pytest

from tests.support.accounts import deliver_mail, fetch_profile, log_in, refresh_tokens, sign_up
from tests.support.factories import create_member, create_reservation, create_space, create_window
from tests.support.populated_building import create_populated_building
from tests.support.responses import get_error, list_notifications
from tests.support.table_dumps import dump_tables, find_tables_containing, list_table_names
from tests.support.times import format_period

TABLES_WITHOUT_USER_COLUMN = {
    "alembic_version",
    "buildings",
    "rate_limit_counters",
    "recurrence_rules",
}
# A deferred trigger runs at the commit, after every other statement of the deletion.
CREATE_FAILING_TRIGGER = """
CREATE FUNCTION raise_disk_full() RETURNS trigger LANGUAGE plpgsql
AS $$ BEGIN RAISE disk_full; END $$;
CREATE CONSTRAINT TRIGGER fail_user_deletion AFTER DELETE ON users
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION raise_disk_full()
"""


@pytest.fixture
async def populated_building(app, client):
    return await create_populated_building(app, client, "Lipa")


@pytest.fixture
async def failing_commit(app, owner_connection):
    await owner_connection.execute(CREATE_FAILING_TRIGGER)
    yield
    await owner_connection.execute("DROP FUNCTION raise_disk_full CASCADE")


async def test_no_table_holds_the_id_email_or_name_after_deletion(
    owner_connection, populated_building
):
    user = populated_building.admin
    identifiers = (user.id, user.email, "Lipa admin")
    initial_tables = await find_tables_containing(owner_connection, *identifiers)

    response = await user.send_request("DELETE", "/me")

    assert response.status_code == 204
    assert initial_tables == await list_table_names(owner_connection) - TABLES_WITHOUT_USER_COLUMN
    assert await find_tables_containing(owner_connection, *identifiers) == set()


async def test_deletion_removes_the_history_in_a_former_building(
    owner_connection, populated_building
):
    user = populated_building.neighbour
    identifiers = (user.id, user.email, "Lipa neighbour")
    await user.fetch_json("DELETE", f"/buildings/{populated_building.id}/members/{user.id}")

    await user.fetch_json("DELETE", "/me")

    assert await find_tables_containing(owner_connection, *identifiers) == set()


async def test_tokens_of_every_auth_session_get_401_at_once(client, neighbour):
    second_tokens = (await log_in(client, neighbour.email)).json()

    await neighbour.fetch_json("DELETE", "/me")

    for tokens in (neighbour.tokens, second_tokens):
        assert (await fetch_profile(client, tokens["accessToken"])).status_code == 401
        assert (await refresh_tokens(client, tokens)).status_code == 401


async def test_deleted_user_cannot_sign_in(client, neighbour):
    await neighbour.fetch_json("DELETE", "/me")

    assert get_error(await log_in(client, neighbour.email)) == (401, "invalid_credentials")


async def test_email_can_sign_up_again_without_the_membership(client, neighbour):
    await neighbour.fetch_json("DELETE", "/me")

    tokens = (await sign_up(client, neighbour.email)).json()

    assert (await fetch_profile(client, tokens["accessToken"])).json()["buildingId"] is None


async def test_holders_deletion_frees_the_space(owner, neighbour, window):
    await create_reservation(neighbour, window)

    await neighbour.fetch_json("DELETE", "/me")

    [space] = await owner.fetch_json("GET", "/spaces")
    [free_interval] = space["window"]["freeIntervals"]
    assert (space["state"], format_period(free_interval)) == ("shared", ("10:00", "17:00"))
    assert await owner.fetch_json("GET", f"/spaces/{space['id']}/reservations") == []


async def test_holders_deletion_notifies_the_owner_without_a_name(owner, neighbour, window):
    await create_reservation(neighbour, window)

    await neighbour.fetch_json("DELETE", "/me")

    [notification] = await list_notifications(owner, "reservation_cancelled")
    assert (notification["spaceLabel"], notification["actor"]) == ("P-3", None)


async def test_owners_deletion_removes_the_window_and_its_reservations(owner, neighbour, window):
    await create_reservation(neighbour, window)

    await owner.fetch_json("DELETE", "/me")

    assert await neighbour.fetch_json("GET", "/windows") == []
    assert await neighbour.fetch_json("GET", "/reservations") == []


async def test_owners_deletion_notifies_the_holder_in_the_app_and_by_mail(
    app, owner, neighbour, window
):
    await create_reservation(neighbour, window)

    await owner.fetch_json("DELETE", "/me")

    [notification] = await list_notifications(neighbour, "reservation_voided")
    assert (notification["spaceLabel"], notification["needsDismissal"]) == ("P-3", True)
    assert [message["To"] for message in await deliver_mail(app)] == [neighbour.email]


async def test_admins_deletion_promotes_the_longest_standing_member(client, clock, admin, building):
    members = []
    for apartment in ("4", "3", "2", "1"):
        members.append(await create_member(client, building, apartment=apartment))
        clock.advance_time(timedelta(minutes=1))

    await admin.fetch_json("DELETE", "/me")

    updated_building = await members[-1].fetch_json("GET", f"/buildings/{building['id']}")
    assert updated_building["adminId"] == members[0].id


async def test_last_members_deletion_deletes_the_building(owner_connection, admin, building):
    await create_window(admin, await create_space(admin))

    await admin.fetch_json("DELETE", "/me")

    assert await find_tables_containing(owner_connection, building["id"]) == set()


@pytest.mark.usefixtures("failing_commit")
async def test_failed_deletion_changes_nothing(owner_connection, populated_building):
    initial_rows = await dump_tables(owner_connection)

    response = await populated_building.admin.send_request("DELETE", "/me")

    assert get_error(response) == (503, "service_unavailable")
    assert await dump_tables(owner_connection) == initial_rows
