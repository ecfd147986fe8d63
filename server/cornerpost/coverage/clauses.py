"""The closed vocabulary of a rule's conditions. docs/rules.md defines each key."""

from typing import Annotated, Literal, TypeVar

from pydantic import ConfigDict, Field

from cornerpost.api.schemas import ApiModel

Value = TypeVar("Value")

# An unset condition is left out of a response, so adding one affects only the rules that use it.
Condition = Annotated[Value | None, Field(exclude_if=lambda value: value is None)]
AnyOf = Annotated[list[Value], Field(min_length=1)]
Amount = Annotated[float, Field(ge=0, allow_inf_nan=False)]
Percent = Annotated[float, Field(gt=0, le=100)]
QuestionId = Annotated[str, Field(pattern=r"^[a-z_]+$")]

MaterialId = Literal[
    "wood_privacy", "wood_picket", "wood_panel", "vinyl", "aluminum", "chain_link", "split_rail"
]
VariantId = Literal["standard", "board_on_board", "shadowbox", "horizontal", "picket"]
Yard = Literal["front", "street_side", "rear_street", "side", "rear"]
LotLineKind = Literal["front", "street_side", "rear_street", "alley", "left", "right", "rear"]
Feature = Literal[
    "front_line",
    "street_side_line",
    "rear_street_line",
    "alley",
    "side_line",
    "rear_line",
    "street_corner",
    "alley_corner",
    "rear_corner",
    "driveway",
    "pool",
]
Outcome = Literal["allowed", "requires_review", "prohibited"]
QuestionKind = Literal["yes_no", "distance"]


class Proximity(ApiModel):
    features: AnyOf[Feature]
    distance_ft: Amount


class Conditions(ApiModel):
    """Every condition that is present must hold. A list holds if any of its values does."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    yards: Condition[AnyOf[Yard]] = None
    lot_lines: Condition[AnyOf[LotLineKind]] = None
    within: Condition[Proximity] = None
    beyond: Condition[Proximity] = None
    in_sight_triangle: Condition[Proximity] = None
    in_easement: Condition[Literal[True]] = None
    is_outside_lot: Condition[Literal[True]] = None
    along_building_within_ft: Condition[Amount] = None
    is_along_side_line: Condition[Literal[True]] = None
    house_position: Condition[Literal["ahead_of_midpoint", "ahead_of_rear", "behind_rear"]] = None
    min_behind_house_front_ft: Condition[Amount] = None
    clear_of_setbacks: Condition[AnyOf[Literal["front", "street_side", "side", "rear"]]] = None
    is_taller_than_neighbor_distance: Condition[Literal[True]] = None
    lot_has: Condition[AnyOf[Feature]] = None
    min_lot_area_acres: Condition[Amount] = None
    height_above_ft: Condition[Amount] = None
    max_panel_height_ft: Condition[Amount] = None
    ground_gap_below_in: Condition[Amount] = None
    materials: Condition[AnyOf[MaterialId]] = None
    variants: Condition[AnyOf[VariantId]] = None
    open_percent_below: Condition[Percent] = None
    min_open_percent: Condition[Percent] = None
    is_finished_side_in: Condition[Literal[True]] = None
    is_driveway_gate: Condition[Literal[True]] = None
    max_gate_width_ft: Condition[Amount] = None
    length_above_ft: Condition[Amount] = None
    straight_length_above_ft: Condition[Amount] = None
    max_front_length_percent: Condition[Percent] = None
    is_mixed: Condition[Literal[True]] = None
    answered_yes: Condition[QuestionId] = None
    answered_no: Condition[QuestionId] = None

    def list_questions(self) -> dict[str, QuestionKind]:
        """Return the kind of each question that these conditions read, by its id."""
        distance_ids = [f"{name}_setback" for name in self.clear_of_setbacks or []]
        if self.is_taller_than_neighbor_distance:
            distance_ids += ["left_house_distance", "right_house_distance"]
        yes_no_ids = filter(None, [self.answered_yes, self.answered_no])
        return {**dict.fromkeys(distance_ids, "distance"), **dict.fromkeys(yes_no_ids, "yes_no")}


class Clause(ApiModel):
    """The first clause that holds for a part of the fence decides that part."""

    when: Conditions
    label: str = Field(min_length=1, description='Names the clause: "on a lakeshore lot".')
    limit_value: Amount | None = Field(
        default=None, description="Feet: a distance in a setback rule, and otherwise a height."
    )
    outcome: Outcome | None = None


class PermitClause(ApiModel):
    when: Conditions
    label: str = Field(min_length=1)
    is_required: bool | None = Field(description="Null: the office decides.")


class Question(ApiModel):
    id: QuestionId
    kind: QuestionKind = "yes_no"
    text: str = Field(min_length=1)


class FeeSteps(ApiModel):
    """Adds `amount` for each started `step_length_ft` of fence past `included_length_ft`."""

    included_length_ft: Amount
    step_length_ft: float = Field(gt=0, allow_inf_nan=False)
    amount: Amount
