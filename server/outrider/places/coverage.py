"""The area in which rescue is promised. The phone tests the same file."""

from functools import cache

import shapely
from shapely.geometry.base import BaseGeometry

from outrider.data import DATA_DIRECTORY


def is_covered(lat: float, lon: float) -> bool:
    return bool(shapely.intersects_xy(_load_covered_area(), lon, lat))


@cache
def _load_covered_area() -> BaseGeometry:
    features = shapely.from_geojson((DATA_DIRECTORY / "covered-area.json").read_bytes())
    area = shapely.MultiPolygon(list(shapely.get_parts(shapely.get_parts(features))))
    shapely.prepare(area)
    return area
