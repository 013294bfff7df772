"""Find the genres, moods and vibes that a text names, by their names or synonyms."""

from collections.abc import Sequence
from dataclasses import dataclass

from logline.encoder import tokenize
from logline.taxonomy import Genre, Mood, Tag, Vibe

# In a sentence, these genre names are nearly always ordinary words.
AMBIGUOUS_PHRASES = frozenset(
    {Genre.FAMILY, Genre.KIDS, Genre.NEWS, Genre.REALITY, Genre.SOAP, Genre.TALK}
)


@dataclass(frozen=True)
class LabelPhrase:
    """A phrase that names `label`, at `words[start:end]`."""

    label: Tag
    start: int
    end: int


def remove_plural(word: str) -> str:
    # Stemming would be too coarse: it equates "animated" with "animals".
    return word.removesuffix("s") if len(word) > 3 else word


LABELS_BY_PHRASE: dict[tuple[str, ...], Tag] = {
    tuple(map(remove_plural, tokenize(phrase))): label
    for label in (*Genre, *Mood, *Vibe)
    for phrase in label.phrases
    if phrase not in AMBIGUOUS_PHRASES
}
FIRST_WORDS = frozenset(phrase[0] for phrase in LABELS_BY_PHRASE)
MAX_PHRASE_LENGTH = max(map(len, LABELS_BY_PHRASE))


def find_label_phrases(words: Sequence[str]) -> list[LabelPhrase]:
    """Return the longest non-overlapping phrases among the tokenized `words`, left to right."""
    singulars = tuple(map(remove_plural, words))
    phrases: list[LabelPhrase] = []
    for start, word in enumerate(singulars):
        if word not in FIRST_WORDS or (phrases and start < phrases[-1].end):
            continue
        for end in range(min(start + MAX_PHRASE_LENGTH, len(words)), start, -1):
            if label := LABELS_BY_PHRASE.get(singulars[start:end]):
                phrases.append(LabelPhrase(label, start, end))
                break
    return phrases
