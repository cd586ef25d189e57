"""Drawn twigs, reeds and leaves, to put before and behind a bird."""

from typing import Any

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageDraw, ImageFilter

Random = np.random.Generator
Vector = NDArray[Any]

BARK = ((92, 74, 58), (140, 128, 112), (48, 42, 38), (186, 166, 122), (120, 84, 60))
GREENS = ((84, 124, 48), (136, 168, 72), (44, 78, 40), (170, 160, 76), (104, 140, 96))


def _heading(angle: float | Vector) -> Vector:
    return np.array([np.cos(angle), np.sin(angle)])


def _fill(draw: ImageDraw.ImageDraw, one: Vector, other: Vector, colour: Vector) -> None:
    outline = np.concatenate([one, other[::-1]]).ravel().tolist()
    draw.polygon(outline, fill=(*np.clip(colour, 0, 255).astype(int).tolist(), 255))


class Foliage:
    """One transparent layer of plants in colours that suit `scene`."""

    def __init__(self, scene: Image.Image, rng: Random) -> None:
        self.rng = rng
        border = np.asarray(scene)[:, [0, -1]].reshape(-1, 3)

        def tint(palette: tuple[tuple[int, int, int], ...]) -> Vector:
            share = rng.uniform(0, 0.7)
            base = rng.choice(palette) * rng.uniform(0.6, 1.3)
            return base * (1 - share) + rng.choice(border) * share

        self.bark, self.green = tint(BARK), tint(GREENS)
        self.layer = Image.new("RGBA", scene.size)
        self.draw = ImageDraw.Draw(self.layer)

    def _stem(
        self, start: Vector, angle: float, length: float, width: float, bend: float
    ) -> Vector:
        steps = 16
        angles = angle + np.cumsum(self.rng.normal(0, bend, steps))
        spine = start + np.cumsum(_heading(angles).T, axis=0) * length / steps
        spine -= spine[0] - start
        girth = width * self.rng.uniform(1 - bend, 1 + bend, (steps, 1))
        across = _heading(angles + np.pi / 2).T * girth * np.sign(np.cos(angle) + 1e-6)
        colour = self.bark if bend > 0.03 or self.green[0] > self.bark[0] else self.green
        for band, light in enumerate((1.15, 1.25, 0.95, 0.65)):
            near, far = spine + across * (band / 4 - 0.5), spine + across * (band / 4 - 0.25)
            _fill(self.draw, near, far, colour * light)
        return spine

    def leaf(self, centre: Vector, length: float) -> None:
        angle = self.rng.uniform(0, 2 * np.pi)
        along = np.linspace(0, 1, 12)[:, None]
        side = _heading(angle + np.pi / 2) * length * np.sin(np.pi * along**0.8)
        rib = centre + _heading(angle) * length * (along - 0.5) + side * self.rng.normal(0, 0.06)
        colour = self.green * self.rng.uniform(0.6, 1.35)
        for sign in (-1, 1):
            edge = rib + sign * side * self.rng.uniform(0.12, 0.36)
            _fill(self.draw, rib, edge, colour * self.rng.uniform(0.85, 1.15))

    def plant(self, through: Vector, width: float) -> None:
        """A reed or a branch that passes through a point, with its side shoots and leaves."""
        rng, reach = self.rng, max(self.layer.size)
        is_reed = rng.random() < 0.25
        angle = rng.normal(np.pi / 2, 0.35) if is_reed else rng.uniform(0, 2 * np.pi)
        bend = 0.02 if is_reed else rng.uniform(0.05, 0.16)
        root = self._stem(through, angle, reach, width, bend)
        tip = self._stem(through, angle + np.pi, reach * rng.uniform(0.25, 1), width, bend)
        if is_reed:
            return
        joints = np.concatenate([root[:8], tip[:12]])
        for joint in rng.choice(joints, rng.integers(0, 4)):
            self._stem(joint, angle + np.pi + rng.normal(0, 0.8), reach / 3, width / 2, bend)
        if rng.random() < 0.4:
            length = reach * rng.uniform(0.06, 0.24)
            for joint in rng.choice(joints, rng.integers(3, 12)):
                self.leaf(joint + rng.normal(0, length / 3, 2), length * rng.uniform(0.7, 1.2))

    def finished(self) -> Image.Image:
        """The layer with a mottled surface, as sharp or defocused as a lens might draw it."""
        pixels = np.asarray(self.layer).astype(np.float32)
        for cells in (14, 70):
            mottle = self.rng.normal(1, self.rng.uniform(0.03, 0.18), (cells, cells))
            smooth = Image.fromarray(mottle.astype(np.float32)).resize(self.layer.size)
            pixels[..., :3] *= np.asarray(smooth)[..., None]
        layer = Image.fromarray(pixels.clip(0, 255).astype(np.uint8)).convert("RGBa")
        defocus = 0.6 if self.rng.random() < 0.55 else self.rng.uniform(0.8, 3.5)
        return layer.filter(ImageFilter.GaussianBlur(defocus)).convert("RGBA")
