"""Reads and cross-checks the YAML files in server/data."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

import yaml
from pydantic import ValidationError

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


def read_definition(path: Path, model: type[Definition]) -> Definition:
    try:
        content = yaml.load(path.read_bytes(), yaml.CSafeLoader)
        definition = model.model_validate(content)
    except (yaml.YAMLError, ValidationError) as error:
        raise DataFileError(f"{path}: {error}") from error
    if definition.id != path.stem:
        raise DataFileError(f"{path}: id {definition.id} differs from the file name")
    return definition


def read_definitions(directory: Path, model: type[Definition]) -> list[Definition]:
    # Every visible file is read, so a misspelled extension cannot drop a city unnoticed.
    paths = sorted(directory.glob("[!.]*"))
    if not paths:
        raise DataFileError(f"{directory} contains no data files")
    return [read_definition(path, model) for path in paths]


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
