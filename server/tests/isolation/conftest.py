import pytest

from tests.support.hashing import minimize_hashing_cost
from tests.support.populated_building import create_populated_building


@pytest.fixture(autouse=True)
def cheap_hashing(monkeypatch):
    minimize_hashing_cost(monkeypatch)


@pytest.fixture
async def own_building(app, client):
    return await create_populated_building(app, client, "Own house")


@pytest.fixture
async def foreign_building(app, client):
    return await create_populated_building(app, client, "Foreign house")
