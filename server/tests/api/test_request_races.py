"""Each request blocks on a row that another transaction changes, and then commits."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import delete, insert, update

from dev.processes import wait_until
from outrider.community.models import CommunityRide
from outrider.contacts.models import Contact
from outrider.database import db
from outrider.riders.models import Rider
from outrider.trips.models import Trip
from tests.factories import (
    create_community_ride,
    create_contact,
    create_rider,
    create_share_token,
    create_trip,
)
from tests.incident_factories import build_incident_body, count_blocked_connections


def send_during(statement, client, method, path, body):
    """Send the request while `statement` is uncommitted, and return its response."""
    with ThreadPoolExecutor(1) as executor, db.engine.begin() as connection:
        connection.execute(statement)
        future = executor.submit(client.open, path, method=method, json=body)
        wait_until(lambda: count_blocked_connections() == 1, 30, "the request to block")
    return future.result()


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/me", {"display_name": "Zoë"}),
        ("POST", "/contacts", {"name": "Léa", "phone_e164": "+33639981234"}),
        ("POST", "/support-messages", {"subject": "Intercom", "body": "It is quiet."}),
        ("PUT", "/trips/{id}", {}),
        ("PUT", "/incidents/{id}", build_incident_body()),
    ],
    ids=["profile", "contact", "support", "trip", "incident"],
)
def test_write_during_account_deletion_is_not_found(rider_client, method, path, body):
    response = send_during(delete(Rider), rider_client, method, path.format(id=uuid4()), body)

    assert response.status_code == 404


def test_edit_of_a_contact_during_its_deletion_is_not_found(rider, rider_client):
    path = f"/contacts/{create_contact(rider).id}"

    response = send_during(delete(Contact), rider_client, "PATCH", path, {"name": "Zoë"})

    assert response.status_code == 404


def test_edit_of_a_ride_during_its_deletion_is_not_found(rider, rider_client):
    path = f"/community-rides/{create_community_ride(rider).id}"

    response = send_during(delete(CommunityRide), rider_client, "PATCH", path, {"title": "Èze"})

    assert response.status_code == 404


def test_share_message_during_the_deletion_of_its_trip_is_not_found(rider, rider_client):
    path = f"/trips/{create_trip(rider).id}/share-messages/{uuid4()}"
    body = {"contact_id": str(create_contact(rider).id), "kind": "start", "status": "sent"}

    assert send_during(delete(Trip), rider_client, "PUT", path, body).status_code == 404


def test_token_that_another_trip_is_taking_is_refused(rider_client):
    body = {"share_token": create_share_token()}
    statement = insert(Trip).values(id=uuid4(), rider_id=create_rider().id, **body)

    response = send_during(statement, rider_client, "PUT", f"/trips/{uuid4()}", body)

    assert (response.status_code, response.json["code"]) == (409, "share_token_taken")


def test_token_sent_while_sharing_is_being_turned_off_is_dropped(rider_client):
    body = {"share_token": create_share_token()}
    statement = update(Rider).values(share_default=False)

    response = send_during(statement, rider_client, "PUT", f"/trips/{uuid4()}", body)

    assert response.json["share_token"] is None


def test_account_deletion_does_not_deadlock_with_a_change_of_its_trip(rider, rider_client):
    create_trip(rider)

    with ThreadPoolExecutor(1) as executor, db.engine.begin() as connection:
        connection.execute(update(Trip).values(has_arrived=True))
        deletion = executor.submit(rider_client.delete, "/me")
        wait_until(lambda: count_blocked_connections() == 1, 30, "the deletion to block")
        # PostgreSQL checks the foreign key again when a transaction updates a row twice.
        connection.execute(update(Trip).values(distance_m=1))

    assert deletion.result().status_code == 204
