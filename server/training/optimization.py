"""The training loop: InfoNCE with in-batch negatives."""

from collections.abc import Sequence
from copy import deepcopy

import torch
from rich.progress import track
from torch.nn import functional
from torch.optim.swa_utils import AveragedModel

from training.network import DualEncoderNetwork
from training.pairs import Pair, PairSampler

RUN_COUNT = 4
BATCH_SIZE = 2560
STEP_COUNT = 200
WARMUP_STEP_COUNT = 10
SIMILARITY_SCALE = 15
VECTOR_LEARNING_RATE = 2.2e-3
WEIGHT_LEARNING_RATE = 1e-2
WEIGHT_PREDICTOR_LEARNING_RATE = 2e-3
PROJECTION_LEARNING_RATE = 1e-3


def train_averaged_network(
    initial_network: DualEncoderNetwork, sampler: PairSampler
) -> DualEncoderNetwork:
    """Return the mean of several short runs, which generalizes better than any one of them."""
    average = AveragedModel(initial_network)
    for _ in range(RUN_COUNT):
        network = deepcopy(initial_network)
        train_network(network, sampler)
        average.update_parameters(network)
    averaged_network: DualEncoderNetwork = average.module.eval()
    return averaged_network


def train_network(network: DualEncoderNetwork, sampler: PairSampler) -> None:
    optimizer = torch.optim.Adam(
        [
            {"params": [network.vectors], "lr": VECTOR_LEARNING_RATE},
            {"params": [network.log_weights], "lr": WEIGHT_LEARNING_RATE},
            {"params": network.weight_predictor.parameters(), "lr": WEIGHT_PREDICTOR_LEARNING_RATE},
            {"params": [network.projection], "lr": PROJECTION_LEARNING_RATE},
        ],
        fused=True,
    )
    schedule = torch.optim.lr_scheduler.LambdaLR(
        optimizer, lambda step: min((step + 1) / WARMUP_STEP_COUNT, 1 - step / STEP_COUNT)
    )

    network.train()
    for _ in track(range(STEP_COUNT), description="Training"):
        optimizer.zero_grad()
        _compute_loss(network, sampler.sample_groups(BATCH_SIZE)).backward()
        optimizer.step()
        schedule.step()


def _compute_loss(network: DualEncoderNetwork, groups: Sequence[Sequence[Pair]]) -> torch.Tensor:
    pairs = [pair for group in groups for pair in group]
    queries, documents = network([pair.query for pair in pairs], [pair.document for pair in pairs])
    title_indices = torch.tensor([pair.title_index for pair in pairs])
    sizes = [len(group) for group in groups]
    losses = map(
        _compute_pair_losses,
        queries.split(sizes),
        documents.split(sizes),
        title_indices.split(sizes),
    )
    return torch.cat(list(losses)).mean()


def _compute_pair_losses(
    queries: torch.Tensor, documents: torch.Tensor, title_indices: torch.Tensor
) -> torch.Tensor:
    # Another document of the same title is no negative.
    is_excluded = (title_indices[:, None] == title_indices).fill_diagonal_(False)
    logits = (SIMILARITY_SCALE * queries @ documents.T).masked_fill(is_excluded, -torch.inf)
    return functional.cross_entropy(logits, torch.arange(len(queries)), reduction="none")
