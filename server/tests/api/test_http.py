import pytest
import requests

from dev.processes import find_free_port
from outrider.app import MAX_BODY_BYTES
from outrider.contacts import service as contacts_service
from tests.factories import create_auth_headers

METRO_ORIGIN = "http://localhost:8081"


def get_error(response):
    assert response.json.keys() <= {"code", "message", "fields"}
    return response.status_code, response.json["code"]


def test_unknown_path_has_the_error_shape(client):
    assert get_error(client.get("/nowhere")) == (404, "not_found")


def test_wrong_method_has_the_error_shape_and_lists_the_allowed_ones(client):
    response = client.get("/auth/request")

    assert get_error(response) == (405, "method_not_allowed")
    assert "POST" in response.allow


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 10_000],
    ids=["empty", "truncated", "binary", "deep", "long-integer"],
)
def test_unreadable_body_is_a_bad_request(client, body):
    assert get_error(client.post("/auth/request", data=body)) == (400, "bad_request")


@pytest.mark.parametrize("body", [[], "text", 1, {"email": "a@example.com", "admin": True}])
def test_body_of_another_shape_is_a_validation_error(client, body):
    assert get_error(client.post("/auth/request", json=body)) == (422, "validation_error")


def test_number_of_reported_fields_is_limited(client):
    response = client.post("/auth/request", json={f"field_{index}": 0 for index in range(1000)})

    assert len(response.json["fields"]) == 20


def test_body_over_the_limit_is_refused(client):
    response = client.post("/auth/request", data=b" " * (MAX_BODY_BYTES + 1))

    assert get_error(response) == (413, "body_too_large")


def test_unexpected_exception_reveals_nothing(rider_client, monkeypatch):
    monkeypatch.setattr(contacts_service, "list_contacts", lambda rider_id: {}["secret"])

    response = rider_client.get("/contacts")

    assert get_error(response) == (500, "server_error")
    assert "secret" not in response.text


def test_database_outage_is_a_503_and_not_a_sign_out(rider, start_api):
    url = start_api(database_url=f"postgresql+psycopg://127.0.0.1:{find_free_port()}/outrider")

    response = requests.get(f"{url}/me", headers=create_auth_headers(rider))

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_response_is_not_cached_framed_or_sniffed(rider_client):
    headers = rider_client.get("/me").headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]


def test_https_deployment_sends_hsts(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "public_url", "https://outrider.example.com")

    assert "Strict-Transport-Security" in client.get("/me").headers


@pytest.mark.parametrize(
    ("origin", "expected"), [(METRO_ORIGIN, METRO_ORIGIN), ("https://example.org", None)]
)
def test_only_a_listed_origin_passes_the_preflight(client, settings, monkeypatch, origin, expected):
    monkeypatch.setattr(settings, "extra_origins", [METRO_ORIGIN])

    response = client.options("/me", headers={"Origin": origin})

    assert (response.status_code, response.access_control_allow_origin) == (200, expected)
