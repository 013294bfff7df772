"""The catalog version that a request is answered from."""

from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import Engine
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from logline.database import CONNECT_TIMEOUT_SECONDS, create_database_engine
from logline.errors import CatalogUnavailableError
from logline.index.search_index import SearchIndex
from logline.titles import repository
from logline.titles.schemas import Title
from logline.titles.version import CatalogVersion

# More threads would only contend for the interpreter lock and hold more memory.
MAX_CONCURRENT_REQUESTS = 4


def create_serving_engine(database_url: str) -> Engine:
    """Create an engine that reads in one round trip: immutable rows need no transaction."""
    return create_database_engine(
        database_url,
        # The additional connection is the catalog watcher's.
        pool_size=MAX_CONCURRENT_REQUESTS + 1,
        isolation_level="AUTOCOMMIT",
        pool_pre_ping=False,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # Otherwise a query to a host that has gone offline blocks for about 15 minutes.
            "tcp_user_timeout": CONNECT_TIMEOUT_SECONDS * 1000,
        },
    )


@dataclass(frozen=True)
class ServedCatalog:
    """An index and the title rows of the same version."""

    version: CatalogVersion
    index: SearchIndex
    engine: Engine

    def get_titles(self, title_ids: Sequence[str]) -> dict[str, Title]:
        """Return a title for each of `title_ids`, which must all be in the index."""
        try:
            return self._read_titles(title_ids)
        except DBAPIError as error:
            if not error.connection_invalidated:
                raise
            # The connection predated a database restart, and the pool has now discarded all of
            # those. A retry here saves every other request the round trip of a pre-ping.
            return self._read_titles(title_ids)

    def _read_titles(self, title_ids: Sequence[str]) -> dict[str, Title]:
        with Session(self.engine) as session:
            titles = repository.get_titles(session, self.version, title_ids)
            # Two later loads remove this version's rows, possibly before the process switches.
            if titles.keys() != set(title_ids) and (
                published_version := repository.get_published_version(session)
            ):
                titles = repository.get_titles(session, published_version, title_ids)
        if titles.keys() != set(title_ids):
            raise CatalogUnavailableError("The catalog is being replaced. Repeat the request.")
        return titles


async def get_served_catalog(request: Request) -> AsyncIterator[ServedCatalog]:
    # As a generator, the dependency counts toward `max_concurrency` until the endpoint returns.
    yield request.app.state.catalog_watcher.get_catalog()


CatalogDependency = Annotated[
    ServedCatalog,
    Depends(get_served_catalog, scope="function", max_concurrency=MAX_CONCURRENT_REQUESTS),
]
