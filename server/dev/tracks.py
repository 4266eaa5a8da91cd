"""Synthetic GPS tracks, for the seed, tests and benchmarks."""

import math
from collections.abc import Sequence
from itertools import accumulate, pairwise

import numpy as np

from outrider.geometry import METRES_PER_DEGREE, LatLon, get_bearing_deg, get_distance_m
from outrider.trips.track import Track

PROFILE_STEP_M = 5
# Both along and across the road.
ACCELERATION_MPS2 = 2.5


def sample_line(line: Sequence[LatLon], step_m: float) -> list[LatLon]:
    """Return a position every `step_m` along `line`, and its end."""
    offsets_m = list(accumulate((get_distance_m(*pair) for pair in pairwise(line)), initial=0.0))
    sample_offsets_m = np.append(np.arange(0, offsets_m[-1], step_m), offsets_m[-1])
    lats = np.interp(sample_offsets_m, offsets_m, [position[0] for position in line])
    lons = np.interp(sample_offsets_m, offsets_m, [position[1] for position in line])
    return list(zip(lats.tolist(), lons.tolist(), strict=True))


def sample_ride(line: Sequence[LatLon], max_speed_mps: float) -> list[LatLon]:
    """Return the 1 Hz positions of a rider who brakes for each bend and accelerates out of it."""
    positions = sample_line(line, PROFILE_STEP_M)
    headings_rad = np.unwrap(np.radians([get_bearing_deg(*pair) for pair in pairwise(positions)]))
    curvatures = np.abs(np.gradient(headings_rad, PROFILE_STEP_M)).clip(1e-6)
    limits = np.minimum(ACCELERATION_MPS2 / curvatures, max_speed_mps**2)
    # The square of the speed changes by at most 2 × acceleration × distance.
    ramp = 2 * ACCELERATION_MPS2 * PROFILE_STEP_M * np.arange(len(limits))
    limits = np.minimum.accumulate(limits - ramp) + ramp
    limits = np.minimum.accumulate((limits + ramp)[::-1])[::-1] - ramp
    times_s = np.append(0, np.cumsum(PROFILE_STEP_M / np.sqrt(limits)))
    fix_times_s = np.arange(times_s[-1] + 1)
    lats, lons = (np.interp(fix_times_s, times_s, axis) for axis in np.array(positions).T)
    return list(zip(lats.tolist(), lons.tolist(), strict=True))


def add_noise(line: Sequence[LatLon], sigma_m: float, correlation_s: float = 0) -> list[LatLon]:
    """Add seeded Gaussian noise to 1 Hz positions. With `correlation_s`, the error drifts."""
    errors_m = np.random.default_rng(1).normal(0, sigma_m, (len(line), 2))
    retention = math.exp(-1 / correlation_s) if correlation_s else 0
    for index in range(1, len(line)):
        errors_m[index] *= math.sqrt(1 - retention**2)
        errors_m[index] += retention * errors_m[index - 1]
    metres_per_degree = METRES_PER_DEGREE * np.array([1, math.cos(math.radians(line[0][0]))])
    return [(lat, lon) for lat, lon in (np.array(line) + errors_m / metres_per_degree).tolist()]


def add_stops(line: Sequence[LatLon], interval_s: int, duration_s: int) -> list[LatLon]:
    """Repeat every `interval_s`-th position of a 1 Hz line for `duration_s`."""
    return [
        position
        for index, position in enumerate(line, start=1)
        for _ in range(duration_s if index % interval_s == 0 else 1)
    ]


def build_track(line: Sequence[LatLon], interval_s: float = 1) -> Track:
    rows = [(index * interval_s, lat, lon, 5) for index, (lat, lon) in enumerate(line)]
    return np.array(rows, dtype=np.float64).reshape(-1, 4)
