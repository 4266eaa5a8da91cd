"""Who may connect, and who receives what."""

from uuid import uuid4

import pytest
from socketio.exceptions import ConnectionError as RefusedConnectionError

from dev.processes import wait_until
from outrider.auth.sessions import decode_session_id, revoke_session
from outrider.console.operators import remove_operator
from outrider.console.sessions import list_operator_session_ids
from outrider.database import db
from outrider.incidents import operator_actions, service
from outrider.incidents.schemas import IncidentPosition
from outrider.live.publishing import publish_event
from outrider.live.rooms import get_operator_session_room, get_rider_session_room, get_share_room
from tests.factories import (
    build_northbound_line,
    build_points,
    create_rider,
    create_share_token,
    create_token,
    create_trip,
)
from tests.incident_factories import (
    build_incident_body,
    build_report_body,
    create_console_client,
    create_countdown,
    create_open_incident,
    create_operator,
)


@pytest.fixture
def operator(app):
    return create_operator()


@pytest.fixture
def cookie_header(app, operator):
    cookie = create_console_client(app, operator).get_cookie("outrider_console")
    return {"Cookie": f"{cookie.key}={cookie.value}"}


@pytest.fixture
def shared_trip(rider):
    return create_trip(rider, share_token=create_share_token())


def assert_nothing_received(client, room):
    """Events arrive in order, so a marker that arrives alone proves that none came before it."""
    publish_event("marker", {}, room)
    client.wait_for_event("marker")
    assert client.events == [("marker", {})]


@pytest.mark.parametrize(
    "auth", [None, {"token": "x"}, {"token": None}, {"share_token": "a" * 32}, {"share_token": []}]
)
def test_connection_without_a_valid_credential_is_refused(connect, auth):
    with pytest.raises(RefusedConnectionError):
        connect(auth)


@pytest.mark.parametrize("origin", ["https://other.example.com", "http://localhost:8081"])
def test_operator_cookie_is_refused_from_another_origin(connect, cookie_header, origin):
    with pytest.raises(RefusedConnectionError):
        connect(headers=cookie_header, origin=origin)


def test_rider_connects_from_an_extra_origin(connect, rider):
    phone = connect({"token": create_token(rider)}, origin="http://localhost:8081")

    assert phone.emit("incident:create", build_incident_body(id=str(uuid4())))["status"] == 200


def test_rider_receives_status_changes_without_the_operators_note(connect, rider, operator):
    incident = create_open_incident(rider)
    phone = connect({"token": create_token(rider)})

    operator_actions.close_incident(operator, incident.id, "Private note")

    wait_until(lambda: "closed_ok" in str(phone.events), 15, "the status change")
    assert "Private note" not in str(phone.events)


def test_operator_receives_the_three_incident_events(connect, rider, operator, cookie_header):
    console = connect(headers=cookie_header)

    incident = create_open_incident(rider)
    operator_actions.take_incident(operator, incident.id)
    service.report_position(rider, incident.id, IncidentPosition(**build_report_body()))

    for event in ("incident:create", "incident:update", "incident:position"):
        assert console.wait_for_event(event)["id"] == str(incident.id)


def test_operator_receives_nothing_of_a_countdown(connect, rider, cookie_header):
    console = connect(headers=cookie_header)

    service.cancel_incident(rider, create_countdown(rider).id)

    assert_nothing_received(console, get_operator_session_room(*list_operator_session_ids()))


def test_contact_receives_positions_without_timestamps(connect, rider, shared_trip):
    contact = connect({"share_token": shared_trip.share_token})
    payload = {"trip_id": str(shared_trip.id), "points": build_points(build_northbound_line(2))}

    connect({"token": create_token(rider)}).emit("trip:position", payload)

    assert contact.wait_for_event("trip:position").keys() == {"lat", "lon", "accuracy_m"}


def test_contact_receives_only_the_status_of_an_incident(connect, rider, shared_trip):
    contact = connect({"share_token": shared_trip.share_token})

    create_open_incident(rider, trip_id=shared_trip.id)

    assert contact.wait_for_event("incident:update") == {"status": "incident"}


def test_contact_cannot_emit(connect, shared_trip):
    contact = connect({"share_token": shared_trip.share_token})

    assert contact.emit("incident:create", build_incident_body(id=str(uuid4())))["status"] == 401


def test_other_rider_receives_nothing(connect, rider):
    token = create_token(create_rider())
    other_phone = connect({"token": token})

    create_open_incident(rider)

    assert_nothing_received(other_phone, get_rider_session_room(decode_session_id(token)))


def test_contact_receives_nothing_of_a_stranger_who_claims_the_trip(connect, shared_trip):
    contact = connect({"share_token": shared_trip.share_token})

    create_open_incident(create_rider(), trip_id=shared_trip.id)

    assert_nothing_received(contact, get_share_room(shared_trip.share_token))


def test_revoked_session_stops_receiving(connect, rider):
    token = create_token(rider)
    phone = connect({"token": token})
    revoke_session(token)

    create_open_incident(rider)

    assert_nothing_received(phone, get_rider_session_room(decode_session_id(token)))


def test_revoked_session_cannot_emit(connect, rider):
    token = create_token(rider)
    phone = connect({"token": token})
    revoke_session(token)

    assert phone.emit("incident:create", build_incident_body(id=str(uuid4())))["status"] == 401


def test_revoked_session_cannot_upload_points(connect, rider, shared_trip):
    token = create_token(rider)
    phone = connect({"token": token})
    revoke_session(token)

    ack = phone.emit("trip:position", {"trip_id": str(shared_trip.id), "points": []})

    assert ack["status"] == 401


def test_revoked_link_stops_receiving(connect, rider, shared_trip):
    share_token = shared_trip.share_token
    contact = connect({"share_token": share_token})
    shared_trip.share_token = None
    db.session.commit()

    create_open_incident(rider, trip_id=shared_trip.id)

    assert_nothing_received(contact, get_share_room(share_token))


def test_removed_operator_stops_receiving(connect, rider, operator, cookie_header):
    console = connect(headers=cookie_header)
    room = get_operator_session_room(*list_operator_session_ids())
    remove_operator(operator)

    create_open_incident(rider)

    assert_nothing_received(console, room)
