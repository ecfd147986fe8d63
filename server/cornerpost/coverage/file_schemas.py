"""The format of the YAML files in server/data."""

from typing import Annotated, Self

from pydantic import Field, model_validator

from cornerpost.api.schemas import ApiModel
from cornerpost.coverage.schemas import CityContent, PartialDate, RuleContent, SourceOffice
from cornerpost.upstream.arcgis import Layer

CountyGeoid = Annotated[str, Field(pattern=r"^\d{5}$")]


class RuleDefinition(RuleContent):
    @model_validator(mode="after")
    def check_unit(self) -> Self:
        expected_unit = "usd" if self.category == "fee" else "ft"
        if self.limit_value is not None and self.unit != expected_unit:
            raise ValueError(f"a {self.category} limit_value requires unit {expected_unit}")
        return self

    @model_validator(mode="after")
    def check_height_zone(self) -> Self:
        if self.category.startswith("height_") and self.category != f"height_{self.zone}":
            raise ValueError(f"category {self.category} contradicts zone {self.zone}")
        return self

    @model_validator(mode="after")
    def check_zone_extent(self) -> Self:
        if self.rear_yard_only and self.category != "height_side_rear":
            raise ValueError("rear_yard_only requires category height_side_rear")
        if self.front_depth_ft is not None and self.category != "height_front":
            raise ValueError("front_depth_ft requires category height_front")
        return self

    @model_validator(mode="after")
    def check_conditional_limit(self) -> Self:
        if self.conditional_limit_value is None:
            return self
        if self.limit_value is None:
            raise ValueError("conditional_limit_value requires limit_value")
        increase = self.conditional_limit_value - self.limit_value
        is_less_strict = increase < 0 if self.category == "setback" else increase > 0
        if not is_less_strict:
            raise ValueError("conditional_limit_value must be less strict than limit_value")
        return self


class CityCenter(ApiModel):
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)


class CityDefinition(CityContent):
    place_geoid: str = Field(pattern=r"^\d{7}$")
    county_geoids: list[CountyGeoid] = Field(min_length=1)
    center: CityCenter
    rules: list[RuleDefinition]
    maintainer_note: str | None = None


class DataSource(SourceOffice):
    """An office and its layers: the primary layer first, then its fallbacks."""

    county_geoids: list[CountyGeoid]
    layers: list[Layer] = Field(min_length=1)


class SourceDefinition(DataSource):
    last_available_date: PartialDate | None = None
    license_terms: str | None = None
    maintainer_note: str | None = None

    @model_validator(mode="after")
    def check_area(self) -> Self:
        if (self.state is None) != (not self.county_geoids):
            raise ValueError("county_geoids must be empty if and only if state is null")
        return self
