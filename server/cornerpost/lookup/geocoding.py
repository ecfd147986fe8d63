"""The first step of a lookup: from typed text to one address, or a short list to choose from."""

import asyncio
import logging
import re
from collections import defaultdict
from dataclasses import replace

import httpx2

from cornerpost.api.errors import (
    AddressNotFoundError,
    ConflictingCitiesError,
    GeocoderUnavailableError,
    LookupTimeoutError,
)
from cornerpost.lookup.addresses import format_address, is_address_changed, restore_unit
from cornerpost.upstream.census import AddressMatch, geocode_address
from cornerpost.upstream.client import UpstreamError

MAX_ADDRESS_CANDIDATES = 10

logger = logging.getLogger(__name__)


def format_match(typed_address: str, match: AddressMatch) -> str:
    """Return the display address. It keeps the typed unit, so a repeated lookup finds that unit."""
    return format_address(restore_unit(typed_address, match.matched_address))


def revert_rewrite(
    typed_address: str, match: AddressMatch, site_address: str | None
) -> AddressMatch:
    """Give `match` the chosen lot's `site_address` if the geocoder rewrote that address."""
    if site_address is None or not is_address_changed(typed_address, match.matched_address):
        return match
    lot_address = f"{site_address},{match.matched_address.partition(',')[2]}"
    if is_address_changed(typed_address, lot_address):
        return match
    return replace(match, matched_address=lot_address)


def get_comparison_key(address: str) -> tuple[str, ...]:
    return tuple(re.findall(r"\w+", address.casefold()))


def narrow_matches(typed_address: str, matches: list[AddressMatch]) -> list[AddressMatch]:
    """Drop repeated addresses, and keep only the exact match if there is one.

    The app sends a chosen candidate back as `typed_address`, and the geocoder can answer it
    with the same list. Preferring the exact match ends that cycle.
    """
    matches_by_key: dict[tuple[str, ...], list[AddressMatch]] = defaultdict(list)
    for match in matches:
        matches_by_key[get_comparison_key(format_match(typed_address, match))].append(match)
    exact_matches = matches_by_key.get(get_comparison_key(typed_address))
    groups = [exact_matches] if exact_matches else list(matches_by_key.values())
    # Identical text in different places cannot be offered as a choice, and either may be wrong.
    if len(groups) == 1 and len({match.place_geoid for match in groups[0]}) > 1:
        raise ConflictingCitiesError
    return [group[0] for group in groups[:MAX_ADDRESS_CANDIDATES]]


async def find_address_matches(
    client: httpx2.AsyncClient, typed_address: str, deadline: float
) -> list[AddressMatch]:
    """Return at least one match, or raise the ApiError that explains why there is none."""
    try:
        async with asyncio.timeout_at(deadline):
            matches = await geocode_address(client, typed_address)
    except TimeoutError:
        logger.warning("Geocoder did not answer before the deadline")
        raise LookupTimeoutError from None
    except UpstreamError as error:
        logger.warning("Geocoder failed: %r", error)
        raise GeocoderUnavailableError from None
    if not matches:
        raise AddressNotFoundError
    return narrow_matches(typed_address, matches)
