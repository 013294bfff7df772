"""The stemmed words of each title's text."""

from collections.abc import Sequence
from functools import lru_cache
from pathlib import Path

import Stemmer
from bm25s.stopwords import STOPWORDS_EN_PLUS

from logline.encoder import tokenize
from logline.index.documents import get_keyword_text
from logline.index.tokens import TokenIndexBuilder
from logline.titles.schemas import IndexedTitle

STOP_WORDS = frozenset(STOPWORDS_EN_PLUS)
KEYWORDS_DIRECTORY = "keywords"


@lru_cache(maxsize=100_000)
def stem_word(word: str) -> str:
    # A Stemmer is not thread-safe, so each call that misses the cache creates its own.
    return str(Stemmer.Stemmer("english", 0).stemWord(word))


def extract_stems(text: str) -> list[str]:
    return [stem_word(word) for word in tokenize(text) if word not in STOP_WORDS]


class KeywordIndexBuilder:
    def __init__(self) -> None:
        self._tokens = TokenIndexBuilder(k1=1.2, b=0.75)

    def add_titles(self, titles: Sequence[IndexedTitle]) -> None:
        for title in titles:
            self._tokens.add_document(extract_stems(get_keyword_text(title)))

    def write(self, directory: Path) -> None:
        self._tokens.write(directory / KEYWORDS_DIRECTORY)
