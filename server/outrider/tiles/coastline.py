"""Builds the sea from coastline ways, which have the land on their left.

An extract holds only part of a coast, so the ways replace Natural Earth inside a zone around
them. Their cut ends are joined to each other, or to Natural Earth's coast at the zone's edge.
"""

from typing import NamedTuple

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from outrider.places.shapes import Geometries, create_points
from outrider.places.towns import load_towns
from outrider.tiles.projection import Points, project_points
from outrider.tiles.world import get_land_near

# In map units. The radius exceeds Natural Earth's usual error.
ZONE_RADIUS = 3_000
MAX_GAP = 2 * ZONE_RADIUS
TOWN_RADIUS = 450
SIDE_SAMPLE_OFFSET = 0.01


class Coast(NamedTuple):
    zone: BaseGeometry
    sea: Geometries  # The polygons of `zone` that are not land.


def build_coast(coastlines: Geometries) -> Coast:
    """Build the zone and its sea from one or more directed lines, in map units."""
    lines = _bridge_gaps(_merge_lines(coastlines))
    outline = shapely.MultiLineString(list(shapely.simplify(lines, ZONE_RADIUS / 10)))
    zone = shapely.buffer(outline, ZONE_RADIUS, quad_segs=4)
    crossings = shapely.intersection(get_land_near(zone).boundary, zone.boundary)
    connectors = [
        _connect_to_edge(end, zone, crossings) for end in shapely.get_parts(shapely.boundary(lines))
    ]
    edges = shapely.union_all([zone.boundary, *lines, *connectors])
    faces = shapely.get_parts(shapely.polygonize([edges]))
    sea = faces[_count_sea_votes(faces, lines) > 0]
    return Coast(zone, _keep_towns_on_land(sea, connectors))


def _merge_lines(lines: Geometries) -> Geometries:
    return shapely.get_parts(shapely.line_merge(shapely.multilinestrings(lines), directed=True))


def _bridge_gaps(lines: Geometries) -> Geometries:
    """Join the end of each cut line to the start of another, the shortest gaps first."""
    cut_lines = lines[~shapely.is_closed(lines)]
    starts, ends = shapely.get_point(cut_lines, 0), shapely.get_point(cut_lines, -1)
    pairs = shapely.STRtree(starts).query(ends, "dwithin", MAX_GAP).T.tolist()
    bridges, used_ends, used_starts = [], set(), set()
    for end, start in sorted(pairs, key=lambda pair: ends[pair[0]].distance(starts[pair[1]])):
        bridge = shapely.LineString([ends[end], starts[start]])
        # A line is closed on itself only when it is most of an island.
        is_plausible = end != start or bridge.length < cut_lines[end].length / 4
        if is_plausible and end not in used_ends and start not in used_starts:
            bridges.append(bridge)
            used_ends.add(end)
            used_starts.add(start)
    return _merge_lines(np.array([*lines, *bridges]))


def _connect_to_edge(
    end: shapely.Point, zone: BaseGeometry, crossings: BaseGeometry
) -> shapely.LineString:
    target = crossings if shapely.dwithin(end, crossings, MAX_GAP) else zone.boundary
    start, stop = shapely.get_coordinates(shapely.shortest_line(end, target))
    # The overshoot makes the connector cross the edge despite rounding.
    return shapely.LineString([start, stop + (stop - start) * 0.001])


def _keep_towns_on_land(sea: Geometries, connectors: list[shapely.LineString]) -> Geometries:
    """A connector is a guess, so the land bulges around a town that it leaves in the sea."""
    towns = create_points(project_points([(town.lon, town.lat) for town in load_towns()]))
    for town in towns[shapely.STRtree(towns).query(sea, "contains")[1]]:
        for connector in connectors:
            if town.dwithin(connector, ZONE_RADIUS):
                land = connector.union(town.buffer(TOWN_RADIUS, quad_segs=2)).convex_hull
                sea = shapely.difference(sea, land)
    return shapely.get_parts(sea)


def _count_sea_votes(faces: Geometries, lines: Geometries) -> Points:
    """For each face, count the segments that have it on their right, less those on their left."""
    points, line_indices = shapely.get_coordinates(lines, return_index=True)
    is_segment = line_indices[1:] == line_indices[:-1]
    vectors = np.diff(points, axis=0)[is_segment]
    midpoints = points[:-1][is_segment] + vectors / 2
    # The y axis points south, so the right of (x, y) is (-y, x).
    right = vectors[:, ::-1] * [-1, 1] / np.hypot(*vectors.T)[:, None] * SIDE_SAMPLE_OFFSET
    votes = np.zeros(len(faces))
    for side in (1, -1):
        samples = shapely.STRtree(create_points(midpoints + side * right))
        votes += side * np.bincount(samples.query(faces, "contains")[0], minlength=len(faces))
    return votes
