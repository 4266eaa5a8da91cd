from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from outrider.schemas import MULTI_LINE, SINGLE_LINE, RequestModel, ResponseModel

SupportText = Annotated[str, Field(min_length=1, max_length=4000), MULTI_LINE]


class SupportMessageCreate(RequestModel):
    subject: Annotated[str, Field(min_length=1, max_length=120), SINGLE_LINE]
    body: SupportText


class SupportMessageSchema(ResponseModel):
    id: UUID
    subject: str
    body: str
    created_at: datetime
    answer: str | None
    answered_at: datetime | None
