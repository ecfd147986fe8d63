import json

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.upstream import GEOCODER, SAMPLE_ADDRESS, post_lookup


def post_body(client, content):
    return client.post("/lookup", content=content, headers={"Content-Type": "application/json"})


def pad_body(byte_count):
    return json.dumps({"address": SAMPLE_ADDRESS}).ljust(byte_count).encode()


def test_body_of_4096_bytes_is_accepted(client):
    assert post_body(client, pad_body(4096)).json()["status"] == "matched"


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_over_4096_bytes_is_refused(client, is_chunked):
    body = pad_body(4097)

    response = post_body(client, iter([body]) if is_chunked else body)

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")
    assert "4 KB" in response.json()["message"]


def test_address_of_100_characters_after_trimming_reaches_geocoder(client, upstream):
    address = "7 " + "A" * 98

    post_lookup(client, f"   {address} \n")

    assert upstream.list_parameters(GEOCODER)[0]["address"] == address


def test_address_over_100_characters_is_refused_before_geocoding(client, upstream):
    response = post_lookup(client, "7 " + "A" * 99)

    assert response.status_code == 422
    assert response.json()["message"] == "An address can be at most 100 characters long."
    assert upstream.requests == []


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        ('{"address": " \\n "}', "Enter a street address."),
        ("{}", "address: Field required."),
        ('{"address": 12}', "address: Input should be a valid string."),
        ('{"address": "1 A St", "12 Oak St": 1}', "The request has an unknown field."),
        ('["12 Oak St"]', "The request body must be a JSON object, sent as application/json."),
        (
            '{"address": "12 Oak',
            "The request body must be a JSON object, sent as application/json.",
        ),
    ],
)
def test_invalid_body_names_its_cause(client, body, expected_message):
    response = post_body(client, body)

    assert response.status_code == 422
    assert response.json() == {"code": "invalid_request", "message": expected_message}


@pytest.mark.parametrize(
    "body",
    [b'{"address": "\xff"}', b"[" * 4000],
    ids=["invalid UTF-8", "deep nesting"],
)
def test_undecodable_body_is_an_invalid_request(client, body):
    response = post_body(client, body)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_lone_surrogate_in_address_is_ignored(client):
    response = post_body(client, json.dumps({"address": SAMPLE_ADDRESS + "\ud800"}))

    assert response.json()["status"] == "matched"


@pytest.mark.parametrize(("path", "status_code"), [("/unknown", 404), ("/lookup", 405)])
def test_routing_error_has_the_standard_shape(client, path, status_code):
    response = client.get(path)

    assert (response.status_code, set(response.json())) == (status_code, {"code", "message"})


@settings(max_examples=50)
@given(prefix=st.sampled_from(["", "100 Sample St, Duluth "]), text=st.text(max_size=60))
def test_arbitrary_address_never_causes_server_error(shared_client, shared_upstream, prefix, text):
    shared_upstream.reset()

    assert post_lookup(shared_client, prefix + text).status_code in {200, 404, 422}


def test_cross_origin_access_is_off_by_default(client):
    response = client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "access-control-allow-origin" not in response.headers


def test_configured_origin_can_read_error_responses(create_client):
    client = create_client(cors_origin_regex=r"http://localhost:\d+")

    response = client.get("/cities/unknown", headers={"Origin": "http://localhost:8081"})

    assert response.headers["access-control-allow-origin"] == "http://localhost:8081"
