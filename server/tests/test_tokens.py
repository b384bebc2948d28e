import secrets
from datetime import UTC, datetime, timedelta

import jwt
import pytest

from instep_server.auth import tokens
from tests.support.helpers import get_error


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def test_token_expires_after_30_days(api):
    credentials = api.verify_code(api.request_code()).json()
    expires_at = datetime.fromisoformat(credentials["expiresAt"])
    assert round((expires_at - datetime.now(UTC)) / timedelta(days=1)) == 30
    assert read_claims(credentials["token"])["exp"] == expires_at.timestamp()


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/auth/refresh"),
        ("POST", "/auth/sign-out"),
        ("GET", "/account"),
        ("DELETE", "/account"),
        ("PUT", "/account/photo"),
        ("GET", "/account/photo"),
        ("DELETE", "/account/photo"),
    ],
)
def test_route_requires_a_token(api, method, path):
    response = api.request(method, path)
    assert get_error(response) == (401, "invalidToken")
    assert response.headers["WWW-Authenticate"] == "Bearer"


def test_malformed_token_gives_401(api):
    assert api.get_account("not.a.token").status_code == 401


def test_unsigned_token_gives_401(api, token):
    assert api.get_account(jwt.encode(read_claims(token), None, "none")).status_code == 401


def test_token_signed_with_another_secret_gives_401(start_api, token):
    assert start_api(secret_key=secrets.token_hex(32)).get_account(token).status_code == 401


def test_token_gives_401_after_30_days(api, token, database):
    database.advance_time(days=30)
    assert api.get_account(token).status_code == 401


def test_expired_token_cannot_be_refreshed(api, monkeypatch):
    monkeypatch.setattr(tokens, "TOKEN_LIFETIME", timedelta(seconds=-1))
    assert api.refresh_token(api.sign_in()).status_code == 401


def test_refresh_extends_the_sign_in_by_30_days(api, token, database):
    database.advance_time(days=29)
    refreshed_token = api.refresh_token(token).json()["token"]
    database.advance_time(days=29)
    assert api.get_account(refreshed_token).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(api, token):
    api.refresh_token(token)
    assert api.refresh_token(token).status_code == 200


def test_sign_out_revokes_the_token(api, token):
    assert api.sign_out(token).status_code == 204
    assert api.get_account(token).status_code == 401


def test_sign_out_revokes_the_token_from_before_a_refresh(api, token, monkeypatch):
    monkeypatch.setattr(tokens, "TOKEN_LIFETIME", timedelta(days=31))
    api.sign_out(api.refresh_token(token).json()["token"])
    assert api.get_account(token).status_code == 401


def test_sign_out_keeps_another_phone_signed_in(api, token):
    other_phone_token = api.sign_in()
    api.sign_out(token)
    assert api.get_account(other_phone_token).status_code == 200
