"""Fits the species head, and calibrates it on photos that each trial fit has not seen."""

from zlib import crc32

import torch
from torch import Tensor
from torch.nn import functional

from training.photos import Photo
from training.starter.anatomy import late_parts
from training.starter.fitting import minimise
from training.starter.model_labels import model_labels
from training.starter.observations import Observations
from training.starter.species import SpeciesHead
from training.taxa import Species, species_by_name

FOLDS = 6
# The share of a user's birds that are taken to be species the pack does not know.
UNKNOWN_SHARE = 0.17


def _claims(classes: Tensor, chances: Tensor, truth: Tensor, groups: Tensor) -> Tensor:
    """For each rank: the summed chance of the likeliest taxon, and whether it is the true one."""
    claims = []
    for group in groups:
        members = group[classes]
        sums = ((members[:, :, None] == members[:, None]) * chances[:, None]).sum(2)
        chance, place = sums.max(1)
        right = members.gather(1, place[:, None])[:, 0] == group[truth]
        claims.append(torch.stack([chance.clamp(max=1), right.float()]))
    return torch.stack(claims, -1)


def calibrate(
    head: SpeciesHead, similarities: Tensor, vividness: Tensor, truth: Tensor, groups: Tensor
) -> None:
    """Each photo counts twice: as it is, and with its species struck out, as an unknown bird."""
    own = truth[:, None]
    learned = similarities.gather(1, own)[:, 0] != 0
    known, answers = similarities[learned], truth[learned]
    minimise(
        [head.log_scale],
        lambda: functional.cross_entropy(head.logits(known), answers),
        steps=8,
    )
    with torch.no_grad():
        both = torch.cat([known, similarities.scatter(1, own, -1)])
        classes, chances, signs = head.leaders(both, torch.cat([vividness[learned], vividness]))
    claimed, right = _claims(classes, chances, torch.cat([answers, truth]), groups)
    weights = torch.full((len(claimed), 1), UNKNOWN_SHARE)
    weights[: len(known)] = 1 - UNKNOWN_SHARE

    def loss() -> Tensor:
        confidence = (head.trust(signs).sigmoid() * claimed).clamp(1e-6, 1 - 1e-6)
        size = sum(weight.square().sum() for weight in head.trust.parameters())
        return functional.binary_cross_entropy(confidence, right, weights) + 3e-5 * size

    minimise(head.trust.parameters(), loss, steps=200)
    head.eval().requires_grad_(False)


def name_photos(photos: list[Photo]) -> dict[str, tuple[Species, str]]:
    """Each photo's species and sitting. Photos of one sitting are alike, so they share a fold."""
    species, resolved = species_by_name(), model_labels("species")
    return {
        photo.key: (species[name], name + photo.labels.get("day", photo.key))
        for photo in photos
        if (name := resolved.get(photo.key, photo.labels)["species"]) in species
    }


def fit_species(seen: Observations, sources: list[Photo]) -> tuple[SpeciesHead, list[Species]]:
    named = name_photos(sources)
    photos = [view["photo"] for view in seen.labels]
    descriptors = late_parts(seen.descriptors)[[photo in named for photo in photos]]
    photos = [photo for photo in photos if photo in named]
    labels = sorted({named[photo][0] for photo in photos}, key=lambda one: one.scientific_name)
    places = {species: place for place, species in enumerate(labels)}
    classes = torch.tensor([places[named[photo][0]] for photo in photos])
    counts = torch.tensor([places[named[photo][0]] for photo in set(photos)]).bincount().float()
    folds = torch.tensor([crc32(named[photo][1].encode()) % FOLDS for photo in photos])

    similarities, vividness = torch.empty(len(photos), len(labels)), torch.empty(len(photos), 1)
    for fold in range(FOLDS):
        unseen = folds == fold
        trial = SpeciesHead(descriptors[~unseen], classes[~unseen], counts)
        similarities[unseen], vividness[unseen] = trial.compare(descriptors[unseen])
    torch.manual_seed(0)
    head = SpeciesHead(descriptors, classes, counts)
    groups = torch.tensor([(one.id, one.genus_id, one.family_id) for one in labels]).T
    calibrate(head, similarities, vividness, classes, groups)
    return head, labels
