"""What a lens, a sensor and a JPEG engine do to a grey patch (0-1), with the blur width known."""

import io
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageFilter
from scipy import fft, ndimage

from training.quality.heads import Floats

CANVAS = 96
WIDEST_BLUR = 9.0
FIELD = 320


@dataclass(frozen=True)
class Blur:
    transfer: NDArray[np.complex64]
    #: Standard deviation in pixels, leaning to the worst direction.
    width: float


def log_uniform(rng: np.random.Generator, low: float, high: float) -> float:
    return float(low * (high / low) ** rng.random())


def _light_spread(rng: np.random.Generator, count: int = 3000) -> NDArray[np.float64]:
    """Where the light of one point lands: a soft lens, missed focus, a swing or a shake."""
    kind = rng.choice(["soft", "disc", "line", "shake"], p=[0.3, 0.3, 0.25, 0.15])
    if kind == "soft":
        return rng.normal(size=(count, 2))
    if kind == "disc":
        turn = np.arange(count) * 2.399963
        radius = np.sqrt(np.linspace(0, 1, count))
        return np.stack([radius * np.cos(turn), radius * np.sin(turn)], axis=1)
    start = rng.uniform(0, np.pi) if rng.random() < 0.8 else rng.integers(4) * np.pi / 4
    heading = start + np.cumsum(rng.normal(0, 0.03 if kind == "shake" else 0, count))
    path = np.cumsum(np.stack([np.cos(heading), np.sin(heading)], axis=1), axis=0) / count
    return path + rng.normal(0, rng.choice([0, 0, 0.04, 0.1]), (count, 2))


def _random_blur(rng: np.random.Generator) -> Blur:
    width = log_uniform(rng, 0.7, WIDEST_BLUR) - 0.4
    points = _light_spread(rng)
    points -= points.mean(axis=0)
    least, most = np.linalg.eigvalsh(np.cov(points.T))
    points *= width / np.sqrt(0.75 * most + 0.25 * least)
    # Drawn three times as fine as the pixels, so that blurs under a pixel keep their width.
    fine = CANVAS * 3
    kernel = np.zeros((fine, fine), np.float32)
    cells = np.rint(points * 3).astype(int) % fine
    np.add.at(kernel, (cells[:, 0], cells[:, 1]), 1 / len(points))
    half = CANVAS // 2
    return Blur(fft.rfft2(kernel)[np.r_[:half, -half:0], : half + 1], width)


def _noise_field(rng: np.random.Generator, grain: float | tuple[float, float]) -> Floats:
    field: Floats = ndimage.gaussian_filter(rng.standard_normal((FIELD, FIELD), np.float32), grain)
    return field / np.float32(field.std())


def to_image(patch: Floats) -> Image.Image:
    return Image.fromarray((patch.clip(0, 1) * 255 + 0.5).astype(np.uint8))


def from_image(image: Image.Image) -> Floats:
    return np.asarray(image, np.float32) / np.float32(255)


class Camera:
    def __init__(self, rng: np.random.Generator) -> None:
        self.rng = rng
        self.blurs = [_random_blur(rng) for _ in range(1500)]
        grains = [0, 0, 0, 0, 0.4, 0.5, 0.6, 0.7, 0.8, 1, 1.2, 1.5, 2]
        self.noises = [_noise_field(rng, grain) / (1 + grain**2) for grain in grains]
        self.feathers = [
            ndimage.rotate(
                _noise_field(rng, (rng.uniform(0.4, 1), log_uniform(rng, 0.8, 6))),
                rng.uniform(0, 180),
                reshape=False,
                mode="reflect",
            )
            for _ in range(40)
        ]

    def _piece(self, fields: list[Floats], side: int) -> Floats:
        y, x = self.rng.integers(FIELD - side, size=2)
        return fields[self.rng.integers(len(fields))][y : y + side, x : x + side]

    def add_feathers(self, canvas: Floats, radius: float) -> Floats:
        """Puts back, round the middle, the fine barbs that compression took out of the photos."""
        rows, columns = np.mgrid[:CANVAS, :CANVAS].astype(np.float32) - CANVAS / 2
        on_bird = ((radius - np.hypot(rows, columns)) / 4).clip(0, 1)
        barbs: Floats = on_bird * self._piece(self.feathers, CANVAS)
        return canvas * (1 + log_uniform(self.rng, 0.02, 0.16) * barbs)

    def blur(self, canvas: Floats) -> tuple[Floats, float]:
        rng = self.rng
        if rng.random() < 0.15:
            return canvas, 0.0
        blur = self.blurs[rng.integers(len(self.blurs))]
        gamma = 2.2 if rng.random() < 0.6 else 1.0
        light = canvas.clip(1e-4) ** gamma
        if gamma > 1 and blur.width > 1 and rng.random() < 0.3:
            # A clipped highlight held more light than the file shows, and blooms.
            light = light + (light - 0.85).clip(0) * rng.uniform(2, 8)
        blurred = fft.irfft2(fft.rfft2(light) * blur.transfer)
        return blurred.clip(1e-9) ** (1 / gamma), blur.width

    def develop(self, patch: Floats, width: float) -> tuple[Floats, float]:
        """Tone, noise, denoising, sharpening and compression. Sharpening narrows the blur."""
        rng = self.rng
        contrast = 1.0
        if rng.random() < 0.08:
            patch = patch * rng.uniform(1.2, 1.8)
        if rng.random() < 0.5:
            contrast = log_uniform(rng, 0.25, 1.4)
            patch = patch.clip(1e-4) ** log_uniform(rng, 0.7, 1.4)
            patch = patch * contrast + rng.random() * (1 - contrast)
        if rng.random() < 0.7:
            level = log_uniform(rng, 0.8, 18) / 255 * contrast
            noise = self._piece(self.noises, len(patch)) * level
            patch = patch + noise * (1 + rng.uniform(-1.2, 0.8) * (patch - 0.5))
        if rng.random() < 0.06:
            patch = from_image(to_image(patch).filter(ImageFilter.MedianFilter(3)))
        if rng.random() < 0.25:
            amount, radius = rng.uniform(0.2, 1), rng.uniform(0.5, 1.2)
            patch = patch + amount * (patch - ndimage.gaussian_filter(patch, radius))
            width = max(width**2 - 0.5 * amount * radius**2, (0.85 * width) ** 2) ** 0.5
        saved, choice = io.BytesIO(), rng.random()
        if choice < 0.35:
            return from_image(to_image(patch)), width
        # Like HEIF and strong denoising, WebP turns noise into blotches with crisp rims.
        kind = "JPEG" if choice < 0.72 else "WEBP"
        to_image(patch).save(saved, kind, quality=int(rng.integers(60, 97)), method=0)
        return from_image(Image.open(saved).convert("L")), width
