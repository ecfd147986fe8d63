from unittest.mock import Mock

import pytest
import uvicorn
from sqlalchemy import make_url
from typer.testing import CliRunner
from uvicorn.importer import import_from_string

from cornerpost.cli import cli
from tests.support.database import SERVER_DIRECTORY


def run_command(*arguments, database_url=None):
    return CliRunner().invoke(cli, arguments, env={"DATABASE_URL": database_url})


def test_committed_openapi_file_is_current():
    expected_document = (SERVER_DIRECTORY / "openapi.json").read_text()

    assert run_command("export-openapi").stdout == expected_document


@pytest.mark.parametrize("scheme", ["postgres", "postgresql"])
def test_load_data_accepts_either_url_scheme(database_url, coverage_data, scheme):
    url = database_url.replace("postgresql+psycopg", scheme)

    result = run_command("load-data", database_url=url)

    assert result.stdout.startswith(f"Loaded {len(coverage_data.cities)} cities")


@pytest.mark.parametrize("database_url", [None, "mysql://user:secret@database.test/cornerpost"])
def test_invalid_database_url_is_one_line_without_the_password(database_url):
    result = run_command("load-data", database_url=database_url)

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert line.startswith("Environment variable DATABASE_URL")
    assert "secret" not in line


@pytest.mark.parametrize(
    ("url_overrides", "expected_text"),
    [
        ({"database": "cornerpost_absent"}, "does not exist"),
        ({"query": {"options": "-csearch_path=absent"}}, "alembic upgrade head"),
    ],
    ids=["missing database", "missing tables"],
)
def test_unusable_database_is_one_line(database_url, url_overrides, expected_text):
    url = make_url(database_url).set(**url_overrides).render_as_string(hide_password=False)

    [line] = run_command("load-data", database_url=url).output.splitlines()

    assert expected_text in line


def test_serve_starts_the_production_app_without_an_access_log(monkeypatch):
    monkeypatch.setattr(uvicorn, "run", run_uvicorn := Mock())
    monkeypatch.setenv("DATABASE_URL", "postgresql://")

    run_command("serve", "--workers", "3", database_url="postgresql://")

    [factory_name], options = run_uvicorn.call_args
    assert import_from_string(factory_name)().title == "Cornerpost API"
    assert (options["host"], options["workers"], options["access_log"]) == ("127.0.0.1", 3, False)
