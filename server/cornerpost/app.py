"""The application factory."""

import gc
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx2
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from cornerpost.api.body_limit import BodyLimitMiddleware
from cornerpost.api.error_handlers import UnexpectedErrorMiddleware, register_error_handlers
from cornerpost.api.errors import DatabaseUnavailableError, InternalError, describe_errors
from cornerpost.api.rate_limit import RateLimiter
from cornerpost.coverage.repository import CoverageRepository
from cornerpost.resources import Resources
from cornerpost.routes import coverage, health, lookup
from cornerpost.settings import Settings
from cornerpost.upstream.client import create_http_client, create_live_transport

# The event loop releases the GIL at every socket call, and waits up to this long to get it back
# from a thread that parses or does geometry. Python's default is 5 ms.
GIL_SWITCH_INTERVAL_SECONDS = 0.0001
# Net container allocations between collections. At Python 3.11's default of 700, the vertices of
# one large response trigger full collections, each of which holds the GIL for up to 50 ms.
GC_ALLOCATION_THRESHOLD = 10_000


def tune_interpreter() -> None:
    """Shorten the pauses that one large upstream response causes for other requests."""
    sys.setswitchinterval(GIL_SWITCH_INTERVAL_SECONDS)
    # Full collections then skip the objects that imports created.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def create_app(settings: Settings, transport: httpx2.AsyncBaseTransport) -> FastAPI:
    """Build the API. Every request to the geocoder and the map layers goes through `transport`."""

    @asynccontextmanager
    async def open_resources(_app: FastAPI) -> AsyncIterator[dict[str, Resources]]:
        tune_interpreter()
        repository = CoverageRepository(settings)
        rate_limiter = RateLimiter(settings.lookups_per_minute)
        async with create_http_client(transport) as http_client:
            yield {"resources": Resources(settings, repository, http_client, rate_limiter)}
        await repository.close()

    app = FastAPI(
        title="Cornerpost API",
        version="1.0.0",
        lifespan=open_resources,
        responses=describe_errors(InternalError, DatabaseUnavailableError),
        generate_unique_id_function=lambda route: route.name,
        # FastAPI's OpenTelemetry log records include exception messages.
        telemetry={"logs": False},
    )
    app.include_router(lookup.router)
    app.include_router(coverage.router)
    app.include_router(health.router)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(UnexpectedErrorMiddleware)
    app.add_middleware(
        CORSMiddleware, allow_origin_regex=settings.cors_origin_regex, allow_methods=["GET", "POST"]
    )
    return app


def create_production_app() -> FastAPI:
    return create_app(Settings(), create_live_transport())
