import numpy as np
import pytest

from dev.synthetic_extract import get_position
from outrider.errors import ApiError
from outrider.geometry import METRES_PER_DEGREE
from outrider.routing.matching import match_track
from outrider.routing.planner import plan_routes
from outrider.schemas import RouteMode
from tests.road_helpers import list_turns, passes_through, plan_route, resample_polyline

EZE, ROQUEBRUNE = (43.7279, 7.3616), (43.7652, 7.4602)


def record_track(route, spacing_m, noise_m=5):
    points = resample_polyline(route.polyline, spacing_m)
    noise = np.random.default_rng(1).normal(0, noise_m / METRES_PER_DEGREE, points.shape)
    return [tuple(point) for point in (points + noise).tolist()]


def get_error_code(region, points):
    with pytest.raises(ApiError) as raised:
        match_track(region, points)
    return raised.value.code


@pytest.mark.parametrize("spacing_m", [15, 80])
def test_a_noisy_track_gives_back_the_route_that_was_ridden(riviera, spacing_m):
    ridden = plan_routes(riviera, EZE, ROQUEBRUNE, RouteMode.FUN).routes[0]

    matched = match_track(riviera, record_track(ridden, spacing_m))

    assert matched.distance_m == pytest.approx(ridden.distance_m, rel=0.02)
    assert matched.bend_score == pytest.approx(ridden.bend_score, abs=2)


def test_noise_on_a_straight_road_makes_no_bends_or_turns(drawn_region):
    track = record_track(plan_route(drawn_region, (100, 10_000), (3900, 10_000)), 10)

    matched = match_track(drawn_region, track)

    assert (matched.bend_score, matched.bends, list_turns(matched)) == (0, [], [])


def test_a_stop_adds_no_distance(drawn_region):
    track = record_track(plan_route(drawn_region, (100, 10_000), (3900, 10_000)), 20)
    stop = np.random.default_rng(2).normal(track[100], 8 / METRES_PER_DEGREE, (300, 2)).tolist()

    matched = match_track(drawn_region, [*track[:100], *map(tuple, stop), *track[100:]])

    assert matched.distance_m == pytest.approx(3800, abs=30)


def test_a_gap_in_the_track_is_bridged_by_road(drawn_region):
    track = record_track(plan_route(drawn_region, (100, 0), (1060, 2900)), 20)

    matched = match_track(drawn_region, track[:30] + track[90:])

    assert len(matched.bends) == 1


def test_a_ride_there_and_back_keeps_both_halves(drawn_region):
    track = record_track(plan_route(drawn_region, (100, 10_000), (3500, 10_000)), 20)

    matched = match_track(drawn_region, track + track[::-1])

    assert passes_through(matched, (3200, 10_000))
    assert matched.distance_m == pytest.approx(6800, rel=0.1)
    assert list_turns(matched) == [("continue", "uturn")]


@pytest.mark.parametrize("point_count", [0, 1, 2])
def test_a_track_of_a_few_metres_is_refused(drawn_region, point_count):
    points = [get_position((100 + 5 * index, 0)) for index in range(point_count)]

    assert get_error_code(drawn_region, points) == "no_route"


def test_a_track_away_from_the_roads_is_refused(drawn_region):
    points = [get_position((east, 5000)) for east in range(0, 3000, 50)]

    assert get_error_code(drawn_region, points) == "no_road_data"


def test_a_track_that_mostly_leaves_the_region_is_refused(drawn_region):
    points = [get_position((east, 10_000)) for east in range(2000, 12_000, 50)]

    assert get_error_code(drawn_region, points) == "no_road_data"
