"""Concurrent upstream queries: background tasks, and hedged requests to equivalent layers."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Iterable, Iterator, Sequence
from contextlib import contextmanager
from typing import TypeVar

from cornerpost.upstream.arcgis import Layer
from cornerpost.upstream.client import UpstreamError

logger = logging.getLogger(__name__)

Result = TypeVar("Result")


@contextmanager
def start_tasks(awaitables: Iterable[Awaitable[Result]]) -> Iterator[list[asyncio.Future[Result]]]:
    """Run `awaitables` concurrently. On exit, cancel every task in the yielded list."""
    tasks: list[asyncio.Future[Result]] = [
        asyncio.ensure_future(awaitable) for awaitable in awaitables
    ]
    try:
        yield tasks
    finally:
        for task in tasks:
            # asyncio logs an exception that is never retrieved, with its message.
            task.add_done_callback(lambda done: done.cancelled() or done.exception())
            task.cancel()


async def get_first_success(
    attempts: Sequence[Callable[[], Awaitable[Result]]], hedge_delay_seconds: float
) -> Result:
    """Return the first result of `attempts`, or raise UpstreamError when all have failed.

    Each attempt starts when an earlier one fails or after `hedge_delay_seconds`, and the earlier
    ones keep running.
    """
    unstarted = list(attempts)
    # Keeping the exception would form a reference cycle with this frame, and its response body
    # would stay in memory until the next garbage collection.
    error_message = "no attempts"
    with start_tasks(list[Awaitable[Result]]()) as tasks:
        while unstarted or tasks:
            if unstarted:
                tasks.append(asyncio.ensure_future(unstarted.pop(0)()))
            timeout = hedge_delay_seconds if unstarted else None
            await asyncio.wait(tasks, timeout=timeout, return_when=asyncio.FIRST_COMPLETED)
            for task in [task for task in tasks if task.done()]:
                tasks.remove(task)
                if not isinstance(task.exception(), UpstreamError):
                    return task.result()
                error_message = str(task.exception())
    raise UpstreamError(error_message)


async def run_layer_query(layer: Layer, query: Awaitable[Result], deadline: float) -> Result:
    """Await `query` until `deadline` (event loop time). Log a failure and raise UpstreamError."""
    try:
        async with asyncio.timeout_at(deadline):
            return await query
    except (UpstreamError, TimeoutError) as error:
        logger.warning("Layer %s failed: %r", layer.url, error)
    # Outside the except block, so that __context__ does not keep the response body in memory.
    raise UpstreamError(f"layer {layer.url} failed")
