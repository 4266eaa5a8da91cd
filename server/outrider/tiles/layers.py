"""Assigns OpenStreetMap objects to map layers, and sets the zoom at which each layer appears."""

from outrider.places.osm import Tags, is_tunnel

# From the least to the most important, which is the drawing order.
ROAD_MIN_ZOOMS = {
    "service": 15,
    "minor": 13,
    "ramp": 12,
    "tertiary": 11,
    "secondary": 9,
    "primary": 8,
    "motorway": 6,
}
ROAD_CLASSES = list(ROAD_MIN_ZOOMS)
THROUGH_ROAD_CLASSES = ROAD_CLASSES[ROAD_CLASSES.index("ramp") :]

LINE_MIN_ZOOMS = {
    **ROAD_MIN_ZOOMS,
    **{f"{road}_bridge": zoom for road, zoom in ROAD_MIN_ZOOMS.items()},
    **{f"{road}_tunnel": ROAD_MIN_ZOOMS[road] for road in THROUGH_ROAD_CLASSES},
    "path": 16,
    "rail": 13,
    "runway": 11,
    "jetty": 14,
    "stream": 14,
    "river": 9,
    "shoreline": 11,
    "border": 6,
}
AREA_MIN_ZOOMS = {
    "built_up": 9,
    "scrub": 10,
    "forest": 8,
    "park": 12,
    "beach": 12,
    "water": 6,
    "pier": 13,
    "building": 15,
    "sea": 6,
    # Where the extract's coastline and borders replace Natural Earth's.
    "coast_zone": 6,
    "border_zone": 6,
}
MIN_ZOOMS = LINE_MIN_ZOOMS | AREA_MIN_ZOOMS

_HIGHWAY_LAYERS = {
    "motorway": "motorway",
    "motorway_link": "ramp",
    **dict.fromkeys(["trunk", "primary"], "primary"),
    "secondary": "secondary",
    **dict.fromkeys(["tertiary", "trunk_link", "primary_link", "secondary_link"], "tertiary"),
    **dict.fromkeys(["tertiary_link", "unclassified", "residential", "living_street"], "minor"),
    "road": "minor",
    **dict.fromkeys(["service", "pedestrian"], "service"),
    **dict.fromkeys(["track", "path", "footway", "cycleway", "bridleway", "steps"], "path"),
}
_LINE_LAYERS = {
    "railway": dict.fromkeys(["rail", "light_rail", "narrow_gauge"], "rail"),
    "waterway": {"river": "river", "canal": "river", "stream": "stream"},
    "aeroway": {"runway": "runway"},
    "man_made": dict.fromkeys(["pier", "breakwater", "groyne"], "jetty"),
}
_AREA_LAYERS = {
    "natural": {
        "water": "water",
        "wood": "forest",
        **dict.fromkeys(["scrub", "heath", "grassland", "wetland"], "scrub"),
        **dict.fromkeys(["beach", "sand"], "beach"),
    },
    "waterway": dict.fromkeys(["riverbank", "dock"], "water"),
    "landuse": {
        "forest": "forest",
        **dict.fromkeys(["reservoir", "basin"], "water"),
        **dict.fromkeys(["vineyard", "orchard"], "scrub"),
        **dict.fromkeys(["grass", "cemetery", "village_green", "recreation_ground"], "park"),
        **dict.fromkeys(["residential", "commercial", "retail", "industrial"], "built_up"),
    },
    "leisure": dict.fromkeys(["park", "garden", "golf_course", "pitch"], "park"),
    "man_made": dict.fromkeys(["pier", "breakwater", "groyne"], "pier"),
}


def get_area_layer(tags: Tags) -> str | None:
    if _is_set(tags, "building"):
        return None if tags.get("location") == "underground" else "building"
    return _find_layer(tags, _AREA_LAYERS)


def get_line_layer(tags: Tags) -> str | None:
    road = _HIGHWAY_LAYERS.get(tags.get("highway") or "")
    if road is None:
        return None if is_tunnel(tags) else _find_layer(tags, _LINE_LAYERS)
    if tags.get("area") == "yes" or tags.get("footway") in ("sidewalk", "crossing"):
        return None
    if is_tunnel(tags):
        return f"{road}_tunnel" if road in THROUGH_ROAD_CLASSES else None
    return f"{road}_bridge" if road in ROAD_MIN_ZOOMS and _is_set(tags, "bridge") else road


def _find_layer(tags: Tags, layers_by_key: dict[str, dict[str, str]]) -> str | None:
    for key, layers in layers_by_key.items():
        if layer := layers.get(tags.get(key) or ""):
            return layer
    return None


def _is_set(tags: Tags, key: str) -> bool:
    return tags.get(key) not in (None, "no")
