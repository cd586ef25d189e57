"""The stock that synthetic pictures are made of: birds cut out, and places without one."""

import io
from dataclasses import dataclass

import numpy as np
from PIL import Image, ImageEnhance, ImageFilter, ImageOps
from scipy import ndimage

from training.photos import Photo, is_held_out
from training.starter.crops import pixel_labels
from training.starter.foliage import Random
from training.starter.silhouettes import Outlined, box_of

NARROWEST_STRIP = 56


def log_uniform(rng: Random, low: float, high: float) -> float:
    return float(np.exp(rng.uniform(np.log(low), np.log(high))))


def random_window(image: Image.Image, aspect: float, smallest: float, rng: Random) -> Image.Image:
    width = min(image.width, image.height * aspect) * log_uniform(rng, smallest, 1)
    height = width / aspect
    left, top = rng.random() * (image.width - width), rng.random() * (image.height - height)
    window = image.crop((left, top, left + width, top + height))
    return ImageOps.mirror(window) if rng.random() < 0.5 else window


def empty_strip(photo: Photo) -> Image.Image | None:
    """The roomiest side of a CUB photo beyond its bird."""
    image, (left, top, right, bottom) = photo.open(), pixel_labels(photo)["box"]
    width, height, gap = *image.size, 8
    sides = [
        (0, 0, left - gap, height),
        (right + gap, 0, width, height),
        (0, 0, width, top - gap),
        (0, bottom + gap, width, height),
    ]
    room, side = max((min(side[2] - side[0], side[3] - side[1]), side) for side in sides)
    return image.crop(side) if room >= NARROWEST_STRIP else None


def weather(image: Image.Image, rng: Random) -> Image.Image:
    """The picture in poorer light, with grain and JPEG blocks."""
    for enhance, low, high in (
        (ImageEnhance.Brightness, 0.65, 1.25),
        (ImageEnhance.Contrast, 0.7, 1.15),
        (ImageEnhance.Color, 0.55, 1.15),
    ):
        image = enhance(image).enhance(rng.uniform(low, high))
    grain = rng.standard_normal((image.height, image.width, 1), np.float32) * rng.uniform(0, 5)
    grainy = Image.fromarray((np.asarray(image) + grain).clip(0, 255).astype(np.uint8))
    file = io.BytesIO()
    grainy.save(file, "JPEG", quality=int(rng.integers(65, 96)))
    return Image.open(file).convert("RGB")


def from_afar(crop: Image.Image, fewest_pixels: int, rng: Random) -> Image.Image:
    """The crop as it looks when the bird was distant or out of focus."""
    side = round(log_uniform(rng, fewest_pixels, crop.width))
    return weather(crop.resize((side, side)), rng).resize(crop.size)


def centre_of(cutout: Image.Image) -> tuple[float, float]:
    y, x = ndimage.center_of_mass(np.asarray(cutout.getchannel("A")) + 1e-3)
    return float(x), float(y)


@dataclass(frozen=True)
class Scenery:
    """Draws from photos on one side of the held-out line only, so that checks stay fair."""

    cub: Outlined
    world: Outlined
    birdless: list[Photo]
    held_out: bool = False

    def pick(self, photos: list[Photo], rng: Random) -> int:
        while True:
            index = int(rng.integers(len(photos)))
            if is_held_out(photos[index].key) == self.held_out:
                return index

    def other_subject(self, rng: Random) -> Image.Image:
        return self.birdless[self.pick(self.birdless, rng)].open()

    def habitat(self, rng: Random) -> tuple[Image.Image, int]:
        """A place where a bird was photographed, and which CUB photo shows that bird."""
        while True:
            index = self.pick(self.cub.photos, rng)
            if strip := empty_strip(self.cub.photos[index]):
                return strip, index

    def cutout(self, rng: Random, cub_index: int | None = None) -> Image.Image:
        """A bird on a clear ground, cropped to its box."""
        source = self.world if cub_index is None and rng.random() < 0.5 else self.cub
        index = self.pick(source.photos, rng) if cub_index is None else cub_index
        image, mask, _ = source.open(index)
        image.putalpha(mask.filter(ImageFilter.GaussianBlur(0.6)))
        bird = image.crop(box_of(mask))
        return ImageOps.mirror(bird) if rng.random() < 0.5 else bird
