import pytest
from typer.testing import CliRunner

from cornerpost import cli, probe
from fixtures.geocoder import build_city_match, build_geocoder_body
from tests.support.upstream import (
    GEOCODER,
    WAYNE_FALLBACK,
    WAYNE_PARCELS,
    block_forever,
    replace_fixture_text,
    respond_with,
    respond_with_arcgis_error,
)


@pytest.fixture
def run_probe(monkeypatch, upstream, coverage_data):
    """Run the command against fixtures in which everything but `handlers` works."""
    monkeypatch.setattr(cli, "create_live_transport", lambda: upstream)
    match = build_city_match("100 SAMPLE ST", coverage_data.cities[0])
    working_handlers = {
        GEOCODER: respond_with(json=build_geocoder_body([match])),
        "/query": lambda request, call_fixture: call_fixture(),
        "http": respond_with(html="<p>Fences</p>"),
    }

    def run_command(handlers):
        # The first matching key wins, so the keys of `handlers` come first.
        upstream.handlers = handlers | working_handlers | handlers
        return CliRunner().invoke(cli.cli, ["probe-sources"])

    return run_command


def test_working_sources_exit_with_zero(run_probe):
    result = run_probe({})

    assert (result.exit_code, result.stdout) == (0, "0 broken.\n")


def test_progress_counts_every_check(run_probe):
    lines = run_probe({}).stderr.splitlines()

    assert lines[-1].startswith(f"[{len(lines)}/{len(lines)}] ok")


def test_every_layer_and_rule_link_is_requested(run_probe, upstream, coverage_data):
    urls = {layer.url for source in coverage_data.sources for layer in source.layers}
    urls |= {rule.code_section_url for city in coverage_data.cities for rule in city.rules}

    run_probe({})

    assert [url for url in urls if not upstream.list_parameters(url)] == []


@pytest.mark.parametrize(
    ("url_part", "handler", "expected_prefix"),
    [
        (GEOCODER, respond_with(json=build_geocoder_body([])), "geocoder: no match"),
        (WAYNE_FALLBACK, respond_with_arcgis_error(499, ""), "wayne-mi layer: ArcGIS error 499"),
        (WAYNE_PARCELS, replace_fixture_text('"Address"', '"Other"'), "wayne-mi layer: none of"),
        ("MapServer/8/", replace_fixture_text("Polyline", "Point"), "census-streets layer: geom"),
        ("duluthmn.gov/csi", respond_with(404), "duluth-mn link: HTTP 404: https://duluthmn.gov"),
    ],
)
def test_broken_source_is_printed_with_its_cause(run_probe, url_part, handler, expected_prefix):
    result = run_probe({url_part: handler})

    failure, summary = result.stdout.splitlines()
    assert failure.startswith(expected_prefix)
    assert (result.exit_code, summary) == (1, "1 broken.")


def test_unresponsive_source_is_broken(run_probe, monkeypatch):
    monkeypatch.setattr(probe, "CHECK_TIMEOUT_SECONDS", 0.05)

    assert "geocoder: no response within" in run_probe({GEOCODER: block_forever}).stdout
