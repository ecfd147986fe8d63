"""GET /health."""

from typing import Literal

from fastapi import APIRouter

from cornerpost.api.schemas import ApiModel
from cornerpost.resources import ResourcesDependency

router = APIRouter()


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(resources: ResourcesDependency) -> Health:
    """Check that this worker can query its database."""
    await resources.repository.get_snapshot()
    return Health()
