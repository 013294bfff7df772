"""Progress reports of catalog jobs."""

import time
from collections.abc import Callable, Iterable, Iterator
from typing import TypeVar

Item = TypeVar("Item")

ReportProgress = Callable[[str, int, int | None], None]
"""Receives the stage's name, the completed count and the total count, if it is known."""

REPORT_INTERVAL_ITEMS = 100
LINE_INTERVAL_SECONDS = 5


def ignore_progress(stage: str, completed_count: int, total_count: int | None) -> None:
    """Discard a report."""


def track_progress(
    items: Iterable[Item],
    report_progress: ReportProgress,
    stage: str,
    total_count: int | None = None,
) -> Iterator[Item]:
    completed_count = 0
    report_progress(stage, completed_count, total_count)
    for completed_count, item in enumerate(items, start=1):
        yield item
        if completed_count % REPORT_INTERVAL_ITEMS == 0:
            report_progress(stage, completed_count, total_count)
    report_progress(stage, completed_count, completed_count)


class LineReporter:
    """Reports progress to a log: a line per stage, and one every LINE_INTERVAL_SECONDS."""

    def __init__(self, write_line: Callable[[str], None]) -> None:
        self._write_line = write_line
        self._stage = ""
        self._written_at = 0.0

    def __call__(self, stage: str, completed_count: int, total_count: int | None) -> None:
        now = time.monotonic()
        if stage == self._stage and now - self._written_at < LINE_INTERVAL_SECONDS:
            return
        self._stage, self._written_at = stage, now
        total = f" of {total_count:,}" if total_count else ""
        self._write_line(f"{stage}: {completed_count:,}{total}" if completed_count else stage)
