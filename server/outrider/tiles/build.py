"""Builds a region's map feature database."""

import sqlite3
import uuid
from collections import defaultdict
from collections.abc import Sequence
from pathlib import Path

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from outrider.places import osm
from outrider.places.shapes import Geometries
from outrider.tiles.coastline import ZONE_RADIUS, build_coast
from outrider.tiles.database import FEATURE_DATABASE
from outrider.tiles.features import repair_polygons, write_features
from outrider.tiles.label_placement import place_labels
from outrider.tiles.labels import write_labels
from outrider.tiles.layers import AREA_MIN_ZOOMS, get_area_layer, get_line_layer
from outrider.tiles.point_labels import read_point_labels
from outrider.tiles.projection import project_geometries
from outrider.tiles.road_labels import RoadLabelSource
from outrider.tiles.world import get_land_near

WAY_KEYS = frozenset(
    {"aeroway", "boundary", "building", "highway", "landuse", "leisure", "man_made"}
    | {"mountain_pass", "natural", "place", "railway", "waterway"}
)
# A ring that the extract cuts is closed with a straight line of at most this share of its length.
# Closing one bank of a river would turn a meander into a lake.
MAX_GAP_SHARE = 0.35
MAX_WATER_GAP_SHARE = 0.02
# Bounds the memory that a layer takes before it is written.
BATCH_SIZE = 200_000


def build_features(extract_path: Path, region_directory: Path) -> None:
    """Write the feature database of the sorted extract into `region_directory`."""
    with FEATURE_DATABASE.create(region_directory) as connection:
        writer = _LayerWriter(connection)
        road_labels = RoadLabelSource()
        coastlines = _add_ways(extract_path, writer, road_labels)
        borders = _add_relations(extract_path, writer)
        writer.flush()
        build_id = uuid.uuid4().hex
        connection.execute(
            "INSERT INTO build VALUES (?, ?, ?, ?, ?)", (build_id, *writer.extent.bounds)
        )
        coast_zone = _write_coast(connection, project_geometries(coastlines))
        _write_borders(connection, project_geometries(borders), coast_zone)
        point_labels = read_point_labels(extract_path)
        write_labels(connection, place_labels(point_labels, road_labels.list_candidates))


class _LayerWriter:
    """Collects shapes in degrees and writes them in batches."""

    def __init__(self, connection: sqlite3.Connection) -> None:
        self.extent: BaseGeometry = shapely.Polygon()
        self._connection = connection
        self._batches: dict[str, list[BaseGeometry]] = defaultdict(list)

    def add_shapes(self, layer: str, shapes: Sequence[BaseGeometry]) -> None:
        """A closed line in an area layer is the outline of a polygon."""
        self._batches[layer] += shapes
        if len(self._batches[layer]) >= BATCH_SIZE:
            self._write_batch(layer)

    def flush(self) -> None:
        for layer in list(self._batches):
            self._write_batch(layer)

    def _write_batch(self, layer: str) -> None:
        shapes = project_geometries(self._batches.pop(layer))
        if len(shapes) == 0:
            return
        self.extent = shapely.geometrycollections([self.extent, *shapes]).envelope
        if layer in AREA_MIN_ZOOMS:
            shapes = _to_valid_polygons(shapes)
        else:
            shapes = shapely.get_parts(shapely.line_merge(shapely.multilinestrings(shapes)))
        write_features(self._connection, layer, shapes)


def _add_ways(
    extract_path: Path, writer: _LayerWriter, road_labels: RoadLabelSource
) -> list[shapely.LineString]:
    """Add the ways to their layers, and return the coastlines."""
    coastlines = []
    for way in osm.read_ways(extract_path, WAY_KEYS):
        tags = way.tags
        if len(way.nodes) > 3 and way.is_closed() and (layer := get_area_layer(tags)):
            lines = osm.get_lines(way)
            is_complete = len(lines) == 1 and lines[0].is_closed
            writer.add_shapes(layer, lines if is_complete else [_assemble_area(layer, lines)])
        elif layer := get_line_layer(tags):
            lines = osm.get_lines(way)
            writer.add_shapes(layer, lines)
            road_labels.add_way(layer, tags, lines)
        if tags.get("natural") == "coastline":
            coastlines += osm.get_lines(way)
    return coastlines


def _add_relations(extract_path: Path, writer: _LayerWriter) -> list[shapely.LineString]:
    """Add the multipolygons to their layers, and return the country borders."""
    borders = []
    for tags, lines in osm.read_relations(
        extract_path, lambda tags: osm.is_country_boundary(tags) or bool(get_area_layer(tags))
    ):
        if layer := get_area_layer(tags):
            writer.add_shapes(layer, [_assemble_area(layer, lines)])
        else:
            borders += lines
    return borders


def _assemble_area(layer: str, lines: list[shapely.LineString]) -> BaseGeometry:
    return osm.assemble_area(lines, MAX_WATER_GAP_SHARE if layer == "water" else MAX_GAP_SHARE)


def _to_valid_polygons(shapes: Geometries) -> Geometries:
    is_outline = shapely.get_type_id(shapes) == shapely.GeometryType.LINESTRING
    outlines = shapes[is_outline & (shapely.get_num_points(shapes) > 3)]
    points, indices = shapely.get_coordinates(outlines, return_index=True)
    polygons = shapes[~is_outline]
    if len(outlines):
        rings = shapely.linearrings(points, indices=indices)
        polygons = np.concatenate([polygons, np.asarray(shapely.polygons(rings))])
    is_invalid = ~shapely.is_valid(polygons)
    polygons[is_invalid] = repair_polygons(polygons[is_invalid])
    return shapely.get_parts(polygons)


def _write_coast(connection: sqlite3.Connection, coastlines: Geometries) -> BaseGeometry:
    """Write the sea, and return the zone in which it replaces Natural Earth's."""
    if len(coastlines) == 0:
        return shapely.Polygon()
    zone, sea = build_coast(coastlines)
    write_features(connection, "coast_zone", shapely.get_parts(zone))
    write_features(connection, "sea", sea)
    write_features(connection, "shoreline", coastlines)
    return zone


def _write_borders(
    connection: sqlite3.Connection, lines: Geometries, coast_zone: BaseGeometry
) -> None:
    if len(lines) == 0:
        return
    merged = shapely.line_merge(shapely.union_all(lines))
    # The sea of the coast zone is drawn over the borders, and hides the rest of a maritime one.
    borders = shapely.intersection(merged, shapely.union(get_land_near(merged), coast_zone))
    zone = shapely.buffer(shapely.simplify(borders, ZONE_RADIUS / 10), ZONE_RADIUS, quad_segs=4)
    parts = shapely.get_parts(borders)
    write_features(connection, "border", parts[shapely.length(parts) > 0])
    write_features(connection, "border_zone", shapely.get_parts(zone))
