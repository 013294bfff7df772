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
        raise CatalogError(
            "There are no titles to publish. Load a file that has some, or use --starter."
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
    record = merge_records(stored.records)
    # The record's poster URL points at a third party and must not reach the app.
    title = IndexedTitle.model_validate(record.model_dump(exclude={"poster_url"}))
    title.id = stored.id
    if stored.poster_digest:
        title.poster_url = get_poster_url(stored.poster_digest, DETAIL_SIZE)
        title.thumbnail_url = get_poster_url(stored.poster_digest, LIST_SIZE)
    if record.vote_count is not None:
        vote_counts = [other.vote_count for other in stored.records]
        vote_source = stored.sources[vote_counts.index(record.vote_count)]
        scale = scales[get_scale_key(vote_source, record.kind)]
        title.is_hidden_gem = scale.is_hidden_gem(record)
        if title.popularity is None:
            title.popularity = scale.estimate_popularity(record.vote_count)
    return title
