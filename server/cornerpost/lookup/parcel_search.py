"""The second step of a lookup: the parcel with the address, or nearby parcels to choose from."""

import asyncio
from functools import partial

import httpx2

from cornerpost.lookup import lots
from cornerpost.lookup.addresses import find_house_number
from cornerpost.lookup.geometry_executor import run_geometry
from cornerpost.lookup.lots import GeocodedAddress, ParcelCandidate
from cornerpost.lookup.schemas import LookupRequest
from cornerpost.upstream.arcgis import Layer, QueryResult, query_layer
from cornerpost.upstream.concurrency import get_first_success, run_layer_query, start_tasks
from cornerpost.upstream.models import ParcelRecord

# The geocoded point is interpolated along the street. 98% fall within 250 m of the house.
ADDRESS_RADIUS_METERS = 250
CANDIDATE_RADIUS_METERS = 160
MAX_PARCEL_CANDIDATES = 40
FILTER_HEDGE_DELAY_SECONDS = 1.0
LAYER_HEDGE_DELAY_SECONDS = 2.5

SearchResult = ParcelRecord | list[ParcelCandidate]


async def query_address_area(
    client: httpx2.AsyncClient, layer: Layer, address: GeocodedAddress
) -> QueryResult[ParcelRecord]:
    """Return a superset of the nearby rows with the house number of `address`.

    If the query filtered by that number is slow or refused, the envelope alone is queried.
    """
    house_number = find_house_number(address.matched_address)
    if house_number is None:
        return QueryResult([], is_complete=True)
    envelope = lots.compute_point_envelope(address.lat, address.lon, ADDRESS_RADIUS_METERS)
    query_envelope = partial(query_layer, client, layer, envelope)
    if layer.is_address_filter_slow:
        return await query_envelope()
    attempts = [partial(query_envelope, int(house_number)), query_envelope]
    return await get_first_success(attempts, FILTER_HEDGE_DELAY_SECONDS)


async def query_nearby(
    client: httpx2.AsyncClient, layer: Layer, address: GeocodedAddress
) -> QueryResult[ParcelRecord]:
    envelope = lots.compute_point_envelope(address.lat, address.lon, CANDIDATE_RADIUS_METERS)
    return await query_layer(client, layer, envelope)


async def search_by_address(
    client: httpx2.AsyncClient, layer: Layer, address: GeocodedAddress
) -> SearchResult:
    """Return the only parcel with `address`. Otherwise return candidates, never the nearest."""
    result = await query_address_area(client, layer, address)
    # The rows missing from an incomplete result could hold a second lot with this address.
    if result.is_complete and (
        parcel := await run_geometry(lots.select_parcel, result.records, address)
    ):
        return parcel
    records = result.records + (await query_nearby(client, layer, address)).records
    return await run_geometry(lots.rank_candidates, records, address, MAX_PARCEL_CANDIDATES)


async def search_candidates(
    client: httpx2.AsyncClient, layer: Layer, address: GeocodedAddress, candidate_id: str | None
) -> SearchResult:
    """Return the parcel with `candidate_id`. If it is None or unknown, return the candidates."""
    queries = [query_address_area(client, layer, address), query_nearby(client, layer, address)]
    with start_tasks(queries) as tasks:
        records = [record for task in tasks for record in (await task).records]
    if candidate_id and (parcel := await run_geometry(lots.find_candidate, records, candidate_id)):
        return parcel
    return await run_geometry(lots.rank_candidates, records, address, MAX_PARCEL_CANDIDATES)


async def search_layers(
    client: httpx2.AsyncClient,
    layers: list[Layer],
    request: LookupRequest,
    address: GeocodedAddress,
    deadline: float,
) -> tuple[Layer, SearchResult]:
    """Return the first of the equivalent `layers` to answer and its result, or raise."""

    async def search_layer(layer: Layer) -> tuple[Layer, SearchResult]:
        if request.list_candidates:
            search = search_candidates(client, layer, address, candidate_id=None)
        elif request.candidate_id:
            search = search_candidates(client, layer, address, request.candidate_id)
        else:
            search = search_by_address(client, layer, address)
        return layer, await run_layer_query(layer, search, deadline)

    remaining_seconds = deadline - asyncio.get_running_loop().time()
    hedge_delay_seconds = min(LAYER_HEDGE_DELAY_SECONDS, remaining_seconds / len(layers))
    attempts = [partial(search_layer, layer) for layer in layers]
    return await get_first_success(attempts, hedge_delay_seconds)
