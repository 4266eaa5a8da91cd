"""Goes through every operation of openapi.json. A new one fails here until it has an example."""

import re

import pytest

from tests.factories import create_auth_headers, create_rider
from tests.openapi import OPERATIONS
from tests.populated_account import MARKER, create_populated_account, dump_tables

PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /auth/request",
    "POST /auth/verify",
    "GET /tiles/{style}/{z}/{x}/{y}.png",
}
PROTECTED_OPERATIONS = sorted(OPERATIONS.keys() - PUBLIC_OPERATIONS)
POSITION = {"lat": 43.7453, "lon": 7.401}
POINT = POSITION | {"t": "2027-01-01T10:00:00Z", "accuracy_m": 5}


def get_example_bodies(ids):
    """Return a valid body for each request schema, referring to the objects in `ids`."""
    trip = {"trip_id": ids["trip_id"]}
    return {
        "RiderUpdate": {"display_name": "Changed"},
        "ContactCreate": {"name": "Added", "phone_e164": "+33639981234"},
        "ContactUpdate": {"name": "Changed"},
        "SupportMessageCreate": {"subject": "Added", "body": "Added"},
        "TripUpdate": {"share_token": None},
        "TripEnd": {},
        "TrackPointBatch": {"points": [POINT]},
        "ShareMessageUpdate": {"contact_id": ids["contact_id"], "kind": "start", "status": "sent"},
        "IncidentCreate": trip | POSITION | {"accuracy_m": 5, "peak_g": 6, "elapsed_s": 0},
        "IncidentPosition": POINT | {"is_riding": True},
        "CommunityRidePreviewRequest": trip,
        "CommunityRideCreate": trip | {"title": "Added"},
        "CommunityRideUpdate": {"title": "Changed"},
    }


EXAMPLE_PARAMETERS = POSITION | {"q": MARKER, "heading": 0, "from": "43.74,7.4", "to": "43.73,7.42"}


@pytest.fixture
def account(app):
    return create_populated_account()


def get_body_schema_name(name):
    body = OPERATIONS[name].get("requestBody")
    return body and body["content"]["application/json"]["schema"]["$ref"].rpartition("/")[2]


def send_example(client, name, ids, headers):
    method, path = name.split()
    schema_name = get_body_schema_name(name)
    query = {
        parameter["name"]: EXAMPLE_PARAMETERS[parameter["name"]]
        for parameter in OPERATIONS[name]["parameters"]
        if parameter["in"] == "query" and parameter["required"]
    }
    body = get_example_bodies(ids)[schema_name] if schema_name else None
    return client.open(
        path.format(**ids), method=method, query_string=query, json=body, headers=headers
    )


def refers_to_an_object(name):
    body_names = ("CommunityRidePreviewRequest", "CommunityRideCreate")
    return "_id}" in name or get_body_schema_name(name) in body_names


def test_only_the_listed_operations_are_documented_as_public():
    assert {
        name for name, item in OPERATIONS.items() if "security" not in item
    } == PUBLIC_OPERATIONS


def test_every_route_outside_the_two_sites_is_documented(app):
    routes = {
        f"{method} {re.sub(r'<(?:[^>]*:)?([^>]+)>', r'{\1}', rule.rule)}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if not rule.rule.startswith(("/console", "/share/", "/static/", "/openapi.json"))
    }

    assert routes == OPERATIONS.keys()


@pytest.mark.parametrize("name", PROTECTED_OPERATIONS)
def test_anonymous_client_is_refused(client, account, name):
    response = send_example(client, name, account.ids, headers={})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


@pytest.mark.parametrize("name", PROTECTED_OPERATIONS)
def test_another_rider_neither_reads_nor_changes_the_account(client, account, name):
    rows_before = dump_tables()
    headers = create_auth_headers(create_rider(consent_community=True))

    response = send_example(client, name, account.ids, headers)

    private_values = [MARKER.lower(), str(account.rider.id), *account.ids.values()]
    assert not [value for value in private_values if value in response.text.lower()]
    rows_after = dump_tables()
    assert not [table for table, rows in rows_before.items() if not rows <= rows_after[table]]


@pytest.mark.parametrize("name", list(filter(refers_to_an_object, PROTECTED_OPERATIONS)))
def test_object_is_not_found_for_another_rider_only(client, account, name):
    other_headers = create_auth_headers(create_rider(consent_community=True))

    other_response = send_example(client, name, account.ids, other_headers)
    owner_response = send_example(client, name, account.ids, account.headers)

    assert other_response.status_code == 404
    assert owner_response.status_code not in (400, 401, 404, 500)
