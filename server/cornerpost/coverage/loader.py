"""Copies validated data files into the database."""

from collections import Counter
from collections.abc import Iterator
from typing import TypeVar

from pydantic import BaseModel
from sqlalchemy import NullPool, create_engine, delete, text
from sqlalchemy.orm import Session

from cornerpost.coverage.data_files import CoverageData
from cornerpost.coverage.file_schemas import CityDefinition
from cornerpost.coverage.models import (
    Base,
    CityRow,
    DataSourceRow,
    DataVersionRow,
    FormTemplateRow,
    RuleRow,
)

Row = TypeVar("Row", bound=Base)


def create_row(row_type: type[Row], definition: BaseModel, **extra_values: object) -> Row:
    """Build a row from `definition`. A field with no column raises, unless it sets `exclude`."""
    return row_type(**{**definition.model_dump(), **extra_values})


def create_rule_rows(city: CityDefinition) -> Iterator[RuleRow]:
    """Number rules within their category and zone, so that adding another kind changes no id."""
    counts: Counter[str] = Counter()
    for sort_index, rule in enumerate(city.rules):
        prefix = f"{city.id}:{rule.category}:{rule.zone}"
        counts[prefix] += 1
        yield create_row(RuleRow, rule, id=f"{prefix}:{counts[prefix]}", sort_index=sort_index)


def load_coverage_data(database_url: str, data: CoverageData) -> None:
    """Replace every row in one transaction. Running workers read the old rows until it commits."""
    with Session(create_engine(database_url, poolclass=NullPool)) as session, session.begin():
        # Serializes concurrent loads without blocking reads.
        session.execute(text("LOCK TABLE cities IN EXCLUSIVE MODE"))
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(delete(table))
        session.add(DataVersionRow())
        session.add_all(create_row(FormTemplateRow, template) for template in data.form_templates)
        session.add_all(create_row(DataSourceRow, source) for source in data.sources)
        session.add_all(
            create_row(CityRow, city, rules=list(create_rule_rows(city))) for city in data.cities
        )
