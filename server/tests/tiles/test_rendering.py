import pytest
from PIL import ImageColor

from outrider.tiles.build import build_features
from outrider.tiles.database import FEATURE_DATABASE
from outrider.tiles.renderer import render_tile
from outrider.tiles.style import MapStyle, get_color
from tests.map_extracts import ExtractBuilder, build_square
from tests.tiles.pixels import find_tile, read_color_name

ABSENT_WAY_ID = 999


@pytest.fixture(scope="module")
def riviera(region_directory):
    return FEATURE_DATABASE.open(region_directory)


@pytest.fixture(scope="module")
def sample(tmp_path_factory):
    extract = ExtractBuilder()
    extract.add_way(build_square(45.0, 5.0, 0.1), natural="scrub")
    rings = [extract.add_way(build_square(45.0, 5.0, radius)) for radius in (0.01, 0.004)]
    extract.add_relation(rings, type="multipolygon", natural="water")
    three_sides = extract.add_way(build_square(45.04, 5.0, 0.005)[:-1])
    extract.add_relation([three_sides, ABSENT_WAY_ID], type="multipolygon", landuse="forest")
    one_bank = extract.add_way(build_square(44.96, 5.0, 0.005)[:-1])
    extract.add_relation([one_bank, ABSENT_WAY_ID], type="multipolygon", natural="water")
    cut_road = [(45.0, 5.03), (45.0, 5.04), None, (45.0, 5.05), (45.0, 5.06)]
    extract.add_way(cut_road, highway="motorway")
    bow_tie = [(45.02, 4.95), (45.03, 4.96), (45.02, 4.96), (45.03, 4.95), (45.02, 4.95)]
    extract.add_way(bow_tie, leisure="park")
    directory = tmp_path_factory.mktemp("features")
    build_features(extract.write(directory), directory)
    return FEATURE_DATABASE.open(directory)


@pytest.mark.parametrize(
    ("position", "expected_color"),
    [
        pytest.param((45.0, 5.007), "sea", id="lake"),
        pytest.param((45.0, 5.0), "scrub", id="island in the lake"),
        pytest.param((45.04, 5.0), "forest", id="cut forest is closed"),
        pytest.param((44.96, 5.0), "scrub", id="cut river bank is not closed"),
        pytest.param((45.0, 5.035), "motorway", id="part of a cut road"),
        pytest.param((45.0, 5.045), "scrub", id="gap of a cut road"),
        pytest.param((45.025, 4.951), "park", id="self-intersecting area"),
    ],
)
def test_shape_is_drawn(sample, position, expected_color):
    assert read_color_name(sample, position, zoom=15) == expected_color


def test_land_cover_fades_out_at_the_edge_of_the_region(sample):
    assert read_color_name(sample, (45.0, 5.09999), zoom=13) == "land"


@pytest.mark.parametrize("zoom", [13, 16, 19])
@pytest.mark.parametrize(
    ("position", "is_sea"),
    [
        pytest.param((43.7355, 7.4255), True, id="Port Hercule"),
        pytest.param((43.7000, 7.4500), True, id="open sea"),
        pytest.param((43.7520, 7.4800), False, id="Cap Martin"),
        pytest.param((43.7765, 7.5000), False, id="Menton, past the end of the coastline"),
    ],
)
def test_sea_follows_the_coastline(riviera, position, is_sea, zoom):
    assert (read_color_name(riviera, position, zoom) == "sea") is is_sea


@pytest.mark.parametrize("zoom", [0, 4, 9, 13])
@pytest.mark.parametrize(
    ("position", "expected_color"),
    [((-25, 135), "land"), ((67, -178), "land"), ((-80, 90), "land"), ((30, -40), "sea")],
)
def test_world_is_drawn_without_a_region(position, expected_color, zoom):
    assert read_color_name(None, position, zoom) == expected_color


@pytest.mark.parametrize(
    ("position", "zoom"),
    [pytest.param((47.3, 2.1), 16, id="covered"), pytest.param((52.2, -1.2), 11, id="uncovered")],
)
def test_land_without_data_has_a_grid(position, zoom):
    image = render_tile(find_tile(position, zoom), MapStyle.LIGHT, None)

    grid_color = ImageColor.getrgb(get_color(MapStyle.LIGHT, "grid"))
    assert grid_color in [color for _, color in image.getcolors()]


def test_extract_without_features_builds(tmp_path):
    build_features(ExtractBuilder().write(tmp_path), tmp_path)

    assert read_color_name(FEATURE_DATABASE.open(tmp_path), (30, -40), zoom=12) == "sea"
