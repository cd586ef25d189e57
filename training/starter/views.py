"""The series of crops that the heads learn from."""

import numpy as np
from PIL import Image, ImageOps

from training.photos import Photo
from training.starter.cache import Cached, Labels, Views
from training.starter.crops import crop_region, cut, jitter, pixel_labels
from training.starter.finder import Finder, FinderGraph
from training.starter.scenery import from_afar

SCAN_SIZE = (252, 182)
CLEAR_SCORE = 0.25


def boxed_views(name: str, photos: list[Photo]) -> Views:
    """Each bird, cropped round a box that is nearly right."""

    def render(index: int, rng: np.random.Generator) -> tuple[Image.Image, Labels]:
        image, labels = photos[index].open(), pixel_labels(photos[index])
        region = crop_region(jitter(labels["box"], 0.1, rng), image.size)
        return cut(image, labels, region, mirror=rng.random() < 0.5)

    return Views(name, len(photos), render)


def whole_views(name: str, photos: list[Photo]) -> Views:
    """Photos that are crops already."""

    def render(index: int, _: np.random.Generator) -> tuple[Image.Image, Labels]:
        image = photos[index].open()
        return cut(image, {"photo": photos[index].key}, (0, 0, *image.size), mirror=False)

    return Views(name, len(photos), render)


def scan_views(name: str, photos: list[Photo]) -> Views:
    """Photos without boxes, small, for the finder to look through."""

    def render(index: int, _: np.random.Generator) -> tuple[Image.Image, Labels]:
        return photos[index].open().resize(SCAN_SIZE), {"photo": photos[index].key}

    return Views(name, len(photos), render)


def with_found_boxes(photos: list[Photo], scans: Cached, finder: Finder) -> list[Photo]:
    """Gives each photo the box of its largest clear bird, and drops those without one."""
    graph, boxed = FinderGraph(finder), []
    for index, photo in enumerate(photos):
        peaks = graph(*scans.grids([index]).chunk(2, -1))
        clear = peaks[peaks[:, 0] > max(CLEAR_SCORE, 0.6 * float(peaks[0, 0])), 1:]
        if len(clear) > 0:
            x, y, right, bottom = clear[(clear[:, 2:] - clear[:, :2]).prod(1).argmax()].tolist()
            box = {"x": x, "y": y, "w": right - x, "h": bottom - y}
            boxed.append(Photo(photo.folder, {**photo.labels, "box": box, "parts": {}}))
    return boxed


def field_views(views: Views) -> Views:
    """The same crops mirrored and from further off, as most sets hold only portraits."""

    def render(index: int, rng: np.random.Generator) -> tuple[Image.Image, Labels]:
        crop, labels = views.draw(index)
        return from_afar(ImageOps.mirror(crop), 72, rng), {"photo": labels["photo"]}

    return Views(f"{views.name}-afar", views.count, render)
