"""Spherical geometry and encoded polylines. A position is `(lat, lon)` in degrees."""

import math
from collections.abc import Sequence
from itertools import pairwise

import numpy as np
import polyline
import shapely

type LatLon = tuple[float, float]

EARTH_RADIUS_M = 6_371_008.8
METRES_PER_DEGREE = math.radians(EARTH_RADIUS_M)
POLYLINE_PRECISION = 6


def get_distance_m(start: LatLon, end: LatLon) -> float:
    """Return the haversine distance."""
    start_lat, end_lat = math.radians(start[0]), math.radians(end[0])
    lon_delta = math.radians(end[1] - start[1])
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin(lon_delta / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(math.sqrt(min(haversine, 1)))


def get_bearing_deg(start: LatLon, end: LatLon) -> float:
    """Return the initial bearing, clockwise from north, from 0 to 360."""
    start_lat, end_lat = math.radians(start[0]), math.radians(end[0])
    lon_delta = math.radians(end[1] - start[1])
    east = math.sin(lon_delta) * math.cos(end_lat)
    north = math.cos(start_lat) * math.sin(end_lat)
    north -= math.sin(start_lat) * math.cos(end_lat) * math.cos(lon_delta)
    return math.degrees(math.atan2(east, north)) % 360


def get_length_m(line: Sequence[LatLon]) -> float:
    """Return the sum of the haversine distances, vectorized for tracks of many hours."""
    lats, lons = np.radians(line).reshape(-1, 2).T
    haversines = (
        np.sin(np.diff(lats) / 2) ** 2
        + np.cos(lats[:-1]) * np.cos(lats[1:]) * np.sin(np.diff(lons) / 2) ** 2
    )
    return float(2 * EARTH_RADIUS_M * np.arcsin(np.sqrt(np.minimum(haversines, 1))).sum())


def drop_line_start(line: Sequence[LatLon], distance_m: float) -> list[LatLon]:
    """Return the part of `line` after its first `distance_m`; empty if the line is shorter."""
    remaining_m = distance_m
    for index, (start, end) in enumerate(pairwise(line)):
        segment_m = get_distance_m(start, end)
        if segment_m > remaining_m:
            ratio = remaining_m / segment_m
            cut = (start[0] + (end[0] - start[0]) * ratio, start[1] + (end[1] - start[1]) * ratio)
            return [cut, *line[index + 1 :]]
        remaining_m -= segment_m
    return []


def simplify_line(line: Sequence[LatLon], tolerance_m: float) -> list[LatLon]:
    """Apply Douglas-Peucker. The result deviates from `line` by at most `tolerance_m`."""
    if len(line) < 3:
        return list(line)
    tolerance_deg = tolerance_m / METRES_PER_DEGREE
    simplified = shapely.LineString(np.array(line)).simplify(tolerance_deg, preserve_topology=False)
    return [(lat, lon) for lat, lon in shapely.get_coordinates(simplified).tolist()]


def encode_preview_polyline(line: Sequence[LatLon]) -> str:
    """Encode `line` with the detail that a thumbnail 400 px wide can show."""
    if not line:
        return ""
    lats, lons = zip(*line, strict=True)
    diagonal_m = get_distance_m((min(lats), min(lons)), (max(lats), max(lons)))
    return encode_polyline(simplify_line(line, tolerance_m=diagonal_m / 400))


def encode_polyline(line: Sequence[LatLon]) -> str:
    return polyline.encode(list(line), POLYLINE_PRECISION) if line else ""


def decode_polyline(encoded: str) -> list[LatLon]:
    return list(polyline.decode(encoded, POLYLINE_PRECISION))
