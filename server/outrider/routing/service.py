"""Routing on the current app's region, off the event loop. Each function raises ApiError."""

from collections.abc import Callable, Sequence

from outrider.database import db
from outrider.geodata.region import Region, get_region
from outrider.geodata.thread_pool import run_in_thread
from outrider.geometry import LatLon
from outrider.routing import following, lookahead, matching, planner
from outrider.routing.schemas import LookaheadPath, Route, RouteOptions
from outrider.schemas import RouteMode


def plan_routes(
    origin: LatLon, destination: LatLon, mode: RouteMode, heading: float | None = None
) -> RouteOptions:
    return _run_search(
        lambda region: planner.plan_routes(region, origin, destination, mode, heading)
    )


def find_lookahead_path(position: LatLon, heading: float) -> LookaheadPath:
    # Bend warnings wait for this, and it is brief, so it does not queue behind route searches.
    return lookahead.find_lookahead_path(get_region(), position, heading)


def match_track(points: Sequence[LatLon]) -> Route:
    return _run_search(lambda region: matching.match_track(region, points))


def route_along_line(
    origin: LatLon,
    line: Sequence[LatLon],
    heading: float | None = None,
    remaining_m: float | None = None,
) -> Route:
    return _run_search(
        lambda region: following.route_along_line(region, origin, line, heading, remaining_m)
    )


def _run_search[Result](search: Callable[[Region], Result]) -> Result:
    """Commit the caller's transaction, then run `search` in the thread pool.

    The commit returns the pooled connection, which incidents need more than a queued search does.
    """
    region = get_region()
    db.session.commit()
    return run_in_thread(lambda: search(region))
