"""Decides, at each node, which segment continues which.

Segment `i` has the ends `2 * i` (its first node) and `2 * i + 1` (its second).
"""

from dataclasses import dataclass

import numpy as np

from outrider.geodata.lines import (
    Booleans,
    Floats,
    Integers,
    find_runs,
    get_bearings_deg,
    get_turn_angles_deg,
)
from outrider.geodata.road_classes import RoadFlag
from outrider.geodata.road_reader import Segments

NO_END = -1

# The largest turn at a node that is still the road itself, by what meets there.
MAX_TURN_WITHOUT_JUNCTION_SAME_ROAD_DEG = 150
MAX_TURN_WITHOUT_JUNCTION_DEG = 60
MAX_TURN_PAST_MINOR_ROAD_DEG = 65
MAX_TURN_SAME_ROAD_DEG = 45
MAX_TURN_DEG = 25

# Added to the turn angle to rank the possible continuations.
OTHER_ROAD_PENALTY_DEG = 30
RANK_STEP_PENALTY_DEG = 10

# Two one-way carriageways that meet more sharply than this split around an island.
MIN_SPLAY_TURN_DEG = 110


@dataclass(frozen=True)
class Junctions:
    # For each end, the end that continues it, or NO_END.
    partners: Integers
    # Nodes where carriageways split or enter a roundabout.
    splay_node_ids: Integers


def resolve_junctions(segments: Segments) -> Junctions:
    node_ids = segments.node_ids.ravel()
    way_indices = np.repeat(segments.way_indices, 2)
    ways = segments.ways[way_indices]
    bearings = get_bearings_deg(segments.positions, segments.positions[:, ::-1]).ravel()
    # 1 if traffic can only leave the node by this end, -1 if it can only arrive, otherwise 0.
    flows = ways["oneway"] * np.tile(np.int8([1, -1]), len(segments.node_ids))
    is_roundabout = (ways["flags"] & RoadFlag.ROUNDABOUT) > 0

    first, second, side_ranks = _list_end_pairs(node_ids, ways["rank"])
    turns_deg = np.abs(get_turn_angles_deg(bearings[first] + 180, bearings[second]))
    is_same_road = (way_indices[first] == way_indices[second]) | _have_same_label(
        ways[first], ways[second]
    )
    is_passable = flows[first] * flows[second] != 1
    is_splay = (flows[first] * flows[second] == -1) & (turns_deg > MIN_SPLAY_TURN_DEG)

    lower_ranks = np.minimum(ways["rank"][first], ways["rank"][second])
    can_continue = (
        is_passable
        & (is_roundabout[first] == is_roundabout[second])
        & (turns_deg <= _get_max_turns_deg(is_same_road, lower_ranks, side_ranks))
    )
    costs = (
        turns_deg
        + OTHER_ROAD_PENALTY_DEG * ~is_same_road
        + RANK_STEP_PENALTY_DEG * (ways["rank"].max() - lower_ranks)
    )
    return Junctions(
        partners=_match_ends(
            node_ids, first[can_continue], second[can_continue], costs[can_continue]
        ),
        splay_node_ids=np.union1d(
            node_ids[first[is_splay & (side_ranks >= 0)]], node_ids[is_roundabout]
        ),
    )


def _list_end_pairs(node_ids: Integers, ranks: Integers) -> tuple[Integers, Integers, Integers]:
    """Return each pair of ends at a node, and the highest rank of the other ends there, or -1."""
    order = np.lexsort((-ranks, node_ids))
    starts, stops = find_runs(node_ids[order])
    pairs = [np.empty((3, 0), dtype=np.int64)]
    for second in range(1, int((stops - starts).max())):
        starts, stops = starts[stops - starts > second], stops[stops - starts > second]
        for first in range(second):
            side = starts + min({0, 1, 2} - {first, second})
            side_ranks = np.where(side < stops, ranks[order.take(side, mode="clip")], -1)
            pairs.append(np.stack([order[starts + first], order[starts + second], side_ranks]))
    firsts, seconds, side_ranks = np.hstack(pairs)
    return firsts, seconds, side_ranks


def _have_same_label(ways: np.ndarray, other_ways: np.ndarray) -> Booleans:
    matches = [(ways[key] == other_ways[key]) & (ways[key] != 0) for key in ("name", "ref")]
    has_match: Booleans = np.any(matches, axis=0)
    return has_match


def _get_max_turns_deg(is_same_road: Booleans, ranks: Integers, side_ranks: Integers) -> Floats:
    # A driveway (rank 0) beside a road makes no junction.
    has_no_junction = side_ranks < np.minimum(ranks, 1)
    return np.select(
        [has_no_junction & is_same_road, has_no_junction, side_ranks < ranks, is_same_road],
        [
            MAX_TURN_WITHOUT_JUNCTION_SAME_ROAD_DEG,
            MAX_TURN_WITHOUT_JUNCTION_DEG,
            np.where(is_same_road, MAX_TURN_PAST_MINOR_ROAD_DEG, MAX_TURN_SAME_ROAD_DEG),
            MAX_TURN_SAME_ROAD_DEG,
        ],
        MAX_TURN_DEG,
    )


def _match_ends(node_ids: Integers, first: Integers, second: Integers, costs: Floats) -> Integers:
    """Match greedily: each round joins the cheapest free pair of ends at every node."""
    partners = np.full(len(node_ids), NO_END)
    order = np.lexsort((costs, node_ids[first]))
    first, second = first[order], second[order]
    while len(first):
        cheapest, _ = find_runs(node_ids[first])
        partners[first[cheapest]] = second[cheapest]
        partners[second[cheapest]] = first[cheapest]
        is_free = (partners[first] == NO_END) & (partners[second] == NO_END)
        first, second = first[is_free], second[is_free]
    return partners
