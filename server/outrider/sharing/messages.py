"""Records of the text messages that carry a trip's link."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from outrider.contacts.service import get_contact
from outrider.database import db
from outrider.errors import NotFoundError
from outrider.riders.models import Rider
from outrider.sharing.models import ShareMessage, ShareMessageStatus
from outrider.sharing.schemas import ShareMessageUpdate
from outrider.trips.models import Trip


def save_share_message(
    rider: Rider, trip: Trip, message_id: UUID, data: ShareMessageUpdate
) -> ShareMessage:
    """Create the record or update its status. `sent` is final, so a late retry cannot undo it."""
    get_contact(rider, data.contact_id)
    db.session.execute(
        insert(ShareMessage)
        .values(id=message_id, trip_id=trip.id, **data.model_dump())
        .on_conflict_do_update(
            index_elements=["id"],
            set_={"status": data.status, "provider_id": data.provider_id},
            where=(ShareMessage.trip_id == trip.id)
            & (ShareMessage.status != ShareMessageStatus.SENT),
        )
    )
    message = db.session.get_one(ShareMessage, message_id, populate_existing=True)
    if message.trip_id != trip.id:
        raise NotFoundError("message")
    db.session.commit()
    return message


def list_share_messages(trip_id: UUID) -> list[ShareMessage]:
    statement = select(ShareMessage).where(ShareMessage.trip_id == trip_id)
    return list(db.session.scalars(statement.order_by(ShareMessage.created_at)))
