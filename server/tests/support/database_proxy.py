"""A TCP proxy in front of PostgreSQL, so that a test can stage an outage without stopping the shared server."""

import asyncio
from contextlib import asynccontextmanager, suppress

import psycopg
from sqlalchemy import make_url


class DatabaseProxy:
    def __init__(self, database_url):
        with psycopg.connect(database_url) as connection:
            self._upstream_host, self._upstream_port = connection.info.host, connection.info.port
        self._database_url = make_url(database_url).difference_update_query(["host", "port"])
        self._port = 0
        self._writers = set()
        # While this is clear, connections stay open and nothing is forwarded, as in a network partition.
        self.is_forwarding = asyncio.Event()
        self.is_forwarding.set()

    @property
    def url(self):
        return self._database_url.set(host="127.0.0.1", port=self._port).render_as_string(hide_password=False)

    async def start(self):
        self._server = await asyncio.start_server(self._serve_connection, "127.0.0.1", self._port)
        self._port = self._server.sockets[0].getsockname()[1]

    def stop(self):
        """Reset every connection and refuse new ones, as a stopped PostgreSQL does."""
        self._server.close()
        for writer in self._writers:
            writer.transport.abort()

    async def _serve_connection(self, client_reader, client_writer):
        if self._upstream_host.startswith("/"):
            connecting = asyncio.open_unix_connection(f"{self._upstream_host}/.s.PGSQL.{self._upstream_port}")
        else:
            connecting = asyncio.open_connection(self._upstream_host, self._upstream_port)
        upstream_reader, upstream_writer = await connecting
        await asyncio.gather(self._copy(client_reader, upstream_writer), self._copy(upstream_reader, client_writer))

    async def _copy(self, reader, writer):
        self._writers.add(writer)
        with suppress(ConnectionError):
            while data := await reader.read(65_536):
                await self.is_forwarding.wait()
                writer.write(data)
        self._writers.remove(writer)
        writer.close()


@asynccontextmanager
async def start_database_proxy(database_url):
    proxy = DatabaseProxy(database_url)
    await proxy.start()
    try:
        yield proxy
    finally:
        proxy.stop()
