"""The rider's view of an incident.

A measurement outside its range is clamped, never refused: a sensor fault must not block a rescue.
"""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator

from outrider.incidents.models import CallOutcome, IncidentStatus
from outrider.schemas import Latitude, Longitude, RequestModel, ResponseModel, Timestamp

UNKNOWN_ACCURACY_M = 10_000.0
MAX_ELAPSED_S = 30 * 24 * 3600.0
MAX_PEAK_G = 1_000.0


def _replace_null(value: object) -> object:
    """JSON.stringify writes NaN and Infinity as null."""
    return 0 if value is None else value


def _clamp_accuracy(accuracy_m: float) -> float:
    """Android reports an unknown accuracy as 0, and iOS as a negative number."""
    return min(accuracy_m, UNKNOWN_ACCURACY_M) if accuracy_m > 0 else UNKNOWN_ACCURACY_M


Measurement = Annotated[float, BeforeValidator(_replace_null, json_schema_input_type=float | None)]
AccuracyM = Annotated[Measurement, AfterValidator(_clamp_accuracy)]
ElapsedS = Annotated[Measurement, AfterValidator(lambda value: min(max(value, 0), MAX_ELAPSED_S))]
PeakG = Annotated[Measurement, AfterValidator(lambda value: min(max(value, 0), MAX_PEAK_G))]


class IncidentCreate(RequestModel):
    trip_id: UUID
    lat: Latitude
    lon: Longitude
    accuracy_m: AccuracyM
    peak_g: PeakG
    elapsed_s: ElapsedS
    is_cancelled: bool = False


class IncidentPosition(RequestModel):
    t: Timestamp
    lat: Latitude
    lon: Longitude
    accuracy_m: AccuracyM
    is_riding: bool


class CallAttemptSchema(ResponseModel):
    n: int
    at: datetime
    outcome: CallOutcome


class IncidentSchema(ResponseModel):
    id: UUID
    trip_id: UUID
    status: IncidentStatus
    lat: float
    lon: float
    accuracy_m: float
    place_label: str | None
    is_covered: bool
    detected_at: datetime
    peak_g: float
    attempts: int
    calls: list[CallAttemptSchema]
    revision: int
