"""The production entry point: `uvicorn nextbay.main:app`."""

from nextbay.application import create_app
from nextbay.clock import get_system_time
from nextbay.logs import configure_logging
from nextbay.settings import ApiSettings

configure_logging()
app = create_app(ApiSettings(), get_system_time)
