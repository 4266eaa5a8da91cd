from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AliasPath, Field, model_validator

from outrider.incidents.models import CallOutcome, IncidentStatus
from outrider.incidents.schemas import IncidentSchema
from outrider.schemas import MULTI_LINE, RequestModel, ResponseModel
from outrider.support.schemas import SupportText

MAX_NOTE_LENGTH = 2000

Note = Annotated[str, Field(max_length=MAX_NOTE_LENGTH), MULTI_LINE]


class ActionRequest(RequestModel):
    note: Note = ""


class NoteRequest(RequestModel):
    note: Annotated[str, Field(min_length=1, max_length=MAX_NOTE_LENGTH), MULTI_LINE]


class CallRequest(ActionRequest):
    n: int = Field(ge=1)
    outcome: CallOutcome
    is_rider_ok: bool = False

    @model_validator(mode="after")
    def check_outcome(self) -> Self:
        if self.is_rider_ok and self.outcome is not CallOutcome.ANSWERED:
            raise ValueError("is_rider_ok requires outcome 'answered'")
        return self


class AnswerRequest(RequestModel):
    answer: SupportText


class QueueItem(ResponseModel):
    id: UUID
    status: IncidentStatus
    revision: int
    attempts: int
    place_label: str | None
    is_covered: bool
    opened_at: datetime
    needs_acknowledgement: bool
    rider_name: str | None = Field(validation_alias=AliasPath("rider", "display_name"))
    operator_name: str | None = Field(default=None, validation_alias=AliasPath("operator", "name"))


class Queue(ResponseModel):
    items: list[QueueItem]


class IncidentDetail(QueueItem, IncidentSchema):
    pass
