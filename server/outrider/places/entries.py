"""Turns towns, streets and tagged objects into search entries."""

import math
from typing import NamedTuple

from outrider.places.locator import Locality
from outrider.places.names import get_alternate_names, get_name
from outrider.places.osm import Tags
from outrider.places.schemas import PlaceKind
from outrider.places.settlements import Settlement
from outrider.places.towns import Town

# Importance is the logarithm of a town's population, or of a comparable one.
MIN_TOWN_POPULATION = 100
STREET_IMPORTANCE = 2.0
MAIN_STREET_IMPORTANCE = 2.4
PASS_IMPORTANCE = 3.6
FUEL_IMPORTANCE = 2.5
LANDMARK_IMPORTANCE = 2.1
WIKIPEDIA_BONUS = 0.8
# A rider can be routed to a settlement of the region, unlike most other towns.
REGION_BONUS = 0.5

FUEL_NAMES = ["petrol station", "gas station", "station essence", "tankstelle"]
FUEL_NAMES += ["gasolinera", "benzina", "tankstation", "combustível"]
LANDMARK_LABELS = {
    "tourism": {
        "attraction": "Attraction",
        "viewpoint": "Viewpoint",
        "museum": "Museum",
        "zoo": "Zoo",
        "aquarium": "Aquarium",
        "theme_park": "Theme park",
        "camp_site": "Campsite",
        **dict.fromkeys(["hotel", "motel", "guest_house", "hostel", "alpine_hut"], "Accommodation"),
    },
    "historic": {"castle": "Castle", "fort": "Fort", "monument": "Monument", "ruins": "Ruins"},
    "amenity": {
        "hospital": "Hospital",
        "casino": "Casino",
        "theatre": "Theatre",
        "townhall": "Town hall",
        "place_of_worship": "Place of worship",
        "ferry_terminal": "Ferry terminal",
        "university": "University",
        "restaurant": "Restaurant",
        "cafe": "Café",
    },
    "shop": {"motorcycle": "Motorcycle shop", "motorcycle_repair": "Motorcycle repair"},
    "natural": {"peak": "Peak", "volcano": "Volcano", "beach": "Beach", "cape": "Cape"},
    "leisure": {"stadium": "Stadium", "marina": "Marina", "park": "Park", "garden": "Garden"},
    "railway": {"station": "Station"},
    "aeroway": {"aerodrome": "Airport"},
    "place": {"square": "Square", "locality": "Locality"},
}


class Entry(NamedTuple):
    kind: PlaceKind
    names: list[str]  # The first is displayed.
    importance: float
    category: str = ""  # Displayed before the locality: "Museum", or a road number.
    lat: float = 0
    lon: float = 0
    locality: str = ""


def create_town_entry(town: Town) -> Entry:
    locality = ", ".join(dict.fromkeys([town.region, town.country]))
    importance = math.log10(max(town.population, MIN_TOWN_POPULATION))
    return Entry(PlaceKind.TOWN, town.get_names(), importance, "", town.lat, town.lon, locality)


def create_settlement_entry(settlement: Settlement, locality: Locality) -> Entry:
    """A town is shown with its region, and a district or hamlet with its town."""
    area = ", ".join(dict.fromkeys(filter(None, [locality.get_region(), locality.country])))
    return Entry(
        PlaceKind.TOWN,
        [settlement.name, *settlement.alternate_names],
        math.log10(max(settlement.population, MIN_TOWN_POPULATION)) + REGION_BONUS,
        lat=settlement.lat,
        lon=settlement.lon,
        locality=area if settlement.is_town() else locality.get_text(),
    )


def create_street_entry(tags: Tags, name: str, number: str) -> Entry:
    names = [*filter(None, [name, number]), *get_alternate_names(tags)]
    importance = MAIN_STREET_IMPORTANCE if number else STREET_IMPORTANCE
    return Entry(PlaceKind.STREET, names, importance, category=number if name else "")


def create_poi_entry(tags: Tags) -> Entry | None:
    """Return the entry of a fuel station, a pass or a landmark, without its position."""
    name = get_name(tags)
    if tags.get("amenity") == "fuel":
        names = [name, get_name(tags, "brand"), get_name(tags, "operator"), "Fuel station"]
        return Entry(PlaceKind.FUEL, [*filter(None, names), *FUEL_NAMES], FUEL_IMPORTANCE, "Fuel")
    if not name:
        return None
    if tags.get("mountain_pass") == "yes" or tags.get("natural") == "saddle":
        return Entry(PlaceKind.PASS, [name, *get_alternate_names(tags)], PASS_IMPORTANCE, "Pass")
    for key, labels in LANDMARK_LABELS.items():
        if label := labels.get(tags.get(key) or ""):
            importance = LANDMARK_IMPORTANCE + WIKIPEDIA_BONUS * ("wikipedia" in tags)
            return Entry(PlaceKind.LANDMARK, [name, *get_alternate_names(tags)], importance, label)
    return None
