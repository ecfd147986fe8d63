"""GET /coverage and GET /cities/{cityId}."""

from typing import Annotated

from fastapi import APIRouter, Path

from cornerpost.api.errors import CityNotFoundError, InvalidRequestError, describe_errors
from cornerpost.coverage.schemas import IDENTIFIER_PATTERN, City, Coverage
from cornerpost.resources import ResourcesDependency

router = APIRouter()


@router.get("/coverage")
async def get_coverage(resources: ResourcesDependency) -> Coverage:
    """List the covered cities and the offices that supply the map data."""
    snapshot = await resources.repository.get_snapshot()
    return snapshot.summarize_coverage()


@router.get("/cities/{cityId}", responses=describe_errors(CityNotFoundError, InvalidRequestError))
async def get_city(
    city_id: Annotated[str, Path(alias="cityId", pattern=IDENTIFIER_PATTERN)],
    resources: ResourcesDependency,
) -> City:
    """Return a city's rules, permit office and form template."""
    snapshot = await resources.repository.get_snapshot()
    city = snapshot.find_city_by_id(city_id)
    if city is None:
        raise CityNotFoundError
    return city
