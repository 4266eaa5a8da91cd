"""Each race is forced: its requests queue on the incident's row lock, which is then released."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from dev.processes import wait_until
from outrider.console.models import Operator
from outrider.database import db
from outrider.errors import ApiError
from outrider.incidents import operator_actions, service
from outrider.incidents.escalation import open_overdue_incidents
from outrider.incidents.models import CallOutcome, Incident
from tests.incident_factories import (
    count_blocked_connections,
    create_called_incident,
    create_countdown,
    create_operator,
    create_overdue_countdown,
    list_events,
)


def run_race(app, incident, *actions):
    """Run `actions` in concurrent transactions, granting them the lock in the order given.

    Returns each action's error code, or None.
    """

    def run_action(action):
        with app.app_context():
            try:
                action()
            except ApiError as error:
                return error.code
        return None

    with ThreadPoolExecutor(len(actions)) as executor, db.engine.begin() as lock_holder:
        lock_holder.execute(select(Incident.id).where(Incident.id == incident.id).with_for_update())
        futures = []
        for action in actions:
            futures.append(executor.submit(run_action, action))
            wait_until(
                lambda: count_blocked_connections() == sum(not future.done() for future in futures),
                30,
                "each action to block or finish",
            )
    db.session.refresh(incident)
    return [future.result() for future in futures]


def build_operator_action(function, incident, *arguments):
    operator_id = create_operator().id
    return lambda: function(db.session.get(Operator, operator_id), incident.id, *arguments)


def test_two_operators_log_the_third_call_once(app, rider):
    incident = create_called_incident(rider, 2)
    actions = [
        build_operator_action(operator_actions.log_call, incident, 3, CallOutcome.NO_ANSWER)
        for _ in range(2)
    ]

    assert run_race(app, incident, *actions) == [None, "call_already_logged"]
    assert [call.n for call in incident.calls] == [1, 2, 3]


def test_two_operators_dispatch_once(app, rider):
    incident = create_called_incident(rider, 3)
    actions = [build_operator_action(operator_actions.dispatch_rescue, incident) for _ in range(2)]

    assert run_race(app, incident, *actions) == [None, "illegal_transition"]


def test_cancel_just_before_a_dispatch_wins(app, rider):
    incident = create_called_incident(rider, 3)
    dispatch = build_operator_action(operator_actions.dispatch_rescue, incident)

    errors = run_race(app, incident, lambda: service.cancel_incident(rider, incident.id), dispatch)

    assert errors == [None, "illegal_transition"]
    assert (incident.status, incident.needs_acknowledgement) == ("cancelled_by_rider", True)


def test_cancel_just_after_a_dispatch_becomes_an_update(app, rider):
    incident = create_called_incident(rider, 3)
    dispatch = build_operator_action(operator_actions.dispatch_rescue, incident)

    errors = run_race(app, incident, dispatch, lambda: service.cancel_incident(rider, incident.id))

    assert errors == [None, None]
    assert (incident.status, incident.needs_acknowledgement) == ("rescue_sent", True)


@pytest.mark.parametrize(
    ("create_incident", "expected_events"),
    [
        (create_countdown, ["detected", "cancelled"]),
        (create_overdue_countdown, ["detected", "deadline_passed", "cancelled"]),
    ],
)
def test_deadline_alone_decides_a_cancel_against_the_job(
    app, rider, create_incident, expected_events
):
    incident = create_incident(rider)

    run_race(
        app, incident, lambda: service.cancel_incident(rider, incident.id), open_overdue_incidents
    )
    open_overdue_incidents()

    assert list_events(incident.id) == expected_events


def test_concurrent_jobs_open_each_incident_once(app, rider):
    incidents = [create_overdue_countdown(rider) for _ in range(20)]

    def run_job(_index):
        with app.app_context():
            open_overdue_incidents()

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(run_job, range(4)))

    for incident in incidents:
        assert list_events(incident.id) == ["detected", "deadline_passed"]
