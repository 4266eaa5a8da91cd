from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from outrider.phone_numbers import PhoneCountry, PhoneNumber
from outrider.riders.models import BloodType
from outrider.schemas import (
    MULTI_LINE,
    PersonName,
    RequestModel,
    ResponseModel,
    make_omittable_field,
)

MedicalNotes = Annotated[str, Field(max_length=300), MULTI_LINE]


class RiderSchema(ResponseModel):
    id: UUID
    email: str
    display_name: str | None
    phone_e164: str | None
    blood_type: BloodType | None
    medical_notes: str | None
    share_default: bool
    bend_alerts: bool
    audio_alerts: bool
    consent_community: bool
    consent_medical: bool
    created_at: datetime


class RiderUpdate(RequestModel):
    display_name: PersonName = make_omittable_field()
    phone_country: PhoneCountry = None
    phone_e164: PhoneNumber = make_omittable_field()
    blood_type: BloodType | None = None
    medical_notes: MedicalNotes | None = None
    share_default: bool = make_omittable_field()
    bend_alerts: bool = make_omittable_field()
    audio_alerts: bool = make_omittable_field()
    consent_community: bool = make_omittable_field()
    consent_medical: bool = make_omittable_field()

    @field_validator("medical_notes")
    @classmethod
    def convert_empty_to_none(cls, value: str | None) -> str | None:
        return value or None
