from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from outrider.errors import ApiError
from outrider.places.coordinates import parse_coordinates

MONTE_CARLO = pytest.approx((43.7384, 7.4246), abs=2e-4)


@pytest.mark.parametrize(
    "text",
    [
        "43.7384, 7.4246",
        "43.7384,7.4246",
        " 43.7384\u00a07.4246\n",
        "(43.7384, 7.4246)",
        "\u200e43.7384° N, 7.4246° E\u202c",
        "43.7384, 7.4246.",
        "Meet here: 43.7384, 7.4246 at ten",
        "43,7384 7,4246",
        "43,7384; 7,4246",
        "43,7384, 7,4246",
        "lat: 43.7384, lon: 7.4246",
        "43.7384° N, 7.4246° E",
        "N43.7384 E7.4246",
        "7.4246E 43.7384N",
        "43°44'18.2\"N 7°25'28.6\"E",
        "43°44\u203218\u2033N, 7°25\u203229\u2033E",
        "43°44'18\" 7°25'29\"",
        "43 44 18 N 7 25 29 E",
        "N 43° 44.304 E 007° 25.476",
        "geo:43.7384,7.4246?z=15",
        "https://maps.example.com/?q=43.7384%2C7.4246",
        "https://maps.example.com/maps/@43.7384,7.4246,15z",
        "https://maps.example.com/place/Casino/@43.7,7.4,15z/data=!3d43.7384!4d7.4246",
        "https://maps.example.com/dir/43.1,7.1/43.7384,7.4246/@43.4,7.3,10z",
        "https://maps.example.com/?mlat=43.7384&mlon=7.4246#map=12/43.7/7.4",
        "https://maps.example.com/#map=17/43.7384/7.4246",
    ],
)
def test_common_spelling_is_parsed(text):
    assert parse_coordinates(text) == MONTE_CARLO


@pytest.mark.parametrize(
    "text", ["-0.5, -61.5", "\u22120.5 \u221261.5", "0.5 S 61.5 W", "-0°30' -61°30'"]
)
def test_south_and_west_are_negative(text):
    assert parse_coordinates(text) == (-0.5, -61.5)


@pytest.mark.parametrize("text", ["", "Nice", "43.7", "43,7", "12 34", "N 7 E 25", "43.7N 7.4N"])
def test_other_text_is_not_coordinates(text):
    assert parse_coordinates(text) is None


@pytest.mark.parametrize("text", ["at 16.2411, 61.5331 W", "at S 21.1151, 55.5364", "km 1.5, 2.5"])
def test_ambiguous_numbers_in_a_sentence_are_not_coordinates(text):
    assert parse_coordinates(text) is None


@pytest.mark.parametrize("text", ["95.1, 7.4", "43.7, 181.0", "43°75'N 7°25'E"])
def test_out_of_range_value_is_refused(text):
    with pytest.raises(ApiError) as error:
        parse_coordinates(text)

    assert (error.value.status, error.value.code) == (422, "invalid_coordinates")


@given(st.text("0123456789 .,;-°'\"NSEW", max_size=30))
def test_any_parsed_position_is_in_range(text):
    with suppress(ApiError):
        lat, lon = parse_coordinates(text) or (0, 0)

        assert abs(lat) <= 90
        assert abs(lon) <= 180
