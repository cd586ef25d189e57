"""How well a bird stands out: its difference in colour from what is beside it, against clutter."""

from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.export import export
from training.quality.fitting import to_planes

#: From sRGB (0-1) to lightness and two opponent colours, in about the units of CIELAB.
OPPONENTS = [[29.9, 58.7, 11.4], [62.0, -93.0, 31.0], [30.0, 62.0, -92.0]]
#: The difference at which a bird on a perfectly plain ground half stands out.
PLAIN_DIFFERENCE = 10.0
CLUTTER_WEIGHT = 4.0


def _around(planes: Tensor, side: int) -> Tensor:
    rows = functional.avg_pool2d(planes, (1, side), 1, (0, side // 2), count_include_pad=False)
    return functional.avg_pool2d(rows, (side, 1), 1, (side // 2, 0), count_include_pad=False)


def _length(colours: Tensor) -> Tensor:
    return (colours * colours).sum(dim=1, keepdim=True).sqrt()


def _mean(values: Tensor, weights: Tensor) -> Tensor:
    return (values * weights).sum() / (weights.sum() + 1e-6)


class SeparationGraph(nn.Module):
    def forward(self, rgb: Tensor, mask: Tensor) -> Tensor:
        small = functional.avg_pool2d(to_planes(rgb), 4)
        fine = functional.conv2d(small, torch.tensor(OPPONENTS)[..., None, None])
        detail = functional.avg_pool2d(_length(fine - _around(fine, 5)), 2)
        colours = functional.avg_pool2d(fine, 2)

        mask = (mask / (mask.max() + 1e-6))[None, None]
        mask = functional.interpolate(mask, colours.shape[2:], mode="bilinear")
        # The outline is only roughly known, so a band along it belongs to neither side.
        bird = ((mask - 0.5) / 0.3).clamp(0.0, 1.0)
        ground = ((0.15 - mask) / 0.1).clamp(1e-4, 1.0)

        ground_nearby = _around(ground, 11)
        beside = _around(colours * ground, 11) / ground_nearby
        difference = _mean(_length(colours - beside), bird * ground_nearby)
        clutter = _mean(detail, ground * (_around(bird, 11) + 0.05))
        odds = (difference / (PLAIN_DIFFERENCE + CLUTTER_WEIGHT * clutter)) ** 2
        return (odds / (1 + odds))[None]


def export_separation(path: Path) -> None:
    inputs = {"rgb": torch.zeros(96, 128, 3, dtype=torch.uint8), "mask": torch.ones(6, 8)}
    export(SeparationGraph(), path, inputs, ["separation"], {name: [0, 1] for name in inputs})
