import httpx
import pytest

from instep_dev.environment import LOOPBACK_HOST, PREVIEW_ORIGINS
from instep_dev.mailbox import create_mailbox_app
from instep_dev.servers import find_free_port, serve_in_thread
from tests.support.api_client import EMAIL, OTHER_EMAIL, TIMEOUT_S


@pytest.fixture
def get_latest_code(mailbox):
    port = find_free_port()
    url = f"http://{LOOPBACK_HOST}:{port}/latest-code"
    with serve_in_thread(create_mailbox_app(mailbox), host=LOOPBACK_HOST, port=port):
        yield lambda **options: httpx.get(url, timeout=TIMEOUT_S, **options)


def test_empty_mailbox_gives_204(get_latest_code):
    assert get_latest_code().status_code == 204


def test_latest_code_defaults_to_any_address(api, get_latest_code):
    api.request_code()
    code = api.request_code(OTHER_EMAIL)
    assert get_latest_code().json() == {"email": OTHER_EMAIL, "code": code}


def test_latest_code_is_selected_by_address(api, get_latest_code):
    code = api.request_code()
    api.request_code(OTHER_EMAIL)
    assert get_latest_code(params={"email": EMAIL.upper()}).json()["code"] == code


@pytest.mark.parametrize(
    ("origin", "expected_header"),
    [(PREVIEW_ORIGINS[0], PREVIEW_ORIGINS[0]), ("https://example.com", None)],
)
def test_only_the_preview_origin_can_read_codes(get_latest_code, origin, expected_header):
    response = get_latest_code(headers={"Origin": origin})
    assert response.headers.get("Access-Control-Allow-Origin") == expected_header


def test_foreign_host_header_is_refused(get_latest_code):
    assert get_latest_code(headers={"Host": "example.com"}).status_code == 400
