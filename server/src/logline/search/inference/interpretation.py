"""Split a query into inferred filters and the description that remains."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass

from logline.index.search_index import SearchIndex
from logline.search.inference.inference import Inference
from logline.search.inference.kinds import infer_kind
from logline.search.inference.negations import infer_negations
from logline.search.inference.people import infer_people
from logline.search.inference.similar_titles import infer_similar_title
from logline.search.inference.years import infer_years
from logline.search.schemas import MeaningRequest

FAMOUS_VOTE_PRIOR = 0.7


@dataclass(frozen=True)
class Interpretation:
    description: str
    inferences: list[Inference]

    @property
    def seed_row(self) -> int | None:
        return next((item.seed_row for item in self.inferences if item.seed_row is not None), None)


def interpret_request(
    request: MeaningRequest,
    index: SearchIndex,
    named_rows: list[int],
    get_name: Callable[[int], str],
) -> Interpretation:
    """`named_rows` are the titles that the whole text names; `get_name` maps rows to names."""
    text = " ".join(request.text.lower().replace("\u2019", "'").split())
    inferences = infer_similar_title(text, index, get_name)
    # "like Scary Movie" states no type.
    other_text = blank_spans(text, (inference.span for inference in inferences))
    inferences += [
        *infer_years(other_text, index.columns),
        *infer_kind(other_text, index.columns),
        *infer_negations(other_text, index.columns),
        *infer_people(other_text, index),
    ]

    if named_rows and index.columns.vote_priors[named_rows[0]] >= FAMOUS_VOTE_PRIOR:
        # "The Truman Show" and "That '70s Show" are names; what contradicts them was misread.
        inferences = [inference for inference in inferences if inference.fits[named_rows[0]] == 1]

    # The words of an ignored inference are blanked too: "not horror" must never find horror.
    description = blank_spans(text, (item.span for item in inferences if item.is_certain))
    active = {item.key: item for item in inferences if not is_overridden(item, request)}
    return Interpretation(description, list(active.values()))


def is_overridden(inference: Inference, request: MeaningRequest) -> bool:
    """Return whether the user removed the inference or set an explicit filter on its subject."""
    filters = request.filters
    included_labels = (*filters.genre_include, *filters.moods, *filters.vibes)
    return (
        inference.key in request.disabled_inferred_filters
        or inference.key in (f"exclude:{label}" for label in included_labels)
        or (inference.subject == "years" and bool(filters.year_from or filters.year_to))
        or (inference.subject == "kind" and filters.type != "both")
    )


def blank_spans(text: str, spans: Iterable[tuple[int, int]]) -> str:
    """Replace each span with spaces, so that the indices of the other spans stay valid."""
    for start, end in spans:
        text = text[:start] + " " * (end - start) + text[end:]
    return text
