from dataclasses import replace

import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine, inspect
from sqlalchemy.exc import IntegrityError

from cornerpost.coverage.loader import create_row, create_rule_rows, load_coverage_data
from cornerpost.coverage.models import FormTemplateRow
from cornerpost.coverage.schemas import FormTemplate
from tests.support.database import run_alembic
from tests.support.upstream import post_lookup


@pytest.fixture
def writable_database_url(database_url, coverage_data):
    yield database_url
    run_alembic(database_url, command.upgrade, "head")
    load_coverage_data(database_url, coverage_data)


def read_responses(client):
    return [client.get(path).json() for path in ("/coverage", "/cities/gp-woods-mi")]


def test_migrations_match_the_models(database_url):
    assert "No new upgrade operations" in run_alembic(database_url, command.check)


def test_downgrade_removes_every_table(writable_database_url):
    run_alembic(writable_database_url, command.downgrade, "base")

    engine = create_engine(writable_database_url, poolclass=NullPool)
    assert inspect(engine).get_table_names() == ["alembic_version"]


def test_second_load_changes_nothing(client, database_url, coverage_data):
    expected_responses = read_responses(client)

    load_coverage_data(database_url, coverage_data)

    assert read_responses(client) == expected_responses


def test_running_server_drops_a_removed_city(client, writable_database_url, coverage_data):
    removed_city, *other_cities = coverage_data.cities

    load_coverage_data(writable_database_url, replace(coverage_data, cities=other_cities))

    assert client.get(f"/cities/{removed_city.id}").status_code == 404


def test_failed_load_keeps_the_previous_rows(client, database_url, coverage_data):
    expected_responses = read_responses(client)

    with pytest.raises(IntegrityError):
        load_coverage_data(database_url, replace(coverage_data, form_templates=[]))

    assert read_responses(client) == expected_responses


def test_rule_ids_survive_removal_of_another_kind_of_rule(coverage_data):
    city = next(city for city in coverage_data.cities if city.id == "duluth-mn")
    edited_city = city.model_copy(update={"rules": city.rules[1:]})

    edited_ids = [row.id for row in create_rule_rows(edited_city)]

    assert edited_ids == [row.id for row in create_rule_rows(city)][1:]


def test_field_without_a_column_is_an_error():
    class ExtendedTemplate(FormTemplate):
        subtitle: str

    template = ExtendedTemplate(id="a", title="A", blocks=[], subtitle="B")

    with pytest.raises(TypeError, match="subtitle"):
        create_row(FormTemplateRow, template)


def test_every_city_is_served_as_its_file_defines_it(client, coverage_data):
    for city in coverage_data.cities:
        body = client.get(f"/cities/{city.id}").json()
        for rule in body["rules"]:
            del rule["id"]
        del body["formTemplate"]

        assert body == city.model_dump(by_alias=True, exclude={"place_geoid", "county_geoids"})


def test_upgrade_serves_no_rule_without_its_clauses(client, writable_database_url):
    run_alembic(writable_database_url, command.downgrade, "0001")
    run_alembic(writable_database_url, command.upgrade, "head")

    assert client.get("/cities/duluth-mn").status_code == 503


def test_unloaded_database_is_an_outage_not_missing_coverage(client, writable_database_url):
    run_alembic(writable_database_url, command.downgrade, "base")
    run_alembic(writable_database_url, command.upgrade, "head")

    assert (post_lookup(client).status_code, client.get("/health").status_code) == (503, 503)
