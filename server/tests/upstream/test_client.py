import asyncio
import gzip
import json

import httpx2
import pytest

from cornerpost.upstream.client import (
    MAX_BODY_BYTES,
    UpstreamError,
    create_http_client,
    fetch_parsed,
)

pytestmark = pytest.mark.anyio

URL = "https://gis.test/query"


async def fetch_json(handle_request):
    async with create_http_client(httpx2.MockTransport(handle_request)) as client:
        return await fetch_parsed(client, URL, {}, json.loads)


async def generate_endless_body():
    while True:
        yield b" " * 65536


async def test_endless_body_is_refused():
    with pytest.raises(UpstreamError, match="exceeds"):
        await fetch_json(lambda _: httpx2.Response(200, content=generate_endless_body()))


async def test_body_limit_applies_after_decompression():
    stream = httpx2.ByteStream(gzip.compress(b" " * MAX_BODY_BYTES + b"1"))
    response = httpx2.Response(200, headers={"Content-Encoding": "gzip"}, stream=stream)

    with pytest.raises(UpstreamError, match="exceeds"):
        await fetch_json(lambda _: response)


async def test_body_limit_applies_to_bytes_after_the_gzip_stream():
    stream = httpx2.ByteStream(gzip.compress(b"1") + bytes(MAX_BODY_BYTES))
    response = httpx2.Response(200, headers={"Content-Encoding": "gzip"}, stream=stream)

    with pytest.raises(UpstreamError, match="exceeds"):
        await fetch_json(lambda _: response)


async def test_other_tasks_run_between_chunks():
    events = []

    async def generate_chunks():
        asyncio.get_running_loop().call_soon(events.append, "other task")
        yield b"1"
        events.append("second chunk")
        yield b"2"

    await fetch_json(lambda _: httpx2.Response(200, content=generate_chunks()))

    assert events == ["other task", "second chunk"]


@pytest.mark.parametrize("body", [[{}] * 30_000, [[]] * 110_000, [0] * 300_000], ids=len)
async def test_body_with_too_many_values_is_refused(body):
    with pytest.raises(UpstreamError, match="delimiters"):
        await fetch_json(lambda _: httpx2.Response(200, json=body))


async def test_redirect_is_followed_without_reading_its_body():
    def handle_request(request):
        if request.url.path == "/moved":
            return httpx2.Response(200, json=1)
        return httpx2.Response(302, headers={"Location": "/moved"}, content=generate_endless_body())

    assert await fetch_json(handle_request) == 1


async def test_redirect_loop_is_refused():
    with pytest.raises(UpstreamError, match="redirects"):
        await fetch_json(lambda _: httpx2.Response(302, headers={"Location": URL}))
