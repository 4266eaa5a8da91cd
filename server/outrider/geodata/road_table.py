"""A region's segments and curvatures as memory-mapped arrays, indexed by node pair."""

from pathlib import Path

import numpy as np

from outrider.geodata.curvature import SAMPLE_SPACING_M, integrate_samples, is_bend
from outrider.geodata.lines import Booleans, Floats, Integers
from outrider.geodata.road_classes import RoadFlag
from outrider.geodata.strokes import Strokes

# Rows are in stroke order. Index 0 of a pair is the end with the lower chainage.
SEGMENT_DTYPE = np.dtype(
    [
        ("node_ids", "i8", 2),
        ("positions", "f8", (2, 2)),
        ("chainages_m", "f8", 2),
        ("stroke_id", "i4"),
        ("bend_share", "f4"),
        ("rank", "i1"),
        ("flags", "u1"),
        ("oneway", "i1"),
    ],
    align=True,
)

# An edge is a segment with a direction: 2 * its index, plus 1 when ridden against the stroke.
NO_EDGE = -1

# A key holds the whole first node id (OSRM allows 34 bits) and the low bits of the second.
SECOND_NODE_BITS = 28


def write_road_table(directory: Path, strokes: Strokes, curvatures: Floats) -> None:
    segments = np.zeros(len(strokes.stroke_ids), dtype=SEGMENT_DTYPE)
    segments["node_ids"] = strokes.node_ids
    segments["positions"] = strokes.positions
    segments["chainages_m"] = strokes.chainages_m
    segments["stroke_id"] = strokes.stroke_ids
    bend_lengths_m = integrate_samples(is_bend(curvatures), strokes.chainages_m)
    segments["bend_share"] = (bend_lengths_m / np.maximum(strokes.lengths_m, 1e-3)).clip(0, 1)
    for field in ("rank", "flags", "oneway"):
        segments[field] = strokes.ways[field]

    keys = _get_keys(strokes.node_ids.ravel(), strokes.node_ids[:, ::-1].ravel())
    edges = np.argsort(keys)
    np.save(directory / "segments.npy", segments)
    np.save(directory / "edge-keys.npy", keys[edges])
    np.save(directory / "edges.npy", edges)
    np.save(directory / "curvatures.npy", curvatures)


def load_array(path: Path) -> np.ndarray:
    # A plain view of the mapping: np.memmap adds Python overhead to every operation.
    return np.asarray(np.load(path, mmap_mode="r"))


class RoadTable:
    def __init__(self, directory: Path) -> None:
        self.segments = load_array(directory / "segments.npy")
        self._edge_keys: Integers = load_array(directory / "edge-keys.npy")
        self._edges: Integers = load_array(directory / "edges.npy")
        self._curvatures = load_array(directory / "curvatures.npy")

    def find_edges(self, node_ids: Integers) -> Integers:
        """Return the edge between each two consecutive nodes; NO_EDGE on a ferry."""
        keys = _get_keys(node_ids[:-1], node_ids[1:])
        indices = np.searchsorted(self._edge_keys, keys).clip(max=len(self._edges) - 1)
        edges: Integers = np.where(self._edge_keys[indices] == keys, self._edges[indices], NO_EDGE)
        return edges

    def find_outgoing_edges(self, node_id: int) -> Integers:
        """Return the edges that leave a node, except those against a one-way street."""
        first_keys = [node_id << SECOND_NODE_BITS, (node_id + 1) << SECOND_NODE_BITS]
        start, end = np.searchsorted(self._edge_keys, first_keys)
        edges = self._edges[start:end]
        is_allowed: Booleans = self.segments["oneway"][edges // 2] != -get_directions(edges)
        return edges[is_allowed]

    def get_values(self, field: str, edges: Integers, ferry_value: float = 0) -> np.ndarray:
        """Return a scalar field of SEGMENT_DTYPE for each edge."""
        values: np.ndarray = self.segments[field][edges // 2]
        values[edges == NO_EDGE] = ferry_value
        return values

    def has_flag(self, edges: Integers, flag: RoadFlag) -> Booleans:
        return np.not_equal(self.get_values("flags", edges) & flag, 0)

    def get_start_values(self, field: str, edges: Integers) -> np.ndarray:
        """Return a paired field of SEGMENT_DTYPE at the start of each edge."""
        values: np.ndarray = self.segments[field][edges // 2, edges % 2]
        return values

    def get_end_values(self, field: str, edges: Integers) -> np.ndarray:
        return self.get_start_values(field, edges ^ 1)

    def get_curvatures(self, chainages_m: Floats) -> Floats:
        indices = np.rint(chainages_m / SAMPLE_SPACING_M).astype(np.int64)
        curvatures: Floats = self._curvatures.take(indices, mode="clip")
        return curvatures


def get_directions(edges: Integers) -> Integers:
    """Return 1 for an edge along its stroke and -1 for one against it."""
    return 1 - 2 * (edges % 2)


def _get_keys(first_node_ids: Integers, second_node_ids: Integers) -> Integers:
    low_bits = second_node_ids & ((1 << SECOND_NODE_BITS) - 1)
    return (first_node_ids << SECOND_NODE_BITS) | low_bits
