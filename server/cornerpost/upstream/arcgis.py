"""Client for the `query` operation of ArcGIS REST layers."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Annotated, Generic, TypeVar

import httpx2
from pydantic import BaseModel, ConfigDict, Field

from cornerpost.upstream.arcgis_response import (
    MAX_ROW_COUNT,
    Feature,
    GeometryType,
    parse_query_page,
)
from cornerpost.upstream.client import UpstreamError, fetch_parsed
from cornerpost.upstream.models import Envelope, ParcelRecord, StreetRecord

MAX_PAGE_COUNT = 4
# No further page is requested once the rows have this many vertices, or number MAX_ROW_COUNT.
MAX_PAGED_VERTEX_COUNT = 20_000
# MAF/TIGER feature class codes.
ALLEY_CLASS = "S1730"
# Walkway, stairway, the Census Bureau's internal use, parking lot road, and three kinds of trail.
NON_STREET_CLASSES = {"S1710", "S1720", "S1750", "S1780", "S1810", "S1820", "S1830"}

FieldName = Annotated[str, Field(pattern=r"^[A-Za-z_][A-Za-z0-9_.]*$")]
Record = TypeVar("Record")


class Layer(BaseModel):
    """A layer of parcels, buildings or streets. A building layer needs only `url`."""

    model_config = ConfigDict(extra="forbid")

    url: str = Field(pattern=r"^https://\S+/(FeatureServer|MapServer)/\d+$")
    parcel_id_field: FieldName | None = None
    # Joined in order with spaces. The first holds the house number.
    site_address_fields: list[FieldName] = []
    is_house_number_numeric: bool = False
    # True: the layer is queried by envelope alone, with no condition on the house number.
    is_address_filter_slow: bool = False
    street_name_field: FieldName | None = None
    # Holds a MAF/TIGER feature class code.
    street_class_field: FieldName | None = None
    # A SQL condition that every query applies.
    where: str | None = None

    @property
    def field_names(self) -> list[str]:
        street_fields = (self.street_name_field, self.street_class_field)
        names = (self.parcel_id_field, *self.site_address_fields, *street_fields)
        return [name for name in names if name]


@dataclass(frozen=True)
class QueryResult(Generic[Record]):
    records: list[Record]
    # False if the layer has more matching rows than `records`.
    is_complete: bool


@dataclass(frozen=True)
class RecordPage(Generic[Record]):
    records: list[Record]
    # Includes the rows that gave no record.
    row_count: int
    vertex_count: int
    is_truncated: bool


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


def create_parcel_record(layer: Layer, feature: Feature) -> ParcelRecord:
    parcel_id = feature.get_text(layer.parcel_id_field)
    site_address = " ".join(filter(None, map(feature.get_text, layer.site_address_fields)))
    return ParcelRecord(parcel_id or None, site_address or None, feature.parts)


def create_street_record(layer: Layer, feature: Feature) -> StreetRecord | None:
    street_class = feature.get_text(layer.street_class_field)
    if street_class in NON_STREET_CLASSES:
        return None
    name = feature.get_text(layer.street_name_field)
    return StreetRecord(name or None, street_class == ALLEY_CLASS, feature.parts)


def parse_record_page(
    body: bytes, geometry_type: GeometryType, create_record: Callable[[Feature], Record | None]
) -> RecordPage[Record]:
    """Do all the work per row here, because a large body is parsed off the event loop."""
    page = parse_query_page(body, geometry_type)
    features = [feature for feature in page.features if feature.parts]
    return RecordPage(
        records=[record for feature in features if (record := create_record(feature))],
        row_count=len(page.features),
        vertex_count=sum(len(part) for feature in features for part in feature.parts),
        is_truncated=page.is_truncated,
    )


def can_fetch_next_page(pages: list[RecordPage[Record]]) -> bool:
    return (
        pages[-1].is_truncated
        and len(pages) < MAX_PAGE_COUNT
        and sum(page.row_count for page in pages) < MAX_ROW_COUNT
        and sum(page.vertex_count for page in pages) < MAX_PAGED_VERTEX_COUNT
    )


async def fetch_records(
    client: httpx2.AsyncClient,
    layer: Layer,
    envelope: Envelope,
    house_number: int | None,
    parse_page: Callable[[bytes], RecordPage[Record]],
) -> QueryResult[Record]:
    """Read the pages of a query, or raise UpstreamError.

    Some layers reject paging parameters, so resultOffset follows only a truncated page and
    resultRecordCount is never sent.
    """
    url = f"{layer.url}/query"
    parameters = build_query_parameters(layer, envelope, house_number)
    pages = [await fetch_parsed(client, url, parameters, parse_page)]
    while can_fetch_next_page(pages):
        offset = {"resultOffset": str(sum(page.row_count for page in pages))}
        try:
            next_page = await fetch_parsed(client, url, parameters | offset, parse_page)
        except UpstreamError:
            break  # The layer rejects resultOffset.
        if next_page == pages[-1]:
            break  # The layer ignores resultOffset.
        pages.append(next_page)
    has_rows = any(page.row_count for page in pages)
    if pages[-1].is_truncated and not has_rows:
        raise UpstreamError("truncated response has no rows")
    # A layer that withholds its shapes must not read as "nothing nearby".
    if house_number is None and has_rows and not any(page.vertex_count for page in pages):
        raise UpstreamError("no row has a geometry")
    records = [record for page in pages for record in page.records]
    return QueryResult(records, is_complete=not pages[-1].is_truncated)


async def query_layer(
    client: httpx2.AsyncClient, layer: Layer, envelope: Envelope, house_number: int | None = None
) -> QueryResult[ParcelRecord]:
    """Return the polygons of `layer` that intersect `envelope`, or raise UpstreamError."""

    def parse_page(body: bytes) -> RecordPage[ParcelRecord]:
        return parse_record_page(body, "esriGeometryPolygon", partial(create_parcel_record, layer))

    return await fetch_records(client, layer, envelope, house_number, parse_page)


async def query_streets(
    client: httpx2.AsyncClient, layer: Layer, envelope: Envelope
) -> QueryResult[StreetRecord]:
    """Return the streets and alleys of `layer` that cross `envelope`, or raise UpstreamError."""

    def parse_page(body: bytes) -> RecordPage[StreetRecord]:
        return parse_record_page(body, "esriGeometryPolyline", partial(create_street_record, layer))

    return await fetch_records(client, layer, envelope, None, parse_page)
