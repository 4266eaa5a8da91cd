"""Reads shapes from an OpenStreetMap extract, including those that its edge cuts."""

from collections.abc import Callable, Iterable, Iterator
from itertools import groupby
from pathlib import Path

import osmium
import shapely
from osmium.filter import EntityFilter, IdFilter, KeyFilter, TagFilter
from osmium.osm import NODE, RELATION, WAY, Node, Relation, TagList, Way
from shapely.geometry.base import BaseGeometry

type Tags = TagList | dict[str, str]

_wkb_factory = osmium.geom.WKBFactory()


def read_nodes(extract_path: Path, keys: Iterable[str]) -> Iterator[Node]:
    """Yield the nodes that have one of `keys`. Each is valid only until the next is read."""
    for node in osmium.FileProcessor(extract_path, NODE).with_filter(KeyFilter(*keys)):
        if isinstance(node, Node) and node.location.valid():
            yield node


def read_ways(extract_path: Path, keys: Iterable[str]) -> Iterator[Way]:
    """Yield the ways that have one of `keys`. Each is valid only until the next is read."""
    return _read_filtered_ways(extract_path, KeyFilter(*keys))


def read_relations(
    extract_path: Path, is_selected: Callable[[Tags], bool]
) -> Iterator[tuple[dict[str, str], list[shapely.LineString]]]:
    """Yield the tags and the member lines of the selected multipolygons and boundaries."""
    type_filter = TagFilter(("type", "multipolygon"), ("type", "boundary"))
    relations = [
        (dict(relation.tags), {member.ref for member in relation.members if member.type == "w"})
        for relation in osmium.FileProcessor(extract_path, RELATION).with_filter(type_filter)
        if isinstance(relation, Relation) and is_selected(relation.tags)
    ]
    id_filter = IdFilter(way_id for _, way_ids in relations for way_id in way_ids)
    way_lines = {way.id: get_lines(way) for way in _read_filtered_ways(extract_path, id_filter)}
    for tags, way_ids in relations:
        if lines := [line for way_id in sorted(way_ids) for line in way_lines.get(way_id, [])]:
            yield tags, lines


def get_lines(way: Way) -> list[shapely.LineString]:
    """Return one line for each run of the way's nodes that the extract holds."""
    try:
        return [shapely.from_wkb(_wkb_factory.create_linestring(way))]  # type: ignore[list-item]
    except (osmium.InvalidLocationError, RuntimeError):
        runs = [
            [(node.lon, node.lat) for node in nodes]
            for is_located, nodes in groupby(way.nodes, lambda node: node.location.valid())
            if is_located
        ]
        return [shapely.LineString(run) for run in runs if len(set(run)) > 1]


def assemble_area(lines: list[shapely.LineString], max_gap_share: float) -> BaseGeometry:
    """Join `lines` into rings and return the area inside an odd number of them, maybe empty.

    An open ring is closed when its gap is at most `max_gap_share` of its length, or else dropped.
    """
    rings = []
    for line in shapely.get_parts(shapely.line_merge(shapely.MultiLineString(lines))):
        points = shapely.get_coordinates(line)
        gap = shapely.Point(points[0]).distance(shapely.Point(points[-1]))
        if len(points) > 3 and gap <= max_gap_share * line.length:
            rings.append(shapely.LineString([*points, points[0]]))
    return shapely.build_area(shapely.node(shapely.MultiLineString(rings)))


def is_country_boundary(tags: Tags) -> bool:
    return tags.get("boundary") == "administrative" and tags.get("admin_level") == "2"


def is_tunnel(tags: Tags) -> bool:
    return tags.get("tunnel") not in (None, "no", "building_passage")


def _read_filtered_ways(extract_path: Path, way_filter: osmium.BaseFilter) -> Iterator[Way]:
    processor = osmium.FileProcessor(extract_path, NODE | WAY).with_locations()
    for way in processor.with_filter(EntityFilter(WAY)).with_filter(way_filter):
        if isinstance(way, Way):
            yield way
