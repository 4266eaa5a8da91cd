"""The Jinja2 filters of the console's templates."""

from datetime import datetime

import phonenumbers

from outrider.clock import get_utc_now

TENTHS_PER_MINUTE = 600
TENTHS_PER_DEGREE = 60 * TENTHS_PER_MINUTE


def format_phone_number(phone_e164: str) -> str:
    try:
        number = phonenumbers.parse(phone_e164)
    except phonenumbers.NumberParseException:
        return phone_e164
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


def format_dms(degrees: float, hemispheres: str) -> str:
    """Format degrees, minutes and seconds. `hemispheres` is "NS" or "EW"."""
    # Rounding first keeps 59.96 seconds from printing as 60.0.
    whole_degrees, tenths = divmod(round(abs(degrees) * TENTHS_PER_DEGREE), TENTHS_PER_DEGREE)
    minutes, tenths = divmod(tenths, TENTHS_PER_MINUTE)
    return f"{whole_degrees}°{minutes:02d}'{tenths / 10:04.1f}\"{hemispheres[degrees < 0]}"


def format_distance(distance_m: float) -> str:
    rounded_m = round(distance_m)
    return f"{rounded_m} m" if rounded_m < 1000 else f"{distance_m / 1000:.1f} km"


def format_timer(start: datetime, end: datetime | None = None) -> str:
    """Format the time from `start` to `end` (default: now) as m:ss or h:mm:ss."""
    minutes, seconds = divmod(_get_elapsed_s(start, end), 60)
    hours, minutes = divmod(minutes, 60)
    return f"{hours}:{minutes:02d}:{seconds:02d}" if hours else f"{minutes}:{seconds:02d}"


def format_age(time: datetime) -> str:
    age_s = _get_elapsed_s(time)
    for unit, unit_s in (("d", 86400), ("h", 3600), ("min", 60)):
        if age_s >= unit_s:
            return f"{age_s // unit_s} {unit} ago"
    return f"{age_s} s ago"


def format_initials(name: str) -> str:
    return "".join(word[0] for word in name.split()[:2]).upper()


def _get_elapsed_s(start: datetime, end: datetime | None = None) -> int:
    return max(0, int(((end or get_utc_now()) - start).total_seconds()))


TEMPLATE_FILTERS = (
    format_age,
    format_distance,
    format_dms,
    format_initials,
    format_phone_number,
    format_timer,
)
