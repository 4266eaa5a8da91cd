import logging
from uuid import uuid4

import pytest
import requests

from outrider.contacts import service as contacts_service
from outrider.logs import RedactingFormatter
from tests.factories import create_auth_headers, create_rider, create_share_token


@pytest.fixture
def redacted_log(caplog):
    caplog.set_level(logging.INFO)
    caplog.handler.setFormatter(RedactingFormatter())
    return caplog


def test_server_log_has_routes_but_no_personal_data(capfd, rider, start_api, mail_sink):
    url = start_api(log_level="INFO", rate_limit_codes_per_address="1 per hour")
    share_token = create_share_token()
    session = requests.Session()
    session.headers.update(create_auth_headers(rider))

    for _ in range(2):
        session.post(f"{url}/auth/request", json={"email": rider.email})
    session.put(f"{url}/trips/{uuid4()}", json={"share_token": share_token})
    for path in (f"/share/{share_token}", f"/share/{share_token}/x", "/reverse?lat=43.7453&lon=7"):
        session.get(url + path)
    session.get(f"{url}/share/{share_token}", headers={"X-Oversized": "x" * 10_000})

    log = "".join(capfd.readouterr())
    assert "POST /auth/request 429" in log
    assert "GET /share/<token> 200" in log
    private_values = (rider.email, mail_sink.get_code(rider.email), share_token, "43.7453")
    assert [value for value in (*private_values, "127.0.0.1") if value in log] == []


def test_database_error_is_logged_without_its_values(
    rider, rider_client, redacted_log, monkeypatch
):
    email = rider.email
    monkeypatch.setattr(contacts_service, "list_contacts", lambda _: create_rider(email=email))

    rider_client.get("/contacts")

    assert "psycopg.errors.UniqueViolation" in redacted_log.text
    assert email not in redacted_log.text
