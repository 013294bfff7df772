"""The analysis of a query's words."""

from dataclasses import dataclass

from logline.encoder import tokenize
from logline.index.label_phrases import find_label_phrases
from logline.index.tokens import TokenIndex
from logline.search.meaning.paraphrases import paraphrase_text
from logline.search.meaning.spelling import correct_word, is_known_word
from logline.search.words import (
    BROWSING_WORDS,
    QUALITY_WORDS,
    REQUEST_WORDS,
    measure_specificity,
    select_content_words,
)
from logline.taxonomy import Genre, Tag

MAX_UNKNOWN_WORD_SHARE = 0.5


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

    @property
    def asks_for_quality(self) -> bool:
        return not QUALITY_WORDS.isdisjoint(self.text.split())

    @property
    def is_for_children(self) -> bool:
        return Genre.FAMILY in self.labels or Genre.KIDS in self.labels


EMPTY_DESCRIPTION = Description("", 0, [], [], [], detail_count=0, is_gibberish=False)


def analyze_description(text: str, keywords: TokenIndex, *, states_filters: bool) -> Description:
    """If the query `states_filters`, `text` is what remains of it, and may say nothing."""
    typed_words = tokenize(paraphrase_text(text.lower()))
    words = [correct_word(word, keywords) for word in typed_words]
    # The tokenizer reduces the synonym "children's" to "children", who may be a story's characters.
    phrases = [
        phrase
        for phrase in find_label_phrases(words)
        if words[phrase.start : phrase.end] != ["children"]
    ]
    content_words, detail_words = select_content_words(words, phrases)

    if content_words:
        unknown_count = sum(not is_known_word(word, keywords) for word in detail_words)
        if unknown_count:
            # Gibberish is often near some word, so beside an unknown word a correction is suspect.
            unknown_count += len(set(content_words) - set(typed_words))
        is_gibberish = unknown_count > MAX_UNKNOWN_WORD_SHARE * len(content_words)
    else:
        # "what should i watch" asks to browse. "of the" and "..." ask for nothing.
        asks_to_browse = any(word in REQUEST_WORDS or word in BROWSING_WORDS for word in words)
        is_gibberish = bool(text) and not (states_filters or asks_to_browse)

    return Description(
        text=" ".join(words),
        word_count=len(words),
        labels=list(dict.fromkeys(phrase.label for phrase in phrases)),
        content_words=list(dict.fromkeys(content_words)),
        detail_words=list(dict.fromkeys(detail_words)),
        detail_count=sum(map(measure_specificity, dict.fromkeys(detail_words))),
        is_gibberish=is_gibberish,
    )
