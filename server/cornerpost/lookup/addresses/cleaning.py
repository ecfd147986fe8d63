"""Normalization of typed or pasted address text."""

import re
import unicodedata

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
_TRAILING_COUNTRY = re.compile(
    r",? (?:U\.? ?S\.?(?: ?A\.?)?|UNITED STATES(?: OF AMERICA)?\.?)$", re.IGNORECASE
)


def clean_address(text: str) -> str:
    """Return `text` on one line, with single spaces, ASCII punctuation and no country."""
    normalized = unicodedata.normalize("NFKC", _ATTACHED_FRACTION.sub(" ", text))
    segments = _SEGMENT_SEPARATOR.split(normalized.translate(_ASCII_PUNCTUATION))
    return _TRAILING_COUNTRY.sub("", ", ".join(filter(None, map(_clean_segment, segments))))


def _clean_segment(segment: str) -> str:
    words = ("".join(filter(str.isprintable, word)) for word in segment.split())
    return " ".join(filter(None, words))
