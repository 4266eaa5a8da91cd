import enum
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from outrider.incidents.models import IncidentStatus
from outrider.schemas import SINGLE_LINE, RequestModel, ResponseModel
from outrider.sharing.models import ShareMessageKind, ShareMessageStatus

SHARE_TOKEN_PATTERN = r"^[A-Za-z0-9]{32}$"

ShareToken = Annotated[str, Field(pattern=SHARE_TOKEN_PATTERN)]


class ShareMessageUpdate(RequestModel):
    contact_id: UUID
    kind: ShareMessageKind
    status: ShareMessageStatus
    provider_id: Annotated[str, Field(max_length=100), SINGLE_LINE] | None = None


class ShareMessageSchema(ResponseModel):
    id: UUID
    trip_id: UUID
    contact_id: UUID
    kind: ShareMessageKind
    status: ShareMessageStatus
    provider_id: str | None


class ShareStatus(enum.StrEnum):
    RIDING = "riding"
    NO_SIGNAL = "no_signal"
    INCIDENT = "incident"
    ARRIVED = "arrived"
    ENDED = "ended"
    UNAVAILABLE = "unavailable"


class SharedPosition(ResponseModel):
    lat: float
    lon: float
    accuracy_m: float


class SharedIncident(ResponseModel):
    status: IncidentStatus
    lat: float
    lon: float
    place_label: str | None
    is_covered: bool
    attempts: int


class ShareState(ResponseModel):
    """All that a contact can see. A field that the status does not allow is null."""

    status: ShareStatus
    rider_name: str | None = None
    started_at: datetime | None = None
    ended_at: datetime | None = None
    distance_m: int | None = None
    position: SharedPosition | None = None
    trail: str | None = None
    last_update_age_s: float | None = None
    incident: SharedIncident | None = None
