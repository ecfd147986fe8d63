"""A side of a lot, and the measurement of what lies beyond each straight segment."""

import math
import statistics
from dataclasses import dataclass
from functools import cached_property
from typing import Literal

import numpy as np
import shapely

from cornerpost.lookup.lots.projection import FloatArray, IndexArray
from cornerpost.lookup.lots.surroundings import NEIGHBOR_MARGIN_FEET, Surroundings

GapKind = Literal["shared", "narrow", "wide"]

MIN_ALLEY_WIDTH_FEET = 8.0
MAX_ALLEY_WIDTH_FEET = 33.0
_MAX_SHARED_GAP_FEET = 3.0
_STRAIGHTNESS_TOLERANCE_FEET = 0.5
_RAY_SPACING_FEET = 5.0
_MAX_RAY_COUNT = 300
# Rays start inside the lot, so that they hit a neighbor that is drawn overlapping it.
_RAY_INSET_FEET = 4.0
_OBLIQUE_RAY_ANGLE = math.radians(40)


@dataclass(frozen=True)
class Side:
    """Consecutive edges of a counterclockwise ring, with the gap at points along them.

    `start` and `end` give the side's line: the part that makes up most of it, or else its chord.
    """

    start_index: int
    end_index: int
    start: FloatArray
    end: FloatArray
    length: float
    # The origin and the direction of each ray.
    points: FloatArray
    normals: FloatArray
    gaps: list[float]
    # For each of `gaps`, the index of the record beyond it, or -1.
    record_indexes: list[int]

    @property
    def adjoining_indexes(self) -> list[int]:
        """The records that touch this side, in ring order."""
        hits = zip(self.record_indexes, self.gaps, strict=True)
        return list(dict.fromkeys(index for index, gap in hits if gap < _MAX_SHARED_GAP_FEET))

    @cached_property
    def gap(self) -> float:
        """The median distance to the next parcel; infinity if there is none in range."""
        return statistics.median_low(self.gaps)

    @property
    def is_open(self) -> bool:
        """Whether the gap has room for an alley or a street."""
        return self.gap >= MIN_ALLEY_WIDTH_FEET

    @property
    def gap_kind(self) -> GapKind:
        if self.gap < _MAX_SHARED_GAP_FEET:
            return "shared"
        return "narrow" if self.gap <= MAX_ALLEY_WIDTH_FEET else "wide"

    @cached_property
    def heading(self) -> float:
        return math.atan2(self.end[1] - self.start[1], self.end[0] - self.start[0])

    @property
    def direction(self) -> FloatArray:
        return np.array([math.cos(self.heading), math.sin(self.heading)])

    @property
    def normal(self) -> FloatArray:
        """The unit vector that points out of the lot."""
        return np.array([math.sin(self.heading), -math.cos(self.heading)])

    @property
    def midpoint(self) -> FloatArray:
        return (self.start + self.end) / 2


def measure_turn(first: Side, second: Side) -> float:
    """Return the degrees turned from `first` to `second`; positive at a convex corner."""
    return math.degrees(math.remainder(second.heading - first.heading, math.tau))


def join_sides(sides: list[Side]) -> Side:
    """Return consecutive `sides` as one."""
    length = sum(side.length for side in sides)
    longest = max(sides, key=lambda side: side.length)
    first, last = (longest, longest) if longest.length > length / 2 else (sides[0], sides[-1])
    return Side(
        sides[0].start_index,
        sides[-1].end_index,
        first.start,
        last.end,
        length,
        np.concatenate([side.points for side in sides]),
        np.concatenate([side.normals for side in sides]),
        [gap for side in sides for gap in side.gaps],
        [index for side in sides for index in side.record_indexes],
    )


def measure_segments(vertices: FloatArray, surroundings: Surroundings) -> list[Side]:
    """Divide the ring `vertices` into straight segments and cast rays outward from each."""
    start_indexes = _find_bend_indexes(vertices)
    end_indexes = start_indexes[1:] + start_indexes[:1]
    starts, ends = vertices[start_indexes], vertices[end_indexes]
    vectors = ends - starts
    lengths = np.linalg.norm(vectors, axis=1)
    normals = vectors[:, ::-1] * (1, -1) / lengths[:, np.newaxis]

    spacing = max(_RAY_SPACING_FEET, lengths.sum() / _MAX_RAY_COUNT)
    ray_counts = np.ceil(lengths / spacing).astype(np.intp)
    first_rays = ray_counts.cumsum() - ray_counts
    segments = np.repeat(np.arange(len(starts)), ray_counts)
    fractions = (np.arange(len(segments)) - first_rays[segments] + 0.5) / ray_counts[segments]
    points = starts[segments] + vectors[segments] * fractions[:, np.newaxis]
    gaps, record_indexes = _measure_gaps(points, normals[segments], surroundings)

    ray_slices = map(slice, first_rays, first_rays + ray_counts)
    return [
        Side(
            start_indexes[index],
            end_indexes[index],
            starts[index],
            ends[index],
            float(lengths[index]),
            points[rays],
            normals[segments[rays]],
            gaps[rays].tolist(),
            record_indexes[rays].tolist(),
        )
        for index, rays in enumerate(ray_slices)
    ]


def _find_bend_indexes(vertices: FloatArray) -> list[int]:
    simplified = shapely.simplify(shapely.linearrings(vertices), _STRAIGHTNESS_TOLERANCE_FEET)
    bends = set(map(tuple, shapely.get_coordinates(simplified).tolist()))
    return [index for index, vertex in enumerate(vertices.tolist()) if tuple(vertex) in bends]


def _measure_gaps(
    points: FloatArray, normals: FloatArray, surroundings: Surroundings
) -> tuple[FloatArray, IndexArray]:
    """Return the open depth beyond each point, and the record straight ahead or -1.

    The deeper of two oblique rays caps the perpendicular depth, so that a ray that runs
    down the length of an alley does not read as a street.
    """
    distances, record_indexes = surroundings.cast_rays(points - normals * _RAY_INSET_FEET, normals)
    gaps = distances - _RAY_INSET_FEET
    record_indexes[gaps > NEIGHBOR_MARGIN_FEET] = -1

    is_wide = gaps > MAX_ALLEY_WIDTH_FEET
    forward = normals[is_wide] * math.cos(_OBLIQUE_RAY_ANGLE)
    sideways = normals[is_wide][:, ::-1] * (1, -1) * math.sin(_OBLIQUE_RAY_ANGLE)
    origins = np.tile(points[is_wide] + normals[is_wide] * _MAX_SHARED_GAP_FEET, (2, 1))
    oblique, _ = surroundings.cast_rays(
        origins, np.vstack([forward + sideways, forward - sideways])
    )
    depths = oblique.reshape(2, -1) * math.cos(_OBLIQUE_RAY_ANGLE) + _MAX_SHARED_GAP_FEET
    gaps[is_wide] = np.minimum(gaps[is_wide], depths.max(axis=0))
    gaps[gaps > NEIGHBOR_MARGIN_FEET] = np.inf
    return gaps, record_indexes
