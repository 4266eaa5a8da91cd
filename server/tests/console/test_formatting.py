from datetime import timedelta

import pytest

from outrider.clock import get_utc_now
from outrider.console.formatting import format_distance, format_dms, format_timer


@pytest.mark.parametrize(
    ("degrees", "hemispheres", "expected_text"),
    [
        (43.72522, "NS", "43°43'30.8\"N"),
        (-21.1151, "NS", "21°06'54.4\"S"),
        (-0.5, "EW", "0°30'00.0\"W"),
        (6.999999, "EW", "7°00'00.0\"E"),
    ],
)
def test_format_dms(degrees, hemispheres, expected_text):
    assert format_dms(degrees, hemispheres) == expected_text


@pytest.mark.parametrize(
    ("duration_s", "expected_text"), [(-5, "0:00"), (222, "3:42"), (3725, "1:02:05")]
)
def test_format_timer(duration_s, expected_text):
    start = get_utc_now()

    assert format_timer(start, start + timedelta(seconds=duration_s)) == expected_text


@pytest.mark.parametrize(("distance_m", "expected_text"), [(3.4, "3 m"), (999.6, "1.0 km")])
def test_format_distance(distance_m, expected_text):
    assert format_distance(distance_m) == expected_text
