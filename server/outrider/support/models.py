from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from outrider.clock import get_utc_now
from outrider.database import Base
from outrider.riders.models import Rider


class SupportMessage(Base):
    __tablename__ = "support_messages"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    rider_id: Mapped[UUID] = mapped_column(ForeignKey("riders.id", ondelete="CASCADE"), index=True)
    subject: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    answer: Mapped[str | None]
    answered_at: Mapped[datetime | None]
    # The operator's email address.
    answered_by: Mapped[str | None]

    rider: Mapped[Rider] = relationship(lazy="joined", innerjoin=True)
