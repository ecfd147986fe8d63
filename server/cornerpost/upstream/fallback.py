"""Tries a list of equivalent layers in order, within a deadline."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Sequence
from typing import TypeVar

from cornerpost.upstream.arcgis import Layer
from cornerpost.upstream.client import UpstreamError

logger = logging.getLogger(__name__)

Result = TypeVar("Result")


async def query_with_fallback(
    layers: Sequence[Layer], query: Callable[[Layer], Awaitable[Result]], deadline: float
) -> tuple[Layer, Result]:
    """Return the first layer for which `query` succeeds, and its result, or raise UpstreamError.

    Each layer gets an equal share of the time left until `deadline` (event loop time), so an
    unresponsive layer leaves time for its fallbacks.
    """
    for index, layer in enumerate(layers):
        remaining_seconds = deadline - asyncio.get_running_loop().time()
        try:
            async with asyncio.timeout(remaining_seconds / (len(layers) - index)):
                return layer, await query(layer)
        except (UpstreamError, TimeoutError) as error:
            logger.warning("Layer %s failed: %r", layer.url, error)
    raise UpstreamError(f"all {len(layers)} layers failed")
