import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from instep_dev.environment import LOOPBACK_HOST
from instep_dev.mailbox import listen_for_mail

USERNAME = "instep"
PASSWORD = "correct horse"

# aiosmtpd reads its own deprecated attribute during AUTH.
pytestmark = pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")


def check_login(_server, _session, _envelope, _mechanism, login):
    return AuthResult(success=login == (USERNAME.encode(), PASSWORD.encode()), handled=False)


@pytest.fixture
def certificate_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield authority


@pytest.fixture
def mailbox(smtp_port, certificate_authority):
    """An SMTP listener that requires STARTTLS and a login, as a mail provider does."""
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(LOOPBACK_HOST).configure_cert(tls_context)
    with listen_for_mail(
        smtp_port,
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=check_login,
    ) as mailbox:
        yield mailbox


@pytest.fixture
def start_starttls_api(start_api):
    return lambda password: start_api(
        smtp_security="starttls", smtp_username=USERNAME, smtp_password=password
    )


def test_code_is_delivered_with_starttls_and_a_login(start_starttls_api):
    api = start_starttls_api(PASSWORD)
    assert api.verify_code(api.request_code()).status_code == 200


def test_wrong_smtp_password_gives_503(start_starttls_api):
    assert start_starttls_api("wrong").start_sign_in().status_code == 503


def test_untrusted_certificate_gives_503(start_starttls_api, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")
    assert start_starttls_api(PASSWORD).start_sign_in().status_code == 503
