"""Routes a rider to a published line, and then along it."""

from collections.abc import Sequence
from itertools import compress

import numpy as np

from outrider.errors import ApiError
from outrider.geodata.engine_types import Dataset, NoPathError, Waypoint
from outrider.geodata.lines import Floats, get_distances_m
from outrider.geodata.region import Region
from outrider.geometry import LatLon
from outrider.routing.assembly import assemble_route
from outrider.routing.endpoints import check_within_reach, create_no_route_error, resolve_start
from outrider.routing.line_waypoints import WAYPOINT_SPACING_M, sample_line, split_at_u_turns
from outrider.routing.schemas import Route

# A rider who is on the first part of the line already is not sent back to its start.
START_WINDOW_M = 500
ON_LINE_DISTANCE_M = 60
# A rider who left the line rejoins within this much of it, plus twice the distance from it.
REJOIN_WINDOW_M = 3000
MAX_REJOIN_POINT_COUNT = 100
# Skipping a metre of the line is worth this long: less than riding it takes at any speed.
SKIP_CREDIT_S_PER_M = 0.025


def route_along_line(
    region: Region,
    origin: LatLon,
    line: Sequence[LatLon],
    heading: float | None = None,
    remaining_m: float | None = None,
) -> Route:
    """With `remaining_m`, rejoin the last `remaining_m` metres of `line` instead of its start."""
    waypoints, offsets_m = sample_line(np.array(line), remaining_m)
    check_within_reach(origin, waypoints[0].position)
    start = resolve_start(region, origin, heading)
    is_on_road = [region.engine.snap(waypoint) is not None for waypoint in waypoints]
    waypoints = [point._replace(radius_m=None) for point in compress(waypoints, is_on_road)]
    if len(waypoints) < len(is_on_road) / 2:
        raise ApiError(422, "no_road_data", "There is no road data for most of this ride.")

    offsets_m = offsets_m[is_on_road] - offsets_m[0]
    window_m = _get_join_window_m(origin, waypoints, offsets_m, remaining_m is not None)
    try:
        first_index = _choose_join_index(region, start, waypoints, offsets_m, window_m)
        parts = split_at_u_turns([start, *waypoints[first_index:]])
        legs = [region.engine.find_directions(Dataset.DURATION, part)[0] for part in parts]
    except NoPathError:
        raise create_no_route_error() from None
    return assemble_route(region.roads, legs)


def _get_join_window_m(
    origin: LatLon, waypoints: Sequence[Waypoint], offsets_m: Floats, is_rejoining: bool
) -> float:
    """Return how far along the waypoints the rider may join them."""
    positions = np.array([waypoint.position for waypoint in waypoints])
    distances_m = get_distances_m(np.array(origin), positions)
    # A loop ends where it starts, and joining its second half would skip the ride.
    half_m = float(offsets_m[-1]) / 2
    if is_rejoining:
        window_m = REJOIN_WINDOW_M + 2 * float(distances_m[0])
        is_loop = get_distances_m(positions[0], positions[-1]) < half_m
        return min(window_m, half_m) if is_loop else window_m
    is_on_line = (distances_m[offsets_m <= START_WINDOW_M] <= ON_LINE_DISTANCE_M).any()
    return min(START_WINDOW_M + 2 * WAYPOINT_SPACING_M, half_m) if is_on_line else 0


def _choose_join_index(
    region: Region,
    start: Waypoint,
    waypoints: Sequence[Waypoint],
    offsets_m: Floats,
    window_m: float,
) -> int:
    count = max(int(offsets_m.searchsorted(window_m, side="right")), 1)
    indices = list(range(0, count, 1 + count // MAX_REJOIN_POINT_COUNT))
    destinations = [waypoints[index] for index in indices]
    (durations_s,) = region.engine.get_durations_s(Dataset.DURATION, [start], destinations)
    return indices[np.argmin(durations_s - SKIP_CREDIT_S_PER_M * offsets_m[indices])]
