import asyncio
import secrets
from contextlib import ExitStack

import psycopg
import pytest
from sqlalchemy import make_url

from instep_dev.databases import create_temporary_database
from instep_dev.environment import LOOPBACK_HOST, build_server_environment
from instep_dev.mailbox import listen_for_mail
from instep_dev.servers import find_free_port, serve_in_thread
from instep_server.app import create_app
from instep_server.server import get_uvicorn_options
from instep_server.settings import Settings
from tests.support.api_client import ApiClient
from tests.support.database import Database
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture(scope="session")
def database_url():
    with ExitStack() as stack:
        try:
            url = stack.enter_context(create_temporary_database())
        except SystemExit as error:
            pytest.exit(str(error), returncode=1)
        yield url


@pytest.fixture
def database(database_url):
    database = Database(database_url)
    database.clear_tables()
    return database


@pytest.fixture
def smtp_port():
    return find_free_port()


@pytest.fixture
def mailbox(smtp_port):
    with listen_for_mail(smtp_port) as mailbox:
        yield mailbox


@pytest.fixture
def photo_directory(tmp_path):
    return tmp_path / "photos"


@pytest.fixture
def server_environment(monkeypatch, database, database_url, smtp_port, photo_directory):
    """Replace the developer's own settings with those of the test servers."""
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    environment = build_server_environment(
        database_url=database_url,
        secret_key=secrets.token_hex(32),
        photo_directory=photo_directory,
        smtp_port=smtp_port,
    )
    for name, value in environment.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def start_api(server_environment, mailbox):
    """Return a function that starts a server with the given settings and returns its client."""
    with ExitStack() as stack:

        def start_server(**overrides):
            settings = Settings(api_port=find_free_port(), **overrides)
            options = get_uvicorn_options(settings)
            stack.enter_context(serve_in_thread(create_app(settings), **options))
            return stack.enter_context(ApiClient(settings.api_port, mailbox))

        yield start_server


@pytest.fixture
def api(start_api):
    """A server that allows consecutive sign-ins. All other limits have their defaults."""
    return start_api(min_send_interval_s=0)


@pytest.fixture
def token(api):
    return api.sign_in()


@pytest.fixture
def smtp_proxy(smtp_port):
    with TcpProxy(lambda: asyncio.open_connection(LOOPBACK_HOST, smtp_port)) as proxy:
        yield proxy


@pytest.fixture
def database_proxy(database_url):
    with psycopg.connect(database_url) as connection:
        host, port = connection.info.host, connection.info.port

    def open_upstream():
        if host.startswith("/"):
            return asyncio.open_unix_connection(f"{host}/.s.PGSQL.{port}")
        return asyncio.open_connection(host, port)

    with TcpProxy(open_upstream) as proxy:
        yield proxy


@pytest.fixture
def proxied_database_url(database_url, database_proxy):
    url = make_url(database_url).difference_update_query(["host", "port"])
    proxied_url = url.set(host=LOOPBACK_HOST, port=database_proxy.port)
    return proxied_url.render_as_string(hide_password=False)
