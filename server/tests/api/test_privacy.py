import logging
import re

import httpx2
import pytest
from sqlalchemy import Engine, event

from fixtures.layers import build_error_body
from tests.support.upstream import (
    GEOCODER,
    SEMCOG_BUILDINGS,
    STREETS,
    WAYNE_PARCELS,
    post_lookup,
    reset_connection,
)

# The street of the sample address, and the leading digits of its coordinates.
PRIVATE_DATA = re.compile(r"sample|42\.37|82\.92", re.IGNORECASE)


async def echo_in_html(request, call_fixture):
    return httpx2.Response(200, html=f"<p>Rejected {request.url}</p>")


async def echo_in_http_error(request, call_fixture):
    return httpx2.Response(500, text=str(request.url))


async def echo_in_error_body(request, call_fixture):
    return httpx2.Response(200, json=build_error_body(400, str(request.url)))


async def raise_unexpected_error(request, call_fixture):
    raise RuntimeError(str(request.url)) from ValueError(str(request.url))


@pytest.fixture(autouse=True)
def capture_all_levels(caplog):
    caplog.set_level(logging.DEBUG)


def test_successful_lookup_logs_nothing(client, caplog):
    assert post_lookup(client).json()["status"] == "matched"
    assert caplog.text == ""


@pytest.mark.parametrize("url_part", [GEOCODER, WAYNE_PARCELS, SEMCOG_BUILDINGS, STREETS])
@pytest.mark.parametrize(
    "handler",
    [
        echo_in_html,
        echo_in_http_error,
        echo_in_error_body,
        reset_connection,
        raise_unexpected_error,
    ],
)
def test_failure_is_logged_without_address_or_coordinate(
    client, upstream, caplog, url_part, handler
):
    upstream.handlers[url_part] = handler

    post_lookup(client)

    assert caplog.records
    assert not PRIVATE_DATA.search(caplog.text)


def test_unexpected_error_returns_500(client, upstream):
    upstream.handlers[GEOCODER] = raise_unexpected_error

    response = post_lookup(client)

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


def test_unexpected_error_is_logged_with_its_type_and_stack(client, upstream, caplog):
    upstream.handlers[GEOCODER] = raise_unexpected_error

    post_lookup(client)

    assert "RuntimeError" in caplog.text
    assert "in raise_unexpected_error" in caplog.text


def test_lookup_sends_the_database_only_reads_without_address_or_coordinate(client):
    statements = []

    def record_statement(connection, cursor, statement, parameters, context, is_many):
        statements.append(f"{statement} {parameters}")

    event.listen(Engine, "before_cursor_execute", record_statement)
    post_lookup(client)
    event.remove(Engine, "before_cursor_execute", record_statement)

    assert {statement.split()[0] for statement in statements} == {"SELECT"}
    assert not PRIVATE_DATA.search(" ".join(statements))
