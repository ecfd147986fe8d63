"""Runs the steps of a lookup under one deadline: geocode, parcel search, then the extras."""

import asyncio
from dataclasses import dataclass, field

from cornerpost.coverage.file_schemas import DataSource
from cornerpost.coverage.snapshot import CoverageSnapshot
from cornerpost.lookup.addresses import is_address_changed
from cornerpost.lookup.concurrency import run_concurrently
from cornerpost.lookup.geocoding import find_address_matches, format_match, revert_rewrite
from cornerpost.lookup.lots import GeocodedAddress, ParcelCandidate, describe_lot
from cornerpost.lookup.parcel_search import search_by_address, search_candidates
from cornerpost.lookup.schemas import (
    AddressCandidate,
    LookupRequest,
    LookupResponse,
    LookupStatus,
    Parcel,
)
from cornerpost.lookup.surroundings_search import fetch_footprints, fetch_neighbors
from cornerpost.resources import Resources
from cornerpost.upstream.arcgis import Layer
from cornerpost.upstream.census import AddressMatch
from cornerpost.upstream.client import UpstreamError
from cornerpost.upstream.fallback import query_with_fallback
from cornerpost.upstream.models import ParcelRecord

# Waiting stops this long before the deadline, which leaves time to build the response.
RESPONSE_MARGIN_SECONDS = 0.1


@dataclass(frozen=True)
class ParcelOutcome:
    status: LookupStatus
    parcel: Parcel | None = None
    candidates: list[ParcelCandidate] = field(default_factory=list)


async def run_lookup(resources: Resources, request: LookupRequest) -> LookupResponse:
    timeout_seconds = resources.settings.lookup_deadline_seconds - RESPONSE_MARGIN_SECONDS
    deadline = asyncio.get_running_loop().time() + timeout_seconds
    snapshot = await resources.repository.get_snapshot()
    matches = await find_address_matches(resources.http_client, request.address, deadline)
    if len(matches) > 1:
        candidates = [
            create_address_candidate(snapshot, request.address, match) for match in matches
        ]
        return LookupResponse(status="choose_address", address_candidates=candidates)

    # GEOIDs decide the jurisdiction: the postal city is often another municipality.
    match = matches[0]
    city = snapshot.find_city_by_place(match.place_geoid)
    sources = snapshot.list_county_sources(match.county_geoid)
    address = GeocodedAddress(request.address, match.matched_address, match.lat, match.lon)
    outcome = (
        await resolve_parcel(resources, request, address, sources, deadline)
        if city
        else ParcelOutcome("uncovered")
    )
    if request.candidate_id and outcome.parcel:
        match = revert_rewrite(request.address, match, outcome.parcel.site_address)
    return LookupResponse(
        status=outcome.status,
        city_id=city.id if city else None,
        matched_address=format_match(request.address, match),
        address_changed=is_address_changed(request.address, match.matched_address),
        lat=match.lat,
        lon=match.lon,
        city=city,
        parcel=outcome.parcel,
        parcel_candidates=outcome.candidates,
    )


def create_address_candidate(
    snapshot: CoverageSnapshot, typed_address: str, match: AddressMatch
) -> AddressCandidate:
    city = snapshot.find_city_by_place(match.place_geoid)
    return AddressCandidate(
        matched_address=format_match(typed_address, match), city_name=city.name if city else None
    )


async def resolve_parcel(
    resources: Resources,
    request: LookupRequest,
    address: GeocodedAddress,
    sources: list[DataSource],
    deadline: float,
) -> ParcelOutcome:
    client = resources.http_client
    source = next((source for source in sources if source.data_kind == "parcels"), None)
    if source is None:
        return ParcelOutcome("no_parcel")

    async def search_layer(layer: Layer) -> ParcelRecord | list[ParcelCandidate]:
        if request.list_candidates:
            return await search_candidates(client, layer, address, candidate_id=None)
        if request.candidate_id:
            return await search_candidates(client, layer, address, request.candidate_id)
        return await search_by_address(client, layer, address)

    try:
        layer, result = await query_with_fallback(source.layers, search_layer, deadline)
    except UpstreamError:
        return ParcelOutcome("parcel_unavailable")
    if isinstance(result, list):
        return ParcelOutcome("choose_parcel" if result else "no_parcel", candidates=result)

    now = asyncio.get_running_loop().time()
    extras_deadline = min(deadline, now + resources.settings.extras_timeout_seconds)
    neighbors, footprints = await run_concurrently(
        fetch_neighbors(client, layer, result, extras_deadline),
        fetch_footprints(client, sources, result, extras_deadline),
    )
    lot = describe_lot(result, address, neighbors, footprints.shapes)
    parcel = Parcel(
        **vars(lot),
        source_office_id=source.id,
        source_office_name=source.office_name,
        credit=source.credit,
        building_credit=footprints.credit if lot.buildings else None,
    )
    return ParcelOutcome("matched", parcel)
