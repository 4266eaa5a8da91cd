"""Stores a region's named roads, and finds the one nearest to a position."""

import math
import sqlite3
from typing import NamedTuple

import shapely

from outrider.geometry import METRES_PER_DEGREE

MAX_ROAD_DISTANCE_M = 300
# A fix is more likely on the street above a tunnel than inside it.
TUNNEL_PENALTY_M = 15


class NearbyRoad(NamedTuple):
    name: str
    distance_m: float


def write_road(
    connection: sqlite3.Connection, name: str, is_tunnel: bool, line: shapely.LineString
) -> None:
    west, south, east, north = line.bounds
    road_id = connection.execute(
        "INSERT INTO roads VALUES (NULL, ?, ?, ?)", (name, is_tunnel, line.wkb)
    ).lastrowid
    connection.execute(
        "INSERT INTO road_boxes VALUES (?, ?, ?, ?, ?)", (road_id, west, east, south, north)
    )


def find_nearby_road(connection: sqlite3.Connection, lat: float, lon: float) -> NearbyRoad | None:
    scale = (METRES_PER_DEGREE * math.cos(math.radians(lat)), METRES_PER_DEGREE)
    lon_radius, lat_radius = (MAX_ROAD_DISTANCE_M / metres for metres in scale)
    rows = connection.execute(
        "SELECT name, is_tunnel, line FROM road_boxes JOIN roads USING (id) "
        "WHERE east >= ? AND west <= ? AND north >= ? AND south <= ?",
        (lon - lon_radius, lon + lon_radius, lat - lat_radius, lat + lat_radius),
    ).fetchall()
    if not rows:
        return None
    names, tunnel_flags, lines = zip(*rows, strict=True)
    local_lines = shapely.transform(shapely.from_wkb(lines), lambda xy: (xy - (lon, lat)) * scale)
    distances = shapely.distance(local_lines, shapely.Point(0, 0)).tolist()
    index = min(range(len(rows)), key=lambda i: distances[i] + TUNNEL_PENALTY_M * tunnel_flags[i])
    if distances[index] > MAX_ROAD_DISTANCE_M:
        return None
    return NearbyRoad(names[index], distances[index])
