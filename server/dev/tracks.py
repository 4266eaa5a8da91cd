"""Synthetic GPS tracks, for the seed, tests and benchmarks."""

from collections.abc import Sequence
from itertools import accumulate, pairwise

import numpy as np

from outrider.geometry import LatLon, get_distance_m


def sample_line(line: Sequence[LatLon], step_m: float) -> list[LatLon]:
    """Return a position every `step_m` along `line`, and its end."""
    offsets_m = list(accumulate((get_distance_m(*pair) for pair in pairwise(line)), initial=0.0))
    sample_offsets_m = np.append(np.arange(0, offsets_m[-1], step_m), offsets_m[-1])
    lats = np.interp(sample_offsets_m, offsets_m, [position[0] for position in line])
    lons = np.interp(sample_offsets_m, offsets_m, [position[1] for position in line])
    return list(zip(lats.tolist(), lons.tolist(), strict=True))
