"""Views of real eyes as the app would cut them, and of eyes painted over dull ones."""

from dataclasses import dataclass

import numpy as np
from PIL import Image, ImageDraw, ImageFilter

from training.quality.camera import from_image, log_uniform
from training.quality.heads import Floats, Head, Point

# These two match src/analysis/onnx/quality/qualityMeter.ts.
VIEW = 40
HEAD_SHARE = 0.45

#: A tile has twice the reach of a view, at twice its fineness.
TILE = 4 * VIEW


@dataclass(frozen=True)
class Eye:
    file: str
    tile: Image.Image

    def view(self, x: float = 0, y: float = 0, zoom: float = 1) -> Image.Image:
        x, y, reach = TILE / 2 + x, TILE / 2 + y, VIEW / zoom
        box = (x - reach, y - reach, x + reach, y + reach)
        return self.tile.resize((VIEW, VIEW), Image.Resampling.LANCZOS, box)


def cut_eye(head: Head, at: Point) -> Eye:
    (x, y), reach = map(round, at), round(head.side * HEAD_SHARE)
    tile = head.photo.open().crop((x - reach, y - reach, x + reach, y + reach))
    return Eye(head.photo.labels["file"], tile.resize((TILE, TILE), Image.Resampling.BICUBIC))


def repaint(dull: Eye, lit: bool, rng: np.random.Generator) -> Eye:
    """Camera files show an eye in finer detail than any training photo, so such eyes are drawn.

    Both kinds get what might be mistaken for a glint: a pale iris, an eye ring, specks nearby.
    """
    tile = dull.tile.copy()
    draw = ImageDraw.Draw(tile)
    radius, narrow = rng.uniform(7, 19), rng.uniform(0.75, 1.1)

    def disc(size: float, shade: float, tint: float = 0.1, off: float = 0, turn: float = 0) -> None:
        x, y = TILE / 2 + off * np.sin(turn) * narrow, TILE / 2 - off * np.cos(turn)
        colour = tuple(int(shade * (1 - loss)) for loss in np.sort(rng.uniform(0, tint, 3)))
        draw.ellipse((x - size * narrow, y - size, x + size * narrow, y + size), colour)

    for _ in range(rng.integers(1, 8) if rng.random() < 0.3 else 0):
        off = radius * rng.uniform(1.4, 3.5)
        disc(rng.uniform(0.7, 2.5), rng.uniform(130, 255), off=off, turn=rng.uniform(0, 2 * np.pi))
    if rng.random() < 0.5:
        disc(radius * rng.uniform(1.08, 1.35), rng.uniform(60, 250), tint=0.4)
    pale = rng.random() < 0.3
    disc(radius, rng.uniform(110, 250) if pale else rng.uniform(8, 70), tint=rng.random())
    disc(radius * rng.uniform(0.4, 0.7), rng.uniform(3, 30))
    if rng.random() < 0.3:
        disc(radius * 0.45, rng.uniform(15, 45), off=radius * 0.4)
    if lit:
        turn, off = rng.normal(0, 1), radius * rng.uniform(0.1, 0.45 if pale else 0.65)
        size, shade = max(1, radius * log_uniform(rng, 0.07, 0.26)), rng.uniform(160, 255)
        # The sun is one point; the sky or a flash beside it draws a longer mark.
        for step in range(rng.choice([1, 1, 2, 4])):
            disc(size, shade, off=off, turn=turn + 0.35 * step)
    return Eye(dull.file, tile.filter(ImageFilter.GaussianBlur(rng.uniform(0.4, 1.1))))


def vary(eye: Eye, rng: np.random.Generator) -> Floats:
    """The view under other light and noise, and with the eye point and head size a little off."""
    x, y = rng.normal(0, 10, 2).clip(-24, 24)
    view = from_image(eye.view(x, y, log_uniform(rng, 0.73, 1.4)))
    view = view[:, ::-1] if rng.random() < 0.5 else view
    view = np.rot90(view, int(rng.choice([-1, 1]))) if rng.random() < 0.2 else view
    view = view[..., rng.permutation(3)] if rng.random() < 0.3 else view
    view = view ** log_uniform(rng, 0.75, 1.3) * rng.uniform(0.75, 1.15)
    noise = rng.standard_normal((VIEW, VIEW, 1), np.float32) * log_uniform(rng, 0.001, 0.03)
    return (view + noise).clip(0, 1)
