import pytest

from fixtures.layers import build_query_body
from tests.support.upstream import (
    FEMA_BUILDINGS,
    GEOCODER,
    SEMCOG_BUILDINGS,
    STREETS,
    WAYNE_FALLBACK,
    WAYNE_PARCELS,
    apply_once,
    apply_to_filtered_queries,
    apply_to_unfiltered_queries,
    edit_fixture_body,
    post_lookup,
    raise_tls_error,
    replace_fixture_text,
    reset_connection,
    respond_with,
    respond_with_arcgis_error,
)

STATE_PLANE_RING = [[13512000, 322000], [13512000, 322120], [13512060, 322120]]

COMMON_FAILURES = {
    "HTML body": respond_with(html="<html>Maintenance</html>"),
    "empty body": respond_with(text=""),
    "empty object": respond_with(json={}),
    "HTTP 403": respond_with(403),
    "HTTP 503": respond_with(503),
    "reset connection": reset_connection,
    "TLS error": raise_tls_error,
}
GEOCODER_FAILURES = {
    **COMMON_FAILURES,
    "HTTP 400": respond_with(400, json={"errors": ["Invalid benchmark"], "status": "400"}),
    "failed place layer": replace_fixture_text('"GEOID":"2635540"', '"status":"Layer error"'),
    "failed county layer": replace_fixture_text('"GEOID":"26163"', '"status":"Layer error"'),
}
LAYER_FAILURES = {
    **COMMON_FAILURES,
    "unknown field": respond_with_arcgis_error(400, "Failed to execute query."),
    "moved layer": respond_with_arcgis_error(400, "Invalid URL"),
    "token required": respond_with_arcgis_error(499, "Token Required"),
    "overload": respond_with_arcgis_error(400, "Unable to perform query."),
    "projected coordinates": respond_with(
        json=build_query_body([{"geometry": {"rings": [STATE_PLANE_RING]}}])
    ),
    "truncated to nothing": respond_with(json={"features": [], "exceededTransferLimit": True}),
}

mark_truncated = edit_fixture_body(lambda body, _: {**body, "exceededTransferLimit": True})


@pytest.mark.parametrize("failure", GEOCODER_FAILURES)
def test_geocoder_failure_is_reported_as_an_outage(client, upstream, failure):
    upstream.handlers[GEOCODER] = GEOCODER_FAILURES[failure]

    response = post_lookup(client)

    assert (response.status_code, response.json()["code"]) == (502, "geocoder_unavailable")


def test_transient_geocoder_failure_is_retried(client, upstream):
    upstream.handlers[GEOCODER] = apply_once(reset_connection)

    assert post_lookup(client).json()["status"] == "matched"


@pytest.mark.parametrize("failure", LAYER_FAILURES)
def test_failed_layer_is_replaced_by_its_fallback(client, upstream, failure):
    expected_body = post_lookup(client).json()
    upstream.handlers[WAYNE_PARCELS] = LAYER_FAILURES[failure]

    assert post_lookup(client).json() == expected_body


@pytest.mark.parametrize("failure", LAYER_FAILURES)
def test_failure_of_every_layer_still_returns_the_city(client, upstream, failure):
    upstream.handlers[WAYNE_PARCELS] = upstream.handlers[WAYNE_FALLBACK] = LAYER_FAILURES[failure]

    body = post_lookup(client).json()

    assert (body["status"], body["city"]["id"]) == ("parcel_unavailable", "gp-park-mi")


@pytest.mark.parametrize(("failure", "attempt_count"), [("overload", 2), ("token required", 1)])
def test_only_transient_layer_failures_are_retried(client, upstream, failure, attempt_count):
    upstream.handlers[WAYNE_PARCELS] = LAYER_FAILURES[failure]

    post_lookup(client)

    queries = upstream.list_parameters(WAYNE_PARCELS)
    assert sum("where" in query for query in queries) == attempt_count


def test_failed_candidate_query_is_reported_as_an_outage(client):
    body = post_lookup(client, "1 Outage Rd", listCandidates=True).json()

    assert body["status"] == "parcel_unavailable"


def test_truncated_address_search_asks_instead_of_matching(client, upstream):
    upstream.handlers[WAYNE_PARCELS] = mark_truncated

    assert post_lookup(client).json()["status"] == "choose_parcel"


@pytest.mark.parametrize("handler", [reset_connection, mark_truncated], ids=["failed", "truncated"])
def test_incomplete_neighbors_leave_all_but_the_front_unknown(client, upstream, handler):
    upstream.handlers[WAYNE_PARCELS] = apply_to_unfiltered_queries(handler)

    parcel = post_lookup(client).json()["parcel"]

    assert sorted(line["role"] for line in parcel["lotLines"]) == ["front", *["unknown"] * 3]
    assert parcel["missingData"] == ["neighbors"]


def test_failed_regional_building_layer_falls_back_to_the_national_one(client, upstream):
    upstream.handlers[SEMCOG_BUILDINGS] = reset_connection

    parcel = post_lookup(client).json()["parcel"]

    assert len(parcel["buildings"]) == 2
    assert parcel["buildingCredit"].startswith("FEMA")


def test_failure_of_every_building_layer_still_returns_the_lot(client, upstream):
    upstream.handlers[SEMCOG_BUILDINGS] = upstream.handlers[FEMA_BUILDINGS] = reset_connection

    parcel = post_lookup(client).json()["parcel"]

    assert (len(parcel["polygon"]), parcel["buildings"], parcel["buildingCredit"]) == (4, [], None)
    assert parcel["missingData"] == ["buildings"]


def test_lot_with_no_building_is_not_missing_data(client):
    assert post_lookup(client, "98 Sample St").json()["parcel"]["missingData"] == []


@pytest.mark.parametrize("handler", [*LAYER_FAILURES.values(), mark_truncated])
def test_street_failure_leaves_the_roles_to_house_numbers(client, upstream, handler):
    upstream.handlers[STREETS] = handler

    body = post_lookup(client).json()

    assert (body["parcel"]["missingData"], body["streets"]) == (["streets"], [])
    assert {line["role"] for line in body["parcel"]["lotLines"]} == {"front", "side_rear"}


def test_street_failure_still_offers_candidates(client, upstream):
    upstream.handlers[STREETS] = reset_connection

    assert post_lookup(client, "150 Sample St").json()["status"] == "choose_parcel"


def test_refused_address_filter_falls_back_to_the_envelope(client, upstream):
    expected_body = post_lookup(client).json()
    refuse_filter = apply_to_filtered_queries(LAYER_FAILURES["unknown field"])
    upstream.handlers[WAYNE_PARCELS] = upstream.handlers[WAYNE_FALLBACK] = refuse_filter

    assert post_lookup(client).json() == expected_body


def test_html_page_is_logged_as_a_firewall(client, upstream, caplog):
    upstream.handlers[GEOCODER] = respond_with(html="\n<html>Request Rejected</html>")

    post_lookup(client)

    assert "HTML page inside HTTP 200: a firewall" in caplog.text
