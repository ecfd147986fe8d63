"""A transport that keeps many connections alive at a low cost per request.

httpx2's own pool polls every idle socket twice per request. Each poll releases the GIL, so it
also waits for any thread that parses or does geometry.
"""

import asyncio
import time
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass

import httpx2

# Per host, so that an unresponsive host cannot block the requests to another.
MAX_ACTIVE_CONNECTION_COUNT = 150
# For all hosts together: 50 lookups of 8 requests.
MAX_IDLE_CONNECTION_COUNT = 400
KEEPALIVE_SECONDS = 55


@dataclass(frozen=True)
class IdleConnection:
    host: str
    transport: httpx2.AsyncBaseTransport
    expiry_time: float


class PooledStream(httpx2.AsyncByteStream):
    """A response body that unwinds `exit_stack` when it is closed."""

    def __init__(self, stream: httpx2.AsyncByteStream, exit_stack: AsyncExitStack) -> None:
        self._stream = stream
        self._exit_stack = exit_stack

    def __aiter__(self) -> AsyncIterator[bytes]:
        return aiter(self._stream)

    async def aclose(self) -> None:
        async with self._exit_stack:
            await self._stream.aclose()


class ConnectionPool(httpx2.AsyncBaseTransport):
    """Gives each request an httpx2 transport of its own, which holds one connection."""

    def __init__(self) -> None:
        self._ssl_context = httpx2.create_ssl_context()
        self._semaphores_by_host: dict[str, asyncio.Semaphore] = defaultdict(
            lambda: asyncio.Semaphore(MAX_ACTIVE_CONNECTION_COUNT)
        )
        # Least recently used first.
        self._idle_connections: list[IdleConnection] = []

    async def handle_async_request(self, request: httpx2.Request) -> httpx2.Response:
        await self._close_surplus_connections()
        async with AsyncExitStack() as stack:
            transport = await stack.enter_async_context(self._acquire_transport(request.url.host))
            response = await transport.handle_async_request(request)
            assert isinstance(response.stream, httpx2.AsyncByteStream)
            response.stream = PooledStream(response.stream, stack.pop_all())
        return response

    async def aclose(self) -> None:
        while self._idle_connections:
            await self._idle_connections.pop().transport.aclose()

    @asynccontextmanager
    async def _acquire_transport(self, host: str) -> AsyncIterator[httpx2.AsyncBaseTransport]:
        async with self._semaphores_by_host[host]:
            transport = self._pop_idle_transport(host) or httpx2.AsyncHTTPTransport(
                verify=self._ssl_context,
                limits=httpx2.Limits(
                    max_keepalive_connections=1, keepalive_expiry=KEEPALIVE_SECONDS
                ),
            )
            try:
                yield transport
            finally:
                # A transport whose connection has failed or closed reconnects on its next request.
                expiry_time = time.monotonic() + KEEPALIVE_SECONDS
                self._idle_connections.append(IdleConnection(host, transport, expiry_time))

    def _pop_idle_transport(self, host: str) -> httpx2.AsyncBaseTransport | None:
        for index in reversed(range(len(self._idle_connections))):
            if self._idle_connections[index].host == host:
                return self._idle_connections.pop(index).transport
        return None

    async def _close_surplus_connections(self) -> None:
        while self._idle_connections and (
            len(self._idle_connections) > MAX_IDLE_CONNECTION_COUNT
            or self._idle_connections[0].expiry_time <= time.monotonic()
        ):
            await self._idle_connections.pop(0).transport.aclose()
