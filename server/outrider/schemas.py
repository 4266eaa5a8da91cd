"""Base classes and field types that the domains' schemas share.

A schema whose name ends in `Schema` is published in OpenAPI without that suffix.
"""

import enum
import re
from datetime import UTC, datetime
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
)
from pydantic_core import PydanticCustomError

# Control characters other than tab and line breaks, and lone surrogates.
FORBIDDEN_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\ud800-\udfff]")
MIN_YEAR = 1900
MAX_YEAR = 2999


class RouteMode(enum.StrEnum):
    FAST = "fast"
    FUN = "fun"
    COMPROMISE = "compromise"


def clean_text(value: object) -> object:
    """Strip outer whitespace, and reject characters that PostgreSQL or SMTP cannot carry."""
    if not isinstance(value, str):
        return value
    if FORBIDDEN_CHARACTERS.search(value):
        raise PydanticCustomError("invalid_text", "This contains a character we can’t save.")
    return value.strip()


def clean_line(value: object) -> object:
    """Apply `clean_text`, and replace each line break with a space."""
    text = clean_text(value)
    return " ".join(text.splitlines()) if isinstance(text, str) else text


def convert_to_utc(value: datetime) -> datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value.astimezone(UTC)


Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]

# List these after the length limits: `Annotated[str, Field(max_length=80), SINGLE_LINE]`.
SINGLE_LINE = BeforeValidator(clean_line)
MULTI_LINE = BeforeValidator(clean_text)

PersonName = Annotated[str, Field(min_length=1, max_length=80), SINGLE_LINE]


def make_omittable_field() -> Any:  # noqa: ANN401
    """Declare a field of a partial update that may be omitted but may not be null."""
    return Field(default_factory=lambda: None)


class RequestModel(BaseModel):
    model_config = ConfigDict(extra="forbid", allow_inf_nan=False)


class ResponseModel(BaseModel):
    """Declare no defaults on a response: they become optional in the generated types."""

    model_config = ConfigDict(from_attributes=True)


class ErrorSchema(BaseModel):
    code: str
    message: str
    fields: dict[str, str] = Field(default_factory=dict)
