"""The display form of a parcel row's site address."""

from cornerpost.lookup.addresses import Locality, format_words, parse_address


def format_site_address(site_address: str | None, locality: Locality) -> str | None:
    """Return the street line of `site_address`, or None if it has no house number."""
    address = parse_address(site_address or "", locality)
    return format_words(address.text) if address else None
