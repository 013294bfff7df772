"""Constraints on moods, the labels whose errors users notice most."""

from logline.taxonomy import MATURE_CERTIFICATIONS, Genre, Mood
from logline.titles.schemas import IndexedTitle

DEFAULT_MIN_PROBABILITY = 0.78
# The classifier overestimates the moods that depend on a title's treatment of its subject.
MIN_PROBABILITIES: dict[str, float] = {
    Mood.DARK: 0.85,
    Mood.EPIC: 0.88,
    Mood.FEEL_GOOD: 0.84,
    Mood.INSPIRING: 0.88,
    Mood.MIND_BENDING: 0.84,
    Mood.NOSTALGIC: 0.88,
    Mood.TEARJERKER: 0.9,
}
# A title that has genres needs one of these.
REQUIRED_GENRES: dict[str, set[Genre]] = {
    Mood.FUNNY: {Genre.COMEDY},
    Mood.ROMANTIC: {Genre.ROMANCE, Genre.SOAP},
    Mood.SCARY: {Genre.HORROR},
    Mood.FEEL_GOOD: {
        Genre.COMEDY,
        Genre.FAMILY,
        Genre.KIDS,
        Genre.MUSIC,
        Genre.REALITY,
        Genre.ROMANCE,
        Genre.SPORT,
    },
}
EXCLUDED_GENRES: dict[str, set[Genre]] = {
    Mood.COZY: {Genre.ACTION, Genre.HORROR, Genre.THRILLER, Genre.WAR},
    Mood.DARK: {Genre.FAMILY, Genre.KIDS},
    Mood.FEEL_GOOD: {Genre.HORROR, Genre.THRILLER},
}


def get_mood_threshold(mood: str) -> float:
    return MIN_PROBABILITIES.get(mood, DEFAULT_MIN_PROBABILITY)


def is_mood_plausible(mood: str, title: IndexedTitle) -> bool:
    """Return whether `mood` agrees with the genres and the certification of `title`."""
    if mood == Mood.COZY and title.certification in MATURE_CERTIFICATIONS:
        return False
    if title.genres and mood in REQUIRED_GENRES and REQUIRED_GENRES[mood].isdisjoint(title.genres):
        return False
    return EXCLUDED_GENRES.get(mood, set()).isdisjoint(title.genres)
