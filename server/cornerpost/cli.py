"""The commands of `python -m cornerpost`."""

import asyncio
import json
from functools import partial

import httpx2
import typer

from cornerpost import probe
from cornerpost.app import create_app
from cornerpost.coverage.data_files import read_coverage_data
from cornerpost.coverage.loader import load_coverage_data
from cornerpost.serving import run_server
from cornerpost.settings import Settings
from cornerpost.setup_errors import exit_on_setup_error
from cornerpost.upstream.client import create_live_transport

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@cli.command()
@exit_on_setup_error()
def serve(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the API, with the live geocoder and map layers."""
    Settings()  # Fails here once, instead of in every worker.
    run_server("cornerpost.app:create_production_app", host, port, workers)


@cli.command()
@exit_on_setup_error()
def load_data() -> None:
    """Validate server/data and replace the database's contents with it."""
    data = read_coverage_data()
    load_coverage_data(Settings().database_url, data)
    typer.echo(f"Loaded {len(data.cities)} cities and {len(data.sources)} data sources.")


@cli.command()
def export_openapi() -> None:
    """Print the OpenAPI document."""
    # The app is never started, so it uses neither the database nor the transport.
    app = create_app(Settings(database_url="postgresql://"), httpx2.AsyncBaseTransport())
    typer.echo(json.dumps(app.openapi(), indent=2))


@cli.command()
@exit_on_setup_error()
def probe_sources() -> None:
    """Request the geocoder, every layer and every link, and print the broken ones."""
    report_progress = partial(typer.echo, err=True)
    failures = asyncio.run(
        probe.probe_sources(read_coverage_data(), create_live_transport(), report_progress)
    )
    for failure in failures:
        typer.echo(failure)
    typer.echo(f"{len(failures)} broken.")
    if failures:
        raise typer.Exit(1)
