import pytest

from cornerpost.coverage.data_files import read_coverage_data
from fixtures.geocoder import build_city_match, build_geocoder_body
from tests.support.upstream import GEOCODER, post_lookup, respond_with, respond_with_arcgis_error

DATA = read_coverage_data()
CITIES_BY_ID = {city.id: city for city in DATA.cities}
PARCEL_SOURCES = [source for source in DATA.sources if source.data_kind == "parcels"]


def script_geocoder(upstream, city_id, **city_overrides):
    city = CITIES_BY_ID[city_id].model_copy(update=city_overrides)
    body = build_geocoder_body([build_city_match("100 SAMPLE ST", city)])
    upstream.handlers[GEOCODER] = respond_with(json=body)


@pytest.mark.parametrize("city", DATA.cities, ids=lambda city: city.id)
def test_address_resolves_to_its_city_lot_and_rules(client, city):
    body = post_lookup(client, f"100 Sample St, {city.name}, {city.state}").json()

    assert (body["status"], body["cityId"]) == ("matched", city.id)
    assert body["localityDifference"] is None
    assert body["parcel"]["siteAddress"].startswith("100 Sample St")
    assert [(rule["text"], rule["limitValue"]) for rule in body["city"]["rules"]] == [
        (rule.text, rule.limit_value) for rule in city.rules
    ]


@pytest.mark.parametrize("source", PARCEL_SOURCES, ids=lambda source: source.id)
def test_county_selects_its_source_down_to_the_last_fallback(client, upstream, source):
    script_geocoder(upstream, "gp-park-mi", county_geoids=source.county_geoids[-1:])
    for layer in source.layers[:-1]:
        upstream.handlers[layer.url] = respond_with_arcgis_error(404, "Layer not found")

    parcel = post_lookup(client).json()["parcel"]

    assert (parcel["sourceOfficeId"], parcel["credit"]) == (source.id, source.credit)


def test_city_comes_from_place_geoid_not_postal_city(client, upstream):
    script_geocoder(upstream, "gp-woods-mi", name="Grosse Pointe")

    assert post_lookup(client).json()["cityId"] == "gp-woods-mi"


@pytest.mark.parametrize("place_geoid", [None, "2622000"], ids=["unincorporated", "other place"])
def test_covered_postal_city_outside_its_limits_is_uncovered(client, upstream, place_geoid):
    script_geocoder(upstream, "gp-park-mi", place_geoid=place_geoid)

    body = post_lookup(client).json()

    assert (body["status"], body["cityId"], body["parcel"]) == ("uncovered", None, None)


def test_identical_address_in_two_places_is_not_guessed(client, upstream):
    match = build_city_match("100 SAMPLE ST", CITIES_BY_ID["gp-park-mi"])
    other_match = build_city_match("100 SAMPLE ST", CITIES_BY_ID["gp-city-mi"])
    other_match["matchedAddress"] = match["matchedAddress"]
    upstream.handlers[GEOCODER] = respond_with(json=build_geocoder_body([match, other_match]))

    response = post_lookup(client)

    assert response.status_code == 404
    assert "more than one city" in response.json()["message"]


def test_county_without_layer_returns_city_without_parcel(client, upstream):
    kaufman_county_geoid = "48257"
    script_geocoder(upstream, "dallas-tx", county_geoids=[kaufman_county_geoid])

    body = post_lookup(client).json()

    assert (body["status"], body["city"]["name"]) == ("no_parcel", "Dallas")
