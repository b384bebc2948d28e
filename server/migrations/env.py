from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlalchemy.exc import OperationalError

from instep_server.account.models import Account, PendingDeletion
from instep_server.auth.models import AuthToken, SignInCode
from instep_server.database import CONNECTION_PARAMETERS, Base
from instep_server.rate_limits.models import RateLimitEvent
from instep_server.settings import DatabaseSettings, load_settings

# Importing a model registers its table in `Base.metadata`.
MODELS = (Account, AuthToken, PendingDeletion, RateLimitEvent, SignInCode)


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the broker's tables, which kombu creates."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


def run_migrations() -> None:
    url = load_settings(DatabaseSettings).sqlalchemy_url
    engine = create_engine(url, poolclass=NullPool, connect_args=CONNECTION_PARAMETERS)
    try:
        connection = engine.connect()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(f"Cannot connect to DATABASE_URL: {reason}") from None
    with connection:
        context.configure(
            connection, target_metadata=Base.metadata, include_name=is_application_object
        )
        with context.begin_transaction():
            context.run_migrations()


run_migrations()
