from uuid import UUID

from sqlalchemy import func, select

from outrider.clock import get_utc_now
from outrider.database import db
from outrider.errors import ApiError, NotFoundError
from outrider.mail import send_mail
from outrider.pagination import Page, PageQuery, fetch_page
from outrider.riders.models import Rider
from outrider.support.models import SupportMessage
from outrider.support.schemas import SupportMessageCreate


def create_message(rider: Rider, data: SupportMessageCreate) -> SupportMessage:
    message = SupportMessage(rider_id=rider.id, subject=data.subject, body=data.body)
    db.session.add(message)
    db.session.commit()
    return message


def list_messages(query: PageQuery, *, is_answered: bool) -> Page[SupportMessage]:
    statement = select(SupportMessage).where(SupportMessage.answered_at.is_not(None) == is_answered)
    return fetch_page(statement, SupportMessage.created_at, SupportMessage.id, query)


def count_unanswered_messages() -> int:
    statement = select(func.count()).where(SupportMessage.answered_at.is_(None))
    return db.session.execute(statement).scalar_one()


def get_message(message_id: UUID) -> SupportMessage:
    message = db.session.get(SupportMessage, message_id)
    if message is None:
        raise NotFoundError("message")
    return message


def answer_message(message_id: UUID, answer: str, operator_email: str) -> SupportMessage:
    """Email `answer` to the rider. When SMTP fails, raises ApiError 503 and stores nothing."""
    message = db.session.get(
        SupportMessage, message_id, with_for_update={"of": SupportMessage}, populate_existing=True
    )
    if message is None:
        raise NotFoundError("message")
    if message.answered_at is not None:
        raise ApiError(409, "already_answered", "This message has already been answered.")
    quoted_body = "\n".join(f"> {line}" for line in message.body.splitlines())
    send_mail(
        [message.rider.email],
        subject=f"Re: {message.subject}",
        text=f"{answer}\n\nOutrider support\n\nYou wrote:\n{quoted_body}\n",
    )
    message.answer = answer
    message.answered_at = get_utc_now()
    message.answered_by = operator_email
    db.session.commit()
    return message
