"""Runs for `logline migrate`, which passes a connection, and for the `alembic` command."""

from alembic import context
from sqlalchemy import Connection

import logline.catalog.model
import logline.titles.model  # noqa: F401 (registers the tables)
from logline.database import Base, create_database_engine
from logline.settings import get_settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(get_settings().database_url).begin() as new_connection:
        run_migrations(new_connection)
