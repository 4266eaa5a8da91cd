"""Riding a published line, on a square of 2 km sides that has a diagonal shortcut."""

import pytest

from dev.synthetic_extract import get_position
from outrider.errors import ApiError
from outrider.geometry import decode_polyline
from outrider.routing.following import route_along_line
from outrider.routing.planner import plan_routes
from outrider.schemas import RouteMode
from tests.road_helpers import list_turns, passes_through

TWO_SIDES = [(500, 40_000), (2000, 40_000), (2000, 42_000), (1500, 42_000)]
LOOP = [(500, 40_000), (2000, 40_000), (2000, 42_000), (0, 42_000), (0, 40_000), (500, 40_000)]


def follow_line(region, origin, points, **options):
    line = [get_position(point) for point in points]
    return route_along_line(region, get_position(origin), line, **options)


def test_leads_to_the_start_and_then_keeps_to_the_line(drawn_region):
    route = follow_line(drawn_region, (-1000, 40_000), TWO_SIDES)

    assert route.distance_m == pytest.approx(1500 + 4000, rel=0.01)
    assert not passes_through(route, (1000, 41_000))


def test_a_loop_is_ridden_whole_from_its_start(drawn_region):
    route = follow_line(drawn_region, (500, 40_000), LOOP)

    assert route.distance_m == pytest.approx(8000, rel=0.01)
    assert {modifier for _, modifier in list_turns(route)} <= {"left", "straight"}


def test_a_line_that_turns_round_on_the_road_is_followed_to_the_same_point(drawn_region):
    route = follow_line(drawn_region, (500, 40_000), [(500, 40_000), (1500, 40_000), (800, 40_000)])

    assert route.distance_m == pytest.approx(1700, rel=0.01)
    assert list_turns(route) == [("continue", "uturn")]


def test_a_rider_just_past_the_start_is_not_sent_back(drawn_region):
    route = follow_line(drawn_region, (800, 40_000), LOOP, heading=90)

    assert route.distance_m == pytest.approx(7700, rel=0.01)


def test_a_rider_on_the_last_side_of_a_loop_still_rides_all_of_it(drawn_region):
    route = follow_line(drawn_region, (0, 40_500), LOOP)

    assert route.distance_m == pytest.approx(1000 + 8000, rel=0.01)


def test_a_rider_who_took_a_wrong_turn_rejoins_the_line_ahead(drawn_region):
    route = follow_line(drawn_region, (1500, 41_500), LOOP, heading=45, remaining_m=6500)

    assert route.distance_m == pytest.approx(707 + 4500, rel=0.01)


def test_rejoining_a_loop_does_not_skip_to_its_end(drawn_region):
    route = follow_line(drawn_region, (-300, 40_000), LOOP, remaining_m=7900)

    assert passes_through(route, (2000, 42_000))
    assert passes_through(route, (0, 42_000))


def test_with_nothing_remaining_the_route_leads_to_the_end(drawn_region):
    route = follow_line(drawn_region, (2000, 41_000), TWO_SIDES, remaining_m=0)

    assert route.distance_m == pytest.approx(1500, rel=0.01)


def test_a_real_line_keeps_its_length_and_bends(riviera):
    published = plan_routes(riviera, (43.7279, 7.3616), (43.7652, 7.4602), RouteMode.FUN).routes[0]
    line = decode_polyline(published.polyline)

    route = route_along_line(riviera, line[0], line)

    assert route.distance_m == pytest.approx(published.distance_m, abs=30)
    assert len(route.bends) == pytest.approx(len(published.bends), abs=1)


@pytest.mark.parametrize(
    ("origin", "points", "expected_code"),
    [
        ((0, 45_000), LOOP, "no_road_data"),
        ((500, 40_000), [(0, 45_000), (2000, 45_000)], "no_road_data"),
        ((100, 0), LOOP, "no_route"),
        ((0, 700_000), LOOP, "too_far"),
    ],
    ids=["rider off the map", "line off the map", "unconnected", "too far"],
)
def test_refuses_a_ride_that_cannot_be_reached(drawn_region, origin, points, expected_code):
    with pytest.raises(ApiError) as raised:
        follow_line(drawn_region, origin, points)

    assert (raised.value.status, raised.value.code) == (422, expected_code)
