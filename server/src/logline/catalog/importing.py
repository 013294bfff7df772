"""Reads a load's files into the stored source records and accounts for every row."""

from collections.abc import Iterator

from sqlalchemy import Connection

from logline.catalog import record_store
from logline.catalog.errors import CatalogError
from logline.catalog.importers import IMPORTERS
from logline.catalog.importers.native import read_starter_catalog
from logline.catalog.importers.rows import ExcludedRow, ImportedRow, InvalidRow
from logline.catalog.matching import assign_title_ids
from logline.catalog.options import STARTER_SOURCE, LoadOptions
from logline.catalog.progress import ReportProgress, track_progress
from logline.catalog.record import TitleRecord
from logline.catalog.summary import JobSummary

INVALID_ROW_REASON = "invalid row"
REPEATED_ID_REASON = "a later row has the same id"


def import_records(
    connection: Connection,
    options: LoadOptions,
    summary: JobSummary,
    report_progress: ReportProgress,
) -> None:
    records = _read_records(options, summary, report_progress)
    if repeated_count := record_store.stage_records(connection, records):
        summary.excluded_counts[REPEATED_ID_REASON] = repeated_count

    report_progress("Matching and storing records", 0, None)
    if options.replace:
        record_store.delete_records(connection)
    new_ids = record_store.upsert_staged_records(connection)
    assigned_records = assign_title_ids(record_store.read_identities(connection))
    record_store.store_title_ids(connection, assigned_records)

    summary.merged_count = sum(
        record.id in new_ids and record.title_id != record.id for record in assigned_records
    )
    summary.added_count = len(new_ids) - summary.merged_count
    summary.updated_count = summary.row_count - summary.excluded_counts.total() - len(new_ids)


def _read_rows(options: LoadOptions, summary: JobSummary) -> Iterator[tuple[str, ImportedRow]]:
    if options.include_starter:
        yield from ((STARTER_SOURCE, row) for row in read_starter_catalog())
    read_file = IMPORTERS[options.file_format]
    for path in options.paths:
        is_empty = True
        for row in read_file(path):
            is_empty = False
            yield options.file_format.value, row
        if is_empty:
            summary.skipped_inputs.append(f"{path}: the file has no rows")


def _read_records(
    options: LoadOptions, summary: JobSummary, report_progress: ReportProgress
) -> Iterator[tuple[str, TitleRecord]]:
    rows = _read_rows(options, summary)
    for source, row in track_progress(rows, report_progress, "Reading rows"):
        summary.row_count += 1
        match row:
            case TitleRecord():
                yield source, row
            case ExcludedRow():
                summary.excluded_counts[row.reason] += 1
            case InvalidRow() if options.skip_invalid:
                summary.excluded_counts[INVALID_ROW_REASON] += 1
                summary.skipped_inputs.append(str(row))
            case InvalidRow():
                raise CatalogError(
                    f"{row}. Nothing was changed. "
                    "Correct the row or --format, or pass --skip-invalid."
                )
