"""The starter catalog as labelled data."""

from functools import cache

from logline.catalog.importers.native import read_starter_catalog
from logline.catalog.record import TitleRecord
from logline.catalog.tagging.show_genres import INFERRED_GENRES, needs_genres
from logline.titles.schemas import IndexedTitle


@cache
def load_starter_titles() -> dict[str, IndexedTitle]:
    """Return the starter titles by id."""
    records = (row for row in read_starter_catalog() if isinstance(row, TitleRecord))
    return {record.id: IndexedTitle.model_validate(record.model_dump()) for record in records}


def copy_starter_labels(title: IndexedTitle) -> None:
    """Fill the missing labels of `title` from the starter title with its id and name, if any."""
    starter_title = load_starter_titles().get(title.id)
    if starter_title is None or starter_title.name.casefold() != title.name.casefold():
        return
    if needs_genres(title):
        genres = [genre for genre in starter_title.genres if genre in INFERRED_GENRES]
        title.genres = list(dict.fromkeys([*title.genres, *genres]))
    title.moods = title.moods or list(starter_title.moods)
    title.vibes = title.vibes or list(starter_title.vibes)
    title.poster_icon_name = title.poster_icon_name or starter_title.poster_icon_name
