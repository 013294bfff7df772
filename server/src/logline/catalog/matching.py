"""Decides which records of different sources describe the same title."""

from collections import Counter, defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from itertools import groupby

from rapidfuzz import fuzz

from logline.catalog.options import SOURCE_PRECEDENCE
from logline.index.names import normalize_title

MIN_NAME_SIMILARITY = 85
MIN_SHARED_CAST_FOR_SIMILAR_NAME = 2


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


def get_name_key(identity: Identity) -> tuple[str, str]:
    return identity.kind, normalize_title(identity.name)


def get_cast(identity: Identity) -> set[str]:
    return {normalize_title(name) for name in identity.cast_names.splitlines()}


def are_years_close(first: Identity, second: Identity) -> bool:
    """Sources date a film by its premiere or by its release, which may be a year apart."""
    return first.year is None or second.year is None or abs(first.year - second.year) <= 1


class NameMatcher:
    """Matches the new records of one source to the titles of other sources.

    A title receives at most one record of a source, so each match narrows the later ones.
    """

    def __init__(self, source: str, identities: list[Identity]) -> None:
        own_records = [record for record in identities if record.source == source]
        self._taken_title_ids = {record.title_id for record in own_records}
        self._own_counts = Counter((get_name_key(record), record.year) for record in own_records)
        self._imdb_ids = {r.title_id: r.imdb_id for r in identities if r.title_id and r.imdb_id}
        self._by_name: dict[tuple[str, str], list[Identity]] = defaultdict(list)
        self._by_person: dict[str, list[Identity]] = defaultdict(list)
        for record in identities:
            if record.title_id and record.title_id not in self._taken_title_ids:
                self._by_name[get_name_key(record)].append(record)
                for person in get_cast(record):
                    self._by_person[person].append(record)

    def match_records(self, records: list[Identity]) -> None:
        """Set `title_id` on each record that has exactly one candidate, surest rule first."""
        rules: list[Callable[[Identity], Iterable[Identity]]] = [
            self._find_by_name_and_year,
            self._find_by_name_and_cast,
            self._find_by_similar_name_and_cast,
        ]
        for find_candidates in rules:
            for record in records:
                if record.title_id is None:
                    self._match_single_candidate(record, find_candidates(record))

    def _match_single_candidate(self, record: Identity, candidates: Iterable[Identity]) -> None:
        title_ids = {
            candidate.title_id
            for candidate in candidates
            if candidate.title_id not in self._taken_title_ids
            # Equal IMDb ids were matched earlier, so two IMDb ids mean two titles.
            and not (record.imdb_id and candidate.title_id in self._imdb_ids)
        }
        if len(title_ids) == 1:
            record.title_id = title_ids.pop()
            self._taken_title_ids.add(record.title_id)

    def _find_by_name_and_year(self, record: Identity) -> list[Identity]:
        key = get_name_key(record)
        if record.year is None or self._own_counts[key, record.year] > 1:
            return []
        return [other for other in self._by_name.get(key, []) if other.year == record.year]

    def _find_by_name_and_cast(self, record: Identity) -> list[Identity]:
        return [
            other
            for other in self._by_name.get(get_name_key(record), [])
            if are_years_close(record, other) and get_cast(record) & get_cast(other)
        ]

    def _find_by_similar_name_and_cast(self, record: Identity) -> list[Identity]:
        colleagues = [
            other
            for person in get_cast(record)
            for other in self._by_person.get(person, [])
            if other.kind == record.kind and other.year and are_years_close(record, other)
        ]
        shared_counts = Counter(other.id for other in colleagues)
        return [
            other
            for other in colleagues
            if record.year
            and shared_counts[other.id] >= MIN_SHARED_CAST_FOR_SIMILAR_NAME
            and fuzz.token_set_ratio(record.name, other.name, processor=normalize_title)
            >= MIN_NAME_SIMILARITY
        ]


def assign_title_ids(identities: list[Identity]) -> list[Identity]:
    """Set the missing `title_id`s and return the records that received one.

    A record that matches no title founds one under its own id. Existing assignments never
    change, so a title keeps the id under which users saved it.
    """
    new_records = sorted(
        (record for record in identities if record.title_id is None),
        key=lambda record: (SOURCE_PRECEDENCE.index(record.source), record.id),
    )
    title_ids_by_imdb_id = {
        (record.kind, record.imdb_id): record.title_id
        for record in identities
        if record.title_id and record.imdb_id
    }
    for source, group in groupby(new_records, key=lambda record: record.source):
        records = list(group)
        for record in records:
            record.title_id = title_ids_by_imdb_id.get((record.kind, record.imdb_id or ""))
        if any(other.title_id and other.source != source for other in identities):
            NameMatcher(source, identities).match_records(records)
        for record in records:
            title_id = record.title_id or record.id
            if record.imdb_id:
                title_id = title_ids_by_imdb_id.setdefault((record.kind, record.imdb_id), title_id)
            record.title_id = title_id
    return new_records
