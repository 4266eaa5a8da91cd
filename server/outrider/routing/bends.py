"""The bends along a line, from the region's curvatures."""

import numpy as np

from outrider.geodata.curvature import SAMPLE_SPACING_M, is_bend
from outrider.geodata.lines import Floats, Integers, get_distances_m, interpolate_points
from outrider.geodata.road_table import NO_EDGE, RoadTable, get_directions
from outrider.routing.schemas import Bend

# A curve drawn with few nodes has straight pieces. Up to this length they do not split a bend.
MAX_GAP_M = 20


def find_bends(roads: RoadTable, line: Floats, offsets_m: Floats, edges: Integers) -> list[Bend]:
    """`edges[i]` is the edge that `line` follows from its point `i` to the next."""
    sample_offsets_m, curvatures = _sample_curvatures(roads, line, offsets_m, edges)
    in_bend = is_bend(curvatures)
    sample_offsets_m, curvatures = sample_offsets_m[in_bend], curvatures[in_bend]
    if len(curvatures) == 0:
        return []

    is_first = np.diff(sample_offsets_m, prepend=-np.inf) > MAX_GAP_M + 1.5 * SAMPLE_SPACING_M
    is_first[1:] |= np.sign(curvatures[1:]) != np.sign(curvatures[:-1])
    firsts = np.flatnonzero(is_first)
    lasts = np.append(firsts[1:], len(curvatures)) - 1
    apexes = np.lexsort((-np.abs(curvatures), np.cumsum(is_first)))[firsts]

    # A bend ends where the next one starts, at the latest.
    starts_m = (sample_offsets_m[firsts] - SAMPLE_SPACING_M / 2).clip(min=0)
    ends_m = np.minimum(
        sample_offsets_m[lasts] + SAMPLE_SPACING_M / 2, np.append(starts_m[1:], offsets_m[-1])
    )
    rows = np.column_stack(
        [
            starts_m.round(1),
            ends_m.round(1),
            interpolate_points(line, offsets_m, sample_offsets_m[apexes]).round(6),
            np.floor(10 / np.abs(curvatures[apexes])) / 10,
            np.degrees(np.add.reduceat(curvatures, firsts) * SAMPLE_SPACING_M).round(),
        ]
    )
    return [
        Bend(
            start_m=start_m,
            end_m=end_m,
            lat=lat,
            lon=lon,
            radius_m=radius_m,
            direction="right" if angle_deg > 0 else "left",
            angle_deg=abs(angle_deg),
        )
        for start_m, end_m, lat, lon, radius_m, angle_deg in rows.tolist()
    ]


def _sample_curvatures(
    roads: RoadTable, line: Floats, offsets_m: Floats, edges: Integers
) -> tuple[Floats, Floats]:
    """Return the offset of each stored sample on the line, and its curvature as ridden."""
    directions = get_directions(edges)
    # A line can start inside a segment, and so can the leg after a via point.
    skipped_m = get_distances_m(roads.get_start_values("positions", edges), line[:-1])
    # Multiplied by the direction, a chainage grows along the line.
    starts_m = directions * roads.get_start_values("chainages_m", edges) + skipped_m
    first_samples = np.ceil(starts_m / SAMPLE_SPACING_M)
    end_samples = np.ceil((starts_m + np.diff(offsets_m)) / SAMPLE_SPACING_M)
    # On one stroke, each segment ends exactly where the next starts, despite rounding.
    is_continued = np.abs(starts_m[1:] - starts_m[:-1] - np.diff(offsets_m)[:-1]) < 1
    end_samples[:-1][is_continued] = first_samples[1:][is_continued]
    counts = np.where(edges == NO_EDGE, 0, end_samples - first_samples).clip(min=0).astype(int)

    indices = np.repeat(np.arange(len(edges)), counts)
    ordinals = np.arange(len(indices)) - (np.cumsum(counts) - counts)[indices]
    samples_m = (first_samples[indices] + ordinals) * SAMPLE_SPACING_M
    curvatures = directions[indices] * roads.get_curvatures(directions[indices] * samples_m)
    return offsets_m[indices] + samples_m - starts_m[indices], curvatures.astype(float)
