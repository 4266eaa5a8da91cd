from uuid import UUID

from sqlalchemy import select

from outrider.contacts.models import Contact
from outrider.contacts.schemas import ContactCreate, ContactUpdate
from outrider.database import apply_changes, db
from outrider.errors import ApiError, NotFoundError
from outrider.riders.models import Rider

MAX_CONTACT_COUNT = 5


def list_contacts(rider_id: UUID) -> list[Contact]:
    statement = select(Contact).where(Contact.rider_id == rider_id)
    return list(db.session.scalars(statement.order_by(Contact.created_at, Contact.id)))


def get_contact(rider: Rider, contact_id: UUID) -> Contact:
    contact = db.session.get(Contact, contact_id)
    if contact is None or contact.rider_id != rider.id:
        raise NotFoundError("contact")
    return contact


def create_contact(rider: Rider, data: ContactCreate) -> Contact:
    # The lock on the rider serializes the count and the insert of concurrent requests.
    db.session.execute(select(Rider.id).where(Rider.id == rider.id).with_for_update(key_share=True))
    if len(list_contacts(rider.id)) >= MAX_CONTACT_COUNT:
        message = f"You can have up to {MAX_CONTACT_COUNT} contacts. Remove one to add another."
        raise ApiError(409, "contact_limit", message)
    contact = Contact(rider_id=rider.id, **data.model_dump())
    db.session.add(contact)
    db.session.commit()
    return contact


def update_contact(rider: Rider, contact_id: UUID, changes: ContactUpdate) -> Contact:
    contact = get_contact(rider, contact_id)
    apply_changes(contact, changes)
    db.session.commit()
    return contact


def delete_contact(rider: Rider, contact_id: UUID) -> None:
    db.session.delete(get_contact(rider, contact_id))
    db.session.commit()
