"""TVmaze show objects, from the show index or with embedded cast, crew and seasons."""

from collections.abc import Iterator
from datetime import date, datetime
from pathlib import Path

from logline.catalog.importers.rows import (
    ADULT_TITLE,
    MAX_CAST_COUNT,
    ExcludedRow,
    ImportedRow,
    convert_json_records,
)
from logline.catalog.importers.text import split_synopsis, strip_html
from logline.catalog.record import InputModel, TitleRecord, find_web_url
from logline.catalog.vocabulary import map_genres

ATTRIBUTION_TEXT = "TVmaze (CC BY-SA)"


class Named(InputModel):
    name: str = ""


class Credit(InputModel):
    person: Named
    character: Named = Named()
    type: str = ""


class Embedded(InputModel):
    cast: list[Credit] = []
    crew: list[Credit] = []
    seasons: list[object] = []
    akas: list[Named] = []


class Rating(InputModel):
    average: float | None = None


class Externals(InputModel):
    imdb: str = ""


class Image(InputModel):
    original: str = ""


class Show(InputModel):
    id: int
    name: str
    url: str = ""
    type: str = ""
    genres: list[str] = []
    premiered: date | None = None
    runtime: int | None = None
    average_runtime: int | None = None
    official_site: str = ""
    summary: str = ""
    updated: datetime | None = None
    rating: Rating = Rating()
    network: Named | None = None
    web_channel: Named | None = None
    externals: Externals = Externals()
    image: Image = Image()
    embedded: Embedded = Embedded()


def read_tvmaze_file(path: Path) -> Iterator[ImportedRow]:
    return convert_json_records(path, _convert_show)


def _convert_show(value: object) -> TitleRecord | ExcludedRow:
    show = Show.model_validate(value)
    if "adult" in map(str.lower, show.genres):
        return ADULT_TITLE
    synopsis, plot = split_synopsis(strip_html(show.summary))
    # TVmaze's Family means "about a family". Its label for the taxonomy's Family is Children.
    genre_labels = [label for label in show.genres if label.lower() != "family"]
    genres = map_genres([*genre_labels, show.type])
    creators = [credit for credit in show.embedded.crew if credit.type.lower() == "creator"]
    return TitleRecord.model_validate(
        {
            "id": f"tv:tvmaze-{show.id}",
            "kind": "tv",
            "name": show.name,
            "year": show.premiered and show.premiered.year,
            "synopsis": synopsis,
            "plot": plot,
            "genres": genres,
            "keywords": [label.lower() for label in show.genres if label not in genres],
            "alternateNames": [alias.name for alias in show.embedded.akas if alias.name],
            "rating": show.rating.average,
            "runtimeMin": show.runtime or show.average_runtime or None,
            "seasons": len(show.embedded.seasons) or None,
            "posterUrl": show.image.original,
            "imdbId": show.externals.imdb,
            "cast": [{"person": credit.person.name, "role": "creator"} for credit in creators]
            + [
                {"person": credit.person.name, "character": credit.character.name}
                for credit in show.embedded.cast[:MAX_CAST_COUNT]
            ],
            "streaming": _convert_channels(show),
            "attribution": [{"text": ATTRIBUTION_TEXT, "url": show.url}],
            "fetchedAt": show.updated,
        }
    )


def _convert_channels(show: Show) -> list[dict[str, str | None]]:
    channels = [(show.network, "network"), (show.web_channel, "web")]
    options: list[dict[str, str | None]] = [
        {"label": channel.name, "kind": kind} for channel, kind in channels if channel
    ]
    if options:
        options[0]["url"] = find_web_url(show.official_site)
    return options
