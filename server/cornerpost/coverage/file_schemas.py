"""The format of the YAML files in server/data. A field that sets `exclude` has no column."""

from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from cornerpost.api.schemas import ApiModel
from cornerpost.coverage.clauses import Amount, Conditions, MaterialId, QuestionId, VariantId
from cornerpost.coverage.schemas import CityContent, PartialDate, RuleContent, SourceOffice
from cornerpost.upstream.arcgis import Layer

CountyGeoid = Annotated[str, Field(pattern=r"^\d{5}$")]


LIMIT_CATEGORIES = {"height_front", "height_side_rear", "height_street_side", "setback", "fee"}


class Example(ApiModel):
    """A fence on a site of test/fixtures/exampleSites.ts. The app's tests run every example."""

    site: str = "interior"
    fence: str = Field(
        pattern=r"^-?[\d.]+,-?[\d.]+( -?[\d.]+,-?[\d.]+)+$", description="Posts as x,y in feet."
    )
    height_ft: Amount = 6
    last_height_ft: Amount | None = Field(default=None, description="Of the last segment only.")
    material: MaterialId = "wood_privacy"
    variant: VariantId = "standard"
    picket_gap_in: Amount | None = None
    ground_gap_in: Amount = 0
    gate_width_ft: Amount | None = Field(default=None, description="Centered on the first segment.")
    is_finished_side_in: bool = False
    answers: dict[QuestionId, bool | Amount] = {}
    entered_limit: Amount | None = None
    asks: list[QuestionId] = Field(default=[], description="The questions expected to be open.")


class RuleExample(Example):
    verdict: Literal["pass", "check", "fail"]
    limit_text: str | None = None


class PermitExample(Example):
    permit: Literal["required", "not_required", "unknown"]


class RuleDefinition(RuleContent):
    examples: list[RuleExample] = Field(default=[], exclude=True)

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
    def check_category_fields(self) -> Self:
        if self.outcome not in {None, "requires_review"} and self.category in LIMIT_CATEGORIES:
            raise ValueError(f"a {self.category} rule's only outcome is requires_review")
        if self.fee_steps and (self.category != "fee" or self.limit_value is None):
            raise ValueError("fee_steps requires category fee and a limit_value")
        if self.clauses and self.category == "fee":
            raise ValueError("a fee rule has no clauses")
        return self

    @model_validator(mode="after")
    def check_clauses(self) -> Self:
        for index, clause in enumerate(self.clauses):
            if clause.limit_value is None and clause.outcome is None:
                raise ValueError(f"clauses.{index} requires a limit_value or an outcome")
            if clause.when == Conditions():
                raise ValueError(f"clauses.{index} requires a condition")
            if clause.when.lot_lines and self.category != "setback":
                raise ValueError(f"clauses.{index}: lot_lines requires category setback")
            if clause.when.yards and self.category == "setback":
                raise ValueError(f"clauses.{index}: a setback rule uses lot_lines, not yards")
        if self.clauses and not self.examples:
            raise ValueError("a rule with clauses requires examples")
        return self


class CityCenter(ApiModel):
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)


class CityDefinition(CityContent):
    place_geoid: str = Field(pattern=r"^\d{7}$")
    county_geoids: list[CountyGeoid] = Field(min_length=1)
    center: CityCenter = Field(exclude=True)
    rules: list[RuleDefinition]
    permit_examples: list[PermitExample] = Field(default=[], exclude=True)
    maintainer_note: str | None = Field(default=None, exclude=True)

    @model_validator(mode="after")
    def check_questions(self) -> Self:
        conditions = [clause.when for rule in self.rules for clause in rule.clauses]
        conditions += [clause.when for clause in self.permit_clauses]
        used = {item for when in conditions for item in when.list_questions().items()}
        defined = [(question.id, question.kind) for question in self.questions]
        for question_id, kind in sorted(used.difference(defined)):
            raise ValueError(f"a clause reads the {kind} question {question_id}, which is missing")
        for question_id, kind in defined:
            if (question_id, kind) not in used or defined.count((question_id, kind)) > 1:
                raise ValueError(f"question {question_id} is repeated, or no clause reads it")
        return self


class DataSource(SourceOffice):
    """An office and its layers: the primary layer first, then its fallbacks."""

    county_geoids: list[CountyGeoid]
    layers: list[Layer] = Field(min_length=1)


class SourceDefinition(DataSource):
    last_available_date: PartialDate | None = Field(default=None, exclude=True)
    license_terms: str | None = Field(default=None, exclude=True)
    maintainer_note: str | None = Field(default=None, exclude=True)

    @model_validator(mode="after")
    def check_area(self) -> Self:
        if (self.state is None) != (not self.county_geoids):
            raise ValueError("county_geoids must be empty if and only if state is null")
        return self
