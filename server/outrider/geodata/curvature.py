"""Measures the radius of every road. Sample `i` lies at the chainage `i * SAMPLE_SPACING_M`."""

import numpy as np

from outrider.geodata.lines import Booleans, Floats, find_runs, get_vectors_m
from outrider.geodata.road_classes import RoadFlag
from outrider.geodata.strokes import STROKE_GAP_M, Strokes

SAMPLE_SPACING_M = 10
# The circle passes through the samples this far before and after.
CIRCLE_REACH_M = 20
MAX_BEND_RADIUS_M = 150

# Near a splay, a bend that turns less than this is the flare of the carriageway.
SPLAY_REACH_M = 40
MAX_SPLAY_ANGLE_DEG = 60

LATERAL_ACCELERATION_MPS2 = 0.35 * 9.81


def measure_curvatures(strokes: Strokes) -> Floats:
    """Return 1 / radius at each sample, positive where the stroke turns right."""
    chainages_m = np.arange(0, strokes.chainages_m[-1, 1] + STROKE_GAP_M, SAMPLE_SPACING_M)
    points = strokes.interpolate_positions(chainages_m)
    reach = CIRCLE_REACH_M // SAMPLE_SPACING_M
    curvatures = np.pad(
        _get_circle_curvatures(points[: -2 * reach], points[reach:-reach], points[2 * reach :]),
        reach,
    )

    segment_indices = strokes.find_segments(chainages_m)
    starts_m, ends_m = strokes.get_extents_m()[strokes.stroke_ids[segment_indices]].T
    is_near_end = np.minimum(chainages_m - starts_m, ends_m - chainages_m) < CIRCLE_REACH_M
    is_roundabout = (strokes.ways["flags"][segment_indices] & RoadFlag.ROUNDABOUT) > 0
    curvatures[is_near_end | is_roundabout] = 0
    curvatures[_find_splay_samples(strokes, curvatures)] = 0
    return curvatures.astype(np.float32)


def is_bend(curvatures: Floats) -> Booleans:
    return np.abs(curvatures) > 1 / MAX_BEND_RADIUS_M


def get_advisory_speeds_mps(curvatures: Floats) -> Floats:
    with np.errstate(divide="ignore"):
        return np.sqrt(LATERAL_ACCELERATION_MPS2 / np.abs(curvatures))


def integrate_samples(values: Floats | Booleans, intervals_m: Floats) -> Floats:
    """Integrate a per-metre quantity over each (start, end) row of chainages."""
    totals = np.cumulative_sum(values, dtype=np.float64, include_initial=True) * SAMPLE_SPACING_M
    cell_edges_m = (np.arange(len(totals)) - 0.5) * SAMPLE_SPACING_M
    starts, ends = np.interp(intervals_m, cell_edges_m, totals).T
    integrals: Floats = ends - starts
    return integrals


def _get_circle_curvatures(before: Floats, points: Floats, after: Floats) -> Floats:
    incoming, outgoing = get_vectors_m(before, points), get_vectors_m(points, after)
    cross_products = incoming[:, 0] * outgoing[:, 1] - incoming[:, 1] * outgoing[:, 0]
    side_products = np.hypot(*incoming.T) * np.hypot(*outgoing.T)
    side_products *= np.hypot(*(incoming + outgoing).T)
    curvatures: Floats = 2 * cross_products / np.maximum(side_products, 1e-6)
    return curvatures


def _find_splay_samples(strokes: Strokes, curvatures: Floats) -> Booleans:
    splay_indices = np.rint(strokes.chainages_m[strokes.is_splay] / SAMPLE_SPACING_M).astype(int)
    reach = SPLAY_REACH_M // SAMPLE_SPACING_M
    is_near_splay = np.zeros(len(curvatures), dtype=bool)
    is_near_splay.put(splay_indices[:, None] + np.arange(-reach, reach + 1), True, mode="clip")

    starts, ends = find_runs(np.sign(curvatures) * is_bend(curvatures))
    angles_deg = np.degrees(np.abs(np.add.reduceat(curvatures, starts)) * SAMPLE_SPACING_M)
    is_flare = np.logical_or.reduceat(is_near_splay, starts) & (angles_deg < MAX_SPLAY_ANGLE_DEG)
    return np.repeat(is_flare, ends - starts) & is_bend(curvatures)
