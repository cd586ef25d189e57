"""Cuts a bird out of a picture the way the analyzer does, and carries its labels along."""

import numpy as np
from PIL import Image, ImageOps
from scipy.spatial.distance import pdist

from training.photos import Photo
from training.starter.cache import Labels

# These three match src/analysis/onnx/regions.ts.
CROP_SIDE = 224
MARGIN = 1.2
NARROWEST = 0.8

EYES = ("leftEye", "rightEye")
SKULL = ("crown", "forehead", "nape", "throat", *EYES)
HEAD_MARGIN = 1.25

# Left, top, right, bottom.
Edges = tuple[float, float, float, float]


def pixel_labels(photo: Photo) -> Labels:
    """A CUB photo's box and visible parts, in pixels."""
    width, height, box = (photo.labels[name] for name in ("width", "height", "box"))
    left, top = box["x"] * width, box["y"] * height
    return {
        "photo": photo.key,
        "box": (left, top, left + box["w"] * width, top + box["h"] * height),
        "parts": {name: (x * width, y * height) for name, (x, y) in photo.labels["parts"].items()},
    }


def crop_region(box: Edges, size: tuple[int, int]) -> Edges:
    """The box with a margin, nearly square, moved and then cut to lie inside the picture."""
    longest = max(box[2] - box[0], box[3] - box[1])

    def span(low: float, high: float, limit: int) -> tuple[float, float]:
        length = min(max(high - low, NARROWEST * longest) * MARGIN, limit)
        start = min(max((low + high - length) / 2, 0), limit - length)
        return start, min(start + length, limit)

    (left, right), (top, bottom) = span(box[0], box[2], size[0]), span(box[1], box[3], size[1])
    return left, top, right, bottom


def jitter(box: Edges, spread: float, rng: np.random.Generator) -> Edges:
    """The box as a finder might have guessed it."""
    width, height = box[2] - box[0], box[3] - box[1]
    x = (box[0] + box[2]) / 2 + rng.normal(0, spread / 2) * width
    y = (box[1] + box[3]) / 2 + rng.normal(0, spread / 2) * height
    wider, taller = np.exp(rng.normal(spread / 2, spread) + rng.normal(0, spread / 2, 2)) / 2
    return x - width * wider, y - height * taller, x + width * wider, y + height * taller


def cut(
    image: Image.Image, labels: Labels, region: Edges, *, mirror: bool
) -> tuple[Image.Image, Labels]:
    """The crop, with the box and the parts that it still shows as fractions of it."""
    left, top, right, bottom = region

    def place(x: float, y: float) -> tuple[float, float]:
        across = (x - left) / (right - left)
        return 1 - across if mirror else across, (y - top) / (bottom - top)

    placed = {**labels, "region": region, "mirror": bool(mirror)}
    if "box" in labels:
        (x0, y0), (x1, y1) = place(*labels["box"][:2]), place(*labels["box"][2:])
        placed["box"] = np.clip([min(x0, x1), y0, max(x0, x1), y1], 0, 1).tolist()
    if "parts" in labels:
        parts = {name: place(*point) for name, point in labels["parts"].items()}
        placed["parts"] = {name: at for name, at in parts.items() if min(at) >= 0 and max(at) < 1}
    crop = image.resize((CROP_SIDE, CROP_SIDE), Image.Resampling.BICUBIC, region)
    return ImageOps.mirror(crop) if mirror else crop, placed


def head_of(parts: dict[str, tuple[float, float]]) -> tuple[float, float, float] | None:
    """The middle and side of a square round the head, if enough of its points are marked."""
    points = np.array([parts[name] for name in SKULL if name in parts])
    if len(points) < 3:
        return None
    if "beak" in parts:
        # A long bill would fill the box with background, so only its base counts.
        middle = points.mean(0)
        bill = np.subtract(parts["beak"], middle)
        shown = min(1, pdist(points).max() / max(np.hypot(*bill), 1e-6))
        points = np.vstack([points, middle + bill * shown])
    x, y = (points.min(0) + points.max(0)) / 2
    return float(x), float(y), float(HEAD_MARGIN * max(pdist(points).max(), 1e-2))
