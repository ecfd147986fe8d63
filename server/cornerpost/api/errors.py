"""Every error that the API reports, with its HTTP status, code and user-facing message."""

from typing import Any, ClassVar

from cornerpost.api.schemas import ErrorCode, ErrorResponse


class ApiError(Exception):
    status_code: int
    code: ClassVar[ErrorCode]
    message: str
    headers: dict[str, str] | None = None


class AddressNotFoundError(ApiError):
    status_code = 404
    code = "address_not_found"
    message = "Check the house number, street and city."


class ConflictingCitiesError(AddressNotFoundError):
    message = "Public records put this address in more than one city. Choose your city to go on."


class CityNotFoundError(ApiError):
    status_code = 404
    code = "city_not_found"
    message = "Cornerpost doesn't cover that city."


class RequestTooLargeError(ApiError):
    status_code = 413
    code = "request_too_large"
    message = "That request is over the 4 KB limit. Enter just the street address."


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"

    def __init__(self, message: str) -> None:
        self.message = message


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, lookups_per_minute: int, retry_after_seconds: int) -> None:
        self.message = (
            f"The limit is {lookups_per_minute} lookups a minute. Wait a moment and try again."
        )
        self.headers = {"Retry-After": str(retry_after_seconds)}


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    message = "Something went wrong on our side. Try again."


class GeocoderUnavailableError(ApiError):
    status_code = 502
    code = "geocoder_unavailable"
    message = "The public address service isn't answering right now. Try again in a moment."


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"
    message = "City rules can't be loaded right now. Try again in a moment."


class LookupTimeoutError(ApiError):
    status_code = 504
    code = "lookup_timeout"
    message = "The public address service is taking too long. Try again, or choose your city."


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument that declares `error_types` in a route's OpenAPI entry."""
    return {
        error_type.status_code: {"model": ErrorResponse, "description": error_type.code}
        for error_type in error_types
    }
