"""Geometry of lines, vectorised. A line is an (n, 2) array of lat and lon in degrees."""

import numpy as np
from numpy.typing import NDArray

from outrider.geometry import METRES_PER_DEGREE

type Floats = NDArray[np.floating]
type Integers = NDArray[np.integer]
type Booleans = NDArray[np.bool_]


def get_vectors_m(starts: Floats, ends: Floats) -> Floats:
    """Return the (north, east) displacements in a local plane, for points that are near."""
    vectors: Floats = (ends - starts) * METRES_PER_DEGREE
    vectors[..., 1] *= np.cos(np.radians((starts[..., 0] + ends[..., 0]) / 2))
    return vectors


def get_distances_m(starts: Floats, ends: Floats) -> Floats:
    vectors = get_vectors_m(starts, ends)
    distances: Floats = np.hypot(vectors[..., 0], vectors[..., 1])
    return distances


def get_bearings_deg(starts: Floats, ends: Floats) -> Floats:
    vectors = get_vectors_m(starts, ends)
    bearings: Floats = np.degrees(np.arctan2(vectors[..., 1], vectors[..., 0])) % 360
    return bearings


def get_turn_angles_deg(bearings_before: Floats | float, bearings_after: Floats | float) -> Floats:
    """Return angles from -180 to 180, positive for a right turn."""
    angles: Floats = (np.subtract(bearings_after, bearings_before) + 180) % 360 - 180
    return angles


def get_offsets_m(line: Floats) -> Floats:
    """Return the distance along `line` of each of its points."""
    return np.concatenate([[0.0], np.cumsum(get_distances_m(line[:-1], line[1:]))])


def interpolate_points(line: Floats, offsets_m: Floats, target_offsets_m: Floats) -> Floats:
    return np.column_stack([np.interp(target_offsets_m, offsets_m, axis) for axis in line.T])


def find_runs(values: NDArray[np.generic]) -> tuple[Integers, Integers]:
    """Return the start and the exclusive end index of each run of equal values."""
    boundaries = np.flatnonzero(values[1:] != values[:-1]) + 1
    return np.concatenate([[0], boundaries]), np.concatenate([boundaries, [len(values)]])
