"""Pairs of patches of one bird, each under its own blur, light and noise."""

import math
from collections import defaultdict
from dataclasses import dataclass

import numpy as np
import torch
from PIL import Image
from scipy import ndimage

from training.quality.camera import CANVAS, Camera, from_image, log_uniform
from training.quality.heads import Floats, Head, Point

PATCH = 64
#: Blur widths in pixels of a crisp photo, and of a perfect one after a Lanczos shrink.
CRISP_WIDTH = 0.55
SHRINK_WIDTH = 0.42
BORDER = 128

_ROWS, _COLUMNS = np.mgrid[:PATCH, :PATCH].astype(np.float32) - (PATCH - 1) / 2


@dataclass(frozen=True)
class Source:
    head: Head
    #: Grey, with a mirrored border.
    image: Image.Image

    def cut(self, centre: Point, zoom: float, side: int) -> Floats:
        x, y = (round(value) + BORDER for value in centre)
        reach = side / zoom / 2
        box = (x - reach, y - reach, x + reach, y + reach)
        patch = self.image.resize((side, side), Image.Resampling.LANCZOS, box)
        return from_image(patch)


def _load(head: Head) -> Source:
    grey = np.asarray(head.photo.open().convert("L"))
    return Source(head, Image.fromarray(np.pad(grey, BORDER, mode="reflect")))


def _crispness(source: Source) -> float:
    """The slope of the head's edges at a fine scale over a coarse one. Fair without noise."""
    patch = source.cut(source.head.centre, 1, PATCH)
    window = _round_window(max(10, 0.35 * source.head.side))
    fine, coarse = (
        (window * ndimage.gaussian_gradient_magnitude(patch, scale) ** 3).sum()
        for scale in (0.6, 1.2)
    )
    return float(fine / (coarse + 1e-12))


def crisp_sources(heads: list[Head]) -> list[Source]:
    """The sharper half, since a photo that is soft already would belie its label.

    It is chosen within each species, so that plain white and plain black birds keep their place.
    """
    by_species = defaultdict(list)
    for source in sorted(map(_load, heads), key=_crispness):
        by_species[source.head.photo.labels["classId"]].append(source)
    return [source for group in by_species.values() for source in group[len(group) // 2 :]]


def _round_window(radius: float, x: float = 0, y: float = 0) -> Floats:
    """1 in the middle and 0.5 at `radius`, like the window that the app lays over a head."""
    reach = ((_COLUMNS - x) ** 2 + (_ROWS - y) ** 2) / radius**2
    window: Floats = np.exp2(-np.minimum(reach * reach, 20))
    return window


class BlurSamples:
    def __init__(self, sources: list[Source], seed: int) -> None:
        self.sources = sources
        self.rng = np.random.default_rng(seed)
        self.camera = Camera(self.rng)

    def _scene(self) -> tuple[Floats, float, float]:
        """A canvas, the blur width that it has already, and the radius to judge."""
        rng = self.rng
        source = self.sources[rng.integers(len(self.sources))]
        head = source.head
        zoom = log_uniform(rng, 0.45, 1) if rng.random() < 0.6 else max(1, rng.uniform(0.2, 2.2))
        on_head = rng.random() < 0.8
        centre = head.centre if on_head else head.parts[rng.integers(len(head.parts))]
        canvas = source.cut(centre, zoom, CANVAS)
        canvas = np.rot90(canvas.T if rng.random() < 0.5 else canvas, int(rng.integers(4)))
        if rng.random() < 0.15:
            canvas = 1 - canvas
        if rng.random() < 0.33:
            # Seen close, one colour of plumage fades into the next however sharp the frame is.
            other = self.sources[rng.integers(len(self.sources))]
            tones = other.cut(other.head.centre, rng.uniform(1, 3), CANVAS)
            tones = ndimage.gaussian_filter(tones, log_uniform(rng, 1.2, 4), truncate=3)
            canvas = canvas + rng.uniform(0.2, 0.62) * (tones - canvas)
        if zoom <= 1 and rng.random() < 0.35:
            canvas = self.camera.add_feathers(canvas, head.side * zoom * rng.uniform(0.4, 0.8))
        width = math.sqrt((CRISP_WIDTH * zoom) ** 2 + SHRINK_WIDTH**2 * max(0, 1 - zoom**2))
        tight = on_head and rng.random() < 0.7
        radius = max(10, head.side * zoom * rng.uniform(0.28, 0.5)) if tight else 60
        return canvas, width, radius

    def _shoot(
        self, canvas: Floats, own_width: float, radius: float, backdrop: Floats
    ) -> tuple[Floats, Floats, Floats, float]:
        rng = self.rng
        x, y = (int(shift) for shift in rng.integers(-4, 5, size=2))
        left, top = (CANVAS - PATCH) // 2 - x, (CANVAS - PATCH) // 2 - y
        view = np.s_[top : top + PATCH, left : left + PATCH]
        blurred, added = self.camera.blur(canvas)
        patch, window = blurred[view], _round_window(radius, x, y)
        detail = np.abs(ndimage.laplace(canvas[view])) * window
        if radius < 30 and rng.random() < 0.25:
            # What lies round the head is in another plane of focus, and must not count.
            around = canvas if rng.random() < 0.5 else backdrop
            around = around if rng.random() < 0.55 else self.camera.blur(around)[0]
            beyond = np.hypot(_COLUMNS - x, _ROWS - y) - radius * rng.uniform(1.2, 1.7)
            if rng.random() < 0.25:
                # The bird's outline runs through the window, and its mask follows it roughly.
                turn = rng.uniform(0, 2 * math.pi)
                beyond = (_COLUMNS - x) * math.cos(turn) + (_ROWS - y) * math.sin(turn)
                beyond -= radius * rng.uniform(0.5, 1)
                window *= (0.25 - (beyond / radius + rng.normal(0, 0.1)) * 2.5).clip(0.1, 1)
            share = 0.5 + 0.5 * np.tanh(beyond / max(1.5, min(added, 4)))
            patch = patch + share * (around[view] - patch)
            detail *= 0
        patch, width = self.camera.develop(patch, math.hypot(own_width, added))
        return patch, window, detail, math.log(width)

    def batch(self, pairs: int) -> tuple[torch.Tensor, ...]:
        """Patches, windows, where each had fine detail to lose, and log blur widths.

        The two of a pair are neighbours.
        """
        scenes = [self._scene() for _ in range(pairs)]
        shots = [
            self._shoot(*scene, backdrop=scenes[index - 1][0])
            for index, scene in enumerate(scenes)
            for _ in range(2)
        ]
        patches, windows, details, widths = (
            torch.from_numpy(np.array(column, np.float32)) for column in zip(*shots, strict=True)
        )
        return patches[:, None], windows[:, None], details[:, None], widths
