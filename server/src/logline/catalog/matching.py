"""Decides which records of different sources describe the same title."""

import re
from collections import Counter, defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from itertools import groupby

from rapidfuzz import fuzz

from logline.catalog.options import SOURCE_PRECEDENCE
from logline.index.name_forms import normalize_numbers, normalize_title

# Pairs of (shared cast count, name similarity): the more cast in common, the less the names need.
SIMILAR_NAME_THRESHOLDS = ((2, 85), (5, 75))


@dataclass(slots=True)
class Identity:
    """The fields of a source record that identify its title."""

    id: str
    title_id: str | None
    source: str
    kind: str
    name: str
    year: int | None
    imdb_id: str | None
    cast_names: str
    alternate_names: str


def get_name_key(identity: Identity) -> tuple[str, str]:
    return identity.kind, normalize_title(identity.name)


def get_alternate_name_keys(identity: Identity) -> set[tuple[str, str]]:
    names = identity.alternate_names.splitlines()
    return {(identity.kind, normalize_title(name)) for name in names}


def get_cast(identity: Identity) -> set[str]:
    return {normalize_title(name) for name in identity.cast_names.splitlines()}


def are_years_close(first: Identity, second: Identity) -> bool:
    """Sources date a film by its premiere or by its release, which may be a year apart."""
    return first.year is None or second.year is None or abs(first.year - second.year) <= 1


def share_cast_and_period(first: Identity, second: Identity) -> bool:
    return are_years_close(first, second) and not get_cast(first).isdisjoint(get_cast(second))


def are_different_installments(first: str, second: str) -> bool:
    """Sources may omit a number that precedes a subtitle, but not one that ends a sequel's name."""
    first_numbers, second_numbers = (re.findall(r"[0-9]+", name) for name in (first, second))
    if first_numbers and second_numbers:
        return first_numbers != second_numbers
    return any(re.search(r" (?!1$)[0-9]+$", name) for name in (first, second))


def are_names_similar(first: str, second: str, shared_cast_count: int) -> bool:
    """Accept a subtitle, a prefix or another spelling, but not the number of a sequel."""
    thresholds = [score for count, score in SIMILAR_NAME_THRESHOLDS if shared_cast_count >= count]
    if not thresholds:
        return False
    first, second = (normalize_numbers(normalize_title(name)) for name in (first, second))
    is_similar = fuzz.token_set_ratio(first, second) >= min(thresholds)
    return is_similar and not are_different_installments(first, second)


class NameMatcher:
    """Matches the new records of one source to the titles of other sources.

    A title receives at most one record of a source, so each match narrows the later ones.
    """

    def __init__(self, source: str, identities: list[Identity]) -> None:
        own_records = [record for record in identities if record.source == source]
        self._assigned_title_ids = {record.title_id for record in own_records}
        self._own_counts = Counter((get_name_key(record), record.year) for record in own_records)
        self._title_ids_with_imdb_id = {record.title_id for record in identities if record.imdb_id}
        self._by_name: dict[tuple[str, str], list[Identity]] = defaultdict(list)
        self._by_alternate_name: dict[tuple[str, str], list[Identity]] = defaultdict(list)
        self._by_person_and_year: dict[tuple[str, int | None], list[Identity]] = defaultdict(list)
        for record in identities:
            if record.title_id and record.title_id not in self._assigned_title_ids:
                self._by_name[get_name_key(record)].append(record)
                for key in get_alternate_name_keys(record):
                    self._by_alternate_name[key].append(record)
                for person in get_cast(record) if record.year else ():
                    self._by_person_and_year[person, record.year].append(record)

    def match_records(self, records: list[Identity]) -> None:
        """Set `title_id` on each record that has exactly one candidate, strictest rule first."""
        rules: list[Callable[[Identity], Iterable[Identity]]] = [
            self._find_by_name_and_year,
            self._find_by_name_and_cast,
            self._find_by_alternate_name,
            self._find_by_similar_name_and_cast,
        ]
        for find_candidates in rules:
            for record in records:
                if record.title_id is None:
                    self._match_single_candidate(record, find_candidates(record))

    def _match_single_candidate(self, record: Identity, candidates: Iterable[Identity]) -> None:
        title_ids = {candidate.title_id for candidate in candidates} - self._assigned_title_ids
        if len(title_ids) == 1:
            record.title_id = title_ids.pop()
            self._assigned_title_ids.add(record.title_id)

    def _is_year_sufficient(self, record: Identity, other: Identity) -> bool:
        """Return whether the year identifies `record` among the records of its name."""
        return (
            record.year is not None
            and record.year == other.year
            and self._own_counts[get_name_key(record), record.year] == 1
            # Equal IMDb ids were matched earlier, so two IMDb ids suggest two titles.
            and not (record.imdb_id and other.title_id in self._title_ids_with_imdb_id)
        )

    def _find_by_name_and_year(self, record: Identity) -> list[Identity]:
        candidates = self._by_name.get(get_name_key(record), [])
        return [other for other in candidates if self._is_year_sufficient(record, other)]

    def _find_by_name_and_cast(self, record: Identity) -> list[Identity]:
        candidates = self._by_name.get(get_name_key(record), [])
        return [other for other in candidates if share_cast_and_period(record, other)]

    def _find_by_alternate_name(self, record: Identity) -> list[Identity]:
        candidates = list(self._by_alternate_name.get(get_name_key(record), []))
        for key in get_alternate_name_keys(record):
            candidates += self._by_name.get(key, [])
        return [
            other
            for other in candidates
            if self._is_year_sufficient(record, other) or share_cast_and_period(record, other)
        ]

    def _find_by_similar_name_and_cast(self, record: Identity) -> list[Identity]:
        candidates = [
            other
            for person in get_cast(record)
            for other in self._by_person_and_year.get((person, record.year), [])
            if other.kind == record.kind and not (record.imdb_id and other.imdb_id)
        ]
        shared_counts = Counter(other.id for other in candidates)
        return [
            other
            for other in candidates
            if are_names_similar(record.name, other.name, shared_counts[other.id])
        ]


def assign_title_ids(identities: list[Identity]) -> list[Identity]:
    """Set the missing `title_id`s and return the records that received one.

    A record that matches no title creates one under its own id. Existing assignments never
    change, so a title keeps the id under which users saved it.
    """
    new_records = sorted(
        (record for record in identities if record.title_id is None),
        key=lambda record: (SOURCE_PRECEDENCE.index(record.source), record.id),
    )
    records_by_imdb_id = {r.imdb_id: r for r in identities if r.title_id and r.imdb_id}
    for source, group in groupby(new_records, key=lambda record: record.source):
        records = list(group)
        for record in records:
            record.title_id = _find_by_imdb_id(record, records_by_imdb_id)
        if any(other.title_id and other.source != source for other in identities):
            NameMatcher(source, identities).match_records(records)
        for record in records:
            if record.title_id is None:
                record.title_id = _find_by_imdb_id(record, records_by_imdb_id) or record.id
            if record.imdb_id:
                records_by_imdb_id.setdefault(record.imdb_id, record)
    return new_records


def _find_by_imdb_id(record: Identity, records_by_imdb_id: dict[str, Identity]) -> str | None:
    other = records_by_imdb_id.get(record.imdb_id or "")
    if other is None or other.kind != record.kind:
        return None
    # An IMDb id is wrong if both the name and the year contradict it.
    is_plausible = are_years_close(record, other) or get_name_key(record) == get_name_key(other)
    return other.title_id if is_plausible else None
