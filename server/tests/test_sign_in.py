import logging

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from instep_server.account.models import Account
from instep_server.auth import sign_in
from instep_server.auth.schemas import normalize_email
from tests.support.api_client import EMAIL, OTHER_EMAIL
from tests.support.helpers import create_wrong_code, get_error, send_concurrently

INVALID_CODE_BODY = {"code": "invalidCode", "detail": "code is incorrect or expired"}


def assert_invalid_code(response):
    assert (response.status_code, response.json()) == (401, INVALID_CODE_BODY)


def test_start_returns_202_with_an_empty_body(api):
    response = api.start_sign_in()
    assert (response.status_code, response.content) == (202, b"")


def test_start_sends_one_email_to_the_address(api, mailbox):
    api.start_sign_in()
    assert [message.email for message in mailbox.messages] == [EMAIL]


def test_start_creates_no_account(api, database):
    api.start_sign_in()
    assert database.count_rows(Account) == 0


def test_emailed_code_gives_a_token_for_the_account(api):
    credentials = api.verify_code(api.request_code()).json()
    account = api.get_account(credentials["token"]).json()
    assert (account["authSubject"], account["email"]) == (credentials["authSubject"], EMAIL)


def test_second_sign_in_keeps_the_auth_subject(api):
    first, second = (api.verify_code(api.request_code()).json() for _ in range(2))
    assert first["authSubject"] == second["authSubject"]


def test_email_ignores_case_and_surrounding_spaces(api, mailbox):
    api.start_sign_in("  Ada@Example.COM ")
    response = api.verify_code(mailbox.get_latest_code(EMAIL), "ADA@example.com\n")
    assert response.json()["email"] == EMAIL


@settings(derandomize=True, database=None, deadline=None)
@given(st.from_regex(r"[A-Za-zÄÉ0-9+']{1,20}@[A-Za-zÜ]{1,12}\.com", fullmatch=True))
def test_email_normalization_is_idempotent(email):
    assert normalize_email(normalize_email(email)) == normalize_email(email)


@pytest.mark.parametrize(
    ("email", "expected_recipient"),
    [
        ("o'neil+runs@example.com", "o'neil+runs@example.com"),
        ("ada@bücher.example.com", "ada@xn--bcher-kva.example.com"),
        ("zoë@example.com", "zoë@example.com"),
    ],
)
def test_uncommon_address_receives_its_code(api, mailbox, email, expected_recipient):
    api.start_sign_in(email)
    code = mailbox.get_latest_code(expected_recipient)
    assert api.verify_code(code, email).json()["email"] == email


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ada",
        "ada@example",
        "ada@example.com, grace@example.com",
        "ada@example.com\r\nBcc: grace@example.com",
        "Ada <ada@example.com>",
        "=?utf-8?q?grace=0d=0abcc=3a?=@example.com",
        "ada\x00@example.com",
        f"{'a' * 400}@example.com",
    ],
)
def test_invalid_address_gives_422_and_no_email(api, mailbox, email):
    assert get_error(api.start_sign_in(email)) == (422, "invalidRequest")
    assert mailbox.messages == []


def test_pasted_code_may_contain_spaces(api):
    code = api.request_code()
    assert api.verify_code(f" {code[:3]} {code[3:]}\n").status_code == 200


@pytest.mark.parametrize("code", ["", "12345", "1234567", "12345a", "١٢٣٤٥٦", 123456, None])
def test_malformed_code_gives_422(api, code):
    assert get_error(api.verify_code(code)) == (422, "invalidRequest")


def test_code_keeps_its_leading_zeros(monkeypatch):
    monkeypatch.setattr(sign_in.secrets, "randbelow", lambda _limit: 42)
    assert sign_in.generate_code() == "000042"


def test_wrong_code_gives_401(api):
    assert_invalid_code(api.verify_code(create_wrong_code(api.request_code())))


def test_unknown_address_gives_401(api):
    assert_invalid_code(api.verify_code(api.request_code(), OTHER_EMAIL))


def test_used_code_gives_401(api):
    code = api.request_code()
    api.verify_code(code)
    assert_invalid_code(api.verify_code(code))


def test_code_is_valid_after_9_minutes(api, database):
    code = api.request_code()
    database.advance_time(minutes=9)
    assert api.verify_code(code).status_code == 200


def test_code_gives_401_after_10_minutes(api, database):
    code = api.request_code()
    database.advance_time(minutes=10)
    assert_invalid_code(api.verify_code(code))


def test_new_code_replaces_the_previous_code(api, monkeypatch):
    monkeypatch.setattr(sign_in, "generate_code", iter(["111111", "222222"]).__next__)
    api.start_sign_in()
    api.start_sign_in()
    assert_invalid_code(api.verify_code("111111"))


def test_two_concurrent_correct_codes_give_one_token(api):
    code = api.request_code()
    assert send_concurrently(2, lambda _: api.verify_code(code)) == {200: 1, 401: 1}


def test_code_is_not_stored_in_plain_text(api, database):
    code = api.request_code()
    text_values = [
        repr(value)
        for row in database.dump_rows()
        for value in row
        if isinstance(value, str | bytes)
    ]
    assert code not in "".join(text_values)


def test_code_is_not_logged(start_api, caplog):
    api = start_api(log_level="info")
    caplog.set_level(logging.DEBUG)
    code = api.request_code()
    api.verify_code(code)
    # `mail.log` and `mailbox` are the loggers of the test's own SMTP listener.
    server_records = [record for record in caplog.records if not record.name.startswith("mail")]
    assert all(code not in record.getMessage() for record in server_records)


def test_validation_error_does_not_echo_the_code(api):
    response = api.post("/auth/verify", json={"code": "271828"})
    assert response.status_code == 422
    assert "271828" not in response.text
