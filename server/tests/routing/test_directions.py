"""The steps, bends and duration of a route."""

import pytest

from dev.synthetic_extract import get_position
from outrider.errors import ApiError
from outrider.geometry import get_distance_m
from tests.road_helpers import list_turns, plan_route


def test_a_bend_has_its_position_radius_and_direction(drawn_region):
    (bend,) = plan_route(drawn_region, (100, 0), (1060, 1000)).bends

    assert bend.direction == "left"
    assert bend.radius_m == pytest.approx(60, rel=0.05)
    assert bend.angle_deg == pytest.approx(90, abs=10)
    assert (bend.start_m, bend.end_m) == pytest.approx((900, 994), abs=12)
    assert get_distance_m((bend.lat, bend.lon), get_position((1000, 60))) == pytest.approx(
        60, abs=1
    )


def test_a_left_bend_is_a_right_bend_on_the_way_back(drawn_region):
    (bend,) = plan_route(drawn_region, (1060, 1000), (100, 0)).bends

    assert bend.direction == "right"
    assert bend.start_m == pytest.approx(940, abs=12)


def test_the_bend_score_is_the_share_of_the_length_in_bends(drawn_region):
    route = plan_route(drawn_region, (800, 0), (1060, 260))

    assert route.bend_score == pytest.approx(100 * 94 / 494, abs=3)


def test_bends_in_opposite_directions_stay_separate(drawn_region):
    bends = plan_route(drawn_region, (0, 53_000), (640, 53_000)).bends

    assert [bend.direction for bend in bends] == ["right", "left"] * 8


def test_hairpins_are_timed_at_their_advisory_speed(drawn_region):
    straight = plan_route(drawn_region, (0, 50_000), (1000, 50_000))
    hairpins = plan_route(drawn_region, (0, 53_000), (640, 53_000))

    assert 3.6 * straight.distance_m / straight.duration_s == pytest.approx(65, abs=2)
    assert 3.6 * hairpins.distance_m / hairpins.duration_s == pytest.approx(35, abs=6)


def test_a_bend_and_a_change_of_name_give_no_step(drawn_region):
    route = plan_route(drawn_region, (100, 0), (1060, 1000))

    assert [step.type for step in route.steps] == ["depart", "arrive"]
    assert route.steps[0].duration_s == pytest.approx(route.duration_s, abs=1)


def test_a_route_is_named_after_its_longest_road(drawn_region):
    assert plan_route(drawn_region, (100, 0), (1060, 2500)).name == "High Road"


def test_a_turn_at_a_junction_is_a_step_and_no_bend(drawn_region):
    route = plan_route(drawn_region, (100, 10_000), (1000, 10_900))

    assert list_turns(route) == [("turn", "left")]
    assert (route.steps[1].name, route.steps[1].offset_m) == (
        "Side Road",
        pytest.approx(900, abs=3),
    )
    assert route.bends == []


def test_a_roundabout_is_one_step_and_no_bend(drawn_region):
    route = plan_route(drawn_region, (100, 20_000), (2000, 20_000))

    assert [(step.exit, step.name) for step in route.steps[1:-1]] == [(2, "East Road")]
    assert route.bends == []


def test_a_ferry_has_a_step_at_each_shore(drawn_region):
    route = plan_route(drawn_region, (100, 30_000), (2900, 30_000))

    assert [step.is_ferry for step in route.steps] == [False, True, False, False]
    assert [step.offset_m for step in route.steps] == pytest.approx([0, 900, 1900, 2800], rel=0.01)


def test_a_heading_keeps_the_route_going_forward(drawn_region):
    route = plan_route(drawn_region, (1000, 40_000), (-1000, 40_000), heading=90)

    assert route.steps[0].bearing_after == 90


def test_a_heading_that_snaps_the_start_to_the_destination_is_refused(drawn_region):
    with pytest.raises(ApiError) as raised:
        plan_route(drawn_region, (975, 10_000), (1000, 10_003), heading=0)

    assert raised.value.code == "same_endpoints"


def test_a_heading_across_the_road_is_ignored(drawn_region):
    route = plan_route(drawn_region, (1000, 40_000), (-1000, 40_000), heading=0)

    assert route.distance_m == pytest.approx(2000, rel=0.01)


def test_unconnected_roads_have_no_route(drawn_region):
    with pytest.raises(ApiError) as raised:
        plan_route(drawn_region, (100, 0), (100, 10_000))

    assert (raised.value.status, raised.value.code) == (422, "no_route")
