"""What the addresses of nearby lots show about the street along a side."""

import statistics
from collections import Counter
from dataclasses import dataclass

import numpy as np

from cornerpost.lookup.addresses import Street, StreetAddress, is_same_street
from cornerpost.lookup.lots.sides import MAX_ALLEY_WIDTH_FEET, Side
from cornerpost.lookup.lots.surroundings import Surroundings

_ALIGNMENT_TOLERANCE_FEET = 10.0
# The tolerance grows with distance along the street, which may curve.
_ALIGNMENT_TOLERANCE_PER_FOOT = 0.08
# A lot across the street outweighs one beside the lot, which also lines the rear of the block.
_OPPOSITE_LOT_WEIGHT = 2.0
# Odd and even numbers meet at the end of a cul-de-sac, where they must not cancel out.
_WRONG_PARITY_FACTOR = -0.5
_OTHER_STREET_WEIGHT = 0.25
_MIN_FRONTING_SHARE = 0.6


@dataclass(frozen=True, slots=True)
class FrontingLot:
    """A numbered lot that borders the same open strip as a side, beside it or opposite."""

    address: StreetAddress
    is_opposite: bool
    # Its extent along the side, from the side's midpoint.
    start: float
    end: float


def find_fronting_lots(side: Side, surroundings: Surroundings) -> list[FrontingLot]:
    """Return the lots that continue the line of `side`, or face it across its gap."""
    near_offsets, far_offsets = surroundings.measure_extents(side.midpoint, side.normal)
    starts, ends = surroundings.measure_extents(side.midpoint, side.direction)
    distances = np.maximum(np.maximum(starts, -ends), 0)
    tolerances = _ALIGNMENT_TOLERANCE_FEET + distances * _ALIGNMENT_TOLERANCE_PER_FOOT
    is_beside = abs(far_offsets) <= tolerances
    is_opposite = abs(near_offsets - side.gap) <= tolerances
    # Around a curve or a cul-de-sac the opposite lots are not in line, but rays reach them.
    is_opposite[list(set(side.record_indexes) - {-1, *side.adjoining_indexes})] = True
    is_opposite &= ~is_beside
    return [
        FrontingLot(address, bool(is_opposite[index]), float(starts[index]), float(ends[index]))
        for index in np.flatnonzero(is_beside | is_opposite)
        if (address := surroundings.addresses[index])
    ]


def score_frontage(lots: list[FrontingLot], address: StreetAddress) -> float:
    """Score the evidence that `lots` line the street of `address`. Negative is evidence against.

    Along a street, numbers have the lot's parity on its side and the other parity opposite.
    Along a cross street, the corner lots break that pattern.
    """
    score = 0.0
    for lot in lots:
        if not is_same_street(lot.address.street, address.street):
            score -= _OTHER_STREET_WEIGHT
            continue
        weight = _OPPOSITE_LOT_WEIGHT if lot.is_opposite else 1.0
        score += weight * (1.0 if _has_expected_parity(lot, address) else _WRONG_PARITY_FACTOR)
    return score


def has_facing_lot(lots: list[FrontingLot], address: StreetAddress) -> bool:
    """Return whether one of `lots` is numbered as if across the street from `address`."""
    return any(
        lot.is_opposite
        and is_same_street(lot.address.street, address.street)
        and _has_expected_parity(lot, address)
        for lot in lots
    )


def identify_street(side: Side, surroundings: Surroundings, front_street: Street) -> Street | None:
    """Return the street, other than `front_street`, of most mid-block lots along `side`.

    A corner lot is no evidence, because it can have the cross street's address.
    """
    lots = find_fronting_lots(side, surroundings)
    nearby_counts = Counter(address.street for address in surroundings.addresses if address)
    fronting_counts = Counter(lot.address.street for lot in lots)
    streets = statistics.multimode(
        street
        for lot in lots
        if not is_same_street(street := lot.address.street, front_street)
        and fronting_counts[street] >= nearby_counts[street] * _MIN_FRONTING_SHARE
        and _is_mid_block(lot, lots, side)
    )
    return streets[0] if len(streets) == 1 else None


def _is_mid_block(lot: FrontingLot, lots: list[FrontingLot], side: Side) -> bool:
    """Return whether the row continues at both ends of `lot`, leaving no room for a street."""
    row = [(other.start, other.end) for other in lots if other.is_opposite == lot.is_opposite]
    if not lot.is_opposite:
        row.append((-side.length / 2, side.length / 2))
    center = (lot.start + lot.end) / 2
    has_previous = any(lot.start - MAX_ALLEY_WIDTH_FEET <= end < center for _, end in row)
    has_following = any(center < start <= lot.end + MAX_ALLEY_WIDTH_FEET for start, _ in row)
    return has_previous and has_following


def _has_expected_parity(lot: FrontingLot, address: StreetAddress) -> bool:
    return lot.address.number.has_same_parity(address.number) != lot.is_opposite
