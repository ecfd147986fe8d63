"""Parses the `f=json` body of an ArcGIS layer query."""

from pydantic import AliasPath, BaseModel, Field, JsonValue, ValidationError, field_validator

from cornerpost.upstream.client import TransientUpstreamError, UpstreamError

# WGS84, as requested, and NAD83, which differs from it by about a meter.
GEOGRAPHIC_WKIDS = {4326, 4269}


class PolygonGeometry(BaseModel):
    rings: list[list[list[float]]]


class Feature(BaseModel):
    attributes: dict[str, JsonValue] = Field(default_factory=dict)
    geometry: PolygonGeometry | None = None

    @property
    def rings(self) -> list[list[list[float]]]:
        return self.geometry.rings if self.geometry else []

    @field_validator("attributes")
    @classmethod
    def lower_field_names(cls, attributes: dict[str, JsonValue]) -> dict[str, JsonValue]:
        """A response's field names can differ in case from the layer's description."""
        return {name.lower(): value for name, value in attributes.items()}

    def get_text(self, field_name: str) -> str:
        """Return the trimmed text of `field_name`, or "" if it is null or absent."""
        value = self.attributes.get(field_name.lower())
        if isinstance(value, float) and value.is_integer():
            return str(int(value))
        return str(value).strip() if isinstance(value, str | int | float) else ""


class ErrorBody(BaseModel):
    code: int = 0
    message: str | None = None


class QueryPage(BaseModel):
    error: ErrorBody | None = None
    features: list[Feature] = Field(default_factory=list)
    geometry_type: str = Field(default="esriGeometryPolygon", validation_alias="geometryType")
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
        for ring in feature.rings
        for position in ring
    )


def parse_query_page(body: bytes) -> QueryPage:
    """Return a page of polygons in longitude and latitude, or raise UpstreamError."""
    try:
        page = QueryPage.model_validate_json(body)
    except ValidationError as error:
        raise TransientUpstreamError(f"invalid body ({error.errors()[0]['type']})") from None
    if page.error:
        raise convert_error(page.error)
    if "features" not in page.model_fields_set:
        raise TransientUpstreamError("body has no features key")
    if page.geometry_type != "esriGeometryPolygon":
        raise UpstreamError("geometryType is not esriGeometryPolygon")
    if page.features and not has_geographic_coordinates(page):
        raise UpstreamError("coordinates are not longitude and latitude")
    return page
