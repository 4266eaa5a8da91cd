"""Plans the route options between two points."""

from collections.abc import Sequence

from outrider.geodata.engine_types import Dataset, NoPathError
from outrider.geodata.region import Region
from outrider.geometry import LatLon
from outrider.routing.assembly import assemble_route
from outrider.routing.candidates import Candidate, LegCache, get_shared_ratio
from outrider.routing.defects import find_defects
from outrider.routing.endpoints import (
    check_endpoints_differ,
    create_no_route_error,
    resolve_endpoints,
)
from outrider.routing.modes import rank_candidates
from outrider.routing.schemas import Route, RouteOptions
from outrider.routing.search import find_bend_candidates
from outrider.schemas import RouteMode

MAX_OPTION_COUNT = 3
MAX_SHARED_RATIO = 0.8


def plan_routes(
    region: Region,
    origin: LatLon,
    destination: LatLon,
    mode: RouteMode,
    heading: float | None = None,
) -> RouteOptions:
    legs = LegCache(region)
    candidates = find_candidates(region, legs, origin, destination, mode, heading)
    routes: list[Route] = []
    for option in select_options(rank_candidates(candidates, mode)):
        directions = [legs.find_directions(leg) for leg in option.legs]
        routes.append(assemble_route(region.roads, directions, [route.name for route in routes]))
    fastest_duration_s = min(candidate.duration_s for candidate in candidates)
    return RouteOptions(fastest_duration_s=fastest_duration_s, routes=routes)


def find_candidates(
    region: Region,
    legs: LegCache,
    origin: LatLon,
    destination: LatLon,
    mode: RouteMode,
    heading: float | None = None,
) -> list[Candidate]:
    """Return the fastest route, then the others that `mode` has to consider."""
    start, end = resolve_endpoints(region, origin, destination, heading)
    try:
        fastest, *alternatives = legs.find_direct_candidates(
            Dataset.DURATION, start, end, with_directions=mode is RouteMode.FAST
        )
    except NoPathError:
        raise create_no_route_error() from None
    # A heading, or an end on a disconnected road, can snap both ends to one point of another road.
    check_endpoints_differ(fastest.distance_m)
    others = [item for item in alternatives if not find_defects(region.roads, item, fastest).any()]
    if mode is not RouteMode.FAST:
        others += find_bend_candidates(region, legs, start, end, fastest)
    return [fastest, *others]


def select_options(ranked: Sequence[Candidate]) -> list[Candidate]:
    """Take the best candidates that differ enough from every better one taken."""
    options: list[Candidate] = []
    for candidate in ranked:
        if all(get_shared_ratio(candidate, option) <= MAX_SHARED_RATIO for option in options):
            options.append(candidate)
        if len(options) == MAX_OPTION_COUNT:
            break
    return options
