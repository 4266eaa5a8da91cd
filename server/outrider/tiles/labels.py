"""Labels, their type styles and their storage.

The build places every label once for the whole map. A tile draws each label that touches it,
so its neighbours draw the rest of the same label.
"""

import enum
import sqlite3
from collections.abc import Iterable
from functools import cache, lru_cache
from typing import NamedTuple

import numpy as np
from PIL import ImageFont

from outrider.data import DATA_DIRECTORY
from outrider.tiles.projection import Points, Tile, get_tile_at

MAX_TEXT_LENGTH = 40
# No part of a label is farther than this from its centre.
MAX_LABEL_RADIUS_PT = 256
MEASURING_SIZE_PX = 200
# A town's name stands below its point, clear of a route's marker there. On an overview, that
# offset would misplace the town by tens of kilometres.
TOWN_OFFSET_PT = 22
TOWN_OFFSET_MIN_ZOOM = 9


class LabelKind(enum.StrEnum):
    COUNTRY = "country"
    CITY = "city"
    TOWN = "town"
    HAMLET = "hamlet"
    DISTRICT = "district"
    PEAK = "peak"
    ROAD = "road"
    ROAD_NUMBER = "road_number"


class Label(NamedTuple):
    kind: LabelKind
    text: str
    min_zoom: int
    max_zoom: int
    path: Points  # The line that the text follows, or one point for horizontal text.


class TextStyle(NamedTuple):
    font_name: str
    color: str
    sizes_pt: dict[int, float]  # By zoom.
    tracking_em: float = 0


TEXT_STYLES = {
    LabelKind.COUNTRY: TextStyle("700Bold", "district_label", {3: 9.5, 6: 12}, 0.12),
    LabelKind.CITY: TextStyle("700Bold", "town_label", {5: 12, 10: 14, 14: 17}),
    LabelKind.TOWN: TextStyle("700Bold", "town_label", {11: 12, 14: 14}),
    LabelKind.HAMLET: TextStyle("600SemiBold", "district_label", {13: 10.5, 16: 12}),
    LabelKind.DISTRICT: TextStyle("600SemiBold", "district_label", {13: 9.5}, 0.08),
    LabelKind.PEAK: TextStyle("500Medium_Italic", "peak_label", {13: 10.5}),
    LabelKind.ROAD: TextStyle("600SemiBold", "road_label", {15: 10, 18: 11.5}, 0.01),
    LabelKind.ROAD_NUMBER: TextStyle("600SemiBold", "district_label", {9: 9}),
}


@cache
def load_font(font_name: str, size_px: float) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(DATA_DIRECTORY / "fonts" / f"Inter_{font_name}.ttf", size_px)


def get_advances_em(kind: LabelKind, text: str) -> list[float]:
    """Return the distance from each character to the next, with kerning and tracking."""
    style = TEXT_STYLES[kind]
    return [
        _measure_advance_em(style.font_name, text[index : index + 2]) + style.tracking_em
        for index in range(len(text))
    ]


def estimate_width_em(kind: LabelKind, text: str) -> float:
    """Return the width without kerning, which is quicker to measure and slightly too large."""
    style = TEXT_STYLES[kind]
    advances = (_measure_advance_em(style.font_name, character) for character in text)
    return sum(advances) + style.tracking_em * len(text)


@cache
def get_size_pt(kind: LabelKind, zoom: int) -> float:
    sizes = TEXT_STYLES[kind].sizes_pt
    return float(np.interp(zoom, list(sizes), list(sizes.values())))


def get_offset_below_pt(kind: LabelKind, zoom: int) -> float:
    is_town = kind in (LabelKind.CITY, LabelKind.TOWN)
    return TOWN_OFFSET_PT if is_town and zoom >= TOWN_OFFSET_MIN_ZOOM else 0


def write_labels(connection: sqlite3.Connection, labels: Iterable[Label]) -> None:
    connection.executemany(
        "INSERT INTO labels VALUES (?, ?, ?, ?, ?, ?, ?)",
        (
            (
                *get_tile_at(path[len(path) // 2, 0], path[len(path) // 2, 1], min_zoom),
                max_zoom,
                kind,
                text,
                path.astype("<f8").tobytes(),
            )
            for kind, text, min_zoom, max_zoom, path in labels
        ),
    )


def read_labels(connection: sqlite3.Connection, tile: Tile) -> list[Label]:
    """Return the labels that are visible at the tile's zoom and may touch it."""
    left, top, right, bottom = tile.get_bounds(MAX_LABEL_RADIUS_PT)
    labels = []
    for min_zoom in range(tile.zoom + 1):
        first, last = get_tile_at(left, top, min_zoom), get_tile_at(right, bottom, min_zoom)
        rows = connection.execute(
            "SELECT kind, text, max_zoom, path FROM labels WHERE min_zoom = ? "
            "AND x BETWEEN ? AND ? AND y BETWEEN ? AND ? AND max_zoom >= ?",
            (min_zoom, first.x, last.x, first.y, last.y, tile.zoom),
        )
        labels += [
            Label(
                LabelKind(kind), text, min_zoom, max_zoom, np.frombuffer(path, "<f8").reshape(-1, 2)
            )
            for kind, text, max_zoom, path in rows
        ]
    return labels


@lru_cache(maxsize=50_000)
def _measure_advance_em(font_name: str, pair: str) -> float:
    font = load_font(font_name, MEASURING_SIZE_PX)
    return (font.getlength(pair) - font.getlength(pair[1:])) / MEASURING_SIZE_PX
