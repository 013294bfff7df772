"""Split a query into inferred filters and the description that remains."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from itertools import islice

from logline.encoder import tokenize
from logline.index.label_phrases import find_label_phrases
from logline.index.search_index import SearchIndex
from logline.search.inference.attributes import infer_attributes
from logline.search.inference.inference import Inference, TitleReader, is_request
from logline.search.inference.kinds import infer_kind
from logline.search.inference.negations import VIOLENCE_KEY, infer_negations
from logline.search.inference.people import infer_people
from logline.search.inference.relative_years import infer_relative_years
from logline.search.inference.similar_titles import infer_similar_title
from logline.search.inference.years import infer_years
from logline.search.schemas import MeaningRequest
from logline.search.words import is_content_word, select_content_words

FAMOUS_VOTE_PRIOR = 0.7
# Each inference holds an array of the catalog's size, so a text must not yield hundreds.
MAX_NEGATION_COUNT = 12
MAX_PERSON_COUNT = 6


@dataclass(frozen=True)
class Interpretation:
    description: str
    inferences: list[Inference]
    # Also true if the request overrides every filter that the text states.
    states_filters: bool = False

    @property
    def seed_row(self) -> int | None:
        return next((item.seed_row for item in self.inferences if item.seed_row is not None), None)


def interpret_request(
    request: MeaningRequest, index: SearchIndex, named_rows: list[int], read_title: TitleReader
) -> Interpretation:
    """`named_rows` are the titles that the whole text names."""
    text = " ".join(request.text.lower().replace("\u2019", "'").split())
    inferences = infer_filters(text, index, read_title)
    if named_rows and index.columns.vote_priors[named_rows[0]] >= FAMOUS_VOTE_PRIOR:
        # "The Truman Show" and "That '70s Show" are names; what contradicts them was misread.
        inferences = [inference for inference in inferences if inference.fits[named_rows[0]] == 1]
    active = {item.key: item for item in inferences if not is_overridden(item, request)}

    # The words of an overridden inference are blanked too: "not horror" must never find horror.
    certain = [item for item in inferences if item.is_certain]
    description = blank_spans(text, certain)
    if not any(map(is_content_word, tokenize(description))):
        # Unless they are all that the text describes: then "like Heat" is searched as words.
        blanked = [item for item in certain if item.key in active or not item.is_descriptive]
        description = blank_spans(text, blanked)
    return Interpretation(description, list(active.values()), states_filters=bool(inferences))


def infer_filters(text: str, index: SearchIndex, read_title: TitleReader) -> list[Inference]:
    similar_titles = list(infer_similar_title(text, index, read_title))
    # "like Scary Movie" states no type.
    other_text = blank_spans(text, similar_titles)
    years = list(infer_years(other_text, index.columns))
    inferences = [
        *similar_titles,
        *(years or infer_relative_years(other_text, index.columns)),
        *infer_kind(other_text, index.columns),
        *infer_attributes(other_text, index.columns),
        *islice(infer_negations(other_text, index), MAX_NEGATION_COUNT),
        *islice(infer_people(other_text, index, read_title), MAX_PERSON_COUNT),
    ]
    has_people = any(item.subject == "people" for item in inferences)
    if has_people and is_request(text) and not has_details(blank_spans(text, inferences)):
        # "tom hanks comedies" needs no "with" to ask for a credit.
        return [
            replace(item, is_certain=True) if item.subject == "people" else item
            for item in inferences
        ]
    return inferences


def has_details(text: str) -> bool:
    """Return whether `text` says more than genres, moods and vibes, or offers alternatives."""
    words = tokenize(text)
    _, detail_words = select_content_words(words, find_label_phrases(words))
    return bool(detail_words) or "or" in words


def is_overridden(inference: Inference, request: MeaningRequest) -> bool:
    """Return whether the user removed the inference or set an explicit filter on its subject."""
    filters = request.filters
    included_labels = (*filters.genre_include, *filters.moods, *filters.vibes)
    return (
        inference.key in request.disabled_inferred_filters
        or inference.key in (f"exclude:{label}" for label in included_labels)
        or (inference.subject == "years" and bool(filters.year_from or filters.year_to))
        or (inference.subject == "kind" and filters.type != "both")
        or (inference.subject == "runtime" and filters.max_runtime_min is not None)
        or (inference.key == VIOLENCE_KEY and bool(filters.certifications))
    )


def blank_spans(text: str, inferences: Iterable[Inference]) -> str:
    """Replace each inference's span with spaces, so that the other spans stay valid."""
    for start, end in (inference.span for inference in inferences):
        text = text[:start] + " " * (end - start) + text[end:]
    return text
