"""The motorcycle profile. Each site is a 1 km road with tags, and a longer bypass around it."""

import pytest

from dev.synthetic_extract import SyntheticExtract, draw_arc
from tests.road_helpers import build_test_region, passes_through, plan_route

OPEN_SITES = {
    "untagged": {},
    "closed to cars": {"motorcar": "no"},
    "open only to motorcycles": {"access": "no", "motorcycle": "yes"},
    "too narrow for a car": {"maxwidth": "1.5"},
    "too weak for a car": {"maxweight": "1"},
    "one-way except for motorcycles": {"oneway": "-1", "oneway:motorcycle": "no"},
    "one-way in the direction of travel": {"oneway": "yes"},
}
CLOSED_SITES = {
    "closed to motorcycles": {"motorcycle": "no"},
    "closed to motor vehicles": {"motor_vehicle": "no"},
    "open only to cars": {"access": "no", "motorcar": "yes"},
    "private": {"access": "private"},
    "one-way against the direction of travel": {"oneway": "-1"},
    "gravel": {"surface": "gravel"},
    "track with an access tag": {"highway": "track", "motor_vehicle": "yes"},
}
RESTRICTION_SITES = {
    "for all": {"restriction": "no_straight_on"},
    "for motorcycles": {"restriction:motorcycle": "no_straight_on"},
    "for cars": {"restriction:motorcar": "no_straight_on"},
    "except motorcycles": {"restriction": "no_straight_on", "except": "motorcycle"},
}
SITE_NORTHS = {
    name: 5000 * (index + 1)
    for index, name in enumerate([*OPEN_SITES, *CLOSED_SITES, *RESTRICTION_SITES])
}


def add_site(extract, north, tags):
    approach = extract.add_way([(-500, north), (0, north)])
    road = extract.add_way([(0, north), (1000, north)], **tags)
    extract.add_way([(1000, north), (1500, north)])
    extract.add_way([(0, north), (0, north + 800), (1000, north + 800), (1000, north)])
    return approach, road


def add_roundabout(extract):
    extract.add_way(draw_arc((0, 0), 25, 0, 360, step_deg=15), junction="roundabout")
    for name, (east, north) in {"E": (1, 0), "N": (0, 1), "W": (-1, 0), "S": (0, -1)}.items():
        extract.add_way([(25 * east, 25 * north), (500 * east, 500 * north)], name=name)


@pytest.fixture(scope="module")
def region(tmp_path_factory):
    extract = SyntheticExtract()
    for name, tags in (OPEN_SITES | CLOSED_SITES).items():
        add_site(extract, SITE_NORTHS[name], tags)
    for name, tags in RESTRICTION_SITES.items():
        approach, road = add_site(extract, SITE_NORTHS[name], {})
        extract.add_restriction(approach, (0, SITE_NORTHS[name]), road, tags)
    add_roundabout(extract)
    return build_test_region(extract, tmp_path_factory)


def uses_road(region, site):
    north = SITE_NORTHS[site]
    return passes_through(plan_route(region, (-400, north), (1400, north)), (500, north))


@pytest.mark.parametrize("site", OPEN_SITES)
def test_uses_a_road_that_is_open_to_motorcycles(region, site):
    assert uses_road(region, site)


@pytest.mark.parametrize("site", CLOSED_SITES)
def test_bypasses_a_road_that_is_closed_to_motorcycles(region, site):
    assert not uses_road(region, site)


@pytest.mark.parametrize("site", ["for all", "for motorcycles"])
def test_obeys_a_turn_restriction(region, site):
    assert not uses_road(region, site)


@pytest.mark.parametrize("site", ["for cars", "except motorcycles"])
def test_ignores_a_turn_restriction_for_other_vehicles(region, site):
    assert uses_road(region, site)


@pytest.mark.parametrize(
    ("destination", "expected_exit"), [((400, 0), 1), ((0, 400), 2), ((-400, 0), 3)]
)
def test_counts_roundabout_exits_for_right_hand_traffic(region, destination, expected_exit):
    route = plan_route(region, (0, -400), destination)

    assert [step.exit for step in route.steps[1:-1]] == [expected_exit]
