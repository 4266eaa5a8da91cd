"""Finds the bendiest sequences of legs within a duration: a resource-constrained best path."""

from dataclasses import dataclass

import numpy as np

from outrider.geodata.lines import Booleans, Floats, Integers, find_runs
from outrider.routing.via_graph import ViaGraph

# At each vertex, the best partial plan is kept for each duration bucket. Fewer buckets lose the
# plans that skip a mediocre road by motorway, to spend the time on a better one later.
DURATION_BUCKET_COUNT = 64
MAX_PLAN_COUNT = 8
# A via point has to add this much bend to be worth its detour.
VIA_POINT_PENALTY_M = 100

NO_ARC = -1


@dataclass(frozen=True)
class Plan:
    arcs: tuple[int, ...]
    bend_score: float


def find_plans(
    graph: ViaGraph, is_allowed: Booleans, max_duration_s: float, target_bend_share: float
) -> list[Plan]:
    """Return the best plan of each of MAX_PLAN_COUNT duration ranges that has one.

    A share of bends is not additive, so plans compete by the bend length that they gain over a
    road of `target_bend_share`.
    """
    gains_m = graph.bend_lengths_m - target_bend_share * graph.distances_m - VIA_POINT_PENALTY_M
    remaining_s = _get_remaining_durations_s(graph)
    slack_s = max(max_duration_s - remaining_s[0], 1)

    vertex_count = len(graph.waypoints)
    shape = (vertex_count, DURATION_BUCKET_COUNT)
    best_gains_m, durations_s = np.full(shape, -np.inf), np.full(shape, np.inf)
    last_arcs, previous_buckets = np.full(shape, NO_ARC), np.zeros(shape, dtype=int)
    best_gains_m[0, 0] = durations_s[0, 0] = 0

    for arcs in _group_arcs(graph.targets, is_allowed):
        target, sources = graph.targets[arcs[0]], graph.sources[arcs]
        arrivals_s = durations_s[sources] + graph.durations_s[arcs, None]
        rows, columns = np.nonzero(arrivals_s + remaining_s[target] <= max_duration_s)
        if len(rows) == 0:
            continue
        arrivals_s = arrivals_s[rows, columns]
        totals_m = best_gains_m[sources[rows], columns] + gains_m[arcs[rows]]
        unused_shares = (max_duration_s - remaining_s[target] - arrivals_s) / slack_s
        buckets = (unused_shares * (DURATION_BUCKET_COUNT - 1)).round().astype(int)

        np.maximum.at(best_gains_m[target], buckets, totals_m)
        winners = np.flatnonzero(totals_m == best_gains_m[target, buckets])
        cells = target, buckets[winners]
        durations_s[cells] = arrivals_s[winners]
        last_arcs[cells] = arcs[rows[winners]]
        previous_buckets[cells] = columns[winners]

    end = vertex_count - 2
    bucket_ranges = np.split(np.arange(DURATION_BUCKET_COUNT), MAX_PLAN_COUNT)
    best_buckets = [int(buckets[best_gains_m[end, buckets].argmax()]) for buckets in bucket_ranges]
    return [
        _trace_plan(graph, last_arcs, previous_buckets, end, bucket)
        for bucket in best_buckets
        if last_arcs[end, bucket] != NO_ARC
    ]


def _group_arcs(vertices: Integers, is_allowed: Booleans) -> list[Integers]:
    """Return the allowed arcs, grouped by their entry in `vertices`, in ascending order."""
    arcs = np.flatnonzero(is_allowed)
    arcs = arcs[np.argsort(vertices[arcs], kind="stable")]
    starts, ends = find_runs(vertices[arcs])
    return [arcs[start:end] for start, end in zip(starts, ends, strict=True) if end > start]


def _get_remaining_durations_s(graph: ViaGraph) -> Floats:
    """Return the shortest duration from each vertex to the end."""
    remaining_s = np.full(len(graph.waypoints), np.inf)
    remaining_s[-2] = 0
    for arcs in reversed(_group_arcs(graph.sources, np.ones(len(graph.sources), dtype=bool))):
        durations_s = graph.durations_s[arcs] + remaining_s[graph.targets[arcs]]
        remaining_s[graph.sources[arcs[0]]] = durations_s.min()
    return remaining_s


def _trace_plan(
    graph: ViaGraph, last_arcs: Integers, previous_buckets: Integers, vertex: int, bucket: int
) -> Plan:
    arcs: list[int] = []
    while vertex != 0:
        arcs.insert(0, int(last_arcs[vertex, bucket]))
        vertex, bucket = graph.sources[arcs[0]], previous_buckets[vertex, bucket]
    bend_share = graph.bend_lengths_m[arcs].sum() / graph.distances_m[arcs].sum().clip(min=1)
    return Plan(tuple(arcs), float(100 * bend_share))
