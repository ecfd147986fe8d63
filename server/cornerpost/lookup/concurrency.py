"""Concurrent execution of two steps of a lookup."""

import asyncio
from collections.abc import Awaitable
from typing import TypeVar

First = TypeVar("First")
Second = TypeVar("Second")


async def run_concurrently(
    first: Awaitable[First], second: Awaitable[Second]
) -> tuple[First, Second]:
    """Like asyncio.gather, but a failure of one awaitable cancels the other."""
    first_task, second_task = asyncio.ensure_future(first), asyncio.ensure_future(second)
    try:
        return await asyncio.gather(first_task, second_task)
    finally:
        first_task.cancel()
        second_task.cancel()
