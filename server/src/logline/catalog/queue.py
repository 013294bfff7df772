"""The Celery configuration that the CLI and the worker share."""

from celery import Celery
from kombu.exceptions import OperationalError

from logline.catalog.errors import CatalogError
from logline.settings import Settings

# Redis delivers an unacknowledged task again after this time, so it exceeds any job's duration.
VISIBILITY_TIMEOUT_SECONDS = 12 * 60 * 60


def create_celery_app(settings: Settings) -> Celery:
    if not settings.celery_broker_url:
        raise CatalogError("Set CELERY_BROKER_URL to an address like redis://localhost:6379/0.")
    app = Celery("logline", broker=settings.celery_broker_url)
    app.conf.update(
        task_default_queue="logline",
        task_ignore_result=True,
        # Jobs are idempotent, so one that a stopped worker did not finish can run again.
        task_acks_late=True,
        broker_transport_options={"visibility_timeout": VISIBILITY_TIMEOUT_SECONDS},
        # The catalog lock serializes jobs, and a new process returns a job's memory.
        worker_concurrency=1,
        worker_prefetch_multiplier=1,
        worker_max_tasks_per_child=1,
    )
    return app


def queue_task(settings: Settings, task_name: str, *arguments: object) -> str:
    """Send a task of `logline.worker` to the broker and return the task's id."""
    try:
        with create_celery_app(settings) as app, app.connection_for_write() as connection:
            connection.ensure_connection(max_retries=0)
            return app.send_task(task_name, arguments, connection=connection).id
    except OperationalError as error:
        raise CatalogError(
            f"Cannot reach the broker: {str(error).rstrip('.')}. "
            "Start Redis, or correct CELERY_BROKER_URL."
        ) from error
