"""An incident, its call attempts and its timeline."""

import enum
import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from outrider.console.models import Operator
from outrider.database import Base
from outrider.riders.models import Rider

MAX_CALL_ATTEMPTS = 3


class IncidentStatus(enum.StrEnum):
    COUNTDOWN = "countdown"
    OPEN = "open"
    CALLING = "calling"
    RESCUE_SENT = "rescue_sent"
    CANCELLED_BY_RIDER = "cancelled_by_rider"
    CANCELLED_MOVEMENT = "cancelled_movement"
    CLOSED_OK = "closed_ok"


UNRESOLVED_STATUSES = (IncidentStatus.COUNTDOWN, IncidentStatus.OPEN, IncidentStatus.CALLING)
# The unresolved statuses that operators see.
ESCALATED_STATUSES = (IncidentStatus.OPEN, IncidentStatus.CALLING)


class CallOutcome(enum.StrEnum):
    ANSWERED = "answered"
    NO_ANSWER = "no_answer"


class IncidentEvent(enum.StrEnum):
    DETECTED = "detected"
    DEADLINE_PASSED = "deadline_passed"
    ESCALATED = "escalated"
    CANCELLED = "cancelled"
    MOVED = "moved"
    CALL_UNANSWERED = "call_unanswered"
    CALL_ANSWERED = "call_answered"
    DISPATCHED = "dispatched"
    CLOSED = "closed"
    TAKEN = "taken"
    RELEASED = "released"
    ACKNOWLEDGED = "acknowledged"
    NOTE_ADDED = "note_added"
    REMINDER_SENT = "reminder_sent"


class ActorRole(enum.StrEnum):
    RIDER = "rider"
    OPERATOR = "operator"
    SYSTEM = "system"


class CallAttempt(Base):
    __tablename__ = "call_attempts"
    __table_args__ = (CheckConstraint(f"n BETWEEN 1 AND {MAX_CALL_ATTEMPTS}", name="n_range"),)

    incident_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("incidents.id", ondelete="CASCADE"), primary_key=True
    )
    n: Mapped[int] = mapped_column(primary_key=True)
    at: Mapped[datetime]
    outcome: Mapped[CallOutcome]


class TimelineEntry(Base):
    __tablename__ = "incident_timeline_entries"

    id: Mapped[int] = mapped_column(primary_key=True)
    incident_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("incidents.id", ondelete="CASCADE"), index=True
    )
    at: Mapped[datetime]
    event: Mapped[IncidentEvent]
    # The incident's status after the event.
    status: Mapped[IncidentStatus]
    actor_role: Mapped[ActorRole]
    # A copy, so that the record outlives the operator's account.
    operator_name: Mapped[str | None]
    note: Mapped[str | None]


class Incident(Base):
    __tablename__ = "incidents"
    __table_args__ = (
        CheckConstraint(f"attempts BETWEEN 0 AND {MAX_CALL_ATTEMPTS}", name="attempts_range"),
        Index("ix_incidents_status_deadline_at", "status", "deadline_at"),
        Index(
            "ix_incidents_unacknowledged",
            "opened_at",
            postgresql_where=text("needs_acknowledgement"),
        ),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    rider_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("riders.id", ondelete="CASCADE"), index=True
    )
    # No foreign key: an unsynced or deleted trip must not refuse an incident. The value is the
    # phone's claim, so every join to trips also matches rider_id.
    trip_id: Mapped[uuid.UUID] = mapped_column(index=True)

    lat: Mapped[float]
    lon: Mapped[float]
    accuracy_m: Mapped[float]
    peak_g: Mapped[float]
    place_label: Mapped[str | None]
    is_covered: Mapped[bool]

    status: Mapped[IncidentStatus]
    attempts: Mapped[int]
    revision: Mapped[int]
    detected_at: Mapped[datetime] = mapped_column(index=True)
    deadline_at: Mapped[datetime]
    # Null for a false alarm that ended in its countdown. Operators never see such an incident.
    opened_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None] = mapped_column(index=True)

    operator_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("operators.id", ondelete="SET NULL")
    )
    needs_acknowledgement: Mapped[bool]
    reminder_due_at: Mapped[datetime | None]

    last_signal_at: Mapped[datetime]
    # The newest position report. report_phone_time is on the phone's clock and only orders reports.
    report_received_at: Mapped[datetime | None]
    report_phone_time: Mapped[datetime | None]
    report_lat: Mapped[float | None]
    report_lon: Mapped[float | None]
    report_accuracy_m: Mapped[float | None]

    rider: Mapped[Rider] = relationship()
    operator: Mapped[Operator | None] = relationship()
    calls: Mapped[list[CallAttempt]] = relationship(order_by=CallAttempt.n, passive_deletes=True)
    timeline: Mapped[list[TimelineEntry]] = relationship(
        order_by=TimelineEntry.id, passive_deletes=True
    )

    def has_event(self, event: IncidentEvent) -> bool:
        return any(entry.event == event for entry in self.timeline)
