"""The signals that are cheap enough to compute for every row, keyed by their field in Weights."""

from collections.abc import Sequence

import numpy as np

from logline.index.arrays import Floats
from logline.index.columns import TitleColumns
from logline.index.keywords import stem_word
from logline.index.name_forms import get_letter_key, normalize_title
from logline.index.names import FULL_CONTAINMENT
from logline.index.search_index import SearchIndex
from logline.search.meaning.description import Description
from logline.search.meaning.query import MeaningQuery, Seed
from logline.taxonomy import Genre, Mood, Vibe

Signals = dict[str, Floats]

# Above this vote prior, more fame does not make a title likelier to be half-remembered.
VOTE_PRIOR_CAP = 0.7
# A title to resemble raises the cap to this much above its own fame.
SEED_VOTE_PRIOR_MARGIN = 0.03
# A series is named by a few words. One word alone is more likely a theme.
SERIES_NAME_WORD_COUNTS = range(2, 6)
MIN_SERIES_NAME_LENGTH = 5


def compute_evidence(index: SearchIndex, query: MeaningQuery) -> Signals:
    """Return the signals that say that a title matches."""
    signals = compute_description_evidence(index, query.description)
    if query.seed:
        signals |= compute_seed_evidence(index, query.seed)
    return signals


def compute_description_evidence(index: SearchIndex, description: Description) -> Signals:
    signals = {}
    if description.content_words:
        stems = map(stem_word, description.content_words)
        signals["keywords"] = scale_to_maximum(index.keywords.score_documents(stems))
    for name, label_type in [("genres", Genre), ("moods", Mood), ("vibes", Vibe)]:
        if labels := [label for label in description.labels if isinstance(label, label_type)]:
            signals[name] = score_labels(index.columns, labels)
    if (
        description.word_count in SERIES_NAME_WORD_COUNTS
        and description.label_share < 1
        and not any(isinstance(label, Mood) for label in description.labels)
    ):
        name = normalize_title(description.text)
        signals["name"] = score_names(index, name, len(get_letter_key(name)))
    return signals


def compute_seed_evidence(index: SearchIndex, seed: Seed) -> Signals:
    title = seed.title
    series_name = normalize_title(title.name.split(":")[0])
    people = [normalize_title(credit.person) for credit in title.cast]
    signals = {
        "shared_people": np.sqrt(scale_to_maximum(index.people.score_documents(people))),
        "shared_name": score_names(index, series_name, MIN_SERIES_NAME_LENGTH),
    }
    for name, labels in [
        ("shared_genres", title.genres),
        ("shared_moods", title.moods),
        ("shared_vibes", title.vibes),
    ]:
        if labels:
            signals[name] = score_labels(index.columns, labels)
    return signals


def compute_priors(index: SearchIndex, query: MeaningQuery) -> Signals:
    """Return the signals that order the matching titles but make none of them match."""
    columns = index.columns
    signals = {
        "hubness": index.stories.hubness,
        "text_length": index.stories.log_lengths,
        "votes": columns.vote_priors,
        "rating": columns.rating_priors,
    }
    vote_prior_cap = VOTE_PRIOR_CAP
    if seed := query.seed:
        vote_prior_cap = max(vote_prior_cap, columns.vote_priors[seed.row] + SEED_VOTE_PRIOR_MARGIN)
        signals["shared_kind"] = (columns.is_tv == columns.is_tv[seed.row]).astype(np.float32)
        signals["genre_count"] = columns.genre_counts
    signals["capped_votes"] = np.minimum(columns.vote_priors, vote_prior_cap)
    for inference in query.inferences:
        if not inference.is_certain:
            signals[inference.subject] = signals.get(inference.subject, 0) + inference.fits
    return signals


def score_labels(columns: TitleColumns, labels: Sequence[str]) -> Floats:
    """Return each row's mean strength of `labels`."""
    return np.asarray(sum(map(columns.get_label_scores, labels)) / np.float32(len(labels)))


def score_names(index: SearchIndex, name: str, min_letter_count: int) -> Floats:
    """Return 1 for each row whose name contains or is in `name`, unless it is too short."""
    entries = np.flatnonzero(index.names.compute_containment(name) >= FULL_CONTAINMENT)
    entries = entries[index.names.letter_counts[entries] >= min_letter_count]
    scores = np.zeros(len(index.columns), dtype=np.float32)
    scores[index.names.rows[entries]] = 1
    return scores


def scale_to_maximum(scores: Floats) -> Floats:
    return np.asarray(scores / (scores.max() or 1))
