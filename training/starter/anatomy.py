"""Reads a crop's tokens: the bird's box, outline, head and eye, and what lies across it."""

from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.starter.backbone import PATCH, WIDTH
from training.starter.crops import CROP_SIDE
from training.starter.finder import patch_centres
from training.starter.fitting import Neighbourhood

SIDE = CROP_SIDE // PATCH
EYE_SIDE = 4 * SIDE
HIDDEN = 96
CHANNELS = {"mask": 4, "cover": 4, "eye": 16, "head": 4, "voters": 4, "edges": 4}


class Reading(NamedTuple):
    """Maps and verdicts are logits; places are fractions of the crop."""

    box: Tensor
    mask: Tensor
    cover: Tensor
    eye_map: Tensor
    head_map: Tensor
    # Each token's own guess at the head's middle and log side.
    heads: Tensor
    # The head is hidden; something lies across the bird.
    verdicts: Tensor


def cell_centres(side: int) -> Tensor:
    return patch_centres(side, side).reshape(-1, 2) / side


class Anatomy(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.narrow = nn.Sequential(nn.Linear(2 * WIDTH, HIDDEN), nn.LayerNorm(HIDDEN))
        self.place = nn.Sequential(nn.Linear(2, 32), nn.ReLU(), nn.Linear(32, HIDDEN))
        self.before = Neighbourhood(HIDDEN)
        self.ask = nn.Sequential(nn.LayerNorm(HIDDEN), nn.Linear(HIDDEN, 3 * 32))
        self.answer = nn.Linear(32, HIDDEN)
        self.after = nn.Sequential(Neighbourhood(HIDDEN), nn.LayerNorm(HIDDEN))
        self.maps = nn.Linear(HIDDEN, sum(CHANNELS.values()))
        self.judge = nn.Sequential(nn.Linear(3 * HIDDEN, 64), nn.ReLU(), nn.Linear(64, 2))

    def forward(self, grid: Tensor) -> Reading:
        centres = cell_centres(SIDE)
        x = self.before(self.narrow(grid) + self.place(4 * centres - 2).reshape(SIDE, SIDE, -1))
        # One look across the whole crop tells the bird in the middle from its neighbours.
        query, key, value = self.ask(x).flatten(1, 2)[:, None].chunk(3, -1)
        across = functional.scaled_dot_product_attention(query, key, value)
        x = self.after(x + self.answer(across).reshape(x.shape)).flatten(1, 2)
        mask, cover, eye, head, voters, edges = self.maps(x).split(list(CHANNELS.values()), -1)

        def unfold(cells: Tensor, finer: int) -> Tensor:
            planes = cells.transpose(1, 2).unflatten(2, (SIDE, SIDE))
            return functional.pixel_shuffle(2 * planes, finer)[:, 0]

        attention = torch.stack([head[..., 0], cover.mean(-1), mask.mean(-1)], 1)
        return Reading(
            box=(voters.softmax(1) * (centres.repeat(1, 2) + edges / SIDE)).sum(1),
            mask=unfold(mask, 2),
            cover=unfold(cover, 2) - 4,
            eye_map=unfold(eye, 4).flatten(1),
            head_map=2 * head[..., 0],
            heads=torch.cat([centres + head[..., 1:3] / SIDE, head[..., 3:] / 4 - 1.4], -1),
            verdicts=self.judge(((2 * attention).softmax(-1) @ x).flatten(1)),
        )


def pooled(grid: Tensor, reading: Reading) -> Tensor:
    """The mean token of the bird, of its head and of its surroundings: [view, 3, 2 x width]."""
    body = functional.avg_pool2d(reading.mask.sigmoid()[:, None], 2).flatten(1)
    weights = torch.stack([body.square(), reading.head_map.softmax(1), (1 - body).square()], 1)
    return weights / (weights.sum(-1, keepdim=True) + 1e-6) @ grid.flatten(1, 2)


def describe(summary: Tensor, means: Tensor) -> Tensor:
    """What the verdicts are read from."""
    return torch.cat([summary, means[:, 0], means[:, 1]], 1)


def late_parts(descriptors: Tensor) -> Tensor:
    """What the species is read from. Early tokens would tell the photo sets apart instead."""
    return descriptors.unflatten(1, (-1, WIDTH))[:, [0, 1, 3]].flatten(1)


def cues(reading: Reading) -> Tensor:
    """The network's own evidence, for the judges to weigh against real photos."""
    cover, mask = reading.cover.sigmoid().sum((1, 2)), reading.mask.sigmoid().sum((1, 2))
    eye_peak = reading.eye_map.log_softmax(1).amax(1)
    measures = [((cover + 0.1) / (mask + cover + 1)).log(), eye_peak, reading.eye_map.amax(1)]
    return torch.cat([reading.verdicts, torch.stack(measures, 1)], 1)
