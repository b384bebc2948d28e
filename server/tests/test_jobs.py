"""The jobs run in a real Celery worker process on the PostgreSQL broker."""

from contextlib import ExitStack

import pytest

from instep_dev.servers import find_free_port, run_module_in_process, wait_until
from instep_server.account.models import PendingDeletion
from instep_server.account.service import CONFIRMATION_SUBJECT
from instep_server.auth.models import AuthToken, SignInCode
from instep_server.jobs.broker import create_celery
from instep_server.rate_limits.models import RateLimitEvent
from instep_server.settings import Settings
from tests.support.api_client import EMAIL, OTHER_EMAIL
from tests.support.helpers import encode_image

WORKER_ARGUMENTS = ["celery", "--app", "instep_server.jobs.worker", "worker", "--concurrency", "1"]


@pytest.fixture
def start_worker(server_environment):
    """Return a function that starts a worker with extra arguments and environment variables."""
    with ExitStack() as stack:
        yield lambda *arguments, **environment: stack.enter_context(
            run_module_in_process([*WORKER_ARGUMENTS, *arguments], environment)
        )


@pytest.fixture
def start_worker_with_beat(start_worker, tmp_path):
    schedule_path = str(tmp_path / "schedule")
    return lambda: start_worker("--beat", "--schedule", schedule_path, MAINTENANCE_INTERVAL_S="1")


def list_confirmed_emails(mailbox):
    return [item.email for item in mailbox.messages if item.subject == CONFIRMATION_SUBJECT]


def wait_for_deletions(database):
    wait_until(lambda: database.count_rows(PendingDeletion) == 0)


def test_deletion_removes_only_that_photo_even_while_smtp_is_down(
    api, token, start_worker, photo_directory, capfd
):
    api.upload_photo(token, encode_image())
    other_account = api.upload_photo(api.sign_in(OTHER_EMAIL), encode_image()).json()
    api.delete_account(token)
    start_worker(SMTP_PORT=str(find_free_port()))
    wait_until(lambda: "SMTP delivery failed" in capfd.readouterr().err)
    assert [path.stem for path in photo_directory.iterdir()] == [other_account["authSubject"]]


def test_completed_deletion_leaves_no_row_with_the_email(api, token, start_worker, database):
    api.delete_account(token)
    start_worker()
    wait_for_deletions(database)
    assert EMAIL not in str(database.dump_rows())


def test_confirmation_is_retried_after_an_smtp_outage(
    api, token, smtp_proxy, start_worker, database, mailbox, capfd
):
    api.delete_account(token)
    smtp_proxy.stop()
    start_worker(SMTP_PORT=str(smtp_proxy.port))
    wait_until(lambda: "SMTP delivery failed" in capfd.readouterr().err)
    smtp_proxy.start()
    wait_for_deletions(database)
    assert list_confirmed_emails(mailbox) == [EMAIL]


def test_confirmation_is_abandoned_after_3_days(api, token, start_worker, database, mailbox):
    api.delete_account(token)
    database.advance_time(days=3)
    start_worker()
    wait_for_deletions(database)
    assert list_confirmed_emails(mailbox) == []


def test_maintenance_completes_a_deletion_whose_message_was_lost(
    start_api, start_worker_with_beat, database, mailbox
):
    api = start_api(celery_broker_url="memory://")
    api.delete_account(api.sign_in())
    start_worker_with_beat()
    wait_for_deletions(database)
    assert list_confirmed_emails(mailbox) == [EMAIL]


def test_maintenance_purges_expired_rows_only(api, start_worker_with_beat, database):
    api.sign_in(OTHER_EMAIL)
    api.request_code(OTHER_EMAIL)
    database.advance_time(days=30)
    token = api.sign_in()
    code = api.request_code()
    start_worker_with_beat()
    # Each of the two recent sends counts against the hourly limits per email and per IP.
    wait_until(lambda: database.count_rows(RateLimitEvent) == 4)
    assert [database.count_rows(SignInCode), database.count_rows(AuthToken)] == [1, 1]
    assert [api.get_account(token).status_code, api.verify_code(code).status_code] == [200, 200]


def test_maintenance_purges_consumed_broker_messages(api, token, start_worker_with_beat, database):
    auth_subject = api.get_account(token).json()["authSubject"]
    api.delete_account(token)

    def count_deletion_messages():
        return database.count_broker_messages(auth_subject)

    wait_until(count_deletion_messages)
    start_worker_with_beat()
    wait_for_deletions(database)
    assert wait_until(lambda: count_deletion_messages() == 0)


def test_worker_recovers_from_a_database_outage_during_a_poll(
    api, token, database_proxy, proxied_database_url, start_worker, database, mailbox, capfd
):
    api.delete_account(token)
    start_worker(DATABASE_URL=proxied_database_url)
    wait_for_deletions(database)
    with database.block_broker_poll():
        database_proxy.stop()
    wait_until(lambda: "OperationalError" in capfd.readouterr().err)
    api.delete_account(api.sign_in(OTHER_EMAIL))
    database_proxy.start()
    wait_for_deletions(database)
    assert list_confirmed_emails(mailbox) == [EMAIL, OTHER_EMAIL]


def test_logged_broker_address_omits_the_database_password(server_environment):
    celery = create_celery(Settings(database_url="postgresql://instep:hunter2@127.0.0.1/instep"))
    assert "hunter2" not in celery.connection_for_read().as_uri()
