"""Create the coverage tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "data_version",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("data_version_pkey")),
    )
    op.create_table(
        "data_sources",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("data_kind", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=True),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("county_geoids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("office_name", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("credit", sa.Text(), nullable=True),
        sa.Column("terms_url", sa.Text(), nullable=True),
        sa.Column("layers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("data_sources_pkey")),
    )
    op.create_table(
        "form_templates",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("blocks", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("form_templates_pkey")),
    )
    op.create_table(
        "cities",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("place_geoid", sa.Text(), nullable=False),
        sa.Column("code_url", sa.Text(), nullable=False),
        sa.Column("code_url_kind", sa.Text(), nullable=False),
        sa.Column("permit_required", sa.Boolean(), nullable=True),
        sa.Column("permit_note", sa.Text(), nullable=True),
        sa.Column(
            "permit_office",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("submittals", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "city_form", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("form_template_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["form_template_id"], ["form_templates.id"], name=op.f("cities_form_template_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("cities_pkey")),
        sa.UniqueConstraint("place_geoid", name=op.f("cities_place_geoid_key")),
    )
    op.create_table(
        "rules",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("zone", sa.Text(), nullable=False),
        sa.Column("limit_value", sa.Double(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column("conditional_limit_value", sa.Double(), nullable=True),
        sa.Column("requires_open", sa.Boolean(), nullable=False),
        sa.Column("min_open_percent", sa.Double(), nullable=True),
        sa.Column("rear_yard_only", sa.Boolean(), nullable=False),
        sa.Column("front_depth_ft", sa.Double(), nullable=True),
        sa.Column("prohibited_materials", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("section", sa.Text(), nullable=True),
        sa.Column("code_section_url", sa.Text(), nullable=False),
        sa.Column("source_kind", sa.Text(), nullable=False),
        sa.Column("source_date", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("rules_city_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("rules_pkey")),
    )
    op.create_index(op.f("rules_city_id_idx"), "rules", ["city_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("rules_city_id_idx"), table_name="rules")
    op.drop_table("rules")
    op.drop_table("cities")
    op.drop_table("form_templates")
    op.drop_table("data_sources")
    op.drop_table("data_version")
