import pytest
import shapely

from outrider.tiles.coastline import build_coast
from outrider.tiles.projection import project_geometries, project_points
from tests.map_extracts import build_square

ISLAND = build_square(30, -40, 0.02)


def is_sea(lines, position):
    coastlines = [shapely.LineString([point[::-1] for point in line]) for line in lines]
    coast = build_coast(project_geometries(coastlines))
    return bool(shapely.contains_xy(coast.sea, *project_points(position[::-1])[0]).any())


@pytest.mark.parametrize(("position", "expected"), [((30, -39.99), False), ((30, -39.97), True)])
def test_island_of_several_ways_is_land(position, expected):
    assert is_sea([ISLAND[2:], ISLAND[:3]], position) is expected


@pytest.mark.parametrize(("lat", "expected"), [(43.505, False), (43.495, True)])
def test_sea_is_on_the_right_of_a_cut_coast(lat, expected):
    eastbound = [(43.5, 4.0), (43.5, 4.05), (43.5, 4.1)]

    assert is_sea([eastbound], (lat, 4.05)) is expected


@pytest.mark.parametrize(("lat", "expected"), [(43.505, False), (43.495, True)])
def test_gap_between_two_pieces_is_bridged(lat, expected):
    pieces = [[(43.5, 4.0), (43.5, 4.04)], [(43.5, 4.06), (43.5, 4.1)]]

    assert is_sea(pieces, (lat, 4.05)) is expected
