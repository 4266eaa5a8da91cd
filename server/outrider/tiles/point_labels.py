"""Candidates for the labels of countries, settlements, peaks and passes."""

import re
from collections.abc import Iterator
from pathlib import Path
from typing import NamedTuple

from outrider.places.names import get_name
from outrider.places.osm import read_nodes
from outrider.places.settlements import (
    DISTRICT_TYPES,
    Settlement,
    read_settlements,
    select_distinct_towns,
)
from outrider.places.towns import Town
from outrider.places.world import load_country_centres
from outrider.tiles.labels import MAX_TEXT_LENGTH, Label, LabelKind
from outrider.tiles.projection import MAX_ZOOM, project_points

# Minimum population: the first zoom at which a town is labelled.
TOWN_MIN_ZOOMS = {1_500_000: 4, 400_000: 5, 150_000: 6, 60_000: 7, 20_000: 8, 7_000: 9, 2_500: 10}
VILLAGE_MIN_ZOOM = 11
# Minimum area in square degrees: the first zoom at which a country is labelled.
COUNTRY_MIN_ZOOMS = {150: 2, 25: 3, 6: 4, 1: 5, 0.1: 6}
COUNTRY_MAX_ZOOM = 6
CITY_MIN_POPULATION = 30_000


class _Candidate(NamedTuple):
    kind: LabelKind
    text: str
    min_zoom: int
    lon: float
    lat: float
    max_zoom: int = MAX_ZOOM


def read_point_labels(extract_path: Path) -> list[Label]:
    """Return horizontal labels, the most important first."""
    settlements, towns = read_settlements(extract_path)
    populated: list[Settlement | Town] = [*settlements, *select_distinct_towns(towns, settlements)]
    populated.sort(key=lambda place: -place.population)
    candidates = [
        *_list_countries(),
        *sorted(map(_describe_settlement, populated), key=lambda item: item.min_zoom),
        *_read_summits(extract_path),
    ]
    points = project_points([(candidate.lon, candidate.lat) for candidate in candidates])
    return [
        Label(item.kind, item.text, item.min_zoom, item.max_zoom, points[index : index + 1])
        for index, item in enumerate(candidates)
        if len(item.text) <= MAX_TEXT_LENGTH
    ]


def _describe_settlement(place: Settlement | Town) -> _Candidate:
    place_type = place.place_type if isinstance(place, Settlement) else "town"
    if place_type in DISTRICT_TYPES:
        min_zoom = 13 if place_type == "suburb" else 15
        return _Candidate(LabelKind.DISTRICT, place.name.upper(), min_zoom, place.lon, place.lat)
    if place_type == "hamlet":
        return _Candidate(LabelKind.HAMLET, place.name, 13, place.lon, place.lat)
    kind = LabelKind.CITY if place.population >= CITY_MIN_POPULATION else LabelKind.TOWN
    zooms = (zoom for minimum, zoom in TOWN_MIN_ZOOMS.items() if place.population >= minimum)
    return _Candidate(kind, place.name, next(zooms, VILLAGE_MIN_ZOOM), place.lon, place.lat)


def _list_countries() -> Iterator[_Candidate]:
    for name, lon, lat, area_deg2 in load_country_centres():
        if zooms := [zoom for minimum, zoom in COUNTRY_MIN_ZOOMS.items() if area_deg2 >= minimum]:
            yield _Candidate(LabelKind.COUNTRY, name.upper(), zooms[0], lon, lat, COUNTRY_MAX_ZOOM)


def _read_summits(extract_path: Path) -> list[_Candidate]:
    """Return passes, which matter most to a rider, and then peaks from the highest down."""
    passes, peaks = [], []
    for node in read_nodes(extract_path, ["natural", "mountain_pass"]):
        name = get_name(node.tags)
        if name and node.tags.get("mountain_pass") == "yes":
            passes.append(_Candidate(LabelKind.PEAK, name, 12, node.lon, node.lat))
        elif name and node.tags.get("natural") in ("peak", "volcano"):
            digits = re.match(r"\d{1,4}", get_name(node.tags, "ele"))
            candidate = _Candidate(LabelKind.PEAK, f"▲ {name}", 13, node.lon, node.lat)
            peaks.append((int(digits[0]) if digits else 0, candidate))
    return passes + [candidate for _, candidate in sorted(peaks, reverse=True)]
