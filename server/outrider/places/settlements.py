"""Merges an extract's settlements with the bundled towns, for search and for map labels."""

import re
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path

import shapely

from outrider.places.names import get_alternate_names, get_name, normalize_name
from outrider.places.osm import read_nodes
from outrider.places.shapes import create_points
from outrider.places.towns import Town, load_towns

# The population assumed for each value of the `place` tag, where none is tagged.
DEFAULT_POPULATIONS = {
    "city": 100_000,
    "town": 8_000,
    "village": 400,
    "suburb": 300,
    "quarter": 200,
    "neighbourhood": 100,
    "hamlet": 50,
}
DISTRICT_TYPES = {"suburb", "quarter", "neighbourhood"}
DUPLICATE_RADIUS_DEG = 0.06
# A bundled town this close to a settlement is a part of it, or the same one spelt differently.
OVERLAP_RADIUS_DEG = 0.01
# GeoNames lists city districts such as "Lyon 03" as towns.
_NUMBERED_DISTRICT = re.compile(r" \d\d\b")


@dataclass
class Settlement:
    name: str
    lat: float
    lon: float
    place_type: str
    population: int
    alternate_names: list[str]

    def is_town(self) -> bool:
        return self.place_type in ("city", "town", "village")


def read_settlements(extract_path: Path) -> tuple[list[Settlement], list[Town]]:
    """Return the extract's settlements, and the bundled towns that are not among them.

    A settlement takes over the names and population of the bundled town that it replaces.
    """
    settlements = []
    for node in read_nodes(extract_path, ["place"]):
        place_type, name = node.tags["place"], get_name(node.tags)
        if name and place_type in DEFAULT_POPULATIONS:
            digits = get_name(node.tags, "population")[:9]
            population = int(digits) if digits.isdecimal() else DEFAULT_POPULATIONS[place_type]
            names = get_alternate_names(node.tags)
            settlements.append(Settlement(name, node.lat, node.lon, place_type, population, names))

    towns = load_towns()
    duplicates = _find_duplicates(settlements, towns)
    for town_index, settlement in duplicates.items():
        town = towns[town_index]
        settlement.alternate_names += town.get_names()
        settlement.population = max(settlement.population, town.population)
    return settlements, [town for index, town in enumerate(towns) if index not in duplicates]


def select_distinct_towns(towns: list[Town], settlements: list[Settlement]) -> list[Town]:
    """Drop the bundled towns that should be searchable but not name a position on their own."""
    tree = shapely.STRtree(create_points([(item.lon, item.lat) for item in settlements]))
    points = create_points([(town.lon, town.lat) for town in towns])
    overlapping = set(tree.query(points, "dwithin", OVERLAP_RADIUS_DEG)[0].tolist())
    return [
        town
        for index, town in enumerate(towns)
        if index not in overlapping and not _NUMBERED_DISTRICT.search(town.name)
    ]


def _find_duplicates(settlements: list[Settlement], towns: list[Town]) -> dict[int, Settlement]:
    """Map the index of a town to the largest nearby settlement that has one of its names."""
    tree = shapely.STRtree(create_points([(item.lon, item.lat) for item in settlements]))
    town_points = create_points([(town.lon, town.lat) for town in towns])
    neighbours = defaultdict(list)
    for town_index, index in tree.query(town_points, "dwithin", DUPLICATE_RADIUS_DEG).T.tolist():
        neighbours[town_index].append(index)

    settlement_names = [normalize_name(settlement.name) for settlement in settlements]
    duplicates = {}
    for town_index, indices in neighbours.items():
        town_names = {normalize_name(name) for name in towns[town_index].get_names()}
        if matches := [settlements[i] for i in indices if settlement_names[i] in town_names]:
            duplicates[town_index] = max(matches, key=lambda match: match.population)
    return duplicates
