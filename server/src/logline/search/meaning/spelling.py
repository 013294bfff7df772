"""Correct the words that neither the encoder nor the catalog knows."""

from collections import defaultdict
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from logline.encoder import load_encoder
from logline.index.keywords import stem_word
from logline.index.tokens import TokenIndex
from logline.search.words import get_frequent_words

# Shorter words are one edit from too many others.
MIN_WORD_LENGTH = 4
MIN_WORD_LENGTH_FOR_TWO_EDITS = 7
MAX_WORD_LENGTH = 20
# The rarest words of the vocabulary include keyboard patterns and placeholder text.
KNOWN_WORD_COUNT = 30_000
# A rare word is an unlikely intention, and would turn gibberish into a query.
CORRECTION_WORD_COUNT = 20_000
# Catalog texts contain misspellings too, so one occurrence does not make a word right.
MIN_CATALOG_SHARE = 3e-5


def is_known_word(word: str, keywords: TokenIndex) -> bool:
    return word in get_frequent_words(KNOWN_WORD_COUNT) or stem_word(word) in keywords


def correct_word(word: str, keywords: TokenIndex) -> str:
    """Return the most frequent of the nearest words, or `word` if it is right or none is near."""
    if (
        word in load_encoder().vocabulary
        or not (word.isalpha() and MIN_WORD_LENGTH <= len(word) <= MAX_WORD_LENGTH)
        or len(keywords.find_documents(stem_word(word))) > MIN_CATALOG_SHARE * len(keywords)
    ):
        return word
    max_edit_count = 2 if len(word) >= MIN_WORD_LENGTH_FOR_TWO_EDITS else 1
    choices = group_words_by_initial().get(word[0], [])
    match = process.extractOne(word, choices, scorer=OSA.distance, score_cutoff=max_edit_count)
    return match[0] if match else word


@cache
def group_words_by_initial() -> dict[str, list[str]]:
    """The first letter is rarely wrong. Each group is in descending order of frequency."""
    groups = defaultdict(list)
    for word in load_encoder().vocabulary.words[:CORRECTION_WORD_COUNT]:
        groups[word[0]].append(word)
    return dict(groups)
