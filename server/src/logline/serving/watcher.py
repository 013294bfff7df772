"""The thread that keeps a process on the published catalog version."""

import logging
import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from sqlalchemy import Engine
from sqlalchemy.exc import DBAPIError, ProgrammingError
from sqlalchemy.orm import Session

from logline.errors import CatalogUnavailableError
from logline.index.errors import IndexLoadError
from logline.index.search_index import SearchIndex
from logline.serving.catalog import ServedCatalog
from logline.serving.logs import describe_exception
from logline.settings import Settings
from logline.titles.repository import get_published_version
from logline.titles.version import CatalogVersion

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 0.5
# A load reads the whole index, so the delay between attempts at one version doubles.
FIRST_RETRY_DELAY_SECONDS = 1.0
MAX_RETRY_DELAY_SECONDS = 300.0


@dataclass(frozen=True)
class LoadFailure:
    version: CatalogVersion
    message: str
    retry_delay_seconds: float
    monotonic_time: float


class CatalogWatcher:
    """Loads each newly published version. If a load fails, the previous version stays served."""

    def __init__(self, settings: Settings, engine: Engine) -> None:
        self._settings = settings
        self._engine = engine
        self._catalog: ServedCatalog | None = None
        self._load_failure: LoadFailure | None = None
        self._logged_message: str | None = None

    def get_catalog(self) -> ServedCatalog:
        if self._catalog is None:
            raise CatalogUnavailableError("No catalog is loaded. The server log names the cause.")
        return self._catalog

    @contextmanager
    def watch_versions(self) -> Iterator[None]:
        """Load the published version, then poll for new ones until the context exits."""
        stop_event = threading.Event()

        def poll_until_stopped() -> None:
            while not stop_event.wait(POLL_INTERVAL_SECONDS):
                self.refresh_catalog()

        self.refresh_catalog()
        thread = threading.Thread(target=poll_until_stopped, name="catalog-watcher", daemon=True)
        thread.start()
        try:
            yield
        finally:
            stop_event.set()
            thread.join()

    def refresh_catalog(self) -> None:
        """Switch to the published version. A failure is logged once and never raised."""
        try:
            message = self._switch_to_published_version()
        except ProgrammingError:
            message = "The database schema is missing or outdated. Run `logline migrate`."
        except DBAPIError:
            message = "PostgreSQL is unreachable. Check the server and DATABASE_URL."
        except Exception as error:
            message = f"Cannot read the published version: {describe_exception(error)}"

        if message and message != self._logged_message:
            logger.error("%s", message)
        elif self._logged_message and not message:
            logger.info("The catalog is available and current.")
        self._logged_message = message

    def _switch_to_published_version(self) -> str | None:
        """Return why the published version is not served, or None if it is."""
        with Session(self._engine) as session:
            version = get_published_version(session)
        if version is None:
            return "No catalog is published. Run `logline catalog load --starter`."
        if self._catalog and self._catalog.version == version:
            return None

        retry_delay = FIRST_RETRY_DELAY_SECONDS
        if (failure := self._load_failure) and failure.version == version:
            if time.monotonic() < failure.monotonic_time + failure.retry_delay_seconds:
                return failure.message
            retry_delay = min(2 * failure.retry_delay_seconds, MAX_RETRY_DELAY_SECONDS)

        try:
            index = self._load_index(version)
        except IndexLoadError as error:
            self._load_failure = LoadFailure(version, str(error), retry_delay, time.monotonic())
            return str(error)
        self._catalog = ServedCatalog(version, index, self._engine)
        logger.info("Serving catalog version %d: %d titles", version.number, len(index.columns))
        return None

    def _load_index(self, version: CatalogVersion) -> SearchIndex:
        directory = self._settings.get_index_directory(version)
        try:
            return SearchIndex.load(directory)
        except IndexLoadError:
            raise
        except Exception as error:
            # No request reaches this thread, so the exception's message is safe to log.
            raise IndexLoadError(f"Index {directory} cannot be loaded: {error!r}") from error
