import enum
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from outrider.clock import get_utc_now
from outrider.database import Base


class BloodType(enum.StrEnum):
    A_POSITIVE = "A+"
    A_NEGATIVE = "A-"
    B_POSITIVE = "B+"
    B_NEGATIVE = "B-"
    AB_POSITIVE = "AB+"
    AB_NEGATIVE = "AB-"
    O_POSITIVE = "O+"
    O_NEGATIVE = "O-"


class Rider(Base):
    __tablename__ = "riders"
    __table_args__ = (
        CheckConstraint("char_length(medical_notes) <= 300", name="medical_notes_length"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    phone_e164: Mapped[str | None]
    blood_type: Mapped[BloodType | None]
    medical_notes: Mapped[str | None]
    share_default: Mapped[bool] = mapped_column(default=True)
    bend_alerts: Mapped[bool] = mapped_column(default=True)
    audio_alerts: Mapped[bool] = mapped_column(default=True)
    consent_community: Mapped[bool] = mapped_column(default=False)
    consent_medical: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    @property
    def public_name(self) -> str:
        """The name that contacts and other riders see."""
        return self.display_name or "A rider"
