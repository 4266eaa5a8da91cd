"""Describes a position in words."""

from outrider.places.schemas import PlaceDescription
from outrider.places.towns import find_nearest_town


def describe_position(lat: float, lon: float) -> PlaceDescription:
    town = find_nearest_town(lat, lon)
    return PlaceDescription(
        label=f"Near {town.name}, {town.country}",
        road=None,
        town=town.name,
        region=town.region,
        country=town.country,
    )
