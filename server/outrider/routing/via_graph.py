"""The duration, distance and bend length of every leg between a request's via points."""

from dataclasses import dataclass

import numpy as np

from outrider.geodata.engine import Engine
from outrider.geodata.engine_types import BEND_LENGTH_S_PER_M, Dataset, Table, Waypoint
from outrider.geodata.lines import Floats, Integers
from outrider.routing.candidates import Candidate, Leg
from outrider.routing.modes import MAX_DURATION_RATIO


@dataclass(frozen=True)
class ViaGraph:
    """A directed acyclic graph whose arcs are legs.

    Stop 0 is the start, the last stop is the end, and the via points lie in between. Stop `i` has
    the vertices `2 * i` and `2 * i + 1`, one per direction; the start and the end use the first.
    The arrays have one entry per arc.
    """

    waypoints: list[Waypoint]
    datasets: list[Dataset]
    sources: Integers
    targets: Integers
    durations_s: Floats
    distances_m: Floats
    bend_lengths_m: Floats

    def get_leg(self, arc: int) -> Leg:
        start, end = self.waypoints[self.sources[arc]], self.waypoints[self.targets[arc]]
        return Leg(self.datasets[arc], start, end)


def build_via_graph(
    engine: Engine,
    start: Waypoint,
    end: Waypoint,
    via_points: np.ndarray,
    fastest: Candidate,
    bendiest: Candidate,
) -> ViaGraph:
    """`fastest` and `bendiest` are the direct routes of the DURATION and BEND datasets."""
    waypoints = [start, start]
    for (lat, lon), bearing in zip(
        via_points["position"].tolist(), via_points["bearing"].tolist(), strict=True
    ):
        waypoints += [Waypoint((lat, lon), bearing), Waypoint((lat, lon), bearing + 180)]
    waypoints += [end, end]

    stops = waypoints[:-2], waypoints[2:]
    bend_table = engine.get_table(Dataset.BEND, *stops)
    with np.errstate(invalid="ignore"):
        added_s = engine.get_durations_s(Dataset.BEND_LENGTH, *stops) - bend_table.durations_s
    layers = [(Dataset.BEND, bend_table, added_s / BEND_LENGTH_S_PER_M)]
    # Beside a motorway, bends all the way take too long, and the fastest legs make up the time.
    if bendiest.duration_s > MAX_DURATION_RATIO * fastest.duration_s:
        fast_table = engine.get_table(Dataset.DURATION, *stops)
        estimates_m = _estimate_bend_lengths_m(fast_table, fastest, bendiest)
        layers.append((Dataset.DURATION, fast_table, estimates_m))

    datasets: list[Dataset] = []
    columns = []
    for dataset, table, bend_lengths_m in layers:
        cells = _find_natural_legs(table.durations_s)
        datasets += [dataset] * len(cells[0])
        measures = (table.durations_s[cells], table.distances_m[cells], bend_lengths_m[cells])
        columns.append((cells[0], cells[1] + 2, *measures))
    return ViaGraph(waypoints, datasets, *map(np.concatenate, zip(*columns, strict=True)))


def _estimate_bend_lengths_m(table: Table, fastest: Candidate, bendiest: Candidate) -> Floats:
    """Interpolate each leg's bend share between those of the two routes, by its mean speed.

    A fastest leg from a via point rides bends as far as the next interchange, which slows it.
    """
    routes = sorted([fastest, bendiest], key=lambda route: route.duration_s / route.distance_m)
    paces_s_per_m = [route.duration_s / route.distance_m for route in routes]
    shares = [route.bend_score / 100 for route in routes]
    distances_m = np.nan_to_num(table.distances_m, posinf=0).clip(min=1)
    return distances_m * np.interp(table.durations_s / distances_m, paces_s_per_m, shares)


def _find_natural_legs(durations_s: Floats) -> tuple[Integers, Integers]:
    """Return, from each stop to each later one, the cell of the quickest pair of directions.

    The other three turn round somewhere. Two natural legs that continue straight through a via
    point are branches of its shortest-path tree, so they cannot repeat each other.
    """
    stop_count = len(durations_s) // 2
    blocks = durations_s.reshape(stop_count, 2, stop_count, 2).transpose(0, 2, 1, 3)
    sources, targets = np.triu_indices(stop_count)
    source_sides, target_sides = np.divmod(
        blocks[sources, targets].reshape(-1, 4).argmin(axis=1), 2
    )
    rows, columns = 2 * sources + source_sides, 2 * targets + target_sides
    is_connected = np.isfinite(durations_s[rows, columns])
    return rows[is_connected], columns[is_connected]
