"""The two ways that heads are fitted, and the layer that they share."""

from collections.abc import Callable, Iterable

import torch
from torch import Tensor, nn
from torch.nn import functional
from tqdm import trange


def minimise(parameters: Iterable[Tensor], loss: Callable[[], Tensor], steps: int = 50) -> None:
    """For small, smooth problems whose data fits in one batch."""
    optimiser = torch.optim.LBFGS(
        parameters, max_iter=steps, history_size=10, line_search_fn="strong_wolfe"
    )

    def evaluate() -> Tensor:
        optimiser.zero_grad()
        value = loss()
        value.backward()
        return value

    optimiser.step(evaluate)


def fit_logistic(
    inputs: Tensor, targets: Tensor, *, decay: float | Tensor, weights: Tensor | None = None
) -> nn.Linear:
    """Fits on standardised inputs, and returns a layer that takes them raw."""
    mean, deviation = inputs.mean(0), inputs.std(0) + 1e-6
    standard = (inputs - mean).div_(deviation)
    layer = nn.Linear(inputs.shape[1], targets.shape[1])
    nn.init.zeros_(layer.weight)
    share = None if weights is None else (weights / weights.mean())[:, None]

    def loss() -> Tensor:
        fit = functional.binary_cross_entropy_with_logits(layer(standard), targets, share)
        return fit + (decay * layer.weight.square()).sum() / targets.shape[1]

    minimise(layer.parameters(), loss)
    layer.requires_grad_(False)
    layer.weight.div_(deviation)
    layer.bias.sub_(layer.weight @ mean)
    return layer


def descend(model: nn.Module, losses: Callable[[], dict[str, Tensor]], steps: int) -> None:
    """For networks. `losses` draws a batch and gives the terms to add up."""
    optimiser = torch.optim.AdamW(model.parameters(), betas=(0.9, 0.98), weight_decay=0.05)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, 3e-3, steps, pct_start=0.08)
    recent: dict[str, float] = {}
    model.train()
    for _ in (progress := trange(steps, desc=type(model).__name__, mininterval=20)):
        terms = losses()
        optimiser.zero_grad()
        torch.stack(list(terms.values())).sum().backward()
        nn.utils.clip_grad_norm_(model.parameters(), 2)
        optimiser.step()
        schedule.step()
        for name, term in terms.items():
            recent[name] = 0.98 * recent.get(name, term.item()) + 0.02 * term.item()
        progress.set_postfix(recent, refresh=False)
    model.eval().requires_grad_(False)


class Neighbourhood(nn.Module):
    """Mixes each token with those round it. Takes and gives [view, row, column, width]."""

    def __init__(self, width: int) -> None:
        super().__init__()
        self.spread = nn.Conv2d(width, width, 3, padding=1, groups=width)
        self.mix = nn.Sequential(
            nn.LayerNorm(width), nn.Linear(width, 2 * width), nn.ReLU(), nn.Linear(2 * width, width)
        )

    def forward(self, x: Tensor) -> Tensor:
        return x + self.mix(x + self.spread(x.permute(0, 3, 1, 2)).permute(0, 2, 3, 1))
