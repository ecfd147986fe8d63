"""Choice of one parcel by site address, and of candidates when no single parcel matches."""

import hashlib
from collections.abc import Sequence

import numpy as np

from cornerpost.lookup.addresses import (
    StreetAddress,
    find_best_matches,
    is_same_street,
    parse_address,
    parse_locality,
    parse_requested_address,
)
from cornerpost.lookup.lots.models import GeocodedAddress, ParcelCandidate
from cornerpost.lookup.lots.projection import LocalPlane
from cornerpost.lookup.lots.shapes import build_polygons, unproject_outline
from cornerpost.lookup.lots.site_addresses import format_site_address
from cornerpost.upstream.models import ParcelRecord

# House numbers that differ by at most this much are within a few lots of each other.
_NEARBY_NUMBER_DIFFERENCE = 20
_UNRELATED_ADDRESS_RANK = _NEARBY_NUMBER_DIFFERENCE + 1


def select_parcel(records: Sequence[ParcelRecord], address: GeocodedAddress) -> ParcelRecord | None:
    """Return the one lot whose site address matches `address`. Distance never decides.

    Several matching rows are one lot if they have the same shape, or if they have the same
    parcel id and touch.
    """
    requested = parse_requested_address(address.typed_address, address.matched_address)
    if requested is None:
        return None
    site_addresses = [record.site_address or "" for record in records]
    locality = parse_locality(address.matched_address)
    indexes = find_best_matches(requested, site_addresses, locality)
    # The geocoder can rewrite one real address into another. Then both lots match.
    if indexes and (typed := parse_address(address.typed_address, locality)):
        indexes += find_best_matches(typed, site_addresses, locality)
    return _merge_rows([records[index] for index in indexes], LocalPlane(address.lat, address.lon))


def rank_candidates(
    records: Sequence[ParcelRecord], address: GeocodedAddress, limit: int
) -> list[ParcelCandidate]:
    """Return at most `limit` lots of distinct shape, likeliest first."""
    plane = LocalPlane(address.lat, address.lon)
    locality = parse_locality(address.matched_address)
    candidates: dict[bytes, ParcelCandidate] = {}
    for record in _sort_by_likelihood(records, address, plane):
        if len(candidates) == limit:
            break
        shape_key = _compute_shape_key(record)
        if shape_key not in candidates and (polygons := build_polygons(record.rings, plane)):
            candidates[shape_key] = ParcelCandidate(
                _compute_candidate_id(record),
                format_site_address(record.site_address, locality),
                record.parcel_id,
                round(polygons[0].area),
                unproject_outline(polygons[0], plane),
            )
    return list(candidates.values())


def find_candidate(records: Sequence[ParcelRecord], candidate_id: str) -> ParcelRecord | None:
    """Return the row to which `rank_candidates` gave `candidate_id`."""
    for record in records:
        if any(record.rings) and _compute_candidate_id(record) == candidate_id:
            lon, lat = _compute_center(record)
            return record if build_polygons(record.rings, LocalPlane(lat, lon)) else None
    return None


def _merge_rows(rows: list[ParcelRecord], plane: LocalPlane) -> ParcelRecord | None:
    """Return `rows` as one lot with the attributes that they share, or None if they are not one."""
    rings_by_shape = {_compute_shape_key(row): row.rings for row in rows}
    merged = ParcelRecord(
        _find_common_value([row.parcel_id for row in rows]),
        _find_common_value([row.site_address for row in rows]),
        [ring for rings in rings_by_shape.values() for ring in rings],
    )
    part_count = len(build_polygons(merged.rings, plane))
    if len(rings_by_shape) == 1:
        return merged if part_count > 0 else None
    return merged if merged.parcel_id and part_count == 1 else None


def _find_common_value(values: list[str | None]) -> str | None:
    return values[0] if len(set(values)) == 1 else None


def _sort_by_likelihood(
    records: Sequence[ParcelRecord], address: GeocodedAddress, plane: LocalPlane
) -> list[ParcelRecord]:
    """Sort by address similarity, then by distance to the geocoded point or the likeliest lot."""
    records = [record for record in records if any(record.rings)]
    if not records:
        return []
    locality = parse_locality(address.matched_address)
    requested = parse_requested_address(address.typed_address, address.matched_address)
    ranks = [
        _rank_address(requested, parse_address(record.site_address or "", locality))
        for record in records
    ]
    centers = plane.project_positions(map(_compute_center, records))
    distances = np.linalg.norm(centers, axis=1)
    if min(ranks) < _UNRELATED_ADDRESS_RANK:
        likeliest_center = centers[np.lexsort((distances, ranks))[0]]
        distances = np.minimum(distances, np.linalg.norm(centers - likeliest_center, axis=1))
    return [records[index] for index in np.lexsort((distances, ranks))]


def _rank_address(requested: StreetAddress | None, site: StreetAddress | None) -> int:
    """Return 0 for the same address, 1 for its number on another street, and more for others."""
    if requested is None or site is None:
        return _UNRELATED_ADDRESS_RANK
    is_on_street = is_same_street(requested.street, site.street)
    if site.number.includes(requested.number):
        return 0 if is_on_street else 1
    if is_on_street and site.number.has_same_parity(requested.number):
        return min(abs(site.number.first - requested.number.first), _UNRELATED_ADDRESS_RANK)
    return _UNRELATED_ADDRESS_RANK


def _compute_center(record: ParcelRecord) -> tuple[float, float]:
    """Return the mean longitude and latitude of the longest ring of `record`."""
    longitudes, latitudes, *_ = zip(*max(record.rings, key=len), strict=False)
    return sum(longitudes) / len(longitudes), sum(latitudes) / len(latitudes)


def _compute_shape_key(record: ParcelRecord) -> bytes:
    """Identify a shape regardless of ring order, winding and start vertex."""
    # Complex numbers sort by longitude, then latitude, and NumPy sorts without holding the GIL.
    points = [complex(position[0], position[1]) for ring in record.rings for position in ring]
    return np.unique(np.array(points, dtype="<c16")).tobytes()


def _compute_candidate_id(record: ParcelRecord) -> str:
    """Hash the whole row, because parcel ids and addresses both repeat."""
    identity = ascii((record.parcel_id, record.site_address)).encode()
    return hashlib.blake2b(identity + _compute_shape_key(record), digest_size=8).hexdigest()
