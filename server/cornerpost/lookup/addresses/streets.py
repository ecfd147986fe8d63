"""Parsing of the words between an address's house number and its city."""

import re
from dataclasses import dataclass, field
from functools import partial
from itertools import takewhile

from cornerpost.lookup.addresses.vocabulary import (
    DIRECTIONS,
    STREET_TYPES,
    UNIT_DESIGNATORS,
    UNIT_NAMES,
    canonicalize_word,
    is_identifier,
)

# Canonical words after which a number or letter names the street: County Road 42, Avenue N.
_ROUTE_PREFIX = re.compile(
    r"(?:[NS]?[EW] |[NS] )?(?:OLD )?"
    r"(?:(?:US |STATE |CO )?(?:HWY|RTE|RD)|AVE|US|SR|FM|NC)"
)
_COMPOUND_NUMBER = re.compile(r"\b([2-9])0 ([1-9])\b")
_MARTIN_LUTHER_KING = re.compile(r"^(?:REV)?(?:DR)?(?:MARTINL(?:UTHER)?KING|MLKING|MLK)(?:JR)?$")


@dataclass(frozen=True, slots=True)
class Street:
    """A street's canonical parts, each empty when absent. `text` is the source's spelling."""

    pre_direction: str
    name: str
    street_type: str
    post_direction: str
    text: str = field(compare=False)

    @property
    def directions(self) -> list[str]:
        return [direction for direction in (self.pre_direction, self.post_direction) if direction]


def split_unit(words: list[str]) -> tuple[list[str], list[str]]:
    """Split `words` into those of the street and of the unit, dropping any after the unit."""
    end = next(
        (index for index in range(1, len(words)) if starts_with_unit(words[index:])), len(words)
    )
    while end > 1 and _ends_with_bare_unit(words[:end]):
        end -= 1
    unit_indexes = takewhile(partial(is_unit_word, words), range(end, len(words)))
    return words[:end], [words[index] for index in unit_indexes]


def is_unit_word(words: list[str], index: int) -> bool:
    """Return whether `words[index]` is a unit designator or can be a unit's value."""
    word = words[index]
    is_designated = word in UNIT_DESIGNATORS or words[index - 1] in UNIT_DESIGNATORS
    return is_designated or word in UNIT_NAMES or is_identifier(word)


def starts_with_unit(words: list[str]) -> bool:
    """Return whether `words` start with a designator and its value, such as APT 2."""
    return (
        len(words) > 1
        and words[0] in UNIT_DESIGNATORS
        and (words[0] in ("#", "APT", "UNIT") or is_identifier(words[1]))
    )


def parse_street(words: list[str]) -> Street:
    """Parse nonempty `words`. The name keeps at least one word, so "North St" has no direction."""
    name_words = words[:-1] if _is_grid_street_with_type(words) else list(words)
    pre_direction = street_type = post_direction = ""
    if name_words[-1] in DIRECTIONS and _is_complete_street(name_words[:-1]):
        post_direction = DIRECTIONS[name_words.pop()]
    if len(name_words) > 1 and name_words[-1] in STREET_TYPES:
        street_type = STREET_TYPES[name_words.pop()]
    if len(name_words) > 1 and name_words[0] in DIRECTIONS:
        pre_direction = DIRECTIONS[name_words.pop(0)]
    name = _canonicalize_name(name_words)
    return Street(pre_direction, name, street_type, post_direction, " ".join(words))


def _is_grid_street_with_type(words: list[str]) -> bool:
    """Return whether `words` end like 200 NORTH ST, which in Utah is the street 200 N."""
    return (
        len(words) > 2
        and words[-3].isdigit()
        and words[-2] in DIRECTIONS
        and STREET_TYPES.get(words[-1]) == "ST"
    )


def _ends_with_bare_unit(words: list[str]) -> bool:
    """Return whether the last word is a unit without a designator, as in TRUMBULL 19."""
    *street_words, last_word = words
    is_unit = last_word in UNIT_NAMES or (is_identifier(last_word) and last_word not in DIRECTIONS)
    return is_unit and _is_complete_street(street_words)


def _is_complete_street(words: list[str]) -> bool:
    if not words or (len(words) == 1 and words[0] in DIRECTIONS):
        return False
    return not _ROUTE_PREFIX.fullmatch(" ".join(map(canonicalize_word, words)))


def _canonicalize_name(words: list[str]) -> str:
    """Join `words` without spaces, so that MC KINLEY equals MCKINLEY."""
    name = " ".join(canonicalize_word(part) for word in words for part in word.split("-"))
    if "0 " in name:
        name = _COMPOUND_NUMBER.sub(r"\1\2", name)
    return _MARTIN_LUTHER_KING.sub("MLK", name.replace(" ", ""))
