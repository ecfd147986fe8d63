"""The base class of every request and response body, and the error body."""

from typing import Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """Uses snake_case in Python and in the data files, and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        extra="forbid",
        # A field with a default is still always present in a response.
        json_schema_serialization_defaults_required=True,
    )


ErrorCode = Literal[
    "address_not_found",
    "city_not_found",
    "request_too_large",
    "invalid_request",
    "rate_limited",
    "internal_error",
    "geocoder_unavailable",
    "database_unavailable",
    "lookup_timeout",
]


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str = Field(description="Fit to show to a homeowner. Never contains the address.")
