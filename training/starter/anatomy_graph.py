"""The anatomy network as it ships, with its peaks found and its judges attached."""

import torch
from torch import Tensor, nn

from training.starter.anatomy import (
    EYE_SIDE,
    SIDE,
    Anatomy,
    cell_centres,
    cues,
    describe,
    late_parts,
    pooled,
)
from training.starter.appearance import Appearance

OUTPUTS = ["box", "head", "eye", "mask", "verdicts", "descriptor", "appearance"]


def _near_peak(logits: Tensor, side: int, reach: float) -> tuple[Tensor, Tensor]:
    """Weights round the highest cell only, so that two heads never average to a place between.

    Also gives the share of the whole map that lies there.
    """
    centres = cell_centres(side)
    distance = (centres - centres[logits.argmax(1)]).abs().amax(-1)
    near = logits.softmax(1) * (distance < reach / side)
    return near / near.sum(), near.sum(1)


class AnatomyGraph(nn.Module):
    def __init__(self, anatomy: Anatomy, judges: nn.Linear, appearance: Appearance) -> None:
        super().__init__()
        self.anatomy, self.judges, self.appearance = anatomy, judges, appearance

    def forward(self, tokens: Tensor, detail: Tensor, summary: Tensor) -> tuple[Tensor, ...]:
        grid = torch.cat([tokens, detail], -1)
        reading = self.anatomy(grid)
        means = pooled(grid, reading)
        descriptor = describe(summary, means)
        on_head, head_seen = _near_peak(reading.head_map, SIDE, 2.5)
        on_eye, eye_share = _near_peak(reading.eye_map, EYE_SIDE, 2.5)
        judged = self.judges(torch.cat([descriptor, cues(reading)], 1)).sigmoid()[0]
        # A bird that faces the camera shares its eye map between two eyes.
        eye_seen = (2 * eye_share).clamp(max=1)
        return (
            reading.box.clamp(0, 1),
            on_head @ reading.heads[0],
            on_eye @ cell_centres(EYE_SIDE),
            reading.mask.sigmoid(),
            torch.cat([judged, eye_seen, head_seen]),
            late_parts(descriptor),
            self.appearance(descriptor, means[:, 2]),
        )
