"""Choice of a lot's house, garages and sheds from building footprints."""

from bisect import bisect_right
from collections.abc import Sequence
from itertools import accumulate

import shapely
from shapely import Polygon

from cornerpost.lookup.lots.models import Building, BuildingKind
from cornerpost.lookup.lots.projection import LocalPlane
from cornerpost.lookup.lots.shapes import build_polygons, list_polygons, unproject_outline
from cornerpost.lookup.lots.sides import Side
from cornerpost.upstream.models import Rings

_MAX_BUILDING_COUNT = 8
# Clipping can take time and memory in proportion to the square of a footprint's vertex count.
_MAX_FOOTPRINT_VERTEX_COUNT = 200
# For all footprints together.
_MAX_RING_COUNT = 500
_MIN_SHED_SQUARE_FEET = 30.0
_MIN_GARAGE_SQUARE_FEET = 200.0
_MIN_HOUSE_SQUARE_FEET = 450.0
# A building at least this fraction of the largest one's area can be the house.
_MIN_HOUSE_AREA_RATIO = 0.5
# Footprints and parcels come from different surveys, and are often a few feet out of register.
_MIN_UNCLIPPED_SHARE = 0.7
_MIN_CLIPPED_WIDTH_FEET = 12.0


def select_buildings(
    footprints: Sequence[Rings], lot: Polygon, front: Side | None, plane: LocalPlane
) -> list[Building]:
    """Return the buildings on `lot`: the house first, then the others by decreasing area."""
    footprint_count = bisect_right(list(accumulate(map(len, footprints))), _MAX_RING_COUNT)
    on_lot = [
        part
        for rings in footprints[:footprint_count]
        for footprint in build_polygons(rings, plane)
        if shapely.get_num_coordinates(footprint) <= _MAX_FOOTPRINT_VERTEX_COUNT
        for part in _clip_footprint(footprint, lot)
        if part.area >= _MIN_SHED_SQUARE_FEET
    ]
    polygons = _remove_duplicates(on_lot)
    house = _find_house(polygons, front)
    polygons.sort(key=lambda polygon: polygon is not house)
    return [
        Building(_classify_building(polygon, house), unproject_outline(polygon, plane))
        for polygon in polygons
    ]


def _clip_footprint(footprint: Polygon, lot: Polygon) -> list[Polygon]:
    """Return all of a footprint that is mostly on `lot`, or the lot's share of a row building."""
    if not lot.intersects(footprint):
        return []
    overlap = footprint.intersection(lot)
    if overlap.area >= footprint.area * _MIN_UNCLIPPED_SHARE:
        return [footprint]
    return [
        part
        for part in list_polygons(overlap)
        if part.area > footprint.area / 2 or not part.buffer(-_MIN_CLIPPED_WIDTH_FEET / 2).is_empty
    ]


def _remove_duplicates(polygons: list[Polygon]) -> list[Polygon]:
    """Return the largest of `polygons`, without those centered inside a larger one."""
    distinct: list[Polygon] = []
    for polygon in sorted(polygons, key=shapely.area, reverse=True):
        if len(distinct) == _MAX_BUILDING_COUNT:
            break
        if not any(larger.contains(polygon.representative_point()) for larger in distinct):
            distinct.append(polygon)
    return distinct


def _find_house(polygons: list[Polygon], front: Side | None) -> Polygon | None:
    """Return the large building nearest to `front`. `polygons` are sorted largest first."""
    candidates = [
        polygon
        for polygon in polygons
        if polygon.area >= max(_MIN_HOUSE_SQUARE_FEET, polygons[0].area * _MIN_HOUSE_AREA_RATIO)
    ]
    if front is None:
        return next(iter(candidates), None)
    return min(candidates, key=shapely.linestrings([front.start, front.end]).distance, default=None)


def _classify_building(polygon: Polygon, house: Polygon | None) -> BuildingKind:
    if polygon is house:
        return "house"
    return "garage" if polygon.area >= _MIN_GARAGE_SQUARE_FEET else "shed"
