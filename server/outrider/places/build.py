"""Builds a region's place database."""

import sqlite3
from collections import defaultdict
from collections.abc import Iterator
from functools import lru_cache
from pathlib import Path

import shapely

from outrider.places import osm
from outrider.places.database import PLACE_DATABASE, get_cell_token
from outrider.places.entries import (
    LANDMARK_LABELS,
    Entry,
    create_poi_entry,
    create_settlement_entry,
    create_street_entry,
    create_town_entry,
)
from outrider.places.locator import Locator
from outrider.places.names import get_name, get_road_number, list_search_names, normalize_name
from outrider.places.nearby_roads import find_nearby_road, write_road
from outrider.places.schemas import PlaceKind
from outrider.places.settlements import Settlement, read_settlements, select_distinct_towns
from outrider.places.towns import Town, TownIndex, get_town_index

POI_KEYS = frozenset({"mountain_pass", *LANDMARK_LABELS})
MAIN_HIGHWAYS = {"motorway", "trunk", "primary", "secondary", "tertiary"}
STREET_HIGHWAYS = {
    *MAIN_HIGHWAYS,
    *(f"{highway}_link" for highway in MAIN_HIGHWAYS),
    *("unclassified", "residential", "living_street", "road", "service", "pedestrian", "track"),
}


def build_places(extract_path: Path, region_directory: Path) -> None:
    """Write the place database of the sorted extract into `region_directory`."""
    with PLACE_DATABASE.create(region_directory) as connection:
        borders, relation_pois = _read_relations(extract_path)
        settlements, bundled_towns = read_settlements(extract_path)
        towns = select_distinct_towns(bundled_towns, settlements)
        towns += _convert_to_towns(settlements, Locator(get_town_index(), borders))
        connection.executemany("INSERT INTO borders VALUES (?)", ((line.wkb,) for line in borders))
        connection.executemany(
            "INSERT INTO towns VALUES (?, ?, ?, ?, ?, ?)", (t[:6] for t in towns)
        )

        locator = Locator(TownIndex(towns), borders)
        streets, way_pois = _read_ways(extract_path, connection)
        pois = [*_read_nodes(extract_path), *way_pois, *relation_pois]
        entries = [
            *map(create_town_entry, bundled_towns),
            *(create_settlement_entry(s, locator.find_locality(s.lat, s.lon)) for s in settlements),
            *_merge_streets([_add_locality(street, locator) for street in streets]),
            *(_add_road(_add_locality(poi, locator), connection) for poi in pois),
        ]
        _write_entries(connection, entries)


def _convert_to_towns(settlements: list[Settlement], locator: Locator) -> Iterator[Town]:
    """Give each town and village of the extract the region and country of its surroundings."""
    for item in filter(Settlement.is_town, settlements):
        locality = locator.find_locality(item.lat, item.lon)
        if country := locality.country:
            region = locality.get_region() or country
            yield Town(item.name, item.lat, item.lon, region, country, item.population)


def _read_nodes(extract_path: Path) -> Iterator[Entry]:
    for node in osm.read_nodes(extract_path, POI_KEYS):
        if entry := create_poi_entry(node.tags):
            yield entry._replace(lat=node.lat, lon=node.lon)


def _read_ways(
    extract_path: Path, connection: sqlite3.Connection
) -> tuple[list[Entry], list[Entry]]:
    """Write the named roads, and return the entries of street sections and of other places."""
    sections: dict[tuple[str, float, float], Entry] = {}
    pois = []
    for way in osm.read_ways(extract_path, POI_KEYS | {"highway"}):
        tags = way.tags
        if tags.get("highway") not in STREET_HIGHWAYS:
            if (entry := create_poi_entry(tags)) and (lines := osm.get_lines(way)):
                pois.append(_move_to_centre(entry, lines))
            continue
        name, number = get_name(tags), get_road_number(tags)
        full_name = f"{name} ({number})" if name and number else name or number
        for line in osm.get_lines(way) if full_name else []:
            write_road(connection, full_name, osm.is_tunnel(tags), line)
            points = shapely.get_coordinates(line)
            lon, lat = points[len(points) // 2].tolist()
            # One section per square kilometre is enough to find the street's towns.
            key = (name or number, round(lat, 2), round(lon, 2))
            if key not in sections:
                sections[key] = create_street_entry(tags, name, number)._replace(lat=lat, lon=lon)
    return list(sections.values()), pois


def _read_relations(extract_path: Path) -> tuple[list[shapely.LineString], list[Entry]]:
    """Return the country borders, and the entries of places that are multipolygons."""
    borders, pois = [], []
    for tags, lines in osm.read_relations(
        extract_path, lambda tags: osm.is_country_boundary(tags) or bool(create_poi_entry(tags))
    ):
        if entry := create_poi_entry(tags):
            pois.append(_move_to_centre(entry, lines))
        else:
            borders += lines
    return list(dict.fromkeys(borders)), pois


def _move_to_centre(entry: Entry, lines: list[shapely.LineString]) -> Entry:
    centre = shapely.MultiLineString(lines).centroid
    return entry._replace(lat=centre.y, lon=centre.x)


def _add_locality(entry: Entry, locator: Locator) -> Entry:
    return entry._replace(locality=locator.find_locality(entry.lat, entry.lon).get_text())


def _add_road(entry: Entry, connection: sqlite3.Connection) -> Entry:
    """Only its road tells a fuel station from the others of its brand."""
    if entry.kind is PlaceKind.FUEL and (
        road := find_nearby_road(connection, entry.lat, entry.lon)
    ):
        return entry._replace(locality=f"{road.name}, {entry.locality}")
    return entry


def _merge_streets(sections: list[Entry]) -> list[Entry]:
    """Keep the middle section of each street in each town."""
    streets = defaultdict(list)
    for section in sections:
        streets[section.names[0], section.locality].append(section)
    return [
        sorted(group, key=lambda section: (section.lat, section.lon))[len(group) // 2]
        for group in streets.values()
    ]


def _write_entries(connection: sqlite3.Connection, entries: list[Entry]) -> None:
    normalize_context = lru_cache(maxsize=None)(normalize_name)
    for place_id, entry in enumerate(sorted(entries, key=lambda entry: -entry.importance), 1):
        names = f"|{'|'.join(list_search_names(entry.names))}|"
        detail = " · ".join(filter(None, [entry.category, entry.locality]))
        position = (round(entry.lat, 6), round(entry.lon, 6))
        connection.execute(
            "INSERT INTO places VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
            (place_id, entry.names[0], detail, entry.kind, *position, entry.importance, names),
        )
        connection.execute(
            "INSERT INTO place_words (rowid, names, context, cell) VALUES (?, ?, ?, ?)",
            (place_id, names, normalize_context(detail), get_cell_token(*position)),
        )
    connection.execute("INSERT INTO place_words (place_words) VALUES ('optimize')")
