from uuid import uuid4

import pytest

from tests.factories import create_contact, create_rider, create_trip

MESSAGE_ID = uuid4()


@pytest.fixture
def trip(rider):
    return create_trip(rider)


@pytest.fixture
def contact(rider):
    return create_contact(rider)


def save_message(client, trip, contact, status):
    body = {"contact_id": contact.id, "kind": "start", "status": status}
    return client.put(f"/trips/{trip.id}/share-messages/{MESSAGE_ID}", json=body)


def list_statuses(client, trip):
    return [message["status"] for message in client.get(f"/trips/{trip.id}").json["share_messages"]]


def test_failed_message_can_be_retried_until_it_is_sent(rider_client, trip, contact):
    for status in ("queued", "failed", "queued", "sent"):
        assert save_message(rider_client, trip, contact, status).json["status"] == status

    assert list_statuses(rider_client, trip) == ["sent"]


def test_late_update_does_not_undo_sent(rider_client, trip, contact):
    save_message(rider_client, trip, contact, "sent")

    assert save_message(rider_client, trip, contact, "queued").json["status"] == "sent"


def test_contact_of_another_rider_is_not_found(rider_client, trip):
    assert (
        save_message(rider_client, trip, create_contact(create_rider()), "sent").status_code == 404
    )


def test_message_of_another_trip_is_not_changed(rider, rider_client, trip, contact):
    save_message(rider_client, trip, contact, "queued")

    assert save_message(rider_client, create_trip(rider), contact, "sent").status_code == 404
    assert list_statuses(rider_client, trip) == ["queued"]


def test_deleting_a_contact_deletes_their_messages(rider_client, trip, contact):
    save_message(rider_client, trip, contact, "sent")

    rider_client.delete(f"/contacts/{contact.id}")

    assert list_statuses(rider_client, trip) == []
