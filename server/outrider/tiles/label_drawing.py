"""Draws labels glyph by glyph, so that text can follow a road."""

import cmath
import math
from collections import defaultdict
from functools import lru_cache

import numpy as np
from PIL import Image, ImageDraw, ImageFilter

from outrider.tiles.labels import (
    TEXT_STYLES,
    Label,
    get_advances_em,
    get_offset_below_pt,
    get_size_pt,
    load_font,
)
from outrider.tiles.projection import (
    PIXELS_PER_POINT,
    TILE_SIZE_PX,
    Points,
    Tile,
    get_units_per_point,
)
from outrider.tiles.style import MapStyle, get_color

# Masks extend past the tile, because a glyph outside it can have its halo inside.
MASK_MARGIN_PX = 8
MASK_SIZE_PX = TILE_SIZE_PX + 2 * MASK_MARGIN_PX
# A blur, amplified until it saturates, widens the glyphs by about 1.5 pt.
HALO_BLUR = ImageFilter.GaussianBlur(1.6)
HALO_OPACITIES = [min(235, value * 14) for value in range(256)]
CAP_HEIGHT_EM = 0.73


def draw_labels(image: Image.Image, labels: list[Label], tile: Tile, style: MapStyle) -> None:
    masks: dict[str, Image.Image] = defaultdict(lambda: Image.new("L", (MASK_SIZE_PX,) * 2))
    origin_px = np.array([tile.x, tile.y]) * TILE_SIZE_PX - MASK_MARGIN_PX
    for label in labels:
        size_px = get_size_pt(label.kind, tile.zoom) * PIXELS_PER_POINT
        path = label.path / get_units_per_point(tile.zoom) * PIXELS_PER_POINT - origin_px
        path[:, 1] += get_offset_below_pt(label.kind, tile.zoom) * PIXELS_PER_POINT
        reach_px = len(label.text) * size_px if len(path) == 1 else 0
        if _touches_mask(path, size_px + reach_px):
            _draw_text(masks[TEXT_STYLES[label.kind].color], label, path, size_px)
    if not masks:
        return

    all_text = Image.new("L", (MASK_SIZE_PX,) * 2)
    for mask in masks.values():
        all_text.paste(255, mask=mask)
    masks = {"halo": all_text.filter(HALO_BLUR).point(HALO_OPACITIES), **masks}
    for color, mask in masks.items():
        image.paste(get_color(style, color), (-MASK_MARGIN_PX, -MASK_MARGIN_PX), mask)


def _touches_mask(points: Points, radius_px: float) -> bool:
    return bool(
        (points.max(axis=0) > -radius_px).all()
        and (points.min(axis=0) < MASK_SIZE_PX + radius_px).all()
    )


def _draw_text(mask: Image.Image, label: Label, path: Points, size_px: float) -> None:
    advances = np.array(get_advances_em(label.kind, label.text)) * size_px
    if len(path) == 1:
        path = path + np.array([[-1, 0], [1, 0]]) * advances.sum()
    path_offsets = np.concatenate([[0], np.cumsum(np.hypot(*np.diff(path, axis=0).T))])
    complex_path = path[:, 0] + 1j * path[:, 1]
    offsets = (path_offsets[-1] - advances.sum()) / 2 + np.cumsum(advances) - advances / 2
    # The chord around each glyph gives its position and angle, which rounds the path's corners.
    before = np.interp(offsets - size_px / 2, path_offsets, complex_path)
    after = np.interp(offsets + size_px / 2, path_offsets, complex_path)

    font_name = TEXT_STYLES[label.kind].font_name
    for character, advance, centre, angle in zip(
        label.text, advances, (before + after) / 2, np.angle(after - before), strict=True
    ):
        is_near = all(
            -size_px < axis < MASK_SIZE_PX + size_px for axis in (centre.real, centre.imag)
        )
        if is_near and character != " ":
            glyph = _render_glyph(font_name, size_px, character, round(advance, 1))
            _paste_rotated(mask, glyph, complex(centre), float(angle))


@lru_cache(maxsize=8_192)
def _render_glyph(font_name: str, size_px: float, character: str, advance_px: float) -> Image.Image:
    """Return a square mask whose centre is the middle of the glyph's advance and cap height."""
    radius = math.ceil(size_px * 0.8)
    glyph = Image.new("L", (2 * radius, 2 * radius))
    origin = (radius - advance_px / 2, round(radius + CAP_HEIGHT_EM * size_px / 2))
    ImageDraw.Draw(glyph).text(origin, character, 255, load_font(font_name, size_px), anchor="ls")
    return glyph


def _paste_rotated(mask: Image.Image, glyph: Image.Image, centre: complex, angle: float) -> None:
    radius = glyph.width // 2
    left, top = math.floor(centre.real) - radius, math.floor(centre.imag) - radius
    # Horizontal text stays on whole pixel rows, which keeps it sharp.
    target = complex(radius + centre.real % 1, radius + (centre.imag % 1 if angle else 0))
    # The matrix maps each output pixel back to the upright glyph.
    turn = cmath.rect(1, -angle)
    offset = complex(radius, radius) - turn * target
    matrix = (turn.real, -turn.imag, offset.real, turn.imag, turn.real, offset.imag)
    rotated = glyph.transform(glyph.size, Image.Transform.AFFINE, matrix, Image.Resampling.BICUBIC)
    mask.paste(255, (left, top), rotated)
