"""How much a query's word says about a title."""

from collections.abc import Sequence
from functools import cache

import numpy as np

from logline.encoder import load_encoder, tokenize
from logline.index.keywords import STOP_WORDS
from logline.index.label_phrases import LabelPhrase

# Words about the act of searching, which say nothing of a title.
REQUEST_WORDS = frozenset(
    tokenize(
        "anything best film films find flick good great help like looking mood movie movies need"
        " nice please recommend recommendation recommendations remember see series show shows"
        " something stuff suggest tonight top tv want watch watched watching"
    )
)
QUALITY_WORDS = frozenset(
    tokenize("acclaimed best good great greatest highest highly masterpieces rated top")
)
# Without another detail, as in "popular shows" but not "popular girl", these describe no story.
BROWSING_WORDS = QUALITY_WORDS | frozenset(
    tokenize("binge bored critically ever popular random surprise trending whatever")
)
FREQUENT_WORD_COUNT = 2000


def is_content_word(word: str) -> bool:
    return word not in STOP_WORDS and word not in REQUEST_WORDS


def select_content_words(
    words: Sequence[str], phrases: Sequence[LabelPhrase]
) -> tuple[list[str], list[str]]:
    """Return the words that say something of a title, and those of them outside `phrases`."""
    label_indices = {index for phrase in phrases for index in range(phrase.start, phrase.end)}
    label_words = [words[index] for index in sorted(label_indices)]
    detail_words = [
        word
        for index, word in enumerate(words)
        if index not in label_indices and is_content_word(word)
    ]
    if BROWSING_WORDS.issuperset(detail_words):
        detail_words = []
    return [word for word in label_words if word not in STOP_WORDS] + detail_words, detail_words


def measure_specificity(word: str) -> float:
    """Return 1 for a word such as "island" or a name, and less for "wrong" or "guy"."""
    encoder = load_encoder()
    term_id = encoder.vocabulary.find_term_id(word)
    if term_id is None:
        return 1
    return min(float(encoder.query_weights[term_id]) / get_median_word_weight(), 1)


@cache
def get_median_word_weight() -> float:
    return float(np.median(load_encoder().query_weights[:FREQUENT_WORD_COUNT]))


@cache
def get_frequent_words(count: int) -> frozenset[str]:
    """Return the `count` most frequent words of the encoder's vocabulary."""
    return frozenset(load_encoder().vocabulary.words[:count])
