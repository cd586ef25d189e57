"""Bird outlines, which no set labels: learned from CUB's points and boxes, refined by colour."""

from dataclasses import dataclass
from typing import Any

import numpy as np
import torch
from numpy.typing import NDArray
from PIL import Image, ImageOps
from scipy import ndimage
from torch.nn import functional

from training.photos import Photo
from training.starter.cache import Cache, Cached, Labels, Views
from training.starter.crops import pixel_labels
from training.starter.fitting import fit_logistic

SIDE = 112
# The side of the mask that the analyzer gives.
GRID = 32
PROBE_VIEWS = 400
COLOUR_LEVELS = 16
# Legs, bill and tail are so thin that their patch is mostly background.
SOLID_PARTS = ("back", "belly", "breast", "leftWing", "rightWing", "leftEye", "rightEye", "throat")


@dataclass(frozen=True)
class Outlined:
    """A set's photos with the outline of each one's bird."""

    photos: list[Photo]
    cached: Cached
    masks: NDArray[np.uint8]

    def open(self, index: int) -> tuple[Image.Image, Image.Image, Labels]:
        """The photo, its mask and its labels, all in the photo's pixels."""
        photo, view = self.photos[index], self.cached.labels[index]
        image = photo.open()
        left, top, right, bottom = (round(edge) for edge in view["region"])
        patch = Image.fromarray(self.masks[index]).resize((right - left, bottom - top))
        mask = Image.new("L", image.size)
        mask.paste(ImageOps.mirror(patch) if view["mirror"] else patch, (left, top))
        if "box" in photo.labels:
            return image, mask, pixel_labels(photo)
        return image, mask, {"photo": photo.key, "box": box_of(mask)}


def box_of(mask: Image.Image) -> tuple[int, int, int, int]:
    return mask.point(lambda value: value > 127).getbbox() or (0, 0, *mask.size)


def mask_cells(mask: Image.Image) -> list[int]:
    return list(mask.resize((GRID, GRID), Image.Resampling.BOX).tobytes())


def _inside(box: list[float], side: int) -> NDArray[np.bool_]:
    at = (np.arange(side) + 0.5) / side
    return np.outer((at > box[1]) & (at < box[3]), (at > box[0]) & (at < box[2]))


def _refine(image: Image.Image, logits: torch.Tensor, labels: Labels) -> NDArray[Any]:
    """Moves a coarse outline onto the picture's own edges, by the colours on its two sides."""
    coarse = functional.interpolate(logits[None, None], (SIDE, SIDE), mode="bilinear")[0, 0].numpy()
    if "box" in labels:
        coarse = np.where(_inside(labels["box"], SIDE), coarse, -12)
    levels = np.asarray(image.resize((SIDE, SIDE))) // (256 // COLOUR_LEVELS)
    cube = (COLOUR_LEVELS,) * 3
    colours = np.ravel_multi_index(tuple(levels.transpose(2, 0, 1)), cube)

    def likelihood(weights: NDArray[Any]) -> NDArray[Any]:
        counts = np.bincount(colours.ravel(), weights.ravel(), COLOUR_LEVELS**3).reshape(cube)
        smooth = ndimage.gaussian_filter(counts, 0.6).ravel()
        return np.log(smooth / (smooth.sum() + 1e-6) + 2e-5)[colours]

    mask = 1 / (1 + np.exp(-coarse))
    # The probe is shy of tails and legs, so doubt goes to the bird.
    by_token = 0.7 * coarse + 0.35
    for _ in range(3):
        by_colour = np.clip(likelihood(mask**3) - likelihood((1 - mask) ** 2), -4, 4)
        mask = 1 / (1 + np.exp(-2 * ndimage.gaussian_filter(by_token + by_colour, 0.7)))
    return mask


def _probe_logits(probe: torch.nn.Linear, cached: Cached, index: int) -> torch.Tensor:
    cells = probe(cached.grids([index])).detach().permute(0, 3, 1, 2)
    return functional.pixel_shuffle(cells, round(probe.out_features**0.5))[0, 0]


def fit_probe(views: Views, cached: Cached) -> torch.nn.Linear:
    """Says from a token which quarters of its patch are bird."""
    chosen = range(0, views.count, max(1, views.count // PROBE_VIEWS))
    grids = cached.grids(chosen)
    side = grids.shape[1]
    known = torch.full(grids.shape[:3], torch.nan)
    for row, index in enumerate(chosen):
        labels = cached.labels[index]
        known[row][~torch.from_numpy(_inside(labels["box"], side))] = 0
        for x, y in (labels["parts"][name] for name in SOLID_PARTS if name in labels["parts"]):
            known[row, int(y * side), int(x * side)] = 1
    sure = ~known.isnan()
    rough = fit_logistic(grids[sure], known[sure][:, None], decay=3e-3)

    refined = [
        _refine(views.draw(index)[0], _probe_logits(rough, cached, index), cached.labels[index])
        for index in chosen
    ]
    masks = functional.adaptive_avg_pool2d(torch.from_numpy(np.stack(refined)).float(), 2 * side)
    quarters = functional.pixel_unshuffle(masks[:, None], 2).permute(0, 2, 3, 1)
    return fit_logistic(grids.flatten(0, 2), quarters.flatten(0, 2), decay=3e-4)


def outline(cache: Cache, photos: list[Photo], views: Views, probe: torch.nn.Linear) -> Outlined:
    cached = cache.of(views)

    def trace() -> torch.Tensor:
        masks = np.empty((views.count, SIDE, SIDE), np.uint8)
        for index, labels in enumerate(cached.labels):
            logits = _probe_logits(probe, cached, index)
            masks[index] = 255 * _refine(views.draw(index)[0], logits, labels)
        return torch.from_numpy(masks)

    masks = cache.keep(f"{views.name}-masks", trace).numpy()
    for labels, mask in zip(cached.labels, masks, strict=True):
        labels["mask"] = mask_cells(Image.fromarray(mask))
    return Outlined(photos, cached, masks)
