"""Checks that the geocoder, every map layer and every link in the data files still answer."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from dataclasses import dataclass
from functools import partial

import httpx2

from cornerpost.coverage.data_files import CoverageData
from cornerpost.coverage.file_schemas import CityCenter, SourceDefinition
from cornerpost.lookup.lots import compute_point_envelope
from cornerpost.upstream.arcgis import Layer, query_layer, query_streets
from cornerpost.upstream.census import GEOCODER_URL, geocode_address
from cornerpost.upstream.client import UpstreamError, create_http_client, open_response

CONCURRENT_CHECK_COUNT = 6
CHECK_TIMEOUT_SECONDS = 30
QUERY_RADIUS_METERS = 150
CENSUS_BUREAU_ADDRESS = "4600 Silver Hill Rd, 20233"


@dataclass(frozen=True)
class Check:
    label: str
    url: str
    # Raises UpstreamError if `url` is broken.
    run: Callable[[httpx2.AsyncClient], Awaitable[object]]


async def check_geocoder(client: httpx2.AsyncClient) -> None:
    if not await geocode_address(client, CENSUS_BUREAU_ADDRESS):
        raise UpstreamError("no match for the Census Bureau's own address")


async def check_layer(client: httpx2.AsyncClient, layer: Layer, center: CityCenter) -> None:
    """Send the queries that a lookup sends. `center` can lie in water, with no rows."""
    envelope = compute_point_envelope(center.lat, center.lon, QUERY_RADIUS_METERS)
    if layer.street_name_field:
        streets = (await query_streets(client, layer, envelope)).records
        if len(streets) > 10 and not any(street.name for street in streets):
            raise UpstreamError(f"none of {len(streets)} rows has a street name")
        return
    records = (await query_layer(client, layer, envelope)).records
    if layer.site_address_fields:
        if not layer.is_address_filter_slow:
            await query_layer(client, layer, envelope, house_number=1)
        if len(records) > 10 and not any(record.site_address for record in records):
            raise UpstreamError(f"none of {len(records)} rows has a site address")


async def check_link(client: httpx2.AsyncClient, url: str) -> None:
    async with open_response(client, url):
        pass


def choose_query_center(data: CoverageData, source: SourceDefinition) -> CityCenter:
    """Return the center of the city with the largest share of its counties in `source`."""
    source_geoids = set(source.county_geoids)
    return max(
        data.cities,
        key=lambda city: len(source_geoids & set(city.county_geoids)) / len(city.county_geoids),
    ).center


def list_links(data: CoverageData) -> Iterator[tuple[str, str]]:
    """Yield the id of a data file and a URL in it, for every link that the app can open."""
    for city in data.cities:
        urls = [city.code_url, city.permit_office.url]
        urls += [rule.code_section_url for rule in city.rules]
        urls += [city.city_form.page_url] if city.city_form else []
        yield from ((city.id, url) for url in urls if url)
    for source in data.sources:
        yield from ((source.id, url) for url in (source.url, source.terms_url) if url)


def list_checks(data: CoverageData) -> Iterator[Check]:
    yield Check("geocoder", GEOCODER_URL, check_geocoder)
    for source in data.sources:
        center = choose_query_center(data, source)
        for layer in source.layers:
            run = partial(check_layer, layer=layer, center=center)
            yield Check(f"{source.id} layer", layer.url, run)
    for file_id, url in dict.fromkeys(list_links(data)):
        yield Check(f"{file_id} link", url, partial(check_link, url=url))


async def probe_sources(
    data: CoverageData,
    transport: httpx2.AsyncBaseTransport,
    report_progress: Callable[[str], None],
) -> list[str]:
    """Run every check, calling `report_progress` after each. Return one line per failure."""
    checks = list(list_checks(data))
    semaphore = asyncio.Semaphore(CONCURRENT_CHECK_COUNT)

    async def run_check(client: httpx2.AsyncClient, check: Check) -> tuple[Check, str | None]:
        try:
            async with semaphore, asyncio.timeout(CHECK_TIMEOUT_SECONDS):
                await check.run(client)
        except UpstreamError as error:
            return check, str(error)
        except TimeoutError:
            return check, f"no response within {CHECK_TIMEOUT_SECONDS} s"
        return check, None

    failures = []
    async with create_http_client(transport) as client:
        results = asyncio.as_completed([run_check(client, check) for check in checks])
        for completed_count, result in enumerate(results, start=1):
            check, reason = await result
            status = "BROKEN" if reason else "ok"
            report_progress(f"[{completed_count}/{len(checks)}] {status} {check.label}")
            if reason:
                failures.append(f"{check.label}: {reason}: {check.url}")
    return sorted(failures)
