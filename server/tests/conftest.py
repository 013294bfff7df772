"""Fixtures on a real PostgreSQL server: DATABASE_URL's, or a local one."""

import uuid
from contextlib import contextmanager
from pathlib import Path

import hypothesis
import pytest
from sqlalchemy import make_url, select, text
from sqlalchemy.orm import Session

from logline.catalog.jobs import load_catalog
from logline.catalog.options import LoadOptions
from logline.database import (
    Base,
    create_database_engine,
    create_database_if_missing,
    create_maintenance_engine,
)
from logline.migrations import apply_migrations
from logline.settings import Settings
from logline.titles.model import TitleRow
from logline.titles.repository import get_published_version, get_titles
from tests.factories import write_json_lines

# Property tests are seeded, and a slow machine does not fail them.
hypothesis.settings.register_profile(
    "logline",
    derandomize=True,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("logline")


class DevelopmentSettings(Settings):
    database_url: str = "postgresql://localhost"


# The npm scripts read the same file.
SERVER_URL = DevelopmentSettings(_env_file=Path(__file__).parents[2] / ".env").database_url


@contextmanager
def reserve_database_url():
    """Yield the URL of a database that does not exist yet, and drop that database afterwards."""
    name = f"logline_test_{uuid.uuid4().hex}"
    yield make_url(SERVER_URL).set(database=name).render_as_string(hide_password=False)
    with create_maintenance_engine(SERVER_URL).connect() as connection:
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


@contextmanager
def create_migrated_database():
    with reserve_database_url() as url:
        create_database_if_missing(url)
        engine = create_database_engine(url)
        apply_migrations(engine)
        engine.dispose()
        yield url


def create_settings(database_url, data_directory):
    return Settings(
        _env_file=None,
        database_url=database_url,
        data_directory=data_directory,
        rate_limit_per_minute=0,
        celery_broker_url=None,
    )


@pytest.fixture(scope="session")
def database_url():
    with create_migrated_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def missing_database_url():
    with reserve_database_url() as url:
        yield url


@pytest.fixture
def settings(database_url, engine, tmp_path):
    """Settings of an empty catalog."""
    with engine.begin() as connection:
        for table in Base.metadata.sorted_tables:
            connection.execute(table.delete())
        connection.execute(text("ALTER SEQUENCE catalog_version_number_seq RESTART"))
    return create_settings(database_url, tmp_path / "data")


@pytest.fixture(scope="session")
def starter_settings(tmp_path_factory):
    """Settings of a second database that holds the starter catalog. Tests must not change it."""
    with create_migrated_database() as url:
        settings = create_settings(url, tmp_path_factory.mktemp("starter"))
        load_catalog(settings, LoadOptions(include_starter=True))
        yield settings


@pytest.fixture
def load_records(settings, tmp_path):
    """Return a function that loads native rows, with any LoadOptions, into `settings`."""

    def load_rows(records, **options):
        path = write_json_lines(tmp_path / "catalog.jsonl", records)
        return load_catalog(settings, LoadOptions(paths=[path], **options))

    return load_rows


@pytest.fixture
def read_published_titles(settings, engine):
    """Return a function that reads all titles of the published version, by id."""

    def read_titles():
        with Session(engine) as session:
            title_ids = session.scalars(select(TitleRow.id)).all()
            return get_titles(session, get_published_version(session), title_ids)

    return read_titles
