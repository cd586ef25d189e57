"""Crops as they come in the field: badly framed, distant, crowded, behind plants, or empty."""

import numpy as np
from PIL import Image, ImageChops, ImageOps

from training.starter.cache import Labels, Views
from training.starter.crops import CROP_SIDE, crop_region, cut, head_of, jitter
from training.starter.foliage import Foliage, Random
from training.starter.scenery import Scenery, from_afar, log_uniform, random_window, weather
from training.starter.silhouettes import mask_cells
from training.starter.turned_heads import turn_away

# A picture, its bird's mask, and its labels.
Subject = tuple[Image.Image, Image.Image, Labels]


def _tilted(subject: Subject, rng: Random) -> Subject:
    """Birds hang, climb and dive; CUB's nearly all sit upright."""
    image, mask, labels = subject
    is_left = rng.random() < 0.5
    turn = Image.Transpose.ROTATE_90 if is_left else Image.Transpose.ROTATE_270

    def place(x: float, y: float) -> tuple[float, float]:
        return (y, image.width - x) if is_left else (image.height - y, x)

    box = np.sort([place(*labels["box"][:2]), place(*labels["box"][2:])], axis=0).ravel()
    turned = {**labels, "box": box.tolist()}
    if "parts" in labels:
        turned["parts"] = {name: place(*point) for name, point in labels["parts"].items()}
    return image.transpose(turn), mask.transpose(turn), turned


def _framed(subject: Subject, rng: Random) -> Subject:
    image, mask, labels = subject
    region = list(crop_region(jitter(labels["box"], 0.25, rng), image.size))
    head = head_of(labels.get("parts", {}))
    if head and rng.random() < 0.05:
        # The frame's edge cuts the head off, on whichever side it sticks out furthest.
        away = np.subtract(head[:2], np.reshape(labels["box"], (2, 2)).mean(0))
        axis = int(np.abs(away).argmax())
        cropped = list(region)
        cropped[axis + 2 * int(away[axis] > 0)] = head[axis] - np.sign(away[axis]) * head[2] * 0.4
        length = cropped[axis + 2] - cropped[axis]
        if 0.4 < length / (region[axis + 2] - region[axis]) < 1:
            region, labels = cropped, {**labels, "hidden": True}
    mirror = rng.random() < 0.5
    edges = region[0], region[1], region[2], region[3]
    crop, placed = cut(image, labels, edges, mirror=mirror)
    return crop, cut(mask, {}, edges, mirror=mirror)[0], placed


def _lay_behind(crop: Image.Image, layer: Image.Image, mask: Image.Image) -> None:
    crop.paste(layer, (0, 0), ImageChops.multiply(layer.getchannel("A"), ImageOps.invert(mask)))


def _add_neighbour(subject: Subject, neighbour: Image.Image, rng: Random) -> None:
    crop, mask, labels = subject
    corners = np.reshape(labels["box"], (2, 2)) * CROP_SIDE
    length = max(*(corners[1] - corners[0]), 40) * rng.uniform(0.7, 1.1)
    bird = ImageOps.scale(neighbour, length / max(neighbour.size))
    angle = rng.choice([0, np.pi]) + rng.normal(0, 0.7)
    away = np.array([np.cos(angle), np.sin(angle)]) * rng.uniform(0.42, 0.65)
    left, top = (0.5 + away) * CROP_SIDE - np.divide(bird.size, 2)
    layer = Image.new("RGBA", crop.size)
    layer.paste(bird, (round(left), round(top)))
    _lay_behind(crop, layer, mask)


def _plants(subject: Subject, rng: Random) -> Image.Image:
    crop, mask, labels = subject
    foliage, head = Foliage(crop, rng), head_of(labels.get("parts", {}))
    if head and rng.random() < 0.3:
        at, side = np.multiply(head[:2], CROP_SIDE), head[2] * CROP_SIDE
        is_leafy = rng.random() < 0.6
        foliage.plant(at, side * (0.06 if is_leafy else rng.uniform(0.3, 0.8)))
        for _ in range(rng.integers(2, 5) if is_leafy else 0):
            foliage.leaf(at + rng.normal(0, side / 6, 2), side * rng.uniform(0.8, 1.5))
    else:
        body = np.argwhere(np.asarray(mask) >= np.asarray(mask).max() / 2)[:, ::-1]
        for _ in range(rng.choice([1, 1, 2, 3])):
            foliage.plant(rng.choice(body), log_uniform(rng, 2.5, 14))
    return foliage.finished()


