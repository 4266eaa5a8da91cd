import re
from importlib.resources import files

import pytest

from outrider.geodata.road_classes import ROAD_CLASSES, get_speed_kmh, parse_speed_limit_kmh


@pytest.mark.parametrize(
    ("maxspeed", "expected_kmh"),
    [
        ("50", 50),
        ("30 mph", pytest.approx(48, abs=0.5)),
        ("FR:urban", 50),
        ("DE:zone30", 30),
        ("70;90", 70),
        ("signals", None),
        ("", None),
    ],
)
def test_parses_a_speed_limit(maxspeed, expected_kmh):
    assert parse_speed_limit_kmh(maxspeed) == expected_kmh


@pytest.mark.parametrize("maxspeed", ["", "0"])
def test_a_road_without_a_usable_limit_has_the_speed_of_its_class(maxspeed):
    assert get_speed_kmh(ROAD_CLASSES["primary"], maxspeed) == ROAD_CLASSES["primary"].speed_kmh


def test_a_limit_lowers_the_speed():
    assert get_speed_kmh(ROAD_CLASSES["primary"], "30") <= 30


def test_a_high_limit_does_not_make_a_lane_fast():
    assert get_speed_kmh(ROAD_CLASSES["unclassified"], "100") < 50


def test_the_classes_are_those_that_the_profile_routes_on():
    car_profile = (files("osrm") / "share" / "profiles" / "car.lua").read_text()
    speed_table = re.search(r"highway = \{(.*?)\}", car_profile, re.DOTALL)[1]

    car_classes = set(re.findall(r"^\s*(\w+)\s*= \d+", speed_table, re.MULTILINE))

    assert car_classes - {"winter_road", "ice_road"} == set(ROAD_CLASSES)
