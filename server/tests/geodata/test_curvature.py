import numpy as np
import pytest

from dev.synthetic_extract import SyntheticExtract, draw_arc
from outrider.geodata.curvature import SAMPLE_SPACING_M, is_bend, measure_curvatures
from outrider.geodata.road_reader import read_segments
from outrider.geodata.strokes import build_strokes


@pytest.fixture
def extract():
    return SyntheticExtract()


@pytest.fixture
def measure(extract, tmp_path):
    return lambda: measure_curvatures(
        build_strokes(read_segments(extract.write(tmp_path / "roads.osm.pbf")))
    )


def get_bend_length_m(curvatures):
    return is_bend(curvatures).sum() * SAMPLE_SPACING_M


def get_smallest_radius_m(curvatures):
    return 1 / np.abs(curvatures).max()


def draw_u_bend(radius_m):
    return [(radius_m, -300), *draw_arc((0, 0), radius_m, 0, 180), (-radius_m, -300)]


@pytest.mark.parametrize("radius_m", [15, 30, 60, 100])
def test_an_arc_measures_within_a_tenth_of_its_radius(extract, measure, radius_m):
    extract.add_way(draw_u_bend(radius_m))

    assert get_smallest_radius_m(measure()) == pytest.approx(radius_m, rel=0.1)


def test_the_bend_length_of_an_arc_is_its_length(extract, measure):
    extract.add_way(draw_u_bend(60))

    assert get_bend_length_m(measure()) == pytest.approx(np.pi * 60, abs=20)


def test_an_arc_wider_than_150_m_is_no_bend(extract, measure):
    extract.add_way(draw_arc((0, 0), 180, 0, 180, step_deg=3))

    assert get_bend_length_m(measure()) == 0


def test_a_bend_continues_across_way_ends(extract, measure):
    points = draw_u_bend(60)
    for index in range(len(points) - 1):
        extract.add_way(points[index : index + 2][:: (-1) ** index])

    assert get_bend_length_m(measure()) == pytest.approx(np.pi * 60, abs=20)


def test_a_hairpin_continues_past_a_side_road_at_its_apex(extract, measure):
    arc = draw_arc((0, 0), 15, 0, 180, step_deg=45)
    extract.add_way([(15, -300), *arc[:3]], ref="D 53")
    extract.add_way([*arc[2:], (-15, -300)], ref="D 53")
    extract.add_way([arc[2], (-300, 60)], "unclassified")

    assert get_smallest_radius_m(measure()) < 20


def test_a_town_grid_has_no_bends(extract, measure):
    offsets = range(0, 500, 100)
    for offset in offsets:
        extract.add_way([(offset, other) for other in offsets], "residential")
        extract.add_way([(other, offset) for other in offsets], "residential")

    assert get_bend_length_m(measure()) == 0


def test_a_way_that_turns_at_a_junction_has_no_bend(extract, measure):
    extract.add_way([(0, -300), (0, 0), (300, 0)], name="High Street")
    extract.add_way([(0, 0), (-300, 0)])

    assert get_bend_length_m(measure()) == 0


def test_a_roundabout_with_flared_entries_has_no_bends(extract, measure):
    ring = draw_arc((0, 0), 25, 0, 360, step_deg=30)
    extract.add_way(ring, junction="roundabout")
    extract.add_way([(300, 0), (80, 0)])
    extract.add_way([(80, 0), (60, 3), (40, 4), ring[1]], oneway="yes")
    extract.add_way([ring[-2], (40, -4), (60, -3), (80, 0)], oneway="yes")

    assert get_bend_length_m(measure()) == 0


def test_a_traffic_island_has_no_bends(extract, measure):
    extract.add_way([(-300, 0), (0, 0)])
    extract.add_way([(0, 0), (15, -5), (45, -5), (60, 0)], oneway="yes")
    extract.add_way([(60, 0), (45, 5), (15, 5), (0, 0)], oneway="yes")
    extract.add_way([(60, 0), (360, 0)])

    assert get_bend_length_m(measure()) == 0


def test_a_hairpin_with_divided_carriageways_stays_a_bend(extract, measure):
    extract.add_way([(20, -300), (20, -20)])
    extract.add_way([(20, -20), *draw_arc((0, 0), 23, 0, 180), (-20, -20)], oneway="yes")
    extract.add_way([(-20, -20), *draw_arc((0, 0), 17, 180, 0), (20, -20)], oneway="yes")
    extract.add_way([(-20, -20), (-20, -300)])

    assert get_smallest_radius_m(measure()) < 25


def test_two_nodes_at_one_position_do_not_break_the_measurement(extract, measure):
    extract.add_way([(0, 0), (100, 0), (100.005001, 0), (200, 0)])

    assert np.isfinite(measure()).all()
