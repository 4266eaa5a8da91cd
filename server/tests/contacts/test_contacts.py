from outrider.contacts.service import list_contacts
from tests.concurrency import post_concurrently
from tests.factories import create_auth_headers, create_contact

NEW_CONTACT = {"name": "李雷", "phone_e164": "0033 6 39 98 12 34"}


def list_names(client):
    return [contact["name"] for contact in client.get("/contacts").json["items"]]


def test_contact_is_created_with_a_normalized_number_and_sharing_on(rider_client):
    response = rider_client.post("/contacts", json=NEW_CONTACT)

    assert response.status_code == 201
    assert rider_client.get("/contacts").json["items"] == [
        {
            "id": response.json["id"],
            "name": "李雷",
            "phone_e164": "+33639981234",
            "share_enabled": True,
        }
    ]


def test_contacts_keep_their_order_after_an_edit(rider, rider_client):
    first_contact = create_contact(rider, name="Léa")
    create_contact(rider, name="Hugo")

    rider_client.patch(f"/contacts/{first_contact.id}", json={"name": "Zoë"})

    assert list_names(rider_client) == ["Zoë", "Hugo"]


def test_sharing_toggle_leaves_the_other_fields(rider, rider_client):
    contact = create_contact(rider, name="Léa")

    rider_client.patch(f"/contacts/{contact.id}", json={"share_enabled": False})

    assert (contact.name, contact.share_enabled) == ("Léa", False)


def test_invalid_number_is_reported_on_its_field(rider_client):
    response = rider_client.post("/contacts", json=NEW_CONTACT | {"phone_e164": "12"})

    assert response.json["fields"] == {
        "phone_e164": "Enter a full phone number with its country code."
    }


def test_sixth_contact_is_refused(rider, rider_client):
    for _ in range(5):
        create_contact(rider)

    response = rider_client.post("/contacts", json=NEW_CONTACT)

    assert (response.status_code, response.json["code"]) == (409, "contact_limit")


def test_deleting_a_contact_allows_another(rider, rider_client):
    contacts = [create_contact(rider) for _ in range(5)]

    assert rider_client.delete(f"/contacts/{contacts[0].id}").status_code == 204
    assert rider_client.post("/contacts", json=NEW_CONTACT).status_code == 201


def test_sixth_contact_is_refused_under_concurrent_requests(rider, start_api):
    url = f"{start_api(process_count=2)}/contacts"

    responses = post_concurrently(url, [NEW_CONTACT] * 20, create_auth_headers(rider))

    assert sorted(response.status_code for response in responses) == [201] * 5 + [409] * 15
    assert len(list_contacts(rider.id)) == 5
