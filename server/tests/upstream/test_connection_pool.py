import asyncio
from contextlib import suppress

import httpx2
import pytest

from cornerpost.upstream import connection_pool
from cornerpost.upstream.client import create_http_client, create_live_transport

pytestmark = pytest.mark.anyio

TIMEOUT_SECONDS = 10
HEADERS = b"HTTP/1.1 200 OK\r\nContent-Length: 2\r\n\r\n"
RESPONSES_BY_PATH = {b"/": HEADERS + b"ok", b"/partial": HEADERS + b"o", b"/silent": b""}


class LoopbackServer:
    """Responds from RESPONSES_BY_PATH, and disconnects on any other path."""

    def __init__(self):
        self.port = None
        self.connection_tasks = []
        self.has_request = asyncio.Event()

    def get_url(self, path="/", host="127.0.0.1"):
        return f"http://{host}:{self.port}{path}"

    async def handle_connection(self, reader, writer):
        self.connection_tasks.append(asyncio.current_task())
        with suppress(asyncio.IncompleteReadError, ConnectionError, KeyError):
            while True:
                path = (await reader.readuntil(b"\r\n\r\n")).split()[1]
                self.has_request.set()
                writer.write(RESPONSES_BY_PATH[path])
        writer.close()


@pytest.fixture
async def server():
    server = LoopbackServer()
    async with await asyncio.start_server(server.handle_connection, "127.0.0.1") as listener:
        server.port = listener.sockets[0].getsockname()[1]
        yield server
        # Times out if closing the client left a connection open.
        await asyncio.wait_for(asyncio.gather(*server.connection_tasks), TIMEOUT_SECONDS)


@pytest.fixture
async def client(server):
    async with create_http_client(create_live_transport()) as client:
        yield client


@pytest.fixture
def limit_to_one_connection(monkeypatch):
    monkeypatch.setattr(connection_pool, "MAX_ACTIVE_CONNECTION_COUNT", 1)


async def fetch_text(client, url):
    return (await asyncio.wait_for(client.get(url), TIMEOUT_SECONDS)).text


async def test_second_burst_reuses_every_connection(server, client):
    for _ in range(2):
        await asyncio.gather(*(fetch_text(client, server.get_url()) for _ in range(30)))

    assert len(server.connection_tasks) == 30


@pytest.mark.parametrize("limit_name", ["MAX_IDLE_CONNECTION_COUNT", "KEEPALIVE_SECONDS"])
async def test_request_closes_connections_past_a_limit(server, client, monkeypatch, limit_name):
    monkeypatch.setattr(connection_pool, limit_name, 0)

    await fetch_text(client, server.get_url(host="localhost"))
    await fetch_text(client, server.get_url())

    closed, _ = await asyncio.wait(server.connection_tasks[:1], timeout=TIMEOUT_SECONDS)
    assert closed


@pytest.mark.usefixtures("limit_to_one_connection")
class TestActiveConnectionLimit:
    async def test_request_waits_until_the_open_response_closes(self, server, client):
        async with client.stream("GET", server.get_url("/partial")):
            task = asyncio.create_task(fetch_text(client, server.get_url()))
            done, _ = await asyncio.wait([task], timeout=0.05)

        assert not done
        assert await task == "ok"

    async def test_saturated_host_does_not_block_another(self, server, client):
        async with client.stream("GET", server.get_url("/partial")):
            assert await fetch_text(client, server.get_url(host="localhost")) == "ok"

    @pytest.mark.parametrize("path", ["/silent", "/partial"])
    async def test_canceled_request_releases_its_connection(self, server, client, path):
        task = asyncio.create_task(client.get(server.get_url(path)))
        await server.has_request.wait()
        await asyncio.wait([task], timeout=0.05)

        task.cancel()

        assert await fetch_text(client, server.get_url()) == "ok"

    async def test_failed_request_releases_its_connection(self, server, client):
        with pytest.raises(httpx2.RemoteProtocolError):
            await client.get(server.get_url("/disconnect"))

        assert await fetch_text(client, server.get_url()) == "ok"
