"""Engine, declarative base and schema management."""

from collections.abc import Iterable, Sequence

from psycopg import sql
from sqlalchemy import URL, Connection, Engine, NullPool, String, create_engine, make_url, text
from sqlalchemy.orm import DeclarativeBase

POOL_SIZE = 8
CONNECT_TIMEOUT_SECONDS = 3

# The "C" collation orders ids as Python orders strings, whatever the database's locale.
IdString = String(collation="C")


class Base(DeclarativeBase):
    pass


def parse_database_url(database_url: str) -> URL:
    """Parse `database_url` and select the psycopg driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, **options: object) -> Engine:
    """Create a pooled engine. `options` go to SQLAlchemy and override the defaults."""
    defaults = {
        "pool_size": POOL_SIZE,
        "max_overflow": 0,
        "pool_pre_ping": True,
        "hide_parameters": True,
        "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    }
    return create_engine(parse_database_url(database_url), **defaults | options)


def create_maintenance_engine(database_url: str) -> Engine:
    """Create an engine for CREATE and DROP DATABASE on the server of `database_url`."""
    return create_engine(
        parse_database_url(database_url).set(database="postgres"),
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def create_database_if_missing(database_url: str) -> None:
    name = parse_database_url(database_url).database
    if not name:
        return
    with create_maintenance_engine(database_url).connect() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": name}) is None:
            quoted_name = connection.dialect.identifier_preparer.quote_identifier(name)
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )


def copy_rows(
    connection: Connection,
    table_name: str,
    column_names: Sequence[str],
    rows: Iterable[Sequence[object]],
) -> None:
    """Insert `rows` with COPY. The iteration of `rows` must not use `connection`."""
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, column_names))
    )
    with connection.connection.cursor().copy(statement) as copy:
        for row in rows:
            copy.write_row(row)
