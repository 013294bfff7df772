"""Maps the genre and certification labels of other catalogs onto the taxonomy."""

import re
from collections.abc import Iterable
from functools import lru_cache

from logline.taxonomy import Certification, Genre

# A label implies a genre if one of these terms starts a word of it: "Crime Comedy" is both.
_GENRE_TERMS = {
    Genre.ACTION: "(?<!live.)action|martial arts|superhero|wuxia",
    Genre.ADVENTURE: "adventure|swashbuckler",
    Genre.ANIMATION: "animat|anime|stop motion",
    Genre.COMEDY: "comed|slapstick|parody|satire|mockumentary|sitcom",
    Genre.CRIME: "crime|gangster|heist|caper|noir|film noir",
    Genre.DOCUMENTARY: "documentary|rockumentary",
    Genre.DRAMA: "drama|melodrama|docudrama|tragedy",
    Genre.FAMILY: "family(?! drama| & personal)|children(?!.s issues)",
    Genre.FANTASY: "fantasy|fairy tale|sword and sorcery",
    Genre.HISTORY: "histor",
    Genre.HORROR: "horror|slasher|splatter|zombie",
    Genre.KIDS: "kids",
    Genre.MUSIC: "music|concert|operetta",
    Genre.MYSTERY: "mystery|whodunit|detective",
    Genre.NEWS: "news",
    Genre.REALITY: "reality|game show",
    Genre.ROMANCE: "roman(ce|tic)",
    Genre.SCIENCE_FICTION: "science.fiction|sci.?fi|space opera",
    Genre.SOAP: "soap",
    Genre.SPORT: "sport|boxing|baseball",
    Genre.TALK: "talk",
    Genre.THRILLER: "thriller|suspense|espionage",
    Genre.WAR: r"war\b|combat",
    Genre.WESTERN: "western",
}
_GENRE_PATTERNS = {
    genre: re.compile(rf"\b({terms})", re.IGNORECASE) for genre, terms in _GENRE_TERMS.items()
}

_CERTIFICATIONS = {value.upper(): value for value in Certification} | {
    "NR": Certification.UNRATED,
    "NOT RATED": Certification.UNRATED,
    "TV-Y7-FV": Certification.TV_Y7,
}


@lru_cache(maxsize=1024)
def find_genres(label: str) -> tuple[Genre, ...]:
    return tuple(genre for genre, pattern in _GENRE_PATTERNS.items() if pattern.search(label))


def map_genres(labels: Iterable[str]) -> list[Genre]:
    return list(dict.fromkeys(genre for label in labels for genre in find_genres(label)))


def find_certification(label: str) -> Certification | None:
    return _CERTIFICATIONS.get(label.strip().upper())
