"""Turns the stored source records into the rows and the index of a new catalog version."""

from collections.abc import Iterator
from itertools import islice

from sqlalchemy import Connection

from logline.catalog import record_store
from logline.catalog.audience import ScaleKey, VoteScale, create_vote_scales, get_scale_key
from logline.catalog.errors import CatalogError
from logline.catalog.merging import merge_records
from logline.catalog.posters.images import DETAIL_SIZE, LIST_SIZE, get_poster_url
from logline.catalog.progress import ReportProgress, track_progress
from logline.catalog.record_store import StoredTitle
from logline.catalog.summary import JobSummary
from logline.catalog.tagging import tag_titles
from logline.catalog.versions import mark_published, reserve_version
from logline.database import copy_rows
from logline.index.build import build_index
from logline.settings import Settings
from logline.titles.model import TitleRow
from logline.titles.schemas import IndexedTitle, Title
from logline.titles.version import CatalogVersion

BATCH_SIZE = 2000
_SERVED_FIELDS = set(Title.model_fields)


def publish_version(
    connection: Connection,
    settings: Settings,
    summary: JobSummary,
    report_progress: ReportProgress,
) -> CatalogVersion:
    """Build a version. It becomes visible when the transaction of `connection` commits."""
    title_count = record_store.count_titles(connection)
    if title_count == 0:
        cause = f" Skipped {summary.skipped_inputs[0]}." if summary.skipped_inputs else ""
        raise CatalogError(
            f"There are no titles to publish.{cause} Load a file that has some, or use --starter."
        )
    version = reserve_version(connection.engine)

    def store_and_track_titles() -> Iterator[IndexedTitle]:
        titles = _store_titles(connection, version)
        yield from track_progress(titles, report_progress, "Tagging and embedding", title_count)
        report_progress("Building the index", 0, None)

    index_directory = settings.get_index_directory(version)
    index_directory.parent.mkdir(parents=True, exist_ok=True)
    build_index(store_and_track_titles(), index_directory)
    report_progress("Publishing", 0, None)
    mark_published(connection, version)
    summary.version_number, summary.title_count = version.number, title_count
    return version


def _store_titles(connection: Connection, version: CatalogVersion) -> Iterator[IndexedTitle]:
    """Write the served rows of `version` in batches, and yield each title for the index."""
    scales = create_vote_scales(record_store.read_votes(connection))
    titles = (_create_title(stored, scales) for stored in record_store.read_titles(connection))
    while batch := list(islice(titles, BATCH_SIZE)):
        tagged_titles = tag_titles(batch)
        rows = (
            (version.number, title.id, title.model_dump_json(include=_SERVED_FIELDS))
            for title in tagged_titles
        )
        copy_rows(connection, TitleRow.__tablename__, ("version_number", "id", "document"), rows)
        yield from tagged_titles


def _create_title(stored: StoredTitle, scales: dict[ScaleKey, VoteScale]) -> IndexedTitle:
    title = merge_records(stored.records)
    title.id = stored.id
    # The record's own poster URL points at a third party and must not reach the app.
    digest = stored.poster_digest
    title.poster_url = get_poster_url(digest, DETAIL_SIZE) if digest else None
    title.thumbnail_url = get_poster_url(digest, LIST_SIZE) if digest else None
    if title.vote_count is not None:
        vote_counts = [record.vote_count for record in stored.records]
        vote_source = stored.sources[vote_counts.index(title.vote_count)]
        scale = scales[get_scale_key(vote_source, title.kind)]
        title.is_hidden_gem = scale.is_hidden_gem(title)
        if title.popularity is None:
            title.popularity = scale.estimate_popularity(title.vote_count)
    return title
