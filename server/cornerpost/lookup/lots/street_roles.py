"""Assignment of lot line roles from street centerlines."""

import math

import numpy as np
import shapely

from cornerpost.lookup.addresses import Street, StreetAddress, is_same_street
from cornerpost.lookup.lots.centerlines import POSITION_ERROR_FEET, Road
from cornerpost.lookup.lots.projection import FloatArray
from cornerpost.lookup.lots.road_frontages import (
    MAX_CENTERLINE_OFFSET_FEET,
    RoadFrontage,
    find_road_frontages,
)
from cornerpost.lookup.lots.roles import SideRole, assign_roles, is_gap_enclosed
from cornerpost.lookup.lots.sides import MIN_ALLEY_WIDTH_FEET, Side
from cornerpost.lookup.lots.surroundings import Surroundings

# A shorter side of a landlocked lot is a jog.
_MIN_LANDLOCKED_FRONT_FEET = 10.0
_MIN_FACING_COSINE = math.cos(math.radians(45))

# The street of each front side, by the index of the side.
_FrontStreets = dict[int, Street | None]


def assign_street_roles(
    sides: list[Side], roads: list[Road], surroundings: Surroundings, address: StreetAddress | None
) -> list[SideRole]:
    """Return the role of each of `sides`. `roads` are all those around the lot."""
    frontages = find_road_frontages(sides, roads, surroundings)
    street = address.street if address else None
    own_roads = [
        road for road in roads if street and road.street and is_same_street(road.street, street)
    ]
    front_streets = (
        dict.fromkeys(_find_frontage_sides(frontages, own_roads), street)
        or dict.fromkeys(_find_dead_end_sides(sides, frontages, own_roads), street)
        or _find_only_street(sides, frontages)
        or _find_numbered_front(sides, surroundings, address)
        or _find_landlocked_front(sides, own_roads, surroundings, street)
    )
    if not front_streets:
        return [SideRole("unknown")] * len(sides)
    return [
        SideRole("front", front_streets[index])
        if index in front_streets
        else _classify_side(side, frontages[index], surroundings)
        for index, side in enumerate(sides)
    ]


def _measure_distances(points: FloatArray, roads: list[Road]) -> FloatArray:
    lines = shapely.geometrycollections([road.lines for road in roads])
    distances: FloatArray = shapely.distance(shapely.points(points), lines)
    return distances


def _find_frontage_sides(frontages: list[list[RoadFrontage]], own_roads: list[Road]) -> list[int]:
    """Return the indexes of the sides along `own_roads`, without one that is behind another."""
    return [
        index
        for index, side_frontages in enumerate(frontages)
        if any(
            entry.road in own_roads and (entry.is_certain or entry.offset > 0)
            for entry in side_frontages
        )
    ]


def _find_dead_end_sides(
    sides: list[Side], frontages: list[list[RoadFrontage]], own_roads: list[Road]
) -> list[int]:
    """Return the index of the side at which one of `own_roads` ends, as in a cul-de-sac."""
    if not own_roads:
        return []
    distances = {}
    for index, side in enumerate(sides):
        is_open = np.array(side.gaps) >= MIN_ALLEY_WIDTH_FEET
        if is_open.any() and not frontages[index]:
            distances[index] = _measure_distances(side.points[is_open], own_roads).mean()
    indexes = [index for index in distances if distances[index] <= MAX_CENTERLINE_OFFSET_FEET]
    return sorted(indexes, key=distances.__getitem__)[:1]


def _find_only_street(sides: list[Side], frontages: list[list[RoadFrontage]]) -> _FrontStreets:
    """For a lot numbered on a street that it does not touch, or that the map names differently."""
    streets: _FrontStreets = {
        index: entry.road.street
        for index, side in enumerate(sides)
        for entry in frontages[index]
        if entry.road.street and not entry.road.is_alley and (side.is_open or entry.is_certain)
    }
    return streets if len(set(streets.values())) == 1 else {}


def _find_numbered_front(
    sides: list[Side], surroundings: Surroundings, address: StreetAddress | None
) -> _FrontStreets:
    """For a lot whose street is not mapped: the house numbers around it show the front."""
    roles = assign_roles(sides, surroundings, address)
    return {index: street for index, (role, street) in enumerate(roles) if role == "front"}


def _find_landlocked_front(
    sides: list[Side], own_roads: list[Road], surroundings: Surroundings, street: Street | None
) -> _FrontStreets:
    """Return the side toward `own_roads`. It has a street only if the centerline can reach it."""
    indexes = [
        index for index, side in enumerate(sides) if side.length >= _MIN_LANDLOCKED_FRONT_FEET
    ]
    if not (indexes and own_roads and surroundings.records):
        return {}
    offsets = {index: _measure_parallel_offset(sides[index], own_roads) for index in indexes}
    distances = {
        index: _measure_distances(sides[index].points, own_roads).min() for index in indexes
    }
    front_index = min(indexes, key=offsets.__getitem__)
    if math.isinf(offsets[front_index]):
        # The street ends before the lot, so the front faces back along it.
        direction = _compute_approach_direction(sides, own_roads)
        facing = [
            index for index in indexes if sides[index].normal @ direction > _MIN_FACING_COSINE
        ]
        front_index = min(facing or indexes, key=distances.__getitem__)
    return {front_index: street if distances[front_index] <= POSITION_ERROR_FEET else None}


def _measure_parallel_offset(side: Side, roads: list[Road]) -> float:
    """Return the distance to one of `roads` that passes most of `side`, ahead or behind."""
    return min(
        float(np.median(abs(road.measure_offsets(side.points, side.normals, -math.inf))))
        for road in roads
    )


def _compute_approach_direction(sides: list[Side], roads: list[Road]) -> FloatArray:
    """Return the unit vector along the edge of `roads` nearest to the lot, away from the lot."""
    center = np.concatenate([side.points for side in sides]).mean(axis=0)
    edges = np.concatenate([road.edges for road in roads])
    edge = edges[shapely.distance(shapely.linestrings(edges), shapely.points(center)).argmin()]
    near_end, far_end = sorted(edge, key=lambda point: math.dist(point, center))
    heading = math.atan2(far_end[1] - near_end[1], far_end[0] - near_end[0])
    return np.array([math.cos(heading), math.sin(heading)])


def _classify_side(
    side: Side, frontages: list[RoadFrontage], surroundings: Surroundings
) -> SideRole:
    if not surroundings.records:
        return SideRole("unknown")
    named = [entry for entry in frontages if entry.road.street and not entry.road.is_alley]
    if any(entry.is_certain for entry in named):
        return SideRole("street_side", _choose_street(named, surroundings))
    if named:
        return SideRole("unknown")
    if not side.is_open:
        return SideRole("side_rear")
    if side.gap_kind == "narrow" or any(entry.road.is_alley for entry in frontages):
        return SideRole("alley")
    if frontages:
        return SideRole("street_side")
    if math.isinf(side.gap) or is_gap_enclosed(side, surroundings):
        return SideRole("side_rear")
    # An open strip as wide as a street can be a railway, or a street that the map lacks.
    return SideRole("unknown")


def _choose_street(frontages: list[RoadFrontage], surroundings: Surroundings) -> Street | None:
    """Return the nearest street. Of two names for one line, prefer that of nearby addresses."""
    names = {address.street.name for address in surroundings.addresses if address}

    def rank_frontage(frontage: RoadFrontage) -> tuple[int, bool]:
        street = frontage.road.street
        return round(abs(frontage.offset)), not (street and street.name in names)

    return min(frontages, key=rank_frontage).road.street
