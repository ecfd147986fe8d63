"""Normalization of typed or pasted address text."""

import re
import unicodedata

from cornerpost.lookup.addresses.house_numbers import find_house_number

_ASCII_PUNCTUATION = str.maketrans(
    {
        **dict.fromkeys("\u2018\u2019\u02bc`", "'"),
        **dict.fromkeys("\u2010\u2012\u2013\u2014\u2212", "-"),
        **dict.fromkeys('\u201c\u201d"', " "),
        "\u2044": "/",
    }
)
# NFKC alone would turn "12½" into "121/2".
_ATTACHED_FRACTION = re.compile(r"(?<=[0-9])(?=[¼½¾])")
_SEGMENT_SEPARATOR = re.compile(r"[,;\n\r\v\f\x85\u2028\u2029]")
_UNIT_SEGMENT = re.compile(r"(?:(?:APT|APARTMENT|UNIT)[. #]+|# ?)[\w-]+", re.IGNORECASE)
_TRAILING_COUNTRY = re.compile(
    r",? (?:U\.? ?S\.?(?: ?A\.?)?|UNITED STATES(?: OF AMERICA)?\.?)$", re.IGNORECASE
)


def clean_address(text: str) -> str:
    """Return `text` on one line, with single spaces, ASCII punctuation and no country."""
    normalized = unicodedata.normalize("NFKC", _ATTACHED_FRACTION.sub(" ", text))
    parts = _SEGMENT_SEPARATOR.split(normalized.translate(_ASCII_PUNCTUATION))
    segments = _move_unit_after_street(list(filter(None, map(_clean_segment, parts))))
    return _TRAILING_COUNTRY.sub("", ", ".join(segments))


def _move_unit_after_street(segments: list[str]) -> list[str]:
    units = [segment for segment in segments if _UNIT_SEGMENT.fullmatch(segment)]
    others = [segment for segment in segments if segment not in units]
    # "#12, Oak St" and "12, Oak St" do not start with a whole street line.
    if others and " " in others[0] and find_house_number(others[0]):
        return [others[0], *units, *others[1:]]
    return segments


def _clean_segment(segment: str) -> str:
    words = ("".join(filter(str.isprintable, word)) for word in segment.split())
    return " ".join(filter(None, words))
