"""Parses the `f=json` body of an ArcGIS layer query."""

from typing import Annotated, Literal

from pydantic import (
    AliasChoices,
    AliasPath,
    BaseModel,
    FailFast,
    Field,
    ValidationError,
    field_validator,
)
from pydantic_core import from_json

from cornerpost.upstream.client import TransientUpstreamError, UpstreamError

# WGS84, as requested, and NAD83, which differs from it by about a meter.
GEOGRAPHIC_WKIDS = {4326, 4269}
MAX_TEXT_LENGTH = 200
# The largest maxRecordCount among the layers in server/data/sources.
MAX_ROW_COUNT = 5_000
MAX_PART_COUNT = 2_000


GeometryType = Literal["esriGeometryPolygon", "esriGeometryPolyline"]
# FailFast keeps a body of invalid values from producing an error object for each.
Position = Annotated[tuple[float, ...], FailFast()]
Part = Annotated[list[Position], FailFast()]


class Geometry(BaseModel):
    parts: list[Part] = Field(
        validation_alias=AliasChoices("rings", "paths"), max_length=MAX_PART_COUNT, fail_fast=True
    )


class Feature(BaseModel):
    attributes: dict[str, object] = Field(default_factory=dict)
    geometry: Geometry | None = None

    @property
    def parts(self) -> list[Part]:
        return self.geometry.parts if self.geometry else []

    @field_validator("attributes")
    @classmethod
    def lower_field_names(cls, attributes: dict[str, object]) -> dict[str, object]:
        """A response's field names can differ in case from the layer's description."""
        return {name.lower(): value for name, value in attributes.items()}

    def get_text(self, field_name: str | None) -> str:
        """Return the trimmed text of `field_name`, or "" if it is null or absent."""
        value = self.attributes.get(field_name.lower()) if field_name else None
        if isinstance(value, float) and value.is_integer():
            return str(int(value))
        return str(value).strip()[:MAX_TEXT_LENGTH] if isinstance(value, str | int | float) else ""


class ErrorBody(BaseModel):
    code: int = 0
    message: str | None = None


class QueryPage(BaseModel):
    error: ErrorBody | None = None
    features: list[Feature] = Field(default_factory=list, max_length=MAX_ROW_COUNT, fail_fast=True)
    geometry_type: str | None = Field(default=None, validation_alias="geometryType")
    wkid: int | None = Field(default=None, validation_alias=AliasPath("spatialReference", "wkid"))
    is_truncated: bool = Field(default=False, validation_alias="exceededTransferLimit")


def convert_error(error: ErrorBody) -> UpstreamError:
    is_transient = error.code >= 500 or "unable to" in (error.message or "").lower()
    error_type = TransientUpstreamError if is_transient else UpstreamError
    return error_type(f"ArcGIS error {error.code}")


def has_geographic_coordinates(page: QueryPage) -> bool:
    if page.wkid is not None and page.wkid not in GEOGRAPHIC_WKIDS:
        return False
    return all(
        len(position) >= 2 and abs(position[0]) <= 180 and abs(position[1]) <= 90
        for feature in page.features
        for part in feature.parts
        for position in part
    )


def parse_query_page(body: bytes, geometry_type: GeometryType) -> QueryPage:
    """Return a page of `geometry_type` shapes in longitude and latitude, or raise UpstreamError."""
    try:
        # model_validate_json holds the GIL up to three times as long without interruption.
        page = QueryPage.model_validate(from_json(body))
    except ValidationError as error:
        reason = error.errors()[0]["type"]
        error_type = UpstreamError if reason == "too_long" else TransientUpstreamError
        raise error_type(f"invalid body ({reason})") from None
    except ValueError:
        raise TransientUpstreamError("invalid body (json_invalid)") from None
    if page.error:
        raise convert_error(page.error)
    if "features" not in page.model_fields_set:
        raise TransientUpstreamError("body has no features key")
    if page.geometry_type not in (None, geometry_type):
        raise UpstreamError(f"geometryType is not {geometry_type}")
    if page.features and not has_geographic_coordinates(page):
        raise UpstreamError("coordinates are not longitude and latitude")
    return page
