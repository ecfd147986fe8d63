import pytest

from tests.support.tcp_relay import open_tcp_relay
from tests.support.upstream import post_lookup


@pytest.fixture
def relay(database_url):
    with open_tcp_relay(database_url) as tcp_relay:
        yield tcp_relay


@pytest.mark.parametrize("path", ["/health", "/coverage", "/cities/duluth-mn"])
def test_read_returns_503_while_database_is_down(relay, create_client, path):
    relay.mode = "close"

    response = create_client(database_url=relay.database_url).get(path)

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_lookup_recovers_from_outage_without_restart(relay, create_client):
    client = create_client(database_url=relay.database_url)
    status_codes = []

    for mode in ["forward", "close", "forward"]:
        relay.mode = mode
        status_codes.append(post_lookup(client).status_code)

    assert status_codes == [200, 503, 200]


def test_unresponsive_database_returns_503_then_recovers(relay, create_client):
    client = create_client(database_url=relay.database_url, database_timeout_seconds=1.5)
    status_codes = []

    for mode in ["forward", "discard", "forward"]:
        relay.mode = mode
        status_codes.append(client.get("/health").status_code)

    assert status_codes == [200, 503, 200]
