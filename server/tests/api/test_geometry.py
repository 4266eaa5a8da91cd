import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from outrider import geometry
from tests.factories import build_northbound_line

PARIS, LONDON = (48.8566, 2.3522), (51.5074, -0.1278)


def test_distance_from_paris_to_london():
    assert geometry.get_distance_m(PARIS, LONDON) == pytest.approx(343_560, abs=100)


def test_length_is_the_sum_of_the_distances():
    expected_m = 2 * geometry.get_distance_m(PARIS, LONDON)

    assert geometry.get_length_m([PARIS, LONDON, PARIS]) == pytest.approx(expected_m)


@pytest.mark.parametrize(("end", "expected_deg"), [((1, 0), 0), ((0, 1), 90), ((0, -1), 270)])
def test_bearing_runs_clockwise_from_north(end, expected_deg):
    assert geometry.get_bearing_deg((0, 0), end) == pytest.approx(expected_deg)


@given(st.lists(st.tuples(st.floats(-90, 90), st.floats(-180, 180)), max_size=10))
def test_polyline_round_trip_keeps_six_decimals(line):
    decoded = geometry.decode_polyline(geometry.encode_polyline(line))

    np.testing.assert_allclose(decoded, line, rtol=0, atol=1e-6)


@given(st.floats(0, 1200))
def test_dropping_the_start_shortens_the_line_by_that_distance(distance_m):
    rest = geometry.drop_line_start(build_northbound_line(5, step_m=250), distance_m)

    assert geometry.get_length_m(rest) == pytest.approx(max(1000 - distance_m, 0), abs=0.01)
