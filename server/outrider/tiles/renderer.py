"""Draws a tile: the world, then the region's layers from the ground up, then the labels."""

import sqlite3
from collections import defaultdict
from itertools import product

import numpy as np
import shapely
from PIL import Image

from outrider.places.coverage import is_covered
from outrider.places.shapes import Geometries
from outrider.tiles.canvas import CLIP_MARGIN_PT, Canvas
from outrider.tiles.features import read_features, repair_polygons
from outrider.tiles.label_drawing import draw_labels
from outrider.tiles.labels import read_labels
from outrider.tiles.layers import ROAD_CLASSES, THROUGH_ROAD_CLASSES
from outrider.tiles.projection import TILE_SIZE_PX, Tile, unproject_point
from outrider.tiles.style import MapStyle, get_width
from outrider.tiles.world import load_projected_world

LAND_COVER_LAYERS = ("built_up", "scrub", "forest", "park", "beach")
# Land cover fades out over this many map units, so that a region does not end in a straight cut.
EDGE_FADE_WIDTH = 1_400
# Land without data gets a grid, against which a rider's movement still shows.
GRID_MIN_ZOOM = 14
UNCOVERED_GRID_MIN_ZOOM = 10
GRID_SPACING_PT = 32
BUILDING_OUTLINE_MIN_ZOOM = 16
CASING_MIN_ZOOM = 11
# Below this zoom, bridges and tunnels are too short to read and are drawn as plain road.
STRUCTURE_MIN_ZOOM = 13
ALL_STRUCTURES = ["", "_bridge", "_tunnel"]
MAX_TUNNEL_WIDTH_PT = 2.5

NO_SHAPES = np.empty(0, dtype=object)

type Layers = dict[str, Geometries]


def render_tile(tile: Tile, style: MapStyle, connection: sqlite3.Connection | None) -> Image.Image:
    """Without a feature database, the tile shows only land, sea and borders."""
    if connection is None:
        return _draw_shapes(tile, {}).to_image(style)
    features = read_features(connection, tile)
    image = _draw_shapes(tile, features).to_image(style)
    if features.keys() & LAND_COVER_LAYERS and (fade := _create_edge_fade(tile, connection)):
        without_cover = features | dict.fromkeys(LAND_COVER_LAYERS, NO_SHAPES)
        image.paste(_draw_shapes(tile, without_cover).to_image(style), mask=fade)
    draw_labels(image, read_labels(connection, tile), tile, style)
    return image


def _create_edge_fade(tile: Tile, connection: sqlite3.Connection) -> Image.Image | None:
    """Return a mask that is opaque at the region's bounds and clear inside, unless all clear."""
    bounds = connection.execute("SELECT min_x, min_y, max_x, max_y FROM build").fetchone()
    left, top, right, bottom = tile.get_bounds()
    xs, ys = np.linspace(left, right, TILE_SIZE_PX), np.linspace(top, bottom, TILE_SIZE_PX)
    column_share = np.clip(np.minimum(xs - bounds[0], bounds[2] - xs) / EDGE_FADE_WIDTH, 0, 1)
    row_share = np.clip(np.minimum(ys - bounds[1], bounds[3] - ys) / EDGE_FADE_WIDTH, 0, 1)
    if column_share.min() == row_share.min() == 1:
        return None
    return Image.fromarray((255 - 255 * np.outer(row_share, column_share)).astype(np.uint8))


def _draw_shapes(tile: Tile, features: Layers) -> Canvas:
    layers = defaultdict(lambda: NO_SHAPES, features)
    world = load_projected_world()
    extent = shapely.box(*tile.get_bounds(CLIP_MARGIN_PT))
    canvas = Canvas(tile, background="sea")
    canvas.fill_polygons(world.land.geometries[world.land.query(extent)], "land")
    _draw_ground(canvas, layers)
    _draw_borders(canvas, layers, world.borders.geometries[world.borders.query(extent)])
    _draw_sea(canvas, layers)
    _draw_structures(canvas, layers)
    _draw_roads(canvas, layers)
    if features.keys() <= {"border_zone", "coast_zone", "sea"} and _needs_grid(tile):
        canvas.draw_grid("grid", GRID_SPACING_PT, over_color="land")
    return canvas


