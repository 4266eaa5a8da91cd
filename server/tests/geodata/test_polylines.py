import numpy as np
from hypothesis import given
from hypothesis import strategies as st

from outrider.geodata.polylines import decode_line, encode_line
from outrider.geometry import encode_polyline

lines = st.lists(
    st.tuples(
        st.integers(-90_000_000, 90_000_000).map(lambda value: value / 1e6),
        st.integers(-180_000_000, 180_000_000).map(lambda value: value / 1e6),
    ),
    min_size=1,
)


@given(lines)
def test_encodes_as_the_polyline_package_does(line):
    assert encode_line(np.array(line)) == encode_polyline(line)


@given(lines)
def test_decodes_what_the_polyline_package_encodes(line):
    assert np.array_equal(decode_line(encode_polyline(line)), line)
