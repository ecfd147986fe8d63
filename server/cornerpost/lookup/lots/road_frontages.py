"""The roads that run along each side of a lot."""

from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray

from cornerpost.lookup.lots.centerlines import POSITION_ERROR_FEET, Road
from cornerpost.lookup.lots.projection import FloatArray
from cornerpost.lookup.lots.sides import Side, measure_turn
from cornerpost.lookup.lots.surroundings import Surroundings

# Half of a wide right of way, plus the position error.
MAX_CENTERLINE_OFFSET_FEET = 90.0
# Without neighbors, a centerline beyond this could have another lot before it.
_MAX_UNCONFIRMED_OFFSET_FEET = 60.0
# A centerline farther than this beyond a shared side can as well run along the next lot line.
_MAX_SHARED_SIDE_OFFSET_FEET = 15.0
# A centerline this near a side runs along it, even if the opposite side is nearer still.
_MAX_OVERLAP_FEET = 10.0
_MIN_OPPOSITE_SIDE_DEGREES = 135.0
# Along an open side, edges are lengthened to close the gaps at bends and between displaced
# pieces. Along a shared side, that would lengthen a street that ends across from the lot.
_EDGE_EXTENSION_FEET = 12.0
_MIN_FACING_SHARE = 0.5
_CROSS_SECTION_OFFSETS_FEET = np.linspace(-POSITION_ERROR_FEET, POSITION_ERROR_FEET, 7)
_SHARED_SIDE_SAMPLE_COUNT = 3


@dataclass(frozen=True)
class RoadFrontage:
    road: Road
    # The median distance from the side to the centerline; negative inside the lot.
    offset: float
    # False if the position error leaves open which lot line the road follows.
    is_certain: bool


def find_road_frontages(
    sides: list[Side], roads: list[Road], surroundings: Surroundings
) -> list[list[RoadFrontage]]:
    """Return, for each of `sides`, the roads that run along most of it."""
    outline = shapely.multipoints(np.concatenate([side.points for side in sides]))
    frontages: list[list[RoadFrontage]] = [[] for _ in sides]
    for road in roads:
        if road.lines.distance(outline) > MAX_CENTERLINE_OFFSET_FEET:
            continue
        offsets = {
            index: offset
            for index, side in enumerate(sides)
            if (offset := _measure_road_offset(side, road, surroundings)) is not None
        }
        for index, offset in offsets.items():
            frontages[index].append(RoadFrontage(road, offset, _is_certain(index, sides, offsets)))
    return frontages


def _measure_road_offset(side: Side, road: Road, surroundings: Surroundings) -> float | None:
    """Return the median offset of `road` from `side`, or None if it does not run along it."""
    extension = _EDGE_EXTENSION_FEET if side.is_open else 0
    offsets = road.measure_offsets(side.points, side.normals, -POSITION_ERROR_FEET, extension)
    max_offset = (
        MAX_CENTERLINE_OFFSET_FEET if surroundings.records else _MAX_UNCONFIRMED_OFFSET_FEET
    )
    is_facing = offsets <= np.minimum(np.add(side.gaps, POSITION_ERROR_FEET), max_offset)
    is_along = is_facing.mean() >= _MIN_FACING_SHARE and (
        side.is_open or _is_road_on_parcels(side, offsets, is_facing, surroundings)
    )
    return float(np.median(offsets[is_facing])) if is_along else None


def _is_road_on_parcels(
    side: Side, offsets: FloatArray, is_facing: NDArray[np.bool_], surroundings: Surroundings
) -> bool:
    """Return whether a centerline near a shared `side` has no open strip to run in.

    Lots extend to the middle of a private way, and of every street in some counties. Otherwise
    the centerline belongs to a street beyond a narrow neighbor.
    """
    indexes = np.flatnonzero(is_facing)
    samples = [
        part[len(part) // 2]
        for part in np.array_split(indexes, _SHARED_SIDE_SAMPLE_COUNT)
        if len(part)
    ]
    covered_count = sum(
        all(
            surroundings.is_on_parcel(side.points[index] + side.normals[index] * distance)
            for distance in offsets[index] + _CROSS_SECTION_OFFSETS_FEET
        )
        for index in samples
    )
    return covered_count > len(samples) / 2


def _is_certain(index: int, sides: list[Side], offsets: dict[int, float]) -> bool:
    """`offsets` has one road's offset from each side that it runs along, by the side's index."""
    side, offset = sides[index], offsets[index]
    if side.is_open:
        return True
    is_opposite_side_nearer = any(
        abs(other_offset) < abs(offset)
        and abs(measure_turn(side, sides[other_index])) >= _MIN_OPPOSITE_SIDE_DEGREES
        for other_index, other_offset in offsets.items()
    )
    if offset < -_MAX_OVERLAP_FEET:
        return not is_opposite_side_nearer
    return offset <= _MAX_SHARED_SIDE_OFFSET_FEET
