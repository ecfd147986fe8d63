"""A local plane in feet, with x east and y north, and query envelopes."""

import math
from collections.abc import Iterable, Sequence

import numpy as np
from numpy.typing import NDArray

from cornerpost.lookup.lots.models import LatLon
from cornerpost.upstream.models import Envelope, ParcelRecord

FloatArray = NDArray[np.float64]
IndexArray = NDArray[np.intp]

_METERS_PER_FOOT = 0.3048
_WGS84_EQUATORIAL_RADIUS_FEET = 6_378_137 / _METERS_PER_FOOT
_WGS84_ECCENTRICITY_SQUARED = 0.00669437999014
_COORDINATE_DECIMALS = 7


class LocalPlane:
    """An equirectangular projection scaled by the WGS84 radii of curvature at its origin."""

    def __init__(self, lat: float, lon: float) -> None:
        latitude = math.radians(lat)
        curvature_term = 1 - _WGS84_ECCENTRICITY_SQUARED * math.sin(latitude) ** 2
        normal_radius = _WGS84_EQUATORIAL_RADIUS_FEET / math.sqrt(curvature_term)
        meridian_radius = normal_radius * (1 - _WGS84_ECCENTRICITY_SQUARED) / curvature_term
        self._origin: FloatArray = np.array([lon, lat], dtype=np.float64)
        self.feet_per_degree: FloatArray = np.radians(
            [normal_radius * math.cos(latitude), meridian_radius]
        )

    def project_positions(self, positions: Iterable[Sequence[float]]) -> FloatArray:
        """Convert [longitude, latitude, ...] `positions` to an (n, 2) array in feet."""
        values = [value for position in positions for value in position[:2]]
        degrees = np.array(values, dtype=np.float64).reshape(-1, 2)
        return (degrees - self._origin) * self.feet_per_degree

    def unproject_points(self, points: FloatArray) -> list[LatLon]:
        degrees = (points / self.feet_per_degree + self._origin).round(_COORDINATE_DECIMALS)
        return [(lat, lon) for lon, lat in degrees.tolist()]


def compute_point_envelope(lat: float, lon: float, radius_meters: float) -> Envelope:
    """Return the box that extends `radius_meters` from a point in each direction."""
    return _expand_envelope(Envelope(lon, lat, lon, lat), radius_meters / _METERS_PER_FOOT)


def compute_parcel_envelope(parcel: ParcelRecord, margin_feet: float) -> Envelope:
    """Return the bounding box of `parcel`, expanded by `margin_feet`."""
    longitudes = [position[0] for ring in parcel.rings for position in ring]
    latitudes = [position[1] for ring in parcel.rings for position in ring]
    bounds = Envelope(min(longitudes), min(latitudes), max(longitudes), max(latitudes))
    return _expand_envelope(bounds, margin_feet)


def _expand_envelope(envelope: Envelope, margin_feet: float) -> Envelope:
    west, south, east, north = envelope
    lon_margin, lat_margin = (margin_feet / LocalPlane(south, west).feet_per_degree).tolist()
    return Envelope(west - lon_margin, south - lat_margin, east + lon_margin, north + lat_margin)
