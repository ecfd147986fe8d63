"""A loopback TCP relay in front of the test database, for simulating outages."""

import asyncio
from contextlib import contextmanager, suppress

from anyio.from_thread import start_blocking_portal
from sqlalchemy import make_url


class TcpRelay:
    def __init__(self, database_url):
        self._target_url = make_url(database_url)
        self._connection_tasks = set()
        # "forward", "close" (a stopped server) or "discard" (an unresponsive one).
        self.mode = "forward"

    async def start(self):
        self._server = await asyncio.start_server(self._relay_connection, "127.0.0.1", 0)
        url = self._target_url.set(host="127.0.0.1", port=self._server.sockets[0].getsockname()[1])
        self.database_url = url.render_as_string(hide_password=False)

    async def stop(self):
        self._server.close()
        for task in self._connection_tasks:
            task.cancel()
        await asyncio.gather(*self._connection_tasks, return_exceptions=True)

    async def _relay_connection(self, client_reader, client_writer):
        self._connection_tasks.add(asyncio.current_task())
        reader, writer = await asyncio.open_connection(
            self._target_url.host, self._target_url.port or 5432
        )
        with suppress(asyncio.CancelledError):
            await asyncio.gather(
                self._copy_stream(client_reader, writer), self._copy_stream(reader, client_writer)
            )

    async def _copy_stream(self, reader, writer):
        try:
            with suppress(ConnectionError):
                while (chunk := await reader.read(65536)) and self.mode != "close":
                    if self.mode == "forward":
                        writer.write(chunk)
        finally:
            writer.close()


@contextmanager
def open_tcp_relay(database_url):
    relay = TcpRelay(database_url)
    with start_blocking_portal() as portal:
        portal.call(relay.start)
        yield relay
        portal.call(relay.stop)
