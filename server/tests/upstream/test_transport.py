"""The production transport, against a loopback TLS server."""

import asyncio
import json
import ssl
import subprocess
from contextlib import suppress

import pytest

from cornerpost.upstream.client import (
    UpstreamError,
    create_http_client,
    create_live_transport,
    fetch_parsed,
)

pytestmark = pytest.mark.anyio

TIMEOUT_SECONDS = 10
RESPONSE = b"HTTP/1.1 200 OK\r\nContent-Length: 2\r\n\r\n{}"


class LoopbackServer:
    def __init__(self):
        self.port = None
        self.connection_tasks = []

    def get_url(self):
        return f"https://127.0.0.1:{self.port}/"

    async def handle_connection(self, reader, writer):
        self.connection_tasks.append(asyncio.current_task())
        with suppress(asyncio.IncompleteReadError, ConnectionError):
            while True:
                await reader.readuntil(b"\r\n\r\n")
                writer.write(RESPONSE)
        writer.close()


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("tls")
    command = (
        "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 1"
        " -subj /CN=localhost -addext subjectAltName=DNS:localhost,IP:127.0.0.1"
        " -keyout key.pem -out certificate.pem"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return directory


@pytest.fixture
async def server(certificate_directory):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(
        certificate_directory / "certificate.pem", certificate_directory / "key.pem"
    )
    server = LoopbackServer()
    listener = await asyncio.start_server(server.handle_connection, "127.0.0.1", ssl=context)
    async with listener:
        server.port = listener.sockets[0].getsockname()[1]
        yield server
        # Times out if closing the client left a connection open.
        await asyncio.wait_for(asyncio.gather(*server.connection_tasks), TIMEOUT_SECONDS)


@pytest.fixture
async def client(server, certificate_directory, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_directory / "certificate.pem"))
    async with create_http_client(create_live_transport()) as client:
        yield client


async def fetch_json(client, url):
    return await asyncio.wait_for(fetch_parsed(client, url, {}, json.loads), TIMEOUT_SECONDS)


async def test_second_lookup_reuses_every_connection(server, client):
    for _ in range(2):
        await asyncio.gather(*(fetch_json(client, server.get_url()) for _ in range(8)))

    assert len(server.connection_tasks) == 8


async def test_untrusted_certificate_is_refused(server):
    async with create_http_client(create_live_transport()) as client:
        with pytest.raises(UpstreamError, match="ConnectError"):
            await fetch_json(client, server.get_url())
