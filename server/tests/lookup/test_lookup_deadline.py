"""An upstream request here blocks forever, so any response proves that a deadline applied."""

import asyncio
import math

import pytest

from cornerpost.lookup import parcel_search, surroundings_search
from cornerpost.lookup.parcel_resolution import compute_extras_deadline
from tests.support.upstream import (
    FEMA_BUILDINGS,
    GEOCODER,
    SAMPLE_ADDRESS,
    SEMCOG_BUILDINGS,
    STREETS,
    WAYNE_FALLBACK,
    WAYNE_PARCELS,
    apply_to_filtered_queries,
    apply_to_unfiltered_queries,
    block_forever,
    post_lookup,
)


@pytest.fixture
def create_client(create_client):
    """Load the coverage snapshot first, so that a slow database uses none of a short deadline."""

    def start_ready_app(**settings):
        client = create_client(**settings)
        client.get("/health")
        return client

    return start_ready_app


def test_unresponsive_geocoder_returns_504(create_client):
    response = post_lookup(create_client(lookup_deadline_seconds=0.15), "1 Delayed Rd")

    assert (response.status_code, response.json()["code"]) == (504, "lookup_timeout")


def test_unresponsive_parcel_layers_still_return_the_city(create_client, upstream):
    upstream.handlers[WAYNE_PARCELS] = upstream.handlers[WAYNE_FALLBACK] = block_forever

    body = post_lookup(create_client(lookup_deadline_seconds=1.5)).json()

    assert (body["status"], body["cityId"]) == ("parcel_unavailable", "gp-park-mi")


def test_unresponsive_layer_leaves_time_for_its_fallback(create_client, upstream):
    upstream.handlers[WAYNE_PARCELS] = block_forever

    assert post_lookup(create_client(lookup_deadline_seconds=2)).json()["status"] == "matched"


@pytest.mark.parametrize(
    "settings",
    [
        {"extras_timeout_seconds": 0.05, "lookup_deadline_seconds": 600},
        {"extras_timeout_seconds": 600, "lookup_deadline_seconds": 1.5},
    ],
    ids=["extras timeout", "lookup deadline"],
)
def test_unresponsive_extras_still_return_the_lot(create_client, upstream, settings):
    upstream.handlers[WAYNE_PARCELS] = apply_to_unfiltered_queries(block_forever)
    upstream.handlers[SEMCOG_BUILDINGS] = upstream.handlers[FEMA_BUILDINGS] = block_forever
    upstream.handlers[STREETS] = block_forever

    parcel = post_lookup(create_client(**settings)).json()["parcel"]

    assert (len(parcel["polygon"]), parcel["neighbors"], parcel["buildings"]) == (4, [], [])
    assert parcel["missingData"] == ["neighbors", "buildings", "streets"]


@pytest.mark.parametrize(("now", "expected_deadline"), [(1, 7.4), (8, 8.8)])
def test_extras_end_before_the_lookup_deadline(now, expected_deadline):
    assert compute_extras_deadline(now, 9, math.inf) == pytest.approx(expected_deadline)


def test_unresponsive_address_filter_leaves_the_envelope_query(client, upstream, monkeypatch):
    monkeypatch.setattr(parcel_search, "FILTER_HEDGE_DELAY_SECONDS", 0.01)
    block_filter = apply_to_filtered_queries(block_forever)
    upstream.handlers[WAYNE_PARCELS] = upstream.handlers[WAYNE_FALLBACK] = block_filter

    assert post_lookup(client).json()["status"] == "matched"


def test_layer_with_a_slow_filter_is_queried_by_envelope_alone(client, upstream):
    body = post_lookup(client, "100 Sample St, Orlando, FL").json()

    assert body["status"] == "matched"
    assert not any("where" in query for query in upstream.list_parameters("Florida_Statewide"))


def test_unresponsive_building_layer_leaves_its_alternative(client, upstream, monkeypatch):
    monkeypatch.setattr(surroundings_search, "BUILDING_PREFERENCE_SECONDS", 0.01)
    upstream.handlers[SEMCOG_BUILDINGS] = block_forever

    assert post_lookup(client).json()["parcel"]["buildingCredit"].startswith("FEMA")


def test_regional_building_layer_is_preferred_although_it_answers_last(client, upstream):
    has_national_response = asyncio.Event()

    async def respond_first(request, call_fixture):
        has_national_response.set()
        return await call_fixture()

    async def respond_last(request, call_fixture):
        await has_national_response.wait()
        await asyncio.sleep(0.02)
        return await call_fixture()

    upstream.handlers.update({FEMA_BUILDINGS: respond_first, SEMCOG_BUILDINGS: respond_last})

    assert "SEMCOG" in post_lookup(client).json()["parcel"]["buildingCredit"]


class RoundTripCounter:
    """Measures the longest chain of requests in which each starts after the previous one ends."""

    def __init__(self):
        self.round_trip_count = 0

    async def __call__(self, request, call_fixture):
        depth = self.round_trip_count + 1
        await asyncio.sleep(0.02)
        self.round_trip_count = max(self.round_trip_count, depth)
        return await call_fixture()


def count_round_trips(client, upstream, address, **fields):
    counter = upstream.handlers[GEOCODER] = upstream.handlers["/query"] = RoundTripCounter()
    post_lookup(client, address, **fields)
    return counter.round_trip_count


@pytest.mark.parametrize("address", [SAMPLE_ADDRESS, "150 Sample St"])
def test_lookup_takes_three_sequential_round_trips(client, upstream, address):
    assert count_round_trips(client, upstream, address) == 3


def test_choosing_a_candidate_takes_three_sequential_round_trips(client, upstream):
    candidates = post_lookup(client, listCandidates=True).json()["parcelCandidates"]
    candidate_id = candidates[1]["candidateId"]

    assert count_round_trips(client, upstream, SAMPLE_ADDRESS, candidateId=candidate_id) == 3
