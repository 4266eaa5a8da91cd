"""The most probable road ahead of a rider who has no destination."""

import numpy as np

from outrider.errors import ApiError
from outrider.geodata.engine_types import Dataset, Waypoint
from outrider.geodata.lines import (
    Floats,
    get_bearings_deg,
    get_distances_m,
    get_offsets_m,
    get_turn_angles_deg,
    interpolate_points,
)
from outrider.geodata.polylines import encode_line
from outrider.geodata.region import Region
from outrider.geodata.road_classes import RoadFlag
from outrider.geodata.road_table import NO_EDGE, RoadTable
from outrider.geometry import LatLon
from outrider.routing.bends import find_bends
from outrider.routing.schemas import LookaheadPath

PATH_LENGTH_M = 2000
MAX_SNAP_DISTANCE_M = 50
# Where its stroke ends, the path goes on only by a turn as gentle as this.
MAX_TURN_DEG = 60
RANK_STEP_PENALTY_DEG = 20


def find_lookahead_path(region: Region, position: LatLon, heading: float) -> LookaheadPath:
    roads = region.roads
    waypoint = Waypoint(position, heading, MAX_SNAP_DISTANCE_M)
    start = region.engine.snap(waypoint)
    edge = NO_EDGE if start is None else _find_current_edge(region, waypoint)
    if start is None or edge == NO_EDGE:
        raise ApiError(422, "no_road_data", "There is no road data here.")

    edges = np.array(_follow_road(roads, edge, np.array(start)))
    line = _truncate_line(np.vstack([start, roads.get_end_values("positions", edges)]))
    bends = find_bends(roads, line, get_offsets_m(line), edges[: len(line) - 1])
    return LookaheadPath(polyline=encode_line(line), bends=bends)


def _find_current_edge(region: Region, waypoint: Waypoint) -> int:
    # OSRM's nearest service reports a wrong second node, but an empty route reports both.
    (path,) = region.engine.find_paths(Dataset.DURATION, waypoint, waypoint)
    return int(region.roads.find_edges(path.node_ids)[0])


def _follow_road(roads: RoadTable, first_edge: int, position: Floats) -> list[int]:
    edges = [first_edge]
    length_m = float(get_distances_m(position, _get_ends(roads, first_edge)[1]))
    while length_m < PATH_LENGTH_M:
        next_edges = _choose_next_edges(roads, edges[-1])
        if not next_edges or next_edges[-1] in edges:
            break
        edges += next_edges
        length_m += float(np.diff(roads.segments["chainages_m"][np.array(next_edges) // 2]).sum())
    return edges


def _choose_next_edges(roads: RoadTable, edge: int) -> list[int]:
    """Return the next edge, the edges round a roundabout with its exit, or none at a T junction."""
    onward = _list_onward_edges(roads, edge)
    if ring_edges := [item for item in onward if _has_flag(roads, item, RoadFlag.ROUNDABOUT)]:
        return _cross_roundabout(roads, edge, ring_edges[0])
    stroke_ids = roads.segments["stroke_id"]
    if same_road := [item for item in onward if stroke_ids[item // 2] == stroke_ids[edge // 2]]:
        return same_road[:1]
    gentle = [item for item in onward if _get_turn_deg(roads, edge, item) <= MAX_TURN_DEG]
    return [min(gentle, key=lambda item: _get_turn_cost(roads, edge, item))] if gentle else []


def _cross_roundabout(roads: RoadTable, entry_edge: int, ring_edge: int) -> list[int]:
    ring: list[int] = []
    crossings = []
    next_ring_edges = [ring_edge]
    while next_ring_edges and next_ring_edges[0] not in ring:
        ring.append(next_ring_edges[0])
        onward = _list_onward_edges(roads, ring[-1])
        next_ring_edges = [item for item in onward if _has_flag(roads, item, RoadFlag.ROUNDABOUT)]
        crossings += [[*ring, item] for item in onward if item not in next_ring_edges]
    return min(
        crossings, key=lambda edges: _get_turn_cost(roads, entry_edge, edges[-1]), default=[]
    )


def _list_onward_edges(roads: RoadTable, edge: int) -> list[int]:
    node_id = int(roads.segments["node_ids"][edge // 2, 1 - edge % 2])
    return [item for item in roads.find_outgoing_edges(node_id).tolist() if item != edge ^ 1]


def _get_turn_cost(roads: RoadTable, edge: int, next_edge: int) -> float:
    rank = int(roads.segments["rank"][next_edge // 2])
    return _get_turn_deg(roads, edge, next_edge) - RANK_STEP_PENALTY_DEG * rank


def _get_turn_deg(roads: RoadTable, edge: int, next_edge: int) -> float:
    bearings = _get_bearing_deg(roads, edge), _get_bearing_deg(roads, next_edge)
    return abs(float(get_turn_angles_deg(*bearings)))


def _get_bearing_deg(roads: RoadTable, edge: int) -> float:
    return float(get_bearings_deg(*_get_ends(roads, edge)))


def _get_ends(roads: RoadTable, edge: int) -> tuple[Floats, Floats]:
    positions = roads.segments["positions"][edge // 2]
    return positions[edge % 2], positions[1 - edge % 2]


def _has_flag(roads: RoadTable, edge: int, flag: RoadFlag) -> bool:
    return bool(int(roads.segments["flags"][edge // 2]) & flag)


def _truncate_line(line: Floats) -> Floats:
    offsets_m = get_offsets_m(line)
    if offsets_m[-1] <= PATH_LENGTH_M:
        return line
    end = interpolate_points(line, offsets_m, np.array([PATH_LENGTH_M], dtype=float))
    return np.vstack([line[offsets_m < PATH_LENGTH_M], end])
