import pytest

from instep_server.database import build_connection_parameters
from instep_server.settings import Settings, load_settings

pytestmark = pytest.mark.usefixtures("server_environment")


@pytest.mark.parametrize(
    "secret_key", ["", "0123456789abcdef", "a" * 64, "change-me-to-a-long-random-value-0123456789"]
)
def test_startup_is_refused_without_a_real_secret(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)
    with pytest.raises(SystemExit, match="SECRET_KEY"):
        load_settings(Settings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "sqlite:///instep.db"),
        ("DATABASE_URL", "postgresql://127.0.0.1:port/instep"),
        ("MAIL_SENDER", "instep"),
        ("SMTP_SECURITY", "maybe"),
        ("MAX_ATTEMPTS_PER_CODE", "0"),
    ],
)
def test_invalid_setting_is_named_in_one_line(monkeypatch, name, value):
    monkeypatch.setenv(name, value)
    with pytest.raises(SystemExit, match=rf"^Invalid settings\. {name}: [^\n]+$"):
        load_settings(Settings)


@pytest.mark.parametrize(
    "url",
    ["mysql://instep:hunter2@localhost/instep", "postgresql://instep:hunter2/instep"],
)
def test_error_does_not_print_the_value(monkeypatch, url):
    monkeypatch.setenv("DATABASE_URL", url)
    with pytest.raises(SystemExit) as error:
        load_settings(Settings)
    assert "hunter2" not in str(error.value)


@pytest.mark.parametrize("password", ["ab/cd+e=", "100%sure", "two words"])
def test_database_password_with_punctuation_is_preserved(password):
    settings = Settings(database_url=f"postgresql://instep:{password}@127.0.0.1/instep")
    assert build_connection_parameters(settings)["password"] == password


def test_database_url_passes_its_libpq_parameters():
    settings = Settings(database_url="postgresql://127.0.0.1/instep?sslmode=require")
    assert build_connection_parameters(settings)["sslmode"] == "require"


def test_list_setting_is_comma_separated(monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXIES", "192.0.2.1, 198.51.100.0/24")
    assert load_settings(Settings).trusted_proxies == ["192.0.2.1", "198.51.100.0/24"]
