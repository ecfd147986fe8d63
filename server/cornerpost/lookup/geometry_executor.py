"""Runs geometry off the event loop."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar, TypeVarTuple

# Not the default executor, which resolves host names. Each further thread costs memory and
# contends for the GIL.
GEOMETRY_EXECUTOR = ThreadPoolExecutor(max_workers=2)

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


async def run_geometry(function: Callable[[*Arguments], Result], *arguments: *Arguments) -> Result:
    return await asyncio.get_running_loop().run_in_executor(GEOMETRY_EXECUTOR, function, *arguments)
