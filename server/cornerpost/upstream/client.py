"""The HTTP client for the public services, and their shared failure handling."""

import asyncio
import logging
import ssl
from collections.abc import Callable, Mapping
from typing import TypeVar

import httpx2

RETRY_DELAY_SECONDS = 0.1
CONNECT_TIMEOUT_SECONDS = 3
# The pool polls every idle socket on each request, so idle connections cost CPU time.
CONNECTION_LIMITS = httpx2.Limits(max_connections=200, max_keepalive_connections=10)

Parsed = TypeVar("Parsed")


class UpstreamError(Exception):
    """A public service failed.

    The message is logged, so it never quotes a request URL or a response body: both can
    contain the address or its coordinates.
    """


class TransientUpstreamError(UpstreamError):
    """A failure that may not recur, such as a reset connection or an overloaded server."""


def create_live_transport() -> httpx2.AsyncBaseTransport:
    return httpx2.AsyncHTTPTransport(limits=CONNECTION_LIMITS)


def create_http_client(transport: httpx2.AsyncBaseTransport) -> httpx2.AsyncClient:
    """Build a client with no read timeout: each caller applies its own deadline."""
    # Below WARNING these loggers print request URLs and response headers.
    for logger_name in ("httpx2", "httpcore2"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)
    return httpx2.AsyncClient(
        transport=transport,
        headers={"User-Agent": "Cornerpost/1.0"},
        timeout=httpx2.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS),
        follow_redirects=True,
        max_redirects=5,
    )


async def fetch_body(
    client: httpx2.AsyncClient, url: str, parameters: Mapping[str, str] | None = None
) -> bytes:
    try:
        response = await client.get(url, params=parameters)
    # httpx2 does not wrap a TLS error that occurs after the handshake.
    except (httpx2.HTTPError, ssl.SSLError) as error:
        raise TransientUpstreamError(type(error).__name__) from None
    if not response.is_success:
        error_type = TransientUpstreamError if response.is_server_error else UpstreamError
        raise error_type(f"HTTP {response.status_code}")
    return response.content


async def fetch_parsed(
    client: httpx2.AsyncClient,
    url: str,
    parameters: Mapping[str, str],
    parse_body: Callable[[bytes], Parsed],
) -> Parsed:
    """GET `url` and apply `parse_body`, retrying once after a TransientUpstreamError."""
    try:
        return parse_body(await fetch_body(client, url, parameters))
    except TransientUpstreamError:
        await asyncio.sleep(RETRY_DELAY_SECONDS)
    return parse_body(await fetch_body(client, url, parameters))
