"""Natural Earth's land and borders, in degrees. They are accurate to about 2 km."""

from dataclasses import dataclass
from functools import cache

import numpy as np
import shapely
from numpy.typing import NDArray

from outrider.data import DATA_DIRECTORY

WORLD_PATH = DATA_DIRECTORY / "world.npz"
COORDINATE_SCALE = 10_000


@dataclass(frozen=True)
class World:
    land: shapely.STRtree  # Country polygons, cut along a grid.
    country_names: NDArray[np.str_]  # One for each polygon of `land`.
    borders: shapely.STRtree


@cache
def load_world() -> World:
    with np.load(WORLD_PATH) as arrays:
        land = shapely.from_ragged_array(
            shapely.GeometryType.POLYGON,
            np.cumsum(arrays["land_deltas"], axis=0) / COORDINATE_SCALE,
            (arrays["ring_offsets"], arrays["polygon_offsets"]),
        )
        borders = shapely.from_ragged_array(
            shapely.GeometryType.LINESTRING,
            np.cumsum(arrays["border_deltas"], axis=0) / COORDINATE_SCALE,
            (arrays["border_offsets"],),
        )
        return World(shapely.STRtree(land), arrays["country_names"], shapely.STRtree(borders))


def load_country_centres() -> list[tuple[str, float, float, float]]:
    """Return the name, longitude, latitude and area of each country's mainland, largest first."""
    with np.load(WORLD_PATH) as arrays:
        rows = zip(arrays["centre_names"].tolist(), arrays["centres"].tolist(), strict=True)
        return [(name, lon, lat, area_deg2) for name, (lon, lat, area_deg2) in rows]
