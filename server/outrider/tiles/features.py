"""Stores shapes pre-cut and simplified, so that drawing a tile reads only what is near it."""

import sqlite3
import zlib
from collections import defaultdict
from collections.abc import Iterator

import numpy as np
import shapely
from numpy.typing import NDArray

from outrider.places.shapes import Geometries
from outrider.tiles.layers import AREA_MIN_ZOOMS, MIN_ZOOMS
from outrider.tiles.projection import MAX_ZOOM, Bounds, Points, Tile, get_units_per_point

# Stored zoom: the highest zoom that is drawn from it.
STORED_ZOOMS = {6: 6, 7: 7, 8: 8, 9: 9, 10: 10, 11: 11, 12: 13, 14: MAX_ZOOM}
STORED_MARGIN_PT = 5
SIMPLIFICATION_TOLERANCE_PT = 0.3
MIN_AREA_PT2 = 6
# Rounding to a binary fraction of a map unit leaves zero bytes, which compress well.
COORDINATE_STEP = 1 / 32


def write_features(connection: sqlite3.Connection, layer: str, shapes: Geometries) -> None:
    """Add lines or valid polygons, in map units, to `layer`."""
    for zoom, max_zoom in reversed(STORED_ZOOMS.items()):
        if max_zoom < MIN_ZOOMS[layer]:
            return
        if max_zoom < MAX_ZOOM:
            shapes = _generalize_shapes(shapes, layer, max_zoom)
        connection.executemany(
            "INSERT INTO features VALUES (?, ?, ?, ?, ?)",
            (
                (*tile, layer, _encode_shapes(tile_shapes))
                for tile, tile_shapes in _cut_into_tiles(shapes, Tile(0, 0, 0), zoom)
            ),
        )


def read_features(connection: sqlite3.Connection, tile: Tile) -> dict[str, Geometries]:
    """Return the shapes of each layer that is visible on `tile`. They may extend beyond it."""
    stored_zoom = max((zoom for zoom in STORED_ZOOMS if zoom <= tile.zoom), default=None)
    if stored_zoom is None:
        return {}
    collections = defaultdict(list)
    for layer, blob in connection.execute(
        "SELECT layer, shapes FROM features WHERE zoom = ? AND x = ? AND y = ?",
        tile.get_ancestor(stored_zoom),
    ):
        if MIN_ZOOMS[layer] <= tile.zoom:
            collections[layer].append(shapely.from_wkb(zlib.decompress(blob)))
    return {layer: shapely.get_parts(items) for layer, items in collections.items()}


def select_shapes(shapes: Geometries, bounds: Bounds) -> Geometries:
    """Return the shapes whose bounding box meets `bounds`."""
    return shapes[_meets_bounds(shapely.bounds(shapes), bounds)]


def clip_shapes(shapes: Geometries, bounds: Bounds) -> Geometries:
    """Return the single-part pieces of `shapes` inside `bounds`."""
    boxes = shapely.bounds(shapes)
    is_inside = ((boxes[:, :2] >= bounds[:2]) & (boxes[:, 2:] <= bounds[2:])).all(axis=1)
    crossing = shapes[_meets_bounds(boxes, bounds) & ~is_inside]
    if len(crossing) == 0:
        return shapes[is_inside]
    try:
        pieces = shapely.clip_by_rect(crossing, *bounds)
    except shapely.errors.GEOSException:
        # Rounding or an earlier clip left a polygon invalid, which the quick clip can refuse.
        pieces = shapely.intersection(repair_polygons(crossing), shapely.box(*bounds))
    return np.concatenate([shapes[is_inside], shapely.get_parts(pieces)])


def repair_polygons(polygons: Geometries) -> Geometries:
    return shapely.make_valid(polygons, method="structure", keep_collapsed=False)


def _meets_bounds(boxes: Points, bounds: Bounds) -> NDArray[np.bool_]:
    return np.asarray(((boxes[:, :2] <= bounds[2:]) & (boxes[:, 2:] >= bounds[:2])).all(axis=1))


def _generalize_shapes(shapes: Geometries, layer: str, zoom: int) -> Geometries:
    units_per_point = get_units_per_point(zoom)
    if layer in AREA_MIN_ZOOMS:
        shapes = shapes[shapely.area(shapes) >= MIN_AREA_PT2 * units_per_point**2]
    tolerance = SIMPLIFICATION_TOLERANCE_PT * units_per_point
    return shapely.get_parts(shapely.simplify(shapes, tolerance, preserve_topology=False))


def _cut_into_tiles(shapes: Geometries, tile: Tile, zoom: int) -> Iterator[tuple[Tile, Geometries]]:
    shapes = clip_shapes(shapes, tile.get_bounds(STORED_MARGIN_PT))
    if len(shapes) == 0:
        return
    if tile.zoom == zoom:
        yield tile, shapes
        return
    for child in tile.get_children():
        yield from _cut_into_tiles(shapes, child, zoom)


def _encode_shapes(shapes: Geometries) -> bytes:
    rounded = shapely.transform(
        shapely.geometrycollections(shapes),
        lambda points: np.rint(points / COORDINATE_STEP) * COORDINATE_STEP,
    )
    return zlib.compress(shapely.to_wkb(rounded), level=1)
