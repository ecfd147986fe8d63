"""Runs the steps of a lookup under one deadline: geocoding, then the map layers."""

import asyncio

from cornerpost.coverage.snapshot import CoverageSnapshot
from cornerpost.lookup.addresses import compare_localities, is_address_changed
from cornerpost.lookup.geocoding import find_address_matches, format_match, revert_rewrite
from cornerpost.lookup.lots import GeocodedAddress
from cornerpost.lookup.parcel_resolution import ParcelOutcome, ParcelResolver
from cornerpost.lookup.schemas import AddressCandidate, LookupRequest, LookupResponse
from cornerpost.resources import Resources
from cornerpost.upstream.census import AddressMatch

# Waiting stops this long before the deadline, which leaves time to build the response.
RESPONSE_MARGIN_SECONDS = 0.1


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
    resolver = ParcelResolver(
        resources.http_client, sources, address, deadline, resources.settings.extras_timeout_seconds
    )
    outcome = await resolver.resolve_parcel(request) if city else ParcelOutcome("uncovered")
    if request.candidate_id and outcome.parcel:
        match = revert_rewrite(request.address, match, outcome.parcel.site_address)
    return LookupResponse(
        status=outcome.status,
        city_id=city.id if city else None,
        matched_address=format_match(request.address, match),
        address_changed=is_address_changed(request.address, match.matched_address),
        locality_difference=compare_localities(
            request.address, match.matched_address, city.name if city else match.place_name
        ),
        lat=match.lat,
        lon=match.lon,
        city=city,
        parcel=outcome.parcel,
        parcel_candidates=outcome.candidates,
        streets=outcome.streets,
        street_credit=outcome.street_credit,
    )


def create_address_candidate(
    snapshot: CoverageSnapshot, typed_address: str, match: AddressMatch
) -> AddressCandidate:
    city = snapshot.find_city_by_place(match.place_geoid)
    return AddressCandidate(
        matched_address=format_match(typed_address, match), city_name=city.name if city else None
    )
