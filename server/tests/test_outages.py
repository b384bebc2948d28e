import json
import socket

import pytest

from instep_dev.servers import wait_until
from tests.support.api_client import receive_event
from tests.support.helpers import encode_image, get_error, receive_close_code


@pytest.fixture
def api(smtp_proxy, proxied_database_url, start_api):
    """A server that reaches SMTP and PostgreSQL through proxies."""
    return start_api(smtp_port=smtp_proxy.port, database_url=proxied_database_url)


def test_smtp_outage_gives_503(api, smtp_proxy):
    smtp_proxy.stop()
    assert get_error(api.start_sign_in()) == (503, "mailUnavailable")


def test_sign_in_succeeds_immediately_after_an_smtp_outage(api, smtp_proxy):
    smtp_proxy.stop()
    for _ in range(10):
        api.start_sign_in()
    smtp_proxy.start()
    assert api.verify_code(api.request_code()).status_code == 200


def test_failed_resend_keeps_the_previous_code(api, smtp_proxy, database):
    code = api.request_code()
    database.advance_time(seconds=30)
    smtp_proxy.stop()
    assert api.start_sign_in().status_code == 503
    assert api.verify_code(code).status_code == 200


def test_unresponsive_smtp_server_gives_503(start_api):
    with socket.create_server(("127.0.0.1", 0)) as silent_listener:
        api = start_api(smtp_port=silent_listener.getsockname()[1], smtp_timeout_s=0.1)
        assert get_error(api.start_sign_in()) == (503, "mailUnavailable")


def test_code_is_not_sent_when_starttls_is_unavailable(start_api, mailbox):
    assert start_api(smtp_security="starttls").start_sign_in().status_code == 503
    assert mailbox.messages == []


def test_database_outage_gives_503_on_every_route(api, token, database_proxy):
    database_proxy.stop()
    responses = [
        api.get("/health"),
        api.start_sign_in(),
        api.verify_code("000000"),
        api.refresh_token(token),
        api.sign_out(token),
        api.get_account(token),
        api.delete_account(token),
        api.upload_photo(token, encode_image()),
        api.get_photo(token),
        api.delete_photo(token),
    ]
    assert {get_error(response) for response in responses} == {(503, "databaseUnavailable")}


def test_first_request_after_a_database_outage_succeeds(api, token, database_proxy):
    database_proxy.stop()
    database_proxy.start()
    assert api.get_account(token).status_code == 200


def test_unresponsive_database_gives_503(api, token, database_proxy):
    database_proxy.pause()
    assert get_error(api.get_account(token)) == (503, "databaseUnavailable")


def test_blocked_query_gives_503(api, token, database):
    with database.lock_table("accounts"):
        assert get_error(api.get_account(token)) == (503, "databaseUnavailable")


def test_first_request_after_a_query_timeout_succeeds(api, token, database):
    with database.lock_table("accounts"):
        api.get_account(token)
    assert api.get_account(token).status_code == 200


def test_server_started_during_a_database_outage_recovers(
    database_proxy, proxied_database_url, start_api
):
    database_proxy.stop()
    api = start_api(database_url=proxied_database_url)
    assert api.get("/health").status_code == 503
    database_proxy.start()
    assert api.get("/health").json() == {"status": "ok"}


def test_database_outage_closes_an_open_websocket_with_1013(api, token, database_proxy):
    with api.subscribe_to_events(token) as websocket:
        database_proxy.stop()
        assert receive_close_code(websocket) == 1013


def test_database_outage_closes_a_new_websocket_with_1013(api, token, database_proxy):
    database_proxy.stop()
    with api.connect_events(json.dumps({"token": token})) as websocket:
        assert receive_close_code(websocket) == 1013


def test_events_resume_after_a_database_outage(api, token, database_proxy, caplog):
    database_proxy.stop()
    wait_until(lambda: "LISTEN connection failed" in caplog.text)
    database_proxy.start()
    with api.subscribe_to_events(token) as websocket:
        api.upload_photo(token, encode_image())
        assert receive_event(websocket) == {"type": "photoChanged"}
