"""The catalog jobs, which the CLI and the Celery worker both run. Each is safe to repeat."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, Engine
from sqlalchemy.orm import Session

from logline.catalog.errors import CatalogError
from logline.catalog.importing import import_records
from logline.catalog.options import LoadOptions
from logline.catalog.posters.directory import import_posters
from logline.catalog.posters.download import download_pending_posters
from logline.catalog.progress import ReportProgress, ignore_progress
from logline.catalog.publishing import publish_version
from logline.catalog.summary import JobSummary
from logline.catalog.versions import lock_catalog, remove_old_versions
from logline.database import create_database_engine
from logline.index.errors import IndexLoadError
from logline.index.search_index import SearchIndex
from logline.settings import Settings
from logline.titles.repository import get_published_version
from logline.titles.version import CatalogVersion


def load_catalog(
    settings: Settings, options: LoadOptions, report_progress: ReportProgress = ignore_progress
) -> JobSummary:
    """Import the files and posters of `options`, and publish the result."""
    _require_existing_paths(options)
    if options.only_if_empty and (version := _find_published_version(settings)):
        try:
            SearchIndex.load(settings.get_index_directory(version))
        except IndexLoadError:
            return reindex_catalog(settings, report_progress)
        return JobSummary(version_number=version.number, is_new_version=False)

    summary = JobSummary()
    with _publish_on_exit(settings, summary, report_progress) as connection:
        import_records(connection, options, summary, report_progress)
        if options.posters_directory:
            import_posters(
                connection,
                options.posters_directory,
                settings.posters_directory,
                summary,
                report_progress,
            )
    return summary


def reindex_catalog(
    settings: Settings, report_progress: ReportProgress = ignore_progress
) -> JobSummary:
    """Tag and embed the stored records again, and publish the result."""
    return _publish_stored_records(settings, JobSummary(), report_progress)


def download_posters(
    settings: Settings,
    allow_private_addresses: bool = False,
    report_progress: ReportProgress = ignore_progress,
) -> JobSummary:
    """Download the posters that the stored records link to, and publish the result."""
    summary = JobSummary()
    with _open_engine(settings) as engine:
        download_pending_posters(
            engine, settings.posters_directory, allow_private_addresses, summary, report_progress
        )
    return _publish_stored_records(settings, summary, report_progress)


def _publish_stored_records(
    settings: Settings, summary: JobSummary, report_progress: ReportProgress
) -> JobSummary:
    with _publish_on_exit(settings, summary, report_progress):
        report_progress("Reading the stored catalog", 0, None)
    return summary


@contextmanager
def _publish_on_exit(
    settings: Settings, summary: JobSummary, report_progress: ReportProgress
) -> Iterator[Connection]:
    """Yield the locked transaction, then commit its changes together with a new version."""
    with _open_engine(settings) as engine:
        with lock_catalog(engine, report_progress) as connection:
            yield connection
            version = publish_version(connection, settings, summary, report_progress)
        report_progress("Removing old versions", 0, None)
        remove_old_versions(engine, settings, version)


@contextmanager
def _open_engine(settings: Settings) -> Iterator[Engine]:
    engine = create_database_engine(settings.database_url)
    try:
        yield engine
    finally:
        engine.dispose()


def _find_published_version(settings: Settings) -> CatalogVersion | None:
    with _open_engine(settings) as engine, Session(engine) as session:
        return get_published_version(session)


def _require_existing_paths(options: LoadOptions) -> None:
    for path in options.paths:
        if not path.exists():
            raise CatalogError(f"{path} does not exist. Check the path.")
    if options.posters_directory and not options.posters_directory.is_dir():
        raise CatalogError(f"{options.posters_directory} is not a directory. Check --posters.")
