from outrider.tiles.projection import (
    PIXELS_PER_POINT,
    TILE_SIZE_PX,
    get_tile_at,
    get_units_per_point,
    project_points,
)
from outrider.tiles.renderer import render_tile
from outrider.tiles.style import COLORS, MapStyle


def find_tile(position, zoom):
    return get_tile_at(*project_points(position[::-1])[0], zoom)


def read_color_name(connection, position, zoom):
    """Return the name of the light style's colour at (lat, lon), or the value of a blend."""
    image = render_tile(find_tile(position, zoom), MapStyle.LIGHT, connection)
    point = project_points(position[::-1])[0] / get_units_per_point(zoom) * PIXELS_PER_POINT
    color = "#{:02X}{:02X}{:02X}".format(
        *image.getpixel((point % TILE_SIZE_PX).astype(int).tolist())
    )
    return next((name for name, (light, _) in COLORS.items() if light == color), color)
