from typing import Any

from apiflask import APIBlueprint

from outrider.health import service
from outrider.health.schemas import Health

blueprint = APIBlueprint("health", __name__)

DOWN_RESPONSES: dict[int | str, dict[str, Any]] = {
    503: {
        "description": "The database is unreachable",
        "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Health"}}},
    }
}


@blueprint.get("/health")
@blueprint.output(Health)
@blueprint.doc(responses=DOWN_RESPONSES)
def get_health() -> tuple[Health, int]:
    """Report each component. A degraded server answers 200, because it still takes incidents."""
    health = service.get_health()
    return health, 503 if health.status == "down" else 200
