"""Fits the anatomy network. A target that a view does not know is NaN, and is left out."""

import math

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from training.photos import is_held_out
from training.starter.anatomy import EYE_SIDE, SIDE, Anatomy, Reading, cell_centres
from training.starter.cache import Cached, Labels
from training.starter.crops import EYES, head_of
from training.starter.fitting import descend
from training.starter.model_labels import labelled_pose
from training.starter.silhouettes import GRID

BATCH = 24
UNKNOWN = math.nan


def _targets(labels: Labels) -> dict[str, Tensor]:
    parts = labels.get("parts", {})
    eyes = [] if labels.get("hidden") else [parts[name] for name in EYES if name in parts]
    head = head_of(parts)
    hidden = labels.get("hidden", False if eyes and not labelled_pose(labels, "hidden") else None)
    # Real cover has no map, and its labelled photos are kept for the judges to learn from.
    really_covered = labelled_pose(labels, "occluded")
    is_clear = really_covered is None and "cover" not in labels
    cover = labels.get("cover", [0] * GRID**2)
    values = {
        "box": labels.get("box", [UNKNOWN] * 4),
        "mask": np.reshape(labels["mask"], (GRID, GRID)) / 255,
        "cover": np.reshape(cover, (GRID, GRID)) / (UNKNOWN if really_covered else 255),
        "eyes": (eyes * 2)[:2] or [[UNKNOWN] * 2] * 2,
        "head": head or [UNKNOWN] * 3,
        "verdicts": [
            UNKNOWN if hidden is None else hidden,
            labels.get("occluded", False if is_clear else UNKNOWN),
        ],
    }
    return {name: torch.tensor(np.array(value, np.float32)) for name, value in values.items()}


def _bump(places: Tensor, spread: Tensor | float, side: int) -> Tensor:
    distance = (cell_centres(side) - places[..., None, :]).square().sum(-1)
    return (-distance / (2 * spread**2)).softmax(-1)


def _losses(reading: Reading, true: dict[str, Tensor]) -> dict[str, Tensor]:
    boxed, eyed, headed = (~true[name].flatten(1)[:, 0].isnan() for name in ("box", "eyes", "head"))
    judged, mapped = ~true["verdicts"].isnan(), ~true["cover"].isnan()
    middle, side = true["head"][headed].split([2, 1], 1)
    on_head = _bump(middle, (side / 5).clamp(min=0.4 / SIDE), SIDE)
    guess = reading.heads[headed]
    head_error = (guess[..., :2] - middle[:, None]).abs().sum(-1) / side.clamp(min=0.1)
    head_error = head_error + (guess[..., 2] - side.log()).abs()
    on_eye = _bump(true["eyes"][eyed], 0.7 / EYE_SIDE, EYE_SIDE).mean(1)
    binary, choice = functional.binary_cross_entropy_with_logits, functional.cross_entropy
    return {
        "box": 4 * (reading.box[boxed] - true["box"][boxed]).abs().sum() / BATCH,
        "mask": 5 * binary(reading.mask, true["mask"]),
        "cover": 25 * binary(reading.cover[mapped], true["cover"][mapped]),
        "eye": 0.5 * choice(reading.eye_map[eyed], on_eye, reduction="sum") / BATCH,
        "head": 0.5 * choice(reading.head_map[headed], on_head, reduction="sum") / BATCH,
        "head box": 2 * (head_error * on_head).sum() / BATCH,
        "verdicts": 1.5 * binary(reading.verdicts[judged], true["verdicts"][judged]),
    }


def fit_anatomy(series: list[tuple[Cached, float]], steps: int) -> Anatomy:
    """Each series of views comes with its share of a batch."""
    targets = [[_targets(labels) for labels in cached.labels] for cached, _ in series]
    usable = [
        np.flatnonzero([not is_held_out(labels["photo"]) for labels in cached.labels])
        for cached, _ in series
    ]
    anatomy, rng = Anatomy(), np.random.default_rng(0)

    def losses() -> dict[str, Tensor]:
        sources = rng.choice(len(series), BATCH, p=[share for _, share in series])
        batch = [(at, int(rng.choice(usable[at]))) for at in sources]
        grids = torch.cat([series[at][0].grids([index]) for at, index in batch])
        rows = [targets[at][index] for at, index in batch]
        return _losses(anatomy(grids), torch.utils.data.default_collate(rows))

    descend(anatomy, losses, steps)
    return anatomy
