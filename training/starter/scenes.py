"""Whole frames for the finder. CUB's birds are large, single and always there; these are not."""

import numpy as np
from PIL import Image, ImageDraw, ImageEnhance, ImageFilter, ImageOps

from training.starter.backbone import PATCH
from training.starter.cache import Labels, Views
from training.starter.foliage import Foliage, Random
from training.starter.scenery import Scenery, centre_of, log_uniform, random_window, weather

WIDTH, HEIGHT = 392, 266

# Left, top, right and bottom of the box, then the middle of the body, in pixels.
Bird = list[float]
# The picture's alpha channel is the mask of its birds.
Scene = tuple[Image.Image, list[Bird]]


def _photo(scenery: Scenery, size: tuple[int, int], rng: Random) -> Scene:
    """A real photo, cut to the shape of `size` as far as its bird allows."""
    source = scenery.world if size[0] < WIDTH and rng.random() < 0.25 else scenery.cub
    image, mask, labels = source.open(scenery.pick(source.photos, rng))
    image.putalpha(mask)
    x, y = centre_of(image)
    points = np.array([*labels["box"], x, y]).reshape(3, 2).clip(0, image.size)
    fitted = np.array(size) * min(image.width / size[0], image.height / size[1])
    extent = np.minimum(np.maximum(fitted, points[1] - points[0]), image.size)
    low, high = np.maximum(points[1] - extent, 0), np.minimum(points[0], image.size - extent)
    start = low + rng.random(2) * (high - low)
    bands = [band.crop((*start, *(start + extent))).resize(size) for band in image.split()]
    return Image.merge("RGBA", bands), [((points - start) / extent * size).ravel().tolist()]


def _birdless(scenery: Scenery, size: tuple[int, int], rng: Random) -> Scene:
    is_tile = size[0] < WIDTH and rng.random() < 0.6
    image = scenery.habitat(rng)[0] if is_tile else scenery.other_subject(rng)
    window = random_window(image, size[0] / size[1], 0.7, rng).resize(size)
    window.putalpha(0)
    return window, []


