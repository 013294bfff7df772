"""Sampling (query, document) pairs of term ids from the titles' texts."""

import math
import random
import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from itertools import accumulate
from typing import TypeVar

import numpy as np
from numpy.typing import NDArray

from training.sources import Title
from training.terms import MIN_NAME_CAPITALIZED_SHARE, Terms

TermIds = NDArray[np.int32]
Sentences = list[TermIds]
Item = TypeVar("Item")

_SENTENCE_BOUNDARY = re.compile(r"(?<=[^A-Z]{2}[.!?])\s+")
MAX_SENTENCE_COUNT = 60
# Half of a real catalog has only a synopsis, so documents are often cut to their start.
SYNOPSIS_PROBABILITY = 0.3
MAX_SYNOPSIS_SENTENCE_COUNT = 5
METADATA_PROBABILITY = 0.5
# People rarely remember names, and a name would identify the story without any meaning.
NAME_MASK_PROBABILITY = 0.8
MIN_CLOZE_SENTENCE_COUNT = 3
STARTER_DESCRIPTION_WEIGHT = 6


@dataclass(frozen=True)
class Pair:
    query: TermIds
    document: TermIds
    title_index: int


@dataclass(frozen=True)
class _EncodedTitle:
    index: int
    name: TermIds
    genres: list[TermIds]
    stories: list[Sentences]
    descriptions: list[Sentences]
    posts: list[Sentences]
    headings: list[TermIds]
    # Per tag: its phrases and its description.
    tags: list[list[TermIds]]


@dataclass(frozen=True)
class _Task:
    share: float
    sample_pair: Callable[[_EncodedTitle], Pair]
    cumulative_weights: list[float]


