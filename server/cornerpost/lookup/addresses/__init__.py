"""Cleaning, parsing, comparison and display of US street addresses. No I/O."""

from cornerpost.lookup.addresses.cleaning import clean_address
from cornerpost.lookup.addresses.formatting import format_address, format_words
from cornerpost.lookup.addresses.house_numbers import find_house_number
from cornerpost.lookup.addresses.localities import LocalityDifferenceKind, compare_localities
from cornerpost.lookup.addresses.matching import (
    find_best_matches,
    is_address_changed,
    is_same_street,
    parse_requested_address,
    restore_unit,
)
from cornerpost.lookup.addresses.parsing import (
    Locality,
    StreetAddress,
    parse_address,
    parse_locality,
    parse_street_name,
)
from cornerpost.lookup.addresses.streets import Street

__all__ = [
    "Locality",
    "LocalityDifferenceKind",
    "Street",
    "StreetAddress",
    "clean_address",
    "compare_localities",
    "find_best_matches",
    "find_house_number",
    "format_address",
    "format_words",
    "is_address_changed",
    "is_same_street",
    "parse_address",
    "parse_locality",
    "parse_requested_address",
    "parse_street_name",
    "restore_unit",
]
