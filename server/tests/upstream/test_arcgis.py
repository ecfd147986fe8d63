import httpx2
import pytest
from hypothesis import given
from hypothesis import strategies as st

from cornerpost.upstream.arcgis import (
    MAX_PAGE_COUNT,
    MAX_PAGED_VERTEX_COUNT,
    Layer,
    build_query_parameters,
    build_where_clause,
    query_layer,
    query_streets,
)
from cornerpost.upstream.arcgis_response import MAX_ROW_COUNT, parse_query_page
from cornerpost.upstream.client import UpstreamError, create_http_client
from cornerpost.upstream.models import Envelope
from fixtures.layers import build_error_body

pytestmark = pytest.mark.anyio

LAYER = Layer(
    url="https://gis.test/Parcels/FeatureServer/0",
    parcel_id_field="PIN",
    site_address_fields=["NUMBER", "DIRECTION", "STREET"],
)
ENVELOPE = Envelope(-83.1, 42.1, -83.0, 42.2)
RING = [[-83.05, 42.15], [-83.05, 42.16], [-83.04, 42.16], [-83.05, 42.15]]


def build_feature(**attributes):
    return {"attributes": attributes, "geometry": {"rings": [RING]}}


def build_page(parcel_ids, is_truncated):
    features = [build_feature(PIN=parcel_id) for parcel_id in parcel_ids]
    return {"features": features, "exceededTransferLimit": is_truncated}


async def run_query(get_body):
    """Query a layer that answers with `get_body(result_offset)`."""

    def handle_request(request):
        return httpx2.Response(200, json=get_body(int(request.url.params.get("resultOffset", 0))))

    async with create_http_client(httpx2.MockTransport(handle_request)) as client:
        return await query_layer(client, LAYER, ENVELOPE)


async def read_records(*features):
    return (await run_query(lambda _: {"features": features})).records


def test_query_names_its_fields_and_coordinate_systems_and_does_not_page():
    assert build_query_parameters(LAYER, ENVELOPE, house_number=12) == {
        "where": "NUMBER LIKE '%12%'",
        "geometry": "-83.1000000,42.1000000,-83.0000000,42.2000000",
        "geometryType": "esriGeometryEnvelope",
        "inSR": "4326",
        "spatialRel": "esriSpatialRelIntersects",
        "outFields": "PIN,NUMBER,DIRECTION,STREET",
        "returnGeometry": "true",
        "outSR": "4326",
        "geometryPrecision": "7",
        "f": "json",
    }


@pytest.mark.parametrize(
    ("layer_overrides", "house_number", "expected_clause"),
    [
        ({}, None, ""),
        ({"is_house_number_numeric": True}, 12, "NUMBER = 12"),
        ({"where": "retired IS NULL"}, None, "(retired IS NULL)"),
        ({"where": "retired IS NULL"}, 12, "(retired IS NULL) AND NUMBER LIKE '%12%'"),
    ],
)
def test_where_clause_suits_the_layer(layer_overrides, house_number, expected_clause):
    layer = LAYER.model_copy(update=layer_overrides)

    assert build_where_clause(layer, house_number) == expected_clause


async def test_address_fields_are_joined_regardless_of_case_padding_and_nulls():
    [record] = await read_records(build_feature(number=12, Direction=None, STREET=" OAK ST   "))

    assert record.site_address == "12 OAK ST"


async def test_floating_point_parcel_id_has_no_decimal_point():
    [record] = await read_records(build_feature(PIN=410101100001.0))

    assert record.parcel_id == "410101100001"


async def test_blank_attributes_are_none():
    [record] = await read_records(build_feature(PIN=" ", STREET=""))

    assert (record.parcel_id, record.site_address) == (None, None)


@pytest.mark.parametrize("geometry", [{}, {"geometry": None}, {"geometry": {"rings": []}}])
async def test_row_without_geometry_is_skipped(geometry):
    records = await read_records({"attributes": {"PIN": "1"}, **geometry}, build_feature(PIN="2"))

    assert [record.parcel_id for record in records] == ["2"]


@pytest.mark.parametrize(
    "body_overrides",
    [
        {"spatialReference": {"wkid": 102100, "latestWkid": 3857}},
        {"features": [{"geometry": {"rings": [[[12800000.5, 540000.5]]]}}]},
        {"features": [{"geometry": {"rings": [[[-83.05]]]}}]},
        {"geometryType": "esriGeometryPoint"},
        {"features": [{"geometry": {"type": "Polygon", "coordinates": [RING]}}]},
    ],
    ids=["projected wkid", "State Plane feet", "short position", "point layer", "GeoJSON"],
)
async def test_unusable_geometry_raises_upstream_error(body_overrides):
    with pytest.raises(UpstreamError):
        await run_query(lambda _: {"features": [build_feature()], **body_overrides})


async def test_truncated_response_is_paged_until_the_flag_clears():
    pages = {0: build_page("ab", True), 2: build_page("c", True), 3: build_page("d", False)}

    result = await run_query(pages.get)

    assert [record.parcel_id for record in result.records] == ["a", "b", "c", "d"]
    assert result.is_complete


@pytest.mark.parametrize(
    "later_page",
    [
        build_error_body(400, "Pagination is not supported."),
        build_page("ab", True),
        build_page("", True),
    ],
    ids=["offset rejected", "offset ignored", "empty page"],
)
async def test_layer_that_cannot_page_gives_an_incomplete_result(later_page):
    result = await run_query(lambda offset: later_page if offset else build_page("ab", True))

    assert (len(result.records), result.is_complete) == (2, False)


async def test_paging_stops_at_the_page_limit():
    result = await run_query(lambda offset: build_page([offset], True))

    assert (len(result.records), result.is_complete) == (MAX_PAGE_COUNT, False)


@pytest.mark.parametrize(
    ("ring", "row_count"),
    [(RING * (MAX_PAGED_VERTEX_COUNT // len(RING)), 1), (RING[:1], MAX_ROW_COUNT)],
    ids=["vertices", "rows"],
)
async def test_paging_stops_at_a_size_limit(ring, row_count):
    features = [{"geometry": {"rings": [ring]}}] * row_count
    first_page = {"features": features, "exceededTransferLimit": True}

    result = await run_query(lambda offset: build_page("b", False) if offset else first_page)

    assert (len(result.records), result.is_complete) == (row_count, False)


@given(st.binary(max_size=60))
def test_arbitrary_bytes_raise_upstream_error(body):
    with pytest.raises(UpstreamError):
        parse_query_page(body, "esriGeometryPolygon")


async def test_street_classes_separate_streets_alleys_and_paths():
    layer = Layer(url=LAYER.url, street_name_field="NAME", street_class_field="MTFCC")
    features = [
        {"attributes": {"NAME": name, "MTFCC": code}, "geometry": {"paths": [RING]}}
        for name, code in [("Oak St", "S1400"), (None, "S1730"), ("River Walk", "S1710")]
    ]
    transport = httpx2.MockTransport(lambda _: httpx2.Response(200, json={"features": features}))

    async with create_http_client(transport) as client:
        records = (await query_streets(client, layer, ENVELOPE)).records

    assert [(row.name, row.is_alley) for row in records] == [("Oak St", False), (None, True)]
