"""Chains segments into strokes: whole roads, continued across way ends and junctions.

All strokes lie end to end on one axis, with gaps between them. A position on that axis is a
*chainage*, in metres, and every property along a road is a function of it.
"""

from array import array
from dataclasses import dataclass
from itertools import chain

import numpy as np

from outrider.geodata.junctions import NO_END, resolve_junctions
from outrider.geodata.lines import Booleans, Floats, Integers, get_distances_m
from outrider.geodata.road_reader import Segments

STROKE_GAP_M = 50


@dataclass(frozen=True)
class Strokes:
    """One row per segment, in order along the strokes and oriented along them."""

    stroke_ids: Integers
    node_ids: Integers  # (n, 2)
    positions: Floats  # (n, 2, 2)
    chainages_m: Floats  # (n, 2)
    ways: np.ndarray  # (n,), of road_reader.WAY_DTYPE
    is_splay: Booleans  # (n, 2)

    @property
    def lengths_m(self) -> Floats:
        lengths_m: Floats = self.chainages_m[:, 1] - self.chainages_m[:, 0]
        return lengths_m

    def find_segments(self, chainages_m: Floats) -> Integers:
        """Return the index of the segment at each chainage; in a gap, the one before it."""
        return np.searchsorted(self.chainages_m[:, 0], chainages_m, side="right").clip(1) - 1

    def interpolate_positions(self, chainages_m: Floats) -> Floats:
        known_m = self.chainages_m.ravel()
        axes = self.positions.reshape(-1, 2).T
        return np.column_stack([np.interp(chainages_m, known_m, axis) for axis in axes])

    def get_extents_m(self) -> Floats:
        """Return the first and last chainage of each stroke, indexed by stroke id."""
        stroke_ids = np.arange(self.stroke_ids[-1] + 1)
        first = np.searchsorted(self.stroke_ids, stroke_ids)
        last = np.searchsorted(self.stroke_ids, stroke_ids, side="right") - 1
        return np.column_stack([self.chainages_m[first, 0], self.chainages_m[last, 1]])


def build_strokes(segments: Segments) -> Strokes:
    junctions = resolve_junctions(segments)
    entry_ends, stroke_ids = _order_segments(junctions.partners)
    ends = np.column_stack([entry_ends, entry_ends ^ 1])
    node_ids = segments.node_ids.ravel()[ends]
    positions = segments.positions.reshape(-1, 2)[ends]
    ways = segments.ways[segments.way_indices[entry_ends // 2]]
    ways["oneway"][entry_ends % 2 == 1] *= -1

    offsets_m = np.cumulative_sum(
        get_distances_m(positions[:, 0], positions[:, 1]), include_initial=True
    )
    gaps_m = (stroke_ids + 1.0) * STROKE_GAP_M
    chainages_m = np.column_stack([offsets_m[:-1] + gaps_m, offsets_m[1:] + gaps_m])
    is_splay = np.isin(node_ids, junctions.splay_node_ids)
    return Strokes(stroke_ids, node_ids, positions, chainages_m, ways, is_splay)


def _order_segments(partners: Integers) -> tuple[Integers, Integers]:
    """Return, in stroke order, the end by which each segment is entered and its stroke id."""
    next_ends = memoryview(partners)
    is_visited = bytearray(len(partners) // 2)
    entry_ends, stroke_ids = array("q"), array("i")
    stroke_count = 0
    # Open strokes start at an end without a partner. The segments left after them form rings.
    for end in chain(np.flatnonzero(partners == NO_END).tolist(), range(0, len(partners), 2)):
        if is_visited[end // 2]:
            continue
        while end != NO_END and not is_visited[end // 2]:
            is_visited[end // 2] = True
            entry_ends.append(end)
            stroke_ids.append(stroke_count)
            end = next_ends[end ^ 1]
        stroke_count += 1
    return np.asarray(entry_ends), np.asarray(stroke_ids)
