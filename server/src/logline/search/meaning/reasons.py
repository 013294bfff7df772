"""Short phrases that say why a title matched. Each states a fact about that title."""

from collections.abc import Iterator
from functools import cache, cached_property
from itertools import islice

from logline.encoder import load_encoder, tokenize
from logline.index.arrays import Floats, Mask
from logline.index.keywords import stem_word
from logline.index.search_index import SearchIndex
from logline.search.labels import format_label
from logline.search.meaning.query import MeaningQuery
from logline.search.words import measure_specificity
from logline.taxonomy import Vibe
from logline.titles.schemas import Title

MAX_REASON_COUNT = 3
MAX_MENTIONED_WORD_COUNT = 2
# Only the rarest words of a long description are worth quoting.
MAX_QUOTABLE_WORD_COUNT = 12
MIN_QUOTABLE_WORD_LENGTH = 3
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
        return list(reasons)

    def _generate_reasons(self, row: int, title: Title) -> Iterator[str]:
        """Yield the strongest evidence first."""
        for inference in self._query.inferences:
            if inference.subject == "people" and inference.fits[row]:
                yield inference.label

        title_labels = [*title.vibes, *title.moods, *title.genres]
        named_labels = self._query.description.labels
        yield from (format_label(label) for label in named_labels if label in title_labels)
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
            format_label(label)
            for label in title_labels
            if label in related_labels and label not in named_labels
        )

    def _find_mentioned_words(self, row: int) -> list[str]:
        """Return the rarest quotable words that the title has, in the description's order."""
        words = (word for word, is_present in self._word_masks.items() if is_present[row])
        rarest_words = islice(words, MAX_MENTIONED_WORD_COUNT)
        return sorted(rarest_words, key=self._query.description.detail_words.index)

    @cached_property
    def _word_masks(self) -> dict[str, Mask]:
        """For each quotable word of the description, rarest first, the rows that contain it."""
        keywords = self._index.keywords
        # A person is a reason already.
        people = (item.label for item in self._query.inferences if item.subject == "people")
        name_words = tokenize(" ".join(people))
        words = [
            word
            for word in self._query.description.detail_words
            if is_quotable(word) and word not in name_words
        ]
        words.sort(key=lambda word: len(keywords.find_documents(stem_word(word))))
        return {
            word: keywords.build_document_mask(stem_word(word))
            for word in words[:MAX_QUOTABLE_WORD_COUNT]
        }

    @cached_property
    def _related_vibes(self) -> set[str]:
        similarities = encode_vibes() @ self._query.vector
        return {
            vibe
            for vibe, value in zip(Vibe, similarities, strict=True)
            if value >= MIN_VIBE_SIMILARITY
        }


def is_quotable(word: str) -> bool:
    """Titles match by stem, so the stem must be specific too: "talks" is as weak as "talk"."""
    specificity = min(measure_specificity(word), measure_specificity(stem_word(word)))
    return len(word) >= MIN_QUOTABLE_WORD_LENGTH and specificity == 1


@cache
def encode_vibes() -> Floats:
    return load_encoder().encode_documents([f"{vibe}. {vibe.description}" for vibe in Vibe])
