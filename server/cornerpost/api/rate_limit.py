"""A sliding-window limit on lookups per client, held in the worker's memory."""

import ipaddress
import math
import time
from collections import deque
from collections.abc import Callable

from cachetools import TTLCache

from cornerpost.api.errors import RateLimitedError

WINDOW_SECONDS = 60
MAX_TRACKED_CLIENTS = 20_000


def get_client_key(client_host: str) -> str:
    """Group IPv6 clients by /64 prefix, because one device can use any address in it."""
    try:
        address = ipaddress.IPv6Address(client_host)
    except ValueError:
        return client_host
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), 64), strict=False))


class RateLimiter:
    def __init__(
        self, lookups_per_minute: int, get_time: Callable[[], float] = time.monotonic
    ) -> None:
        self._lookups_per_minute = lookups_per_minute
        self._get_time = get_time
        self._timestamps_by_client: TTLCache[str, deque[float]] = TTLCache(
            MAX_TRACKED_CLIENTS, WINDOW_SECONDS, get_time
        )

    def record_lookup(self, client_host: str) -> None:
        """Count one lookup by `client_host`, or raise RateLimitedError without counting it."""
        now = self._get_time()
        client_key = get_client_key(client_host)
        timestamps = self._timestamps_by_client.get(client_key, deque())
        while timestamps and timestamps[0] <= now - WINDOW_SECONDS:
            timestamps.popleft()
        if len(timestamps) >= self._lookups_per_minute:
            retry_after_seconds = math.ceil(timestamps[0] + WINDOW_SECONDS - now)
            raise RateLimitedError(self._lookups_per_minute, retry_after_seconds)
        timestamps.append(now)
        self._timestamps_by_client[client_key] = timestamps
