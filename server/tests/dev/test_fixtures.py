import json

import httpx2
import pytest
from fastapi.testclient import TestClient
from shapely import LineString, box

from cornerpost.app import create_app
from cornerpost.settings import Settings
from fixtures.geocoder import build_city_match, build_geocoder_body
from fixtures.layers import build_query_body
from fixtures.neighborhood import read_parcel_directory
from fixtures.transport import FixtureTransport
from tests.support.upstream import GEOCODER, post_lookup


@pytest.mark.parametrize("suffix", ["", ", Duluth, MN"])
@pytest.mark.parametrize(
    ("address", "expected_status"),
    [
        ("96 Sample St", "matched"),
        ("200 Sample St", "matched"),
        ("100 Sampel St", "matched"),
        ("150 Sample St", "choose_parcel"),
        ("1 Ambiguous Rd", "choose_address"),
        ("1 Outage Rd", "parcel_unavailable"),
        ("1 Uncovered Rd", "uncovered"),
    ],
)
def test_sample_address_has_its_documented_status(client, address, suffix, expected_status):
    assert post_lookup(client, address + suffix).json()["status"] == expected_status


@pytest.mark.parametrize(
    ("house_number", "expected_streets"),
    [
        (96, {"front": "Sample St"}),
        (100, {"front": "Sample St"}),
        (200, {"front": "Sample St"}),
        (106, {"front": "Sample St", "street_side": "Example Ave"}),
    ],
)
def test_sample_lot_has_its_street_sides(client, house_number, expected_streets):
    lot_lines = post_lookup(client, f"{house_number} Sample St").json()["parcel"]["lotLines"]

    streets = {line["role"]: line["streetName"] for line in lot_lines}
    assert streets == {"side_rear": None, **expected_streets}


@pytest.mark.parametrize(("house_number", "expected_kinds"), [(100, ["garage", "house"]), (98, [])])
def test_sample_lot_has_its_buildings(client, house_number, expected_kinds):
    buildings = post_lookup(client, f"{house_number} Sample St").json()["parcel"]["buildings"]

    assert sorted(building["kind"] for building in buildings) == expected_kinds


@pytest.mark.parametrize("address", ["12 Oak St, Duluth, MN", "100 Sample St, Detroit, MI"])
def test_other_address_is_not_found_offline(client, address):
    assert post_lookup(client, address).status_code == 404


def test_other_address_uses_only_the_second_transport(database_url, coverage_data):
    """The second transport geocodes into the sample block, but its layers have no rows."""
    match = build_city_match("100 SAMPLE ST", coverage_data.cities[0])

    def handle_request(request):
        is_geocoder = request.url.host == GEOCODER
        body = build_geocoder_body([match]) if is_geocoder else build_query_body([])
        return httpx2.Response(200, json=body)

    transport = FixtureTransport(coverage_data, httpx2.MockTransport(handle_request))
    with TestClient(create_app(Settings(database_url=database_url), transport)) as client:
        responses = [post_lookup(client, address) for address in ("12 Oak St", "100 Sample St")]

    assert [response.json()["status"] for response in responses] == ["no_parcel", "matched"]


def write_feature(path, shape, **properties):
    feature = {"geometry": shape.__geo_interface__, "properties": properties}
    path.write_text(json.dumps({"features": [feature]}))


@pytest.mark.parametrize(
    ("address", "expected_city_id"),
    [("12 Oak St, Duluth, MN", "duluth-mn"), ("12 oak st orlando fl", "orlando-fl")],
)
def test_parcel_directory_is_served_in_the_typed_city(
    database_url, coverage_data, tmp_path, address, expected_city_id
):
    lot = box(-71.0002, 42.0001, -71, 42.0004)
    write_feature(tmp_path / "parcels.geojson", lot, parcel_id="7", site_address="12 Oak St")
    write_feature(
        tmp_path / "streets.geojson", LineString([(-71.01, 42), (-70.99, 42)]), name="Oak St"
    )
    transport = FixtureTransport(coverage_data, neighborhood=read_parcel_directory(tmp_path))

    with TestClient(create_app(Settings(database_url=database_url), transport)) as client:
        body = post_lookup(client, address).json()

    assert (body["cityId"], body["parcel"]["parcelId"]) == (expected_city_id, "7")
    assert [street["name"] for street in body["streets"]] == ["Oak St"]
