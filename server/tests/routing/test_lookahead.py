import pytest

from dev.synthetic_extract import get_position
from outrider.errors import ApiError
from outrider.geometry import decode_polyline, get_distance_m, get_length_m
from outrider.routing.lookahead import find_lookahead_path


def find_path(region, point, heading):
    return find_lookahead_path(region, get_position(point), heading)


def ends_near(path, point):
    return get_distance_m(decode_polyline(path.polyline)[-1], get_position(point)) < 20


def test_follows_the_road_for_2_km(drawn_region):
    line = decode_polyline(find_path(drawn_region, (100, 8), 90).polyline)

    assert get_distance_m(line[0], get_position((100, 0))) < 1
    assert get_length_m(line) == pytest.approx(2000, abs=1)


def test_lists_the_bend_ahead(drawn_region):
    (bend,) = find_path(drawn_region, (100, 0), 90).bends

    assert (bend.direction, bend.start_m) == ("left", pytest.approx(900, abs=12))


def test_leaves_out_the_bend_behind(drawn_region):
    path = find_path(drawn_region, (900, 0), 270)

    assert ends_near(path, (0, 0))
    assert path.bends == []


def test_passes_a_side_road(drawn_region):
    assert ends_near(find_path(drawn_region, (100, 10_000), 90), (2100, 10_000))


def test_ends_at_a_t_junction(drawn_region):
    assert ends_near(find_path(drawn_region, (1000, 10_900), 180), (1000, 10_000))


def test_goes_straight_on_at_a_roundabout(drawn_region):
    path = find_path(drawn_region, (100, 20_000), 90)

    assert ends_near(path, (2071, 20_000))
    assert path.bends == []


def test_leaves_a_roundabout_that_the_rider_is_on(drawn_region):
    assert (
        get_length_m(decode_polyline(find_path(drawn_region, (1010, 19_977), 70).polyline)) > 1000
    )


def test_away_from_any_road_there_is_no_path(drawn_region):
    with pytest.raises(ApiError) as raised:
        find_path(drawn_region, (100, 200), 90)

    assert (raised.value.status, raised.value.code) == (422, "no_road_data")
