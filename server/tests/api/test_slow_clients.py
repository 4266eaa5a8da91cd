"""A phone on a slow link must not hold a database connection that an incident needs."""

from contextlib import closing
from http.client import HTTPConnection
from uuid import uuid4

import requests

from outrider.database import db
from outrider.riders.export import stream_export
from tests.factories import create_auth_headers, create_trip
from tests.incident_factories import build_incident_body


def test_incident_is_stored_while_an_upload_is_stalled(start_api, rider):
    url = start_api(database_pool_size=1)
    headers = create_auth_headers(rider)
    upload_headers = headers | {"Content-Type": "application/json", "Content-Length": "100"}
    upload_path = f"/trips/{create_trip(rider).id}/points"

    with closing(HTTPConnection(url.removeprefix("http://"))) as upload:
        upload.request("POST", upload_path, b'{"points": [', upload_headers)
        response = requests.put(
            f"{url}/incidents/{uuid4()}", json=build_incident_body(), headers=headers, timeout=30
        )

    assert response.status_code == 200


def test_export_holds_no_connection_between_chunks(rider):
    create_trip(rider)

    transaction_states = [db.session().in_transaction() for _ in stream_export(rider.id)]

    assert transaction_states == [False, False, False]
