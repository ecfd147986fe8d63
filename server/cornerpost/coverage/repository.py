"""Queries on the coverage tables."""

import logging

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from cornerpost.api.errors import DatabaseUnavailableError
from cornerpost.coverage.file_schemas import DataSource
from cornerpost.coverage.models import CityRow, DataSourceRow
from cornerpost.coverage.schemas import City, CitySummary, Coverage, OnFile, SourceOffice

logger = logging.getLogger(__name__)


async def check_data_loaded(session: AsyncSession) -> None:
    """Raise if the tables are empty, which would otherwise read as "no city is covered"."""
    if await session.scalar(select(CityRow.id).limit(1)) is None:
        logger.error("The cities table is empty. Run `python -m cornerpost load-data`.")
        raise DatabaseUnavailableError


async def find_city(session: AsyncSession, condition: ColumnElement[bool]) -> City | None:
    row = (await session.scalars(select(CityRow).where(condition))).unique().one_or_none()
    if row is None:
        await check_data_loaded(session)
        return None
    return City.model_validate(row)


async def find_city_by_id(session: AsyncSession, city_id: str) -> City | None:
    return await find_city(session, CityRow.id == city_id)


async def find_city_by_place(session: AsyncSession, place_geoid: str | None) -> City | None:
    return await find_city(session, CityRow.place_geoid == place_geoid)


async def get_city_names(session: AsyncSession) -> dict[str | None, str]:
    """Return the name of each covered city by its place GEOID."""
    rows = await session.execute(select(CityRow.place_geoid, CityRow.name))
    return {row.place_geoid: row.name for row in rows}


async def list_county_sources(session: AsyncSession, county_geoid: str) -> list[DataSource]:
    """Return the sources that cover `county_geoid`, regional before nationwide."""
    is_nationwide = DataSourceRow.state.is_(None)
    rows = await session.scalars(
        select(DataSourceRow)
        .where(or_(DataSourceRow.county_geoids.contains([county_geoid]), is_nationwide))
        .order_by(is_nationwide, DataSourceRow.id)
    )
    return [DataSource.model_validate(row) for row in rows]


def summarize_city(city: CityRow) -> CitySummary:
    numeric_categories = {rule.category for rule in city.rules if rule.limit_value is not None}
    on_file = OnFile(
        height_limits=any(category.startswith("height_") for category in numeric_categories),
        setback="setback" in numeric_categories,
        fee="fee" in numeric_categories,
        neighbor_consent=any(rule.category == "neighbor_consent" for rule in city.rules),
        permit_form=city.form_template_id is not None,
    )
    return CitySummary(id=city.id, name=city.name, state=city.state, on_file=on_file)


async def read_coverage(session: AsyncSession) -> Coverage:
    await check_data_loaded(session)
    cities = await session.scalars(select(CityRow).order_by(CityRow.name, CityRow.state))
    sources = await session.scalars(
        select(DataSourceRow).order_by(DataSourceRow.state, DataSourceRow.area)
    )
    return Coverage(
        cities=[summarize_city(city) for city in cities.unique()],
        source_offices=[SourceOffice.model_validate(source) for source in sources],
    )
