import io
import os
from contextlib import contextmanager
from pathlib import Path
from unittest.mock import patch

import pytest
from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, func, select, text

from cornerpost.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[2]


def run_alembic(database_url, alembic_command, *arguments):
    config = Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", stdout=io.StringIO())
    with patch.dict(os.environ, DATABASE_URL=database_url):
        alembic_command(config, *arguments)
    return config.stdout.getvalue()


@contextmanager
def create_test_database():
    """Create DATABASE_URL's database name plus `_test`, migrate it, and yield its URL."""
    if "DATABASE_URL" not in os.environ:
        pytest.exit("Set DATABASE_URL to a PostgreSQL database whose role has CREATEDB.", 1)
    engine = create_engine(
        Settings().database_url, isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    name = f"{engine.url.database}_test"
    quoted_name = engine.dialect.identifier_preparer.quote(name)
    with engine.connect() as connection:
        # A concurrent test run waits here until this one ends.
        connection.execute(select(func.pg_advisory_lock(func.hashtext(name))))
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name}"))
        connection.execute(text(f"CREATE DATABASE {quoted_name}"))
        url = engine.url.set(database=name).render_as_string(hide_password=False)
        run_alembic(url, command.upgrade, "head")
        yield url
