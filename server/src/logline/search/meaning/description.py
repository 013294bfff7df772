"""The analysis of a query's words."""

from dataclasses import dataclass
from functools import cache

import numpy as np

from logline.encoder import load_encoder, tokenize
from logline.index.keywords import STOP_WORDS
from logline.index.label_phrases import find_label_phrases
from logline.index.tokens import TokenIndex
from logline.search.meaning.spelling import correct_word, is_known_word
from logline.taxonomy import Tag

# Words about the act of searching, which say nothing of a title.
REQUEST_WORDS = frozenset(
    tokenize(
        "anything best film films find flick good great help like looking mood movie movies need"
        " nice please recommend recommendation recommendations remember see series show shows"
        " something stuff suggest tonight top tv want watch watched watching"
    )
)
MAX_UNKNOWN_WORD_SHARE = 0.5
FREQUENT_WORD_COUNT = 2000


@dataclass(frozen=True)
class Description:
    # Normalized, with corrected spelling.
    text: str
    word_count: int
    # The genres, moods and vibes that the text names.
    labels: list[Tag]
    # The words that say something of a title, and those among them that name no label.
    content_words: list[str]
    detail_words: list[str]
    # The detail words' summed specificity.
    detail_count: float
    is_gibberish: bool

    @property
    def label_share(self) -> float:
        """The share of the content words that name labels."""
        return 1 - len(self.detail_words) / max(len(self.content_words), 1)


def analyze_description(text: str, keywords: TokenIndex) -> Description:
    typed_words = tokenize(text)
    words = [correct_word(word, keywords) for word in typed_words]
    phrases = find_label_phrases(words)
    label_positions = {
        position for phrase in phrases for position in range(phrase.start, phrase.end)
    }
    content_words = {
        position: word
        for position, word in enumerate(words)
        if word not in STOP_WORDS and (position in label_positions or word not in REQUEST_WORDS)
    }
    detail_words = [
        word for position, word in content_words.items() if position not in label_positions
    ]
    unknown_count = sum(not is_known_word(word, keywords) for word in detail_words)
    if unknown_count:
        # Gibberish is often near some word, so beside an unknown word a correction proves little.
        unknown_count += len(set(content_words.values()) - set(typed_words))
    has_only_symbols = not words and bool(text.strip(" ,.;"))
    return Description(
        text=" ".join(words),
        word_count=len(words),
        labels=list(dict.fromkeys(phrase.label for phrase in phrases)),
        content_words=list(dict.fromkeys(content_words.values())),
        detail_words=list(dict.fromkeys(detail_words)),
        detail_count=sum(map(measure_specificity, set(detail_words))),
        is_gibberish=unknown_count > MAX_UNKNOWN_WORD_SHARE * len(content_words)
        or has_only_symbols,
    )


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
