from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from outrider.clock import get_utc_now
from outrider.database import Base


class Contact(Base):
    __tablename__ = "contacts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    rider_id: Mapped[UUID] = mapped_column(ForeignKey("riders.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    phone_e164: Mapped[str]
    share_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
