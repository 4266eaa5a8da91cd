import pytest
from sqlalchemy.exc import IntegrityError

from outrider.clock import get_utc_now
from outrider.database import db
from outrider.errors import ApiError
from outrider.incidents.models import CallAttempt, CallOutcome, IncidentEvent
from outrider.incidents.states import SYSTEM, apply_transition
from tests.factories import save_row
from tests.incident_factories import (
    create_called_incident,
    create_console_client,
    create_countdown,
    create_dispatched_incident,
    create_open_incident,
    create_operator,
    post_action,
)


def test_first_call_moves_to_calling_and_the_rider_sees_it(rider, rider_client, console):
    incident = create_open_incident(rider)

    post_action(console, incident, "calls", n=1, outcome="no_answer")

    body = rider_client.get(f"/incidents/{incident.id}").json
    assert (body["status"], body["attempts"]) == ("calling", 1)
    assert [(call["n"], call["outcome"]) for call in body["calls"]] == [(1, "no_answer")]


@pytest.mark.parametrize("call_count", [0, 1, 2])
def test_dispatch_is_locked_before_three_unanswered_calls(rider, console, call_count):
    response = post_action(console, create_called_incident(rider, call_count), "dispatch")

    assert (response.status_code, response.json["code"]) == (409, "dispatch_locked")


def test_dispatch_records_who_dispatched(app, rider):
    incident = create_called_incident(rider, 3)
    console = create_console_client(app, create_operator(name="Inès Weber"))

    response = post_action(console, incident, "dispatch", note="SAMU 06")

    entry = incident.timeline[-1]
    assert response.json["status"] == "rescue_sent"
    assert (entry.event, entry.operator_name, entry.note) == ("dispatched", "Inès Weber", "SAMU 06")


def test_answered_call_that_needs_help_unlocks_dispatch(rider, console):
    incident = create_open_incident(rider)
    post_action(console, incident, "calls", n=1, outcome="answered")

    assert post_action(console, incident, "dispatch").json["status"] == "rescue_sent"


def test_answered_call_with_the_rider_ok_closes(rider, console):
    incident = create_open_incident(rider)

    response = post_action(console, incident, "calls", n=1, outcome="answered", is_rider_ok=True)

    assert (response.json["status"], response.json["attempts"]) == ("closed_ok", 1)
    assert not response.json["needs_acknowledgement"]


def test_unanswered_call_cannot_confirm_that_the_rider_is_ok(rider, console):
    incident = create_open_incident(rider)

    response = post_action(console, incident, "calls", n=1, outcome="no_answer", is_rider_ok=True)

    assert response.status_code == 422


def test_rider_who_calls_back_after_three_calls_can_be_closed(rider, console):
    incident = create_called_incident(rider, 3)

    assert post_action(console, incident, "close").json["status"] == "closed_ok"


def test_repeated_request_does_not_count_as_a_second_call(rider, console):
    incident = create_called_incident(rider, 1)

    response = post_action(console, incident, "calls", n=1, outcome="no_answer")

    assert (response.json["code"], incident.attempts) == ("call_already_logged", 1)


def test_fourth_call_is_refused(rider, console):
    incident = create_called_incident(rider, 3)

    response = post_action(console, incident, "calls", n=4, outcome="no_answer")

    assert (response.status_code, response.json["code"]) == (409, "call_limit")


@pytest.mark.parametrize("n", [3, 4])
def test_database_refuses_a_fourth_call(rider, n):
    incident = create_called_incident(rider, 3)
    call = CallAttempt(incident_id=incident.id, n=n, at=get_utc_now(), outcome=CallOutcome.ANSWERED)
    db.session.expunge_all()

    with pytest.raises(IntegrityError):
        save_row(call)


@pytest.mark.parametrize("action", ["close", "dispatch"])
def test_status_never_changes_after_dispatch(rider, console, action):
    incident = create_dispatched_incident(rider)

    assert post_action(console, incident, action).json["code"] == "illegal_transition"


def test_operator_cannot_act_on_a_countdown(rider, console):
    assert post_action(console, create_countdown(rider), "close").status_code == 404


def test_transition_reloads_a_stale_row(app, rider):
    incident = create_open_incident(rider)
    with db.engine.begin() as other_connection:
        other_connection.exec_driver_sql("UPDATE incidents SET status = 'cancelled_by_rider'")
    assert incident.status == "open"

    with pytest.raises(ApiError, match="already been resolved"):
        apply_transition(incident, IncidentEvent.CLOSED, SYSTEM)


def test_other_operators_see_who_took_an_incident(app, rider, console):
    incident = create_open_incident(rider)

    post_action(create_console_client(app, create_operator(name="Inès Weber")), incident, "take")

    assert console.get("/console/api/queue").json["items"][0]["operator_name"] == "Inès Weber"


def test_logging_a_call_takes_the_incident(rider, console):
    response = post_action(console, create_open_incident(rider), "calls", n=1, outcome="no_answer")

    assert response.json["operator_name"] == "Samir Okafor"


def test_owner_can_release_an_incident(rider, console):
    incident = create_open_incident(rider)
    post_action(console, incident, "take")

    assert post_action(console, incident, "release").json["operator_name"] is None


def test_other_operator_cannot_release_an_incident(rider, console):
    incident = create_called_incident(rider, 1)

    assert post_action(console, incident, "release").json["operator_name"] is not None


@pytest.mark.parametrize("note", ["", "  ", "a\x00b", "\ud800", "a" * 2001])
def test_invalid_note_is_refused(rider, console, note):
    response = post_action(console, create_open_incident(rider), "notes", note=note)

    assert response.status_code == 422
