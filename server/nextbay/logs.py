"""The log configuration of the production entry points."""

import logging
import re

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"
REPEAT_INTERVAL_SECONDS = 60
# PostgreSQL quotes the values of a refused row in the DETAIL line of its error.
ERROR_DETAIL_PATTERN = re.compile(r"DETAIL: .*")
# Uvicorn logs these for every socket, the first one with the client's address.
SOCKET_MESSAGE_PATTERN = re.compile(r'"WebSocket %s"|^connection (open|closed)$')


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        return ERROR_DETAIL_PATTERN.sub("DETAIL: [redacted]", super().format(record))


class RepeatFilter(logging.Filter):
    """Passes each distinct record once per interval, so that a lasting fault cannot fill a disk."""

    def __init__(self) -> None:
        super().__init__()
        self._interval_end = 0.0
        self._logged_keys: set[tuple[str, str]] = set()

    def filter(self, record: logging.LogRecord) -> bool:
        if record.created >= self._interval_end:
            self._interval_end = record.created + REPEAT_INTERVAL_SECONDS
            self._logged_keys.clear()
        key = (record.getMessage(), repr(record.exc_info[1]) if record.exc_info else "")
        is_new = key not in self._logged_keys
        self._logged_keys.add(key)
        return is_new


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    handler.addFilter(RepeatFilter())
    logging.basicConfig(handlers=[handler])
    logging.getLogger("nextbay").setLevel(logging.INFO)
    # APScheduler warns at every interval that a running job overlaps, which is normal here.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    logging.getLogger("uvicorn").handlers = [handler]
    # The access log holds client addresses.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(
        lambda record: not SOCKET_MESSAGE_PATTERN.search(str(record.msg))
    )
