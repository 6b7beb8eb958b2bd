import pytest

from tests.support.populated_building import create_populated_building
from tests.support.route_catalog import build_valid_arguments


@pytest.fixture
async def populated_building(app, client):
    return await create_populated_building(app, client, "Lipa")


@pytest.fixture
def valid_arguments(populated_building):
    return build_valid_arguments(populated_building)


@pytest.fixture
def access_token(populated_building):
    return populated_building.admin.tokens["accessToken"]
