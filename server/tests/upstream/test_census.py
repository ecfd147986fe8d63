import json

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import ValidationError

from cornerpost.upstream.census import (
    AddressMatch,
    GeocoderBody,
    geocode_address,
    parse_geocoder_body,
)
from cornerpost.upstream.client import UpstreamError, create_http_client
from tests.support.upstream import GEOCODER


def build_body(geographies):
    match = {
        "matchedAddress": "12 OAK ST, DENVER, CO, 80202",
        "coordinates": {"x": -104.9, "y": 39.7},
        "geographies": {"Counties": [{"GEOID": "08031"}], **geographies},
    }
    return json.dumps({"result": {"addressMatches": [match]}}).encode()


def test_match_keeps_leading_zeros_and_reads_x_as_longitude():
    body = build_body({"Incorporated Places": [{"GEOID": "0820000", "FUNCSTAT": "F"}]})

    assert parse_geocoder_body(body) == [
        AddressMatch("12 OAK ST, DENVER, CO, 80202", 39.7, -104.9, "08031", "0820000")
    ]


@pytest.mark.parametrize("geographies", [{}, {"Incorporated Places": []}])
def test_absent_or_empty_place_layer_means_unincorporated(geographies):
    assert parse_geocoder_body(build_body(geographies))[0].place_geoid is None


def test_failure_of_an_unused_layer_is_ignored():
    body = build_body({"County Subdivisions": [{"status": "Layer query encountered an error"}]})

    assert parse_geocoder_body(body)[0].county_geoid == "08031"


def test_validation_stops_at_the_first_invalid_place():
    with pytest.raises(ValidationError) as raised:
        GeocoderBody.model_validate_json(build_body({"Incorporated Places": [0, 0]}))

    assert raised.value.error_count() == 1


@given(st.binary(max_size=60))
def test_arbitrary_bytes_raise_upstream_error(body):
    with pytest.raises(UpstreamError):
        parse_geocoder_body(body)


@pytest.mark.anyio
async def test_address_stays_one_query_parameter(upstream):
    address = "12 O'Brien & Sons Rd #4?format=xml"

    async with create_http_client(upstream) as client:
        await geocode_address(client, address)

    assert dict(upstream.list_parameters(GEOCODER)[0]) == {
        "address": address,
        "benchmark": "Public_AR_Current",
        "vintage": "Current_Current",
        "layers": "Counties,Incorporated Places,County Subdivisions",
        "format": "json",
    }
