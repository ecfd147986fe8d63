"""Reads the coverage tables from PostgreSQL."""

import asyncio
import logging
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession, create_async_engine

from cornerpost.api.errors import DatabaseUnavailableError
from cornerpost.coverage.file_schemas import DataSource
from cornerpost.coverage.models import CityRow, DataSourceRow, DataVersionRow
from cornerpost.coverage.schemas import City
from cornerpost.coverage.snapshot import CoverageSnapshot
from cornerpost.settings import Settings

logger = logging.getLogger(__name__)


async def read_tables(connection: AsyncConnection, version: UUID) -> CoverageSnapshot:
    async with AsyncSession(connection) as session:
        result = await session.scalars(select(CityRow).order_by(CityRow.name, CityRow.state))
        cities = result.unique().all()
        sources = await session.scalars(
            select(DataSourceRow).order_by(DataSourceRow.state, DataSourceRow.area)
        )
        return CoverageSnapshot(
            version,
            {row.place_geoid: City.model_validate(row) for row in cities},
            [DataSource.model_validate(row) for row in sources],
            {row.id: row.county_geoids for row in cities},
        )


class CoverageRepository:
    """Queries the data version on every request, and reads the tables only when it has changed."""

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
        self._snapshot: CoverageSnapshot | None = None
        self._snapshot_lock = asyncio.Lock()

    async def get_snapshot(self) -> CoverageSnapshot:
        """Return the current data, or raise DatabaseUnavailableError within the timeout."""
        # psycopg takes up to 10 s to cancel a query on an unresponsive server. In a separate
        # task, that cleanup does not delay the response.
        task = asyncio.create_task(self._refresh_snapshot())
        try:
            async with asyncio.timeout(self._timeout_seconds):
                return await asyncio.shield(task)
        except (DBAPIError, TimeoutError) as error:
            cause = error.orig if isinstance(error, DBAPIError) else error
            logger.error("Database query failed: %r", cause)
            raise DatabaseUnavailableError from error
        finally:
            task.cancel()

    async def _refresh_snapshot(self) -> CoverageSnapshot:
        async with self._engine.connect() as connection:
            version = await connection.scalar(select(DataVersionRow.id))
            if version is None:
                # Empty tables must not read as "no city is covered".
                logger.error("The database is empty. Run `python -m cornerpost load-data`.")
                raise DatabaseUnavailableError
            async with self._snapshot_lock:
                if self._snapshot is None or self._snapshot.version != version:
                    self._snapshot = await read_tables(connection, version)
                return self._snapshot

    async def close(self) -> None:
        await self._engine.dispose()
