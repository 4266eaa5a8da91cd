"""What holds for every route, on seeded random trips over the bundled roads."""

from itertools import combinations, pairwise

import numpy as np
import pytest

from outrider.geodata.lines import get_offsets_m, interpolate_points
from outrider.geodata.polylines import decode_line
from outrider.geodata.road_classes import RoadFlag
from outrider.geometry import decode_polyline, get_distance_m, get_length_m
from outrider.routing.planner import plan_routes
from outrider.schemas import RouteMode

TRIP_COUNT = 20


@pytest.fixture(scope="module")
def plans(riviera):
    """For each trip, the options of each mode."""
    segments = riviera.roads.segments
    positions = segments["positions"][segments["flags"] == RoadFlag.THROUGH_ROAD].mean(axis=1)
    trips = np.random.default_rng(1).choice(positions, (TRIP_COUNT, 2)).tolist()
    return [
        {mode: plan_routes(riviera, tuple(start), tuple(end), mode) for mode in RouteMode}
        for start, end in trips
    ]


@pytest.fixture(scope="module")
def routes(plans):
    return [route for plan in plans for options in plan.values() for route in options.routes]


def get_segment_lengths_m(route):
    return {ends: get_distance_m(*ends) for ends in pairwise(decode_polyline(route.polyline))}


def test_fun_has_the_highest_score_of_all_routes_within_the_limit(plans):
    for plan in plans:
        scores = [route.bend_score for options in plan.values() for route in options.routes]
        assert plan[RouteMode.FUN].routes[0].bend_score == max(scores)


def test_fun_finds_more_bends_than_fast(plans):
    fast, fun = (
        np.mean([plan[mode].routes[0].bend_score for plan in plans])
        for mode in (RouteMode.FAST, RouteMode.FUN)
    )

    assert fun > fast + 1


def test_no_option_takes_over_one_and_a_half_times_the_fastest(plans):
    for plan in plans:
        fastest_s = plan[RouteMode.FAST].routes[0].duration_s
        assert all(r.duration_s <= 1.5 * fastest_s for item in plan.values() for r in item.routes)


def test_no_two_options_share_over_four_fifths_of_their_length(plans):
    for plan in plans:
        for first, second in combinations(
            map(get_segment_lengths_m, plan[RouteMode.FUN].routes), 2
        ):
            shared_m = sum(first[ends] for ends in first.keys() & second.keys())
            assert shared_m <= 0.8 * min(sum(first.values()), sum(second.values())) + 1


def test_the_options_have_different_names(plans):
    for plan in plans:
        names = [route.name for route in plan[RouteMode.FUN].routes]
        assert len(set(names)) == len(names)


def test_fun_repeats_no_more_road_than_fast(plans):
    def count_repeats(options):
        line = decode_polyline(options.routes[0].polyline)
        segments = [frozenset(ends) for ends in pairwise(line) if ends[0] != ends[1]]
        return len(segments) - len(set(segments))

    for plan in plans:
        assert count_repeats(plan[RouteMode.FUN]) <= count_repeats(plan[RouteMode.FAST])


def test_the_distance_is_the_length_of_the_polyline(routes):
    for route in routes:
        assert route.distance_m == pytest.approx(
            get_length_m(decode_polyline(route.polyline)), abs=1
        )


def test_steps_run_from_depart_to_arrive(routes):
    for route in routes:
        types = [step.type for step in route.steps]
        assert (types[0], types[-1]) == ("depart", "arrive")
        assert not {"depart", "arrive", "new name"} & set(types[1:-1])


def test_each_step_lies_at_its_offset(routes):
    for route in routes:
        line = decode_line(route.polyline)
        offsets_m = np.array([step.offset_m for step in route.steps])
        points = interpolate_points(line, get_offsets_m(line), offsets_m)
        assert np.allclose(
            points, [(step.lat, step.lon) for step in route.steps], rtol=0, atol=1e-5
        )


def test_step_durations_add_up_to_the_duration(routes):
    for route in routes:
        assert sum(step.duration_s for step in route.steps) == pytest.approx(
            route.duration_s, abs=2
        )


def test_bends_are_ordered_and_do_not_overlap(routes):
    for route in routes:
        offsets_m = [0, *(m for bend in route.bends for m in (bend.start_m, bend.end_m))]
        assert offsets_m == sorted(offsets_m)
        assert offsets_m[-1] <= route.distance_m + 1


def test_every_bend_is_tighter_than_150_m(routes):
    assert all(0 < bend.radius_m < 150 for route in routes for bend in route.bends)
