import numpy as np
import pytest
import shapely
from PIL import Image

from outrider.tiles.database import FEATURE_DATABASE
from outrider.tiles.label_drawing import draw_labels
from outrider.tiles.label_placement import place_labels
from outrider.tiles.labels import Label, LabelKind, read_labels
from outrider.tiles.projection import TILE_SIZE_PX, Tile, get_units_per_point
from outrider.tiles.road_labels import RoadLabelSource
from outrider.tiles.style import MapStyle
from tests.tiles.pixels import find_tile

TILE = Tile(16, 34_000, 23_900)
POINT = get_units_per_point(TILE.zoom)
LEFT, TOP, RIGHT, BOTTOM = TILE.get_bounds()


@pytest.fixture(scope="module")
def riviera(region_directory):
    return FEATURE_DATABASE.open(region_directory)


def draw_pixels(labels, tile):
    image = Image.new("RGB", (TILE_SIZE_PX, TILE_SIZE_PX))
    draw_labels(image, labels, tile, MapStyle.LIGHT)
    return np.array(image, dtype=int)


def create_town(text, x_pt, min_zoom=TILE.zoom):
    return Label(LabelKind.TOWN, text, min_zoom, 19, np.array([[LEFT + x_pt * POINT, TOP]]))


def list_road_labels(lon_lats, zoom):
    source = RoadLabelSource()
    source.add_way("primary", {"name": "Avenue du Test"}, [shapely.LineString(lon_lats)])
    return [label for label in place_labels([], source.list_candidates) if label.min_zoom == zoom]


@pytest.mark.parametrize(
    ("kind", "path_pt"),
    [(LabelKind.TOWN, [(3.3, 99.7)]), (LabelKind.ROAD, [(-70, 130), (0.3, 100), (70, 110)])],
)
def test_label_across_a_tile_edge_equals_the_same_label_inside_a_tile(kind, path_pt):
    on_edge = Label(kind, "Boulevard d’Èze", 16, 16, np.array(path_pt) * POINT + (RIGHT, TOP))
    inside = on_edge._replace(path=on_edge.path - (128 * POINT, 0))

    halves = [draw_pixels([on_edge], tile) for tile in (TILE, TILE._replace(x=TILE.x + 1))]

    expected = draw_pixels([inside], TILE)
    assert expected.any()
    assert np.abs(np.hstack(halves)[:, 256:768] - expected).max() <= 2


@pytest.mark.parametrize("zoom", [12, 14, 16, 19])
def test_tile_reads_every_label_that_touches_it(riviera, zoom):
    tile = find_tile((43.7385, 7.4255), zoom)
    all_labels = [
        Label(LabelKind(kind), text, zoom, zoom, np.frombuffer(path).reshape(-1, 2))
        for kind, text, path in riviera.execute(
            "SELECT kind, text, path FROM labels WHERE ? BETWEEN min_zoom AND max_zoom", [zoom]
        )
    ]

    difference = draw_pixels(read_labels(riviera, tile), tile) - draw_pixels(all_labels, tile)

    assert not difference.any()


def test_town_of_both_sources_has_one_label(riviera):
    labels = read_labels(riviera, find_tile((43.7455, 7.401), 14))

    assert [label.text for label in labels].count("La Turbie") == 1


def test_towns_are_labelled_outside_the_region(riviera):
    assert "Lyon" in [label.text for label in read_labels(riviera, find_tile((45.76, 4.83), 8))]


def test_less_important_label_waits_for_a_zoom_with_room():
    towns = [create_town("Large", x_pt=0), create_town("Small", x_pt=50)]

    placed = place_labels(towns, lambda zoom: [])

    assert [(label.text, label.min_zoom) for label in placed] == [("Large", 16), ("Small", 17)]


def test_road_name_repeats_at_a_distance():
    labels = list_road_labels([(7.0, 44.0), (7.03, 44.0)], zoom=16)

    centres_pt = sorted(label.path[:, 0].mean() / POINT for label in labels)
    assert len(centres_pt) > 1
    assert np.diff(centres_pt).min() >= 280


def test_name_of_a_westbound_road_reads_from_left_to_right():
    (label,) = list_road_labels([(7.003, 44.0), (7.0, 44.0)], zoom=16)

    assert label.path[0, 0] < label.path[-1, 0]


def test_name_is_not_bent_around_a_hairpin():
    assert list_road_labels([(7.0, 44.0), (7.001, 44.0), (7.0, 44.0002)], zoom=16) == []
