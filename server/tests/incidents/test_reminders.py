import pytest

from dev.processes import find_free_port
from outrider.errors import ApiError
from outrider.incidents import reminders
from outrider.incidents.reminders import send_unattended_reminders
from tests.incident_factories import (
    create_open_incident,
    create_operator,
    list_events,
    move_time_back,
    post_action,
)


@pytest.fixture
def unattended_incident(rider, console):
    incident = create_open_incident(rider)
    move_time_back(incident, "reminder_due_at", seconds=60)
    return incident


def test_no_email_before_sixty_seconds(rider, console, mail_sink):
    move_time_back(create_open_incident(rider), "reminder_due_at", seconds=50)

    send_unattended_reminders()

    assert not mail_sink.messages


def test_every_operator_gets_one_link_without_personal_data(unattended_incident, mail_sink):
    create_operator()

    send_unattended_reminders()
    send_unattended_reminders()

    assert len({message.to for message in mail_sink.messages}) == len(mail_sink.messages) == 2
    assert f"/console/incidents/{unattended_incident.id}" in mail_sink.messages[0].text
    assert unattended_incident.rider.display_name not in mail_sink.messages[0].text
    assert list_events(unattended_incident.id)[-1] == "reminder_sent"


def test_email_repeats_after_five_minutes(unattended_incident, mail_sink):
    send_unattended_reminders()
    move_time_back(unattended_incident, "reminder_due_at", minutes=5)

    send_unattended_reminders()

    assert len(mail_sink.messages) == 2


def test_taking_the_incident_prevents_the_email(unattended_incident, console, mail_sink):
    post_action(console, unattended_incident, "take")

    send_unattended_reminders()

    assert not mail_sink.messages


def test_incident_that_its_operator_abandons_is_emailed(unattended_incident, console, mail_sink):
    post_action(console, unattended_incident, "take")
    move_time_back(unattended_incident, "reminder_due_at", minutes=5)

    send_unattended_reminders()

    assert len(mail_sink.messages) == 1


def test_failed_email_is_retried(unattended_incident, settings, mail_sink, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(settings, "mail_port", find_free_port())
        with pytest.raises(ApiError):
            send_unattended_reminders()
    move_time_back(unattended_incident, "reminder_due_at", seconds=30)

    send_unattended_reminders()

    assert len(mail_sink.messages) == 1


def test_operator_can_act_while_the_email_is_being_sent(unattended_incident, console, monkeypatch):
    def close_during_smtp(*_arguments):
        post_action(console, unattended_incident, "close")

    monkeypatch.setattr(reminders, "send_mail", close_during_smtp)

    send_unattended_reminders()

    assert (unattended_incident.status, unattended_incident.reminder_due_at) == ("closed_ok", None)
