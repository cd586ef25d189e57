"""A small network that reads the width of blur, in pixels, under a window."""

from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.export import export
from training.quality.blur_samples import PATCH, BlurSamples, crisp_sources
from training.quality.fitting import Conv, Fitter, to_grey
from training.quality.heads import Head

STEPS = 10_000
PAIRS = 24


def _squares(cells: Tensor) -> Tensor:
    """Averages cells into squares of 16 pixels.

    Strided convolutions centre a cell near its top left corner, so the three cells that start at a
    square are centred on it.
    """
    return functional.avg_pool2d(functional.pad(cells, (0, 1, 0, 1)), 3, stride=2)


def _judge(inputs: int) -> nn.Sequential:
    return nn.Sequential(nn.Conv2d(inputs, 64, 1), nn.ReLU(), nn.Conv2d(64, 1, 1))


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
        self.judge = _judge(64)
        self.judge_square = _judge(65)

    def forward(self, grey: Tensor, window: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """The log blur width under the window, and each square's own, with its edges' strength."""
        filters = 8 * (self.filters - self.filters.mean(dim=(2, 3), keepdim=True))
        padded = functional.pad(grey, (2, 2, 2, 2), mode="replicate")
        edges = functional.conv2d(padded, filters, stride=2).relu()
        window = functional.interpolate(window, edges.shape[2:], mode="bilinear")
        features = self.body((edges * window).contiguous(memory_format=torch.channels_last))
        strength = ((features * features).mean(dim=1, keepdim=True) + 1e-10).sqrt()
        described = self.describe(features / strength)
        weight = strength * self.trust(described).sigmoid() * functional.avg_pool2d(window, 4)
        weighted, weight = described * weight, weight + 1e-9
        overall = weighted.mean(dim=(2, 3), keepdim=True) / weight.mean(dim=(2, 3), keepdim=True)
        # In so few pixels only its strength tells fine plumage from noise.
        evidence = _squares(strength)
        squares = torch.cat([_squares(weighted) / _squares(weight), (evidence + 1e-4).log()], dim=1)
        return self.judge(overall).flatten(), self.judge_square(squares), evidence


class SharpnessGraph(nn.Module):
    """Takes bytes and a coarse window. Gives the blur width under the window, and for each square
    its own width, that of the strongest edges nearby, and the strength of its edges.
    """

    def __init__(self, net: BlurNet) -> None:
        super().__init__()
        self.net = net
        # Evidence is given in grey levels: the height of a crisp edge that would be as strong.
        step = torch.special.ndtr((torch.arange(PATCH) - PATCH / 2) / 0.6) / 255
        with torch.no_grad():
            self.unit = float(net(step.expand(1, 1, PATCH, PATCH), torch.ones(1, 1, 2, 2))[2].max())

    def forward(self, rgb: Tensor, window: Tensor) -> tuple[Tensor, ...]:
        overall, squares, evidence = self.net(to_grey(rgb), window[None, None])
        evidence = evidence / self.unit
        bell = torch.exp(-(torch.arange(-4.0, 5.0) ** 2) / 3)
        weight = evidence * evidence * evidence + 1e-3
        weighted, total = (
            functional.conv2d(plane, torch.outer(bell, bell)[None, None], padding=4)[0, 0]
            for plane in (squares * weight, weight)
        )
        return overall.exp(), squares[0, 0].exp(), (weighted / total).exp(), evidence[0, 0]


def _cost(error: Tensor) -> Tensor:
    return functional.smooth_l1_loss(error, torch.zeros_like(error), reduction="none", beta=0.1)


def fit_sharpness(heads: list[Head], steps: int = STEPS) -> BlurNet:
    torch.manual_seed(0)
    samples = BlurSamples(crisp_sources(heads), seed=0)
    net = BlurNet()
    fitter = Fitter(net, steps)
    recent = torch.zeros(3)
    for step in range(steps):
        patches, windows, details, widths = samples.batch(PAIRS)
        overall, squares, _ = net(patches, windows)
        error = overall - widths
        # Frames of a burst are ranked against each other, so their errors must agree.
        paired = _cost(error[0::2] - error[1::2]).mean()
        # A square that was smooth before the blur says nothing about it.
        counts = (functional.avg_pool2d(details, 16) / 0.04).clamp(max=1) ** 2
        local = (_cost(squares - widths.view(-1, 1, 1, 1)) * counts).sum() / counts.sum()
        terms = torch.stack([_cost(error).mean(), paired / 2, local / 2])
        fitter.step(terms.sum())
        recent += (terms.detach() - recent) / 50
        if step % 250 == 249:
            print(f"sharpness: step {step + 1} of {steps}, losses {recent.numpy()}", flush=True)
    return net


def export_sharpness(net: BlurNet, path: Path) -> None:
    inputs = {"rgb": torch.zeros(96, 128, 3, dtype=torch.uint8), "window": torch.ones(12, 16)}
    outputs = ["blur", "cellBlur", "nearbyBlur", "cellEvidence"]
    export(SharpnessGraph(net), path, inputs, outputs, {name: [0, 1] for name in inputs})
