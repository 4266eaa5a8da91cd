"""Reads an extract's roads as segments: pairs of consecutive nodes."""

from array import array
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import osmium
from osmium.osm import TagList, Way

from outrider.geodata.lines import Floats, Integers
from outrider.geodata.road_classes import ROAD_CLASSES, RoadFlag, get_speed_kmh

ACCESS_KEYS = ("motorcycle", "motor_vehicle", "vehicle", "access")
PUBLIC_ACCESS_VALUES = {"yes", "permissive", "designated"}
ONEWAY_DIRECTIONS = {"yes": 1, "true": 1, "1": 1, "-1": -1, "no": 0}

# `oneway` is 1 along the way, -1 against it, or 0. `name` and `ref` are ids, 0 when untagged.
WAY_DTYPE = np.dtype(
    [
        ("rank", "i1"),
        ("flags", "u1"),
        ("oneway", "i1"),
        ("speed_kmh", "f4"),
        ("name", "i4"),
        ("ref", "i4"),
    ]
)


@dataclass(frozen=True)
class Segments:
    node_ids: Integers  # (n, 2)
    positions: Floats  # (n, 2, 2)
    way_indices: Integers  # (n,), into `ways`
    ways: np.ndarray  # of WAY_DTYPE


def read_segments(extract_path: Path) -> Segments:
    """Skip the segments whose nodes the extract lacks, and those that overlap another."""
    node_ids, coordinates, node_counts = array("q"), array("i"), array("i")
    way_rows = []
    label_ids = {"": 0}
    processor = (
        osmium.FileProcessor(extract_path, osmium.osm.NODE | osmium.osm.WAY)
        .with_locations()
        .with_filter(osmium.filter.EntityFilter(osmium.osm.WAY))
        .with_filter(osmium.filter.TagFilter(*(("highway", name) for name in ROAD_CLASSES)))
    )
    for way in processor:
        if not isinstance(way, Way) or way.tags.get("area") == "yes":
            continue
        way_rows.append(_parse_tags(way.tags, label_ids))
        node_counts.append(len(way.nodes))
        for node in way.nodes:
            node_ids.append(node.ref)
            coordinates.extend((node.y, node.x))

    return _pair_nodes(
        node_ids=np.asarray(node_ids),
        positions=np.asarray(coordinates).reshape(-1, 2) / 1e7,
        way_indices=np.repeat(np.arange(len(way_rows), dtype=np.int32), node_counts),
        ways=np.array(way_rows, dtype=WAY_DTYPE),
    )


def _parse_tags(tags: TagList, label_ids: dict[str, int]) -> tuple[int, int, int, float, int, int]:
    road_class = ROAD_CLASSES[tags["highway"]]
    is_roundabout = tags.get("junction") in ("roundabout", "circular")
    access = next((tags[key] for key in ACCESS_KEYS if key in tags), "yes")
    flags = road_class.flags
    if is_roundabout:
        flags = RoadFlag.ROUNDABOUT
    if access not in PUBLIC_ACCESS_VALUES:
        flags |= RoadFlag.RESTRICTED
    implied_oneway = int(is_roundabout or tags["highway"] == "motorway")
    oneway = tags.get("oneway:motorcycle") or tags.get("oneway") or ""
    maxspeed = tags.get("maxspeed:motorcycle") or tags.get("maxspeed") or ""
    return (
        road_class.rank,
        flags,
        ONEWAY_DIRECTIONS.get(oneway, implied_oneway),
        get_speed_kmh(road_class, maxspeed),
        label_ids.setdefault(tags.get("name") or "", len(label_ids)),
        label_ids.setdefault(tags.get("ref") or "", len(label_ids)),
    )


def _pair_nodes(
    node_ids: Integers, positions: Floats, way_indices: Integers, ways: np.ndarray
) -> Segments:
    # Osmium gives a missing node an out-of-range location.
    has_location = np.abs(positions[:, 0]) <= 90
    starts = np.flatnonzero(
        (way_indices[:-1] == way_indices[1:])
        & (node_ids[:-1] != node_ids[1:])
        & has_location[:-1]
        & has_location[1:]
    )
    # Of overlapping segments, np.unique keeps the first: the one of the highest rank.
    starts = starts[np.argsort(-ways["rank"][way_indices[starts]], kind="stable")]
    pairs = np.column_stack([starts, starts + 1])
    _, unique_indices = np.unique(np.sort(node_ids[pairs]), axis=0, return_index=True)
    pairs = pairs[np.sort(unique_indices)]
    return Segments(node_ids[pairs], positions[pairs], way_indices[pairs[:, 0]], ways)