def _needs_grid(tile: Tile) -> bool:
    """Outside the covered area there are no town labels either, so the grid starts sooner."""
    if tile.zoom >= GRID_MIN_ZOOM:
        return True
    left, top, right, bottom = tile.get_bounds()
    corners = product((left, right), (top, bottom))
    is_uncovered = not any(is_covered(*unproject_point(x, y)) for x, y in corners)
    return tile.zoom >= UNCOVERED_GRID_MIN_ZOOM and is_uncovered


def _draw_ground(canvas: Canvas, layers: Layers) -> None:
    canvas.fill_polygons(layers["coast_zone"], "land")
    for layer in LAND_COVER_LAYERS:
        canvas.fill_polygons(layers[layer], layer)
    for layer in ("stream", "river"):
        canvas.stroke_lines(layers[layer], "sea", get_width(layer, canvas.zoom))
    canvas.fill_polygons(layers["water"], "sea")


def _draw_borders(canvas: Canvas, layers: Layers, world_borders: Geometries) -> None:
    if len(layers["border_zone"]):
        zone = shapely.union_all(repair_polygons(layers["border_zone"]))
        world_borders = shapely.get_parts(shapely.difference(world_borders, zone))
    borders = np.concatenate([world_borders, layers["border"]])
    canvas.stroke_lines(borders, "border", get_width("border", canvas.zoom))


def _draw_sea(canvas: Canvas, layers: Layers) -> None:
    canvas.fill_polygons(layers["sea"], "sea")
    canvas.stroke_lines(layers["shoreline"], "shoreline", get_width("shoreline", canvas.zoom))


def _draw_structures(canvas: Canvas, layers: Layers) -> None:
    zoom = canvas.zoom
    canvas.fill_polygons(layers["pier"], "land")
    canvas.stroke_lines(layers["jetty"], "land", get_width("jetty", zoom))
    canvas.stroke_lines(layers["runway"], "building", get_width("runway", zoom), has_caps=False)
    canvas.fill_polygons(layers["building"], "building")
    if zoom >= BUILDING_OUTLINE_MIN_ZOOM:
        outline_width = get_width("building_outline", zoom)
        canvas.outline_polygons(layers["building"], "building_outline", outline_width)
    canvas.dash_lines(layers["path"], "path", get_width("path", zoom), dash_pt=2.5, gap_pt=2)
    canvas.stroke_lines(layers["rail"], "rail", get_width("rail", zoom))


def _draw_roads(canvas: Canvas, layers: Layers) -> None:
    if canvas.zoom < CASING_MIN_ZOOM:
        for road, suffix in product(THROUGH_ROAD_CLASSES, ALL_STRUCTURES):
            canvas.stroke_lines(
                layers[road + suffix], "overview_road", get_width(road, canvas.zoom)
            )
        return
    if canvas.zoom < STRUCTURE_MIN_ZOOM:
        _draw_cased_roads(canvas, layers, ALL_STRUCTURES, has_casing_caps=True)
        return
    for road in THROUGH_ROAD_CLASSES:
        width = min(get_width(road, canvas.zoom) / 2, MAX_TUNNEL_WIDTH_PT)
        dash = max(3, 2.2 * width)
        canvas.dash_lines(layers[f"{road}_tunnel"], "tunnel", width, dash, gap_pt=0.8 * dash)
    _draw_cased_roads(canvas, layers, [""], has_casing_caps=True)
    # A cap on a bridge's casing would cut across the road that leads to it.
    _draw_cased_roads(canvas, layers, ["_bridge"], has_casing_caps=False)


def _draw_cased_roads(
    canvas: Canvas, layers: Layers, suffixes: list[str], has_casing_caps: bool
) -> None:
    """Draw every casing before any fill, so that junctions are open."""
    roads = {
        road: np.concatenate([layers[road + suffix] for suffix in suffixes])
        for road in ROAD_CLASSES
    }
    casing_width = 2 * get_width("casing", canvas.zoom)
    for road, lines in roads.items():
        width = get_width(road, canvas.zoom) + casing_width
        canvas.stroke_lines(lines, f"{road}_casing", width, has_casing_caps)
    for road, lines in roads.items():
        canvas.stroke_lines(lines, road, get_width(road, canvas.zoom))
