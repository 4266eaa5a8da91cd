"""Puts a recorded track on the roads that were ridden."""

from collections.abc import Sequence
from itertools import compress, pairwise

import numpy as np

from outrider.errors import ApiError
from outrider.geodata.engine import Engine
from outrider.geodata.engine_types import Dataset, NoPathError, RoadPath, Waypoint
from outrider.geodata.lines import Booleans, get_distances_m
from outrider.geodata.region import Region
from outrider.geometry import LatLon, get_distance_m, get_length_m
from outrider.routing.assembly import assemble_route
from outrider.routing.schemas import Route

# Closer fixes add no information, and the noise of a stop would look like U-turns.
MIN_FIX_SPACING_M = 50
MAX_FIX_COUNT = 10_000
FIX_ACCURACY_M = 10
MIN_MATCHED_SHARE = 0.5

# A leg this much longer than the straight line goes round by the next junction.
MAX_LEG_EXCESS_M = 400
MAX_CLEANING_ROUND_COUNT = 3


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
        parts = _split_at_u_turns(region.engine, _drop_mismatches(region.engine, waypoints))
        legs = [region.engine.find_directions(Dataset.DURATION, part)[0] for part in parts]
    except NoPathError:
        raise ApiError(422, "no_route", "This trip doesn’t follow connected roads.") from None
    return assemble_route(region.roads, legs)


def _drop_mismatches(engine: Engine, waypoints: list[Waypoint]) -> list[Waypoint]:
    """Drop the fixes that lie in a side street, across a hairpin or on the other carriageway.

    A real U-turn outlasts the rounds, and only loses its last few fixes.
    """
    for _ in range(MAX_CLEANING_ROUND_COUNT):
        paths = engine.find_leg_paths(Dataset.DURATION, waypoints)
        positions = np.array([waypoint.position for waypoint in waypoints])
        lengths_m = np.array([path.lengths_m.sum() for path in paths])
        is_long = lengths_m > get_distances_m(positions[:-1], positions[1:]) + MAX_LEG_EXCESS_M
        is_suspect = is_long[:-1] | is_long[1:] | _find_u_turns(paths)
        if not is_suspect.any():
            break
        waypoints = [waypoints[0], *compress(waypoints[1:-1], ~is_suspect), waypoints[-1]]
    return waypoints


def _split_at_u_turns(engine: Engine, waypoints: list[Waypoint]) -> list[list[Waypoint]]:
    is_u_turn = _find_u_turns(engine.find_leg_paths(Dataset.DURATION, waypoints))
    boundaries = [0, *(np.flatnonzero(is_u_turn) + 1), len(waypoints) - 1]
    return [waypoints[first : last + 1] for first, last in pairwise(boundaries)]


def _find_u_turns(paths: list[RoadPath]) -> Booleans:
    """Return, for each waypoint between two paths, whether the second goes back on the first."""
    is_u_turn = [before.node_ids[-2] == after.node_ids[1] for before, after in pairwise(paths)]
    return np.array(is_u_turn, dtype=bool)


def _thin_track(points: Sequence[LatLon]) -> list[LatLon]:
    spacing_m = max(MIN_FIX_SPACING_M, get_length_m(points) / MAX_FIX_COUNT)
    fixes = list(points[:1])
    for point in points[1:]:
        if get_distance_m(fixes[-1], point) >= spacing_m:
            fixes.append(point)
    if len(fixes) > 1:
        fixes[-1] = points[-1]
    return fixes
