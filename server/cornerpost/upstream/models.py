"""The query envelope and the rows of a map layer."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

# ArcGIS rings or paths of [longitude, latitude, ...] positions.
Rings = Sequence[Sequence[Sequence[float]]]


class Envelope(NamedTuple):
    west: float
    south: float
    east: float
    north: float

    def contains(self, other: "Envelope") -> bool:
        return (
            self.west <= other.west
            and self.south <= other.south
            and other.east <= self.east
            and other.north <= self.north
        )


@dataclass(frozen=True)
class ParcelRecord:
    """One row of a parcel layer."""

    parcel_id: str | None
    site_address: str | None
    rings: Rings


@dataclass(frozen=True)
class StreetRecord:
    """One row of a street layer."""

    name: str | None
    is_alley: bool
    paths: Rings
