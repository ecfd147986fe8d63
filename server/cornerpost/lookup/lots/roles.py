"""Assignment of lot line roles from gaps and house numbers, without street centerlines."""

import math
from typing import NamedTuple

import numpy as np

from cornerpost.lookup.addresses import Street, StreetAddress
from cornerpost.lookup.lots.fronting_lots import (
    find_fronting_lots,
    has_facing_lot,
    identify_street,
    score_frontage,
)
from cornerpost.lookup.lots.models import LotLineRole
from cornerpost.lookup.lots.sides import MAX_ALLEY_WIDTH_FEET, Side, measure_turn
from cornerpost.lookup.lots.surroundings import NEIGHBOR_MARGIN_FEET, Surroundings

_STREET_CENTERLINE_OFFSET_FEET = 30.0
# The geocoded point costs a side one point of score at this distance from its street, or more.
_MAX_GEOCODE_DISTANCE_FEET = 60.0
# With nothing opposite, a row of lots in line is as likely to be their rear as their front.
_OPEN_LAND_WEIGHT = 0.5
_MAX_PARALLEL_DEGREES = 35.0
_MAX_STREET_BEND_DEGREES = 60.0


class SideRole(NamedTuple):
    role: LotLineRole
    street: Street | None = None


def assign_roles(
    sides: list[Side], surroundings: Surroundings, address: StreetAddress | None
) -> list[SideRole]:
    """Return the role of each of `sides`. Every role is unknown if no front is found."""
    front = _find_front(sides, surroundings, address) if address else None
    if address is None or front is None:
        return [SideRole("unknown")] * len(sides)
    return [
        SideRole("front", address.street)
        if side is front or _continues_front(side, front, surroundings, address)
        else _classify_side(side, front, surroundings, address.street)
        for side in sides
    ]


def _find_front(
    sides: list[Side], surroundings: Surroundings, address: StreetAddress
) -> Side | None:
    if all(math.isinf(side.gap) for side in sides):
        return None
    scores: dict[int, float] = {}
    for index, side in enumerate(sides):
        if side.gap_kind == "shared":
            continue
        lots = find_fronting_lots(side, surroundings)
        if side.gap_kind == "wide" or has_facing_lot(lots, address):
            weight = _OPEN_LAND_WEIGHT if math.isinf(side.gap) else 1.0
            scores[index] = score_frontage(lots, address) * weight - _compute_geocode_penalty(side)
    return sides[max(scores, key=scores.__getitem__)] if scores else None


def _compute_geocode_penalty(side: Side) -> float:
    """Return 0 to 1 for the distance of the geocoded point from a street along `side`.

    The point, which is the plane's origin, can be far along the street but is rarely far off it.
    """
    distance = abs(float(side.midpoint @ side.normal) + _STREET_CENTERLINE_OFFSET_FEET)
    return min(distance / _MAX_GEOCODE_DISTANCE_FEET, 1.0)


def _continues_front(
    side: Side, front: Side, surroundings: Surroundings, address: StreetAddress
) -> bool:
    """Return whether `side` is a step in the frontage, or follows a bend in the same street."""
    if side.gap_kind != "wide":
        return False
    turn = measure_turn(front, side)
    is_after, is_before = side.start_index == front.end_index, side.end_index == front.start_index
    if not (is_after or is_before):
        offset = abs(float((side.midpoint - front.midpoint) @ front.normal))
        return abs(turn) < _MAX_PARALLEL_DEGREES and offset <= MAX_ALLEY_WIDTH_FEET
    convex_turn = turn if is_after else -turn
    return convex_turn < _MAX_PARALLEL_DEGREES or (
        convex_turn < _MAX_STREET_BEND_DEGREES
        and score_frontage(find_fronting_lots(side, surroundings), address) > 0
    )


def _classify_side(
    side: Side, front: Side, surroundings: Surroundings, front_street: Street
) -> SideRole:
    if not side.is_open:
        return SideRole("side_rear")
    # A narrow gap can be an alley or a street.
    if side.gap_kind == "narrow" or is_gap_enclosed(side, surroundings):
        return SideRole("unknown")
    street = identify_street(side, surroundings, front_street)
    is_rear = abs(measure_turn(front, side)) > 180 - _MAX_PARALLEL_DEGREES
    if street is None and (is_rear or math.isinf(side.gap)):
        # Water, a railway and unmapped land look the same as a street without addresses.
        return SideRole("unknown")
    return SideRole("street_side", street)


def is_gap_enclosed(side: Side, surroundings: Surroundings) -> bool:
    """Return whether parcels close both ends of the gap, as they do around a missing lot."""
    origin = side.midpoint + side.normal * min(side.gap / 2, _STREET_CENTERLINE_OFFSET_FEET)
    distances, _ = surroundings.cast_rays(
        np.array([origin, origin]), np.array([side.direction, -side.direction])
    )
    near_end, far_end = sorted((distances - side.length / 2).tolist())
    return bool(near_end <= MAX_ALLEY_WIDTH_FEET and far_end <= NEIGHBOR_MARGIN_FEET)
