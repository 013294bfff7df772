"""Exclusions: "not horror", "no romance or zombies", "i hate musicals", "nothing gory"."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

import numpy as np

from logline.encoder import load_encoder
from logline.index.arrays import Mask
from logline.index.keywords import stem_word
from logline.index.label_phrases import MAX_PHRASE_LENGTH, find_label_phrases
from logline.index.search_index import SearchIndex
from logline.search.filtering import build_any_label_mask
from logline.search.inference.inference import Inference, has_prefix, is_request
from logline.search.labels import ends_with_label, format_label, starts_with_genre
from logline.search.words import is_content_word, measure_specificity
from logline.taxonomy import MATURE_CERTIFICATIONS, Genre, Mood, Tag, Vibe

NEGATION = re.compile(
    r"(?:\b(?:(?P<plain>not|no|non|neither|without|nothing|except|excluding|minus|anything but"
    r"|other than|(?:is|are|was)n'?t|(?:don'?t|do not) (?:want|like|feel like))"
    r"|(?P<dislike>avoid|skip|exclude|less|hate|dislike|can'?t stand|(?:sick|tired) of|won'?t))"
    r"[- ]|(?<!\S)-(?=\w))"
    r"(?:(?:an?|any|anything|too|very|so|that|really|much|more|into|be|being|about|with"
    r"|in the mood for) )*"
)
# A dislike is the user's own only here. In "a soldier tired of war" it is a character's.
SPEAKER_PREFIX = re.compile(r"(?:^ *|[,.;] |\b(?:i|i'?m|i am|we|but|that|please|something) )$")
LIST_JOINER = re.compile(r",? (?:or|nor|(?P<and>and)) (?:an? )?| ?/ ?|(?P<comma>, )")
WORD = re.compile(r"[^\W_]+")
CLAUSE_START = re.compile(r"(?:^ *|[,.;] |\bbut )$")
CLAUSE_END = re.compile(r"(?: please)? *(?:[,.;!]|$)")

# Excluding the mood alone would leave the genre that users mean by it.
GENRES_BY_MOOD: dict[Tag, Tag] = {Mood.SCARY: Genre.HORROR}
# Few synopses state that a title is violent, so its labels decide.
VIOLENCE_WORDS = frozenset({"blood", "bloody", "gore", "gory", "graphic", "violence", "violent"})
VIOLENCE_LABELS = (*MATURE_CERTIFICATIONS, Mood.DARK, Vibe.SLASHER)
VIOLENCE_KEY = "exclude:violence"


@dataclass(frozen=True)
class ListItem:
    label: Tag
    # The index after the label's phrase.
    end: int
    follows_comma: bool


def infer_negations(text: str, index: SearchIndex) -> Iterator[Inference]:
    states_requirements = is_request(text)
    for negation in NEGATION.finditer(text):
        if not (negation["plain"] or states_requirements):
            continue
        if negation["dislike"] and not has_prefix(text, negation.start(), SPEAKER_PREFIX):
            continue
        items = read_label_list(text, negation.end())
        for item in items:
            # In a plot description, "no magic" or "not happy" is part of the story.
            if states_requirements or isinstance(item.label, Genre):
                yield exclude_label(item.label, (negation.start(), item.end), index)
        if states_requirements and negation["plain"] and not items:
            yield from infer_negated_word(text, negation, index)


def read_label_list(text: str, start: int) -> list[ListItem]:
    """Return the labels of the list that begins at `start`."""
    items: list[ListItem] = []
    joiner = None
    while phrase := read_label(text, start):
        label, end = phrase
        # "not scary and funny" asks for funny.
        if joiner and joiner["and"] and isinstance(label, Mood):
            break
        items.append(ListItem(label, end, follows_comma=bool(joiner and joiner["comma"])))
        joiner = LIST_JOINER.match(text, end)
        if joiner is None:
            break
        start = joiner.end()
    # Commas join "no aliens, robots or magic", but separate "no romance, funny".
    while items and items[-1].follows_comma:
        items.pop()
    return items


def read_label(text: str, start: int) -> tuple[Tag, int] | None:
    """Return the label whose phrase begins at `start`, and the index after that phrase."""
    clause = text[start:].partition(",")[0]
    words = list(islice(WORD.finditer(clause), MAX_PHRASE_LENGTH))
    phrases = find_label_phrases([word[0] for word in words])
    if not phrases or phrases[0].start > 0:
        return None
    return phrases[0].label, start + words[phrases[0].end - 1].end()


def exclude_label(label: Tag, span: tuple[int, int], index: SearchIndex) -> Inference:
    is_excluded = build_any_label_mask(index.columns, [label, GENRES_BY_MOOD.get(label, label)])
    negation_word = "Not" if isinstance(label, Mood) else "No"
    return create_exclusion(label, f"{negation_word} {format_label(label)}", span, is_excluded)


def infer_negated_word(
    text: str, negation: re.Match[str], index: SearchIndex
) -> Iterator[Inference]:
    """Exclude by a word that names no label. In the description it would find its opposite."""
    word_match = WORD.match(text, negation.end())
    if word_match is None:
        return
    word, start, end = word_match[0], negation.start(), word_match.end()
    span = (start, end)
    # "horror without clowns" and "no clowns, please" qualify; "a man with no name" does not.
    starts_clause = has_prefix(text, start, CLAUSE_START) or ends_with_label(text[:start])
    ends_clause = CLAUSE_END.match(text, end) or starts_with_genre(text[end:])
    if not (ends_clause and word.isalpha() and word in load_encoder().vocabulary):
        return

    if word in VIOLENCE_WORDS:
        is_excluded = build_any_label_mask(index.columns, VIOLENCE_LABELS)
        yield create_exclusion("violence", "No Graphic Violence", span, is_excluded)
    elif starts_clause and is_content_word(word) and measure_specificity(word) == 1:
        negation_word = "No" if negation["plain"] in ("no", "without") else "Not"
        is_excluded = index.keywords.build_document_mask(stem_word(word))
        yield create_exclusion(word, f"{negation_word} {word.capitalize()}", span, is_excluded)


def create_exclusion(name: str, label: str, span: tuple[int, int], is_excluded: Mask) -> Inference:
    fits = (~is_excluded).astype(np.float32)
    return Inference("exclusion", f"exclude:{name}", label, span, fits, is_certain=True)
