"""Genres, moods and vibes in a query's text, and in the text of a response."""

from logline.encoder import tokenize
from logline.index.label_phrases import MAX_PHRASE_LENGTH, find_label_phrases
from logline.taxonomy import Genre, Vibe

# The values that contain an abbreviation or a proper noun.
IRREGULAR_DISPLAY_NAMES: dict[str, str] = {
    Vibe.ROBOTS_AND_AI: "Robots and AI",
    Vibe.WILD_WEST: "Wild West",
    Vibe.WORLD_WAR_II: "World War II",
}


def format_label(label: str) -> str:
    """Return the display name of a genre, mood or vibe, for match reasons and inferred filters."""
    return IRREGULAR_DISPLAY_NAMES.get(label) or label[0].upper() + label[1:]


def starts_with_genre(text: str) -> bool:
    phrases = find_label_phrases(tokenize(text)[:MAX_PHRASE_LENGTH])
    return any(phrase.start == 0 and isinstance(phrase.label, Genre) for phrase in phrases)


def ends_with_label(text: str) -> bool:
    words = tokenize(text)[-MAX_PHRASE_LENGTH:]
    return any(phrase.end == len(words) for phrase in find_label_phrases(words))
