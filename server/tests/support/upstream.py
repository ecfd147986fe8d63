"""Scripted upstream behavior. A handler takes a request and a function that calls the fixture."""

import asyncio
import ssl
from functools import partial

import httpx2

from fixtures.layers import build_error_body
from fixtures.transport import FixtureTransport, get_endpoint

# Substrings that identify an upstream URL.
GEOCODER = "geocoding.geo.census.gov"
WAYNE_PARCELS = "Parcels_AssessmentData"
WAYNE_FALLBACK = "Wayne_County_Parcels"
SEMCOG_BUILDINGS = "gis.semcog.org"
STREETS = "tigerweb.geo.census.gov"
FEMA_BUILDINGS = "USA_Structures_View"

SAMPLE_ADDRESS = "100 Sample St, Grosse Pointe Park, MI"


class ScriptedTransport(FixtureTransport):
    def __init__(self, coverage_data):
        super().__init__(coverage_data)
        self.reset()

    def reset(self):
        self.requests = []
        self.handlers = {}

    def list_parameters(self, url_part):
        return [request.url.params for request in self.requests if url_part in str(request.url)]

    async def handle_async_request(self, request):
        self.requests.append(request)
        for url_part, handler in self.handlers.items():
            if url_part in get_endpoint(request):
                return await handler(request, partial(super().handle_async_request, request))
        return await super().handle_async_request(request)


def post_lookup(client, address=SAMPLE_ADDRESS, **fields):
    return client.post("/lookup", json={"address": address, **fields})


def respond_with(status_code=200, **response_arguments):
    async def handle_request(request, call_fixture):
        return httpx2.Response(status_code, **response_arguments)

    return handle_request


def respond_with_arcgis_error(code, message):
    return respond_with(json=build_error_body(code, message))


def edit_fixture_body(edit_body):
    """Respond with `edit_body(body, query_parameters)`, where `body` is the fixture's JSON."""

    async def handle_request(request, call_fixture):
        body = (await call_fixture()).json()
        return httpx2.Response(200, json=edit_body(body, request.url.params))

    return handle_request


def replace_fixture_text(old_text, new_text):
    async def handle_request(request, call_fixture):
        return httpx2.Response(200, text=(await call_fixture()).text.replace(old_text, new_text))

    return handle_request


def apply_once(handler):
    pending_handlers = [handler]

    async def handle_request(request, call_fixture):
        if pending_handlers:
            return await pending_handlers.pop()(request, call_fixture)
        return await call_fixture()

    return handle_request


def apply_to_filtered_queries(handler):
    async def handle_request(request, call_fixture):
        if "where" in request.url.params:
            return await handler(request, call_fixture)
        return await call_fixture()

    return handle_request


def apply_to_unfiltered_queries(handler):
    async def handle_request(request, call_fixture):
        if "where" in request.url.params:
            return await call_fixture()
        return await handler(request, call_fixture)

    return handle_request


async def reset_connection(request, call_fixture):
    raise httpx2.ReadError(f"Connection reset while reading {request.url}")


async def raise_tls_error(request, call_fixture):
    raise ssl.SSLError("decryption failed or bad record mac")


async def block_forever(request, call_fixture):
    await asyncio.Event().wait()
