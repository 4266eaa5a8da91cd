"""Routing on the current app's region, off the event loop. Each function raises ApiError."""

from collections.abc import Sequence

from outrider.geodata.region import get_region
from outrider.geodata.thread_pool import run_in_thread
from outrider.geometry import LatLon
from outrider.routing import following, lookahead, matching, planner
from outrider.routing.schemas import LookaheadPath, Route, RouteOptions
from outrider.schemas import RouteMode


def plan_routes(
    origin: LatLon, destination: LatLon, mode: RouteMode, heading: float | None = None
) -> RouteOptions:
    region = get_region()
    return run_in_thread(lambda: planner.plan_routes(region, origin, destination, mode, heading))


def find_lookahead_path(position: LatLon, heading: float) -> LookaheadPath:
    # Bend warnings wait for this, and it is brief, so it does not queue behind route searches.
    return lookahead.find_lookahead_path(get_region(), position, heading)


def match_track(points: Sequence[LatLon]) -> Route:
    region = get_region()
    return run_in_thread(lambda: matching.match_track(region, points))


def route_along_line(
    origin: LatLon,
    line: Sequence[LatLon],
    heading: float | None = None,
    remaining_m: float | None = None,
) -> Route:
    region = get_region()
    return run_in_thread(
        lambda: following.route_along_line(region, origin, line, heading, remaining_m)
    )
