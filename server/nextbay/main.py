"""The production entry point: `uvicorn nextbay.main:app`."""

import logging

from nextbay.application import create_app
from nextbay.clock import get_system_time
from nextbay.settings import ApiSettings


def is_free_of_client_address(record: logging.LogRecord) -> bool:
    return '"WebSocket %s"' not in str(record.msg)


# Uvicorn logs the client's address with each request and each WebSocket handshake.
logging.getLogger("uvicorn.access").disabled = True
logging.getLogger("uvicorn.error").addFilter(is_free_of_client_address)

app = create_app(ApiSettings(), get_system_time)
