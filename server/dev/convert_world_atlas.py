"""Converts Natural Earth's countries from the npm package `world-atlas` to the bundled world.npz.

Usage: python -m dev.convert_world_atlas ../node_modules/world-atlas/countries-10m.json
"""

import argparse
import json
from collections import Counter
from pathlib import Path
from typing import Any

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.affinity import translate

from outrider.places.world import COORDINATE_SCALE, WORLD_PATH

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
    names: list[str] = []
    polygons: list[shapely.Polygon] = []
    arc_use_counts: Counter[int] = Counter()
    for country in topology["objects"]["countries"]["geometries"]:
        parts = [country["arcs"]] if country["type"] == "Polygon" else country["arcs"]
        arc_use_counts.update({max(arc, ~arc) for part in parts for ring in part for arc in ring})
        for part in parts:
            pieces = _cut_into_cells([_join_arcs(arcs, ring) for ring in part])
            polygons += pieces
            names += [country["properties"]["name"]] * len(pieces)

    borders = [shapely.LineString(arcs[arc]) for arc, count in arc_use_counts.items() if count > 1]
    _, land_coordinates, (ring_offsets, polygon_offsets) = shapely.to_ragged_array(polygons)
    _, border_coordinates, (border_offsets,) = shapely.to_ragged_array(borders)
    return {
        "country_names": np.array(names),
        "land_deltas": _encode_deltas(land_coordinates),
        "ring_offsets": ring_offsets,
        "polygon_offsets": polygon_offsets,
        "border_deltas": _encode_deltas(border_coordinates),
        "border_offsets": border_offsets,
    }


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
