import secrets
import socket
from uuid import uuid4

import pytest
import requests

from dev.processes import find_free_port
from dev.services import delete_redis_keys
from dev.settings import RELAXED_RATE_LIMITS
from tests.factories import create_auth_headers, create_rider

SUPPORT_MESSAGE = {"subject": "Intercom", "body": "The warnings are quiet."}


@pytest.fixture(autouse=True)
def clear_counters(redis_prefix):
    delete_redis_keys(f"{redis_prefix}:limits*")


@pytest.fixture(params=["down", "frozen"])
def broken_redis_url(request):
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        port = find_free_port() if request.param == "down" else silent_server.getsockname()[1]
        yield f"redis://127.0.0.1:{port}"


def create_email():
    return f"{secrets.token_hex(4)}@example.com"


def request_code(client, email, address="192.0.2.1"):
    environ = {"REMOTE_ADDR": address}
    return client.post("/auth/request", json={"email": email}, environ_base=environ)


def request_code_through_proxy(url, forwarded_for):
    return requests.post(
        f"{url}/auth/request",
        json={"email": create_email()},
        headers={"X-Forwarded-For": forwarded_for},
    ).status_code


def test_codes_are_limited_per_address_across_clients(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "rate_limit_codes_per_address", "1 per hour")
    request_code(client, "zoe@example.com")

    response = request_code(client, "ZOE@example.com", address="192.0.2.2")

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert request_code(client, create_email()).status_code == 204


def test_codes_are_limited_per_client_across_addresses(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "rate_limit_codes_per_client", "1 per hour")
    request_code(client, create_email())

    assert request_code(client, create_email()).status_code == 429
    assert request_code(client, create_email(), address="192.0.2.2").status_code == 204


def test_verifications_are_limited_per_client(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "rate_limit_verifications_per_client", "1 per hour")
    bodies = [{"email": create_email(), "code": "123456"} for _ in range(2)]

    assert [client.post("/auth/verify", json=body).status_code for body in bodies] == [401, 429]


@pytest.mark.parametrize(
    ("setting", "method", "path", "body"),
    [
        ("rate_limit_support_messages", "POST", "/support-messages", SUPPORT_MESSAGE),
        ("rate_limit_exports", "GET", "/me/export", None),
        ("rate_limit_publishing", "POST", "/community-rides/preview", {"trip_id": uuid4()}),
        ("rate_limit_routes", "GET", f"/community-rides/{uuid4()}/route?from=43,7", None),
    ],
    ids=["support", "export", "publishing", "routes"],
)
def test_limit_applies_per_rider(client, rider, settings, monkeypatch, setting, method, path, body):
    monkeypatch.setattr(settings, setting, "1 per hour")

    statuses = [
        client.open(path, method=method, json=body, headers=create_auth_headers(sender)).status_code
        for sender in (rider, rider, create_rider())
    ]

    assert [status == 429 for status in statuses] == [False, True, False]


def test_no_limit_refuses_an_incident(rider_client, settings, monkeypatch):
    for name in RELAXED_RATE_LIMITS:
        monkeypatch.setattr(settings, name, "1 per hour")
    assert [request_code(rider_client, create_email()).status_code for _ in range(2)] == [204, 429]
    body = {"trip_id": uuid4(), "lat": 43.7, "lon": 7.4, "accuracy_m": 5}
    body |= {"peak_g": 6, "elapsed_s": 0}

    responses = [
        rider_client.put(
            f"/incidents/{uuid4()}", json=body, environ_base={"REMOTE_ADDR": "192.0.2.1"}
        )
        for _ in range(5)
    ]

    assert {response.status_code for response in responses} == {200}


def test_limits_hold_in_memory_without_redis(start_api, broken_redis_url):
    url = start_api(redis_url=broken_redis_url, rate_limit_codes_per_client="2 per hour")

    responses = [
        requests.post(f"{url}/auth/request", json={"email": create_email()}, timeout=20)
        for _ in range(3)
    ]

    assert [response.status_code for response in responses] == [204, 204, 429]


@pytest.mark.parametrize(("proxy_count", "expected_status"), [(0, 429), (1, 204)])
def test_forwarded_address_counts_only_behind_a_proxy(start_api, proxy_count, expected_status):
    url = start_api(trusted_proxy_count=proxy_count, rate_limit_codes_per_client="1 per hour")
    request_code_through_proxy(url, "192.0.2.1")

    assert request_code_through_proxy(url, "192.0.2.2") == expected_status
