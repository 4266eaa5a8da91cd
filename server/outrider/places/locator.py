"""Finds the town and the country of a position."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from outrider.geometry import get_distance_m
from outrider.places.coverage import is_covered
from outrider.places.towns import COUNTRY_NAMES, Town, TownIndex
from outrider.places.world import load_world

TOWN_SEARCH_RADIUS_DEG = 0.3
# Outside the covered area the towns are unknown, so a farther one says nothing useful.
MAX_FOREIGN_TOWN_DISTANCE_M = 30_000
# Natural Earth cannot tell the side of a border for a position closer to it than this.
WORLD_ERROR_DEG = 0.03
MAX_COAST_DISTANCE_DEG = 0.1


class Locality(NamedTuple):
    town: Town | None
    country: str | None

    def get_region(self) -> str | None:
        return self.town.region if self.town and self.town.country == self.country else None

    def get_text(self) -> str:
        """Return "Èze, France", or "Monaco" where the two names are the same."""
        names = [self.town.name if self.town else None, self.country]
        return ", ".join(dict.fromkeys(filter(None, names)))


class Locator:
    """`borders` are a region's exact country borders, in degrees. They may be cut."""

    def __init__(self, towns: TownIndex, borders: Sequence[shapely.LineString] = ()) -> None:
        self._towns = towns
        self._borders = shapely.MultiLineString(borders)
        shapely.prepare(self._borders)

    def find_locality(self, lat: float, lon: float) -> Locality:
        town = self._find_town(lat, lon)
        if is_covered(lat, lon):
            return Locality(town, town.country)
        is_near = get_distance_m((lat, lon), (town.lat, town.lon)) <= MAX_FOREIGN_TOWN_DISTANCE_M
        return Locality(town if is_near else None, _find_uncovered_country(lat, lon))

    def _find_town(self, lat: float, lon: float) -> Town:
        """Return the nearest town that no border separates from the position, if one is near."""
        borders = self._select_borders(lat, lon)

        def is_same_side(town: Town) -> bool:
            return not borders.intersects(shapely.LineString([(lon, lat), (town.lon, town.lat)]))

        nearest = self._towns.find_nearest(lat, lon)
        if is_same_side(nearest):
            return nearest
        nearby = self._towns.list_nearby(lat, lon, TOWN_SEARCH_RADIUS_DEG)
        return next(filter(is_same_side, nearby), nearest)

    def _select_borders(self, lat: float, lon: float) -> BaseGeometry:
        point = shapely.Point(lon, lat)
        if shapely.dwithin(self._borders, point, TOWN_SEARCH_RADIUS_DEG):
            return self._borders
        tree = load_world().borders
        lines = tree.geometries[tree.query(point, "dwithin", TOWN_SEARCH_RADIUS_DEG)]
        return shapely.MultiLineString(list(lines[~shapely.dwithin(lines, point, WORLD_ERROR_DEG)]))


def _find_uncovered_country(lat: float, lon: float) -> str | None:
    world, point = load_world(), shapely.Point(lon, lat)
    indices = world.land.query(point, "dwithin", MAX_COAST_DISTANCE_DEG)
    distances = shapely.distance(world.land.geometries[indices], point)
    names: list[str] = world.country_names[indices[np.argsort(distances)]].tolist()
    return next((name for name in names if name not in COUNTRY_NAMES.values()), None)
