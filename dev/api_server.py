"""The API's development entry point: the production app, with sample addresses added."""

from pathlib import Path
from typing import Annotated

import typer

from cornerpost.app import create_app
from cornerpost.coverage.data_files import read_coverage_data
from cornerpost.serving import run_server
from cornerpost.settings import Settings
from cornerpost.setup_errors import exit_on_setup_error
from cornerpost.upstream.client import create_live_transport
from fixtures.neighborhood import read_parcel_directory
from fixtures.samples import SAMPLE_DESCRIPTIONS
from fixtures.transport import FixtureTransport

LOOPBACK_ORIGIN_REGEX = r"https?://(localhost|127\.0\.0\.1)(:\d+)?"
LOOKUPS_PER_MINUTE = 6000


def print_samples() -> None:
    column_width = max(map(len, SAMPLE_DESCRIPTIONS))
    for address, description in SAMPLE_DESCRIPTIONS.items():
        typer.echo(f"{address:{column_width}}  {description}")


@exit_on_setup_error()
def main(
    port: int = 8000,
    offline: Annotated[bool, typer.Option(help="Bind to loopback; use no live service.")] = False,
    list_samples: Annotated[bool, typer.Option(help="Print the sample addresses.")] = False,
    parcel_directory: Annotated[
        Path | None,
        typer.Option(
            envvar="PARCEL_DIRECTORY",
            help="Also serve the GeoJSON files here, in the covered city that is typed.",
        ),
    ] = None,
) -> None:
    if parcel_directory and not (parcel_directory / "parcels.geojson").is_file():
        raise typer.BadParameter(f"{parcel_directory} has no parcels.geojson")
    if list_samples:
        print_samples()
        return
    settings = Settings(
        cors_origin_regex=LOOPBACK_ORIGIN_REGEX, lookups_per_minute=LOOKUPS_PER_MINUTE
    )
    transport = FixtureTransport(
        read_coverage_data(),
        None if offline else create_live_transport(),
        read_parcel_directory(parcel_directory) if parcel_directory else None,
    )
    # A phone connects over the local network.
    host = "127.0.0.1" if offline else "0.0.0.0"
    run_server(lambda: create_app(settings, transport), host, port)


if __name__ == "__main__":
    typer.run(main)
