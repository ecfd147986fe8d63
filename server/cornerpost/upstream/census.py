"""Client for the US Census Bureau geocoder."""

from dataclasses import dataclass

import httpx2
from pydantic import AliasPath, BaseModel, Field, ValidationError

from cornerpost.upstream.client import TransientUpstreamError, fetch_parsed

GEOCODER_URL = "https://geocoding.geo.census.gov/geocoder/geographies/onelineaddress"
MAX_MATCH_COUNT = 100
GEOCODER_PARAMETERS = {
    "benchmark": "Public_AR_Current",
    "vintage": "Current_Current",
    "layers": "Counties,Incorporated Places,County Subdivisions",
    "format": "json",
}


@dataclass(frozen=True)
class AddressMatch:
    matched_address: str
    lat: float
    lon: float
    county_geoid: str
    # None outside every incorporated place.
    place_geoid: str | None
    place_name: str | None = None


class PlaceBody(BaseModel):
    # A failed layer has a row with no GEOID. Requiring it keeps an outage from reading as
    # "outside every place".
    geoid: str = Field(validation_alias="GEOID", pattern=r"^[0-9]{7}$")
    name: str | None = Field(default=None, validation_alias="BASENAME", max_length=200)


class MatchBody(BaseModel):
    matched_address: str = Field(validation_alias="matchedAddress", min_length=1, max_length=300)
    lat: float = Field(validation_alias=AliasPath("coordinates", "y"), gt=-90, lt=90)
    lon: float = Field(validation_alias=AliasPath("coordinates", "x"), ge=-180, le=180)
    county_geoid: str = Field(
        validation_alias=AliasPath("geographies", "Counties", 0, "GEOID"), pattern=r"^[0-9]{5}$"
    )
    places: list[PlaceBody] = Field(
        default=[],
        validation_alias=AliasPath("geographies", "Incorporated Places"),
        # Without it, every invalid row produces an error object.
        fail_fast=True,
    )


class GeocoderBody(BaseModel):
    matches: list[MatchBody] = Field(
        validation_alias=AliasPath("result", "addressMatches"), fail_fast=True
    )


def parse_geocoder_body(body: bytes) -> list[AddressMatch]:
    try:
        matches = GeocoderBody.model_validate_json(body).matches
    except ValidationError as error:
        raise TransientUpstreamError(f"invalid body ({error.errors()[0]['type']})") from None
    return [
        AddressMatch(
            matched_address=match.matched_address,
            lat=match.lat,
            lon=match.lon,
            county_geoid=match.county_geoid,
            place_geoid=match.places[0].geoid if match.places else None,
            place_name=match.places[0].name if match.places else None,
        )
        for match in matches[:MAX_MATCH_COUNT]
    ]


async def geocode_address(client: httpx2.AsyncClient, address: str) -> list[AddressMatch]:
    """Return the matches for `address`, possibly none, or raise UpstreamError."""
    parameters = {"address": address, **GEOCODER_PARAMETERS}
    return await fetch_parsed(client, GEOCODER_URL, parameters, parse_geocoder_body)
