"""Runs Alembic against the database at DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from cornerpost.coverage.models import Base
from cornerpost.settings import Settings
from cornerpost.setup_errors import exit_on_setup_error

with exit_on_setup_error():
    connection = create_engine(Settings().database_url, poolclass=NullPool).connect()

with connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