def _filled(mask: Image.Image) -> float:
    return float(np.asarray(mask).mean()) / 255


def _add_cover(subject: Subject, rng: Random) -> Labels:
    crop, mask, labels = subject
    layer = _plants(subject, rng)
    crop.paste(layer, (0, 0), layer)
    alpha = layer.getchannel("A")
    cover = ImageChops.multiply(alpha, mask)
    covered: Labels = {"cover": mask_cells(cover)}
    if _filled(cover) > 0.03 * _filled(mask):
        covered["occluded"] = True
    mask.paste(ImageChops.subtract(mask, cover))
    if not labels.get("hidden") and (head := head_of(labels.get("parts", {}))):
        x, y, reach = np.multiply(head, CROP_SIDE) * (1, 1, 0.3)
        share = _filled(alpha.crop((x - reach, y - reach, x + reach + 1, y + reach + 1)))
        if share > 0.2:
            covered["hidden"] = True if share > 0.55 else None
    return covered


def hard_views(name: str, count: int, scenery: Scenery) -> Views:
    def render(_: int, rng: Random) -> tuple[Image.Image, Labels]:
        source = scenery.cub if rng.random() < 0.88 else scenery.world
        index = scenery.pick(source.photos, rng)
        subject = source.open(index)
        subject = _framed(_tilted(subject, rng) if rng.random() < 0.1 else subject, rng)
        crop, mask, labels = subject
        if rng.random() < 0.2:
            labels |= turn_away(crop, mask, labels.get("parts", {}), rng)
        for _neighbour in range(rng.choice([0, 0, 0, 0, 0, 1, 2])):
            twin = index if source is scenery.cub and rng.random() < 0.7 else None
            _add_neighbour(subject, scenery.cutout(rng, twin), rng)
        # The same plants go behind as before, so only their order tells the two apart.
        if rng.random() < 0.4:
            _lay_behind(crop, _plants(subject, rng), mask)
        if rng.random() < 0.4:
            labels |= _add_cover(subject, rng)
        crop = (
            from_afar(crop, 80 if "cover" in labels else 36, rng) if rng.random() < 0.55 else crop
        )
        return crop, {**labels, "mask": mask_cells(mask)}

    return Views(name, count, render)


def shaken_views(name: str, count: int, scenery: Scenery) -> Views:
    """A smeared head has lost its eye, but it is soft and not hidden."""

    def render(_: int, rng: Random) -> tuple[Image.Image, Labels]:
        source = scenery.cub if rng.random() < 0.5 else scenery.world
        image, _mask, labels = source.open(scenery.pick(source.photos, rng))
        crop, placed = cut(image, labels, crop_region(labels["box"], image.size), mirror=False)
        angle, length = rng.uniform(0, np.pi), log_uniform(rng, 4, 22)
        path = np.outer(np.linspace(-0.5, 0.5, 16), (np.cos(angle), np.sin(angle))) * length
        moments = [np.roll(np.asarray(crop), step, (0, 1)) for step in path.round().astype(int)]
        return weather(Image.fromarray(np.mean(moments, 0).astype(np.uint8)), rng), placed

    return Views(name, count, render)


def birdless_views(name: str, count: int, scenery: Scenery) -> Views:
    def render(_: int, rng: Random) -> tuple[Image.Image, Labels]:
        is_habitat = rng.random() < 0.45
        image = scenery.habitat(rng)[0] if is_habitat else scenery.other_subject(rng)
        smallest = 0.6 if is_habitat or rng.random() < 0.5 else 0.15
        crop = random_window(image, log_uniform(rng, 0.8, 1.25), smallest, rng)
        crop = crop.resize((CROP_SIDE, CROP_SIDE))
        if is_habitat and rng.random() < 0.2:
            layer = _plants((crop, Image.new("L", crop.size), {}), rng)
            crop.paste(layer, (0, 0), layer)
        return from_afar(crop, 36, rng) if rng.random() < 0.5 else crop, {"birdless": True}

    return Views(name, count, render)
