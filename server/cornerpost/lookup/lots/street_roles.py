"""Assignment of lot line roles from street centerlines."""

import math
from itertools import product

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
from cornerpost.lookup.lots.sides import MIN_ALLEY_WIDTH_FEET, Side, measure_turn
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
    own_street_indexes = _find_frontage_sides(frontages, own_roads) or _find_dead_end_sides(
        sides, frontages, own_roads
    )
    own_streets: _FrontStreets = dict.fromkeys(own_street_indexes, street)
    front_streets = (
        own_streets
        or _find_only_street(sides, frontages)
        or _find_landlocked_front(sides, own_roads, surroundings, street)
        or _find_numbered_front(sides, surroundings, address)
    )
    if not front_streets:
        return [SideRole("unknown")] * len(sides)
    front_streets = _extend_along_turnaround(front_streets, sides, frontages)
    return [
        SideRole("front", front_streets[index])
        if index in front_streets
        else _classify_side(side, frontages[index], surroundings)
        for index, side in enumerate(sides)
    ]


def _collect_lines(roads: list[Road]) -> shapely.Geometry:
    return shapely.geometrycollections([road.lines for road in roads])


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
    lines = _collect_lines(own_roads)
    ranks = {}
    for index, side in enumerate(sides):
        is_open = np.array(side.gaps) >= MIN_ALLEY_WIDTH_FEET
        if frontages[index] or not is_open.any():
            continue
        opening = side.points[is_open].mean(axis=0)
        to_road = shapely.get_coordinates(shapely.shortest_line(shapely.points(opening), lines))[1]
        to_road -= opening
        distance = math.hypot(*to_road)
        is_behind = to_road @ side.normal < -POSITION_ERROR_FEET
        if distance <= MAX_CENTERLINE_OFFSET_FEET and not is_behind:
            # A side that is mostly shared must be clearly nearer than an open one.
            ranks[index] = distance + (0 if side.is_open else POSITION_ERROR_FEET)
    return sorted(ranks, key=ranks.__getitem__)[:1]


def _extend_along_turnaround(
    front_streets: _FrontStreets, sides: list[Side], frontages: list[list[RoadFrontage]]
) -> _FrontStreets:
    """Add the open sides with no road of their own that follow a front around concave corners."""
    extended = dict(front_streets)
    for front_index, step in product(front_streets, (-1, 1)):
        previous = front_index
        while (index := (previous + step) % len(sides)) not in extended:
            is_concave = measure_turn(sides[previous], sides[index]) * step < 0
            if frontages[index] or not (is_concave and sides[index].is_open):
                break
            extended[index] = front_streets[front_index]
            previous = index
    return extended


def _find_only_street(sides: list[Side], frontages: list[list[RoadFrontage]]) -> _FrontStreets:
    """For a lot numbered on a street that it does not touch, or that the map names differently."""
    streets: _FrontStreets = {
        index: entry.road.street
        for index, side in enumerate(sides)
        for entry in frontages[index]
        if entry.road.street and not entry.road.is_alley and (side.is_open or entry.is_certain)
    }
    return streets if len(set(streets.values())) == 1 else {}


def _find_landlocked_front(
    sides: list[Side], own_roads: list[Road], surroundings: Surroundings, street: Street | None
) -> _FrontStreets:
    """Return the side toward `own_roads`. It has a street only if the centerline can reach it."""
    indexes = [
        index for index, side in enumerate(sides) if side.length >= _MIN_LANDLOCKED_FRONT_FEET
    ]
    if not (indexes and own_roads and surroundings.records):
        return {}
    lines = _collect_lines(own_roads)
    hull = shapely.multipoints(np.concatenate([side.points for side in sides])).convex_hull
    # A private way can cross the lot, and then lies behind every side.
    min_offset = -math.inf if lines.intersects(hull) else 0
    offsets = {
        index: _measure_parallel_offset(sides[index], own_roads, min_offset) for index in indexes
    }
    distances = {
        index: lines.distance(shapely.multipoints(sides[index].points)) for index in indexes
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


def _measure_parallel_offset(side: Side, roads: list[Road], min_offset: float) -> float:
    """Return the distance to one of `roads` that passes most of `side`, or infinity."""
    return min(
        float(np.median(abs(road.measure_offsets(side.points, side.normals, min_offset))))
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


def _find_numbered_front(
    sides: list[Side], surroundings: Surroundings, address: StreetAddress | None
) -> _FrontStreets:
    """For a lot whose street is not mapped: the house numbers around it show the front."""
    roles = assign_roles(sides, surroundings, address)
    return {index: street for index, (role, street) in enumerate(roles) if role == "front"}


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
