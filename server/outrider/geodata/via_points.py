"""Via points: the midpoint and bend length of each stretch of bendy through road."""

from pathlib import Path

import numpy as np

from outrider.geodata.curvature import integrate_samples, is_bend
from outrider.geodata.engine import Engine
from outrider.geodata.engine_types import Waypoint
from outrider.geodata.lines import Floats, get_bearings_deg
from outrider.geodata.road_classes import RoadFlag
from outrider.geodata.road_table import load_array
from outrider.geodata.strokes import Strokes

STRETCH_LENGTH_M = 1500
MIN_STRETCH_LENGTH_M = 500
MIN_BEND_LENGTH_M = 50
MAX_SNAP_DISTANCE_M = 1

FILE_NAME = "via-points.npy"
# Rows are sorted by latitude.
VIA_POINT_DTYPE = np.dtype([("position", "f8", 2), ("bearing", "f4"), ("bend_length_m", "f4")])


def write_via_points(directory: Path, strokes: Strokes, curvatures: Floats, engine: Engine) -> None:
    stretches_m = _split_strokes(strokes)
    indices = strokes.find_segments(stretches_m.mean(axis=1))
    starts, ends = strokes.positions[indices, 0], strokes.positions[indices, 1]
    points = np.zeros(len(indices), dtype=VIA_POINT_DTYPE)
    points["position"] = (starts + ends) / 2
    points["bearing"] = get_bearings_deg(starts, ends)
    points["bend_length_m"] = integrate_samples(is_bend(curvatures), stretches_m)

    ways = strokes.ways[indices]
    points = points[
        (ways["flags"] == RoadFlag.THROUGH_ROAD)
        & (ways["oneway"] == 0)
        & (points["bend_length_m"] >= MIN_BEND_LENGTH_M)
    ]
    # Only the engine knows which roads the profile refused, such as unpaved ones.
    is_routable = [
        engine.snap(Waypoint((lat, lon), radius_m=MAX_SNAP_DISTANCE_M)) is not None
        for lat, lon in points["position"].tolist()
    ]
    points = points[np.array(is_routable, dtype=bool)]
    np.save(directory / FILE_NAME, points[np.argsort(points["position"][:, 0])])


def load_via_points(directory: Path) -> np.ndarray:
    return load_array(directory / FILE_NAME)


def _split_strokes(strokes: Strokes) -> Floats:
    """Divide each stroke into equal stretches, and return their start and end chainages."""
    starts_m, ends_m = strokes.get_extents_m().T
    lengths_m = ends_m - starts_m
    counts = np.rint(lengths_m / STRETCH_LENGTH_M).clip(min=1).astype(int)
    counts[lengths_m < MIN_STRETCH_LENGTH_M] = 0
    stroke_ids = np.repeat(np.arange(len(counts)), counts)
    ordinals = np.arange(len(stroke_ids)) - (np.cumsum(counts) - counts)[stroke_ids]
    stretch_lengths_m = lengths_m[stroke_ids] / counts[stroke_ids]
    stretch_starts_m = starts_m[stroke_ids] + ordinals * stretch_lengths_m
    return np.column_stack([stretch_starts_m, stretch_starts_m + stretch_lengths_m])
