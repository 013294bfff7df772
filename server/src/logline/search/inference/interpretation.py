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


def interpret_request(
    request: MeaningRequest,
    index: SearchIndex,
    named_row: int | None,
    get_name: Callable[[int], str],
) -> Interpretation:
    """`named_row` is the title that the whole text names, if any; `get_name` maps rows to names."""
    text = " ".join(request.text.lower().replace("\u2019", "'").split())
    inferences = infer_similar_title(text, index, get_name)
    # "like Scary Movie" states no type.
    other_text = blank_spans(text, (inference.span for inference in inferences))
    years = infer_years(other_text, index.columns)
    kinds = infer_kind(other_text, index.columns)
    inferences += [
        *years,
        *kinds,
        *infer_negations(other_text, index.columns),
        *infer_people(other_text, index),
    ]

    if named_row is not None and index.columns.vote_priors[named_row] >= FAMOUS_VOTE_PRIOR:
        # "The Truman Show" and "That '70s Show" are names; what contradicts them was misread.
        inferences = [inference for inference in inferences if inference.fits[named_row] == 1]

    filters = request.filters
    ignored_keys = {
        *request.disabled_inferred_filters,
        *(f"exclude:{label}" for label in (*filters.genre_include, *filters.moods, *filters.vibes)),
        *(inference.key for inference in years if filters.year_from or filters.year_to),
        *(inference.key for inference in kinds if filters.type != "both"),
    }
    # The words of an ignored inference are blanked too: "not horror" must never find horror.
    description = blank_spans(text, (item.span for item in inferences if item.is_certain))
    active = {item.key: item for item in inferences if item.key not in ignored_keys}
    return Interpretation(description, list(active.values()))


def blank_spans(text: str, spans: Iterable[tuple[int, int]]) -> str:
    """Replace each span with spaces, so that the indices of the other spans stay valid."""
    for start, end in spans:
        text = text[:start] + " " * (end - start) + text[end:]
    return text
