"""Assignment of lot line roles from street centerlines."""

import math
from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray

from cornerpost.lookup.addresses import Street, StreetAddress, is_same_street
from cornerpost.lookup.lots.centerlines import POSITION_ERROR_FEET, Road
from cornerpost.lookup.lots.projection import FloatArray
from cornerpost.lookup.lots.roles import SideRole, assign_roles, is_gap_enclosed
from cornerpost.lookup.lots.sides import MIN_ALLEY_WIDTH_FEET, Side
from cornerpost.lookup.lots.surroundings import Surroundings

# Half of a wide right of way, plus the position error.
_MAX_CENTERLINE_OFFSET_FEET = 90.0
# Without neighbors, a centerline beyond this could have another lot before it.
_MAX_UNCONFIRMED_OFFSET_FEET = 60.0
_MIN_FACING_SHARE = 0.5
_CROSS_SECTION_OFFSETS_FEET = np.linspace(-POSITION_ERROR_FEET, POSITION_ERROR_FEET, 7)
_SHARED_SIDE_SAMPLE_COUNT = 3


@dataclass(frozen=True)
class _Frontage:
    road: Road
    # The median distance from the side to the centerline.
    offset: float


def assign_street_roles(
    sides: list[Side], roads: list[Road], surroundings: Surroundings, address: StreetAddress | None
) -> list[SideRole]:
    """Return the role of each of `sides`. `roads` are all those around the lot."""
    frontages = _find_frontages(sides, roads, surroundings)
    street = address.street if address else None
    own_roads = [
        road for road in roads if street and road.street and is_same_street(road.street, street)
    ]
    front_streets = _find_front_streets(sides, frontages, own_roads, street) or {
        index: role.street
        for index, role in enumerate(assign_roles(sides, surroundings, address))
        if role.role == "front"
    }
    roles = [
        SideRole("front", front_streets[index])
        if index in front_streets
        else _classify_side(side, frontages[index], surroundings)
        for index, side in enumerate(sides)
    ]
    if front_streets:
        return roles
    if not own_roads:
        return [SideRole("unknown")] * len(sides)
    # A landlocked lot's front is the city's decision. The side toward its street is the likeliest.
    lines = shapely.geometrycollections([road.lines for road in own_roads])
    distances = [shapely.distance(shapely.points(side.points), lines).mean() for side in sides]
    roles[int(np.argmin(distances))] = SideRole("unknown")
    return roles


def _find_frontages(
    sides: list[Side], roads: list[Road], surroundings: Surroundings
) -> list[list[_Frontage]]:
    """Return, for each of `sides`, the roads that run along most of it."""
    points = np.concatenate([side.points for side in sides])
    normals = np.concatenate([side.normals for side in sides])
    split_indexes = np.cumsum([len(side.points) for side in sides[:-1]])
    outline = shapely.multipoints(points)
    max_offset = (
        _MAX_CENTERLINE_OFFSET_FEET if surroundings.records else _MAX_UNCONFIRMED_OFFSET_FEET
    )
    frontages: list[list[_Frontage]] = [[] for _ in sides]
    for road in roads:
        if road.lines.distance(outline) > max_offset:
            continue
        side_offsets = np.split(road.measure_offsets(points, normals), split_indexes)
        for side, offsets, side_frontages in zip(sides, side_offsets, frontages, strict=True):
            is_facing = offsets <= np.minimum(np.add(side.gaps, POSITION_ERROR_FEET), max_offset)
            if is_facing.mean() >= _MIN_FACING_SHARE and (
                side.gap >= MIN_ALLEY_WIDTH_FEET
                or _is_road_on_parcels(side, offsets, is_facing, surroundings)
            ):
                side_frontages.append(_Frontage(road, float(np.median(offsets[is_facing]))))
    return frontages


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


def _find_front_streets(
    sides: list[Side],
    frontages: list[list[_Frontage]],
    own_roads: list[Road],
    street: Street | None,
) -> dict[int, Street | None]:
    """Return the street of each front side, by the index of the side."""
    front_indexes = [
        index
        for index, side_frontages in enumerate(frontages)
        if any(frontage.road is road for frontage in side_frontages for road in own_roads)
    ]
    if front_indexes or (front_indexes := _find_dead_end_sides(sides, frontages, own_roads)):
        return dict.fromkeys(front_indexes, street)
    # The lot is numbered on a street that it does not touch, or that the map names differently.
    streets = {
        index: frontage.road.street
        for index, side_frontages in enumerate(frontages)
        for frontage in side_frontages
        if frontage.road.street and not frontage.road.is_alley
    }
    return dict(streets) if len(set(streets.values())) == 1 else {}


def _find_dead_end_sides(
    sides: list[Side], frontages: list[list[_Frontage]], own_roads: list[Road]
) -> list[int]:
    """Return the index of the side at which one of `own_roads` ends, as in a cul-de-sac."""
    if not own_roads:
        return []
    lines = shapely.geometrycollections([road.lines for road in own_roads])
    distances = {}
    for index, side in enumerate(sides):
        is_open = np.array(side.gaps) >= MIN_ALLEY_WIDTH_FEET
        if is_open.any() and not frontages[index]:
            distances[index] = shapely.distance(shapely.points(side.points[is_open]), lines).mean()
    nearby_indexes = [i for i in distances if distances[i] <= _MAX_CENTERLINE_OFFSET_FEET]
    return sorted(nearby_indexes, key=distances.__getitem__)[:1]


def _classify_side(side: Side, frontages: list[_Frontage], surroundings: Surroundings) -> SideRole:
    if not surroundings.records:
        return SideRole("unknown")
    named = [entry for entry in frontages if entry.road.street and not entry.road.is_alley]
    if named:
        return SideRole("street_side", _choose_street(named, surroundings))
    if side.gap < MIN_ALLEY_WIDTH_FEET:
        return SideRole("side_rear")
    if side.gap_kind == "narrow" or any(entry.road.is_alley for entry in frontages):
        return SideRole("alley")
    if frontages:
        return SideRole("street_side")
    if math.isinf(side.gap) or is_gap_enclosed(side, surroundings):
        return SideRole("side_rear")
    # An open strip as wide as a street can be a railway, or a street that the map lacks.
    return SideRole("unknown")


def _choose_street(frontages: list[_Frontage], surroundings: Surroundings) -> Street | None:
    """Return the nearest street. Of two names for one line, prefer that of nearby addresses."""
    names = {address.street.name for address in surroundings.addresses if address}

    def rank_frontage(frontage: _Frontage) -> tuple[int, bool]:
        street = frontage.road.street
        return round(abs(frontage.offset)), not (street and street.name in names)

    return min(frontages, key=rank_frontage).road.street
