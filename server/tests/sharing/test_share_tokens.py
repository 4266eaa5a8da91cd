from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories import create_ended_trip, create_rider, create_share_token, create_trip


@pytest.mark.parametrize("token", ["short", "a" * 33, "é" * 32, "a" * 31 + "/"])
def test_token_must_be_32_letters_or_digits(rider_client, token):
    response = rider_client.put(f"/trips/{uuid4()}", json={"share_token": token})

    assert list(response.json["fields"]) == ["share_token"]


def test_trip_has_no_token_while_sharing_is_off(rider_client):
    rider_client.patch("/me", json={"share_default": False})

    trip = rider_client.put(f"/trips/{uuid4()}", json={"share_token": create_share_token()}).json

    assert (trip["status"], trip["share_token"]) == ("active", None)


def test_token_of_another_trip_is_refused(rider_client):
    token = create_trip(create_rider(), share_token=create_share_token()).share_token

    response = rider_client.put(f"/trips/{uuid4()}", json={"share_token": token})

    assert (response.status_code, response.json["code"]) == (409, "share_token_taken")


def test_token_added_for_the_arrival_message_expires(rider, rider_client):
    trip = create_ended_trip(rider)

    rider_client.put(f"/trips/{trip.id}", json={"share_token": create_share_token()})

    assert trip.share_expires_at == trip.ended_at + timedelta(hours=24)
