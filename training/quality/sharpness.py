"""A small network that reads the width of blur, in pixels, under a window."""

from collections import defaultdict
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from training.export import export
from training.quality.blur_samples import PATCH, BlurSamples, Source, load_source, round_window
from training.quality.fitting import Conv, Fitter, to_grey
from training.quality.heads import Head

STEPS = 16_000
PAIRS = 24
#: Many photos are soft already, which their labels would deny. At each of these shares of the
#: run, the network itself picks the share of photos to go on with.
SHARPEST_KEPT = {0.08: 0.6, 0.25: 0.45}


class BlurNet(nn.Module):
    """Contrast cancels exactly: the first filters sum to zero, no convolution has a bias, and each
    cell's features are divided by their length. That length only says how much the cell counts.
    """

    def __init__(self) -> None:
        super().__init__()
        self.filters = nn.Parameter(torch.randn(32, 1, 6, 6) * 0.1)
        self.body = nn.Sequential(
            Conv(32, 32, stride=2),
            nn.ReLU(),
            Conv(32, 32),
            nn.ReLU(),
            Conv(32, 48, stride=2),
            nn.ReLU(),
            Conv(48, 48),
        )
        self.describe = nn.Sequential(nn.Conv2d(48, 64, 1), nn.ReLU())
        self.trust = nn.Conv2d(64, 1, 1)
        self.judge = nn.Sequential(nn.Conv2d(64, 64, 1), nn.ReLU(), nn.Conv2d(64, 1, 1))

    def cells(self, grey: Tensor, window: Tensor) -> tuple[Tensor, Tensor]:
        """For each 8x8 pixels: a description of its edges times their weight, and that weight."""
        filters = 8 * (self.filters - self.filters.mean(dim=(2, 3), keepdim=True))
        padded = functional.pad(grey, (2, 2, 2, 2), mode="replicate")
        edges = functional.conv2d(padded, filters, stride=2).relu()
        window = functional.interpolate(window, edges.shape[2:], mode="bilinear")
        features = self.body((edges * window).contiguous(memory_format=torch.channels_last))
        strength = ((features * features).mean(dim=1, keepdim=True) + 1e-10).sqrt()
        described = self.describe(features / strength)
        weight = strength * self.trust(described).sigmoid() * functional.avg_pool2d(window, 4)
        return described * weight, weight + 1e-9

    def overall(self, weighted: Tensor, weight: Tensor) -> Tensor:
        pooled = weighted.mean(dim=(2, 3), keepdim=True) / weight.mean(dim=(2, 3), keepdim=True)
        log_width: Tensor = self.judge(pooled)
        return log_width.flatten()

    def forward(self, grey: Tensor, window: Tensor) -> Tensor:
        return self.overall(*self.cells(grey, window))


class SharpnessGraph(nn.Module):
    """From bytes and a coarse window: the blur width, and width and evidence per 16x16 pixels."""

    def __init__(self, net: BlurNet) -> None:
        super().__init__()
        self.net = net
        # Evidence is given in grey levels: the height of a crisp edge that would weigh as much.
        step = torch.special.ndtr((torch.arange(PATCH) - PATCH / 2) / 0.6) / 255
        with torch.no_grad():
            weight = net.cells(step.expand(1, 1, PATCH, PATCH), torch.ones(1, 1, 2, 2))[1]
        self.unit = float(self._nearby(weight).max())

    @staticmethod
    def _nearby(cells: Tensor) -> Tensor:
        # Strided convolutions centre a cell near its top left corner, so three cells starting
        # at a square are centred on it.
        return functional.avg_pool2d(functional.pad(cells, (0, 1, 0, 1)), 3, stride=2)

    def forward(self, rgb: Tensor, window: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        weighted, weight = self.net.cells(to_grey(rgb), window[None, None])
        evidence = self._nearby(weight)
        widths = self.net.judge(self._nearby(weighted) / evidence).exp()
        return self.net.overall(weighted, weight).exp(), widths[0, 0], evidence[0, 0] / self.unit


@torch.no_grad()
def _sharpest(net: BlurNet, sources: list[Source], share: float) -> list[Source]:
    """Chosen within each species, so that plain white and plain black birds keep their place."""

    def blur_of(source: Source) -> float:
        patch = source.cut(source.head.centre, 1, PATCH)
        planes = torch.from_numpy(np.stack([patch, round_window(max(10, source.head.side * 0.35))]))
        return float(net(*planes[:, None, None]))

    by_species = defaultdict(list)
    for source in sorted(sources, key=blur_of):
        by_species[source.head.photo.labels["classId"]].append(source)
    return [s for group in by_species.values() for s in group[: round(len(group) * share)]]


def fit_sharpness(heads: list[Head], steps: int = STEPS) -> BlurNet:
    torch.manual_seed(0)
    sources = [load_source(head) for head in heads]
    samples = BlurSamples(sources, seed=0)
    net = BlurNet()
    fitter = Fitter(net, steps)
    picks = {round(at * steps): share for at, share in SHARPEST_KEPT.items()}
    recent = 0.0
    for step in range(steps):
        if step in picks:
            samples.sources = _sharpest(net, sources, picks[step])
        patches, windows, widths = samples.batch(PAIRS)
        error = net(patches, windows) - widths
        alone = functional.smooth_l1_loss(error, torch.zeros_like(error), beta=0.05)
        # Frames of a burst are ranked against each other, so their errors must agree.
        paired = functional.smooth_l1_loss(error[0::2], error[1::2], beta=0.05)
        fitter.step(alone + paired)
        recent += (alone.item() - recent) / 50
        if step % 250 == 249:
            print(f"sharpness: step {step + 1} of {steps}, loss {recent:.3f}", flush=True)
    return net


def export_sharpness(net: BlurNet, path: Path) -> None:
    inputs = {"rgb": torch.zeros(96, 128, 3, dtype=torch.uint8), "window": torch.ones(12, 16)}
    outputs = ["blur", "cellBlur", "cellEvidence"]
    export(SharpnessGraph(net), path, inputs, outputs, {name: [0, 1] for name in inputs})
