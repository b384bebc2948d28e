from instep_dev.servers import find_free_port
from instep_server.account.models import PendingDeletion
from tests.support.api_client import OTHER_EMAIL
from tests.support.helpers import send_concurrently


def test_new_account_has_no_photo(api, token):
    assert api.get_account(token).json()["photoUpdatedAt"] is None


def test_timestamps_are_utc_in_any_database_time_zone(start_api, monkeypatch):
    monkeypatch.setenv("PGTZ", "Asia/Kolkata")
    api = start_api()
    assert api.get_account(api.sign_in()).json()["createdAt"].endswith("Z")


def test_deletion_revokes_the_tokens_of_every_phone(api, token):
    other_phone_token = api.sign_in()
    assert api.delete_account(token).status_code == 204
    assert api.get_account(other_phone_token).status_code == 401


def test_deletion_invalidates_an_outstanding_code(api, token):
    code = api.request_code()
    api.delete_account(token)
    assert api.verify_code(code).status_code == 401


def test_deletion_keeps_other_accounts(api, token):
    other_token = api.sign_in(OTHER_EMAIL)
    api.delete_account(token)
    assert api.get_account(other_token).status_code == 200


def test_sign_in_after_deletion_creates_a_new_account(api, token):
    auth_subject = api.get_account(token).json()["authSubject"]
    api.delete_account(token)
    assert api.get_account(api.sign_in()).json()["authSubject"] != auth_subject


def test_concurrent_deletions_succeed_once(api, token):
    assert send_concurrently(5, lambda _: api.delete_account(token)) == {204: 1, 401: 4}


def test_deletion_stays_pending_while_the_broker_is_down(start_api, database):
    api = start_api(celery_broker_url=f"redis://127.0.0.1:{find_free_port()}")
    assert api.delete_account(api.sign_in()).status_code == 204
    assert database.count_rows(PendingDeletion) == 1
