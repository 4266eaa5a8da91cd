import pytest

from dev.processes import find_free_port
from outrider.database import db
from outrider.errors import ApiError
from outrider.pagination import PageQuery
from outrider.support import service
from tests.factories import create_support_message

OPERATOR_EMAIL = "operator@example.com"


def list_subjects(is_answered):
    page = service.list_messages(PageQuery(), is_answered=is_answered)
    return [message.subject for message in page.items]


def test_message_reaches_the_inbox(rider_client):
    response = rider_client.post("/support-messages", json={"subject": "Écouteur", "body": "?"})

    assert response.status_code == 201
    assert list_subjects(is_answered=False) == ["Écouteur"]


@pytest.mark.parametrize(
    "change", [{"subject": " "}, {"subject": "x" * 121}, {"body": ""}, {"body": "x" * 4001}]
)
def test_text_outside_its_limits_is_refused(rider_client, change):
    response = rider_client.post("/support-messages", json={"subject": "a", "body": "b"} | change)

    assert response.json["fields"].keys() == change.keys()


def test_answer_is_emailed_to_the_rider(rider, mail_sink):
    message = create_support_message(rider, subject="李雷 " * 30 + "?", body="Too quiet")

    service.answer_message(message.id, "Turn it up, Zoë.", OPERATOR_EMAIL)

    (mail,) = mail_sink.messages
    assert (mail.to, mail.subject) == (rider.email, f"Re: {message.subject}")
    assert "Turn it up, Zoë." in mail.text
    assert "> Too quiet" in mail.text


def test_answered_message_moves_to_the_answered_list(rider):
    message = create_support_message(rider, subject="First")
    create_support_message(rider, subject="Second")

    service.answer_message(message.id, "Done.", OPERATOR_EMAIL)

    assert (list_subjects(is_answered=True), list_subjects(is_answered=False)) == (
        ["First"],
        ["Second"],
    )


def test_message_is_answered_once(rider, mail_sink):
    message = create_support_message(rider)
    service.answer_message(message.id, "Done.", OPERATOR_EMAIL)

    with pytest.raises(ApiError, match="already been answered"):
        service.answer_message(message.id, "Done again.", OPERATOR_EMAIL)
    assert len(mail_sink.messages) == 1


def test_message_stays_unanswered_when_smtp_is_down(rider, settings, monkeypatch):
    message = create_support_message(rider)
    monkeypatch.setattr(settings, "mail_port", find_free_port())

    with pytest.raises(ApiError, match="Try again"):
        service.answer_message(message.id, "Done.", OPERATOR_EMAIL)
    db.session.commit()

    assert service.count_unanswered_messages() == 1
