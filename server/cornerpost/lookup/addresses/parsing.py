"""Parsing of one-line addresses, as typed, geocoded or stored in a parcel layer."""

import re
from dataclasses import dataclass

from cornerpost.lookup.addresses.house_numbers import HouseNumber, split_house_number
from cornerpost.lookup.addresses.streets import (
    Street,
    is_unit_word,
    parse_street,
    split_unit,
    starts_with_unit,
)
from cornerpost.lookup.addresses.vocabulary import (
    DIRECTIONS,
    STREET_TYPES,
    UNIT_DESIGNATORS,
    canonicalize_word,
)

_SEGMENT_SEPARATOR = re.compile(r"[,\r\n]")
_WORD = re.compile(r"#|\w[\w'/-]*")
_ZIP_CODE = re.compile(r"[0-9]{5}(?:-?[0-9]{4}|-)?")
_UNIT_PART = re.compile(r"[0-9]/[0-9]|[0-9]+|[A-Z]+")
_DETACHED_NUMBER_SUFFIXES = frozenset("ABCD")
# Parsing takes time in proportion to the square of the word count.
_MAX_STREET_LINE_WORD_COUNT = 20


@dataclass(frozen=True, slots=True)
class Locality:
    """The postal city, as canonical words, and the state abbreviation."""

    city_words: list[str]
    state: str


@dataclass(frozen=True, slots=True)
class StreetAddress:
    """`suffix` is the A of 12A. `text` is the source without its locality."""

    number: HouseNumber
    suffix: str
    street: Street
    unit_words: list[str]
    text: str

    @property
    def unit(self) -> list[str]:
        """The comparison form of the suffix and unit, in which 12B equals 12 APT B."""
        words = [word for word in (self.suffix, *self.unit_words) if word not in UNIT_DESIGNATORS]
        parts = _UNIT_PART.findall(" ".join(words))
        return [part if "/" in part else canonicalize_word(part) for part in parts]

    @property
    def is_separate_house(self) -> bool:
        """Whether this can be another lot than its plain number, as 12A, 12 1/2 and 12 REAR can."""
        return bool(self.suffix) or "REAR" in self.unit_words


def parse_locality(matched_address: str) -> Locality:
    """Read the locality from the geocoder's "STREET, CITY, STATE, ZIP"."""
    _, city, state, *_ = [*matched_address.upper().split(","), "", ""]
    return Locality([canonicalize_word(word) for word in split_words(city)], state.strip()[:2])


def parse_address(text: str, locality: Locality) -> StreetAddress | None:
    """Parse `text`, or return None if it lacks a house number or a street.

    `locality` identifies a city and state that follow the street without a comma.
    """
    text = text.upper()
    parts = split_house_number(text)
    if parts is None:
        return None
    number, suffix, remainder = parts
    words = _extract_street_line(remainder, locality)
    if not 0 < len(words) <= _MAX_STREET_LINE_WORD_COUNT:
        return None
    street_words, unit_words = split_unit(words)
    if not suffix and _starts_with_number_suffix(street_words):
        suffix, *street_words = street_words
    number_words = text.removesuffix(remainder).lstrip().lstrip("#0").split()
    street_line = " ".join(number_words + words)
    return StreetAddress(number, suffix, parse_street(street_words), unit_words, street_line)


def parse_street_name(text: str) -> Street | None:
    """Parse a street without a house number, such as the name of a centerline."""
    words = split_words(text.upper())
    return parse_street(words) if words else None


def split_words(text: str) -> list[str]:
    # Periods join initials (N.W.) and otherwise separate words (ST.CLAIR).
    if "." in text:
        text = re.sub(r"\b([A-Z])\.([A-Z])\b", r"\1\2", text)
    return _WORD.findall(text)


def _starts_with_number_suffix(words: list[str]) -> bool:
    """Distinguish the A of "12 A MAIN ST" from those of "12 A ST" and "12 A J SMITH RD"."""
    return (
        len(words) > 1
        and words[0] in _DETACHED_NUMBER_SUFFIXES
        and words[1] not in STREET_TYPES
        and (len(words[1]) > 1 or (words[1] in DIRECTIONS and len(words) > 2))
    )


def _extract_street_line(text: str, locality: Locality) -> list[str]:
    """Return the words of the street and unit in `text`, without city, state and ZIP code."""
    segments = [words for part in _SEGMENT_SEPARATOR.split(text) if (words := split_words(part))]
    words, following_words = (segments + [[], []])[:2]
    if starts_with_unit(following_words):
        words = words + following_words
    elif following_words and not _starts_with_state_or_zip_code(following_words, locality):
        return words

    end = len(words)
    while _has_name(words[: end - 1]) and _starts_with_state_or_zip_code(
        words[end - 1 :], locality
    ):
        end -= 1
    city_index = _find_city(words[:end], locality.city_words)
    if city_index is not None:
        return words[:city_index]
    if end < len(words) and (words[end] in STREET_TYPES or words[end] in DIRECTIONS):
        # With no city before it, CT is a court and NE a direction.
        end += 1
    has_locality = end < len(words) or bool(following_words)
    return _remove_unknown_city(words[:end]) if has_locality else words


def _starts_with_state_or_zip_code(words: list[str], locality: Locality) -> bool:
    return words[0] == locality.state or _ZIP_CODE.fullmatch(words[0]) is not None


def _has_name(words: list[str]) -> bool:
    return any(word not in DIRECTIONS for word in words)


def _find_city(words: list[str], city_words: list[str]) -> int | None:
    """Return the index of the city in `words`, unless it is part of the street's name."""
    canonical_words = [canonicalize_word(word) for word in words]
    for start in range(len(words) - len(city_words), 0, -1):
        end = start + len(city_words)
        if city_words and canonical_words[start:end] == city_words and _has_name(words[:start]):
            return None if any(word in STREET_TYPES for word in words[end:]) else start
    return None


def _remove_unknown_city(words: list[str]) -> list[str]:
    """Drop what follows the last street type, apart from a direction and a unit."""
    type_indexes = [index for index in range(1, len(words)) if words[index] in STREET_TYPES]
    if not type_indexes:
        return words
    for index in range(type_indexes[-1] + 1, len(words)):
        word = words[index]
        # A direction spelled out before another word starts a city, as in WEST HILLS.
        is_direction = word in DIRECTIONS and (len(word) <= 2 or index == len(words) - 1)
        if not (is_direction or is_unit_word(words, index)):
            return words[:index]
    return words
