"""The last step of a lookup: neighbors and buildings. Their failure never fails the lookup."""

from dataclasses import dataclass, field

import httpx2

from cornerpost.coverage.file_schemas import DataSource
from cornerpost.lookup import lots
from cornerpost.upstream.arcgis import Layer, query_layer
from cornerpost.upstream.client import UpstreamError
from cornerpost.upstream.fallback import query_with_fallback
from cornerpost.upstream.models import ParcelRecord, Rings


@dataclass(frozen=True)
class Footprints:
    shapes: list[Rings] = field(default_factory=list)
    credit: str | None = None


async def fetch_neighbors(
    client: httpx2.AsyncClient, parcel_layer: Layer, parcel: ParcelRecord, deadline: float
) -> list[ParcelRecord]:
    """Return every parcel around `parcel`, or none: a missing neighbor looks like a street."""
    envelope = lots.compute_parcel_envelope(parcel, lots.NEIGHBOR_MARGIN_FEET)
    try:
        _, result = await query_with_fallback(
            [parcel_layer], lambda layer: query_layer(client, layer, envelope), deadline
        )
    except UpstreamError:
        return []
    return result.records if result.is_complete else []


async def fetch_footprints(
    client: httpx2.AsyncClient, sources: list[DataSource], parcel: ParcelRecord, deadline: float
) -> Footprints:
    """Return the footprints near `parcel` from the first building source that answers."""
    building_sources = [source for source in sources if source.data_kind == "buildings"]
    envelope = lots.compute_parcel_envelope(parcel, 0)
    try:
        used_layer, result = await query_with_fallback(
            [layer for source in building_sources for layer in source.layers],
            lambda layer: query_layer(client, layer, envelope),
            deadline,
        )
    except UpstreamError:
        return Footprints()
    credit = next(source.credit for source in building_sources if used_layer in source.layers)
    return Footprints([record.rings for record in result.records], credit)
