"""Everything that a lookup reads from the map layers: the parcel or candidates, and streets."""

import asyncio
from dataclasses import dataclass, field

import httpx2

from cornerpost.coverage.file_schemas import DataSource
from cornerpost.lookup import lots
from cornerpost.lookup.geometry_executor import run_geometry
from cornerpost.lookup.lots import GeocodedAddress, ParcelCandidate, StreetCenterline
from cornerpost.lookup.parcel_search import ADDRESS_RADIUS_METERS, search_layers
from cornerpost.lookup.schemas import LookupRequest, LookupStatus, Parcel, SurroundingsKind
from cornerpost.lookup.surroundings_search import (
    CreditedRows,
    fetch_footprints,
    fetch_neighbors,
    fetch_streets,
)
from cornerpost.upstream.arcgis import Layer
from cornerpost.upstream.client import UpstreamError
from cornerpost.upstream.concurrency import start_tasks
from cornerpost.upstream.models import ParcelRecord, StreetRecord

# The lot picker works without street names, so it waits only this long for them.
CANDIDATE_STREETS_TIMEOUT_SECONDS = 1.0
# Neighbors, buildings and streets get this share of the time left. The rest lets the lot cross a
# slow mobile connection before the app's timeout.
EXTRAS_TIME_SHARE = 0.8

StreetsTask = asyncio.Future[CreditedRows[StreetRecord] | None]


@dataclass(frozen=True)
class ParcelOutcome:
    status: LookupStatus
    parcel: Parcel | None = None
    candidates: list[ParcelCandidate] = field(default_factory=list)
    streets: list[StreetCenterline] = field(default_factory=list)
    street_credit: str | None = None


def compute_extras_deadline(now: float, lookup_deadline: float, timeout_seconds: float) -> float:
    return now + min(timeout_seconds, (lookup_deadline - now) * EXTRAS_TIME_SHARE)


class ParcelResolver:
    """Resolves one geocoded `address` in `sources` before `deadline` (event loop time)."""

    def __init__(
        self,
        client: httpx2.AsyncClient,
        sources: list[DataSource],
        address: GeocodedAddress,
        deadline: float,
        extras_timeout_seconds: float,
    ) -> None:
        self._client = client
        self._extras_timeout_seconds = extras_timeout_seconds
        self._sources = sources
        self._address = address
        self._deadline = deadline
        self._street_envelope = lots.compute_point_envelope(
            address.lat, address.lon, ADDRESS_RADIUS_METERS
        )

    async def resolve_parcel(self, request: LookupRequest) -> ParcelOutcome:
        source = next((source for source in self._sources if source.data_kind == "parcels"), None)
        if source is None:
            return ParcelOutcome("no_parcel")
        # Both a parcel and candidates need streets, so their query starts before either is known.
        query = fetch_streets(self._client, self._sources, self._street_envelope, self._deadline)
        with start_tasks([query]) as [streets_task]:
            try:
                layer, result = await search_layers(
                    self._client, source.layers, request, self._address, self._deadline
                )
            except UpstreamError:
                return ParcelOutcome("parcel_unavailable")
            if isinstance(result, ParcelRecord):
                return await self._describe_parcel(source, layer, result, streets_task)
            if not result:
                return ParcelOutcome("no_parcel")
            return await self._describe_candidates(result, streets_task)

    async def _describe_candidates(
        self, candidates: list[ParcelCandidate], streets_task: StreetsTask
    ) -> ParcelOutcome:
        await asyncio.wait([streets_task], timeout=CANDIDATE_STREETS_TIMEOUT_SECONDS)
        streets = streets_task.result() if streets_task.done() else None
        if streets is None:
            return ParcelOutcome("choose_parcel", candidates=candidates)
        outlines = [candidate.polygon for candidate in candidates]
        centerlines = await run_geometry(lots.clip_centerlines, streets.rows, outlines)
        return ParcelOutcome("choose_parcel", None, candidates, centerlines, streets.credit)

    async def _fetch_parcel_streets(
        self, parcel: ParcelRecord, streets_task: StreetsTask, deadline: float
    ) -> CreditedRows[StreetRecord] | None:
        envelope = lots.compute_parcel_envelope(parcel, lots.NEIGHBOR_MARGIN_FEET)
        if not self._street_envelope.contains(envelope):
            return await fetch_streets(self._client, self._sources, envelope, deadline)
        await asyncio.wait([streets_task], timeout=deadline - asyncio.get_running_loop().time())
        return streets_task.result() if streets_task.done() else None

    async def _describe_parcel(
        self, source: DataSource, layer: Layer, record: ParcelRecord, streets_task: StreetsTask
    ) -> ParcelOutcome:
        now = asyncio.get_running_loop().time()
        deadline = compute_extras_deadline(now, self._deadline, self._extras_timeout_seconds)
        neighbors, footprints, streets = await asyncio.gather(
            fetch_neighbors(self._client, layer, record, deadline),
            fetch_footprints(self._client, self._sources, record, deadline),
            self._fetch_parcel_streets(record, streets_task, deadline),
        )
        lot = await run_geometry(
            lots.describe_lot,
            record,
            self._address,
            neighbors or [],
            footprints.rows if footprints else [],
            streets.rows if streets else None,
        )
        results: dict[SurroundingsKind, object] = {
            "neighbors": neighbors,
            "buildings": footprints,
            "streets": streets,
        }
        parcel = Parcel(
            **{name: value for name, value in vars(lot).items() if name != "streets"},
            source_office_id=source.id,
            source_office_name=source.office_name,
            credit=source.credit,
            building_credit=footprints.credit if footprints and lot.buildings else None,
            missing_data=[kind for kind, result in results.items() if result is None],
        )
        street_credit = streets.credit if streets else None
        return ParcelOutcome("matched", parcel, [], lot.streets, street_credit)
