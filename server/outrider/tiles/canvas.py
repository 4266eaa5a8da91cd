"""Draws shapes on one tile. Pillow does not anti-alias, so the canvas is supersampled."""

from collections.abc import Iterator
from itertools import pairwise

import numpy as np
import shapely
from numpy.typing import NDArray
from PIL import Image, ImageColor, ImageDraw

from outrider.places.shapes import Geometries
from outrider.tiles.features import clip_shapes, select_shapes
from outrider.tiles.projection import PIXELS_PER_POINT, TILE_SIZE_PX, Tile, get_units_per_point
from outrider.tiles.style import COLORS, MapStyle, get_color

SUPERSAMPLING = 3
SAMPLES_PER_POINT = PIXELS_PER_POINT * SUPERSAMPLING
CANVAS_SIZE = TILE_SIZE_PX * SUPERSAMPLING
CLIP_MARGIN_PT = 20
# A corner gets a round join when the wedge between its segments is wider than this, in samples.
MAX_JOIN_GAP = 0.7
_COLOR_INDICES = {name: index for index, name in enumerate(COLORS)}


class Canvas:
    """Takes shapes in map units, widths in points and colours by name."""

    def __init__(self, tile: Tile, background: str) -> None:
        self.zoom = tile.zoom
        self._origin = np.array(tile.get_bounds()[:2])
        self._bounds = tile.get_bounds(CLIP_MARGIN_PT)
        self._units_per_point = get_units_per_point(tile.zoom)
        self._image = Image.new("P", (CANVAS_SIZE, CANVAS_SIZE), _COLOR_INDICES[background])
        self._draw = ImageDraw.Draw(self._image)

    def fill_polygons(self, polygons: Geometries, color: str) -> None:
        polygons = clip_shapes(polygons, self._bounds)
        polygons = polygons[shapely.get_type_id(polygons) == shapely.GeometryType.POLYGON]
        has_holes = shapely.get_num_interior_rings(polygons) > 0
        for ring in self._list_paths(polygons[~has_holes], min_point_count=3):
            self._draw.polygon(ring, fill=_COLOR_INDICES[color])
        for polygon in polygons[has_holes]:
            self._fill_polygon_with_holes(polygon, color)

    def outline_polygons(self, polygons: Geometries, color: str, width_pt: float) -> None:
        rings = shapely.get_rings(select_shapes(polygons, self._bounds))
        for ring in self._list_paths(rings):
            self._draw.line(ring, _COLOR_INDICES[color], _to_samples(width_pt))

    def stroke_lines(
        self, lines: Geometries, color: str, width_pt: float, has_caps: bool = True
    ) -> None:
        lines = clip_shapes(lines, self._bounds)
        width, ink = _to_samples(width_pt), _COLOR_INDICES[color]
        points, line_indices = self._to_canvas(lines)
        for path in _split_paths(points, line_indices, min_point_count=2):
            self._draw.line(path, ink, width)
        joins = points[_needs_round_join(points, line_indices, width, has_caps)]
        for box in np.hstack([joins - (width - 1) // 2, joins + (width - 1) // 2]).tolist():
            self._draw.ellipse(box, fill=ink)

    def dash_lines(
        self, lines: Geometries, color: str, width_pt: float, dash_pt: float, gap_pt: float
    ) -> None:
        """Dashes are measured from each line's start, so they continue on the next tile."""
        period = (dash_pt + gap_pt) * self._units_per_point
        for line in select_shapes(lines, self._bounds):
            points = shapely.get_coordinates(line)
            offsets = np.concatenate([[0], np.cumsum(np.hypot(*np.diff(points, axis=0).T))])
            starts = np.arange(0, offsets[-1], period)
            stops = np.column_stack([starts, starts + dash_pt * self._units_per_point])
            dashes = np.stack([np.interp(stops, offsets, axis) for axis in points.T], axis=-1)
            is_near = np.all(
                (dashes[:, 0] > self._bounds[:2]) & (dashes[:, 0] < self._bounds[2:]), 1
            )
            for dash in self._scale_points(dashes[is_near]).reshape(-1, 4).tolist():
                self._draw.line(dash, _COLOR_INDICES[color], _to_samples(width_pt))

    def draw_grid(self, color: str, spacing_pt: int, over_color: str) -> None:
        """Draw hairlines where the canvas has `over_color`. Tile edges fall between two lines."""
        samples = np.array(self._image)
        spacing = spacing_pt * SAMPLES_PER_POINT
        is_line = (np.arange(CANVAS_SIZE) + spacing // 2) % spacing < SAMPLES_PER_POINT
        is_painted = (is_line[:, None] | is_line) & (samples == _COLOR_INDICES[over_color])
        self._draw.bitmap((0, 0), Image.fromarray(is_painted), fill=_COLOR_INDICES[color])

    def to_image(self, style: MapStyle) -> Image.Image:
        colors = [ImageColor.getrgb(get_color(style, name)) for name in COLORS]
        self._image.putpalette([channel for color in colors for channel in color])
        return self._image.convert("RGB").reduce(SUPERSAMPLING)

    def _fill_polygon_with_holes(self, polygon: shapely.Polygon, color: str) -> None:
        shell = self._scale_points(shapely.get_coordinates(polygon.exterior))
        corner = shell.min(axis=0)
        mask = Image.new("1", tuple((shell.max(axis=0) - corner + 1).tolist()))
        draw = ImageDraw.Draw(mask)
        draw.polygon((shell - corner).ravel().tolist(), fill=1)
        points, ring_indices = self._to_canvas(shapely.get_rings(polygon)[1:])
        for hole in _split_paths(points - corner, ring_indices, min_point_count=3):
            draw.polygon(hole, fill=0)
        self._draw.bitmap(corner.tolist(), mask, fill=_COLOR_INDICES[color])

    def _list_paths(self, shapes: Geometries, min_point_count: int = 2) -> Iterator[list[int]]:
        return _split_paths(*self._to_canvas(shapes), min_point_count)

    def _to_canvas(self, shapes: Geometries) -> tuple[NDArray[np.int64], NDArray[np.int64]]:
        """Return the points, without consecutive duplicates, and the index of each one's shape."""
        coordinates, indices = shapely.get_coordinates(shapes, return_index=True)
        points = self._scale_points(coordinates)
        is_distinct = np.ones(len(points), dtype=bool)
        is_distinct[1:] = np.any(points[1:] != points[:-1], axis=1) | (indices[1:] != indices[:-1])
        return points[is_distinct], indices[is_distinct]

    def _scale_points(self, points: NDArray[np.float64]) -> NDArray[np.int64]:
        scale = SAMPLES_PER_POINT / self._units_per_point
        return np.asarray(np.floor((points - self._origin) * scale), dtype=np.int64)


def _to_samples(width_pt: float) -> int:
    return max(1, round(width_pt * SAMPLES_PER_POINT))


def _split_paths(
    points: NDArray[np.int64], indices: NDArray[np.int64], min_point_count: int
) -> Iterator[list[int]]:
    """Yield the points of each shape as [x, y, x, y, ...]."""
    values = points.ravel().tolist()
    boundaries = [0, *(np.flatnonzero(np.diff(indices)) + 1).tolist(), len(points)]
    for start, stop in pairwise(boundaries):
        if stop - start >= min_point_count:
            yield values[2 * start : 2 * stop]


def _needs_round_join(
    points: NDArray[np.int64], indices: NDArray[np.int64], width: int, has_caps: bool
) -> NDArray[np.bool_]:
    steps = np.diff(points[:, 0] + 1j * points[:, 1])
    turns = np.abs(np.angle(steps[1:] * steps[:-1].conj()))
    needs_join = np.full(len(points), has_caps)
    is_inner = indices[2:] == indices[:-2]
    needs_join[1:-1] = np.where(is_inner, turns * width / 2 > MAX_JOIN_GAP, has_caps)
    return needs_join & (width > SUPERSAMPLING * 2)
