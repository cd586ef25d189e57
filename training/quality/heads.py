"""The heads in CUB photos, in pixels."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from training.photos import Photo
from training.starter.crops import EYES, head_of, pixel_labels

Floats = NDArray[np.float32]
Point = tuple[float, float]


@dataclass(frozen=True)
class Head:
    photo: Photo
    centre: Point
    side: float
    eye: Point | None
    parts: list[Point]


def heads_of(photos: list[Photo]) -> list[Head]:
    heads = []
    for photo in photos:
        parts = pixel_labels(photo)["parts"]
        if head := head_of(parts):
            eye = next((parts[name] for name in EYES if name in parts), None)
            heads.append(Head(photo, head[:2], head[2], eye, list(parts.values())))
    return heads