def _mosaic(scenery: Scenery, rng: Random) -> Scene:
    """Small birds with their real edges and surroundings."""
    across = int(rng.integers(2, 7))
    size = -(-WIDTH // across), -(-HEIGHT // across)
    canvas, birds = Image.new("RGBA", (WIDTH, HEIGHT)), []
    for row, column in np.ndindex(across, across):
        tile, found = (_photo if rng.random() < 1 / across else _birdless)(scenery, size, rng)
        corner = column * size[0], row * size[1]
        canvas.paste(tile, corner)
        birds += [(np.array(bird) + corner * 3).tolist() for bird in found]
    return canvas, birds


def _ground(strip: Image.Image, rng: Random) -> Image.Image:
    scale = log_uniform(rng, 0.35, 2)
    tile = np.asarray(ImageOps.scale(strip, scale))[:HEIGHT, :WIDTH]
    missing = (0, HEIGHT - tile.shape[0]), (0, WIDTH - tile.shape[1]), (0, 0)
    return Image.fromarray(np.pad(tile, missing, mode="symmetric"))


def _add_decoy(canvas: Image.Image, scenery: Scenery, length: int, rng: Random) -> None:
    """Something else pasted in, or the finder would learn that a pasted edge is a bird."""
    patch = random_window(scenery.other_subject(rng), 1, 0.3, rng).resize((length, length))
    angles = np.linspace(0, 2 * np.pi, 9, endpoint=False)
    corners = np.stack([np.cos(angles), np.sin(angles)], 1) * rng.uniform(0.2, 0.5, (9, 1)) + 0.5
    shape = Image.new("L", patch.size)
    ImageDraw.Draw(shape).polygon((corners * length).ravel().tolist(), fill=255)
    corner = int(rng.integers(WIDTH - length)), int(rng.integers(HEIGHT - length))
    canvas.paste(patch, corner, shape.filter(ImageFilter.GaussianBlur(0.6)))


def _add_plants(canvas: Image.Image, count: int, rng: Random) -> None:
    foliage = Foliage(canvas, rng)
    for _ in range(count):
        foliage.plant(rng.random(2) * canvas.size, log_uniform(rng, 1, 5))
    layer = foliage.finished()
    canvas.paste(layer, (0, 0), layer)


def _add_reflection(canvas: Image.Image, bird: Image.Image, corner: tuple[int, int]) -> None:
    mirrored = ImageOps.flip(bird).filter(ImageFilter.GaussianBlur((bird.width / 60, 0.4)))
    faded = mirrored.getchannel("A").point(lambda value: value * 0.65)
    canvas.paste(mirrored, (corner[0], corner[1] + bird.height), faded)


def _flock(scenery: Scenery, rng: Random) -> Scene:
    strip, resident = scenery.habitat(rng)
    is_home = rng.random() < 0.7
    canvas = _ground(strip, rng) if is_home else _birdless(scenery, (WIDTH, HEIGHT), rng)[0]
    canvas, mask = canvas.convert("RGB"), Image.new("L", canvas.size)
    count = 1 if rng.random() < 0.4 else int(rng.integers(2, 8))
    length = log_uniform(rng, 13, 80) if rng.random() < 0.7 else rng.uniform(150, 320) / count**0.5
    is_alike, is_wooded, is_wet = rng.random(3) < (0.6, 0.3, 0.15)
    if is_wooded:
        _add_plants(canvas, int(rng.integers(3, 14)), rng)
    for _ in range(rng.integers(0, 4)):
        _add_decoy(canvas, scenery, round(min(length, 120) * rng.uniform(0.7, 1.6)), rng)

    birds: list[Bird] = []
    at = rng.uniform(0.1, 0.9, 2) * canvas.size
    for _ in range(count):
        bird = scenery.cutout(rng, resident if is_alike else None)
        bird = ImageOps.scale(bird, max(length * rng.uniform(0.8, 1.25) / max(bird.size), 0.02))
        bird = ImageEnhance.Brightness(bird).enhance(min(rng.uniform(0.3, 2), 1))
        left, top = round(at[0] - bird.width / 2), round(at[1] - bird.height / 2)
        x, y = np.add(centre_of(bird), (left, top)).tolist()
        if all(np.hypot(x - other[4], y - other[5]) > 0.5 * length for other in birds):
            if is_wet:
                _add_reflection(canvas, bird, (left, top))
            canvas.paste(bird, (left, top), bird)
            mask.paste(255, (left, top), bird)
            birds.append([left, top, left + bird.width, top + bird.height, x, y])
        near = at + rng.normal(0, length, 2) * (1.2, 0.4)
        is_near = rng.random() < 0.6 and (near > 0).all() and (near < canvas.size).all()
        at = near if is_near else rng.uniform(0.05, 0.95, 2) * canvas.size
    if is_wooded:
        _add_plants(canvas, int(rng.integers(0, 3)), rng)
    canvas.putalpha(mask)
    return canvas, birds


def scene_views(name: str, count: int, scenery: Scenery) -> Views:
    def render(_: int, rng: Random) -> tuple[Image.Image, Labels]:
        kind = rng.random()
        if kind < 0.2:
            canvas, birds = _photo(scenery, (WIDTH, HEIGHT), rng)
        elif kind < 0.28:
            canvas, birds = _birdless(scenery, (WIDTH, HEIGHT), rng)
        else:
            canvas, birds = (_mosaic if kind < 0.5 else _flock)(scenery, rng)
        labels = {"birds": birds, "mask": np.asarray(canvas.getchannel("A").reduce(PATCH)).tolist()}
        frame = canvas.convert("RGB")
        return weather(frame, rng) if rng.random() < 0.5 else frame, labels

    return Views(name, count, render)
