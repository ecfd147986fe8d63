"""POST /lookup."""

from fastapi import APIRouter, Request

from cornerpost.api import errors
from cornerpost.lookup.schemas import LookupRequest, LookupResponse
from cornerpost.lookup.service import run_lookup
from cornerpost.resources import ResourcesDependency

router = APIRouter()


@router.post(
    "/lookup",
    responses=errors.describe_errors(
        errors.AddressNotFoundError,
        errors.RequestTooLargeError,
        errors.InvalidRequestError,
        errors.RateLimitedError,
        errors.GeocoderUnavailableError,
        errors.LookupTimeoutError,
    ),
)
async def look_up_address(
    body: LookupRequest, request: Request, resources: ResourcesDependency
) -> LookupResponse:
    """Find the city, the fence rules and the lot of a street address."""
    # uvicorn sets request.client from X-Forwarded-For when the peer is a trusted proxy.
    resources.rate_limiter.record_lookup(request.client.host if request.client else "unknown")
    return await run_lookup(resources, body)
