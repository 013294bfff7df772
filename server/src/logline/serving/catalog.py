"""The catalog version that this process serves, and the thread that keeps it current."""

import logging
import threading
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import Engine
from sqlalchemy.exc import DBAPIError, ProgrammingError
from sqlalchemy.orm import Session

from logline.errors import CatalogUnavailableError
from logline.index.errors import IndexLoadError
from logline.index.search_index import SearchIndex
from logline.settings import Settings
from logline.titles import repository
from logline.titles.repository import CatalogVersion
from logline.titles.schemas import Title

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 0.5


@dataclass(frozen=True)
class ServedCatalog:
    """An index and the title rows of the same version."""

    version: CatalogVersion
    index: SearchIndex
    engine: Engine

    def get_titles(self, title_ids: Sequence[str]) -> dict[str, Title]:
        # The connection is held for this query alone. A session that spans the request would
        # deadlock once the waiting requests occupy every worker thread.
        with Session(self.engine) as session:
            return repository.get_titles(session, self.version, title_ids)


class CatalogWatcher:
    """Loads each newly published version. If a load fails, the previous version stays served."""

    def __init__(self, settings: Settings, engine: Engine) -> None:
        self._settings = settings
        self._engine = engine
        self._catalog: ServedCatalog | None = None
        self._failure_message = ""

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
                self._refresh_catalog()

        self._refresh_catalog()
        thread = threading.Thread(target=poll_until_stopped, daemon=True)
        thread.start()
        try:
            yield
        finally:
            stop_event.set()
            thread.join()

    def _refresh_catalog(self) -> None:
        try:
            self._load_published_version()
        except (IndexLoadError, CatalogUnavailableError) as error:
            self._log_failure(str(error))
        except ProgrammingError:
            self._log_failure("The database schema is missing or outdated. Run `logline migrate`.")
        except DBAPIError:
            self._log_failure("PostgreSQL is unreachable. Check the server and DATABASE_URL.")
        else:
            self._failure_message = ""

    def _load_published_version(self) -> None:
        with Session(self._engine) as session:
            version = repository.get_published_version(session)
        if version is None:
            raise CatalogUnavailableError(
                "No catalog is published. Run `logline catalog load --starter`."
            )
        if self._catalog is None or self._catalog.version != version:
            index = SearchIndex.load(self._settings.get_index_directory(version))
            self._catalog = ServedCatalog(version, index, self._engine)
            logger.info("Serving catalog version %d: %d titles", version.number, len(index.columns))

    def _log_failure(self, message: str) -> None:
        if message != self._failure_message:
            logger.error(message)
        self._failure_message = message


async def get_served_catalog(request: Request) -> ServedCatalog:
    watcher: CatalogWatcher = request.app.state.catalog_watcher
    return watcher.get_catalog()


CatalogDependency = Annotated[ServedCatalog, Depends(get_served_catalog)]
