import pytest

from tests.support.helpers import get_error

ORIGIN = "http://localhost:9000"
JSON_HEADERS = {"Content-Type": "application/json"}


def send_preflight(api, origin):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "authorization,content-type",
    }
    return api.options("/account/photo", headers=headers)


def test_no_origin_is_allowed_by_default(start_api, monkeypatch):
    monkeypatch.delenv("CORS_ORIGINS")
    assert "Access-Control-Allow-Origin" not in send_preflight(start_api(), ORIGIN).headers


def test_configured_origin_passes_the_preflight(start_api):
    assert send_preflight(start_api(cors_origins=[ORIGIN]), ORIGIN).status_code == 200


def test_configured_origin_can_read_retry_after(start_api):
    response = start_api(cors_origins=[ORIGIN]).get("/health", headers={"Origin": ORIGIN})
    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"


@pytest.mark.parametrize(
    "content", [b"", b"{", b"[]", b"\xff\xfe\xfd", b'{"email": "\\ud800@example.com"}']
)
def test_malformed_json_gives_422(api, content):
    response = api.post("/auth/start", content=content, headers=JSON_HEADERS)
    assert get_error(response) == (422, "invalidRequest")


def test_json_body_over_16_kb_gives_413(api):
    assert api.start_sign_in("a" * 20_000).status_code == 413
