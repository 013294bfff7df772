"""The wikipedia-movie-data collection: a JSON array of the rows of Wikipedia's film lists."""

import hashlib
import re
from collections.abc import Iterator
from pathlib import Path
from urllib.parse import quote, unquote

from rapidfuzz import fuzz

from logline.catalog.importers.rows import (
    ADULT_TITLE,
    MAX_CAST_COUNT,
    ExcludedRow,
    ImportedRow,
    convert_json_records,
)
from logline.catalog.importers.text import split_synopsis, strip_wiki_markup
from logline.catalog.record import InputModel, TitleRecord
from logline.catalog.vocabulary import find_genres, map_genres
from logline.index.name_forms import normalize_title

ATTRIBUTION_TEXT = "Wikipedia contributors (CC BY-SA)"
OPENING_LENGTH = 300
MAX_RELEASE_DELAY_YEARS = 2
MIN_NAME_SIMILARITY = 70

_ARTICLE_YEAR = re.compile(r"\b(?:is|was) an? (?:[\w-]+ ){0,2}((?:18|19|20)[0-9]{2})\b")
_FILM_WORD = re.compile(
    r"\b(film|movie|documentary|serial|short|cartoon|western|comedy|drama|thriller|directed)",
    re.IGNORECASE,
)
_OTHER_SUBJECT = re.compile(
    r"^[^.]*\b(is|was) (a|an|the) ([\w-]+ ){0,3}(list|novel|play|book|album|song|poem) "
    r"(of|by|written|about)\b"
    r"|^(?:(?! is )[^.])* is an? ([\w-]+ ){0,3}(franchise|fictional character)\b"
    r"|^For the .{0,100}, see "
)
_ADULT_FILM = re.compile(r"^[^.]*\bis an? ([\w-]+ ){0,6}(pornographic|hardcore adult|softcore) ")
# The cast lists were split at commas, which left fragments such as "voices of" and "(narrator)".
_PERSON_NAME = re.compile(r"(?!The$|[JS]r\.$|.* (?:of|by|with)$)[A-ZÀ-Þ0-9][^():]{1,80}")
_DISAMBIGUATION = re.compile(r" \((?:[0-9]{4} )?film\)$")


class Movie(InputModel):
    title: str
    year: int
    cast: list[str] = []
    genres: list[str] = []
    href: str = ""
    extract: str = ""
    thumbnail: str = ""


def read_wikipedia_file(path: Path) -> Iterator[ImportedRow]:
    # Two lists can name one film, under links that redirect to the same article.
    seen_synopses: set[str] = set()
    for row in convert_json_records(path, _convert_movie):
        if not isinstance(row, TitleRecord):
            yield row
        elif row.synopsis in seen_synopses:
            yield ExcludedRow("an earlier row has the same article")
        else:
            seen_synopses.add(row.synopsis)
            yield row


def _convert_movie(value: object) -> TitleRecord | ExcludedRow:
    movie = Movie.model_validate(value)
    if not movie.href or not movie.extract:
        return ExcludedRow("no Wikipedia article")
    text = strip_wiki_markup(movie.extract)
    opening = text[:OPENING_LENGTH]
    if _ADULT_FILM.search(opening):
        return ADULT_TITLE
    if not _is_about_movie(opening, movie):
        return ExcludedRow("the article is about another work")

    article_name = unquote(movie.href)
    synopsis, plot = split_synopsis(text)
    people = [name for name in dict.fromkeys(movie.cast) if _PERSON_NAME.fullmatch(name)]
    return TitleRecord.model_validate(
        {
            "id": f"mv:wikipedia-{hashlib.sha256(article_name.encode()).hexdigest()[:16]}",
            "kind": "movie",
            "name": _DISAMBIGUATION.sub("", strip_wiki_markup(movie.title)),
            "year": _find_article_year(opening) or movie.year,
            "synopsis": synopsis,
            "plot": plot,
            "genres": map_genres(movie.genres),
            "keywords": [label.lower() for label in movie.genres if not find_genres(label)],
            "posterUrl": movie.thumbnail,
            "cast": [{"person": person} for person in people[:MAX_CAST_COUNT]],
            "attribution": [
                {
                    "text": ATTRIBUTION_TEXT,
                    "url": f"https://en.wikipedia.org/wiki/{quote(article_name, safe='(),:/#')}",
                }
            ],
        }
    )


def _find_article_year(opening: str) -> int | None:
    match = _ARTICLE_YEAR.search(opening)
    return int(match[1]) if match else None


def _is_about_movie(opening: str, movie: Movie) -> bool:
    """A list's link can lead to the source novel, a remake, a series or a filmography."""
    if not _FILM_WORD.search(opening) or _OTHER_SUBJECT.search(opening):
        return False
    if year := _find_article_year(opening):
        return abs(year - movie.year) <= MAX_RELEASE_DELAY_YEARS
    similarity = fuzz.partial_ratio(normalize_title(movie.title), normalize_title(opening))
    return similarity >= MIN_NAME_SIMILARITY
