"""The command that trains the encoder and writes its weights."""

import random
from pathlib import Path
from typing import Annotated

import torch
import typer
from spacy.vocab import Vocab

from logline.catalog.importers.native import STARTER_DIRECTORY
from logline.encoder.model import WEIGHTS_PATH
from training.export import write_weights
from training.network import DualEncoderNetwork
from training.optimization import train_averaged_network
from training.pairs import PairSampler
from training.sources import read_titles
from training.terms import WordVectors, build_terms

SAMPLE_QUERY_COUNT = 2048


def read_word_vectors(directory: Path) -> WordVectors:
    """Return spaCy's vectors by lower-case word, preferring the lower-case spelling's vector."""
    vocab = Vocab().from_disk(directory)
    rows = {vocab.strings[key]: row for key, row in vocab.vectors.key2row.items()}
    return {word.lower(): vocab.vectors.data[rows[word]] for word in sorted(rows)}


def train_encoder(
    data_directory: Annotated[
        Path, typer.Argument(exists=True, file_okay=False, help="Holds open/ and queries/.")
    ],
    vectors_directory: Annotated[
        Path, typer.Argument(exists=True, file_okay=False, help="en_core_web_lg's vocab directory.")
    ],
    output_path: Annotated[Path, typer.Option("--output", dir_okay=False)] = WEIGHTS_PATH,
    seed: int = 0,
) -> None:
    """Train the encoder and write its weights."""
    torch.manual_seed(seed)
    titles = read_titles(data_directory, STARTER_DIRECTORY)
    texts = [text for title in titles for text in title.list_texts()]
    terms = build_terms(texts, read_word_vectors(vectors_directory))

    network = train_averaged_network(DualEncoderNetwork(terms), PairSampler(titles, terms, seed))

    headings = [post.heading for title in titles for post in title.posts if post.heading]
    sample_queries = random.Random(seed).sample(headings, SAMPLE_QUERY_COUNT)
    query_vectors, _ = network(list(map(terms.vocabulary.get_term_ids, sample_queries)), [])
    write_weights(
        output_path,
        terms.vocabulary,
        sample_query_vectors=query_vectors[query_vectors.any(dim=1)].numpy(force=True),
        **network.export_parameters(),
    )
    typer.echo(f"Wrote {output_path}")


if __name__ == "__main__":
    typer.run(train_encoder)
