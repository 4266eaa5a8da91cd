from datetime import datetime, timedelta

import jwt
import pytest
from sqlalchemy import select, update

from outrider.auth import sessions
from outrider.auth.models import RiderSession
from outrider.clock import get_utc_now
from outrider.database import db
from tests.factories import create_auth_headers, create_token


def get_profile_status(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code


def set_session_expiry(expires_at):
    db.session.execute(update(RiderSession).values(expires_at=expires_at))
    db.session.commit()


def test_renewal_extends_the_session_to_90_days(rider_client):
    set_session_expiry(get_utc_now() + timedelta(days=1))

    expires_at = datetime.fromisoformat(rider_client.post("/auth/renew").json["expires_at"])

    assert timedelta(days=89) < expires_at - get_utc_now() <= timedelta(days=90)
    assert db.session.scalar(select(RiderSession.expires_at)) == expires_at


def test_previous_token_survives_a_renewal(rider_client):
    rider_client.post("/auth/renew")

    assert rider_client.get("/me").status_code == 200


def test_sign_out_revokes_every_token_of_the_session(client, rider_client):
    renewed_token = rider_client.post("/auth/renew").json["token"]

    assert rider_client.post("/auth/sign-out").status_code == 204
    assert rider_client.get("/me").status_code == 401
    assert get_profile_status(client, renewed_token) == 401


def test_sign_out_keeps_the_session_of_another_phone(client, rider, rider_client):
    other_headers = create_auth_headers(rider)

    rider_client.post("/auth/sign-out")

    assert client.get("/me", headers=other_headers).status_code == 200


def test_expired_token_is_refused(client, rider):
    session_id = sessions.decode_session_id(create_token(rider))
    expired = sessions.issue_token(session_id, get_utc_now() - timedelta(seconds=1))

    assert get_profile_status(client, expired.token) == 401


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_server_signature_is_refused(client, rider, key, algorithm):
    claims = jwt.decode(create_token(rider), options={"verify_signature": False})

    assert get_profile_status(client, jwt.encode(claims, key, algorithm)) == 401


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Bearer a=b", "x y"])
def test_malformed_authorization_header_is_refused(client, header):
    response = client.get("/me", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_cleanup_deletes_only_expired_sessions(rider):
    create_token(rider)
    set_session_expiry(get_utc_now())
    session_id = sessions.decode_session_id(create_token(rider))

    sessions.delete_expired_sessions()

    assert db.session.scalars(select(RiderSession.id)).all() == [session_id]