class PairSampler:
    def __init__(self, titles: Sequence[Title], terms: Terms, seed: int) -> None:
        self._random = random.Random(seed)
        self._generator = np.random.default_rng(seed)
        self._vocabulary = terms.vocabulary
        self._is_name = terms.capitalized_shares > MIN_NAME_CAPITALIZED_SHARE
        encoded_titles = (self._encode_title(index, title) for index, title in enumerate(titles))
        self._titles = [title for title in encoded_titles if title.stories]
        # Pairs are negatives only within their group. Across groups, the style of a text would
        # identify the answer, and the encoder would memorize which titles people posted about.
        self._task_groups = [
            [
                self._create_task(0.13, self._sample_post, lambda title: len(title.posts)),
                self._create_task(0.09, self._sample_heading, lambda title: len(title.headings)),
                self._create_task(0.09, self._sample_post_excerpt, lambda title: len(title.posts)),
            ],
            [
                self._create_task(0.04, self._sample_two_posts, lambda title: len(title.posts) > 1),
                self._create_task(0.07, self._sample_post_cloze, lambda t: _weigh_cloze(t.posts)),
            ],
            [
                self._create_task(0.43, self._sample_cloze, lambda t: _weigh_cloze(t.stories)),
                self._create_task(0.09, self._sample_description, _weigh_descriptions),
                self._create_task(0.03, self._sample_genres, lambda title: bool(title.genres)),
            ],
            [self._create_task(0.03, self._sample_tags, lambda title: bool(title.tags))],
        ]

    def sample_groups(self, pair_count: int) -> list[list[Pair]]:
        """Return about `pair_count` pairs in all, each task contributing its share."""
        return [
            [pair for task in tasks for pair in self._sample_pairs(task, pair_count)]
            for tasks in self._task_groups
        ]

    def _create_task(
        self,
        share: float,
        sample_pair: Callable[[_EncodedTitle], Pair],
        get_title_weight: Callable[[_EncodedTitle], float],
    ) -> _Task:
        return _Task(share, sample_pair, list(accumulate(map(get_title_weight, self._titles))))

    def _sample_pairs(self, task: _Task, pair_count: int) -> list[Pair]:
        count = round(task.share * pair_count)
        titles = self._random.choices(self._titles, cum_weights=task.cumulative_weights, k=count)
        return [task.sample_pair(title) for title in titles]

    def _sample_post(self, title: _EncodedTitle) -> Pair:
        return self._pair_with_answer(np.concatenate(self._random.choice(title.posts)), title)

    def _sample_heading(self, title: _EncodedTitle) -> Pair:
        return self._pair_with_answer(self._random.choice(title.headings), title)

    def _sample_post_excerpt(self, title: _EncodedTitle) -> Pair:
        excerpt, _ = self._split_excerpt(self._random.choice(title.posts), max_length=4)
        return self._pair_with_answer(excerpt, title)

    def _sample_two_posts(self, title: _EncodedTitle) -> Pair:
        query, document = map(np.concatenate, self._random.sample(title.posts, 2))
        return Pair(query, document, title.index)

    def _sample_post_cloze(self, title: _EncodedTitle) -> Pair:
        """A post's opening, which summarizes it, and the rest of that post."""
        opening, *rest = self._choose_cloze_text(title.posts)
        return Pair(opening, np.concatenate(rest), title.index)

    def _sample_cloze(self, title: _EncodedTitle) -> Pair:
        """An excerpt of a story, and the rest of that story."""
        excerpt, rest = self._split_excerpt(self._choose_cloze_text(title.stories), max_length=2)
        return Pair(self._mask_names(excerpt), self._build_document(rest, title), title.index)

    def _sample_description(self, title: _EncodedTitle) -> Pair:
        excerpt, _ = self._split_excerpt(self._random.choice(title.descriptions), max_length=2)
        return Pair(self._mask_names(excerpt), np.concatenate(title.stories[0]), title.index)

    def _sample_genres(self, title: _EncodedTitle) -> Pair:
        query = np.concatenate(self._sample_items(title.genres, max_count=3))
        return Pair(query, np.concatenate(self._random.choice(title.stories)), title.index)

    def _sample_tags(self, title: _EncodedTitle) -> Pair:
        tags = self._sample_items(title.tags, max_count=2)
        query = np.concatenate([self._random.choice(wordings) for wordings in tags])
        story = self._random.choice(title.stories)
        return Pair(query, self._build_document(story, title), title.index)

    def _pair_with_answer(self, query: TermIds, title: _EncodedTitle) -> Pair:
        return Pair(query, self._build_document(title.stories[-1], title), title.index)

    def _build_document(self, story: Sentences, title: _EncodedTitle) -> TermIds:
        if self._random.random() < SYNOPSIS_PROBABILITY:
            story = story[: self._random.randint(2, MAX_SYNOPSIS_SENTENCE_COUNT)]
        if self._random.random() < METADATA_PROBABILITY:
            story = [title.name, *title.genres, *story]
        return np.concatenate(story)

    def _choose_cloze_text(self, texts: list[Sentences]) -> Sentences:
        return self._random.choice([t for t in texts if len(t) >= MIN_CLOZE_SENTENCE_COUNT])

    def _split_excerpt(self, sentences: Sentences, max_length: int) -> tuple[TermIds, Sentences]:
        length = self._random.randint(1, min(max_length, len(sentences)))
        start = self._random.randint(0, len(sentences) - length)
        end = start + length
        return np.concatenate(sentences[start:end]), sentences[:start] + sentences[end:]

    def _sample_items(self, items: list[Item], max_count: int) -> list[Item]:
        return self._random.sample(items, self._random.randint(1, min(max_count, len(items))))

    def _mask_names(self, term_ids: TermIds) -> TermIds:
        is_masked = self._generator.random(len(term_ids)) < NAME_MASK_PROBABILITY
        return term_ids[~(is_masked & self._is_name[term_ids])]

    def _encode_title(self, index: int, title: Title) -> _EncodedTitle:
        encode = self._vocabulary.get_term_ids
        return _EncodedTitle(
            index=index,
            name=encode(title.name),
            genres=[encode(genre) for genre in title.genres],
            stories=[self._encode_sentences(text) for text in title.stories],
            descriptions=[self._encode_sentences(text) for text in title.descriptions],
            posts=[self._encode_sentences(post.text) for post in title.posts],
            headings=[encode(post.heading) for post in title.posts if post.heading],
            tags=[[encode(text) for text in (*tag.phrases, tag.description)] for tag in title.tags],
        )

    def _encode_sentences(self, text: str) -> Sentences:
        sentences = _SENTENCE_BOUNDARY.split(text.strip())[:MAX_SENTENCE_COUNT]
        return [self._vocabulary.get_term_ids(sentence) for sentence in sentences]


def _weigh_cloze(texts: list[Sentences]) -> float:
    sentence_count = max(map(len, texts), default=0)
    return math.sqrt(sentence_count) if sentence_count >= MIN_CLOZE_SENTENCE_COUNT else 0


def _weigh_descriptions(title: _EncodedTitle) -> float:
    # A starter title's description retells the plot; an introduction mostly lists credits.
    return len(title.descriptions) * (STARTER_DESCRIPTION_WEIGHT if title.tags else 1)
