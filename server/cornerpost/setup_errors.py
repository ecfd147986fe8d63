"""One-line reports of the configuration errors that prevent the server from starting."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

from psycopg.errors import UndefinedColumn, UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from cornerpost.coverage.data_files import DataFileError


@contextmanager
def exit_on_setup_error() -> Iterator[None]:
    """Report an invalid setting, data file or database without a traceback, and exit with 1."""
    try:
        yield
    except ValidationError as error:
        detail = error.errors()[0]
        sys.exit(f"Environment variable {str(detail['loc'][0]).upper()}: {detail['msg']}.")
    except DataFileError as error:
        sys.exit(str(error))
    except DBAPIError as error:
        if isinstance(error.orig, UndefinedTable | UndefinedColumn):
            sys.exit("The database schema is out of date. Run `python -m alembic upgrade head`.")
        sys.exit(
            "The database is unusable. Start PostgreSQL, create the role and database, or correct "
            f"DATABASE_URL ({str(error.orig).splitlines()[0]})."
        )
