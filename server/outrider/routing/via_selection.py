"""Picks the via points that are worth combining for one request."""

import numpy as np

from outrider.geodata.engine_types import Dataset, Waypoint
from outrider.geodata.lines import get_distances_m, get_vectors_m
from outrider.geodata.region import Region
from outrider.geometry import METRES_PER_DEGREE

# The straight lines through a via point add up to at most this many times the fastest route.
MAX_DISTANCE_RATIO = 1.2
# One via point is kept per grid cell, and the fastest route is this many cells long.
CELLS_PER_ROUTE = 30
POOL_SIZE = 70
VIA_POINT_COUNT = 30


def select_via_points(
    region: Region, start: Waypoint, end: Waypoint, distance_m: float, max_duration_s: float
) -> np.ndarray:
    """Return the bendiest via points within `max_duration_s`, ordered from `start` to `end`."""
    pool = _select_pool(region.via_points, start, end, distance_m)
    if len(pool) == 0:
        return pool
    waypoints = [Waypoint((lat, lon)) for lat, lon in pool["position"].tolist()]
    # One table instead of two: the duration from the end stands in for the duration to it.
    before_s, after_s = region.engine.get_durations_s(Dataset.DURATION, [start, end], waypoints)
    totals_s = before_s + after_s
    indices = np.flatnonzero(totals_s <= max_duration_s)
    # Of two equally bendy points, the smaller detour leaves more time for the others.
    values = pool["bend_length_m"][indices] / totals_s[indices] ** 2
    indices = indices[np.argsort(-values, kind="stable")[:VIA_POINT_COUNT]]
    progress = before_s[indices] - after_s[indices]
    selected: np.ndarray = pool[indices[np.argsort(progress)]]
    return selected


def _select_pool(
    via_points: np.ndarray, start: Waypoint, end: Waypoint, distance_m: float
) -> np.ndarray:
    """Return via points in an ellipse around both ends, spread over it, the bendiest first."""
    ends = np.array([start.position, end.position])
    reach_m = MAX_DISTANCE_RATIO * distance_m
    lat_range = ends[:, 0].mean() + np.array([-0.5, 0.5]) * reach_m / METRES_PER_DEGREE
    points = via_points[slice(*np.searchsorted(via_points["position"][:, 0], lat_range))]
    points = points[get_distances_m(ends[:, None], points["position"]).sum(axis=0) <= reach_m]
    points = points[np.argsort(-points["bend_length_m"], kind="stable")]

    cells = get_vectors_m(ends[0], points["position"]) // (distance_m / CELLS_PER_ROUTE)
    _, indices = np.unique(cells[:, 0] + 1j * cells[:, 1], return_index=True)
    pool: np.ndarray = points[np.sort(indices)[:POOL_SIZE]]
    return pool
