"""Inputs and results of lot selection. Result rings are open and counterclockwise."""

from dataclasses import dataclass
from typing import Literal

LatLon = tuple[float, float]
LotLineRole = Literal["front", "street_side", "side_rear", "alley", "unknown"]
StreetKind = Literal["street", "alley"]
BuildingKind = Literal["house", "garage", "shed"]


@dataclass(frozen=True)
class GeocodedAddress:
    typed_address: str
    matched_address: str
    lat: float
    lon: float


@dataclass(frozen=True)
class ParcelCandidate:
    candidate_id: str
    site_address: str | None
    parcel_id: str | None
    area_square_feet: int
    polygon: list[LatLon]


@dataclass(frozen=True)
class LotLine:
    """The edges from vertex `start_index` forward to vertex `end_index`, wrapping."""

    start_index: int
    end_index: int
    role: LotLineRole
    street_name: str | None
    adjoining_addresses: list[str]


@dataclass(frozen=True)
class Building:
    kind: BuildingKind
    polygon: list[LatLon]


@dataclass(frozen=True)
class Neighbor:
    site_address: str | None
    polygon: list[LatLon]


@dataclass(frozen=True)
class StreetCenterline:
    name: str | None
    kind: StreetKind
    path: list[LatLon]


@dataclass(frozen=True)
class Lot:
    polygon: list[LatLon]
    holes: list[list[LatLon]]
    other_parts: list[list[LatLon]]
    parcel_id: str | None
    site_address: str | None
    lot_lines: list[LotLine]
    buildings: list[Building]
    neighbors: list[Neighbor]
    streets: list[StreetCenterline]
