"""Gathers the candidates among which the fun and compromise modes choose."""

import numpy as np

from outrider.geodata.engine_types import Dataset, Waypoint
from outrider.geodata.region import Region
from outrider.routing.candidates import Candidate, LegCache
from outrider.routing.defects import find_defects
from outrider.routing.modes import MAX_DURATION_RATIO
from outrider.routing.via_graph import ViaGraph, build_via_graph
from outrider.routing.via_plans import find_plans
from outrider.routing.via_selection import select_via_points

MAX_ROUND_COUNT = 4


def find_bend_candidates(
    region: Region, legs: LegCache, start: Waypoint, end: Waypoint, fastest: Candidate
) -> list[Candidate]:
    max_duration_s = MAX_DURATION_RATIO * fastest.duration_s
    direct = legs.find_direct_candidates(Dataset.BEND, start, end)
    candidates = [item for item in direct if not find_defects(region.roads, item, fastest).any()]

    via_points = select_via_points(region, start, end, fastest.distance_m, max_duration_s)
    if len(via_points) == 0:
        return candidates
    graph = build_via_graph(region.engine, start, end, via_points, fastest, direct[0])
    target_bend_share = direct[0].bend_score / 100
    return candidates + _route_plans(region, legs, graph, fastest, target_bend_share)


def _route_plans(
    region: Region, legs: LegCache, graph: ViaGraph, fastest: Candidate, target_bend_share: float
) -> list[Candidate]:
    """Route the best plans, banning legs with a defect, until the best plan has none."""
    max_duration_s = MAX_DURATION_RATIO * fastest.duration_s
    is_allowed = np.ones(len(graph.sources), dtype=bool)
    candidates: dict[tuple[int, ...], Candidate] = {}
    for _ in range(MAX_ROUND_COUNT):
        plans = find_plans(graph, is_allowed, max_duration_s, target_bend_share)
        plans.sort(key=lambda plan: plan.bend_score, reverse=True)
        for plan in plans:
            if plan.arcs in candidates or not is_allowed[list(plan.arcs)].all():
                continue
            candidate = legs.create_candidate([graph.get_leg(arc) for arc in plan.arcs])
            is_defect = find_defects(region.roads, candidate, fastest)
            if is_defect.any():
                defects_m = np.bincount(candidate.leg_indices, candidate.lengths_m * is_defect)
                is_allowed[plan.arcs[defects_m.argmax()]] = False
            else:
                candidates[plan.arcs] = candidate
        if not plans or plans[0].arcs in candidates:
            break
    return list(candidates.values())
