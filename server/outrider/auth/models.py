from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from outrider.database import Base
from outrider.riders.models import Rider


class SignInCode(Base):
    """The latest code of an address. A new request replaces it."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    audience: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    try_count: Mapped[int]


class RiderSession(Base):
    """A signed-in phone. Deleting the row revokes every token issued for it."""

    __tablename__ = "rider_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    rider_id: Mapped[UUID] = mapped_column(ForeignKey("riders.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]

    rider: Mapped[Rider] = relationship(lazy="joined", innerjoin=True)
