"""A small network that reads the width of blur, in pixels, under a window."""

from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.export import export
from training.quality.blur_samples import PATCH, BlurSamples, crisp_sources
from training.quality.fitting import Conv, Fitter, to_grey
from training.quality.heads import Head

STEPS = 14_000
PAIRS = 24


def _squares(cells: Tensor) -> Tensor:
    """Averages cells into squares of 16 pixels.

    Strided convolutions centre a cell near its top left corner, so the three cells that start at a
    square are centred on it.
    """
    return functional.avg_pool2d(functional.pad(cells, (0, 1, 0, 1)), 3, stride=2)


def _above_noise(grey: Tensor, window: Tensor) -> Tensor:
    """How much more fine detail lies under the window than in the view's quietest cells, as a log.

    Fine plumage looks just like noise, but noise also covers the smooth background.
    """
    ratios = []
    # Clipped cells are quiet whatever the noise.
    usable = ((0.48 - (functional.avg_pool2d(grey, 8) - 0.5).abs()) / 0.04).clamp(1e-4, 1.0)
    for view, cell in ((grey, 8), (functional.avg_pool2d(grey, 2), 4)):
        plane = functional.pad(view, (1, 1, 1, 1), mode="reflect")
        sideways = plane[..., 1:-1, :-2] + plane[..., 1:-1, 2:]
        upright = plane[..., :-2, 1:-1] + plane[..., 2:, 1:-1]
        detail = (sideways + upright - 4 * plane[..., 1:-1, 1:-1]).abs()
        cells = functional.avg_pool2d(detail, cell) + 1 / 255
        ratios.append(_mean(cells, window).log() + _mean(1 / (cells * cells), usable).log() / 2)
    return torch.cat(ratios, dim=1).tanh()


def _mean(cells: Tensor, weight: Tensor) -> Tensor:
    return (cells * weight).mean((2, 3), keepdim=True) / weight.mean((2, 3), keepdim=True)


def _judge(inputs: int) -> nn.Sequential:
    return nn.Sequential(nn.Conv2d(inputs, 64, 1), nn.ReLU(), nn.Conv2d(64, 1, 1))


class BlurNet(nn.Module):
    """Contrast cancels: the first filters sum to zero, no convolution has a bias, and each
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
        self.judge = _judge(66)
        self.judge_square = _judge(65)

    def forward(self, grey: Tensor, window: Tensor) -> tuple[Tensor, ...]:
        """Log blur widths under the window and per square, edge strengths, and `_above_noise`."""
        filters = 8 * (self.filters - self.filters.mean(dim=(2, 3), keepdim=True))
        padded = functional.pad(grey, (2, 2, 2, 2), mode="replicate")
        edges = functional.conv2d(padded, filters, stride=2).relu()
        window = functional.interpolate(window, edges.shape[2:], mode="bilinear")
        features = self.body((edges * window).contiguous(memory_format=torch.channels_last))
        strength = ((features * features).mean(dim=1, keepdim=True) + 1e-10).sqrt()
        described = self.describe(features / strength)
        window = functional.avg_pool2d(window, 4) + 1e-6
        weight = strength * self.trust(described).sigmoid() * window + 1e-9
        above_noise = _above_noise(grey, window)
        overall = self.judge(torch.cat([_mean(described, weight), above_noise], dim=1)).flatten()
        # In so few pixels only its strength tells fine plumage from noise.
        evidence = _squares(strength) / _squares(window)
        squares = [_squares(described * weight) / _squares(weight), (evidence + 1e-4).log()]
        return overall, self.judge_square(torch.cat(squares, dim=1)), evidence, above_noise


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
        overall, squares, evidence, above_noise = self.net(to_grey(rgb), window[None, None])
        evidence = evidence / self.unit
        bell = torch.exp(-(torch.arange(-4.0, 5.0) ** 2) / 3)
        counted = functional.interpolate(window[None, None], evidence.shape[2:], mode="bilinear")
        weight = (evidence * counted * counted) ** 3 + 1e-3
        weighted, total = (
            functional.conv2d(plane, torch.outer(bell, bell)[None, None], padding=4)[0, 0]
            for plane in (squares * weight, weight)
        )
        # Blur leaves no edge crisp, while a sharp head has many soft ones. So the sharpest
        # squares have a say beside the average of all, unless their detail could be noise.
        sharpest = _mean(squares, counted * counted * evidence * (-2 * squares).exp() + 1e-12)
        say = 0.65 * ((above_noise[:, 0] - 0.4) / 0.3).clamp(0.0, 1.0)
        overall = overall + (say * (sharpest - overall)).flatten()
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
        overall, squares, *_ = net(patches, windows)
        error = overall - widths
        # Frames of a burst are ranked against each other, so their errors must agree.
        paired = _cost(error[0::2] - error[1::2]).mean()
        # A square that was smooth before the blur says nothing about it.
        counts = (functional.avg_pool2d(details, 16) / 0.04).clamp(max=1) ** 2
        local = (_cost(squares - widths.view(-1, 1, 1, 1)) * counts).sum() / counts.sum()
        # To call a sharp frame soft is the worst mistake: it gets a keeper thrown away.
        alone = (_cost(error) + (error - 0.4).relu() / 2).mean()
        terms = torch.stack([alone, paired / 2, local / 2])
        fitter.step(terms.sum())
        recent += (terms.detach() - recent) / 50
        if step % 250 == 249:
            print(f"sharpness: step {step + 1} of {steps}, losses {recent.numpy()}", flush=True)
    return net


def export_sharpness(net: BlurNet, path: Path) -> None:
    inputs = {"rgb": torch.zeros(96, 128, 3, dtype=torch.uint8), "window": torch.ones(12, 16)}
    outputs = ["blur", "cellBlur", "nearbyBlur", "cellEvidence"]
    export(SharpnessGraph(net), path, inputs, outputs, {name: [0, 1] for name in inputs})
