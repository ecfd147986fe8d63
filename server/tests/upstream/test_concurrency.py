import asyncio
import gc
import weakref
from contextlib import suppress

import pytest

from cornerpost.upstream.client import UpstreamError
from cornerpost.upstream.concurrency import get_first_success

pytestmark = pytest.mark.anyio


class ResponseBody:
    """Unlike bytes, it supports weak references."""


@pytest.fixture
def disable_garbage_collection():
    gc.disable()
    yield
    gc.enable()


async def test_failed_attempt_frees_its_body_without_a_collection(disable_garbage_collection):
    bodies = weakref.WeakSet()

    async def reject_body():
        body = ResponseBody()
        bodies.add(body)
        raise UpstreamError("invalid body")

    with suppress(UpstreamError):
        await get_first_success([reject_body], hedge_delay_seconds=1)
    # Lets the event loop release the callback that resumed this task.
    await asyncio.sleep(0)

    assert not bodies
