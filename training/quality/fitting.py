"""The layers and the optimiser that the small quality networks share."""

import torch
from torch import Tensor, nn
from torch.nn import functional


class Conv(nn.Module):
    """A 3x3 convolution without bias. Its weights are a matrix, which is what Muon takes."""

    def __init__(self, inputs: int, outputs: int, stride: int = 1) -> None:
        super().__init__()
        self.stride = stride
        self.matrix = nn.Parameter(nn.init.kaiming_normal_(torch.empty(outputs, inputs * 9)))

    def forward(self, x: Tensor) -> Tensor:
        kernel = self.matrix.unflatten(1, (-1, 3, 3))
        return functional.conv2d(x, kernel, stride=self.stride, padding=1)


class Fitter:
    """Muon for the convolutions, since it needs far fewer steps on a CPU; AdamW for the rest."""

    def __init__(self, net: nn.Module, steps: int) -> None:
        named = list(net.named_parameters())
        matrices = [value for name, value in named if name.endswith("matrix")]
        others = [value for name, value in named if not name.endswith("matrix")]
        self.net = net
        self.optimisers: list[torch.optim.Optimizer] = [
            torch.optim.Muon(matrices, lr=0.015, weight_decay=0.02),
            torch.optim.AdamW(others, lr=0.003, weight_decay=0.01),
        ]
        self.schedules = [
            torch.optim.lr_scheduler.LambdaLR(
                optimiser, lambda step: min((step + 1) / 50, 1, 1.4 * (1 - step / steps))
            )
            for optimiser in self.optimisers
        ]

    def step(self, loss: Tensor) -> None:
        self.net.zero_grad()
        torch.autograd.backward(loss)
        nn.utils.clip_grad_norm_(self.net.parameters(), 2)
        for optimiser, schedule in zip(self.optimisers, self.schedules, strict=True):
            optimiser.step()
            schedule.step()


def to_planes(rgb: Tensor) -> Tensor:
    """The app's bytes (height, width, 3) as a batch of one, 0-1."""
    return rgb.permute(2, 0, 1)[None].float() / 255


def to_grey(rgb: Tensor) -> Tensor:
    red, green, blue = to_planes(rgb).split([1, 1, 1], dim=1)
    grey: Tensor = 0.299 * red + 0.587 * green + 0.114 * blue
    return grey
