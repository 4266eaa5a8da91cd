"""Phone numbers as people type them, stored as E.164."""

import re
from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, Field, ValidationInfo
from pydantic_core import PydanticCustomError

from outrider.schemas import SINGLE_LINE

# A leading "00", after any punctuation or direction mark that a paste brings along.
INTERNATIONAL_PREFIX = re.compile(r"^[^\w+]*00")


def parse_phone_number(text: str, country: str | None) -> str | None:
    """Return `text` in E.164, or None. `country` (ISO 3166-1 alpha-2) allows the national form."""
    try:
        number = phonenumbers.parse(INTERNATIONAL_PREFIX.sub("+", text), country)
    except phonenumbers.NumberParseException:
        return None
    # Only the length is checked: `is_valid_number` rejects ranges newer than the library.
    result = phonenumbers.is_possible_number_with_reason(number)
    if result != phonenumbers.ValidationResult.IS_POSSIBLE or number.extension:
        return None
    # With a digit missing, the trunk prefix 0 is kept and makes up the length.
    if number.italian_leading_zero and not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def validate_phone_number(value: str, info: ValidationInfo) -> str:
    number = parse_phone_number(value, info.data.get("phone_country"))
    if number is None:
        raise PydanticCustomError(
            "invalid_phone_number", "Enter a full phone number with its country code."
        )
    return number


# A schema declares `phone_country` before its PhoneNumber field, which reads it.
PhoneCountry = Annotated[str | None, Field(pattern=r"^[A-Z]{2}$", exclude=True)]
PhoneNumber = Annotated[
    str, Field(max_length=40), SINGLE_LINE, AfterValidator(validate_phone_number)
]
