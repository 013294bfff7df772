"""Short phrases that say why a title matched. Each states a fact about that title."""

from collections.abc import Iterator
from functools import cache, cached_property
from itertools import islice

import numpy as np

from logline.encoder import load_encoder
from logline.index.arrays import Floats, Mask
from logline.index.keywords import stem_word
from logline.index.search_index import SearchIndex
from logline.search.meaning.description import measure_specificity
from logline.search.meaning.query import MeaningQuery
from logline.taxonomy import Vibe
from logline.titles.schemas import Title

MAX_REASON_COUNT = 3
MAX_MENTIONED_WORD_COUNT = 2
# Only the rarest words of a long description are worth quoting.
MAX_QUOTABLE_WORD_COUNT = 12
MIN_VIBE_SIMILARITY = 0.25


class ReasonWriter:
    """Explains the results of one query."""

    def __init__(self, index: SearchIndex, query: MeaningQuery) -> None:
        self._index = index
        self._query = query

    def list_reasons(self, row: int, title: Title) -> list[str]:
        reasons = dict.fromkeys(islice(self._generate_reasons(row, title), MAX_REASON_COUNT))
        if not reasons and not self._query.is_browsing:
            return ["Similar story"]
        return [reason[0].upper() + reason[1:] for reason in reasons]

    def _generate_reasons(self, row: int, title: Title) -> Iterator[str]:
        """Yield the strongest evidence first."""
        for inference in self._query.inferences:
            if inference.subject == "people" and inference.fits[row]:
                yield inference.label

        title_labels = [*title.vibes, *title.moods, *title.genres]
        named_labels = self._query.description.labels
        yield from (label for label in named_labels if label in title_labels)
        if words := self._find_mentioned_words(row):
            yield "Mentions " + ", ".join(f"\u201c{word}\u201d" for word in words)

        if seed := self._query.seed:
            seed_people = {credit.person for credit in seed.title.cast}
            people = (credit.person for credit in title.cast if credit.person in seed_people)
            yield from (f"Also {person}" for person in islice(people, 1))
            related_labels = {*seed.title.vibes, *seed.title.moods, *seed.title.genres}
        else:
            related_labels = self._related_vibes
        yield from (
            label for label in title_labels if label in related_labels and label not in named_labels
        )

    def _find_mentioned_words(self, row: int) -> list[str]:
        words = (word for word, is_present in self._word_masks.items() if is_present[row])
        return list(islice(words, MAX_MENTIONED_WORD_COUNT))

    @cached_property
    def _word_masks(self) -> dict[str, Mask]:
        """For each quotable word of the description, rarest first, the rows that contain it."""
        keywords = self._index.keywords
        rows_by_word = {
            word: keywords.find_documents(stem_word(word))
            for word in self._query.description.detail_words
            if measure_specificity(word) == 1
        }
        masks = {}
        for word in sorted(rows_by_word, key=lambda word: len(rows_by_word[word]))[
            :MAX_QUOTABLE_WORD_COUNT
        ]:
            masks[word] = np.zeros(len(keywords), dtype=np.bool_)
            masks[word][rows_by_word[word]] = True
        return masks

    @cached_property
    def _related_vibes(self) -> set[str]:
        similarities = encode_vibes() @ self._query.vector
        return {
            vibe
            for vibe, value in zip(Vibe, similarities, strict=True)
            if value >= MIN_VIBE_SIMILARITY
        }


@cache
def encode_vibes() -> Floats:
    return load_encoder().encode_documents([f"{vibe}. {vibe.description}" for vibe in Vibe])
