"""Fun and compromise routes on drawn roads."""

from itertools import compress

import numpy as np
import pytest

from dev.synthetic_extract import SyntheticExtract, draw_winding_line, get_position
from outrider.geodata.engine_types import BEND_LENGTH_S_PER_M, Dataset, Waypoint
from outrider.routing.candidates import LegCache
from outrider.routing.planner import plan_routes
from outrider.schemas import RouteMode
from tests.road_helpers import build_test_region, passes_through, plan_route

# The sites lie on these lines of constant north.
DEAD_END, SIDE_STREET, MOTORWAY, SUBURB, SCENIC_ROAD = 20_000, 40_000, 60_000, 80_000, 130_000
WINDING_SHARES_BY_SECTION = [0.2, 1, 0.2, 0.2, 1, 0.2]
SCENIC_SHARES_BY_SECTION = [1, *[0.7] * 4, 1, *[0.7] * 5, 1]
SECTION_M = 6000
SCENIC_LENGTH_M = SECTION_M * len(SCENIC_SHARES_BY_SECTION)


def add_parallel_roads(extract):
    """A straight road, a half-winding road to its north, and a winding one to its south."""
    extract.add_way([(-500, 0), (0, 0), (9000, 0), (9500, 0)], "secondary")
    extract.add_way(
        [(0, 0), *draw_winding_line((200, 200), (8800, 200), 0.7), (9000, 0)], "primary"
    )
    extract.add_way([(0, 0), *draw_winding_line((900, -900), (8100, -900)), (9000, 0)], "primary")


def add_winding_dead_end(extract):
    """The dead end finishes in a loop, so it can be ridden up and down without a U-turn."""
    north = DEAD_END
    extract.add_way([(0, north), (10_000, north), (20_000, north)])
    top = (10_000, north + 1500)
    extract.add_way(draw_winding_line((10_000, north), top))
    loop = draw_winding_line((9600, north + 1700), (10_400, north + 1700))
    extract.add_way([top, *loop, top])


def add_winding_side_street(extract):
    north = SIDE_STREET
    extract.add_way([(east, north) for east in (0, 3000, 3600, 7000)], "secondary")
    extract.add_way(draw_winding_line((3000, north), (3600, north)), "tertiary")


def add_winding_road_behind_a_suburb(extract):
    north = SUBURB
    extract.add_way([(east, north) for east in (0, 2000, 8000, 10_000)], "secondary")
    extract.add_way([(2000, north), (2500, north + 500)], "residential")
    extract.add_way(
        [*draw_winding_line((2500, north + 500), (7900, north + 100)), (8000, north)], "primary"
    )


def add_motorway_beside_winding_road(extract, north, winding_shares):
    easts = range(0, SECTION_M * len(winding_shares) + 1, SECTION_M)
    extract.add_way([(east, north) for east in easts], "motorway", oneway="no")
    for east in easts:
        extract.add_way([(east, north), (east, north + 200)], "motorway_link")
    for east, share in zip(easts, winding_shares, strict=False):
        line = draw_winding_line((east, north + 200), (east + SECTION_M, north + 200), share)
        extract.add_way(line, "secondary")


@pytest.fixture(scope="module")
def region(tmp_path_factory):
    extract = SyntheticExtract()
    add_parallel_roads(extract)
    add_winding_dead_end(extract)
    add_winding_side_street(extract)
    add_winding_road_behind_a_suburb(extract)
    add_motorway_beside_winding_road(extract, MOTORWAY, WINDING_SHARES_BY_SECTION)
    add_motorway_beside_winding_road(extract, SCENIC_ROAD, SCENIC_SHARES_BY_SECTION)
    return build_test_region(extract, tmp_path_factory)


def plan_parallel_options(region, mode):
    return plan_routes(region, get_position((-400, 0)), get_position((9400, 0)), mode)


@pytest.mark.parametrize(
    ("mode", "expected_point"),
    [(RouteMode.FAST, (4500, 0)), (RouteMode.COMPROMISE, (200, 200)), (RouteMode.FUN, (900, -900))],
)
def test_each_mode_takes_its_own_road(region, mode, expected_point):
    assert passes_through(plan_parallel_options(region, mode).routes[0], expected_point)


