"""The `logline` command. Commands import their modules when they run, to start quickly."""

import json
from collections.abc import Callable
from pathlib import Path
from typing import Annotated

import typer

from logline.catalog.options import FileFormat, LoadOptions
from logline.catalog.progress import ReportProgress
from logline.catalog.summary import JobSummary
from logline.console import (
    display_progress,
    exit_with_error,
    report_expected_errors,
    require_settings,
)
from logline.settings import Settings

app = typer.Typer(
    help="The Logline search server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
catalog_app = typer.Typer(help="Load and publish the title catalog.", no_args_is_help=True)
app.add_typer(catalog_app, name="catalog")

QueueOption = Annotated[bool, typer.Option("--queue", help="Run on a Celery worker.")]


@app.command("migrate")
def migrate_database(
    create_database: Annotated[
        bool, typer.Option("--create-database", help="Create the database if it is missing.")
    ] = False,
) -> None:
    """Apply the database migrations."""
    from logline.database import create_database_engine, create_database_if_missing
    from logline.migrations import apply_migrations

    settings = require_settings()
    with report_expected_errors():
        if create_database:
            create_database_if_missing(settings.database_url)
        apply_migrations(create_database_engine(settings.database_url))
    typer.echo("The database schema is up to date.")


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535, help="The port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of API processes.")] = 1,
) -> None:
    """Run the HTTP API."""
    import uvicorn

    uvicorn.run(
        "logline.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=require_settings().trusted_proxies,
        # The access log would contain client addresses, title ids and queries.
        access_log=False,
        server_header=False,
        ws="none",
    )


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    from logline.main import create_app

    # The app connects only when it starts, so any address serves.
    document = create_app(Settings(database_url="postgresql://")).openapi()
    typer.echo(json.dumps(document, indent=2))


@catalog_app.command("load")
def load_catalog(
    paths: Annotated[list[Path] | None, typer.Argument(help="The files to import.")] = None,
    file_format: Annotated[
        FileFormat, typer.Option("--format", case_sensitive=False, help="The format of the files.")
    ] = FileFormat.NATIVE,
    starter: Annotated[
        bool, typer.Option("--starter", help="Import the bundled starter catalog.")
    ] = False,
    posters: Annotated[
        Path | None,
        typer.Option(metavar="DIRECTORY", help="Import posters named by id, like mv_238.jpg."),
    ] = None,
    replace: Annotated[
        bool, typer.Option("--replace", help="Remove the titles that this load does not contain.")
    ] = False,
    skip_invalid: Annotated[
        bool, typer.Option("--skip-invalid", help="List invalid rows and load the others.")
    ] = False,
    if_empty: Annotated[
        bool,
        typer.Option("--if-empty", help="Keep a published catalog; rebuild its index if unusable."),
    ] = False,
    queue: QueueOption = False,
) -> None:
    """Validate, store, tag and index titles, then publish them."""
    if not (paths or starter or posters):
        exit_with_error("Nothing to load. Pass a file, --starter or --posters.")
    options = LoadOptions(
        # A worker has another working directory.
        paths=[path.absolute() for path in paths or []],
        file_format=file_format,
        include_starter=starter,
        posters_directory=posters.absolute() if posters else None,
        replace=replace,
        skip_invalid=skip_invalid,
        only_if_empty=if_empty,
    )
    settings = require_settings()
    if queue:
        _queue_job(settings, "load_catalog", options.model_dump(mode="json"))
    else:
        from logline.catalog import jobs

        _run_job(lambda report_progress: jobs.load_catalog(settings, options, report_progress))


@catalog_app.command("reindex")
def reindex_catalog(queue: QueueOption = False) -> None:
    """Tag and embed the stored catalog again, then publish it."""
    settings = require_settings()
    if queue:
        _queue_job(settings, "reindex_catalog")
    else:
        from logline.catalog import jobs

        _run_job(lambda report_progress: jobs.reindex_catalog(settings, report_progress))


@catalog_app.command("download-posters")
def download_posters(
    allow_private: Annotated[
        bool,
        typer.Option("--allow-private-addresses", help="Also download from private networks."),
    ] = False,
    queue: QueueOption = False,
) -> None:
    """Download each stored record's posterUrl, then publish the catalog. Resumable."""
    settings = require_settings()
    if queue:
        _queue_job(settings, "download_posters", allow_private)
    else:
        from logline.catalog import jobs

        _run_job(
            lambda report_progress: jobs.download_posters(settings, allow_private, report_progress)
        )


def _run_job(job: Callable[[ReportProgress], JobSummary]) -> None:
    with report_expected_errors(), display_progress() as report_progress:
        summary = job(report_progress)
    typer.echo("\n".join(summary.format_lines()))


def _queue_job(settings: Settings, task_name: str, *arguments: object) -> None:
    from logline.catalog.queue import queue_task

    with report_expected_errors():
        task_id = queue_task(settings, task_name, *arguments)
    typer.echo(f"Queued task {task_id}. The worker logs its progress and summary.")
