"""Reads and cross-checks the YAML files in server/data."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path
from typing import Any, TypeVar

import yaml
from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from pydantic_core import ErrorDetails

from cornerpost.coverage.file_schemas import CityDefinition, SourceDefinition
from cornerpost.coverage.schemas import FormTemplate

DATA_DIRECTORY = Path(__file__).resolve().parents[2] / "data"

Definition = TypeVar("Definition", CityDefinition, SourceDefinition, FormTemplate)


class DataFileError(Exception):
    """A data file is invalid, or contradicts another."""


@dataclass(frozen=True)
class CoverageData:
    cities: list[CityDefinition]
    sources: list[SourceDefinition]
    form_templates: list[FormTemplate]


class StrictLoader(yaml.CSafeLoader):  # type: ignore[misc]
    """Refuses what YAML allows but would lose data: a repeated key, and a NUL character."""

    def construct_mapping(self, node: Any, deep: bool = False) -> Any:
        seen_keys = set()
        for key_node, _ in node.value:
            key = str(key_node.value)
            if key in seen_keys:
                raise yaml.MarkedYAMLError(None, None, f"repeated key {key}", key_node.start_mark)
            seen_keys.add(key)
        return super().construct_mapping(node, deep)

    def construct_scalar(self, node: Any) -> Any:
        if "\0" in node.value:
            raise yaml.MarkedYAMLError(None, None, "NUL character", node.start_mark)
        return super().construct_scalar(node)


def describe_error(error: ErrorDetails) -> str:
    location = ".".join(to_snake(str(part)) for part in error["loc"]) or "file"
    is_scalar = not isinstance(error["input"], dict | list)
    return f"{location}: {error['msg']}" + (f" (found {error['input']!r})" if is_scalar else "")


def read_definition(path: Path, model: type[Definition]) -> Definition:
    try:
        definition = model.model_validate(yaml.load(path.read_bytes(), StrictLoader))
    except ValidationError as error:
        lines = [f"{path}: {describe_error(detail)}" for detail in error.errors()]
        raise DataFileError("\n".join(lines)) from error
    # ValueError is a scalar that YAML cannot convert, such as the date 2023-02-30.
    except (yaml.YAMLError, OSError, ValueError) as error:
        raise DataFileError(f"{path}: {error}") from error
    if definition.id != path.stem:
        raise DataFileError(f"{path}: id {definition.id} differs from the file name")
    return definition


def read_definitions(directory: Path, model: type[Definition]) -> list[Definition]:
    """Read every file in `directory`, and report the errors of all of them together."""
    # Every visible file is read, so a misspelled extension cannot drop a city unnoticed.
    paths = sorted(directory.glob("[!.]*"))
    if not paths:
        raise DataFileError(f"{directory} contains no data files")
    definitions, messages = [], []
    for path in paths:
        try:
            definitions.append(read_definition(path, model))
        except DataFileError as error:
            messages.append(str(error))
    if messages:
        raise DataFileError("\n".join(messages))
    check_unique(f"{directory}: id", (definition.id for definition in definitions))
    return definitions


def check_unique(description: str, values: Iterable[str]) -> None:
    for value, count in Counter(values).items():
        if count > 1:
            raise DataFileError(f"{description} {value} appears {count} times")


def check_references(data: CoverageData) -> None:
    parcel_county_geoids = [
        county_geoid
        for source in data.sources
        if source.data_kind == "parcels"
        for county_geoid in source.county_geoids
    ]
    check_unique("Parcel source county", parcel_county_geoids)
    check_unique("place_geoid", (city.place_geoid for city in data.cities))
    template_ids = {template.id for template in data.form_templates}
    for city in data.cities:
        if city.form_template_id and city.form_template_id not in template_ids:
            raise DataFileError(f"{city.id}: unknown form_template_id {city.form_template_id}")
        if set(city.county_geoids).isdisjoint(parcel_county_geoids):
            raise DataFileError(f"{city.id}: no parcel source lists any of its county_geoids")


def read_coverage_data(data_directory: Path = DATA_DIRECTORY) -> CoverageData:
    data = CoverageData(
        cities=read_definitions(data_directory / "cities", CityDefinition),
        sources=read_definitions(data_directory / "sources", SourceDefinition),
        form_templates=read_definitions(data_directory / "form_templates", FormTemplate),
    )
    check_references(data)
    return data
