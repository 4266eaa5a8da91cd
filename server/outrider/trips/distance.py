"""Measures the distance that was ridden. Pure functions.

A sum of the steps between fixes has two biases: noise lengthens each step, and a straight step
cuts each bend. Smoothing trades one for the other, so each is estimated and corrected instead.
"""

import math

import numpy as np
from numpy.typing import NDArray

from outrider.geometry import METRES_PER_DEGREE
from outrider.trips.track import (
    ACCURACY_M,
    LAT,
    LON,
    TIME_S,
    Track,
    drop_inaccurate_fixes,
    drop_outliers,
    find_stops,
    smooth_positions,
)

# Each step's east and north components in metres, as the real and imaginary part.
type Steps = NDArray[np.complex128]

# The noise correction holds for steps of at least this many standard deviations of their noise.
MIN_STEP_TO_NOISE_RATIO = 3.5
MAX_STRIDE_S = 4
MIN_INTERVAL_S = 0.2
# A longer step is a gap, such as a tunnel, and counts as a straight line.
MAX_ARC_DURATION_S = 10
MIN_SAMPLE_COUNT = 10
# The median length of a standard normal vector, in one and in two dimensions.
MEDIAN_LENGTH_1D = 0.6745
MEDIAN_LENGTH_2D = 1.1774


def measure_distance_m(track: Track) -> float:
    track = drop_inaccurate_fixes(track)
    if len(track) < 3:
        return float(np.abs(get_steps(track)).sum())
    track = drop_outliers(track)
    is_stopped = find_stops(smooth_positions(track))
    moving, stopped = track[~is_stopped], track[is_stopped]

    # A step spans as many fixes (the stride) as it needs to be long compared with its noise.
    interval_s = np.median(np.diff(track[:, TIME_S]))
    max_stride = max(int(MAX_STRIDE_S / max(interval_s, MIN_INTERVAL_S)), 1)
    for stride in range(1, max_stride + 1):
        subset = sample_fixes(moving, stride, offset=0)
        noise_m = min(estimate_moving_noise_m(subset), estimate_stopped_noise_m(stopped[::stride]))
        if np.median(np.abs(get_steps(subset))) >= MIN_STEP_TO_NOISE_RATIO * noise_m:
            break
    subsets = [sample_fixes(moving, stride, offset) for offset in range(stride)]
    return float(np.mean([sum_corrected_steps_m(subset, noise_m) for subset in subsets]))


def sample_fixes(track: Track, stride: int, offset: int) -> Track:
    """Return every `stride`-th fix from `offset`, and the first and the last."""
    return np.vstack([track[:1], track[1 + offset : -1 : stride], track[-1:]])


def sum_corrected_steps_m(track: Track, noise_m: float) -> float:
    steps = get_steps(track)
    is_gap = np.diff(track[:, TIME_S]) > MAX_ARC_DURATION_S
    lengths_m = np.where(is_gap, np.abs(steps), get_arc_lengths_m(steps))
    if noise_m == 0:
        return float(lengths_m.sum())
    # Noise across a step of length d lengthens it by noise² / 2d on average.
    excesses_m = noise_m**2 / (2 * np.maximum(lengths_m, noise_m))
    return max(float((lengths_m - excesses_m).sum()), 0)


def estimate_stopped_noise_m(stopped: Track) -> float:
    """Return the standard deviation of a step's error per axis, or infinity without stops."""
    if len(stopped) < MIN_SAMPLE_COUNT:
        return math.inf
    return float(np.median(np.abs(get_steps(stopped)))) / MEDIAN_LENGTH_2D


def estimate_moving_noise_m(moving: Track) -> float:
    """Return an upper bound of the same deviation, from the jitter in the steps' length.

    A second difference cancels steady acceleration, but the start of braking still counts as noise.
    """
    if len(moving) < MIN_SAMPLE_COUNT:
        return 0
    durations_s = np.diff(moving[:, TIME_S]).clip(MIN_INTERVAL_S)
    rates = np.abs(get_steps(moving)) / durations_s
    # Steps two apart share no fix, so this difference has six times the variance of one step.
    jitters_m = (rates[4:] - 2 * rates[2:-2] + rates[:-4]) * durations_s[2:-2]
    noise_m = np.median(np.abs(jitters_m)) / MEDIAN_LENGTH_1D / math.sqrt(6)
    return float(min(noise_m, math.sqrt(2) * np.median(moving[:, ACCURACY_M])))


def get_arc_lengths_m(steps: Steps) -> NDArray[np.float64]:
    """Treat each step as the chord of a circular arc, with the mean curvature of its two ends."""
    chords_m = np.abs(steps)
    turns_rad = np.angle(steps[1:] * steps[:-1].conj())
    curvatures = np.pad(turns_rad / np.maximum((chords_m[1:] + chords_m[:-1]) / 2, 1), 1)
    arc_angles_rad = np.clip((curvatures[1:] + curvatures[:-1]) / 2 * chords_m, -np.pi, np.pi)
    lengths_m: NDArray[np.float64] = chords_m / np.sinc(arc_angles_rad / (2 * np.pi))
    return lengths_m


def get_steps(track: Track) -> Steps:
    east_deg = np.diff(track[:, LON]) * np.cos(np.radians(track[:-1, LAT]))
    steps: Steps = (east_deg + 1j * np.diff(track[:, LAT])) * METRES_PER_DEGREE
    return steps
