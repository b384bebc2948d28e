import json
from datetime import UTC, datetime
from unittest.mock import Mock

import pytest

from instep_server.auth.tokens import TOKEN_LIFETIME
from instep_server.events import stream
from tests.support.api_client import OTHER_EMAIL, receive_event
from tests.support.helpers import encode_image, receive_close_code

PHOTO_CHANGED = {"type": "photoChanged"}
ACCOUNT_DELETED = {"type": "accountDeleted"}


def test_upload_sends_photo_changed(api, token):
    with api.subscribe_to_events(token) as websocket:
        api.upload_photo(token, encode_image())
        assert receive_event(websocket) == PHOTO_CHANGED


def test_photo_removal_sends_photo_changed(api, token):
    api.upload_photo(token, encode_image())
    with api.subscribe_to_events(token) as websocket:
        api.delete_photo(token)
        assert receive_event(websocket) == PHOTO_CHANGED


def test_event_reaches_the_clients_of_every_server(api, start_api, token):
    with api.subscribe_to_events(token) as first, start_api().subscribe_to_events(token) as second:
        api.upload_photo(token, encode_image())
        assert [receive_event(first), receive_event(second)] == [PHOTO_CHANGED, PHOTO_CHANGED]


def test_deletion_sends_account_deleted_and_closes_with_4401(api, token):
    with api.subscribe_to_events(api.sign_in()) as websocket:
        api.delete_account(token)
        assert receive_event(websocket) == ACCOUNT_DELETED
        assert receive_close_code(websocket) == 4401


def test_events_of_another_account_are_not_sent(api, token):
    with api.subscribe_to_events(token) as websocket:
        api.upload_photo(api.sign_in(OTHER_EMAIL), encode_image())
        api.delete_account(token)
        assert receive_event(websocket) == ACCOUNT_DELETED


@pytest.mark.parametrize(
    "first_message", ['{"token": "wrong"}', '{"token": 1}', "{}", "not json", "", b"\xff"]
)
def test_invalid_first_message_closes_with_4401(api, first_message):
    with api.connect_events(first_message) as websocket:
        assert receive_close_code(websocket) == 4401


def test_silent_client_is_closed_with_4401(api, monkeypatch):
    monkeypatch.setattr(stream, "AUTH_TIMEOUT_S", 0.01)
    with api.connect_events(None) as websocket:
        assert receive_close_code(websocket) == 4401


def test_revoked_token_closes_with_4401(api, token):
    api.sign_out(token)
    with api.connect_events(json.dumps({"token": token})) as websocket:
        assert receive_close_code(websocket) == 4401


def test_sign_out_closes_an_open_connection_with_4401(api, token):
    with api.subscribe_to_events(token) as websocket:
        api.sign_out(token)
        assert receive_close_code(websocket) == 4401


def test_sign_out_keeps_the_connection_of_another_phone(api, token):
    other_phone_token = api.sign_in()
    with api.subscribe_to_events(other_phone_token) as websocket:
        api.sign_out(token)
        api.upload_photo(other_phone_token, encode_image())
        assert receive_event(websocket) == PHOTO_CHANGED


def test_token_expiry_closes_an_open_connection_with_4401(api, token, monkeypatch):
    expires_at = datetime.now(UTC) + TOKEN_LIFETIME
    monkeypatch.setattr(stream, "datetime", Mock(now=Mock(return_value=expires_at)))
    with api.subscribe_to_events(token) as websocket:
        assert receive_close_code(websocket) == 4401
