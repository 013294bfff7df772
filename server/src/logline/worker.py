"""The Celery worker: `celery -A logline.worker worker`."""

from celery.utils.log import get_task_logger

from logline.catalog import jobs
from logline.catalog.errors import CatalogError
from logline.catalog.options import LoadOptions
from logline.catalog.progress import LineReporter
from logline.catalog.queue import create_celery_app
from logline.catalog.summary import JobSummary
from logline.settings import get_settings

logger = get_task_logger(__name__)

try:
    app = create_celery_app(get_settings())
except CatalogError as error:
    raise SystemExit(f"Error: {error}") from error


def log_line(line: str) -> None:
    logger.info("%s", line)


def log_summary(summary: JobSummary) -> None:
    for line in summary.format_lines():
        log_line(line)


@app.task(name="load_catalog", throws=(CatalogError,))
def load_catalog(options: dict[str, object]) -> None:
    load_options = LoadOptions.model_validate(options)
    log_summary(jobs.load_catalog(get_settings(), load_options, LineReporter(log_line)))


@app.task(name="reindex_catalog", throws=(CatalogError,))
def reindex_catalog() -> None:
    log_summary(jobs.reindex_catalog(get_settings(), LineReporter(log_line)))


@app.task(name="download_posters", throws=(CatalogError,))
def download_posters(allow_private_addresses: bool) -> None:
    log_summary(
        jobs.download_posters(get_settings(), allow_private_addresses, LineReporter(log_line))
    )
