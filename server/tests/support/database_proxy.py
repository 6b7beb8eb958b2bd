"""A loopback TCP proxy to the test database, for simulating outages."""

import asyncio
from contextlib import asynccontextmanager, closing, suppress

from sqlalchemy import make_url


class DatabaseProxy:
    def __init__(self, target_url):
        self.database_url = None
        self.refused_count = 0
        self._target_url = target_url
        self._is_available = True
        self._writers = set()
        self._stalled_writers = set()

    def start_outage(self):
        """Cut the open connections and refuse new ones."""
        self._is_available = False
        for writer in self._writers:
            writer.transport.abort()

    def end_outage(self):
        self._is_available = True

    def stall_connections(self):
        """Discard the data of the open connections without closing them, as a firewall does."""
        self._stalled_writers = set(self._writers)

    async def handle_connection(self, client_reader, client_writer):
        self._writers.add(client_writer)
        if not self._is_available:
            self.refused_count += 1
            client_writer.close()
            return
        server_reader, server_writer = await asyncio.open_connection(
            self._target_url.host, self._target_url.port or 5432
        )
        self._writers.add(server_writer)
        await asyncio.gather(
            self._forward_data(client_reader, server_writer),
            self._forward_data(server_reader, client_writer),
        )

    async def _forward_data(self, reader, writer):
        with closing(writer), suppress(OSError):
            while data := await reader.read(65536):
                if writer not in self._stalled_writers:
                    writer.write(data)


@asynccontextmanager
async def run_database_proxy(database_url):
    target_url = make_url(database_url)
    proxy = DatabaseProxy(target_url)
    listener = await asyncio.start_server(proxy.handle_connection, "127.0.0.1", 0)
    proxy_url = target_url.set(host="127.0.0.1", port=listener.sockets[0].getsockname()[1])
    proxy.database_url = proxy_url.render_as_string(hide_password=False)
    try:
        yield proxy
    finally:
        listener.close()
        proxy.start_outage()
