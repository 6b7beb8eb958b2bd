import pytest

from dev.api_user import ApiUser
from dev.demo_data import DEMO_PASSWORD
from dev.seed import seed_demo_building
from tests.support.table_dumps import dump_tables
from tests.support.times import INITIAL_TIME


@pytest.fixture(autouse=True)
async def demo_building(app, settings):
    await seed_demo_building(settings, INITIAL_TIME)


@pytest.mark.parametrize(
    "local_time", ["10:00", "2027-01-17 03:00", "2027-06-05 13:00", "2028-01-01 19:50"]
)
async def test_demo_building_has_a_free_space(client, run_worker_at, local_time):
    await run_worker_at(local_time)
    credentials = {"email": "ben@example.com", "password": DEMO_PASSWORD}
    tokens = (await client.post("/auth/login", json=credentials)).json()

    windows = await ApiUser(client, credentials["email"], tokens).fetch_json(
        "GET", "/windows?open=1"
    )

    assert windows != []


async def test_second_seed_changes_nothing(settings, owner_connection):
    expected = await dump_tables(owner_connection)

    await seed_demo_building(settings, INITIAL_TIME)

    assert await dump_tables(owner_connection) == expected
