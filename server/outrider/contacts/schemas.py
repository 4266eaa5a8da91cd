from uuid import UUID

from outrider.phone_numbers import PhoneCountry, PhoneNumber
from outrider.schemas import PersonName, RequestModel, ResponseModel, make_omittable_field


class ContactSchema(ResponseModel):
    id: UUID
    name: str
    phone_e164: str
    share_enabled: bool


class ContactList(ResponseModel):
    items: list[ContactSchema]


class ContactCreate(RequestModel):
    name: PersonName
    phone_country: PhoneCountry = None
    phone_e164: PhoneNumber
    share_enabled: bool = True


class ContactUpdate(RequestModel):
    name: PersonName = make_omittable_field()
    phone_country: PhoneCountry = None
    phone_e164: PhoneNumber = make_omittable_field()
    share_enabled: bool = make_omittable_field()
