"""Heads turned away or tucked in, by retouching: CUB has next to none."""

import numpy as np
from numpy.typing import ArrayLike
from PIL import Image, ImageChops, ImageDraw, ImageFilter
from scipy import ndimage

from training.starter.cache import Labels
from training.starter.crops import head_of
from training.starter.foliage import Random

PLUMAGE = ("leftWing", "rightWing", "back", "breast")


def _disc(size: tuple[int, int], centre: ArrayLike, radius: float) -> Image.Image:
    disc = Image.new("L", size)
    ImageDraw.Draw(disc).circle(np.asarray(centre).tolist(), radius, fill=255)
    return disc.filter(ImageFilter.GaussianBlur(radius / 10))


def _erase(crop: Image.Image, mask: Image.Image, area: Image.Image, rounding: float) -> None:
    """Paints background over part of the bird, leaving a rounded body and no bite."""
    rest = ImageChops.subtract(mask, area).filter(ImageFilter.GaussianBlur(rounding))
    kept = rest.point(lambda value: 255 * (value > 135)).filter(ImageFilter.GaussianBlur(1))
    reach = area.filter(ImageFilter.GaussianBlur(rounding)).point(lambda value: 8 * value)
    bird = ndimage.binary_dilation(np.asarray(ImageChops.lighter(mask, area)) > 30, iterations=4)
    nearest = ndimage.distance_transform_edt(bird, return_distances=False, return_indices=True)
    mirrored = np.clip(2 * nearest - np.indices(bird.shape), 0, crop.width - 1)
    source = np.where(bird[tuple(mirrored)], nearest, mirrored)
    background = Image.fromarray(np.asarray(crop)[tuple(source)])
    gone = ImageChops.subtract(reach, kept)
    crop.paste(background.filter(ImageFilter.GaussianBlur(1.2)), (0, 0), gone)
    mask.paste(0, (0, 0), gone)


def turn_away(
    crop: Image.Image, mask: Image.Image, parts: dict[str, tuple[float, float]], rng: Random
) -> Labels:
    """Half the time it retouches the tail end instead, so that retouching alone says nothing."""
    head = head_of(parts)
    plumage = next((parts[name] for name in PLUMAGE if name in parts), None)
    if not head or not plumage or not {"beak", "belly", "tail"} <= parts.keys():
        return {}
    at_head = rng.random() < 0.5
    places = (head[:2], parts["beak"]) if at_head else (parts["belly"], parts["tail"])
    (middle, tip), side = np.multiply(places, crop.width), head[2] * crop.width
    area = _disc(crop.size, tip + 0.25 * (tip - middle) * at_head, 0.32 * side)
    if rng.random() < 0.5:
        larger = _disc(crop.size, middle if at_head else tip, 0.48 * side)
        _erase(crop, mask, ImageChops.lighter(area, larger), side / 6)
    else:
        _erase(crop, mask, area, side / 10)
        across, down = np.round(middle - np.multiply(plumage, crop.width)).astype(int).tolist()
        feathers = ImageChops.offset(crop, across, down)
        face = ImageChops.multiply(_disc(crop.size, middle, 0.5 * side), mask)
        crop.paste(feathers, (0, 0), face.point(lambda value: 2 * value))
    return {"hidden": True} if at_head else {}
