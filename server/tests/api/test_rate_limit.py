from unittest.mock import Mock

import pytest
import uvicorn
from fastapi.testclient import TestClient

from cornerpost.api.errors import RateLimitedError
from cornerpost.api.rate_limit import RateLimiter, get_client_key
from cornerpost.app import create_app
from cornerpost.settings import Settings
from tests.support.upstream import post_lookup

PROXY_HOST = "192.0.2.1"
CLIENT_HOST = "198.51.100.1"
OTHER_CLIENT_HOST = "198.51.100.2"


def test_61st_lookup_in_a_minute_is_refused(create_client):
    client = create_client()

    responses = [post_lookup(client, "1 Missing Rd") for _ in range(61)]

    assert [response.status_code for response in responses] == [404] * 60 + [429]


def test_refusal_states_the_limit_and_the_retry_time(create_client):
    client = create_client(lookups_per_minute=2)

    *_, refused = [post_lookup(client, "1 Missing Rd") for _ in range(3)]

    assert refused.json()["code"] == "rate_limited"
    assert "2 lookups a minute" in refused.json()["message"]
    assert 1 <= int(refused.headers["Retry-After"]) <= 60


def test_window_slides_past_the_oldest_lookup_only():
    get_time = Mock()
    limiter = RateLimiter(2, get_time)
    for timestamp in (0, 30, 60):
        get_time.return_value = timestamp
        limiter.record_lookup(CLIENT_HOST)

    with pytest.raises(RateLimitedError) as raised:
        limiter.record_lookup(CLIENT_HOST)

    assert raised.value.headers == {"Retry-After": "30"}


@pytest.mark.parametrize(
    ("client_host", "expected_key"),
    [
        (CLIENT_HOST, CLIENT_HOST),
        (f"::ffff:{CLIENT_HOST}", CLIENT_HOST),
        ("2001:db8:0:1:aaaa::7", "2001:db8:0:1::/64"),
    ],
)
def test_client_key_identifies_one_device(client_host, expected_key):
    assert get_client_key(client_host) == expected_key


@pytest.mark.parametrize(
    ("peer_host", "second_forwarded_for", "expected_status_code"),
    [
        pytest.param(PROXY_HOST, OTHER_CLIENT_HOST, 404, id="another client behind the proxy"),
        pytest.param(PROXY_HOST, CLIENT_HOST, 429, id="the same client behind the proxy"),
        pytest.param(PROXY_HOST, f"{OTHER_CLIENT_HOST}, {CLIENT_HOST}", 429, id="client's prefix"),
        pytest.param(CLIENT_HOST, OTHER_CLIENT_HOST, 429, id="header from an untrusted peer"),
    ],
)
def test_limit_applies_to_the_client_behind_a_trusted_proxy(
    monkeypatch, database_url, upstream, peer_host, second_forwarded_for, expected_status_code
):
    monkeypatch.setenv("FORWARDED_ALLOW_IPS", PROXY_HOST)
    app = create_app(Settings(database_url=database_url, lookups_per_minute=1), upstream)
    config = uvicorn.Config(app, log_config=None)
    config.load()

    with TestClient(config.loaded_app, client=(peer_host, 50000)) as client:
        for forwarded_for in (CLIENT_HOST, second_forwarded_for):
            client.headers["X-Forwarded-For"] = forwarded_for
            response = post_lookup(client, "1 Missing Rd")

    assert response.status_code == expected_status_code
