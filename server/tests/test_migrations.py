import pytest

from instep_dev.databases import create_temporary_database, ensure_database, run_alembic
from instep_dev.servers import find_free_port


def test_migrations_match_the_models(database_url):
    assert run_alembic(database_url, "check") == 0


def test_migrations_apply_again_after_a_downgrade():
    with create_temporary_database() as database_url:
        assert run_alembic(database_url, "downgrade", "base") == 0
        assert run_alembic(database_url, "upgrade", "head") == 0


def test_migrating_an_unreachable_database_prints_one_line(capfd):
    assert run_alembic(f"postgresql://127.0.0.1:{find_free_port()}/instep", "upgrade", "head") == 1
    assert len(capfd.readouterr().err.splitlines()) == 1


def test_creating_a_database_on_an_unreachable_server_exits_with_one_line():
    with pytest.raises(SystemExit, match=r"^Cannot use PostgreSQL[^\n]+$"):
        ensure_database(f"postgresql://127.0.0.1:{find_free_port()}/instep")
