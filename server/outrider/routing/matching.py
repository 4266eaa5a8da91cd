"""Puts a recorded track on the roads that were ridden."""

from collections.abc import Sequence

from outrider.errors import ApiError
from outrider.geodata.engine_types import Dataset, NoPathError, Waypoint
from outrider.geodata.region import Region
from outrider.geometry import LatLon, get_distance_m, get_length_m
from outrider.routing.assembly import assemble_route
from outrider.routing.schemas import Route

# Closer fixes add no information, and the noise of a stop would look like U-turns.
MIN_FIX_SPACING_M = 50
MAX_FIX_COUNT = 10_000
FIX_ACCURACY_M = 10
MIN_MATCHED_SHARE = 0.5


def match_track(region: Region, points: Sequence[LatLon]) -> Route:
    """Gaps in the track, such as tunnels, are bridged by the fastest route."""
    fixes = _thin_track(points)
    if len(fixes) < 2:
        raise ApiError(422, "no_route", "This trip is too short to follow on the map.")
    try:
        matches = region.engine.match_positions(fixes, FIX_ACCURACY_M)
    except NoPathError:
        matches = []
    waypoints = [Waypoint(position) for position in matches if position is not None]
    if len(waypoints) < max(2, MIN_MATCHED_SHARE * len(fixes)):
        raise ApiError(422, "no_road_data", "There is no road data for most of this trip.")
    try:
        directions = region.engine.find_directions(Dataset.DURATION, waypoints)
    except NoPathError:
        raise ApiError(422, "no_route", "This trip doesn’t follow connected roads.") from None
    return assemble_route(region.roads, directions)


def _thin_track(points: Sequence[LatLon]) -> list[LatLon]:
    spacing_m = max(MIN_FIX_SPACING_M, get_length_m(points) / MAX_FIX_COUNT)
    fixes = list(points[:1])
    for point in points[1:]:
        if get_distance_m(fixes[-1], point) >= spacing_m:
            fixes.append(point)
    if len(fixes) > 1:
        fixes[-1] = points[-1]
    return fixes
