"""The email that tells every operator about unattended incidents."""

import logging
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update

from outrider.clock import get_utc_now
from outrider.config import get_settings
from outrider.console.models import Operator
from outrider.database import db
from outrider.incidents.models import ESCALATED_STATUSES, Incident, IncidentEvent
from outrider.incidents.states import SYSTEM, lock_incident, record_event
from outrider.mail import send_mail

RETRY_DELAY = timedelta(seconds=30)
REPEAT_INTERVAL = timedelta(minutes=5)

logger = logging.getLogger(__name__)


def send_unattended_reminders() -> None:
    """Send one email for all due incidents, at least once, with no row locked during SMTP.

    Moving reminder_due_at first acts as a lease: a concurrent run skips these incidents, and a
    run that fails or is killed is repeated after RETRY_DELAY.
    """
    now = get_utc_now()
    retry_at = now + RETRY_DELAY
    incident_ids = db.session.scalars(
        update(Incident)
        .where(Incident.status.in_(ESCALATED_STATUSES), Incident.reminder_due_at <= now)
        .values(reminder_due_at=retry_at)
        .returning(Incident.id)
    ).all()
    recipients = list(db.session.scalars(select(Operator.email))) if incident_ids else []
    db.session.commit()
    if not incident_ids:
        return
    if not recipients:
        logger.error("%d incidents are unattended and no operator exists", len(incident_ids))
        return

    send_mail(recipients, *_compose_reminder(incident_ids))
    for incident_id in incident_ids:
        _record_reminder(incident_id, retry_at)


def _compose_reminder(incident_ids: Sequence[UUID]) -> tuple[str, str]:
    """Return the subject and the text, which hold links and no personal data."""
    count = len(incident_ids)
    summary = "A crash incident is" if count == 1 else f"{count} crash incidents are"
    console_url = f"{get_settings().public_url}/console"
    links = "\n".join(f"{console_url}/incidents/{incident_id}" for incident_id in incident_ids)
    return (
        f"Urgent: {summary.lower()} unattended",
        f"{summary} waiting at the Outrider response desk, and nobody is working on "
        f"{'it' if count == 1 else 'them'}.\n\nOpen the console now:\n{links}\n",
    )


def _record_reminder(incident_id: UUID, retry_at: datetime) -> None:
    incident = lock_incident(incident_id)
    if incident is not None:
        # An operator may have acted, and moved reminder_due_at, while the email was being sent.
        if incident.reminder_due_at == retry_at:
            incident.reminder_due_at = get_utc_now() + REPEAT_INTERVAL
        record_event(incident, IncidentEvent.REMINDER_SENT, SYSTEM)
    db.session.commit()
