import pytest

from cornerpost.lookup.parcel_search import MAX_PARCEL_CANDIDATES
from fixtures.layers import build_query_body
from tests.support.upstream import (
    GEOCODER,
    SAMPLE_ADDRESS,
    WAYNE_FALLBACK,
    WAYNE_PARCELS,
    edit_fixture_body,
    post_lookup,
    replace_fixture_text,
    respond_with,
)

UNMATCHED_ADDRESS = "150 Sample St, Grosse Pointe Park, MI"


def test_match_returns_the_formatted_address_as_unchanged(client):
    body = post_lookup(client).json()

    assert body["matchedAddress"] == "100 Sample St, Grosse Pointe Park, MI 48230"
    assert body["addressChanged"] is False


def test_match_includes_the_whole_city(client):
    assert post_lookup(client).json()["city"] == client.get("/cities/gp-park-mi").json()


def test_match_credits_its_parcel_and_building_sources(client):
    parcel = post_lookup(client).json()["parcel"]

    assert parcel["sourceOfficeName"] == "Wayne County GIS"
    assert "SEMCOG" in parcel["buildingCredit"]


def test_case_whitespace_and_country_do_not_change_the_response(client):
    typed_address = "  100  sample street\nGrosse Pointe Park, mi, USA "

    assert post_lookup(client, typed_address).json() == post_lookup(client).json()


def test_rewritten_street_is_flagged(client):
    body = post_lookup(client, "100 Sampel St").json()

    assert (body["status"], body["addressChanged"]) == ("matched", True)


def test_unknown_address_returns_404(client):
    response = post_lookup(client, "1 Missing Rd")

    assert (response.status_code, response.json()["code"]) == (404, "address_not_found")


def test_apostrophe_matches_without_entering_the_where_clause(client, upstream):
    upstream.handlers[GEOCODER] = replace_fixture_text("SAMPLE", "O'BRIEN")
    upstream.handlers[WAYNE_PARCELS] = replace_fixture_text("SAMPLE", "O'BRIEN")

    parcel = post_lookup(client).json()["parcel"]

    assert parcel["siteAddress"] == "100 O'Brien St"
    assert upstream.list_parameters(WAYNE_PARCELS)[0]["where"] == "Address LIKE '%100%'"


def test_padded_site_address_without_street_type_matches(client, upstream):
    upstream.handlers[WAYNE_PARCELS] = replace_fixture_text("100 SAMPLE ST", "  100 SAMPLE     ")

    assert post_lookup(client).json()["status"] == "matched"


def test_several_geocoder_matches_become_address_candidates(client):
    body = post_lookup(client, "1 Ambiguous Rd").json()

    assert (body["status"], body["cityId"]) == ("choose_address", None)
    assert body["addressCandidates"] == [
        {
            "matchedAddress": f"1 {direction} Ambiguous Rd, Grosse Pointe Park, MI 48230",
            "cityName": "Grosse Pointe Park",
        }
        for direction in "NS"
    ]


def test_chosen_address_resolves_although_geocoder_repeats_the_list(client):
    candidate = post_lookup(client, "1 Ambiguous Rd").json()["addressCandidates"][1]

    body = post_lookup(client, candidate["matchedAddress"]).json()

    assert body["parcel"]["siteAddress"] == "1 S Ambiguous Rd"


def test_chosen_address_keeps_the_typed_unit(client):
    candidate = post_lookup(client, "1 Ambiguous Rd apt 2").json()["addressCandidates"][1]

    body = post_lookup(client, candidate["matchedAddress"]).json()

    assert body["matchedAddress"] == "1 S Ambiguous Rd Apt 2, Grosse Pointe Park, MI 48230"


def test_matched_address_finds_the_same_unit_again(client, upstream):
    upstream.handlers[WAYNE_PARCELS] = replace_fixture_text("100 MODEL RD", "100 SAMPLE ST B")
    body = post_lookup(client, "100 Sample St Unit B, Grosse Pointe Park").json()

    parcel = post_lookup(client, body["matchedAddress"]).json()["parcel"]

    assert parcel["siteAddress"] == "100 Sample St B"


def test_repeated_geocoder_match_is_not_a_choice(client, upstream):
    upstream.handlers[GEOCODER] = edit_fixture_body(
        lambda body, _: {"result": {"addressMatches": body["result"]["addressMatches"] * 2}}
    )

    assert post_lookup(client).json()["status"] == "matched"


