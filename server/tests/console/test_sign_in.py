import time
from datetime import timedelta

import pytest
from itsdangerous import TimestampSigner
from sqlalchemy import select, update

from dev.console_client import read_csrf_token
from dev.processes import find_free_port
from outrider.clock import get_utc_now
from outrider.console.models import OperatorSession
from outrider.database import db
from tests.incident_factories import create_called_incident, create_open_incident, post_action

INCIDENT_ID = "00000000-0000-4000-8000-000000000000"


def submit_form(client, path, **fields):
    csrf_token = read_csrf_token(client.get("/console/sign-in", follow_redirects=True).text)
    return client.post(path, data={"csrf_token": csrf_token, **fields}, follow_redirects=True)


def is_signed_in(client):
    return client.get("/console/api/queue").status_code == 200


def set_session_expiry(expires_at):
    db.session.execute(update(OperatorSession).values(expires_at=expires_at))
    db.session.commit()


def list_protected_routes(app):
    rules = [rule for rule in app.url_map.iter_rules() if rule.rule.startswith("/console")]
    return [
        (
            "POST" if "POST" in rule.methods else "GET",
            rule.build(dict.fromkeys(rule.arguments, INCIDENT_ID))[1],
        )
        for rule in rules
        if not rule.endpoint.startswith("console_auth.")
    ]


def test_operator_signs_in_with_the_emailed_code(client, operator, mail_sink):
    submit_form(client, "/console/sign-in", email="  Samir@Example.com ")
    code = mail_sink.get_code(operator.email)

    response = submit_form(client, "/console/verify", code=f"{code[:3]} {code[3:]}")

    assert "All clear" in response.text


def test_unknown_address_gets_the_same_page_and_no_email(client, mail_sink):
    response = submit_form(client, "/console/sign-in", email="stranger@example.com")

    assert "Check your email" in response.text
    assert not mail_sink.messages


def test_wrong_code_shows_an_error(client, operator, mail_sink):
    submit_form(client, "/console/sign-in", email=operator.email)
    wrong_code = f"{(int(mail_sink.get_code(operator.email)) + 1) % 1_000_000:06d}"

    response = submit_form(client, "/console/verify", code=wrong_code)

    assert response.status_code == 401
    assert "wrong or has expired" in response.text
    assert not is_signed_in(client)


def test_rider_code_does_not_sign_in_an_operator(client, operator, mail_sink):
    submit_form(client, "/console/sign-in", email=operator.email)
    client.post("/auth/request", json={"email": operator.email})

    submit_form(client, "/console/verify", code=mail_sink.get_code(operator.email))

    assert not is_signed_in(client)


def test_invalid_address_is_kept_in_the_form(client):
    response = submit_form(client, "/console/sign-in", email="samir@")

    assert response.status_code == 422
    assert 'value="samir@"' in response.text


def test_smtp_outage_says_to_try_again(client, operator, settings, monkeypatch):
    monkeypatch.setattr(settings, "mail_port", find_free_port())

    response = submit_form(client, "/console/sign-in", email=operator.email)

    assert response.status_code == 503
    assert "Try again" in response.text


def test_code_requests_are_rate_limited(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "rate_limit_codes_per_address", "1 per hour")
    submit_form(client, "/console/sign-in", email="limited@example.com")

    response = submit_form(client, "/console/sign-in", email="limited@example.com")

    assert response.status_code == 429
    assert 'role="alert">Too many attempts' in response.text


def test_sign_in_without_a_csrf_token_is_refused(client, operator, mail_sink):
    assert client.post("/console/sign-in", data={"email": operator.email}).status_code == 400
    assert not mail_sink.messages


def test_action_without_a_csrf_token_is_refused(rider, console):
    incident = create_open_incident(rider)
    del console.environ_base["HTTP_X_CSRFTOKEN"]

    assert post_action(console, incident, "close").status_code == 400
    assert incident.status == "open"


def test_dispatch_works_on_a_console_left_open_for_a_day(rider, console, monkeypatch):
    incident = create_called_incident(rider, 3)
    monkeypatch.setattr(TimestampSigner, "get_timestamp", lambda _self: int(time.time()) + 86400)

    assert post_action(console, incident, "dispatch").status_code == 200


@pytest.mark.parametrize("client_name", ["client", "rider_client"])
def test_every_console_route_refuses_others_than_operators(app, request, client_name):
    client = request.getfixturevalue(client_name)
    headers = {"X-CSRFToken": read_csrf_token(client.get("/console/sign-in").text)}
    routes = list_protected_routes(app)
    assert routes

    for method, path in routes:
        response = client.open(path, method=method, headers=headers)
        assert response.status_code == 401 or response.location == "/console/sign-in", path


def test_operator_cookie_is_no_rider_session(rider, console):
    assert console.get(f"/incidents/{create_open_incident(rider).id}").status_code == 401


def test_sign_out_revokes_a_copy_of_the_cookie(console):
    cookie = console.get_cookie("outrider_console")

    console.post("/console/sign-out")
    console.set_cookie(cookie.key, cookie.value)

    assert not is_signed_in(console)


def test_idle_session_expires(console):
    set_session_expiry(get_utc_now())

    assert not is_signed_in(console)


def test_polling_renews_the_session(console):
    set_session_expiry(get_utc_now() + timedelta(minutes=1))

    console.get("/console/api/queue")

    expires_at = db.session.scalar(select(OperatorSession.expires_at))
    assert expires_at > get_utc_now() + timedelta(hours=11)
