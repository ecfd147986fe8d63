"""Selection and description of a lot from parcel layer rows. No I/O."""

from cornerpost.lookup.lots.centerlines import clip_centerlines
from cornerpost.lookup.lots.description import describe_lot
from cornerpost.lookup.lots.models import (
    Building,
    BuildingKind,
    GeocodedAddress,
    LatLon,
    LotLine,
    LotLineRole,
    Neighbor,
    ParcelCandidate,
    StreetCenterline,
    StreetKind,
)
from cornerpost.lookup.lots.projection import compute_parcel_envelope, compute_point_envelope
from cornerpost.lookup.lots.selection import find_candidate, rank_candidates, select_parcel
from cornerpost.lookup.lots.surroundings import NEIGHBOR_MARGIN_FEET

__all__ = [
    "NEIGHBOR_MARGIN_FEET",
    "Building",
    "BuildingKind",
    "GeocodedAddress",
    "LatLon",
    "LotLine",
    "LotLineRole",
    "Neighbor",
    "ParcelCandidate",
    "StreetCenterline",
    "StreetKind",
    "clip_centerlines",
    "compute_parcel_envelope",
    "compute_point_envelope",
    "describe_lot",
    "find_candidate",
    "rank_candidates",
    "select_parcel",
]
