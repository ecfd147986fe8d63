"""Comparison of the typed city, state and ZIP code with those of the match."""

import re
from dataclasses import dataclass
from difflib import SequenceMatcher
from typing import Literal

from cornerpost.lookup.addresses.formatting import format_words
from cornerpost.lookup.addresses.parsing import parse_address, parse_locality, split_words
from cornerpost.lookup.addresses.streets import is_unit_word
from cornerpost.lookup.addresses.vocabulary import (
    DIRECTIONS,
    STATE_CODES_BY_NAME,
    STREET_TYPES,
    UNIT_DESIGNATORS,
    canonicalize_word,
)

LocalityDifferenceKind = Literal["other_state", "other_city", "postal_city"]

_TRAILING_ZIP_CODE = re.compile(r"[ ,]([0-9]{5})(?:-?[0-9]{4})?\W*$")
_NUMBER_AND_COMMA = re.compile(r"^(\S+),")
_MUNICIPAL_PREFIX = re.compile(r"^(?:THE )?(?:CITY|TOWN|VILLAGE) OF ")
_MAX_STATE_WORD_COUNT = 3
# Admits one or two mistyped letters, but not "Grosse Pointe Park" for "Grosse Pointe Farms".
_MIN_WORD_SIMILARITY = 0.8


@dataclass(frozen=True)
class LocalityDifference:
    kind: LocalityDifferenceKind
    typed_locality: str
    municipality: str | None


@dataclass(frozen=True)
class _TypedLocality:
    """Each part is empty if it was not typed."""

    city: str
    state: str
    zip_code: str

    def format_text(self) -> str:
        state_and_zip_code = f"{self.state} {self.zip_code}".strip()
        return ", ".join(filter(None, [format_words(self.city), state_and_zip_code]))


def compare_localities(
    typed_address: str, matched_address: str, municipality: str | None
) -> LocalityDifference | None:
    """Compare what was typed with the match's postal city and the `municipality` that holds it."""
    typed = _parse_typed_locality(typed_address, matched_address, municipality)
    postal_city = [*matched_address.split(","), ""][1].strip()
    state = parse_locality(matched_address).state
    zip_code = _find_zip_code(matched_address)
    if typed.state and state and typed.state != state:
        return LocalityDifference("other_state", typed.format_text(), municipality)
    if municipality and _is_same_city(typed.city, municipality):
        return None
    is_other_city = bool(typed.city) and not _is_same_city(typed.city, postal_city)
    is_other_zip_code = bool(typed.zip_code and zip_code) and typed.zip_code != zip_code
    if is_other_city or (is_other_zip_code and not typed.city):
        return LocalityDifference("other_city", typed.format_text(), municipality)
    if not postal_city or (municipality and _is_same_city(postal_city, municipality)):
        return None
    return LocalityDifference("postal_city", format_words(postal_city), municipality)


def _find_zip_code(address: str) -> str:
    match = _TRAILING_ZIP_CODE.search(address)
    return match[1] if match else ""


def _parse_typed_locality(
    typed_address: str, matched_address: str, municipality: str | None
) -> _TypedLocality:
    locality = parse_locality(matched_address)
    matched = parse_address(matched_address, locality)
    text = _TRAILING_ZIP_CODE.sub("", typed_address.upper())
    street_line, _, remainder = _NUMBER_AND_COMMA.sub(r"\1 ", text).partition(",")

    def split_city(words: list[str]) -> tuple[str, str]:
        words = _remove_leading_unit(words)
        # "Wyoming" alone is a city when the match is in Wyoming, MI.
        names = [municipality or "", " ".join(locality.city_words)]
        if any(_is_same_city(" ".join(words), name) for name in names):
            return " ".join(words), ""
        return _split_state(words, locality.state)

    city, state = split_city(split_words(remainder))
    if matched and not city:
        words = split_words(street_line)
        end = _find_street_end(words, matched.street.text.split())
        city, inline_state = split_city(words[end:])
        state = state or inline_state
    return _TypedLocality(city, state, _find_zip_code(typed_address))


def _find_street_end(words: list[str], matched_words: list[str]) -> int:
    """Return the index after the street in `words`, or their count if no end is recognized."""
    unread = [canonicalize_word(word) for word in matched_words]
    has_name = has_type = False
    for index in range(1, len(words)):
        word = canonicalize_word(words[index])
        is_last_direction = word in DIRECTIONS and index == len(words) - 1
        if word in unread:
            unread.remove(word)
        elif has_type or (has_name and word not in STREET_TYPES):
            return len(words) if is_last_direction else index
        has_type = has_type or (word in STREET_TYPES and index > 1)
        has_name = all(word in DIRECTIONS or word in STREET_TYPES for word in unread)
    return len(words)


def _remove_leading_unit(words: list[str]) -> list[str]:
    """The S of "APT S" is a unit, and that of "S ST PAUL" starts a city."""
    padded = ["", *words]
    for index, word in enumerate(words, start=1):
        is_direction = word in DIRECTIONS and padded[index - 1] not in UNIT_DESIGNATORS
        if is_direction or not is_unit_word(padded, index):
            return padded[index:]
    return []


def _split_state(words: list[str], matched_state: str) -> tuple[str, str]:
    """Split `words` into a city and a trailing state.

    A state is a code or a name. `matched_state` can also be abbreviated, as in "Minn".
    """
    for start in range(max(0, len(words) - _MAX_STATE_WORD_COUNT), len(words)):
        text = " ".join(words[start:])
        for name, code in STATE_CODES_BY_NAME.items():
            is_abbreviation = start > 0 and code == matched_state and _is_abbreviation(text, name)
            if text in (name, code) or is_abbreviation:
                return " ".join(words[:start]), code
    return " ".join(words), ""


def _is_abbreviation(text: str, name: str) -> bool:
    return re.match(".*".join(map(re.escape, text)), name) is not None


def _is_same_city(first: str, second: str) -> bool:
    first_words, second_words = _canonicalize_city(first), _canonicalize_city(second)
    if not (first_words and second_words):
        return False
    return "".join(first_words) == "".join(second_words) or (
        len(first_words) == len(second_words)
        and all(
            SequenceMatcher(None, *pair).ratio() >= _MIN_WORD_SIMILARITY
            for pair in zip(first_words, second_words, strict=True)
        )
    )


def _canonicalize_city(name: str) -> list[str]:
    words = split_words(_MUNICIPAL_PREFIX.sub("", name.upper().replace("-", " ")))
    return [canonicalize_word(word) for word in words]
