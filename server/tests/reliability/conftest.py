import pytest

from tests.support.database_proxy import run_database_proxy
from tests.support.smtp_server import run_smtp_server


@pytest.fixture
async def smtp_server():
    async with run_smtp_server() as server:
        yield server


@pytest.fixture
async def database_proxy(settings):
    async with run_database_proxy(settings.database_url) as proxy:
        yield proxy


@pytest.fixture
def proxied_settings(settings, database_proxy):
    return settings.model_copy(update={"database_url": database_proxy.database_url})
