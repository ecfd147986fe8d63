import json

import httpx2
import pytest
from hypothesis import given, settings

from tests.support.strategies import draw_corruption
from tests.support.upstream import GEOCODER, SEMCOG_BUILDINGS, STREETS, WAYNE_PARCELS, post_lookup


@pytest.mark.parametrize(
    ("url_part", "expected_status_codes"),
    [
        (GEOCODER, {200, 404, 502}),
        (WAYNE_PARCELS, {200}),
        (SEMCOG_BUILDINGS, {200}),
        (STREETS, {200}),
    ],
)
@settings(max_examples=50)
@given(corrupt_document=draw_corruption())
def test_corrupt_upstream_body_never_causes_internal_error(
    shared_client, shared_upstream, url_part, expected_status_codes, corrupt_document
):
    async def respond_with_corrupt_body(request, call_fixture):
        body = corrupt_document((await call_fixture()).json())
        return httpx2.Response(200, text=json.dumps(body))

    shared_upstream.reset()
    shared_upstream.handlers[url_part] = respond_with_corrupt_body

    assert post_lookup(shared_client).status_code in expected_status_codes
