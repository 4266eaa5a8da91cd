"""The duration and the cost of each segment in each dataset, as OSRM's segment speed files."""

from pathlib import Path

import numpy as np

from outrider.geodata.curvature import (
    SAMPLE_SPACING_M,
    get_advisory_speeds_mps,
    integrate_samples,
    is_bend,
)
from outrider.geodata.engine_types import BEND_LENGTH_S_PER_M, Dataset
from outrider.geodata.lines import Floats
from outrider.geodata.road_classes import RoadFlag
from outrider.geodata.strokes import Strokes

ROUNDABOUT_SPEED_KMH = 30

# The bend cost of a segment is its duration divided by 1 + BEND_REWARD * the bend share near it.
BEND_REWARD = 10
BEND_SHARE_REACH_M = 150
# The bends of these roads earn no reward.
MINOR_ROAD_FLAGS = (
    RoadFlag.RESIDENTIAL
    | RoadFlag.SERVICE
    | RoadFlag.RAMP
    | RoadFlag.ROUNDABOUT
    | RoadFlag.RESTRICTED
)
MINOR_ROAD_COST_FACTOR = 2

MIN_SEGMENT_LENGTH_M = 0.01
ROWS_PER_WRITE = 100_000


def write_speed_file(path: Path, dataset: Dataset, strokes: Strokes, curvatures: Floats) -> None:
    """Write `from_node,to_node,km/h,rate` for every segment, in both directions."""
    durations_s = _get_durations_s(strokes, curvatures)
    costs = durations_s
    if dataset is not Dataset.DURATION:
        costs = durations_s * _get_bend_cost_factors(strokes, curvatures)
    if dataset is Dataset.BEND_LENGTH:
        bend_lengths_m = integrate_samples(is_bend(curvatures), strokes.chainages_m)
        durations_s = durations_s + bend_lengths_m * BEND_LENGTH_S_PER_M

    lengths_m = np.maximum(strokes.lengths_m, MIN_SEGMENT_LENGTH_M)
    columns = [*strokes.node_ids.T, lengths_m / durations_s * 3.6, lengths_m / costs]
    with path.open("w") as file:
        for start in range(0, len(lengths_m), ROWS_PER_WRITE):
            rows = zip(*(c[start : start + ROWS_PER_WRITE].tolist() for c in columns), strict=True)
            for first, second, speed_kmh, rate in rows:
                values = f"{speed_kmh:.3f},{rate:.3f}"
                file.write(f"{first},{second},{values}\n{second},{first},{values}\n")


def _get_durations_s(strokes: Strokes, curvatures: Floats) -> Floats:
    """Ride each segment at its way's speed, slowing to the advisory speed in bends."""
    speeds_kmh = strokes.ways["speed_kmh"]
    is_roundabout = (strokes.ways["flags"] & RoadFlag.ROUNDABOUT) > 0
    speeds_mps = (
        np.where(is_roundabout, speeds_kmh.clip(max=ROUNDABOUT_SPEED_KMH), speeds_kmh) / 3.6
    )

    sample_chainages_m = np.arange(len(curvatures), dtype=float) * SAMPLE_SPACING_M
    sample_speeds_mps = speeds_mps[strokes.find_segments(sample_chainages_m)]
    delays_s_per_m = (1 / get_advisory_speeds_mps(curvatures) - 1 / sample_speeds_mps).clip(min=0)
    lengths_m = np.maximum(strokes.lengths_m, MIN_SEGMENT_LENGTH_M)
    durations_s: Floats = lengths_m / speeds_mps
    return durations_s + integrate_samples(delays_s_per_m, strokes.chainages_m)


def _get_bend_cost_factors(strokes: Strokes, curvatures: Floats) -> Floats:
    windows_m = strokes.chainages_m + np.array([-BEND_SHARE_REACH_M, BEND_SHARE_REACH_M])
    extents_m = strokes.get_extents_m()[strokes.stroke_ids]
    bend_lengths_m = integrate_samples(
        is_bend(curvatures), windows_m.clip(extents_m[:, :1], extents_m[:, 1:])
    )
    shares = bend_lengths_m / (windows_m[:, 1] - windows_m[:, 0])
    factors: Floats = np.where(
        strokes.ways["flags"] & MINOR_ROAD_FLAGS,
        MINOR_ROAD_COST_FACTOR,
        1 / (1 + BEND_REWARD * shares),
    )
    return factors