def test_address_without_parcel_offers_candidates_instead_of_the_nearest(client):
    body = post_lookup(client, UNMATCHED_ADDRESS).json()

    assert (body["status"], body["cityId"], body["parcel"]) == ("choose_parcel", "gp-park-mi", None)
    assert len(body["parcelCandidates"]) == MAX_PARCEL_CANDIDATES


def test_address_shared_by_two_lots_offers_candidates(client, upstream):
    upstream.handlers[WAYNE_PARCELS] = replace_fixture_text("100 MODEL RD", "100 SAMPLE ST")

    assert post_lookup(client).json()["status"] == "choose_parcel"


def test_geocoded_intersection_offers_candidates(client, upstream):
    upstream.handlers[GEOCODER] = replace_fixture_text("100 SAMPLE ST", "SAMPLE ST & EXAMPLE AVE")

    assert post_lookup(client).json()["status"] == "choose_parcel"


def test_list_candidates_overrides_a_match(client):
    body = post_lookup(client, listCandidates=True).json()

    assert body["status"] == "choose_parcel"
    assert body["parcelCandidates"][0]["siteAddress"] == "100 Sample St"


@pytest.mark.parametrize("address", [SAMPLE_ADDRESS, UNMATCHED_ADDRESS])
def test_candidate_id_selects_that_lot(client, address):
    candidate = post_lookup(client, address, listCandidates=True).json()["parcelCandidates"][3]

    parcel = post_lookup(client, address, candidateId=candidate["candidateId"]).json()["parcel"]

    assert parcel["siteAddress"] == candidate["siteAddress"]


def test_choosing_the_typed_lot_reverts_the_geocoder_rewrite(client, upstream):
    upstream.handlers[WAYNE_PARCELS] = replace_fixture_text("100 MODEL RD", "100 SAMPEL ST")
    candidates = post_lookup(client, "100 Sampel St").json()["parcelCandidates"]

    body = post_lookup(client, "100 Sampel St", candidateId=candidates[1]["candidateId"]).json()

    assert body["matchedAddress"] == "100 Sampel St, Grosse Pointe Park, MI 48230"


def test_stale_candidate_id_offers_candidates_again(client):
    assert post_lookup(client, candidateId="0" * 16).json()["status"] == "choose_parcel"


def test_layer_with_no_nearby_rows_returns_city_without_parcel(client, upstream):
    upstream.handlers[WAYNE_PARCELS] = respond_with(json=build_query_body([]))

    body = post_lookup(client).json()

    assert (body["status"], body["cityId"]) == ("no_parcel", "gp-park-mi")


def test_layer_that_withholds_shapes_is_an_outage(client, upstream):
    handler = respond_with(json=build_query_body([{"attributes": {}}]))
    upstream.handlers.update({WAYNE_PARCELS: handler, WAYNE_FALLBACK: handler})

    assert post_lookup(client).json()["status"] == "parcel_unavailable"


@pytest.mark.parametrize("address", [SAMPLE_ADDRESS, UNMATCHED_ADDRESS])
def test_lot_and_candidates_come_with_credited_streets(client, address):
    body = post_lookup(client, address).json()

    assert {"Sample St", "Model Rd"} <= {street["name"] for street in body["streets"]}
    assert body["streetCredit"] == "US Census Bureau, TIGER/Line"


def test_lots_with_one_address_differ_in_parcel_id(client, upstream):
    upstream.handlers[WAYNE_PARCELS] = replace_fixture_text("100 MODEL RD", "100 SAMPLE ST")

    first, second, *_ = post_lookup(client).json()["parcelCandidates"]

    assert first["siteAddress"] == second["siteAddress"]
    assert first["parcelId"] != second["parcelId"]


def test_candidate_has_its_area(client):
    candidate = post_lookup(client, listCandidates=True).json()["parcelCandidates"][0]

    assert candidate["areaSquareFeet"] == pytest.approx(7200, abs=5)


def test_match_in_another_state_is_flagged(client):
    body = post_lookup(client, "100 Sample St, Duluth, GA").json()

    assert body["localityDifference"] == {
        "kind": "other_state",
        "typedLocality": "Duluth, GA",
        "municipality": "Duluth",
    }
