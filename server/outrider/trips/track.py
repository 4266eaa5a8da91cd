"""Turns GPS fixes into the line that was ridden. Pure functions.

Rates of movement exist only inside these functions and are never stored.
"""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from outrider.geometry import METRES_PER_DEGREE, LatLon, simplify_line

# One row per fix, in time order, with the columns below.
type Track = NDArray[np.float64]
TIME_S, LAT, LON, ACCURACY_M = range(4)
POSITION = slice(LAT, LON + 1)

MAX_ACCURACY_M = 50
# A fix that is reached and left faster than this, in opposite directions, is an outlier.
MAX_RATE_MPS = 90
STOP_WINDOW_S = 15
STOP_MAX_RATE_MPS = 1.2
# Savitzky-Golay weights: a parabola through seven fixes removes noise and keeps a hairpin.
SMOOTHING_WEIGHTS = np.array([-2, 3, 6, 7, 6, 3, -2]) / 21
SMOOTHING_MAX_INTERVAL_S = 1.5
# Multiples of the track's median correction, which measures its noise.
MAX_CORRECTION_FACTOR = 3
MIN_STEP_FACTOR = 5
MAX_MIN_STEP_M = 25
TRAIL_TOLERANCE_M = 5


def clean_track(track: Track) -> list[LatLon]:
    """Return the positions without inaccurate fixes, outliers, noise and drift at stops."""
    track = drop_inaccurate_fixes(track)
    if len(track) >= 3:
        track = remove_noise(drop_outliers(track))
    return get_positions(track)


def simplify_trail(line: Sequence[LatLon]) -> list[LatLon]:
    """Keep only the shape: the spacing of fixes taken once a second would reveal the speed."""
    return simplify_line(line, TRAIL_TOLERANCE_M)


def get_positions(track: Track) -> list[LatLon]:
    return list(zip(track[:, LAT].tolist(), track[:, LON].tolist(), strict=True))


def drop_inaccurate_fixes(track: Track) -> Track:
    return track[track[:, ACCURACY_M] <= MAX_ACCURACY_M]


def drop_outliers(track: Track) -> Track:
    previous, current, following = track[:-2], track[1:-1], track[2:]
    detour_m = (
        get_distances_m(previous, current)
        + get_distances_m(current, following)
        - get_distances_m(previous, following)
    )
    is_outlier = detour_m > MAX_RATE_MPS * (following[:, TIME_S] - previous[:, TIME_S])
    return track[~np.pad(is_outlier, 1)]


def smooth_positions(track: Track) -> Track:
    """Smooth each fix whose neighbours are about a second apart, and keep the others."""
    window_size = len(SMOOTHING_WEIGHTS)
    if len(track) < window_size:
        return track
    windows = np.lib.stride_tricks.sliding_window_view(track, window_size, axis=0)
    is_dense = np.diff(windows[:, TIME_S]).max(axis=1) <= SMOOTHING_MAX_INTERVAL_S
    smoothed = track.copy()
    centre_indices = np.flatnonzero(is_dense) + window_size // 2
    smoothed[centre_indices, POSITION] = windows[is_dense, POSITION] @ SMOOTHING_WEIGHTS
    return smoothed


def remove_noise(track: Track) -> Track:
    """Smooth and thin the track in proportion to its noise, so an exact track stays as it is."""
    smoothed = smooth_positions(track)
    corrections_m = get_distances_m(track, smoothed)
    noise_m = float(np.median(corrections_m))
    # A correction far above the typical one is the apex of a hairpin, not noise.
    is_noise = corrections_m <= MAX_CORRECTION_FACTOR * noise_m
    denoised = np.where(is_noise[:, np.newaxis], smoothed, track)
    moving = denoised[~find_stops(denoised)]
    return drop_short_steps(moving, min(MIN_STEP_FACTOR * noise_m, MAX_MIN_STEP_M))


def drop_short_steps(track: Track, min_step_m: float) -> Track:
    """Keep about one fix per `min_step_m`, and the last: noise lengthens short steps the most."""
    if min_step_m == 0:
        return track
    step_indices = np.cumsum(get_distances_m(track[:-1], track[1:])) // min_step_m
    is_kept = np.append(True, np.diff(step_indices, prepend=0) > 0)
    is_kept[-1] = True
    return track[is_kept]


def find_stops(track: Track) -> NDArray[np.bool_]:
    """Mark the fixes taken at rest, except the first and the last of the track."""
    is_stopped = is_at_rest(track, -STOP_WINDOW_S) | is_at_rest(track, STOP_WINDOW_S)
    is_stopped[[0, -1]] = False
    return is_stopped


def is_at_rest(track: Track, window_s: float) -> NDArray[np.bool_]:
    """Mark each fix that the phone stayed near for `window_s` after it (before it if negative)."""
    end = get_window_ends(track, window_s)
    radii_m = STOP_MAX_RATE_MPS * np.abs(end[:, TIME_S] - track[:, TIME_S])
    # A hairpin also returns to where it began, but is far away in between.
    middle = get_window_ends(track, window_s / 2)
    return np.maximum(get_distances_m(track, end), get_distances_m(track, middle) / 2) < radii_m


def get_window_ends(track: Track, window_s: float) -> Track:
    """Return, for each fix, the fix furthest from it in time within `window_s`."""
    times_s = track[:, TIME_S]
    if window_s < 0:
        return track[np.searchsorted(times_s, times_s + window_s)]
    return track[np.searchsorted(times_s, times_s + window_s, side="right") - 1]


def get_distances_m(start: Track, end: Track) -> NDArray[np.float64]:
    """Return the equirectangular distance between each pair of rows."""
    north_deg = end[:, LAT] - start[:, LAT]
    east_deg = (end[:, LON] - start[:, LON]) * np.cos(np.radians(start[:, LAT]))
    distances_m: NDArray[np.float64] = np.hypot(north_deg, east_deg) * METRES_PER_DEGREE
    return distances_m
