from collections import Counter
from dataclasses import dataclass, field


def _format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


@dataclass
class JobSummary:
    """The outcome of a catalog job. Each row read is added, updated, merged or left out."""

    version_number: int = 0
    is_new_version: bool = True
    title_count: int = 0
    row_count: int = 0
    added_count: int = 0
    updated_count: int = 0
    merged_count: int = 0
    excluded_counts: Counter[str] = field(default_factory=Counter)
    poster_count: int = 0
    skipped_inputs: list[str] = field(default_factory=list)
    """One message per invalid row, empty file or unusable poster."""

    def format_lines(self) -> list[str]:
        if not self.is_new_version:
            return [f"Catalog version {self.version_number} is already published."]
        lines = [f"Skipped {message}" for message in self.skipped_inputs]
        if self.row_count:
            lines.append(
                f"Read {_format_count(self.row_count, 'row')}: {self.added_count:,} added, "
                f"{self.updated_count:,} updated, {self.merged_count:,} merged, "
                f"{self.excluded_counts.total():,} left out."
            )
            lines += [
                f"  {count:,} left out: {reason}"
                for reason, count in self.excluded_counts.most_common()
            ]
        if self.poster_count:
            lines.append(f"Stored {_format_count(self.poster_count, 'poster')}.")
        titles = _format_count(self.title_count, "title")
        lines.append(f"Published catalog version {self.version_number} with {titles}.")
        return lines
