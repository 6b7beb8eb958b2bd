"""A read holds no lock, so access can end between its first and second statement."""

from uuid import UUID

import pytest

from nextbay.errors import ApiError
from nextbay.services.accounts import get_user
from nextbay.services.buildings import load_building
from nextbay.services.callers import identify_caller


@pytest.fixture
async def identified_neighbour(app, database, clock, neighbour):
    claims = app.state.context.signer.verify_access_token(neighbour.tokens["accessToken"], clock())
    async with database.begin_member_session() as session:
        yield await identify_caller(session, claims, clock())


async def test_profile_read_during_account_deletion_gets_401(neighbour, identified_neighbour):
    await neighbour.fetch_json("DELETE", "/me")

    with pytest.raises(ApiError) as error:
        await get_user(identified_neighbour)

    assert error.value.code.status_code == 401


async def test_building_read_during_removal_gets_403(
    admin, building, neighbour, identified_neighbour
):
    await admin.fetch_json("DELETE", f"/buildings/{building['id']}/members/{neighbour.id}")

    with pytest.raises(ApiError) as error:
        await load_building(identified_neighbour.session, UUID(building["id"]))

    assert error.value.code.status_code == 403
