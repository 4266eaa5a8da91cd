"""Serves encoded tiles from the cache, rendering those that it lacks."""

import io
import sqlite3
from functools import cache
from typing import NamedTuple

from PIL import Image

from outrider.config import get_settings
from outrider.geodata.region import find_region
from outrider.geodata.thread_pool import run_in_thread
from outrider.tiles.cache import TileCache
from outrider.tiles.database import FEATURE_DATABASE
from outrider.tiles.projection import Tile
from outrider.tiles.renderer import render_tile
from outrider.tiles.style import MapStyle

# Part of every cache key. Increase it with any change to how tiles look.
RENDERER_VERSION = 2


class EncodedTile(NamedTuple):
    png: bytes
    version: str  # Changes with the renderer and with each build of the region.
    is_complete: bool  # False while no region is loaded.


def get_encoded_tile(tile: Tile, style: MapStyle) -> EncodedTile:
    region = find_region()
    connection = FEATURE_DATABASE.open(region.directory) if region else None
    build_id = connection.execute("SELECT id FROM build").fetchone()[0] if connection else "world"
    version = f"{RENDERER_VERSION}-{build_id}"

    settings = get_settings()
    tile_cache = _get_cache(settings.tile_cache_dir, settings.tile_cache_mb * 1024**2)
    key = f"{version}/{style}/{tile.zoom}/{tile.x}/{tile.y}"
    png = tile_cache.get_tile(key)
    if png is None:
        png = run_in_thread(lambda: render_png(tile, style, connection))
        tile_cache.add_tile(key, png)
    return EncodedTile(png, version, is_complete=region is not None)


def render_png(tile: Tile, style: MapStyle, connection: sqlite3.Connection | None) -> bytes:
    buffer = io.BytesIO()
    # A palette halves the size. Median cut keeps flat colours exact, so no seam shows.
    image = render_tile(tile, style, connection).quantize(256, Image.Quantize.MEDIANCUT)
    image.save(buffer, "PNG", compress_level=4)
    return buffer.getvalue()


_get_cache = cache(TileCache)
