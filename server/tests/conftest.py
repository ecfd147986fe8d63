from contextlib import ExitStack

import hypothesis
import pytest
from fastapi.testclient import TestClient

from cornerpost.app import create_app
from cornerpost.coverage.data_files import read_coverage_data
from cornerpost.coverage.loader import load_coverage_data
from cornerpost.settings import Settings
from cornerpost.upstream import client as upstream_client
from tests.support.database import create_test_database
from tests.support.upstream import ScriptedTransport

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session", autouse=True)
def disable_retry_delay():
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(upstream_client, "RETRY_DELAY_SECONDS", 0)
        yield


@pytest.fixture(scope="session")
def coverage_data():
    return read_coverage_data()


@pytest.fixture(scope="session")
def database_url(coverage_data):
    with create_test_database() as url:
        load_coverage_data(url, coverage_data)
        yield url


@pytest.fixture(scope="session")
def shared_upstream(coverage_data):
    return ScriptedTransport(coverage_data)


@pytest.fixture
def upstream(shared_upstream):
    shared_upstream.reset()
    return shared_upstream


@pytest.fixture(scope="session")
def shared_client(database_url, shared_upstream):
    settings = Settings(database_url=database_url, lookups_per_minute=100_000)
    with TestClient(create_app(settings, shared_upstream)) as test_client:
        yield test_client


@pytest.fixture
def client(shared_client, upstream):
    return shared_client


@pytest.fixture
def create_client(database_url, upstream):
    """Start a separate app with the given settings."""
    with ExitStack() as exit_stack:

        def start_app(**overrides):
            settings = Settings(**{"database_url": database_url, **overrides})
            return exit_stack.enter_context(TestClient(create_app(settings, upstream)))

        yield start_app
