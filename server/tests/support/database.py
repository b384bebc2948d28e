from contextlib import contextmanager
from datetime import timedelta

from sqlalchemy import DateTime, NullPool, create_engine, func, select, text, update

from instep_dev.servers import wait_until
from instep_server.database import Base
from instep_server.settings import DatabaseSettings


class Database:
    """Direct access to the test database."""

    def __init__(self, database_url):
        url = DatabaseSettings(database_url=database_url).sqlalchemy_url
        self.engine = create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)

    def fetch_value(self, statement):
        with self.engine.connect() as connection:
            return connection.scalar(statement)

    def count_rows(self, model):
        return self.fetch_value(select(func.count()).select_from(model))

    def count_broker_messages(self, substring):
        if self.fetch_value(select(func.to_regclass("kombu_message"))) is None:
            return 0
        statement = text("SELECT count(*) FROM kombu_message WHERE strpos(payload, :substring) > 0")
        return self.fetch_value(statement.bindparams(substring=substring))

    @contextmanager
    def lock_table(self, table_name):
        with self.engine.connect() as connection:
            connection.execution_options(isolation_level="READ COMMITTED")
            connection.execute(text(f"LOCK TABLE {table_name}"))
            yield

    @contextmanager
    def block_broker_poll(self):
        """Lock the broker's table, and yield once a worker's query waits for the lock."""
        waiting_count = text(
            "SELECT count(*) FROM pg_locks WHERE relation = 'kombu_message'::regclass "
            "AND NOT granted"
        )
        with self.lock_table("kombu_message"):
            wait_until(lambda: self.fetch_value(waiting_count))
            yield

    def dump_rows(self):
        with self.engine.connect() as connection:
            return [
                row
                for table in Base.metadata.sorted_tables
                for row in connection.execute(select(table))
            ]

    def clear_tables(self):
        with self.engine.connect() as connection:
            for table in Base.metadata.sorted_tables:
                connection.execute(table.delete())

    def advance_time(self, **duration):
        """Age every stored timestamp by `timedelta(**duration)`."""
        with self.engine.connect() as connection:
            for table in Base.metadata.sorted_tables:
                values = {
                    column: column - timedelta(**duration)
                    for column in table.columns
                    if isinstance(column.type, DateTime)
                }
                connection.execute(update(table).values(values))
