"""Replace a rule's condition columns with clauses, and add a city's questions."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def list_added_columns() -> dict[str, list[sa.Column[Any]]]:
    return {
        "rules": [
            sa.Column("title", sa.Text()),
            sa.Column("is_stated_in_inches", sa.Boolean(), nullable=False),
            sa.Column("outcome", sa.Text()),
            sa.Column("clauses", postgresql.JSONB(), nullable=False),
            sa.Column("fee_steps", postgresql.JSONB()),
        ],
        "cities": [
            sa.Column("county_geoids", postgresql.ARRAY(sa.Text()), nullable=False),
            sa.Column("permit_clauses", postgresql.JSONB(), nullable=False),
            sa.Column("post_depth_in", sa.Double()),
            sa.Column("front_yard_reaches_house", sa.Boolean(), nullable=False),
            sa.Column("questions", postgresql.JSONB(), nullable=False),
        ],
    }


def list_removed_columns() -> dict[str, list[sa.Column[Any]]]:
    return {
        "rules": [
            sa.Column("conditional_limit_value", sa.Double()),
            sa.Column("requires_open", sa.Boolean(), nullable=False),
            sa.Column("min_open_percent", sa.Double()),
            sa.Column("rear_yard_only", sa.Boolean(), nullable=False),
            sa.Column("front_depth_ft", sa.Double()),
            sa.Column("prohibited_materials", postgresql.ARRAY(sa.Text()), nullable=False),
        ]
    }


def replace_columns(
    old_columns: dict[str, list[sa.Column[Any]]], new_columns: dict[str, list[sa.Column[Any]]]
) -> None:
    # The rows are a copy of server/data, and a rule without its conditions could pass a fence
    # wrongly. Without data_version the server answers 503 until `load-data` has run.
    op.execute("TRUNCATE rules, cities, data_version")
    for table_name, columns in old_columns.items():
        for column in columns:
            op.drop_column(table_name, column.name)
    for table_name, columns in new_columns.items():
        for column in columns:
            op.add_column(table_name, column)


def upgrade() -> None:
    replace_columns(list_removed_columns(), list_added_columns())


def downgrade() -> None:
    replace_columns(list_added_columns(), list_removed_columns())
