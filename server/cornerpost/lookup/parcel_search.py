"""The second step of a lookup: the parcel with the address, or nearby parcels to choose from."""

import httpx2

from cornerpost.lookup import lots
from cornerpost.lookup.addresses import find_house_number
from cornerpost.lookup.concurrency import run_concurrently
from cornerpost.lookup.lots import GeocodedAddress, ParcelCandidate
from cornerpost.upstream.arcgis import Layer, QueryResult, query_layer
from cornerpost.upstream.models import ParcelRecord

# The geocoded point is interpolated along the street. 98% fall within 250 m of the house.
ADDRESS_RADIUS_METERS = 250
# An unfiltered query returns every lot, so it covers a smaller area.
CANDIDATE_RADIUS_METERS = 160
MAX_PARCEL_CANDIDATES = 40


async def query_house_number(
    client: httpx2.AsyncClient, layer: Layer, address: GeocodedAddress
) -> QueryResult:
    house_number = find_house_number(address.matched_address)
    if house_number is None:
        return QueryResult([], is_complete=True)
    envelope = lots.compute_point_envelope(address.lat, address.lon, ADDRESS_RADIUS_METERS)
    return await query_layer(client, layer, envelope, int(house_number))


async def query_nearby(
    client: httpx2.AsyncClient, layer: Layer, address: GeocodedAddress
) -> QueryResult:
    envelope = lots.compute_point_envelope(address.lat, address.lon, CANDIDATE_RADIUS_METERS)
    return await query_layer(client, layer, envelope)


async def search_by_address(
    client: httpx2.AsyncClient, layer: Layer, address: GeocodedAddress
) -> ParcelRecord | list[ParcelCandidate]:
    """Return the only parcel with `address`. Otherwise return candidates, never the nearest."""
    numbered = await query_house_number(client, layer, address)
    # The rows missing from an incomplete result could hold a second lot with this address.
    if numbered.is_complete and (parcel := lots.select_parcel(numbered.records, address)):
        return parcel
    nearby = await query_nearby(client, layer, address)
    return lots.rank_candidates(numbered.records + nearby.records, address, MAX_PARCEL_CANDIDATES)


async def search_candidates(
    client: httpx2.AsyncClient, layer: Layer, address: GeocodedAddress, candidate_id: str | None
) -> ParcelRecord | list[ParcelCandidate]:
    """Return the parcel with `candidate_id`. If it is None or unknown, return the candidates."""
    numbered, nearby = await run_concurrently(
        query_house_number(client, layer, address), query_nearby(client, layer, address)
    )
    records = numbered.records + nearby.records
    if candidate_id and (parcel := lots.find_candidate(records, candidate_id)):
        return parcel
    return lots.rank_candidates(records, address, MAX_PARCEL_CANDIDATES)
