"""Client for the `query` operation of ArcGIS REST polygon layers."""

from dataclasses import dataclass
from typing import Annotated

import httpx2
from pydantic import BaseModel, ConfigDict, Field

from cornerpost.upstream.arcgis_response import Feature, parse_query_page
from cornerpost.upstream.client import UpstreamError, fetch_parsed
from cornerpost.upstream.models import Envelope, ParcelRecord

MAX_PAGE_COUNT = 4

FieldName = Annotated[str, Field(pattern=r"^[A-Za-z_][A-Za-z0-9_.]*$")]


class Layer(BaseModel):
    """A polygon layer. A building layer needs only `url`."""

    model_config = ConfigDict(extra="forbid")

    url: str = Field(pattern=r"^https://\S+/(FeatureServer|MapServer)/\d+$")
    parcel_id_field: FieldName | None = None
    # Joined in order with spaces. The first holds the house number.
    site_address_fields: list[FieldName] = []
    is_house_number_numeric: bool = False
    # A SQL condition that every query applies.
    where: str | None = None

    @property
    def field_names(self) -> list[str]:
        return [name for name in (self.parcel_id_field, *self.site_address_fields) if name]


@dataclass(frozen=True)
class QueryResult:
    records: list[ParcelRecord]
    # False if the layer has more matching rows than `records`.
    is_complete: bool


def build_where_clause(layer: Layer, house_number: int | None) -> str:
    """Select a superset of the rows with `house_number`, or every row if it is None.

    Only an integer enters the SQL, so no address text needs quoting. The leading wildcard
    admits padded values and the second number of a range.
    """
    conditions = [f"({layer.where})"] if layer.where else []
    if house_number is not None and layer.site_address_fields:
        comparison = (
            f"= {house_number}" if layer.is_house_number_numeric else f"LIKE '%{house_number}%'"
        )
        conditions.append(f"{layer.site_address_fields[0]} {comparison}")
    return " AND ".join(conditions)


def build_query_parameters(
    layer: Layer, envelope: Envelope, house_number: int | None
) -> dict[str, str]:
    parameters = {
        "where": build_where_clause(layer, house_number),
        "geometry": ",".join(f"{coordinate:.7f}" for coordinate in envelope),
        "geometryType": "esriGeometryEnvelope",
        "inSR": "4326",
        "spatialRel": "esriSpatialRelIntersects",
        # Never "*": parcel layers hold owner names.
        "outFields": ",".join(layer.field_names),
        "returnGeometry": "true",
        "outSR": "4326",
        "geometryPrecision": "7",
        "f": "json",
    }
    return {name: value for name, value in parameters.items() if value}


def create_record(layer: Layer, feature: Feature) -> ParcelRecord:
    parcel_id = feature.get_text(layer.parcel_id_field) if layer.parcel_id_field else ""
    site_address = " ".join(filter(None, map(feature.get_text, layer.site_address_fields)))
    return ParcelRecord(parcel_id or None, site_address or None, feature.rings)


async def query_layer(
    client: httpx2.AsyncClient, layer: Layer, envelope: Envelope, house_number: int | None = None
) -> QueryResult:
    """Return the polygons of `layer` that intersect `envelope`, or raise UpstreamError.

    Some layers reject paging parameters, so resultOffset follows only a truncated page and
    resultRecordCount is never sent.
    """
    url = f"{layer.url}/query"
    parameters = build_query_parameters(layer, envelope, house_number)
    page = await fetch_parsed(client, url, parameters, parse_query_page)
    features = list(page.features)
    for _ in range(MAX_PAGE_COUNT - 1):
        if not page.is_truncated:
            break
        parameters["resultOffset"] = str(len(features))
        try:
            next_page = await fetch_parsed(client, url, parameters, parse_query_page)
        except UpstreamError:
            break  # The layer rejects resultOffset.
        if next_page.features == page.features:
            break  # The layer ignores resultOffset.
        page = next_page
        features += page.features
    if page.is_truncated and not features:
        raise UpstreamError("truncated response has no rows")
    records = [create_record(layer, feature) for feature in features if feature.rings]
    if house_number is None and features and not records:
        # A layer that withholds its shapes must not read as "no lot nearby".
        raise UpstreamError("no row has a geometry")
    return QueryResult(records, is_complete=not page.is_truncated)
