"""Response bodies that describe cities, their rules and the data sources."""

from typing import Annotated, Literal

from pydantic import Field

from cornerpost.api.schemas import ApiModel
from cornerpost.coverage.clauses import Amount, Clause, FeeSteps, Outcome, PermitClause, Question

IDENTIFIER_PATTERN = r"^[a-z0-9-]+$"

Identifier = Annotated[str, Field(pattern=IDENTIFIER_PATTERN)]
StateCode = Annotated[str, Field(pattern=r"^[A-Z]{2}$")]
WebUrl = Annotated[str, Field(pattern=r"^https?://\S+$")]
PartialDate = Annotated[str, Field(pattern=r"^\d{4}(-\d{2}){0,2}$")]
DataKind = Literal["parcels", "buildings", "streets"]
RuleCategory = Literal[
    "height_front",
    "height_side_rear",
    "height_street_side",
    "setback",
    "neighbor_consent",
    "fee",
    "corner_visibility",
    "material",
    "finished_side",
    "other",
]


class RuleContent(ApiModel):
    category: RuleCategory
    zone: Literal["front", "street_side", "side_rear", "any"]
    title: str | None = Field(default=None, description="Names a rule of category `other`.")
    limit_value: Amount | None = Field(
        description="The limit where no clause holds. Null: no number is on file."
    )
    unit: Literal["ft", "usd"] | None = None
    is_stated_in_inches: bool = Field(
        default=False, description="The city states the sizes in inches. Values are still in feet."
    )
    outcome: Outcome | None = Field(
        default=None,
        description="Where no clause holds. With neither this nor a limit, the rule is check.",
    )
    clauses: list[Clause] = []
    fee_steps: FeeSteps | None = None
    section: str | None = None
    code_section_url: WebUrl
    source_kind: Literal["code", "city_page", "secondary"]
    source_date: PartialDate | None = None
    text: str = Field(min_length=1)


class Rule(RuleContent):
    id: str


class FormField(ApiModel):
    label: str
    kind: Literal["text", "checkbox", "signature"]
    value_key: str | None = Field(
        default=None, description="A value that the app knows. Null: left blank for ink."
    )
    column_span: int = Field(ge=1, le=12)


class FormBlock(ApiModel):
    title: str
    fields: list[FormField]
    notices: list[str] = Field(default=[], description="Printed above the block's fields.")


class FormTemplate(ApiModel):
    id: Identifier
    title: str
    blocks: list[FormBlock]


class PermitOffice(ApiModel):
    name: str | None
    url: WebUrl | None
    phone: str | None
    address: str | None


class CityForm(ApiModel):
    """The city's own form and the page that leads to it."""

    title: str | None
    page_url: WebUrl


class CityContent(ApiModel):
    id: Identifier
    name: str
    state: StateCode
    code_url: WebUrl
    code_url_kind: Literal["code", "city_page", "home_page"]
    permit_required: bool | None = Field(
        description="Where no permit clause holds. Null: the source is silent."
    )
    permit_clauses: list[PermitClause] = []
    permit_note: str | None
    permit_office: PermitOffice
    submittals: list[str]
    post_depth_in: float | None = Field(default=None, gt=0, le=120)
    front_yard_reaches_house: bool = Field(
        default=False, description="The front rules hold for all land ahead of the house."
    )
    questions: list[Question] = []
    form_template_id: Identifier | None = None
    city_form: CityForm | None = None


class City(CityContent):
    rules: list[Rule]
    form_template: FormTemplate | None


class OnFile(ApiModel):
    """Height limits, setback and fee count only when a number is on file."""

    height_limits: bool
    setback: bool
    fee: bool
    neighbor_consent: bool
    permit_form: bool = Field(description="The app prepares an application page for this city.")
    city_form: bool = Field(description="The page that leads to the city's own form is on file.")


class CitySummary(ApiModel):
    id: Identifier
    name: str
    state: StateCode
    on_file: OnFile
    parcel_office_ids: list[Identifier]


class SourceOffice(ApiModel):
    id: Identifier
    state: StateCode | None = Field(description="Null: nationwide.")
    area: str
    office_name: str
    url: WebUrl
    data_kind: DataKind
    credit: str | None = Field(default=None, description="The notice that the terms ask for.")
    terms_url: WebUrl | None = None


class Coverage(ApiModel):
    cities: list[CitySummary]
    source_offices: list[SourceOffice]
