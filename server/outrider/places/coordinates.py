"""Parses coordinates as people paste them."""

import re
from urllib.parse import unquote_plus

from outrider.errors import ApiError
from outrider.geometry import LatLon

_DECIMAL = r"(-?\d+(?:\.\d+)?)"
# In order of preference: a link's pin or destination comes before the centre of its view.
_LINK_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"!3d{_DECIMAL}!4d{_DECIMAL}",
        rf"mlat={_DECIMAL}&mlon={_DECIMAL}",
        rf"[?&](?:q|query|ll|daddr|destination|coordinate)={_DECIMAL}, ?{_DECIMAL}",
        rf"/dir/.*/{_DECIMAL}, ?{_DECIMAL}/@",
        rf"(?:geo:|/@|/place/|/search/){_DECIMAL}, ?{_DECIMAL}",
        rf"#map=[\d.]+/{_DECIMAL}/{_DECIMAL}",
    )
]
_SYMBOLS = str.maketrans(
    dict.fromkeys("\u2032\u2019\u2018\u00b4", "'")
    | dict.fromkeys("\u2033\u201d\u201c", '"')
    | dict.fromkeys("\u00ba\u02da", "°")
    | dict.fromkeys("\u2212\u2013", "-")
    | dict.fromkeys("()[]", " ")
    # Invisible direction marks and zero-width spaces, which come along with copied text.
    | dict.fromkeys("\u200b\u200e\u200f\u202a\u202c\u202d\u2066\u2069\ufeff", " ")
)
_AXIS_NAMES = re.compile(r"\b(?:latitude|longitude|lat|long|lon|lng)\b ?[:=]?")
_NUMBER = r"\d{1,3}(?:[.,]\d+)?"
_ANGLE = rf"""([-+]?{_NUMBER})(?: ?°(?: ?({_NUMBER})(?: ?')?(?: ?({_NUMBER}) ?(?:"|''))?)??)?"""
_SPACED_ANGLE = rf"(\d{{1,3}}) ({_NUMBER})(?: ({_NUMBER}))?"
_SEPARATOR = r"(?: ?[,;/] ?| )"
_HEMISPHERE = "([nsew])"
_UNSIGNED_PATTERN = re.compile(f"{_ANGLE}{_SEPARATOR}{_ANGLE}")
_SUFFIXED_PATTERNS, _PREFIXED_PATTERNS = (
    [
        re.compile(f"{axis.format(angle)}{_SEPARATOR}?{axis.format(angle)}")
        for angle in (_ANGLE, _SPACED_ANGLE)
    ]
    for axis in (f"{{}} ?{_HEMISPHERE}", f"{_HEMISPHERE} ?{{}}")
)
# Two bare whole numbers, such as "12 34" or "43,7", are not taken for coordinates.
_COORDINATE_MARK = re.compile(r"[.°]|,\d.*,\d")
# Inside other text, only two precise decimals count, with no hemisphere that could negate one.
_PRECISE_DECIMAL = r"(-?\d{1,3}\.\d{3,})"
_EMBEDDED_PATTERN = re.compile(
    rf"(?<!\S)(?<!\b[nsew] ){_PRECISE_DECIMAL}, ?{_PRECISE_DECIMAL}(?![\d°]| ?[nsew]\b)"
)


def parse_coordinates(text: str) -> LatLon | None:
    """Return None for other text. Raises ApiError 422 for coordinates that are out of range."""
    position = _parse_link(text) or _parse_pair(text)
    if position and (abs(position[0]) > 90 or abs(position[1]) > 180):
        raise _create_range_error()
    return position


def _parse_link(text: str) -> LatLon | None:
    link = unquote_plus(text)
    for pattern in _LINK_PATTERNS:
        if match := pattern.search(link):
            return float(match[1]), float(match[2])
    return None


def _parse_pair(text: str) -> LatLon | None:
    text = " ".join(_AXIS_NAMES.sub(" ", text.translate(_SYMBOLS).lower()).split())
    if _COORDINATE_MARK.search(text) and (match := _UNSIGNED_PATTERN.fullmatch(text)):
        return _to_degrees(*match.group(1, 2, 3)), _to_degrees(*match.group(4, 5, 6))
    for pattern in _SUFFIXED_PATTERNS:
        if match := pattern.fullmatch(text):
            return _orient_axes(match.group(4, 1, 2, 3), match.group(8, 5, 6, 7))
    for pattern in _PREFIXED_PATTERNS:
        if (match := pattern.fullmatch(text)) and _COORDINATE_MARK.search(text):
            return _orient_axes(match.group(1, 2, 3, 4), match.group(5, 6, 7, 8))
    if match := _EMBEDDED_PATTERN.search(text):
        return float(match[1]), float(match[2])
    return None


def _orient_axes(*axes: tuple[str, ...]) -> LatLon | None:
    """Each axis is (hemisphere, degrees, minutes, seconds). Longitude may come first."""
    values = {
        hemisphere in "ns": abs(_to_degrees(*angle)) * (-1 if hemisphere in "sw" else 1)
        for hemisphere, *angle in axes
    }
    return (values[True], values[False]) if len(values) == 2 else None


def _to_degrees(*parts: str | None) -> float:
    degrees, minutes, seconds = (float((part or "0").replace(",", ".")) for part in parts)
    if max(minutes, seconds) > 60:
        raise _create_range_error()
    sign = -1 if (parts[0] or "").startswith("-") else 1
    return sign * (abs(degrees) + minutes / 60 + seconds / 3600)


def _create_range_error() -> ApiError:
    return ApiError(
        422,
        "invalid_coordinates",
        "Those coordinates aren’t on the map. Enter latitude, then longitude: 43.7384, 7.4246.",
    )
