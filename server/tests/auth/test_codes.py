import socket
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from dev.processes import find_free_port
from outrider.auth import codes
from outrider.auth.models import SignInCode
from outrider.clock import get_utc_now
from outrider.database import db
from outrider.riders.models import Rider
from tests.concurrency import post_concurrently

EMAIL = "zoe@example.com"


@pytest.fixture
def code(client, mail_sink):
    request_code(client)
    return mail_sink.get_code(EMAIL)


def request_code(client, email=EMAIL):
    return client.post("/auth/request", json={"email": email})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def expire_codes():
    db.session.execute(update(SignInCode).values(expires_at=get_utc_now()))
    db.session.commit()


def test_emailed_code_signs_in_a_new_rider(client, code):
    token = verify_code(client, code).json["token"]

    rider = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json

    assert (rider["email"], rider["display_name"]) == (EMAIL, None)


def test_email_ignores_case_and_outer_spaces(client, rider, mail_sink):
    request_code(client, f"  {rider.email.upper()} ")

    response = verify_code(client, mail_sink.get_code(rider.email), rider.email.title())

    assert response.status_code == 200
    assert db.session.scalar(select(func.count(Rider.id))) == 1


def test_code_is_accepted_with_spaces(client, code):
    assert verify_code(client, f" {code[:3]} {code[3:]}\n").status_code == 200


@pytest.mark.parametrize("email", ["", "zoe", "zoe@", "a@example.com\nBcc: b@example.com"])
def test_malformed_email_is_refused(client, mail_sink, email):
    response = request_code(client, email)

    assert (response.status_code, list(response.json["fields"])) == (422, ["email"])
    assert not mail_sink.messages


def test_known_and_unknown_addresses_get_the_same_response(client, rider):
    known, unknown = request_code(client, rider.email), request_code(client)

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data) == (204, b"")


def test_wrong_code_is_refused(client, code):
    response = verify_code(client, get_wrong_code(code))

    assert (response.status_code, response.json["code"]) == (401, "invalid_code")


def test_code_is_valid_for_ten_minutes(code):
    lifetime = db.session.scalar(select(SignInCode.expires_at)) - get_utc_now()

    assert timedelta(minutes=9) < lifetime <= timedelta(minutes=10)


def test_expired_code_is_refused(client, code):
    expire_codes()

    assert verify_code(client, code).status_code == 401


def test_code_works_once(client, code):
    assert [verify_code(client, code).status_code for _ in range(2)] == [200, 401]


def test_code_of_another_address_is_refused(client, code):
    assert verify_code(client, code, "yanis@example.com").status_code == 401


def test_operator_code_does_not_sign_in_a_rider(client, mail_sink):
    codes.send_code(EMAIL, "operator")

    assert verify_code(client, mail_sink.get_code(EMAIL)).status_code == 401


@pytest.mark.parametrize(("wrong_try_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_tries(client, code, wrong_try_count, expected_status):
    for _ in range(wrong_try_count):
        verify_code(client, get_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_new_code_restores_the_tries(client, code, mail_sink):
    for _ in range(5):
        verify_code(client, get_wrong_code(code))
    request_code(client)

    assert verify_code(client, mail_sink.get_code(EMAIL)).status_code == 200


def test_five_tries_hold_under_concurrent_requests(client, code, start_api):
    bodies = [{"email": EMAIL, "code": get_wrong_code(code)}] * 20

    post_concurrently(f"{start_api(process_count=2)}/auth/verify", bodies)

    assert db.session.scalar(select(SignInCode.try_count)) == 5
    assert verify_code(client, code).status_code == 401


def test_concurrent_requests_use_a_code_once(code, start_api):
    bodies = [{"email": EMAIL, "code": code}] * 5

    responses = post_concurrently(f"{start_api(process_count=2)}/auth/verify", bodies)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401, 401]


def test_stored_hash_depends_on_the_server_secret(client, code, settings, monkeypatch):
    monkeypatch.setattr(settings, "secret_key", "another-secret-key-of-32-characters")

    assert verify_code(client, code).status_code == 401


def test_request_fails_with_503_when_smtp_is_down(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "mail_port", find_free_port())

    response = request_code(client)

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")
    assert "Try again" in response.json["message"]


def test_request_fails_with_503_when_smtp_never_answers(client, settings, monkeypatch):
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        monkeypatch.setattr(settings, "mail_port", silent_server.getsockname()[1])
        monkeypatch.setattr(settings, "mail_timeout_s", 0.2)

        assert request_code(client).status_code == 503


def test_failed_request_keeps_the_previous_code(client, code, settings, monkeypatch):
    monkeypatch.setattr(settings, "mail_port", find_free_port())
    request_code(client)

    assert verify_code(client, code).status_code == 200


def test_cleanup_deletes_only_expired_codes(client, code):
    expire_codes()
    request_code(client, "yanis@example.com")

    codes.delete_expired_codes()

    assert db.session.scalars(select(SignInCode.email)).all() == ["yanis@example.com"]
