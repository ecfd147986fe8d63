"""Assignment of lot line roles from street centerlines."""

import math
from itertools import product

import numpy as np
import shapely

from cornerpost.lookup.addresses import Street, StreetAddress, is_same_street
from cornerpost.lookup.lots.centerlines import POSITION_ERROR_FEET, Road
from cornerpost.lookup.lots.fronting_lots import find_fronting_lots, has_facing_lot, identify_street
from cornerpost.lookup.lots.road_frontages import (
    MAX_CENTERLINE_OFFSET_FEET,
    RoadFrontage,
    find_road_frontages,
)
from cornerpost.lookup.lots.roles import SideRole, assign_roles, is_gap_enclosed
from cornerpost.lookup.lots.sides import MIN_ALLEY_WIDTH_FEET, Side, measure_turn
from cornerpost.lookup.lots.surroundings import Surroundings

# The street of each front side, by the index of the side.
_FrontStreets = dict[int, Street | None]


def assign_street_roles(
    sides: list[Side], roads: list[Road], surroundings: Surroundings, address: StreetAddress | None
) -> list[SideRole]:
    """Return the role of each of `sides`. `roads` are all those around the lot.

    A landlocked lot has no front.
    """
    frontages = find_road_frontages(sides, roads, surroundings)
    street = address.street if address else None
    own_roads = _filter_roads(roads, street)
    own_street_indexes = _find_frontage_sides(frontages, own_roads) or _find_dead_end_sides(
        sides, frontages, own_roads
    )
    own_streets: _FrontStreets = dict.fromkeys(own_street_indexes, street)
    front_streets = (
        own_streets
        or _find_only_street(sides, frontages)
        or _find_numbered_front(sides, surroundings, address)
    )
    front_streets = _extend_along_turnaround(front_streets, sides, frontages)
    is_own_street_located = bool(front_streets or own_roads)

    def classify_side(side: Side, side_frontages: list[RoadFrontage]) -> SideRole:
        if side.is_open and not is_own_street_located:
            return SideRole("unknown")
        return _classify_side(side, side_frontages, roads, surroundings, street)

    return [
        SideRole("front", front_streets[index])
        if index in front_streets
        else classify_side(side, frontages[index])
        for index, side in enumerate(sides)
    ]


def _filter_roads(roads: list[Road], street: Street | None) -> list[Road]:
    return [
        road for road in roads if street and road.street and is_same_street(road.street, street)
    ]


def _find_frontage_sides(frontages: list[list[RoadFrontage]], own_roads: list[Road]) -> list[int]:
    """Return the indexes of the sides that certainly run along `own_roads`."""
    return [
        index
        for index, side_frontages in enumerate(frontages)
        if any(entry.road in own_roads and entry.is_certain for entry in side_frontages)
    ]


def _find_dead_end_sides(
    sides: list[Side], frontages: list[list[RoadFrontage]], own_roads: list[Road]
) -> list[int]:
    """Return the index of the side at which one of `own_roads` ends, as in a cul-de-sac."""
    if not own_roads:
        return []
    lines = shapely.geometrycollections([road.lines for road in own_roads])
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


def _find_numbered_front(
    sides: list[Side], surroundings: Surroundings, address: StreetAddress | None
) -> _FrontStreets:
    """For a lot whose street is not mapped: the house numbers across a gap show the front."""
    roles = assign_roles(sides, surroundings, address)
    return {
        index: street
        for index, (role, street) in enumerate(roles)
        if role == "front"
        and address
        and has_facing_lot(find_fronting_lots(sides[index], surroundings), address)
    }


def _classify_side(
    side: Side,
    frontages: list[RoadFrontage],
    roads: list[Road],
    surroundings: Surroundings,
    own_street: Street | None,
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
    is_possible_street = _has_centerline_in_gap(side, roads) or _has_unmapped_street(
        side, roads, surroundings, own_street
    )
    return SideRole("unknown" if is_possible_street else "side_rear")


def _has_centerline_in_gap(side: Side, roads: list[Road]) -> bool:
    """Return whether one of `roads` runs in the gap along any part of `side`, or ends near it."""
    return any(
        road.measure_offsets(side.points, side.normals, 0, POSITION_ERROR_FEET).min() <= side.gap
        for road in roads
    )


def _has_unmapped_street(
    side: Side, roads: list[Road], surroundings: Surroundings, own_street: Street | None
) -> bool:
    """Return whether the lots along `side` are numbered on a street that `roads` lack.

    Lots that are numbered on a mapped street front on it, and only back onto the gap.
    """
    street = identify_street(side, surroundings, own_street) if own_street else None
    return street is not None and not _filter_roads(roads, street)


def _choose_street(frontages: list[RoadFrontage], surroundings: Surroundings) -> Street | None:
    """Return the nearest street. Of two names for one line, prefer that of nearby addresses."""
    names = {address.street.name for address in surroundings.addresses if address}

    def rank_frontage(frontage: RoadFrontage) -> tuple[int, bool]:
        street = frontage.road.street
        return round(abs(frontage.offset)), not (street and street.name in names)

    return min(frontages, key=rank_frontage).road.street
