"""Random sequences of events, compared with an independent model of the state table."""

from itertools import pairwise

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test

from outrider.database import db
from outrider.errors import ApiError
from outrider.incidents import operator_actions, service
from outrider.incidents.escalation import open_overdue_incidents
from outrider.incidents.models import CallOutcome
from outrider.incidents.schemas import IncidentCreate, IncidentPosition
from tests.incident_factories import (
    build_incident_body,
    build_report_body,
    create_countdown,
    create_operator,
    move_time_back,
)

CANCELLED_STATUSES = {"cancelled_by_rider", "cancelled_movement"}
LEGAL_SUCCESSORS = {
    "countdown": {"open", *CANCELLED_STATUSES},
    "open": {"calling", "closed_ok", *CANCELLED_STATUSES},
    "calling": {"rescue_sent", "closed_ok", *CANCELLED_STATUSES},
}
# Uniform choices would end almost every sequence with an early cancellation.
RARELY = st.sampled_from([False] * 7 + [True])


def is_accepted(function, *arguments, **options):
    try:
        function(*arguments, **options)
    except ApiError:
        db.session.rollback()
        return False
    return True


class IncidentMachine(RuleBasedStateMachine):
    def __init__(self, rider, operator, final_statuses):
        super().__init__()
        self.rider, self.operator, self.final_statuses = rider, operator, final_statuses
        self.incident = create_countdown(rider)
        self.status = "countdown"
        self.outcomes = []

    def expect_transition(self, allowed_statuses, next_status):
        is_allowed = self.status in allowed_statuses
        if is_allowed:
            self.status = next_status
        return is_allowed

    @rule()
    def pass_deadline(self):
        move_time_back(self.incident, "deadline_at", seconds=61)
        open_overdue_incidents()
        self.expect_transition({"countdown"}, "open")

    @rule()
    def escalate(self):
        service.escalate_incident(self.rider, self.incident.id)
        self.expect_transition({"countdown"}, "open")

    @rule(is_cancelled=RARELY)
    def retry_create(self, is_cancelled):
        request = IncidentCreate.model_validate(build_incident_body(is_cancelled=is_cancelled))
        service.create_incident(self.rider, self.incident.id, request)
        if is_cancelled:
            self.expect_transition(LEGAL_SUCCESSORS, "cancelled_by_rider")

    @rule(is_sent=RARELY)
    def cancel(self, is_sent):
        if is_sent:
            service.cancel_incident(self.rider, self.incident.id)
            self.expect_transition(LEGAL_SUCCESSORS, "cancelled_by_rider")

    @rule(is_far=st.booleans(), is_accurate=RARELY, is_riding=RARELY)
    def report_position(self, is_far, is_accurate, is_riding):
        body = build_report_body(
            distance_m=80 if is_far else 10,
            accuracy_m=5 if is_accurate else 40,
            is_riding=is_riding,
        )
        service.report_position(self.rider, self.incident.id, IncidentPosition.model_validate(body))
        if is_riding or (is_far and is_accurate):
            self.expect_transition(LEGAL_SUCCESSORS, "cancelled_movement")

    @rule(outcomes=st.lists(st.sampled_from(CallOutcome), min_size=1, max_size=4))
    def log_calls(self, outcomes):
        for outcome in outcomes:
            n = len(self.outcomes) + 1
            is_expected = n <= 3 and self.expect_transition({"open", "calling"}, "calling")
            arguments = (self.operator, self.incident.id, n, outcome)
            assert is_accepted(operator_actions.log_call, *arguments) == is_expected
            if is_expected:
                self.outcomes.append(outcome)

    @rule()
    def dispatch(self):
        is_unlocked = len(self.outcomes) == 3 or CallOutcome.ANSWERED in self.outcomes
        is_expected = is_unlocked and self.expect_transition({"calling"}, "rescue_sent")
        arguments = (self.operator, self.incident.id)
        assert is_accepted(operator_actions.dispatch_rescue, *arguments) == is_expected

    @rule()
    def close(self):
        is_expected = self.expect_transition({"open", "calling"}, "closed_ok")
        arguments = (self.operator, self.incident.id)
        assert is_accepted(operator_actions.close_incident, *arguments) == is_expected

    @rule(function=st.sampled_from(["take_incident", "release_incident", "acknowledge_incident"]))
    def change_ownership(self, function):
        is_accepted(getattr(operator_actions, function), self.operator, self.incident.id)

    @invariant()
    def check_stored_state(self):
        db.session.refresh(self.incident)
        assert self.incident.status == self.status
        assert [call.outcome for call in self.incident.calls] == self.outcomes
        assert self.incident.attempts == len(self.outcomes)

    @invariant()
    def check_timeline(self):
        db.session.refresh(self.incident)
        statuses = [entry.status for entry in self.incident.timeline]
        assert statuses[-1] == self.status
        assert self.incident.revision == len(statuses)
        for previous, current in pairwise(statuses):
            assert current == previous or current in LEGAL_SUCCESSORS.get(previous, ())

    def teardown(self):
        self.final_statuses.add(self.status)


def test_no_sequence_of_events_makes_an_illegal_transition(rider):
    operator = create_operator()
    final_statuses = set()

    run_state_machine_as_test(
        lambda: IncidentMachine(rider, operator, final_statuses),
        settings=settings(max_examples=60, stateful_step_count=15),
    )

    assert final_statuses >= {"rescue_sent", "closed_ok", *CANCELLED_STATUSES}
