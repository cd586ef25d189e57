"""What the fitted anatomy network makes of cached crops: the input of the last, linear heads."""

from typing import NamedTuple

import torch
from torch import Tensor

from training.starter.anatomy import Anatomy, cues, describe, pooled
from training.starter.cache import Cached, Labels

BATCH = 16


class Observations(NamedTuple):
    labels: list[Labels]
    descriptors: Tensor
    surroundings: Tensor
    cues: Tensor


def observe(anatomy: Anatomy, cached: Cached) -> Observations:
    batches = []
    for indices in torch.arange(len(cached.labels)).split(BATCH):
        grids = cached.grids(indices.tolist())
        reading = anatomy(grids)
        means = pooled(grids, reading)
        batches.append((describe(cached.summaries[indices], means), means[:, 2], cues(reading)))
    labels = [
        {name: value for name, value in view.items() if name not in ("mask", "cover")}
        for view in cached.labels
    ]
    return Observations(labels, *(torch.cat(column) for column in zip(*batches, strict=True)))


def joined(series: list[Observations]) -> Observations:
    labels, *columns = zip(*series, strict=True)
    return Observations([view for views in labels for view in views], *map(torch.cat, columns))
