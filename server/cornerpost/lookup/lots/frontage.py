"""What the addresses of nearby lots show about the street along a side."""

from collections import Counter
from dataclasses import dataclass

import numpy as np

from cornerpost.lookup.addresses import Street, StreetAddress, is_same_street
from cornerpost.lookup.lots.sides import Side
from cornerpost.lookup.lots.surroundings import Surroundings

_ALIGNMENT_TOLERANCE_FEET = 10.0
# The tolerance grows with distance along the street, which may curve.
_ALIGNMENT_TOLERANCE_PER_FOOT = 0.08
# A lot across the street outweighs one beside the lot, which also lines the rear of the block.
_OPPOSITE_LOT_WEIGHT = 2.0
_OTHER_STREET_WEIGHT = 0.25
_MIN_FRONTING_SHARE = 0.6


@dataclass(frozen=True, slots=True)
class FrontingLot:
    """A numbered lot that borders the same open strip as a side, beside it or opposite."""

    address: StreetAddress
    is_opposite: bool


def find_fronting_lots(side: Side, surroundings: Surroundings) -> list[FrontingLot]:
    """Return the lots that continue the line of `side`, or face it across its gap."""
    near_offsets, far_offsets = surroundings.measure_extents(side.midpoint, side.normal)
    starts, ends = surroundings.measure_extents(side.midpoint, side.direction)
    distances = np.maximum(np.maximum(starts, -ends), 0)
    tolerances = _ALIGNMENT_TOLERANCE_FEET + distances * _ALIGNMENT_TOLERANCE_PER_FOOT
    is_beside = abs(far_offsets) <= tolerances
    is_opposite = abs(near_offsets - side.gap) <= tolerances
    return [
        FrontingLot(address, bool(is_opposite[index]))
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
        score += weight if _has_expected_parity(lot, address) else -weight
    return score


def has_facing_lot(lots: list[FrontingLot], address: StreetAddress) -> bool:
    """Return whether one of `lots` is numbered as if across the street from `address`."""
    return any(
        lot.is_opposite
        and is_same_street(lot.address.street, address.street)
        and _has_expected_parity(lot, address)
        for lot in lots
    )


def identify_street(
    lots: list[FrontingLot], surroundings: Surroundings, front_street: Street
) -> Street | None:
    """Return the one street, other than `front_street`, that `lots` show to run along a side.

    Most nearby lots addressed on that street must be among `lots`, with odd and even numbers on
    opposite sides. That excludes the next cross street, whose corner lots are among them.
    """
    nearby_counts = Counter(address.street for address in surroundings.addresses if address)
    streets = []
    for street, count in Counter(lot.address.street for lot in lots).items():
        parities = {
            (lot.address.number.first + lot.is_opposite) % 2
            for lot in lots
            if lot.address.street == street
        }
        is_along_side = len(parities) == 1 and count >= nearby_counts[street] * _MIN_FRONTING_SHARE
        if is_along_side and not is_same_street(street, front_street):
            streets.append(street)
    return streets[0] if len(streets) == 1 else None


def _has_expected_parity(lot: FrontingLot, address: StreetAddress) -> bool:
    return lot.address.number.has_same_parity(address.number) != lot.is_opposite
