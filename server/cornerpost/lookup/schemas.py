"""The request and response bodies of POST /lookup."""

from typing import Annotated, Literal

from pydantic import Field, field_validator

from cornerpost.api.schemas import ApiModel
from cornerpost.coverage.schemas import City
from cornerpost.lookup.addresses import LocalityDifferenceKind, clean_address
from cornerpost.lookup.lots import BuildingKind, LatLon, LotLineRole, StreetKind

# The Census geocoder's own limit.
MAX_ADDRESS_LENGTH = 100

Ring = Annotated[
    list[LatLon],
    Field(description="[lat, lon] points, counterclockwise. The first point is not repeated."),
]
SurroundingsKind = Literal["neighbors", "buildings", "streets"]
LookupStatus = Literal[
    "matched", "choose_address", "choose_parcel", "parcel_unavailable", "no_parcel", "uncovered"
]


class LookupRequest(ApiModel):
    address: str = Field(description=f"At most {MAX_ADDRESS_LENGTH} characters after trimming.")
    candidate_id: str | None = Field(
        default=None, max_length=64, description="The parcel candidate that the user chose."
    )
    list_candidates: bool | None = Field(
        default=None, description="True: list the nearby lots even if one matches the address."
    )

    @field_validator("address")
    @classmethod
    def validate_address(cls, typed_address: str) -> str:
        address = clean_address(typed_address)
        if not address:
            raise ValueError("Enter a street address.")
        if len(address) > MAX_ADDRESS_LENGTH:
            raise ValueError(f"An address can be at most {MAX_ADDRESS_LENGTH} characters long.")
        return address


class LotLine(ApiModel):
    """A side, from polygon[startIndex] forward to polygon[endIndex], wrapping."""

    start_index: int
    end_index: int
    role: LotLineRole
    street_name: str | None
    adjoining_addresses: list[str]


class Building(ApiModel):
    kind: BuildingKind
    polygon: Ring


class Neighbor(ApiModel):
    site_address: str | None
    polygon: Ring


class Parcel(ApiModel):
    polygon: Ring
    holes: list[Ring]
    other_parts: list[Ring]
    parcel_id: str | None
    site_address: str | None
    source_office_id: str
    source_office_name: str
    credit: str | None
    lot_lines: list[LotLine]
    buildings: list[Building]
    building_credit: str | None
    neighbors: list[Neighbor]
    missing_data: list[SurroundingsKind] = Field(
        default=[], description="What did not load. Repeating the request can fetch it."
    )


class ParcelCandidate(ApiModel):
    candidate_id: str
    site_address: str | None
    parcel_id: str | None
    area_square_feet: int
    polygon: Ring


class StreetCenterline(ApiModel):
    name: str | None
    kind: StreetKind
    path: list[LatLon] = Field(description="Two or more [lat, lon] points. Can be 25 ft off.")


class LocalityDifference(ApiModel):
    kind: LocalityDifferenceKind = Field(
        description="other_state, other_city: the match is not where the user typed, so ask. "
        "postal_city: the mailing address names another city than the one that holds the lot."
    )
    typed_locality: str = Field(description="What was typed, or else the postal city.")
    municipality: str | None = Field(description="Null: outside every incorporated place.")


class AddressCandidate(ApiModel):
    matched_address: str
    city_name: str | None = Field(description="The covered city, if any.")


class LookupResponse(ApiModel):
    status: LookupStatus
    city_id: str | None = None
    matched_address: str | None = None
    address_changed: bool = Field(
        default=False,
        description="The geocoder changed the number, direction, street name or street type.",
    )
    locality_difference: LocalityDifference | None = None
    lat: float | None = None
    lon: float | None = None
    city: City | None = None
    parcel: Parcel | None = None
    parcel_candidates: list[ParcelCandidate] = Field(default=[], description="Likeliest first.")
    address_candidates: list[AddressCandidate] = []
    streets: list[StreetCenterline] = Field(
        default=[], description="The centerlines around `parcel` or `parcelCandidates`."
    )
    street_credit: str | None = None
