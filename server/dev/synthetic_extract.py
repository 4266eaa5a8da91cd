"""Draws OpenStreetMap extracts for tests and benchmarks, in metres east and north of a point."""

import math
from collections.abc import Iterable
from pathlib import Path

import osmium
from osmium.osm import mutable

from outrider.geometry import METRES_PER_DEGREE, LatLon

type Point = tuple[float, float]

# Inland France.
ORIGIN: LatLon = (46.0, 0.5)


def get_position(point: Point) -> LatLon:
    lat = ORIGIN[0] + point[1] / METRES_PER_DEGREE
    return lat, ORIGIN[1] + point[0] / (METRES_PER_DEGREE * math.cos(math.radians(ORIGIN[0])))


def draw_arc(
    centre: Point, radius_m: float, start_deg: float, end_deg: float, step_deg: float = 10
) -> list[Point]:
    """Angles run anticlockwise from east."""
    count = round(abs(end_deg - start_deg) / step_deg)
    angles = (math.radians(start_deg + (end_deg - start_deg) * i / count) for i in range(count + 1))
    return [
        (centre[0] + radius_m * math.cos(a), centre[1] + radius_m * math.sin(a)) for a in angles
    ]


def draw_winding_line(start: Point, end: Point, winding_share: float = 1) -> list[Point]:
    """The middle `winding_share` of the line is a sine wave whose smallest radius is 76 m."""
    wavelength_m, amplitude_m, spacing_m = 300, 30, 25
    length_m = math.dist(start, end)
    east, north = (end[0] - start[0]) / length_m, (end[1] - start[1]) / length_m
    winding_m = round(winding_share * (length_m - wavelength_m) / wavelength_m) * wavelength_m
    points = [start]
    for along_m in range(spacing_m, round(length_m) - spacing_m + 1, spacing_m):
        phase = min(max(along_m - (length_m - winding_m) / 2, 0), winding_m) / wavelength_m
        aside_m = amplitude_m * (1 - math.cos(2 * math.pi * phase))
        points.append(
            (
                start[0] + along_m * east - aside_m * north,
                start[1] + along_m * north + aside_m * east,
            )
        )
    return [*points, end]


class SyntheticExtract:
    """Ways that pass through the same point share a node there."""

    def __init__(self) -> None:
        self._node_ids: dict[Point, int] = {}
        self._ways: list[mutable.Way] = []
        self._relations: list[mutable.Relation] = []

    def add_way(
        self, points: Iterable[Point], highway: str | None = "secondary", **tags: str
    ) -> int:
        """Return the way's id."""
        if highway:
            tags["highway"] = highway
        node_ids = [self._get_node_id(point) for point in points]
        self._ways.append(mutable.Way(id=len(self._ways) + 1, nodes=node_ids, tags=tags))
        return len(self._ways)

    def add_restriction(self, from_way: int, via: Point, to_way: int, tags: dict[str, str]) -> None:
        members = [
            ("w", from_way, "from"),
            ("n", self._get_node_id(via), "via"),
            ("w", to_way, "to"),
        ]
        self._relations.append(
            mutable.Relation(
                id=len(self._relations) + 1, members=members, tags={"type": "restriction", **tags}
            )
        )

    def write(self, path: Path, west_m: float = -math.inf, east_m: float = math.inf) -> Path:
        """Leave out the nodes beyond the bounds, as an extract cut at its edge does."""
        with osmium.SimpleWriter(path) as writer:
            for point, node_id in self._node_ids.items():
                if west_m <= point[0] <= east_m:
                    lat, lon = get_position(point)
                    writer.add_node(mutable.Node(id=node_id, location=(lon, lat)))
            for way in self._ways:
                writer.add_way(way)
            for relation in self._relations:
                writer.add_relation(relation)
        return path

    def _get_node_id(self, point: Point) -> int:
        key = round(point[0], 2), round(point[1], 2)
        return self._node_ids.setdefault(key, len(self._node_ids) + 1)
