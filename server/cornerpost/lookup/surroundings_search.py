"""Queries for neighbors, buildings and streets. Each gives None on failure, and never raises."""

import asyncio
from dataclasses import dataclass
from functools import partial
from typing import Generic, TypeVar

import httpx2

from cornerpost.coverage.file_schemas import DataSource
from cornerpost.lookup import lots
from cornerpost.upstream.arcgis import Layer, query_layer, query_streets
from cornerpost.upstream.client import UpstreamError
from cornerpost.upstream.concurrency import get_first_success, run_layer_query, start_tasks
from cornerpost.upstream.models import Envelope, ParcelRecord, Rings, StreetRecord

# A regional building source has garages and sheds that the nationwide one lacks, so it is
# preferred if it answers within this time.
BUILDING_PREFERENCE_SECONDS = 2.5

Row = TypeVar("Row")


@dataclass(frozen=True)
class CreditedRows(Generic[Row]):
    rows: list[Row]
    credit: str | None


async def fetch_neighbors(
    client: httpx2.AsyncClient, parcel_layer: Layer, parcel: ParcelRecord, deadline: float
) -> list[ParcelRecord] | None:
    """Return every parcel around `parcel`, or None: a missing neighbor looks like a street."""
    envelope = lots.compute_parcel_envelope(parcel, lots.NEIGHBOR_MARGIN_FEET)
    try:
        query = query_layer(client, parcel_layer, envelope)
        result = await run_layer_query(parcel_layer, query, deadline)
    except UpstreamError:
        return None
    # A complete result holds at least `parcel` itself.
    return result.records if result.is_complete and result.records else None


async def fetch_footprints(
    client: httpx2.AsyncClient, sources: list[DataSource], parcel: ParcelRecord, deadline: float
) -> CreditedRows[Rings] | None:
    """Query every building layer at once, and prefer the results in the order of `sources`."""
    envelope = lots.compute_parcel_envelope(parcel, 0)

    async def query_footprints(source: DataSource, layer: Layer) -> CreditedRows[Rings]:
        result = await run_layer_query(layer, query_layer(client, layer, envelope), deadline)
        return CreditedRows([record.rings for record in result.records], source.credit)

    with start_tasks(
        query_footprints(source, layer)
        for source in sources
        if source.data_kind == "buildings"
        for layer in source.layers
    ) as tasks:
        attempts = [partial(asyncio.ensure_future, task) for task in tasks]
        try:
            return await get_first_success(attempts, BUILDING_PREFERENCE_SECONDS)
        except UpstreamError:
            return None


async def fetch_streets(
    client: httpx2.AsyncClient, sources: list[DataSource], envelope: Envelope, deadline: float
) -> CreditedRows[StreetRecord] | None:
    """Return every centerline in `envelope`, or None: a missing street looks like an alley."""
    source = next((source for source in sources if source.data_kind == "streets"), None)
    if source is None:
        return None
    with start_tasks(
        run_layer_query(layer, query_streets(client, layer, envelope), deadline)
        for layer in source.layers
    ) as tasks:
        try:
            results = await asyncio.gather(*tasks)
        except UpstreamError:
            return None
    if not all(result.is_complete for result in results):
        return None
    return CreditedRows([record for result in results for record in result.records], source.credit)
