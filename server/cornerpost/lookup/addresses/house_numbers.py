"""House numbers: plain, suffixed (12A, 12 1/2), ranges (12-16) and Wisconsin grid (N1W23)."""

import re
from dataclasses import dataclass

_HOUSE_NUMBER = re.compile(
    r"""\s*\#?
    (?P<grid>[NSEW][ ]?[0-9]{1,3}[ -]?[NSEW][ ]?|[NSEW])?
    0*(?P<first>[1-9][0-9]{0,6})
    (?:\s*[-&]\s*(?P<last>[0-9]{1,7}))?
    (?P<suffix>-?[A-Z]|[\s-]+[1-3]/[2-4]|\.5)?
    (?=[\s,]|$)""",
    re.VERBOSE,
)
# A range lies within one block. A second number beyond that is a unit, as in 2001-204.
_NUMBERS_PER_BLOCK = 100


@dataclass(frozen=True, slots=True)
class HouseNumber:
    """`first` equals `last` unless the number is a range."""

    grid_prefix: str
    first: int
    last: int

    def includes(self, other: "HouseNumber") -> bool:
        """Return whether `other` starts in this range, on the same side of the street."""
        return self.grid_prefix == other.grid_prefix and (
            other.first == self.last or other.first in range(self.first, self.last, 2)
        )

    def has_same_parity(self, other: "HouseNumber") -> bool:
        return self.first % 2 == other.first % 2


def split_house_number(text: str) -> tuple[HouseNumber, str, str] | None:
    """Split upper-case `text` into its leading house number, the suffix and the remainder."""
    match = _HOUSE_NUMBER.match(text)
    if match is None:
        return None
    first = match["first"]
    last = match["last"] or first
    # 1234-36 abbreviates 1234-1236.
    full_last = int(first[: -len(last)] + last)
    suffix = (match["suffix"] or "").replace("-", "").replace(".5", "1/2").strip()
    if not 0 <= full_last - int(first) < _NUMBERS_PER_BLOCK:
        full_last, suffix = int(first), f"-{last}{suffix}"
    grid_prefix = (match["grid"] or "").replace(" ", "").replace("-", "")
    return HouseNumber(grid_prefix, int(first), full_last), suffix, text[match.end() :]


def find_house_number(text: str) -> str | None:
    """Return the digits of the house number that starts `text`: 123 for "123A Main St"."""
    parts = split_house_number(text.upper())
    return str(parts[0].first) if parts else None
