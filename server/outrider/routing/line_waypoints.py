"""Waypoints that hold a route to a line that already follows the roads."""

from itertools import pairwise

import numpy as np

from outrider.geodata.engine_types import Waypoint
from outrider.geodata.lines import (
    Floats,
    get_bearings_deg,
    get_offsets_m,
    get_turn_angles_deg,
    interpolate_points,
)
from outrider.geometry import get_distance_m
from outrider.routing.endpoints import create_no_route_error

# Between waypoints this close, the fastest path is the line itself.
WAYPOINT_SPACING_M = 60
MAX_WAYPOINT_COUNT = 10_000
# Waypoints keep this far from the line's vertices, where another road may join.
VERTEX_MARGIN_M = 1.5
# A waypoint further than this from a road lies where the map has changed since publication.
MAX_SNAP_DISTANCE_M = 5
MIN_U_TURN_DEG = 175


def sample_line(line: Floats, remaining_m: float | None) -> tuple[list[Waypoint], Floats]:
    """Return waypoints on `line`, or on its last `remaining_m`, with their offsets."""
    vertex_offsets_m = get_offsets_m(line)
    segments = np.flatnonzero(np.diff(vertex_offsets_m) >= 2 * VERTEX_MARGIN_M)
    if len(segments) == 0:
        raise create_no_route_error()
    firsts_m = vertex_offsets_m[segments] + VERTEX_MARGIN_M
    lasts_m = vertex_offsets_m[segments + 1] - VERTEX_MARGIN_M
    bearings = get_bearings_deg(line[segments], line[segments + 1])

    length_m = vertex_offsets_m[-1]
    start_m = 0 if remaining_m is None else max(length_m - remaining_m, 0)
    spacing_m = max(WAYPOINT_SPACING_M, length_m / MAX_WAYPOINT_COUNT)
    is_u_turn = np.abs(get_turn_angles_deg(bearings[:-1], bearings[1:])) >= MIN_U_TURN_DEG
    targets_m = np.concatenate(
        [
            np.arange(start_m, length_m, spacing_m),
            [length_m],
            lasts_m[:-1][is_u_turn],
            firsts_m[1:][is_u_turn],
        ]
    )
    targets_m = targets_m[targets_m >= start_m]
    indices = lasts_m.searchsorted(targets_m).clip(max=len(segments) - 1)
    offsets_m, order = np.unique(
        targets_m.clip(firsts_m[indices], lasts_m[indices]), return_index=True
    )

    positions = interpolate_points(line, vertex_offsets_m, offsets_m).tolist()
    waypoints = [
        Waypoint((lat, lon), bearing, MAX_SNAP_DISTANCE_M)
        for (lat, lon), bearing in zip(positions, bearings[indices[order]].tolist(), strict=True)
    ]
    return waypoints, offsets_m


def split_at_u_turns(waypoints: list[Waypoint]) -> list[list[Waypoint]]:
    """Cut where the line turns round on the road, which the engine would do only at a junction."""
    parts = [waypoints[:2]]
    for previous, waypoint in pairwise(waypoints[1:]):
        turn_deg = abs(get_turn_angles_deg(previous.bearing or 0, waypoint.bearing or 0))
        is_same_point = get_distance_m(previous.position, waypoint.position) < VERTEX_MARGIN_M
        if turn_deg >= MIN_U_TURN_DEG and is_same_point:
            parts.append([])
        parts[-1].append(waypoint)
    return [part for part in parts if len(part) > 1]
