from datetime import datetime
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BeforeValidator, Field
from pydantic_core import PydanticCustomError

from outrider.schemas import SINGLE_LINE, RequestModel, ResponseModel


def normalize_email(value: str) -> str:
    """Return the address in lower case, with its domain in ASCII form. Raises ValueError."""
    try:
        address = validate_email(value.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        raise PydanticCustomError("invalid_email", "Enter a valid email address.") from None
    return f"{address.local_part}@{address.ascii_domain}".lower()


def remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


Email = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    SINGLE_LINE,
    AfterValidator(normalize_email),
]
Code = Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_whitespace)]


class CodeRequest(RequestModel):
    email: Email


class CodeVerification(RequestModel):
    email: Email
    code: Code


class SessionSchema(ResponseModel):
    token: str
    expires_at: datetime
