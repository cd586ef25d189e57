"""Fits the ranker's temperature and trust on labelled photos, through the graphs that ship."""

from pathlib import Path

import torch
from PIL import Image
from torch import Tensor
from torch.nn import functional
from tqdm import tqdm

from training.photos import Photo, training_photos
from training.starter.crops import Edges, crop_region
from training.starter.fitting import minimise
from training.taxa import Species, species_by_name
from training.world.pixels import Graph
from training.world.ranker import Ranker

FEWEST_PHOTOS = 200
MOST_PHOTOS = 2000
# The share of a user's birds that are taken to be ones the model never learned: the rarest
# species, hybrids and domestic breeds.
UNKNOWN_SHARE = 0.05


def labelled_photos(folder: Path) -> list[tuple[Photo, Species]]:
    """From the set in `folder`, or the sets under it, thinned evenly."""
    known = species_by_name()
    photos = [
        (photo, known[photo.labels["species"]])
        for labels in sorted([*folder.glob("labels.jsonl"), *folder.glob("*/labels.jsonl")])
        for photo in training_photos(labels.parent)
        if photo.labels.get("species") in known
    ]
    if len(photos) < FEWEST_PHOTOS:
        raise ValueError(
            f"Calibration needs {FEWEST_PHOTOS} training photos named to species in a"
            f" labels.jsonl, and {folder} has {len(photos)}."
        )
    return photos[:: -(-len(photos) // MOST_PHOTOS)]


def _bird_box(photo: Photo, image: Image.Image, detect: Graph) -> Edges:
    if box := photo.labels.get("box"):
        left, top, right, bottom = box["x"], box["y"], box["x"] + box["w"], box["y"] + box["h"]
    else:
        _score, left, top, right, bottom = detect(image, None)[0].tolist()
    return left * image.width, top * image.height, right * image.width, bottom * image.height


def embed_birds(photos: list[Photo], detect: Graph, embed: Graph) -> Tensor:
    embeddings = []
    for photo in tqdm(photos, "Photos"):
        image = photo.open()
        embeddings.append(embed(image, crop_region(_bird_box(photo, image, detect), image.size)))
    return torch.stack(embeddings)


def calibrate(ranker: Ranker, embeddings: Tensor, truth: Tensor, labels: list[Species]) -> None:
    """Each photo counts twice: as it is, and with its species struck out, as an unknown bird."""
    known = ranker.similarities(embeddings)
    minimise(
        [ranker.log_scale], lambda: functional.cross_entropy(ranker.log_scale.exp() * known, truth)
    )
    ranker.log_scale.requires_grad_(False)

    both = torch.cat([known, known.scatter(1, truth[:, None], -1)])
    weights = torch.tensor([1 - UNKNOWN_SHARE, UNKNOWN_SHARE]).repeat_interleave(len(known))
    classes, chances = ranker.leaders(both)
    taxa = torch.tensor([(one.id, one.genus_id, one.family_id) for one in labels])
    leading = taxa[classes[:, 0]]
    claimed = ((taxa[classes] == leading[:, None]) * chances[..., None]).sum(1)
    right = (leading == taxa[truth.repeat(2)]).float()

    def surprise() -> Tensor:
        confidence = (ranker.trust(both, classes) * claimed).clamp(1e-6, 1 - 1e-6)
        return functional.binary_cross_entropy(confidence, right, weights[:, None])

    minimise([ranker.trust_slope, ranker.trust_offset], surprise, steps=200)
    print(
        f"Calibrated on {len(truth)} photos: top-1 {right[: len(truth), 0].mean():.1%} without a"
        f" place, scale {ranker.log_scale.exp():.1f}."
    )
