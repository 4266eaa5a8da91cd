"""The region that a process serves."""

from pathlib import Path

from flask import Flask, current_app

from outrider.errors import ApiError


class Region:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def has_road_near(self, lat: float, lon: float) -> bool:
        raise NotImplementedError


def init_region(app: Flask) -> None:
    app.extensions["region"] = None


def find_region() -> Region | None:
    region: Region | None = current_app.extensions["region"]
    return region


def get_region() -> Region:
    region = find_region()
    if region is None:
        raise ApiError(503, "maps_unavailable", "Maps are unavailable right now. Try again later.")
    return region


def get_region_error() -> str | None:
    return "No region is loaded"
