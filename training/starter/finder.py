"""The finder: marks the middle of each bird in a frame's tokens, and guesses its box."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.starter.backbone import PATCH, WIDTH
from training.starter.cache import Cached, Labels
from training.starter.fitting import Neighbourhood, descend

HIDDEN = 64
PROPOSALS = 24
BATCH = 12
# A box is predicted in patches, as its centre's offset in box sizes and its log size.
TYPICAL_LOG_SIZE = 1.5


class Finder(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.narrow = nn.Sequential(nn.Linear(2 * WIDTH, HIDDEN), nn.LayerNorm(HIDDEN))
        self.near = Neighbourhood(HIDDEN)
        self.far = nn.Sequential(*(Neighbourhood(HIDDEN) for _ in range(4)))
        self.out = nn.Sequential(Neighbourhood(HIDDEN), nn.LayerNorm(HIDDEN), nn.Linear(HIDDEN, 6))

    def forward(self, grid: Tensor) -> tuple[Tensor, Tensor]:
        """For each token, logits for being a bird's middle and for being on one, and its edges."""
        x = self.near(self.narrow(grid))
        rows, columns = x.shape[1:3]
        coarse = functional.avg_pool2d(x.permute(0, 3, 1, 2), 3, padding=1)
        coarse = self.far(coarse.permute(0, 2, 3, 1)).permute(0, 3, 1, 2)
        context = functional.interpolate(coarse, (rows, columns), mode="bilinear")
        x = self.out(x + context.permute(0, 2, 3, 1))
        size = (x[..., 4:] + TYPICAL_LOG_SIZE).exp()
        centre = patch_centres(rows, columns) + 0.25 * x[..., 2:4] * size
        return 2 * x[..., :2] - 3, torch.cat([centre - size / 2, centre + size / 2], -1)


class FinderGraph(nn.Module):
    """What ships: the strongest peaks, each as score, left, top, right and bottom in 0-1."""

    def __init__(self, finder: Finder) -> None:
        super().__init__()
        self.finder = finder

    def forward(self, tokens: Tensor, detail: Tensor) -> Tensor:
        logits, edges = self.finder(torch.cat([tokens, detail], -1))
        heat, on_bird = logits.sigmoid()[None].unbind(-1)
        # The middle of a large bird is hard to place, but that it is a bird is plain.
        peaks = (heat * on_bird).sqrt() * (heat >= functional.max_pool2d(heat, 3, 1, 1))
        scores, places = peaks.flatten().topk(PROPOSALS)
        extent = patch_centres(*logits.shape[1:3])[-1, -1] + 0.5
        boxes = edges.reshape(-1, 4)[places] / torch.cat([extent, extent])
        return torch.cat([scores[:, None], boxes.clamp(0, 1)], 1)


def patch_centres(rows: int, columns: int) -> Tensor:
    y, x = torch.meshgrid(torch.arange(rows) + 0.5, torch.arange(columns) + 0.5, indexing="ij")
    return torch.stack([x, y], -1)


def _targets(labels: Labels) -> Tensor:
    """For each token: heat, how much its box counts, that box, and whether it is on a bird."""
    mask = torch.tensor(labels["mask"]) / 255
    rows, columns = mask.shape
    targets = torch.zeros(rows, columns, 6)
    centres, limit = patch_centres(rows, columns), torch.tensor([columns, rows] * 3)
    for bird in labels["birds"]:
        values = (torch.tensor(bird) / PATCH).clamp(min=0).minimum(limit)
        spread = ((values[2:4] - values[:2]) / 8).clamp(min=0.45)
        heat = (-((centres - values[4:]) / spread).square().sum(-1) / 2).exp()
        heat /= heat.max()
        own = torch.stack([heat, heat / heat.sum()], -1)
        own = torch.cat([own, values[:4].expand(rows, columns, 4)], -1)
        targets = torch.where((heat > targets[..., 0])[..., None], own, targets)
    on_bird = (2 * mask).clamp(max=1).maximum(targets[..., 0] == 1)
    return torch.cat([targets, on_bird[..., None]], -1)


def _overlap_loss(found: Tensor, true: Tensor) -> Tensor:
    """One minus the generalised intersection over union of boxes given by their edges."""

    def area(low: Tensor, high: Tensor) -> Tensor:
        size = (high[..., 2:] - low[..., :2]).clamp(min=0)
        return size[..., 0] * size[..., 1]

    least, most = found.minimum(true), found.maximum(true)
    shared = area(most, least)
    union = area(found, found) + area(true, true) - shared + 1e-6
    return 2 - shared / union - union / (area(least, most) + 1e-6)


def fit_finder(scenes: Cached, steps: int) -> Finder:
    targets = torch.stack([_targets(labels) for labels in scenes.labels])
    finder = Finder()

    def losses() -> dict[str, Tensor]:
        batch = torch.randint(len(targets), (BATCH,))
        true = targets[batch]
        logits, edges = finder(scenes.grids(batch.tolist()))
        heat, weight = true[..., 0], true[..., 1]
        birds = weight.sum().clamp(min=4)
        middle, on_bird = logits.unbind(-1)
        miss = functional.binary_cross_entropy_with_logits(middle, heat, reduction="none")
        return {
            "heat": (miss * (middle.sigmoid() - heat).abs()).sum() / birds,
            "mask": 12 * functional.binary_cross_entropy_with_logits(on_bird, true[..., 6]),
            "box": 3 * (_overlap_loss(edges, true[..., 2:6]) * weight).sum() / birds,
        }

    descend(finder, losses, steps)
    return finder
