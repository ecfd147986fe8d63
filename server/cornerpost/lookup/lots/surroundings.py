"""The parcels around a lot, as one array of edges for ray casting."""

from collections.abc import Sequence
from functools import cached_property

import numpy as np
import shapely
from numpy.typing import NDArray

from cornerpost.lookup.addresses import Locality, StreetAddress, find_house_number, parse_address
from cornerpost.lookup.lots.centerlines import Road
from cornerpost.lookup.lots.projection import FloatArray, IndexArray, LocalPlane
from cornerpost.lookup.lots.shapes import build_polygons
from cornerpost.upstream.models import ParcelRecord

# The range of a ray. The caller supplies every parcel within this distance of the lot.
NEIGHBOR_MARGIN_FEET = 130.0
# Rays are cast in batches, which bounds memory beside a parcel with very many edges.
_MAX_RAY_EDGE_PAIRS = 100_000
# Perimeter squared over area. A rectangle reaches this at seven times as long as wide.
_MIN_STREET_ELONGATION = 36.0
_MIN_CENTERLINE_FEET = 100.0
_MAX_STREET_PARCEL_COUNT = 12


class Surroundings:
    """The edges of `records`, in a `plane` whose origin is the geocoded point.

    Rays ignore parcels that contain `lot_point` (the lot itself and rows stacked on it), and a
    street drawn as a parcel around the geocoded point or along one of `roads`.
    """

    def __init__(
        self,
        records: Sequence[ParcelRecord],
        plane: LocalPlane,
        lot_point: FloatArray,
        locality: Locality,
        roads: Sequence[Road],
    ) -> None:
        self.records = [record for record in records if any(record.rings)]
        self._locality = locality
        rings = [ring for record in self.records for ring in record.rings if ring]
        ring_sizes = np.array([len(ring) for ring in rings], dtype=np.intp)
        ring_ends = ring_sizes.cumsum()
        self._starts = plane.project_positions(position for ring in rings for position in ring)
        self._ends = np.roll(self._starts, -1, axis=0)
        self._ends[ring_ends - 1] = self._starts[ring_ends - ring_sizes]

        sizes = np.array([sum(map(len, record.rings)) for record in self.records], dtype=np.intp)
        self._first_edge_indexes = sizes.cumsum() - sizes
        self._record_indexes = np.repeat(np.arange(len(sizes)), sizes)
        self._is_ignored = self._compute_containment_mask(lot_point)
        unnumbered_indexes = [
            index
            for index, record in enumerate(self.records)
            if find_house_number(record.site_address or "") is None
        ]
        perimeters = np.bincount(
            self._record_indexes, np.linalg.norm(self._ends - self._starts, axis=1)
        )
        unnumbered_indexes.sort(key=lambda index: -perimeters[index])
        for index in unnumbered_indexes[:_MAX_STREET_PARCEL_COUNT]:
            self._is_ignored[index] |= _resembles_street(self.records[index], plane, roads)

    @cached_property
    def addresses(self) -> list[StreetAddress | None]:
        return [self.parse_site_address(index) for index in range(len(self.records))]

    def parse_site_address(self, index: int) -> StreetAddress | None:
        """Return the address of the record at `index`; None for an ignored or unnumbered one."""
        if self._is_ignored[index]:
            return None
        return parse_address(self.records[index].site_address or "", self._locality)

    def cast_rays(
        self, origins: FloatArray, directions: FloatArray
    ) -> tuple[FloatArray, IndexArray]:
        """Return each ray's distance to the first parcel and that record's index.

        `directions` are unit vectors. A ray that hits nothing gives infinity and -1.
        """
        distances = np.full(len(origins), np.inf)
        record_indexes = np.full(len(origins), -1, dtype=np.intp)
        batch_size = max(1, _MAX_RAY_EDGE_PAIRS // max(1, len(self._starts)))
        for offset in range(0, len(origins), batch_size):
            batch = slice(offset, offset + batch_size)
            rays, records, hit_distances = self._find_crossings(origins[batch], directions[batch])
            is_hit = ~self._is_ignored[records]
            np.minimum.at(distances, offset + rays[is_hit], hit_distances[is_hit])
            is_first = is_hit & (hit_distances == distances[offset + rays])
            record_indexes[offset + rays[is_first]] = records[is_first]
        return distances, record_indexes

    def measure_extents(
        self, origin: FloatArray, axis: FloatArray
    ) -> tuple[FloatArray, FloatArray]:
        """Return each record's least and greatest coordinate along `axis`, from `origin`."""
        coordinates = (self._starts - origin) @ axis
        return (
            np.minimum.reduceat(coordinates, self._first_edge_indexes),
            np.maximum.reduceat(coordinates, self._first_edge_indexes),
        )

    def is_on_parcel(self, point: FloatArray) -> bool:
        return bool(self._compute_containment_mask(point).any())

    def _compute_containment_mask(self, point: FloatArray) -> NDArray[np.bool_]:
        """Return whether each record contains `point`, by the even-odd rule."""
        _, records, _ = self._find_crossings(point[np.newaxis], np.array([[1.0, 0.0]]))
        return (np.bincount(records, minlength=len(self.records)) % 2).astype(np.bool_)

    def _find_crossings(
        self, origins: FloatArray, directions: FloatArray
    ) -> tuple[IndexArray, IndexArray, FloatArray]:
        """Return the ray index, record index and distance of every crossing of an edge."""
        normals = directions[:, ::-1] * (1, -1)
        ray_offsets = (origins * normals).sum(axis=1, keepdims=True)
        start_offsets = normals @ self._starts.T - ray_offsets
        end_offsets = normals @ self._ends.T - ray_offsets
        rays, edges = np.nonzero((start_offsets > 0) != (end_offsets > 0))
        start_offsets, end_offsets = start_offsets[rays, edges], end_offsets[rays, edges]
        fractions = (start_offsets / (start_offsets - end_offsets))[:, np.newaxis]
        points = self._starts[edges] * (1 - fractions) + self._ends[edges] * fractions
        distances = ((points - origins[rays]) * directions[rays]).sum(axis=1)
        is_ahead = distances >= 0
        return rays[is_ahead], self._record_indexes[edges[is_ahead]], distances[is_ahead]


def _resembles_street(record: ParcelRecord, plane: LocalPlane, roads: Sequence[Road]) -> bool:
    return any(
        shapely.contains_xy(part, 0, 0)
        or any(part.intersection(road.lines).length >= _MIN_CENTERLINE_FEET for road in roads)
        for part in build_polygons(record.rings, plane)
        if part.length**2 >= part.area * _MIN_STREET_ELONGATION
    )
