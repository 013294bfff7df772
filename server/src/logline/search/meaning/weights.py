"""How much each signal counts, by the kind of query. The cosine similarity has weight 1."""

from dataclasses import dataclass
from typing import Self

import numpy as np

from logline.search.meaning.description import Description


@dataclass(frozen=True)
class Weights:
    # Evidence from the description.
    term_coverage: float = 0
    keywords: float = 0
    name: float = 0
    genres: float = 0
    moods: float = 0
    vibes: float = 0
    unsuitable_for_children: float = 0
    # Evidence from an uncertain inference of a credit.
    people: float = 0.35
    # Evidence from the title to resemble.
    shared_genres: float = 0
    shared_moods: float = 0
    shared_vibes: float = 0
    shared_people: float = 0
    shared_name: float = 0
    # Priors.
    hubness: float = 0
    text_length: float = 0
    votes: float = 0
    capped_votes: float = 0
    rating: float = 0
    shared_kind: float = 0
    genre_count: float = 0
    made_for_children: float = 0
    # Priors from uncertain inferences.
    kind: float = 0.2
    years: float = 0.3

    def interpolate(self, other: Self, share: float) -> Self:
        """Return the weights that lie `share` of the way from these to `other`."""
        pairs = zip(vars(self).values(), vars(other).values(), strict=True)
        return type(self)(*((1 - share) * first + share * second for first, second in pairs))


# "cozy comedy", "dinosaurs": many titles fit, so the well-made ones come first.
THEME_WEIGHTS = Weights(
    term_coverage=0.25,
    keywords=0.18,
    name=0.5,
    genres=0.35,
    moods=0.6,
    vibes=0.35,
    unsuitable_for_children=-0.4,
    hubness=-0.4,
    text_length=0.11,
    votes=0.6,
    capped_votes=0.6,
    rating=0.35,
    made_for_children=0.15,
)
# "a boy is turned into a bird": one title fits, and it may be obscure.
PLOT_WEIGHTS = Weights(
    term_coverage=0.45,
    keywords=0.15,
    name=0.3,
    genres=0.16,
    hubness=-0.5,
    text_length=0.02,
    votes=-0.4,
    capped_votes=0.85,
)
# Several paragraphs. A long story matches them by chance, so its length counts against it.
LONG_PLOT_WEIGHTS = Weights(
    term_coverage=1.0,
    keywords=0.07,
    genres=0.1,
    hubness=-0.55,
    text_length=-0.033,
    capped_votes=0.3,
)
SIMILAR_TITLE_WEIGHTS = Weights(
    term_coverage=0.3,
    shared_genres=0.3,
    shared_moods=0.2,
    shared_vibes=0.1,
    shared_people=0.35,
    shared_name=0.2,
    hubness=-0.2,
    text_length=0.05,
    capped_votes=2.8,
    shared_kind=0.5,
    genre_count=-0.06,
)

# The number of details over which a theme becomes a plot, and of words over which it is long.
PLOT_DETAIL_COUNTS = (1, 3)
LONG_PLOT_WORD_COUNTS = (20, 70)
# How far a description such as "but funny" moves a query away from the title to resemble.
REFINEMENT_SHARE = 0.4


def get_weights(description: Description, *, has_seed: bool) -> Weights:
    if has_seed:
        return SIMILAR_TITLE_WEIGHTS.interpolate(
            THEME_WEIGHTS, REFINEMENT_SHARE if description.content_words else 0
        )
    plot_share = float(np.interp(description.detail_count, PLOT_DETAIL_COUNTS, (0, 1)))
    long_share = float(np.interp(description.word_count, LONG_PLOT_WORD_COUNTS, (0, 1)))
    return THEME_WEIGHTS.interpolate(PLOT_WEIGHTS, plot_share).interpolate(
        LONG_PLOT_WEIGHTS, long_share
    )
