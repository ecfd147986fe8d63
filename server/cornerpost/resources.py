"""The objects that one worker shares between requests."""

from dataclasses import dataclass
from typing import Annotated

import httpx2
from fastapi import Depends, Request

from cornerpost.api.rate_limit import RateLimiter
from cornerpost.coverage.repository import CoverageRepository
from cornerpost.settings import Settings


@dataclass(frozen=True)
class Resources:
    settings: Settings
    repository: CoverageRepository
    http_client: httpx2.AsyncClient
    rate_limiter: RateLimiter


async def get_resources(request: Request) -> Resources:
    resources: Resources = request.state.resources
    return resources


ResourcesDependency = Annotated[Resources, Depends(get_resources)]