def test_fun_lists_three_options_by_descending_score(region):
    first, second, third = plan_parallel_options(region, RouteMode.FUN).routes

    assert first.bend_score > second.bend_score > third.bend_score


def test_every_mode_reports_the_same_fastest_duration(region):
    durations_s = {plan_parallel_options(region, mode).fastest_duration_s for mode in RouteMode}

    assert durations_s == {plan_parallel_options(region, RouteMode.FAST).routes[0].duration_s}


def test_fun_does_not_ride_up_a_dead_end_and_back(region):
    route = plan_route(region, (100, DEAD_END), (19_900, DEAD_END), RouteMode.FUN)

    assert route.distance_m == pytest.approx(19_800, rel=0.01)


def test_fun_does_not_leave_a_road_for_a_short_side_street(region):
    route = plan_route(region, (100, SIDE_STREET), (6900, SIDE_STREET), RouteMode.FUN)

    assert route.bend_score == 0


def test_fun_adds_at_most_five_points_of_residential_street(region):
    route = plan_route(region, (100, SUBURB), (9900, SUBURB), RouteMode.FUN)

    assert route.bend_score == 0


def test_beside_a_motorway_fun_rides_the_best_sections_that_fit(region):
    ends = get_position((-10, MOTORWAY)), get_position((36_010, MOTORWAY))

    options = plan_routes(region, *ends, RouteMode.FUN)

    route = options.routes[0]
    starts = range(0, 36_000, SECTION_M)
    is_ridden = [not passes_through(route, (east + SECTION_M / 2, MOTORWAY)) for east in starts]
    assert all(compress(is_ridden, (share == 1 for share in WINDING_SHARES_BY_SECTION)))
    assert not all(is_ridden)
    assert route.duration_s <= 1.5 * options.fastest_duration_s


def test_fun_rides_every_best_section_when_bends_all_the_way_exceed_the_limit(region):
    ends = get_position((-10, SCENIC_ROAD)), get_position((SCENIC_LENGTH_M + 10, SCENIC_ROAD))
    bendiest, *_ = region.engine.find_paths(Dataset.BEND, *map(Waypoint, ends))

    options = plan_routes(region, *ends, RouteMode.FUN)

    route = options.routes[0]
    assert route.duration_s <= 1.5 * options.fastest_duration_s < bendiest.duration_s
    best_indices = [index for index, share in enumerate(SCENIC_SHARES_BY_SECTION) if share == 1]
    for index in best_indices:
        assert not passes_through(route, ((index + 0.5) * SECTION_M, SCENIC_ROAD))


def test_a_route_of_several_legs_has_no_step_at_its_via_points(region):
    route = plan_route(region, (-10, MOTORWAY), (36_010, MOTORWAY), RouteMode.FUN)

    interchanges = np.array([get_position((east, 0))[1] for east in range(0, 36_001, SECTION_M)])
    assert all(np.abs(interchanges - step.lon).min() < 1e-4 for step in route.steps)


def test_the_datasets_agree_on_the_duration_of_a_path(region):
    ends = Waypoint(get_position((1000, -900))), Waypoint(get_position((3000, -900)))

    (fast,), (bendy,) = (
        region.engine.find_paths(d, *ends) for d in (Dataset.DURATION, Dataset.BEND)
    )

    assert fast.duration_s == bendy.duration_s


def test_the_difference_of_two_tables_is_the_bend_length(region):
    start, end = Waypoint(get_position((-400, 0))), Waypoint(get_position((9400, 0)))
    candidate = LegCache(region).find_direct_candidates(Dataset.BEND, start, end)[0]

    plain_s, inflated_s = (
        region.engine.get_durations_s(dataset, [start], [end]).item()
        for dataset in (Dataset.BEND, Dataset.BEND_LENGTH)
    )

    expected_m = candidate.bend_score / 100 * candidate.lengths_m.sum()
    assert (inflated_s - plain_s) / BEND_LENGTH_S_PER_M == pytest.approx(expected_m, rel=0.01)
