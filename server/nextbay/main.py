"""The production entry point: `uvicorn nextbay.main:app`."""

import gc

from nextbay.application import create_app
from nextbay.clock import get_system_time
from nextbay.logs import configure_logging
from nextbay.settings import ApiSettings

configure_logging()
app = create_app(ApiSettings(), get_system_time)
# Otherwise each full collection scans all imported modules while requests wait.
gc.freeze()
