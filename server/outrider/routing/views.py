"""GET /routes and GET /lookahead-path."""

from apiflask import APIBlueprint
from flask import Response

from outrider.auth.guards import get_rider_key, rider_auth
from outrider.config import get_settings
from outrider.rate_limits import limiter
from outrider.routing import service
from outrider.routing.schemas import LookaheadPath, LookaheadQuery, RouteOptions, RoutesQuery

blueprint = APIBlueprint("routing", __name__, tag="Maps")

ERROR_RESPONSES: dict[int, str] = {503: "maps_unavailable: the region did not load"}


@blueprint.get("/routes")
@blueprint.auth_required(rider_auth)
@blueprint.input(RoutesQuery, location="query", arg_name="query")
@blueprint.output(RouteOptions)
@blueprint.doc(responses=ERROR_RESPONSES)
@limiter.limit(lambda: get_settings().rate_limit_routes, key_func=get_rider_key)
def list_routes(query: RoutesQuery) -> Response:
    """Plan up to three routes in a mode.

    A 422 has the code no_road_data, no_route, same_endpoints or too_far, or names a field.
    """
    options = service.plan_routes(query.origin, query.destination, query.mode, query.heading)
    # Pydantic writes the thousands of floats faster than Flask's JSON encoder.
    return Response(options.model_dump_json(), mimetype="application/json")


@blueprint.get("/lookahead-path")
@blueprint.auth_required(rider_auth)
@blueprint.input(LookaheadQuery, location="query", arg_name="query")
@blueprint.output(LookaheadPath)
@blueprint.doc(responses=ERROR_RESPONSES)
def get_lookahead_path(query: LookaheadQuery) -> LookaheadPath:
    """Get the most probable next 2 km of road, with its bends.

    The path is shorter where the road ends. Away from any road, a 422 has the code no_road_data.
    """
    return service.find_lookahead_path((query.lat, query.lon), query.heading)
