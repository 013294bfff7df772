"""The life cycle of catalog versions: lock, reserve, publish and remove."""

import secrets
import shutil
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, Engine, delete, func, insert, select, text, update

from logline.catalog.progress import ReportProgress
from logline.settings import Settings
from logline.titles.model import CatalogVersionRow, TitleRow
from logline.titles.version import CatalogVersion

CATALOG_LOCK_KEY = int.from_bytes(b"logline")


@contextmanager
def lock_catalog(engine: Engine, report_progress: ReportProgress) -> Iterator[Connection]:
    """Open the one transaction that may change the catalog, and commit it on success.

    If the process is killed, PostgreSQL rolls the transaction back and releases the lock.
    """
    with engine.begin() as connection:
        if not connection.scalar(select(func.pg_try_advisory_xact_lock(CATALOG_LOCK_KEY))):
            report_progress("Waiting for another catalog job to finish", 0, None)
            connection.execute(select(func.pg_advisory_xact_lock(CATALOG_LOCK_KEY)))
        yield connection


def reserve_version(engine: Engine) -> CatalogVersion:
    """Commit an unpublished version, so that a later job can remove a killed job's index."""
    index_name = secrets.token_hex(8)
    statement = insert(CatalogVersionRow).values(index_name=index_name)
    with engine.begin() as connection:
        number = connection.execute(statement.returning(CatalogVersionRow.number)).scalar_one()
    return CatalogVersion(number, index_name)


def mark_published(connection: Connection, version: CatalogVersion) -> None:
    # Without statistics on the new version number, the planner would scan all of its rows.
    connection.execute(text("ANALYZE title (version_number, id)"))
    connection.execute(
        update(CatalogVersionRow)
        .where(CatalogVersionRow.number == version.number)
        .values(published_at=func.clock_timestamp())
    )


def remove_old_versions(engine: Engine, settings: Settings, published: CatalogVersion) -> None:
    """Remove the versions before `published`, except the one that API processes may still hold."""
    is_older = CatalogVersionRow.number < published.number
    with engine.begin() as connection:
        previous_number = connection.scalar(
            select(func.max(CatalogVersionRow.number)).where(
                is_older, CatalogVersionRow.published_at.is_not(None)
            )
        )
        rows = connection.execute(
            delete(CatalogVersionRow)
            .where(is_older, CatalogVersionRow.number.is_distinct_from(previous_number))
            .returning(CatalogVersionRow.number, CatalogVersionRow.index_name)
        )
        for number, index_name in rows.all():
            connection.execute(delete(TitleRow).where(TitleRow.version_number == number))
            directory = settings.get_index_directory(CatalogVersion(number, index_name))
            if directory.exists():
                shutil.rmtree(directory)
