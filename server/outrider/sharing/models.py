import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from outrider.clock import get_utc_now
from outrider.database import Base


class ShareMessageKind(enum.StrEnum):
    START = "start"
    END = "end"


class ShareMessageStatus(enum.StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class ShareMessage(Base):
    """The record of a text message that the rider's phone sends to a contact."""

    __tablename__ = "share_messages"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    trip_id: Mapped[UUID] = mapped_column(ForeignKey("trips.id", ondelete="CASCADE"), index=True)
    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[ShareMessageKind]
    status: Mapped[ShareMessageStatus]
    # The identifier that the phone's SMS service gave the message, if it gives one.
    provider_id: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
