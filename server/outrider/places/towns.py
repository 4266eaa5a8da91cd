"""The bundled GeoNames towns of the covered countries."""

import csv
import gzip
import math
from collections.abc import Sequence
from functools import cache
from typing import NamedTuple

import numpy as np
import shapely

from outrider.data import DATA_DIRECTORY
from outrider.places.shapes import create_points

COUNTRY_NAMES = {
    "AD": "Andorra",
    "AT": "Austria",
    "BE": "Belgium",
    "CH": "Switzerland",
    "DE": "Germany",
    "ES": "Spain",
    "FR": "France",
    "GF": "French Guiana",
    "GP": "Guadeloupe",
    "IT": "Italy",
    "LU": "Luxembourg",
    "MC": "Monaco",
    "MQ": "Martinique",
    "NL": "Netherlands",
    "PT": "Portugal",
    "RE": "Réunion",
    "YT": "Mayotte",
}
_REGION_SPELLINGS = {
    "Baden-Wurttemberg": "Baden-Württemberg",
    "Basilicate": "Basilicata",
    "Castille and León": "Castile and León",
    "Castille-La Mancha": "Castile-La Mancha",
    "Guyane": "French Guiana",
    "Municipality of Monaco": "Monaco",
    "Reunion": "Réunion",
    "State of Berlin": "Berlin",
}


class Town(NamedTuple):
    name: str
    lat: float
    lon: float
    region: str
    country: str
    population: int
    alternate_names: str = ""  # Separated by "|".

    def get_names(self) -> list[str]:
        return [self.name, *filter(None, self.alternate_names.split("|"))]


class TownIndex:
    """Nearest-neighbour look-up over a non-empty list of towns."""

    def __init__(self, towns: Sequence[Town]) -> None:
        self._towns = towns
        self._tree = shapely.STRtree(
            create_points([_project(item.lat, item.lon) for item in towns])
        )

    def find_nearest(self, lat: float, lon: float) -> Town:
        return self._towns[int(self._tree.nearest(shapely.Point(_project(lat, lon))))]

    def list_nearby(self, lat: float, lon: float, radius_deg: float) -> list[Town]:
        """Return the towns within `radius_deg` of longitude, the nearest first."""
        point = shapely.Point(_project(lat, lon))
        indices = self._tree.query(point, "dwithin", radius_deg)
        distances = shapely.distance(self._tree.geometries[indices], point)
        return [self._towns[index] for index in indices[np.argsort(distances)]]


def find_nearest_town(lat: float, lon: float) -> Town:
    """Return the nearest bundled town, at any distance."""
    return get_town_index().find_nearest(lat, lon)


@cache
def load_towns() -> list[Town]:
    with gzip.open(DATA_DIRECTORY / "towns.csv.gz", "rt", encoding="utf-8", newline="") as file:
        rows = csv.reader(file)
        next(rows)
        return [
            Town(
                name,
                float(lat),
                float(lon),
                _REGION_SPELLINGS.get(region, region) or COUNTRY_NAMES[code],
                COUNTRY_NAMES[code],
                int(population),
                alternate_names,
            )
            for _, name, lat, lon, code, region, population, alternate_names in rows
        ]


@cache
def get_town_index() -> TownIndex:
    return TownIndex(load_towns())


def _project(lat: float, lon: float) -> tuple[float, float]:
    """Return Mercator x and y, in which a degree is locally as long on both axes."""
    return lon, math.degrees(math.asinh(math.tan(math.radians(lat))))
