from sqlalchemy import Connection, select
from sqlalchemy.dialects.postgresql import insert

from logline.catalog.model import PosterRow, SourceRecordRow
from logline.catalog.options import SOURCE_PRECEDENCE


def find_title_id(connection: Connection, record_id: str) -> str | None:
    query = select(SourceRecordRow.title_id).where(SourceRecordRow.id == record_id)
    return connection.scalar(query)


def upsert_poster(
    connection: Connection, title_id: str, digest: str, source_url: str | None
) -> None:
    values = {"digest": digest, "source_url": source_url}
    connection.execute(
        insert(PosterRow)
        .values(title_id=title_id, **values)
        .on_conflict_do_update(index_elements=[PosterRow.title_id], set_=values)
    )


def find_pending_downloads(connection: Connection) -> list[tuple[str, str]]:
    """Return (title id, URL) for the titles whose poster is missing or came from another URL.

    A poster from a local directory is never replaced by a download.
    """
    rows = connection.execute(
        select(SourceRecordRow.title_id, SourceRecordRow.source, SourceRecordRow.poster_url)
        .where(SourceRecordRow.poster_url.is_not(None))
        .order_by(SourceRecordRow.id)
    )
    urls: dict[str, str] = {}
    for row in sorted(rows, key=lambda row: SOURCE_PRECEDENCE.index(row.source)):
        urls.setdefault(row.title_id, row.poster_url)
    for title_id, source_url in connection.execute(
        select(PosterRow.title_id, PosterRow.source_url)
    ):
        if source_url in (None, urls.get(title_id)):
            urls.pop(title_id, None)
    return list(urls.items())
