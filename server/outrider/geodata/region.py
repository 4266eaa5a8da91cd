"""The region that a process serves. One that fails to load disables only the map endpoints."""

from pathlib import Path

from flask import Flask, current_app

from outrider.config import get_settings
from outrider.errors import ApiError
from outrider.geodata.bundled import ensure_bundled_region, get_default_directory
from outrider.geodata.engine import Engine
from outrider.geodata.engine_types import Waypoint
from outrider.geodata.errors import GeodataError
from outrider.geodata.manifest import validate_region
from outrider.geodata.road_table import RoadTable
from outrider.geodata.via_points import load_via_points

MAX_ROAD_DISTANCE_M = 2000


class Region:
    def __init__(self, directory: Path) -> None:
        validate_region(directory)
        self.directory = directory
        self.engine = Engine(directory)
        self.roads = RoadTable(directory)
        self.via_points = load_via_points(directory)

    def has_road_near(self, lat: float, lon: float) -> bool:
        return self.engine.snap(Waypoint((lat, lon), radius_m=MAX_ROAD_DISTANCE_M)) is not None


def init_region(app: Flask) -> None:
    with app.app_context():
        directory = get_settings().geodata_dir
    app.extensions["region"] = app.extensions["region_error"] = None
    try:
        if directory is None:
            directory = get_default_directory()
            ensure_bundled_region(directory)
        app.extensions["region"] = Region(directory)
    except (GeodataError, OSError, RuntimeError, ValueError) as error:
        app.logger.error("Map endpoints are disabled: %s", error)
        app.extensions["region_error"] = str(error)


def find_region() -> Region | None:
    region: Region | None = current_app.extensions["region"]
    return region


def get_region() -> Region:
    region = find_region()
    if region is None:
        raise ApiError(503, "maps_unavailable", "Maps are unavailable right now. Try again later.")
    return region


def get_region_error() -> str | None:
    """Return why the region did not load, or None if it did."""
    error: str | None = current_app.extensions["region_error"]
    return error
