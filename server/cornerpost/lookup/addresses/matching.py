"""Comparison of addresses. A part that both addresses state must agree."""

from collections.abc import Sequence
from dataclasses import replace

from cornerpost.lookup.addresses.house_numbers import split_house_number
from cornerpost.lookup.addresses.parsing import (
    Locality,
    StreetAddress,
    parse_address,
    parse_locality,
)
from cornerpost.lookup.addresses.streets import Street, starts_with_unit

# "12 OAK" is as likely as "12 OAK ST" to mean Oak St, but less likely than "12 OAK CT" to mean
# Oak Ct.
_COMMONLY_OMITTED_TYPES = frozenset({"AVE", "BLVD", "DR", "RD", "ST"})


def restore_unit(typed_address: str, matched_address: str) -> str:
    """Return `matched_address` with the typed number suffix and unit, which the geocoder drops."""
    typed, matched = _parse_pair(typed_address, matched_address)
    if typed is None or matched is None or typed.number != matched.number:
        return matched_address
    street_line, separator, locality = matched_address.partition(",")
    # The N of "12N Main St" is a direction.
    if typed.suffix and not matched.unit and typed.suffix not in matched.street.text.split():
        number_text = matched.text.removesuffix(matched.street.text).rstrip()
        suffix_text = f" {typed.suffix}" if "/" in typed.suffix else typed.suffix
        street_line = f"{number_text}{suffix_text} {matched.street.text}"
    # A bare number after another street name can be a route number.
    is_unit = starts_with_unit(typed.unit_words) or is_same_street(typed.street, matched.street)
    if is_unit and not matched.unit_words:
        street_line = " ".join([street_line, *typed.unit_words]).replace("# ", "#")
    return street_line + separator + locality


def parse_requested_address(typed_address: str, matched_address: str) -> StreetAddress | None:
    """Parse the geocoder's address, restoring a unit, direction or type that it dropped."""
    typed, matched = _parse_pair(typed_address, restore_unit(typed_address, matched_address))
    if typed is None or matched is None:
        return matched
    street = matched.street
    if typed.street.name == street.name:
        source = street if street.directions else typed.street
        street = replace(
            street,
            pre_direction=source.pre_direction,
            post_direction=source.post_direction,
            street_type=street.street_type or typed.street.street_type,
        )
    return replace(matched, street=street)


def is_address_changed(typed_address: str, matched_address: str) -> bool:
    """Return whether the geocoder changed the number, a direction, the name or a typed type."""
    typed, matched = _parse_pair(typed_address, matched_address)
    return (
        typed is None
        or matched is None
        or typed.number != matched.number
        or not is_same_street(typed.street, matched.street)
        or (
            typed.street.name == matched.street.name
            and typed.street.directions != matched.street.directions
        )
    )


def is_same_street(first: Street, second: Street) -> bool:
    """Return whether the streets agree in every part that both state."""
    return _count_street_differences(first, second) is not None


def find_best_matches(
    requested: StreetAddress, site_addresses: Sequence[str], locality: Locality
) -> list[int]:
    """Return the indexes of the `site_addresses` that match `requested` equally well."""
    ranks: dict[int, tuple[int, bool]] = {}
    sites: dict[int, StreetAddress] = {}
    for index, text in enumerate(site_addresses):
        number_parts = split_house_number(text.upper())
        if number_parts is None or not number_parts[0].includes(requested.number):
            continue
        site = parse_address(text, locality)
        if site is None or _are_separate_houses(requested, site):
            continue
        difference_count = _count_street_differences(requested.street, site.street)
        if difference_count is not None:
            ranks[index] = (difference_count, site.number != requested.number)
            sites[index] = site
    best_rank = min(ranks.values(), default=None)
    indexes = [index for index, rank in ranks.items() if rank == best_rank]
    if same_unit_indexes := [index for index in indexes if sites[index].unit == requested.unit]:
        return same_unit_indexes
    # Beside rows of other units, a row without a unit can be their common area, so all remain.
    has_only_other_units = requested.unit and all(sites[index].unit for index in indexes)
    if has_only_other_units:
        return []
    # A row of the requested unit remains even when its street matches less well.
    return indexes + [
        index for index, site in sites.items() if site.unit and site.unit == requested.unit
    ]


def _are_separate_houses(first: StreetAddress, second: StreetAddress) -> bool:
    return (first.is_separate_house or second.is_separate_house) and first.unit != second.unit


def _parse_pair(
    typed_address: str, matched_address: str
) -> tuple[StreetAddress | None, StreetAddress | None]:
    locality = parse_locality(matched_address)
    return parse_address(typed_address, locality), parse_address(matched_address, locality)


def _count_street_differences(requested: Street, site: Street) -> int | None:
    """Count the parts that only one street states. Return None if a stated part conflicts."""
    if requested.name != site.name:
        return 1 if _is_type_in_name(requested, site) or _is_type_in_name(site, requested) else None
    if not _are_directions_compatible(requested, site):
        return None
    if requested.street_type and site.street_type and requested.street_type != site.street_type:
        return None
    is_type_equivalent = requested.street_type == site.street_type or (
        requested.street_type in _COMMONLY_OMITTED_TYPES
    )
    return (not is_type_equivalent) + _count_direction_differences(requested, site)


def _count_direction_differences(first: Street, second: Street) -> int:
    """Count an omitted direction as 2, and one on the other side of the name as 1."""
    if first.directions != second.directions:
        return 2
    return int(first.pre_direction != second.pre_direction)


def _is_type_in_name(short: Street, full: Street) -> bool:
    """Return whether `short` is `full` without its type, as W COURT is for W COURT ST.

    5TH AVE is not short for 5TH AVE CT, which is a court beside it.
    """
    return (
        short.pre_direction + short.name + short.street_type == full.pre_direction + full.name
        and short.street_type not in _COMMONLY_OMITTED_TYPES
        and full.street_type in _COMMONLY_OMITTED_TYPES
        and bool(short.street_type)
        and short.post_direction == full.post_direction
    )


def _are_directions_compatible(first: Street, second: Street) -> bool:
    """Allow an omitted direction, and a single direction on either side of the name."""
    if len(first.directions) == len(second.directions):
        return first.directions == second.directions
    return (
        not (first.directions and second.directions)
        or first.pre_direction == second.pre_direction
        or first.post_direction == second.post_direction
    )
