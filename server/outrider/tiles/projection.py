"""Web Mercator. Map units are equatorial metres, east and south from the north-west corner."""

import math
from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import ArrayLike, NDArray
from shapely.geometry.base import BaseGeometry

from outrider.places.shapes import Geometries

WORLD_SIZE = 40_075_016.686
MAX_LATITUDE = 85.051129
MAX_ZOOM = 19
TILE_SIZE_PT = 256
PIXELS_PER_POINT = 2
TILE_SIZE_PX = TILE_SIZE_PT * PIXELS_PER_POINT

type Points = NDArray[np.float64]
type Bounds = tuple[float, float, float, float]


class Tile(NamedTuple):
    zoom: int
    x: int
    y: int

    def get_bounds(self, margin_pt: float = 0) -> Bounds:
        size = WORLD_SIZE / 2**self.zoom
        margin = margin_pt * get_units_per_point(self.zoom)
        left, top = self.x * size, self.y * size
        return left - margin, top - margin, left + size + margin, top + size + margin

    def get_ancestor(self, zoom: int) -> "Tile":
        return Tile(zoom, self.x >> (self.zoom - zoom), self.y >> (self.zoom - zoom))

    def get_children(self) -> list["Tile"]:
        return [
            Tile(self.zoom + 1, 2 * self.x + dx, 2 * self.y + dy) for dx in (0, 1) for dy in (0, 1)
        ]


def get_tile_at(x: float, y: float, zoom: int) -> Tile:
    return Tile(zoom, int(x / WORLD_SIZE * 2**zoom), int(y / WORLD_SIZE * 2**zoom))


def get_units_per_point(zoom: int) -> float:
    return WORLD_SIZE / TILE_SIZE_PT / (1 << zoom)


def project_points(lon_lat: ArrayLike) -> Points:
    lon, lat = np.asarray(lon_lat, dtype=np.float64).reshape(-1, 2).T
    northing = np.arcsinh(np.tan(np.radians(np.clip(lat, -MAX_LATITUDE, MAX_LATITUDE))))
    return np.column_stack([lon / 360 + 0.5, 0.5 - northing / (2 * np.pi)]) * WORLD_SIZE


def unproject_point(x: float, y: float) -> tuple[float, float]:
    """Return (lat, lon)."""
    northing = (0.5 - y / WORLD_SIZE) * 2 * math.pi
    return math.degrees(math.atan(math.sinh(northing))), (x / WORLD_SIZE - 0.5) * 360


def project_geometries(geometries: Sequence[BaseGeometry] | Geometries) -> Geometries:
    return shapely.transform(np.asarray(geometries, dtype=object), project_points)
