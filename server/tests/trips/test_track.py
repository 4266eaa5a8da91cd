import math

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.tracks import add_noise, add_stops, build_track, sample_line, sample_ride
from outrider.geometry import METRES_PER_DEGREE, get_length_m
from outrider.trips.distance import measure_distance_m
from outrider.trips.track import ACCURACY_M, LON, clean_track, find_stops
from tests.factories import build_northbound_line


def build_hairpin_road():
    """Return 60 legs of 200 m at the equator, joined by hairpins with a radius of 15 m."""
    positions_m = []
    for leg_index in range(60):
        side = 1 if leg_index % 2 else -1
        for angle in map(math.radians, range(0, 181, 10)):
            north_m = 30 * leg_index - 15 * math.cos(angle)
            positions_m.append((north_m, side * (100 + 15 * math.sin(angle))))
    return [(north / METRES_PER_DEGREE, east / METRES_PER_DEGREE) for north, east in positions_m]


ROADS = {"straight": build_northbound_line(2, step_m=15_000), "hairpins": build_hairpin_road()}


@pytest.mark.parametrize("road", ROADS)
@pytest.mark.parametrize(("sigma_m", "correlation_s"), [(0, 0), (3, 0), (5, 0), (5, 30), (10, 30)])
def test_distance_is_within_two_percent_despite_noise_and_stops(road, sigma_m, correlation_s):
    line = add_stops(sample_line(ROADS[road], step_m=10), interval_s=300, duration_s=120)

    distance_m = measure_distance_m(build_track(add_noise(line, sigma_m, correlation_s)))

    assert distance_m == pytest.approx(get_length_m(ROADS[road]), rel=0.02)


@pytest.mark.parametrize("interval_s", [1, 2, 3])
@pytest.mark.parametrize("sigma_m", [0, 3])
def test_distance_is_within_two_percent_when_the_rider_brakes_for_bends(interval_s, sigma_m):
    line = add_stops(sample_ride(ROADS["hairpins"], 20), interval_s=300, duration_s=120)
    track = build_track(add_noise(line, sigma_m)[::interval_s], interval_s)

    assert measure_distance_m(track) == pytest.approx(get_length_m(ROADS["hairpins"]), rel=0.02)


def test_noise_does_not_lengthen_a_track_of_sparse_fixes():
    line = add_noise(sample_line(ROADS["straight"], step_m=16), sigma_m=5)

    assert measure_distance_m(build_track(line, interval_s=2)) == pytest.approx(15_000, rel=0.02)


def test_riding_out_and_back_is_not_a_stop():
    outward = build_northbound_line(31, step_m=10)

    assert not find_stops(build_track(outward + outward[-2::-1]))[5:-5].any()


def test_phone_parked_for_an_hour_covers_no_distance():
    assert measure_distance_m(build_track(add_noise([(43.7, 7.4)] * 3600, 5, 30))) < 30


def test_outlier_is_dropped():
    track = build_track(build_northbound_line(51, step_m=20))
    track[25, LON] += 0.02

    assert measure_distance_m(track) == pytest.approx(1000)


def test_inaccurate_fixes_are_dropped():
    track = build_track(build_northbound_line(51, step_m=20))
    track[20:30, LON] += 0.002
    track[20:30, ACCURACY_M] = 300

    assert measure_distance_m(track) == pytest.approx(1000)


def test_tunnel_is_bridged_by_a_straight_line():
    track = build_track(build_northbound_line(201, step_m=20))

    assert measure_distance_m(track[[*range(50), *range(150, 201)]]) == pytest.approx(4000)


def test_sparse_fixes_keep_their_corners():
    line = [(0, 0), (0, 0.001), (0.001, 0.001), (0.001, 0.002), (0.002, 0.002), (0.002, 0.003)]

    assert clean_track(build_track(line, interval_s=10)) == line


@given(
    st.lists(st.tuples(st.floats(-90, 90), st.floats(-180, 180)), max_size=30),
    st.sampled_from([0.001, 1, 3600]),
)
def test_any_track_has_a_finite_distance(line, interval_s):
    track = build_track(line, interval_s)

    assert math.isfinite(measure_distance_m(track) + get_length_m(clean_track(track)))
