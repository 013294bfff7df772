"""The CMU Movie Summary Corpus: a directory of three tab-separated files."""

import re
from collections import defaultdict
from collections.abc import Generator, Iterator
from functools import partial
from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import Field, Json, StringConstraints

from logline.catalog.errors import CatalogError
from logline.catalog.importers.files import read_lines
from logline.catalog.importers.rows import (
    ADULT_TITLE,
    MAX_CAST_COUNT,
    ExcludedRow,
    ImportedRow,
    InvalidRow,
    convert_row,
)
from logline.catalog.importers.text import split_synopsis, strip_html, strip_wiki_markup
from logline.catalog.record import MAX_RUNTIME_MINUTES, MAX_YEAR, MIN_YEAR, InputModel, TitleRecord
from logline.catalog.vocabulary import find_genres, map_genres

ATTRIBUTION_TEXT = "Wikipedia contributors, via the CMU Movie Summary Corpus (CC BY-SA)"
_ADULT_GENRE = re.compile(r"porn|pinku|^adult$", re.IGNORECASE)
# The corpus quotes no field, and has unbalanced quotes that the csv module would misread.
_SPREADSHEET_QUOTED_FIELD = re.compile(r'"((?:[^"]|"")*)"')
# Some articles have a cast list under their plot heading.
_BULLET_LIST = re.compile(r"(?:[^*]{1,100} \*){2,}[^*]{1,100}")


class CmuRow(InputModel):
    movie_id: int = Field(ge=0)


class Movie(CmuRow):
    name: str
    release_date: Annotated[str, StringConstraints(pattern=r"^[0-9]{4}(-[0-9]{2}){0,2}$")] = ""
    runtime: float = 0
    genres: Json[dict[str, str]] = {}


class Character(CmuRow):
    character: str = ""
    actor: str = ""


class Plot(CmuRow):
    plot: str = ""


Row = TypeVar("Row", bound=CmuRow)

# The zero-based positions of the columns that are read, and the number of columns.
_LAYOUTS: dict[type[CmuRow], tuple[dict[str, int], int]] = {
    Movie: ({"movieId": 0, "name": 2, "releaseDate": 3, "runtime": 5, "genres": 8}, 9),
    Character: ({"movieId": 0, "character": 3, "actor": 8}, 13),
    Plot: ({"movieId": 0, "plot": 1}, 2),
}


def read_cmu_corpus(directory: Path) -> Iterator[ImportedRow]:
    """Yield a row per plot, and one per movie that has no plot. Only the plots are streamed."""
    movie_path = _find_file(directory, "movie.metadata.tsv")
    character_path = _find_file(directory, "character.metadata.tsv")
    plot_path = _find_file(directory, "plot_summaries.txt")

    movies: dict[int, Movie] = {}
    for _, movie in _read_table(movie_path, Movie):
        if isinstance(movie, InvalidRow):
            yield movie
        else:
            movies[movie.movie_id] = movie
    casts = yield from _read_casts(character_path)

    ids_without_plot = set(movies)
    for line_number, plot in _read_table(plot_path, Plot):
        if isinstance(plot, InvalidRow):
            yield plot
        elif plot.movie_id not in movies:
            yield ExcludedRow("plot without metadata")
        else:
            ids_without_plot.discard(plot.movie_id)
            convert = partial(_convert_movie, movies[plot.movie_id], casts.get(plot.movie_id, {}))
            yield convert_row(convert, plot.plot, plot_path, line_number)
    yield from (ExcludedRow("metadata without a plot") for _ in ids_without_plot)


def _find_file(directory: Path, name: str) -> Path:
    for path in directory.iterdir() if directory.is_dir() else ():
        if path.name.lower() in (name, f"{name}.gz"):
            return path
    raise CatalogError(f"{directory} has no {name}. Pass the directory of the unpacked corpus.")


def _read_table(path: Path, model: type[Row]) -> Iterator[tuple[int, Row | InvalidRow]]:
    positions, column_count = _LAYOUTS[model]
    for line_number, line in read_lines(path):
        columns = line.split("\t", maxsplit=column_count - 1)
        if len(columns) < column_count:
            problem = f"expected {column_count} tab-separated columns, found {len(columns)}"
            yield line_number, InvalidRow(path, line_number, problem)
        else:
            values = {name: _unquote(columns[position]) for name, position in positions.items()}
            yield line_number, convert_row(model.model_validate, values, path, line_number)


def _unquote(field: str) -> str:
    match = _SPREADSHEET_QUOTED_FIELD.fullmatch(field.strip())
    return match[1].replace('""', '"') if match else field


def _read_casts(path: Path) -> Generator[InvalidRow, None, dict[int, dict[str, str]]]:
    """Yield the invalid rows, and return each movie's characters by actor."""
    casts: dict[int, dict[str, str]] = defaultdict(dict)
    for _, row in _read_table(path, Character):
        if isinstance(row, InvalidRow):
            yield row
        elif row.actor:
            casts[row.movie_id].setdefault(row.actor, row.character)
    return casts


def _convert_movie(movie: Movie, cast: dict[str, str], text: str) -> TitleRecord | ExcludedRow:
    labels = list(movie.genres.values())
    if any(_ADULT_GENRE.search(label) for label in labels):
        return ADULT_TITLE
    text = strip_wiki_markup(text)
    if not text or _BULLET_LIST.fullmatch(text):
        return ExcludedRow("plot without prose")
    synopsis, plot = split_synopsis(text)
    year = int(movie.release_date[:4] or 0)
    runtime = round(movie.runtime)
    # The corpus has no billing order; actors with a named character tend to be the leads.
    actors = sorted(cast, key=lambda actor: not cast[actor])[:MAX_CAST_COUNT]
    return TitleRecord.model_validate(
        {
            "id": f"mv:cmu-{movie.movie_id}",
            "kind": "movie",
            "name": _unescape(movie.name),
            "year": year if MIN_YEAR <= year <= MAX_YEAR else None,
            "synopsis": synopsis,
            "plot": plot,
            "genres": map_genres(labels),
            "keywords": [label.lower() for label in labels if find_genres(label) != (label,)],
            "runtimeMin": runtime if 1 <= runtime <= MAX_RUNTIME_MINUTES else None,
            "cast": [{"person": _unescape(a), "character": _unescape(cast[a])} for a in actors],
            "attribution": [
                {
                    "text": ATTRIBUTION_TEXT,
                    "url": f"https://en.wikipedia.org/?curid={movie.movie_id}",
                }
            ],
        }
    )


def _unescape(name: str) -> str:
    return strip_html(name.replace("\\", ""))
