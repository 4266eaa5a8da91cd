import pytest

from tests.factories import create_share_token, create_trip


def test_alerts_and_sharing_start_on_and_consents_start_off(rider_client):
    profile = rider_client.get("/me").json

    assert profile["share_default"] is profile["bend_alerts"] is profile["audio_alerts"] is True
    assert profile["consent_community"] is profile["consent_medical"] is False


def test_update_changes_only_the_named_fields(rider_client):
    before = rider_client.get("/me").json

    rider_client.patch("/me", json={"blood_type": "AB-", "bend_alerts": False})

    assert rider_client.get("/me").json == before | {"blood_type": "AB-", "bend_alerts": False}


@pytest.mark.parametrize(
    "name", ["Zoë O'Brien", "李雷", "<script>", "محمد", "Ян", "👩‍🔧 Jo", "'; DROP TABLE riders; --"]
)
def test_name_is_stored_as_typed(rider_client, name):
    rider_client.patch("/me", json={"display_name": name})

    assert rider_client.get("/me").json["display_name"] == name


def test_pasted_name_becomes_one_trimmed_line(rider_client):
    response = rider_client.patch("/me", json={"display_name": " Zoë\r\nO'Brien\n"})

    assert response.json["display_name"] == "Zoë O'Brien"


def test_medical_notes_keep_their_line_breaks(rider_client):
    notes = "Asthma\n" + "é" * 293

    assert rider_client.patch("/me", json={"medical_notes": notes}).json["medical_notes"] == notes


@pytest.mark.parametrize("empty_notes", [None, "  "])
def test_medical_data_can_be_cleared(rider_client, empty_notes):
    rider_client.patch("/me", json={"blood_type": "O+", "medical_notes": "Asthma"})

    profile = rider_client.patch(
        "/me", json={"blood_type": None, "medical_notes": empty_notes}
    ).json

    assert (profile["blood_type"], profile["medical_notes"]) == (None, None)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("display_name", "   "),
        ("display_name", None),
        ("display_name", "x" * 81),
        ("display_name", "Zo\x00e"),
        ("display_name", "Zoe \ud83d"),
        ("phone_e164", None),
        ("blood_type", "C+"),
        ("medical_notes", "x" * 301),
        ("share_default", None),
        ("email", "other@example.com"),
    ],
    ids=ascii,
)
def test_invalid_field_is_named_and_nothing_is_saved(rider_client, field, value):
    before = rider_client.get("/me").json

    response = rider_client.patch("/me", json={"bend_alerts": False, field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])
    assert rider_client.get("/me").json == before


def test_turning_sharing_off_revokes_open_links(rider, rider_client):
    trip = create_trip(rider, share_token=create_share_token())

    rider_client.patch("/me", json={"share_default": False})

    assert trip.share_token is None
