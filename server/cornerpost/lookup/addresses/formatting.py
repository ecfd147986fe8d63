"""Display forms of addresses that sources write in capitals."""

import re

from cornerpost.lookup.addresses.vocabulary import ORDINAL

_UPPER_CASE_WORDS = frozenset(
    {"NE", "NW", "SE", "SW", "US", "SR", "CR", "FM", "NC", "MLK", "JFK", "II", "III"}
)
_WORD = re.compile(r"[\w']+")
_NAME_PREFIX = re.compile(r"(MC|[ODL]')(\w{2,}.*)")
_STATE_AND_ZIP_CODE = re.compile(r", ([A-Z]{2})(?:,? ([0-9]{5}(?:-[0-9]{4})?)|,)?$")


def format_address(matched_address: str) -> str:
    """Format the geocoder's address as "100 Sample St, Grosse Pointe Park, MI 48230"."""
    text = " ".join(matched_address.upper().split())
    match = _STATE_AND_ZIP_CODE.search(text)
    if match is None:
        return format_words(text)
    return f"{format_words(text[: match.start()])}, {' '.join(filter(None, match.groups()))}"


def format_words(text: str) -> str:
    """Capitalize a street line or name: "10th St NW", "McKinley Ave", "O'Brien Ct"."""
    return _WORD.sub(lambda match: _format_word(match[0]), " ".join(text.upper().split()))


def _format_word(word: str) -> str:
    if ORDINAL.fullmatch(word):
        return word.lower()
    if word in _UPPER_CASE_WORDS or any(map(str.isdigit, word)):
        return word
    if prefixed := _NAME_PREFIX.fullmatch(word):
        return prefixed[1].capitalize() + prefixed[2].capitalize()
    return word.capitalize()
