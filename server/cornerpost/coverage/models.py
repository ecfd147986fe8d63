"""The tables. They hold a copy of server/data and nothing from any request."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, MetaData, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, relationship


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_name)s_key",
            "ix": "%(table_name)s_%(column_0_name)s_idx",
        }
    )
    type_annotation_map = {
        str: Text,
        list[str]: ARRAY(Text),
        dict[str, Any]: JSONB(none_as_null=True),
        list[dict[str, Any]]: JSONB,
    }


class DataVersionRow(Base):
    """One row, replaced by every load. Workers compare it with the version that they hold."""

    __tablename__ = "data_version"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)


class FormTemplateRow(Base):
    __tablename__ = "form_templates"

    id: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    blocks: Mapped[list[dict[str, Any]]]


class RuleRow(Base):
    __tablename__ = "rules"

    id: Mapped[str] = mapped_column(primary_key=True)
    city_id: Mapped[str] = mapped_column(ForeignKey("cities.id"), index=True)
    sort_index: Mapped[int]
    category: Mapped[str]
    zone: Mapped[str]
    limit_value: Mapped[float | None]
    unit: Mapped[str | None]
    title: Mapped[str | None]
    is_stated_in_inches: Mapped[bool]
    outcome: Mapped[str | None]
    clauses: Mapped[list[dict[str, Any]]]
    fee_steps: Mapped[dict[str, Any] | None]
    section: Mapped[str | None]
    code_section_url: Mapped[str]
    source_kind: Mapped[str]
    source_date: Mapped[str | None]
    text: Mapped[str]


class CityRow(Base):
    __tablename__ = "cities"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    state: Mapped[str]
    place_geoid: Mapped[str] = mapped_column(unique=True)
    county_geoids: Mapped[list[str]]
    code_url: Mapped[str]
    code_url_kind: Mapped[str]
    permit_required: Mapped[bool | None]
    permit_clauses: Mapped[list[dict[str, Any]]]
    permit_note: Mapped[str | None]
    permit_office: Mapped[dict[str, Any]]
    submittals: Mapped[list[str]]
    post_depth_in: Mapped[float | None]
    front_yard_reaches_house: Mapped[bool]
    questions: Mapped[list[dict[str, Any]]]
    city_form: Mapped[dict[str, Any] | None]
    form_template_id: Mapped[str | None] = mapped_column(ForeignKey("form_templates.id"))

    rules: Mapped[list[RuleRow]] = relationship(order_by=RuleRow.sort_index, lazy="joined")
    form_template: Mapped[FormTemplateRow | None] = relationship(lazy="joined")


class DataSourceRow(Base):
    __tablename__ = "data_sources"

    id: Mapped[str] = mapped_column(primary_key=True)
    data_kind: Mapped[str]
    state: Mapped[str | None]
    area: Mapped[str]
    county_geoids: Mapped[list[str]]
    office_name: Mapped[str]
    url: Mapped[str]
    credit: Mapped[str | None]
    terms_url: Mapped[str | None]
    layers: Mapped[list[dict[str, Any]]]
