"""The HTTP client for the public services, and their shared failure handling."""

import asyncio
import logging
import ssl
import time
from collections.abc import AsyncIterator, Callable, Mapping
from concurrent.futures import ThreadPoolExecutor
from contextlib import aclosing, asynccontextmanager
from typing import TypeVar
from urllib.parse import urlencode

import httpx2

from cornerpost.upstream.connection_pool import ConnectionPool

RETRY_DELAY_SECONDS = 0.1
CONNECT_TIMEOUT_SECONDS = 3
MAX_REDIRECT_COUNT = 5
# Before and after decompression.
MAX_BODY_BYTES = 2_000_000
# Parsing costs time and memory per JSON value, and these delimiters bound the number of values.
MAX_DELIMITER_COUNTS = {b"{": 16_000, b"[": 45_000, b",": 130_000}
# A larger body is parsed off the event loop. One thread parses them all, which bounds both the
# parser's memory and the event loop's wait for the GIL.
MAX_INLINE_PARSE_BYTES = 200_000
PARSE_EXECUTOR = ThreadPoolExecutor(max_workers=1)
PARSE_PAUSE_SECONDS_PER_BYTE = 0.04 / 1_000_000

Parsed = TypeVar("Parsed")


class UpstreamError(Exception):
    """A public service failed.

    The message is logged, so it never quotes a request URL or a response body: both can
    contain the address or its coordinates.
    """


class TransientUpstreamError(UpstreamError):
    """A failure that may not recur, such as a reset connection or an overloaded server."""


class BoundedStream(httpx2.AsyncByteStream):
    """A raw response body that is limited to MAX_BODY_BYTES, and yields after every chunk."""

    def __init__(self, stream: httpx2.AsyncByteStream) -> None:
        self._stream = stream

    async def __aiter__(self) -> AsyncIterator[bytes]:
        byte_count = 0
        async for chunk in self._stream:
            byte_count += len(chunk)
            check_body_size(byte_count)
            yield chunk
            # One socket read can hold 10,000 chunks, and httpx2 parses them without suspending.
            await asyncio.sleep(0)

    async def aclose(self) -> None:
        await self._stream.aclose()


def check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        raise UpstreamError(f"body exceeds {MAX_BODY_BYTES} bytes")


def create_live_transport() -> httpx2.AsyncBaseTransport:
    return ConnectionPool()


def create_http_client(transport: httpx2.AsyncBaseTransport) -> httpx2.AsyncClient:
    """Build a client with no read timeout: each caller applies its own deadline."""
    # Below WARNING these loggers print request URLs and response headers.
    for logger_name in ("httpx2", "httpcore2"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)
    return httpx2.AsyncClient(
        transport=transport,
        headers={"User-Agent": "Cornerpost/1.0"},
        timeout=httpx2.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS),
    )


async def send_request(client: httpx2.AsyncClient, request: httpx2.Request) -> httpx2.Response:
    """Follow redirects without reading their bodies, which httpx2 would read with no limit."""
    for _ in range(MAX_REDIRECT_COUNT + 1):
        response = await client.send(request, stream=True)
        if response.next_request is None:
            return response
        await response.aclose()
        request = response.next_request
    raise UpstreamError(f"more than {MAX_REDIRECT_COUNT} redirects")


@asynccontextmanager
async def open_response(
    client: httpx2.AsyncClient, url: str, parameters: Mapping[str, str] | None = None
) -> AsyncIterator[httpx2.Response]:
    """Yield the successful, unread response to a GET request, or raise UpstreamError."""
    # With `params`, httpx2 parses and validates the URL twice.
    request = client.build_request("GET", f"{url}?{urlencode(parameters)}" if parameters else url)
    try:
        async with aclosing(await send_request(client, request)) as response:
            if not response.is_success:
                error_type = TransientUpstreamError if response.is_server_error else UpstreamError
                raise error_type(f"HTTP {response.status_code}")
            yield response
    # httpx2 does not wrap a TLS error that occurs after the handshake.
    except (httpx2.HTTPError, ssl.SSLError) as error:
        raise TransientUpstreamError(type(error).__name__) from None


async def read_json_body(response: httpx2.Response) -> bytes:
    """Return the decoded body, or raise UpstreamError if it is HTML or exceeds a limit."""
    assert isinstance(response.stream, httpx2.AsyncByteStream)
    response.stream = BoundedStream(response.stream)
    body = bytearray()
    async for chunk in response.aiter_bytes():
        body += chunk
        check_body_size(len(body))
    if body.lstrip().startswith(b"<"):
        raise TransientUpstreamError(
            "HTML page inside HTTP 200: a firewall may be blocking this host. "
            "Run `python -m cornerpost probe-sources` on it."
        )
    for delimiter, max_count in MAX_DELIMITER_COUNTS.items():
        if body.count(delimiter) > max_count:
            raise UpstreamError(f"body has more than {max_count} {delimiter.decode()} delimiters")
    return bytes(body)


def parse_large_body(parse_body: Callable[[bytes], Parsed], body: bytes) -> Parsed:
    """Pause first: the parser holds the GIL, so consecutive parses would stall other lookups."""
    time.sleep(len(body) * PARSE_PAUSE_SECONDS_PER_BYTE)
    return parse_body(body)


async def fetch_parsed(
    client: httpx2.AsyncClient,
    url: str,
    parameters: Mapping[str, str],
    parse_body: Callable[[bytes], Parsed],
) -> Parsed:
    """GET `url` and apply `parse_body`, retrying once after a TransientUpstreamError."""

    async def fetch_once() -> Parsed:
        async with open_response(client, url, parameters) as response:
            body = await read_json_body(response)
        if len(body) <= MAX_INLINE_PARSE_BYTES:
            return parse_body(body)
        loop = asyncio.get_running_loop()
        return await loop.run_in_executor(PARSE_EXECUTOR, parse_large_body, parse_body, body)

    try:
        return await fetch_once()
    except TransientUpstreamError:
        await asyncio.sleep(RETRY_DELAY_SECONDS)
    return await fetch_once()
