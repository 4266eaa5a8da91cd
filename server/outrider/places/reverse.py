"""Describes a position in words that an operator can read to an ambulance."""

import sqlite3
from contextlib import suppress
from functools import lru_cache

import shapely

from outrider.errors import ApiError
from outrider.geodata.region import find_region
from outrider.geometry import get_bearing_deg, get_distance_m
from outrider.places.database import PLACE_DATABASE
from outrider.places.locator import Locality, Locator
from outrider.places.nearby_roads import NearbyRoad, find_nearby_road
from outrider.places.schemas import PlaceDescription
from outrider.places.towns import Town, TownIndex, get_town_index

ON_ROAD_DISTANCE_M = 30
TOWN_CENTRE_RADIUS_M = 250
DIRECTIONS = (
    "north",
    "north-east",
    "east",
    "south-east",
    "south",
    "south-west",
    "west",
    "north-west",
)


def describe_position(lat: float, lon: float) -> PlaceDescription:
    """Without a usable region, the description comes from the bundled towns alone."""
    connection = _find_database()
    road = find_nearby_road(connection, lat, lon) if connection else None
    town, country = locality = _get_locator(connection).find_locality(lat, lon)
    parts = [_describe_road(road)] if road else []
    parts.append(_describe_locality(locality, lat, lon))
    return PlaceDescription(
        label=", ".join(parts),
        road=road.name if road else None,
        town=town.name if town else None,
        region=locality.get_region(),
        country=country,
    )


def find_locality(lat: float, lon: float) -> Locality:
    return _get_locator(_find_database()).find_locality(lat, lon)


def _find_database() -> sqlite3.Connection | None:
    with suppress(ApiError):
        if region := find_region():
            return PLACE_DATABASE.open(region.directory)
    return None


@lru_cache(maxsize=4)
def _get_locator(connection: sqlite3.Connection | None) -> Locator:
    if connection is None:
        return Locator(get_town_index())
    towns = [Town(*row) for row in connection.execute("SELECT * FROM towns")]
    borders = shapely.from_wkb([line for (line,) in connection.execute("SELECT line FROM borders")])
    return Locator(TownIndex(towns), list(borders))


def _describe_road(road: NearbyRoad) -> str:
    if road.distance_m <= ON_ROAD_DISTANCE_M:
        return road.name
    return f"{_format_distance(road.distance_m)} from {road.name}"


def _describe_locality(locality: Locality, lat: float, lon: float) -> str:
    town, country = locality
    if town is None:
        return ", ".join(filter(None, [f"{lat:.5f}, {lon:.5f}", country]))
    text = locality.get_text()
    if town.country != country:
        text = Locality(town._replace(name=f"{town.name} ({town.country})"), country).get_text()
    distance_m = get_distance_m((town.lat, town.lon), (lat, lon))
    if distance_m <= TOWN_CENTRE_RADIUS_M:
        return text
    direction = DIRECTIONS[round(get_bearing_deg((town.lat, town.lon), (lat, lon)) / 45) % 8]
    return f"{_format_distance(distance_m)} {direction} of {text}"


def _format_distance(distance_m: float) -> str:
    rounded_m = round(distance_m, -1 if distance_m < 300 else -2)
    return f"{rounded_m:.0f} m" if rounded_m < 1000 else f"{rounded_m / 1000:.1f} km"
