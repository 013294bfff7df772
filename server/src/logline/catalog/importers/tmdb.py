"""TMDB movie and TV detail responses, with any of the `append_to_response` sections."""

from collections.abc import Iterator
from datetime import date
from pathlib import Path

from pydantic import Field

from logline.catalog.importers.rows import (
    ADULT_TITLE,
    MAX_CAST_COUNT,
    ExcludedRow,
    ImportedRow,
    convert_json_records,
)
from logline.catalog.record import ID_PREFIXES, InputModel, TitleRecord, find_web_url
from logline.catalog.vocabulary import find_certification, map_genres

COUNTRY_CODE = "US"
MAX_ALTERNATE_NAME_COUNT = 20


class Named(InputModel):
    name: str


class Credit(Named):
    character: str = ""
    job: str = ""


class Credits(InputModel):
    cast: list[Credit] = []
    crew: list[Credit] = []


class Release(InputModel):
    certification: str = ""


class Entry(InputModel):
    """An item of the sections that list keywords, titles, ratings, releases or videos."""

    country_code: str = Field(default="", alias="iso_3166_1")
    name: str = ""
    title: str = ""
    rating: str = ""
    release_dates: list[Release] = []
    key: str = ""
    site: str = ""
    type: str = ""
    official: bool = False


class Section(InputModel):
    """TV responses always list under `results`; movie responses use two other keys as well."""

    results: list[Entry] = []
    keywords: list[Entry] = []
    titles: list[Entry] = []

    @property
    def entries(self) -> list[Entry]:
        return self.results + self.keywords + self.titles


class Provider(InputModel):
    provider_name: str


class Offers(InputModel):
    link: str = ""
    flatrate: list[Provider] = []
    free: list[Provider] = []
    ads: list[Provider] = []
    rent: list[Provider] = []
    buy: list[Provider] = []


class WatchProviders(InputModel):
    results: dict[str, Offers] = {}


class ExternalIds(InputModel):
    imdb_id: str = ""


class Details(InputModel):
    id: int
    adult: bool = False
    title: str = ""
    name: str = ""
    original_title: str = ""
    original_name: str = ""
    overview: str = ""
    tagline: str = ""
    homepage: str = ""
    release_date: date | None = None
    first_air_date: date | None = None
    runtime: int = 0
    episode_run_time: list[int] = []
    number_of_seasons: int = 0
    vote_average: float = 0
    vote_count: int = 0
    popularity: float | None = None
    poster_path: str = ""
    imdb_id: str = ""
    external_ids: ExternalIds = ExternalIds()
    genres: list[Named] = []
    created_by: list[Named] = []
    networks: list[Named] = []
    credits: Credits = Credits()
    keywords: Section = Section()
    alternative_titles: Section = Section()
    release_dates: Section = Section()
    content_ratings: Section = Section()
    videos: Section = Section()
    watch_providers: WatchProviders = Field(default=WatchProviders(), alias="watch/providers")


def read_tmdb_file(path: Path) -> Iterator[ImportedRow]:
    return convert_json_records(path, _convert_details)


def _convert_details(value: object) -> TitleRecord | ExcludedRow:
    details = Details.model_validate(value)
    if details.adult:
        return ADULT_TITLE
    kind = "movie" if details.title else "tv"
    first_date = details.release_date or details.first_air_date
    offers = details.watch_providers.results.get(COUNTRY_CODE, Offers())
    attribution = [
        {"text": "Data from TMDB", "url": f"https://www.themoviedb.org/{kind}/{details.id}"}
    ]
    if offers.link:
        attribution.append({"text": "Streaming availability from JustWatch", "url": offers.link})
    poster_url = details.poster_path and f"https://image.tmdb.org/t/p/w780{details.poster_path}"
    return TitleRecord.model_validate(
        {
            "id": f"{ID_PREFIXES[kind]}tmdb-{details.id}",
            "kind": kind,
            "name": details.title or details.name,
            "year": first_date and first_date.year,
            "synopsis": details.overview,
            "tagline": details.tagline,
            "genres": map_genres(genre.name for genre in details.genres),
            "keywords": [entry.name for entry in details.keywords.entries],
            "alternateNames": _find_alternate_names(details),
            "certification": _find_certification(details),
            "rating": details.vote_average if details.vote_count else None,
            "voteCount": details.vote_count,
            "popularity": details.popularity,
            "runtimeMin": details.runtime or next(iter(details.episode_run_time), 0) or None,
            "seasons": details.number_of_seasons or None,
            "posterUrl": poster_url,
            "trailerUrl": _find_trailer_url(details),
            "imdbId": details.imdb_id or details.external_ids.imdb_id,
            "cast": _convert_credits(details),
            "streaming": _convert_channels(details, offers),
            "attribution": attribution,
        }
    )


def _find_alternate_names(details: Details) -> list[str]:
    names = [details.original_title, details.original_name]
    names += [entry.title for entry in details.alternative_titles.entries]
    unique_names = [n for n in dict.fromkeys(names) if n not in ("", details.title, details.name)]
    return unique_names[:MAX_ALTERNATE_NAME_COUNT]


def _find_certification(details: Details) -> str | None:
    labels = [
        label
        for entry in details.release_dates.entries + details.content_ratings.entries
        if entry.country_code.upper() == COUNTRY_CODE
        for label in (entry.rating, *(release.certification for release in entry.release_dates))
    ]
    return next(filter(None, map(find_certification, labels)), None)


def _find_trailer_url(details: Details) -> str | None:
    trailers = [
        video
        for video in details.videos.entries
        if (video.site.lower(), video.type.lower()) == ("youtube", "trailer") and video.key
    ]
    trailer = max(trailers, key=lambda video: video.official, default=None)
    return f"https://www.youtube.com/watch?v={trailer.key}" if trailer else None


def _convert_credits(details: Details) -> list[dict[str, str]]:
    directors = [credit for credit in details.credits.crew if credit.job.lower() == "director"]
    return [
        *({"person": person.name, "role": "creator"} for person in details.created_by),
        *({"person": person.name, "role": "director"} for person in directors),
        *(
            {"person": credit.name, "character": credit.character}
            for credit in details.credits.cast[:MAX_CAST_COUNT]
        ),
    ]


def _convert_channels(details: Details, offers: Offers) -> list[dict[str, str | None]]:
    homepage = find_web_url(details.homepage) if len(details.networks) == 1 else None
    channels = {network.name: ("network", homepage) for network in details.networks}
    for provider in offers.flatrate + offers.free + offers.ads:
        channels.setdefault(provider.provider_name, ("web", offers.link))
    for provider in offers.rent + offers.buy:
        channels.setdefault(provider.provider_name, ("store", offers.link))
    return [{"label": label, "kind": kind, "url": url} for label, (kind, url) in channels.items()]
