"""Converts Natural Earth's countries from the npm package `world-atlas` to the bundled world.npz.

Usage: python -m dev.convert_world_atlas ../node_modules/world-atlas/countries-10m.json
"""

import argparse
import json
from collections import Counter, defaultdict
from pathlib import Path
from typing import Any

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.affinity import translate

from outrider.places.towns import load_towns
from outrider.places.world import COORDINATE_SCALE, WORLD_PATH

RENAMED_COUNTRIES = {"Macedonia": "North Macedonia", "eSwatini": "Eswatini"}
# Drawn several times their true size, so their borders are left out.
MISDRAWN_COUNTRIES = {"Monaco"}
# A country's name keeps clear of its largest cities.
CITY_POPULATION = 1_500_000
CITY_LABEL_RADIUS_DEG = 0.3
TOWN_RADIUS_DEG = 0.004
MAX_TOWN_REACH_DEG = 0.06
CELL_SIZE_DEG = 5
CELLS = shapely.STRtree(
    [
        shapely.box(lon, lat, lon + CELL_SIZE_DEG, lat + CELL_SIZE_DEG)
        for lon in range(-180, 180, CELL_SIZE_DEG)
        for lat in range(-85, 85, CELL_SIZE_DEG)
    ]
)


def convert_topology(topology: dict[str, Any]) -> dict[str, Any]:
    transform = topology["transform"]
    arcs = [
        np.cumsum(arc, axis=0) * transform["scale"] + transform["translate"]
        for arc in topology["arcs"]
    ]
    countries: dict[str, list[shapely.Polygon]] = defaultdict(list)
    arc_use_counts: Counter[int] = Counter()
    for country in topology["objects"]["countries"]["geometries"]:
        name = RENAMED_COUNTRIES.get(country["properties"]["name"], country["properties"]["name"])
        parts = [country["arcs"]] if country["type"] == "Polygon" else country["arcs"]
        for part in parts:
            countries[name] += _cut_into_cells([_join_arcs(arcs, ring) for ring in part])
        if name not in MISDRAWN_COUNTRIES:
            arc_use_counts.update({max(i, ~i) for part in parts for ring in part for i in ring})

    centres = _find_centres(countries)
    _add_land_under_towns(countries)
    polygons = [polygon for pieces in countries.values() for polygon in pieces]
    borders = [shapely.LineString(arcs[arc]) for arc, count in arc_use_counts.items() if count > 1]
    _, land_coordinates, (ring_offsets, polygon_offsets) = shapely.to_ragged_array(polygons)
    _, border_coordinates, (border_offsets,) = shapely.to_ragged_array(borders)
    return {
        "country_names": np.array([name for name, pieces in countries.items() for _ in pieces]),
        "land_deltas": _encode_deltas(land_coordinates),
        "ring_offsets": ring_offsets,
        "polygon_offsets": polygon_offsets,
        "border_deltas": _encode_deltas(border_coordinates),
        "border_offsets": border_offsets,
        "centre_names": np.array(list(centres)),
        "centres": np.array(list(centres.values())),
    }


def _find_centres(countries: dict[str, list[shapely.Polygon]]) -> dict[str, list[float]]:
    """Return the longitude, latitude and area of each country's largest part, largest first."""
    cities = [(town.lon, town.lat) for town in load_towns() if town.population > CITY_POPULATION]
    city_labels = shapely.MultiPoint(cities).buffer(CITY_LABEL_RADIUS_DEG)
    centres = {}
    for name, pieces in countries.items():
        if pieces:
            parts = shapely.get_parts(shapely.union_all(shapely.buffer(pieces, 0.001)))
            mainland = max(parts, key=lambda part: part.area)
            centre = shapely.maximum_inscribed_circle(mainland - city_labels, 0.05).coords[0]
            centres[name] = [*centre, mainland.area]
    return dict(sorted(centres.items(), key=lambda item: -item[1][2]))


def _add_land_under_towns(countries: dict[str, list[shapely.Polygon]]) -> None:
    """Extend the coast to each bundled town that Natural Earth's error leaves in the sea."""
    land = shapely.STRtree([polygon for pieces in countries.values() for polygon in pieces])
    for town in load_towns():
        point = shapely.Point(town.lon, town.lat)
        if len(land.query(point, "intersects")) == 0:
            nearest = land.geometries[land.nearest(point)]
            reach = min(2 * nearest.distance(point) + TOWN_RADIUS_DEG, MAX_TOWN_REACH_DEG)
            shore = nearest.intersection(point.buffer(reach))
            town_area = point.buffer(TOWN_RADIUS_DEG, quad_segs=2)
            countries[town.country].append(town_area.union(shore).convex_hull.simplify(0.001))


def _join_arcs(arcs: list[NDArray[np.float64]], indices: list[int]) -> NDArray[np.float64]:
    """Return a ring whose longitudes continue past the antimeridian instead of wrapping."""
    ring = np.concatenate([arcs[index] if index >= 0 else arcs[~index][::-1] for index in indices])
    ring[:, 0] = np.unwrap(ring[:, 0], period=360)
    if abs(ring[0, 0] - ring[-1, 0]) > 180:  # The ring circles the South Pole.
        return np.vstack([ring, [[ring[-1, 0], -90], [ring[0, 0], -90]]])
    return ring


def _cut_into_cells(rings: list[NDArray[np.float64]]) -> list[shapely.Polygon]:
    rings = [ring for ring in rings if len(ring) > 3]
    if not rings:
        return []
    shell, *holes = sorted(rings, key=lambda ring: -shapely.Polygon(ring).area)
    polygon = shapely.make_valid(shapely.Polygon(shell, holes), method="structure")
    pieces = []
    for offset_deg in (-360, 0, 360):
        copy = translate(polygon, xoff=offset_deg)
        cells = CELLS.geometries[CELLS.query(copy)]
        pieces += list(shapely.get_parts(shapely.intersection(copy, cells)))
    return [piece for piece in pieces if piece.area > 0]


def _encode_deltas(coordinates: NDArray[np.float64]) -> NDArray[np.int32]:
    return np.diff(np.rint(coordinates * COORDINATE_SCALE), axis=0, prepend=0).astype(np.int32)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("topology_path", type=Path)
    topology_path = parser.parse_args().topology_path
    np.savez_compressed(WORLD_PATH, **convert_topology(json.loads(topology_path.read_bytes())))
