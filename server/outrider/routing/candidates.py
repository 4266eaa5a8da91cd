"""Candidate routes: made of legs, scored by the region's bend data."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from outrider.geodata.engine_types import Dataset, Directions, RoadPath, Waypoint
from outrider.geodata.lines import Floats, Integers
from outrider.geodata.region import Region
from outrider.geodata.road_table import RoadTable

# Contraction hierarchies offer at most one alternative.
ALTERNATIVE_COUNT = 1


class Leg(NamedTuple):
    """Identifies a path, so that its directions can be requested once it has won."""

    dataset: Dataset
    start: Waypoint
    end: Waypoint
    is_alternative: bool = False


@dataclass(frozen=True, eq=False)
class Candidate:
    legs: tuple[Leg, ...]
    # One entry per segment. The segment of a via point has two, one from each leg.
    edges: Integers
    lengths_m: Floats
    leg_indices: Integers
    duration_s: int
    bend_score: float

    @property
    def distance_m(self) -> float:
        return float(self.lengths_m.sum())


def get_bend_score(roads: RoadTable, edges: Integers, lengths_m: Floats) -> float:
    """Return the percentage of the length that has a radius below 150 m."""
    # Not `@`: on a long route it starts OpenBLAS's threads, which then spin on every core.
    bend_length_m = (roads.get_values("bend_share", edges) * lengths_m).sum()
    return float(100 * bend_length_m / max(lengths_m.sum(), 1))


def get_shared_ratio(candidate: Candidate, other: Candidate) -> float:
    """Return the length that both ride, as a share of the shorter one."""
    # A binary search takes a fraction of the time of np.isin.
    other_edges = np.sort(other.edges)
    nearest_edges = other_edges.take(other_edges.searchsorted(candidate.edges), mode="clip")
    shared_m = candidate.lengths_m[nearest_edges == candidate.edges].sum()
    return float(shared_m / max(min(candidate.distance_m, other.distance_m), 1))


class LegCache:
    """Asks the engine for each leg of one request at most once."""

    def __init__(self, region: Region) -> None:
        self._region = region
        self._paths: dict[Leg, tuple[RoadPath, Integers]] = {}
        self._directions: dict[Leg, Directions] = {}

    def find_direct_candidates(
        self, dataset: Dataset, start: Waypoint, end: Waypoint, with_directions: bool = False
    ) -> list[Candidate]:
        """Return the dataset's best path, then its alternative if it has one."""
        legs = [Leg(dataset, start, end), Leg(dataset, start, end, is_alternative=True)]
        engine = self._region.engine
        if with_directions:
            directions = engine.find_directions(dataset, [start, end], ALTERNATIVE_COUNT)
            self._directions.update(zip(legs, directions, strict=False))
            paths = [item.path for item in directions]
        else:
            paths = engine.find_paths(dataset, start, end, ALTERNATIVE_COUNT)
        for leg, path in zip(legs, paths, strict=False):
            self._store_path(leg, path)
        return [self.create_candidate([leg]) for leg in legs[: len(paths)]]

    def create_candidate(self, legs: Sequence[Leg]) -> Candidate:
        for leg in legs:
            if leg not in self._paths:
                (path,) = self._region.engine.find_paths(leg.dataset, leg.start, leg.end)
                self._store_path(leg, path)
        paths, leg_edges = zip(*(self._paths[leg] for leg in legs), strict=True)
        edges = np.concatenate(leg_edges)
        lengths_m = np.concatenate([path.lengths_m for path in paths])
        return Candidate(
            legs=tuple(legs),
            edges=edges,
            lengths_m=lengths_m,
            leg_indices=np.repeat(np.arange(len(legs)), [len(item) for item in leg_edges]),
            duration_s=round(sum(path.duration_s for path in paths)),
            bend_score=get_bend_score(self._region.roads, edges, lengths_m),
        )

    def find_directions(self, leg: Leg) -> Directions:
        if leg not in self._directions:
            alternative_count = ALTERNATIVE_COUNT if leg.is_alternative else 0
            self._directions[leg] = self._region.engine.find_directions(
                leg.dataset, [leg.start, leg.end], alternative_count
            )[-1]
        return self._directions[leg]

    def _store_path(self, leg: Leg, path: RoadPath) -> None:
        self._paths[leg] = path, self._region.roads.find_edges(path.node_ids)
