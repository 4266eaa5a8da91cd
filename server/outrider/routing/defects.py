"""What makes a candidate a bad ride, whatever its score."""

import numpy as np

from outrider.geodata.lines import Booleans, find_runs
from outrider.geodata.road_classes import RoadFlag
from outrider.geodata.road_table import NO_EDGE, RoadTable
from outrider.routing.candidates import Candidate

# A route that leaves a road for lesser streets and is back on it within this distance.
MAX_DETOUR_LENGTH_M = 1000
# Below this, the route only crosses a junction or passes a traffic island.
MIN_DETOUR_LENGTH_M = 30
# How far the share of residential streets may exceed that of the fastest route.
MAX_EXTRA_RESIDENTIAL_SHARE = 0.05


def find_defects(roads: RoadTable, candidate: Candidate, fastest: Candidate) -> Booleans:
    """Mark the segments that repeat a road, make a side-street detour, or add too many streets.

    The fastest route can repeat and detour, to turn round or obey a restriction: those are excused.
    """
    is_defect = find_repeats(roads, candidate) | find_detours(roads, candidate)
    if is_defect.any():
        is_fastest_defect = find_repeats(roads, fastest) | find_detours(roads, fastest)
        is_defect &= ~np.isin(candidate.edges, fastest.edges[is_fastest_defect])
    extra_share = get_residential_share(roads, candidate) - get_residential_share(roads, fastest)
    if extra_share > MAX_EXTRA_RESIDENTIAL_SHARE:
        is_defect |= roads.has_flag(candidate.edges, RoadFlag.RESIDENTIAL)
    return is_defect


def get_residential_share(roads: RoadTable, candidate: Candidate) -> float:
    is_residential = roads.has_flag(candidate.edges, RoadFlag.RESIDENTIAL)
    return float(candidate.lengths_m[is_residential].sum()) / max(candidate.distance_m, 1)


def find_repeats(roads: RoadTable, candidate: Candidate) -> Booleans:
    """Mark the segments that lead to a node that the route passes more than once."""
    edges = candidate.edges
    indices, _ = find_runs(edges)
    indices = indices[edges[indices] != NO_EDGE]
    node_ids = roads.get_end_values("node_ids", edges[indices])
    _, inverse, counts = np.unique(node_ids, return_inverse=True, return_counts=True)
    is_repeat = np.zeros(len(edges), dtype=bool)
    is_repeat[indices] = counts[inverse] > 1
    return is_repeat


def find_detours(roads: RoadTable, candidate: Candidate) -> Booleans:
    edges = candidate.edges
    stroke_ids = roads.get_values("stroke_id", edges, ferry_value=-1)
    ranks = roads.get_values("rank", edges)
    is_roundabout = roads.has_flag(edges, RoadFlag.ROUNDABOUT)
    offsets_m = np.cumulative_sum(candidate.lengths_m, include_initial=True)

    is_detour = np.zeros(len(edges), dtype=bool)
    exit_indices: dict[int, int] = {}
    starts, ends = find_runs(stroke_ids)
    for stroke_id, start, end in zip(stroke_ids[starts].tolist(), starts, ends, strict=True):
        exit_index = exit_indices.get(stroke_id)
        exit_indices[stroke_id] = end
        if exit_index is None or offsets_m[start] - offsets_m[exit_index] > MAX_DETOUR_LENGTH_M:
            continue
        between = slice(exit_index, start)
        is_lesser = (ranks[between] < ranks[start]) & ~is_roundabout[between]
        if candidate.lengths_m[between][is_lesser].sum() >= MIN_DETOUR_LENGTH_M:
            is_detour[between] = True
    return is_detour
