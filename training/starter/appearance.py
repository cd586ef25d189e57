"""A bird and its surroundings as a unit vector that stays much the same through a burst."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.starter.anatomy import late_parts
from training.starter.backbone import WIDTH
from training.starter.observations import Observations

IGNORED_DIRECTIONS = 24


def _raw(descriptors: Tensor, surroundings: Tensor) -> Tensor:
    return torch.cat([late_parts(descriptors), surroundings[:, :WIDTH]], 1)


class Appearance(nn.Module):
    """Ignores the directions in which blur and light move a crop: `near` to `afar`."""

    def __init__(self, typical: Observations, near: Observations, afar: Observations) -> None:
        super().__init__()
        usual, before, after = (
            _raw(seen.descriptors, seen.surroundings) for seen in (typical, near, afar)
        )
        self.mean, self.deviation = nn.Buffer(usual.mean(0)), nn.Buffer(usual.std(0))
        moves = torch.linalg.svd((after - before) / self.deviation, full_matrices=False).Vh
        self.ignored = nn.Buffer(moves[:IGNORED_DIRECTIONS].contiguous())

    def forward(self, descriptors: Tensor, surroundings: Tensor) -> Tensor:
        standard = (_raw(descriptors, surroundings) - self.mean) / self.deviation
        return functional.normalize(
            standard - functional.linear(standard, self.ignored) @ self.ignored
        )
