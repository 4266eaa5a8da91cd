"""Helpers for tests on drawn roads, whose coordinates are metres east and north."""

import numpy as np

from dev.synthetic_extract import get_position
from outrider.geodata.build import build_region
from outrider.geodata.lines import get_distances_m, get_offsets_m, interpolate_points
from outrider.geodata.polylines import decode_line
from outrider.geodata.region import Region
from outrider.routing.planner import plan_routes
from outrider.schemas import RouteMode


def build_test_region(extract, tmp_path_factory):
    directory = tmp_path_factory.mktemp("roads")
    build_region([extract.write(directory / "roads.osm.pbf")], directory / "region")
    return Region(directory / "region")


def plan_route(region, start, end, mode=RouteMode.FAST, heading=None):
    return plan_routes(region, get_position(start), get_position(end), mode, heading).routes[0]


def resample_polyline(polyline, spacing_m):
    line = decode_line(polyline)
    offsets_m = get_offsets_m(line)
    targets_m = np.append(np.arange(0, offsets_m[-1], spacing_m), offsets_m[-1])
    return interpolate_points(line, offsets_m, targets_m)


def passes_through(route, point):
    samples = resample_polyline(route.polyline, 5)
    return get_distances_m(samples, np.array(get_position(point))).min() < 5


def list_turns(route):
    return [(step.type, step.modifier) for step in route.steps[1:-1]]
