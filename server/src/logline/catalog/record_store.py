"""SQL on the source records. Every function runs inside the caller's transaction."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import groupby

from sqlalchemy import Connection, delete, distinct, func, select, text

from logline.catalog.matching import Identity
from logline.catalog.model import PosterRow, SourceRecordRow
from logline.catalog.options import SOURCE_PRECEDENCE
from logline.catalog.record import TitleRecord
from logline.database import copy_rows
from logline.titles.schemas import IndexedTitle

FETCH_ROW_COUNT = 2000

_DATA_COLUMNS = (
    "source",
    "kind",
    "name",
    "year",
    "imdb_id",
    "cast_names",
    "alternate_names",
    "vote_count",
    "popularity",
    "poster_url",
    "document",
)


@dataclass(frozen=True)
class StoredTitle:
    """The records of one title with their sources, in source precedence order."""

    id: str
    sources: list[str]
    records: list[IndexedTitle]
    poster_digest: str | None


def stage_records(connection: Connection, records: Iterable[tuple[str, TitleRecord]]) -> int:
    """Copy (source, record) pairs to a temporary table, keeping the last record of each id.

    Return the number of discarded records.
    """
    connection.execute(
        text(
            "CREATE TEMPORARY TABLE staged_record (LIKE source_record, position serial) "
            "ON COMMIT DROP"
        )
    )
    rows = (_create_row(source, record) for source, record in records)
    copy_rows(connection, "staged_record", ("id", *_DATA_COLUMNS), rows)
    connection.execute(text("ANALYZE staged_record (id, position)"))
    return connection.execute(
        text(
            "DELETE FROM staged_record USING ("
            "  SELECT id, max(position) AS position FROM staged_record"
            "  GROUP BY id HAVING count(*) > 1"
            ") AS last WHERE staged_record.id = last.id AND staged_record.position < last.position"
        )
    ).rowcount


def _create_row(source: str, record: TitleRecord) -> tuple[object, ...]:
    return (
        record.id,
        source,
        record.kind,
        record.name,
        record.year,
        record.imdb_id,
        "\n".join(credit.person for credit in record.cast),
        "\n".join(record.alternate_names),
        record.vote_count,
        record.popularity,
        record.poster_url,
        record.model_dump_json(exclude_none=True),
    )


def delete_records(connection: Connection) -> None:
    connection.execute(delete(SourceRecordRow))


def upsert_staged_records(connection: Connection) -> set[str]:
    """Store the staged records and return the ids that are new."""
    new_ids = set(
        connection.scalars(text("SELECT id FROM staged_record EXCEPT SELECT id FROM source_record"))
    )
    # An id that now names another film invalidates the matches of its title.
    connection.execute(
        text(
            "UPDATE source_record SET title_id = NULL WHERE id <> title_id AND title_id IN ("
            "  SELECT old.title_id FROM source_record AS old JOIN staged_record AS new USING (id)"
            "  WHERE coalesce(old.imdb_id <> new.imdb_id,"
            "    (old.name, old.year) IS DISTINCT FROM (new.name, new.year)))"
        )
    )
    columns = ", ".join(_DATA_COLUMNS)
    assignments = ", ".join(f"{column} = excluded.{column}" for column in _DATA_COLUMNS)
    connection.execute(
        text(
            f"INSERT INTO source_record (id, {columns}) SELECT id, {columns} FROM staged_record "
            f"ON CONFLICT (id) DO UPDATE SET {assignments}"
        )
    )
    return new_ids


def read_identities(connection: Connection) -> list[Identity]:
    query = select(
        SourceRecordRow.id,
        SourceRecordRow.title_id,
        SourceRecordRow.source,
        SourceRecordRow.kind,
        SourceRecordRow.name,
        SourceRecordRow.year,
        SourceRecordRow.imdb_id,
        SourceRecordRow.cast_names,
        SourceRecordRow.alternate_names,
    ).execution_options(yield_per=FETCH_ROW_COUNT)
    return [Identity(*row) for row in connection.execute(query)]


def store_title_ids(connection: Connection, identities: Iterable[Identity]) -> None:
    connection.execute(
        text(
            'CREATE TEMPORARY TABLE assignment (id text COLLATE "C", title_id text) ON COMMIT DROP'
        )
    )
    rows = ((identity.id, identity.title_id) for identity in identities)
    copy_rows(connection, "assignment", ("id", "title_id"), rows)
    connection.execute(text("ANALYZE assignment, source_record (id)"))
    connection.execute(
        text(
            "UPDATE source_record SET title_id = assignment.title_id FROM assignment "
            "WHERE source_record.id = assignment.id"
        )
    )
    connection.execute(text("ANALYZE source_record (title_id)"))


def count_titles(connection: Connection) -> int:
    return connection.execute(select(func.count(distinct(SourceRecordRow.title_id)))).scalar_one()


def read_votes(connection: Connection) -> Iterator[tuple[str, str, int, float | None]]:
    """Yield (source, kind, vote_count, popularity) for each record that has a vote count."""
    query = select(
        SourceRecordRow.source,
        SourceRecordRow.kind,
        SourceRecordRow.vote_count,
        SourceRecordRow.popularity,
    ).execution_options(yield_per=FETCH_ROW_COUNT)
    for source, kind, vote_count, popularity in connection.execute(query):
        if vote_count is not None:
            yield source, kind, vote_count, popularity


def read_titles(connection: Connection) -> Iterator[StoredTitle]:
    """Stream the titles in ascending id order."""
    query = (
        select(
            SourceRecordRow.title_id,
            SourceRecordRow.id,
            SourceRecordRow.source,
            SourceRecordRow.document,
            PosterRow.digest,
        )
        .outerjoin(PosterRow, PosterRow.title_id == SourceRecordRow.title_id)
        .order_by(SourceRecordRow.title_id)
        .execution_options(yield_per=FETCH_ROW_COUNT)
    )
    with connection.execute(query) as result:
        for title_id, group in groupby(result, key=lambda row: row.title_id):
            rows = sorted(group, key=lambda row: (SOURCE_PRECEDENCE.index(row.source), row.id))
            yield StoredTitle(
                id=title_id,
                sources=[row.source for row in rows],
                # Not TitleRecord: a record stays readable after its tag leaves the taxonomy.
                records=[IndexedTitle.model_validate_json(row.document) for row in rows],
                poster_digest=rows[0].digest,
            )
