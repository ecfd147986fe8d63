"""The query envelope and the rows of a polygon layer."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

# ArcGIS rings of [longitude, latitude, ...] positions.
Rings = Sequence[Sequence[Sequence[float]]]


class Envelope(NamedTuple):
    west: float
    south: float
    east: float
    north: float


@dataclass(frozen=True)
class ParcelRecord:
    """One row of a parcel layer."""

    parcel_id: str | None
    site_address: str | None
    rings: Rings
