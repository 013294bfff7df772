import re
from dataclasses import dataclass

from logline.index.name_forms import normalize_numbers, normalize_title

TRAILING_YEAR = re.compile(r"(.+) ((?:18|19|20)\d\d)")


@dataclass(frozen=True)
class NameQuery:
    """One interpretation of the text: a normalized name, and possibly a release year."""

    name: str
    year: int | None = None


def parse_name_queries(text: str) -> list[NameQuery]:
    """Return each interpretation of `text`. A trailing year may be part of the name or not."""
    name = normalize_title(text)
    queries = [NameQuery(name)] if name else []
    if year_match := TRAILING_YEAR.fullmatch(name):
        queries.append(NameQuery(year_match[1], int(year_match[2])))
    queries += [NameQuery(normalize_numbers(query.name), query.year) for query in queries]
    return list(dict.fromkeys(queries))
