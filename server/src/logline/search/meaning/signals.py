"""The signals that are cheap enough to compute for every row."""

from collections.abc import Iterable, Iterator, Sequence

import numpy as np

from logline.index.arrays import Floats, Mask
from logline.index.columns import TitleColumns
from logline.index.keywords import stem_word
from logline.index.name_forms import get_letter_key, normalize_title
from logline.index.names import FULL_CONTAINMENT
from logline.index.search_index import SearchIndex
from logline.search.filtering import build_any_label_mask
from logline.search.meaning.description import Description
from logline.search.meaning.query import MeaningQuery, Seed
from logline.search.meaning.weights import Weights
from logline.taxonomy import MATURE_CERTIFICATIONS, Certification, Genre, Mood, Vibe

# A weight, and a value per row.
Signal = tuple[float, Floats | Mask]

# Above this vote prior, more fame does not make a title likelier to be half-remembered.
VOTE_PRIOR_CAP = 0.7
# A title to resemble raises the cap to this much above its own fame.
SEED_VOTE_PRIOR_MARGIN = 0.03
# A series is named by a few words. One word alone is more likely a theme.
SERIES_NAME_WORD_COUNTS = range(2, 6)
MIN_SERIES_NAME_LENGTH = 5

LABELS_UNSUITABLE_FOR_CHILDREN = (*MATURE_CERTIFICATIONS, Certification.TV_14, Genre.HORROR)
CHILDREN_CERTIFICATIONS = (
    Certification.G,
    Certification.PG,
    Certification.TV_Y,
    Certification.TV_Y7,
    Certification.TV_G,
)


def compute_evidence(index: SearchIndex, query: MeaningQuery) -> Floats:
    """Return the sum of the signals that say that a title matches."""
    signals = list(generate_description_evidence(index, query.description, query.weights))
    if query.seed:
        signals += generate_seed_evidence(index, query.seed, query.weights)
    for inference in query.inferences:
        if inference.subject == "people" and not inference.is_certain:
            signals.append((query.weights.people, inference.fits))
    return sum_signals(signals, len(index.columns))


def compute_priors(index: SearchIndex, query: MeaningQuery) -> Floats:
    """Return the sum of the signals that order the matching titles but make none of them match."""
    return sum_signals(generate_priors(index, query), len(index.columns))


def generate_description_evidence(
    index: SearchIndex, description: Description, weights: Weights
) -> Iterator[Signal]:
    if description.content_words:
        stems = map(stem_word, description.content_words)
        yield weights.keywords, scale_to_maximum(index.keywords.score_documents(stems))
    for weight, label_type in [
        (weights.genres, Genre),
        (weights.moods, Mood),
        (weights.vibes, Vibe),
    ]:
        labels = [label for label in description.labels if isinstance(label, label_type)]
        if weight and labels:
            yield weight, score_labels(index.columns, labels)
    if may_name_series(description):
        name = normalize_title(description.text)
        yield weights.name, match_series_name(index, name, len(get_letter_key(name)))
    if description.is_for_children:
        is_unsuitable = build_any_label_mask(index.columns, LABELS_UNSUITABLE_FOR_CHILDREN)
        yield weights.unsuitable_for_children, is_unsuitable


def generate_seed_evidence(index: SearchIndex, seed: Seed, weights: Weights) -> Iterator[Signal]:
    title = seed.title
    people = [normalize_title(credit.person) for credit in title.cast]
    yield weights.shared_people, np.sqrt(scale_to_maximum(index.people.score_documents(people)))
    series_name = normalize_title(title.name.split(":")[0])
    yield weights.shared_name, match_series_name(index, series_name, MIN_SERIES_NAME_LENGTH)
    for weight, labels in [
        (weights.shared_genres, title.genres),
        (weights.shared_moods, title.moods),
        (weights.shared_vibes, title.vibes),
    ]:
        if labels:
            yield weight, score_labels(index.columns, labels)


def generate_priors(index: SearchIndex, query: MeaningQuery) -> Iterator[Signal]:
    columns, weights = index.columns, query.weights
    yield weights.hubness, index.stories.hubness
    yield weights.text_length, index.stories.log_lengths
    yield weights.votes, columns.vote_priors
    yield weights.rating, columns.rating_priors

    vote_prior_cap = VOTE_PRIOR_CAP
    if seed := query.seed:
        vote_prior_cap = max(vote_prior_cap, columns.vote_priors[seed.row] + SEED_VOTE_PRIOR_MARGIN)
        yield weights.shared_kind, columns.is_tv == columns.is_tv[seed.row]
        yield weights.genre_count, columns.genre_counts
    yield weights.capped_votes, np.minimum(columns.vote_priors, vote_prior_cap)

    if query.description.is_for_children:
        yield weights.made_for_children, build_any_label_mask(columns, CHILDREN_CERTIFICATIONS)
    weights_by_subject = {"kind": weights.kind, "years": weights.years}
    for inference in query.inferences:
        if inference.subject in weights_by_subject and not inference.is_certain:
            yield weights_by_subject[inference.subject], inference.fits


def sum_signals(signals: Iterable[Signal], row_count: int) -> Floats:
    total = np.zeros(row_count, dtype=np.float32)
    for weight, values in signals:
        if weight:
            total += np.float32(weight) * values
    return total


def may_name_series(description: Description) -> bool:
    """A text with a mood is never matched against names: "Cozy Nights" may be a slasher."""
    return (
        description.word_count in SERIES_NAME_WORD_COUNTS
        and description.label_share < 1
        and not any(isinstance(label, Mood) for label in description.labels)
    )


def score_labels(columns: TitleColumns, labels: Sequence[str]) -> Floats:
    """Return each row's mean strength of `labels`."""
    return np.asarray(sum(map(columns.get_label_scores, labels)) / np.float32(len(labels)))


def match_series_name(index: SearchIndex, name: str, min_letter_count: int) -> Mask:
    """Return the rows with a name of `min_letter_count` or more that contains or is in `name`."""
    entries = np.flatnonzero(index.names.compute_containment(name) >= FULL_CONTAINMENT)
    entries = entries[index.names.letter_counts[entries] >= min_letter_count]
    mask = np.zeros(len(index.columns), dtype=np.bool_)
    mask[index.names.rows[entries]] = True
    return mask


def scale_to_maximum(scores: Floats) -> Floats:
    return np.asarray(scores / (scores.max() or 1))
