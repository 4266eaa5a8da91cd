from apiflask import APIBlueprint, FileSchema
from flask import Response, request

from outrider.errors import ApiError
from outrider.tiles.projection import MAX_ZOOM, Tile
from outrider.tiles.service import get_encoded_tile
from outrider.tiles.style import MapStyle

CACHE_CONTROL = "public, max-age=86400, stale-while-revalidate=604800, stale-if-error=2592000"

blueprint = APIBlueprint("tiles", __name__)


@blueprint.get("/tiles/<style>/<int:z>/<int:x>/<int:y>.png")
@blueprint.output(FileSchema(), content_type="image/png")
def get_tile(style: str, z: int, x: int, y: int) -> Response:
    """Get a map tile

    A 512 px image of a standard XYZ tile. `style` is `light` or `dark`, and `z` is 0 to 19.
    """
    if style not in MapStyle or z > MAX_ZOOM or max(x, y) >= 2**z:
        raise ApiError(404, "not_found", "There is no such map tile.")
    tile = get_encoded_tile(Tile(z, x, y), MapStyle(style))
    response = Response(tile.png, mimetype="image/png")
    response.headers["Cache-Control"] = CACHE_CONTROL if tile.is_complete else "no-cache"
    response.set_etag(tile.version)
    response.make_conditional(request)
    return response
