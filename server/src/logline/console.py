"""Terminal output of the CLI: expected failures and progress."""

import re
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn

import typer
from pydantic import ValidationError

from logline.catalog.errors import CatalogError
from logline.catalog.progress import LineReporter, ReportProgress
from logline.settings import Settings, get_settings


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def require_settings() -> Settings:
    try:
        return get_settings()
    except ValidationError as error:
        details = error.errors()[0]
        name = str(details["loc"][0]).upper()
        if name == "DATABASE_URL":
            exit_with_error("Set DATABASE_URL to an address like postgresql://localhost/logline.")
        exit_with_error(f"{name}: {details['msg']}. Correct it in the environment or in .env.")


@contextmanager
def report_expected_errors() -> Iterator[None]:
    """Turn the failures that an operator can correct into one line without a traceback."""
    import psycopg
    from sqlalchemy.exc import DBAPIError

    try:
        yield
    except CatalogError as error:
        exit_with_error(str(error))
    except OSError as error:
        exit_with_error(f"{error}. Check the path, DATA_DIRECTORY and the free disk space.")
    except (DBAPIError, psycopg.Error) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        reason = str(cause).splitlines()[0].rpartition("failed: ")[2]
        if isinstance(cause, psycopg.errors.UndefinedTable | psycopg.errors.UndefinedColumn):
            exit_with_error("The database schema is missing or outdated. Run `logline migrate`.")
        if isinstance(cause, psycopg.errors.InsufficientPrivilege):
            exit_with_error(f"PostgreSQL: {reason}. Grant the right or change DATABASE_URL.")
        if not isinstance(cause, psycopg.OperationalError):
            raise
        if "database" in reason and "does not exist" in reason:
            exit_with_error(f"PostgreSQL: {reason}. Run `logline migrate --create-database`.")
        if re.search(r"\b(authentication|password|role)\b", reason):
            exit_with_error(
                f"PostgreSQL: {reason}. Set DATABASE_URL, in the environment or in .env, "
                "to an address like postgresql://USER:PASSWORD@localhost/logline."
            )
        exit_with_error(f"Cannot use PostgreSQL: {reason}. Start it, or correct DATABASE_URL.")


@contextmanager
def display_progress() -> Iterator[ReportProgress]:
    """Show progress on standard error: bars in a terminal, and lines in a log."""
    if not sys.stderr.isatty():
        yield LineReporter(lambda line: typer.echo(line, err=True))
        return

    from rich.console import Console
    from rich.progress import BarColumn, Progress, TextColumn, TimeElapsedColumn

    columns = (TextColumn("{task.description}"), BarColumn(), TextColumn("{task.fields[count]}"))
    with Progress(*columns, TimeElapsedColumn(), console=Console(stderr=True)) as progress:

        def update_bars(stage: str, completed_count: int, total_count: int | None) -> None:
            if not progress.tasks or progress.tasks[-1].description != stage:
                for task_id in progress.task_ids:
                    progress.update(task_id, completed=1, total=1)
                progress.add_task(stage, total=total_count, count="")
            count = f"{completed_count:,}" if completed_count else ""
            progress.update(
                progress.task_ids[-1], completed=completed_count, total=total_count, count=count
            )

        yield update_bars
