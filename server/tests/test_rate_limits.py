import pytest
from sqlalchemy import select

from instep_server.auth.models import SignInCode
from instep_server.rate_limits.client_network import get_network
from tests.support.api_client import OTHER_EMAIL
from tests.support.helpers import create_wrong_code, get_error, send_concurrently

RUNNER_IP = "198.51.100.1"
OTHER_IP = "198.51.100.2"


@pytest.fixture
def proxied_api(start_api):
    return start_api(min_send_interval_s=0, trusted_proxies=["127.0.0.1"])


def fail_new_code(api, attempt_count, ip=None):
    """Request a code, fail it `attempt_count` times, and return it."""
    code = api.request_code()
    for _ in range(attempt_count):
        assert api.verify_code(create_wrong_code(code), ip=ip).status_code == 401
    return code


def test_fifth_attempt_can_succeed(api):
    assert api.verify_code(fail_new_code(api, 4)).status_code == 200


def test_sixth_attempt_is_refused_even_with_the_correct_code(api):
    assert get_error(api.verify_code(fail_new_code(api, 5))) == (429, "codeAttemptsExceeded")


def test_exhausted_code_reports_the_delay_until_a_new_code(start_api):
    api = start_api(min_send_interval_s=600)
    response = api.verify_code(fail_new_code(api, 5))
    assert 500 < int(response.headers["Retry-After"]) <= 600


def test_new_code_has_new_attempts(api):
    fail_new_code(api, 5)
    assert api.verify_code(api.request_code()).status_code == 200


def test_50_concurrent_wrong_codes_get_5_comparisons(proxied_api, database):
    wrong_code = create_wrong_code(proxied_api.request_code())
    status_counts = send_concurrently(
        50, lambda index: proxied_api.verify_code(wrong_code, ip=f"198.51.100.{index}")
    )
    assert status_counts == {401: 5, 429: 45}
    assert database.fetch_value(select(SignInCode.attempt_count)) == 5


def test_10_failures_across_codes_block_the_email_and_ip_pair(proxied_api):
    for _ in range(2):
        fail_new_code(proxied_api, 5, RUNNER_IP)
    response = proxied_api.verify_code(proxied_api.request_code(), ip=RUNNER_IP)
    assert get_error(response) == (429, "rateLimited")


def test_10_failures_from_another_ip_do_not_block_the_runner(proxied_api):
    for _ in range(2):
        fail_new_code(proxied_api, 5, OTHER_IP)
    assert proxied_api.verify_code(proxied_api.request_code(), ip=RUNNER_IP).status_code == 200


def test_concurrent_failures_stop_at_10_per_email_and_ip_pair(api):
    assert send_concurrently(20, lambda _: api.verify_code("000000")) == {401: 10, 429: 10}


def test_concurrent_failures_from_many_ips_stop_at_50_per_email(proxied_api):
    status_counts = send_concurrently(
        60, lambda index: proxied_api.verify_code("000000", ip=f"198.51.100.{index}")
    )
    assert status_counts == {401: 50, 429: 10}


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(23, 429), (24, 200)])
def test_failures_count_for_24_hours(api, database, elapsed_hours, expected_status):
    for _ in range(2):
        fail_new_code(api, 5)
    database.advance_time(hours=elapsed_hours)
    assert api.verify_code(api.request_code()).status_code == expected_status


def test_second_send_within_30_s_gives_429_with_retry_after(start_api):
    api = start_api()
    api.start_sign_in()
    response = api.start_sign_in()
    assert get_error(response) == (429, "rateLimited")
    assert 0 < int(response.headers["Retry-After"]) <= 30


def test_send_succeeds_after_retry_after(start_api, database):
    api = start_api()
    api.start_sign_in()
    database.advance_time(seconds=int(api.start_sign_in().headers["Retry-After"]))
    assert api.start_sign_in().status_code == 202


def test_send_interval_does_not_affect_another_email(start_api):
    api = start_api()
    api.start_sign_in()
    assert api.start_sign_in(OTHER_EMAIL).status_code == 202


def test_concurrent_starts_send_one_email(start_api, mailbox):
    api = start_api()
    assert send_concurrently(20, lambda _: api.start_sign_in()) == {202: 1, 429: 19}
    assert len(mailbox.messages) == 1


def test_concurrent_sends_stop_at_6_per_email(proxied_api):
    status_counts = send_concurrently(
        10, lambda index: proxied_api.start_sign_in(ip=f"198.51.100.{index}")
    )
    assert status_counts == {202: 6, 429: 4}


def test_concurrent_sends_stop_at_the_per_ip_limit(start_api):
    api = start_api(max_hourly_sends_per_ip=3)
    status_counts = send_concurrently(10, lambda index: api.start_sign_in(f"r{index}@example.com"))
    assert status_counts == {202: 3, 429: 7}


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(55, 429), (60, 202)])
def test_sends_count_for_one_hour(start_api, database, elapsed_minutes, expected_status):
    api = start_api(max_hourly_sends_per_email=1)
    api.start_sign_in()
    database.advance_time(minutes=elapsed_minutes)
    assert api.start_sign_in().status_code == expected_status


def test_limits_are_shared_between_servers(start_api):
    start_api().start_sign_in()
    assert start_api().start_sign_in().status_code == 429


def test_forwarded_header_is_ignored_without_a_trusted_proxy(start_api):
    api = start_api(max_hourly_sends_per_ip=1)
    api.start_sign_in(ip=RUNNER_IP)
    assert api.start_sign_in(OTHER_EMAIL, ip=OTHER_IP).status_code == 429


@pytest.mark.parametrize(
    ("host", "expected_network"),
    [
        ("198.51.100.1", "198.51.100.1"),
        ("::ffff:198.51.100.1", "198.51.100.1"),
        ("2001:db8:1:2:aaaa::1", "2001:db8:1:2::/64"),
        ("not-an-ip", "unknown"),
    ],
)
def test_client_network_groups_the_addresses_of_one_subscriber(host, expected_network):
    assert get_network(host) == expected_network
