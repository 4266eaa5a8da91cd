import io

import pytest
from PIL import Image, ImageColor

from outrider.tiles import service
from outrider.tiles.projection import MAX_ZOOM
from tests.tiles.pixels import find_tile

MONTE_CARLO = (43.7385, 7.4255)


def get_url(zoom, style="light"):
    return "/tiles/{}/{}/{}/{}.png".format(style, *find_tile(MONTE_CARLO, zoom))


def read_image(response):
    return Image.open(io.BytesIO(response.data))


@pytest.mark.usefixtures("region_directory")
class TestWithRegion:
    @pytest.mark.parametrize("zoom", range(MAX_ZOOM + 1))
    def test_every_zoom_is_a_detailed_512_px_png(self, client, zoom):
        image = read_image(client.get(get_url(zoom)))

        assert (image.format, image.size) == ("PNG", (512, 512))
        assert len(image.getcolors()) > 10

    @pytest.mark.parametrize(("style", "sea"), [("light", "#BCD7EC"), ("dark", "#0E2347")])
    def test_palette_keeps_the_sea_colour_exact(self, client, style, sea):
        image = read_image(client.get(get_url(12, style))).convert("RGB")

        assert image.getpixel((500, 500)) == ImageColor.getrgb(sea)

    def test_second_request_is_not_rendered(self, client, monkeypatch):
        first = client.get(get_url(15))
        monkeypatch.delattr(service, "render_tile")

        assert client.get(get_url(15)).data == first.data

    def test_clients_may_cache_a_tile(self, client):
        cache_control = client.get(get_url(15)).cache_control

        assert (cache_control.public, cache_control.max_age) == (True, 86_400)

    def test_unchanged_tile_is_not_sent_again(self, client):
        etag = client.get(get_url(15)).headers["ETag"]

        assert client.get(get_url(15), headers={"If-None-Match": etag}).status_code == 304


def test_tile_without_a_region_is_served_but_must_be_revalidated(client):
    response = client.get(get_url(8))

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-cache")


@pytest.mark.parametrize(
    "path", ["sepia/1/0/0", "light/20/0/0", "light/1/2/0", "light/1/0/-1", f"light/{10**30}/0/0"]
)
def test_nonexistent_tile_is_404(client, path):
    assert client.get(f"/tiles/{path}.png").status_code == 404
