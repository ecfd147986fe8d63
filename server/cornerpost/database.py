"""Read access to PostgreSQL, with a time limit on every query."""

import asyncio
import logging
import math
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine

from cornerpost.api.errors import DatabaseUnavailableError
from cornerpost.settings import Settings

logger = logging.getLogger(__name__)

Result = TypeVar("Result")
Query = Callable[[AsyncSession], Awaitable[Result]]


class Database:
    def __init__(self, settings: Settings) -> None:
        self._timeout_seconds = settings.database_timeout_seconds
        self._engine = create_async_engine(
            settings.database_url,
            # Replaces connections that an outage has closed, so recovery needs no restart.
            pool_pre_ping=True,
            # Queries are short, so waiting for a pooled connection is faster than opening one.
            pool_size=5,
            max_overflow=0,
            isolation_level="AUTOCOMMIT",
        )

    async def run_query(self, query: Query[Result], deadline: float = math.inf) -> Result:
        """Return the result of `query`, or raise DatabaseUnavailableError.

        Waits until the configured timeout or `deadline` (event loop time), whichever is first.
        """
        now = asyncio.get_running_loop().time()
        # psycopg takes up to 10 s to cancel a query on an unresponsive server. In a separate
        # task, that cleanup does not delay the response.
        task = asyncio.create_task(self._run_in_session(query))
        try:
            async with asyncio.timeout_at(min(deadline, now + self._timeout_seconds)):
                return await asyncio.shield(task)
        except (DBAPIError, TimeoutError) as error:
            cause = error.orig if isinstance(error, DBAPIError) else error
            logger.error("Database query failed: %r", cause)
            raise DatabaseUnavailableError from error
        finally:
            task.cancel()

    async def _run_in_session(self, query: Query[Result]) -> Result:
        async with AsyncSession(self._engine) as session:
            return await query(session)

    async def close(self) -> None:
        await self._engine.dispose()
