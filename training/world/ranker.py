"""The world pack's `species` graph: ranks every name against the looks at one bird."""

from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.export import export

# Enough to hold most of a large genus' or family's chance, for backing off.
LEADERS = 64
# For species, genus and family, until calibration says otherwise. A species is then sure only
# above a chance of 0.94.
DEFAULT_TRUST = (0.9, 0.95, 0.97)


class Ranker(nn.Module):
    def __init__(self, names: Tensor, labels: Tensor, log_scale: float) -> None:
        """`labels` gives the species of each row of `names`."""
        super().__init__()
        self.names = nn.Buffer(names)
        self.labels = nn.Buffer(labels)
        self.species_count = int(labels.max()) + 1
        self.log_scale = nn.Parameter(torch.tensor(log_scale))
        self.trust_slope = nn.Parameter(torch.zeros(3))
        self.trust_offset = nn.Parameter(torch.tensor(DEFAULT_TRUST).logit())

    def similarities(self, embeddings: Tensor) -> Tensor:
        """A species is as like the bird as its best name: Hooded Crow speaks for Carrion Crow."""
        by_name = functional.linear(embeddings, self.names)
        least = by_name.new_full((len(by_name), self.species_count), -1)
        return least.scatter_reduce(1, self.labels.expand_as(by_name), by_name, "amax")

    def leaders(self, similarities: Tensor, prior: Tensor | float = 0) -> tuple[Tensor, Tensor]:
        chances, classes = (self.log_scale.exp() * similarities + prior).softmax(1).topk(LEADERS)
        return classes, chances

    def trust(self, similarities: Tensor, classes: Tensor) -> Tensor:
        """Some name always leads, even for a bird that is like none of them."""
        likeness = self.log_scale.exp() * similarities.gather(1, classes[:, :1])
        return (self.trust_slope * likeness + self.trust_offset).sigmoid()

    def forward(self, looks: Tensor, prior: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        similarities = self.similarities(looks.mean(0, keepdim=True))
        classes, chances = self.leaders(similarities, prior)
        return classes.float(), chances, self.trust(similarities, classes)


def export_ranker(ranker: Ranker, path: Path) -> None:
    looks = torch.randn(2, ranker.names.shape[1])
    inputs = {"looks": looks, "prior": torch.zeros(ranker.species_count)}
    export(ranker, path, inputs, ["indices", "probabilities", "trust"], {"looks": [0]})
