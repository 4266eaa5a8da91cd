from typing import Literal

from pydantic import Field

from outrider.schemas import ResponseModel


class Health(ResponseModel):
    status: Literal["ok", "degraded", "down"] = Field(
        description="down: no database. degraded: incidents work, but another component fails."
    )
    is_database_up: bool
    is_redis_up: bool
    is_worker_up: bool
    worker_heartbeat_age_s: float | None
    oldest_open_incident_age_s: float | None
    is_region_loaded: bool
    region_error: str | None
