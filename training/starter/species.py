"""The species head: the nearest class mean, in a space where a species' photos vary least.

With a handful of photos for most species this beats a fitted softmax, and the distance to the
nearest mean also shows when a bird is none of them.
"""

import torch
from torch import Tensor, nn
from torch.nn import functional

DIMENSIONS = 224
SHRINKAGE = 0.03
# Beside its mean, a species keeps the main ways in which it varies: sex, age, flight.
VARIATIONS = 2
LEADERS = 32
# A species with many photos should not get more than its share of the dimensions.
AMPLE_PHOTOS = 12
SIGNS = 7
# A species with more photos to learn from is, by and large, one that is photographed more.
COMMONNESS = 0.15
# How far it counts against a name that the picture's likeliest species are not expected here.
OUT_OF_PLACE = 0.45


def _axes(views: Tensor) -> Tensor:
    """A species' mean direction, then its variations, each weighed by how well it is attested."""
    axes = torch.zeros(1 + VARIATIONS, views.shape[1])
    axes[0] = functional.normalize(views.sum(0), dim=0)
    if len(views) > VARIATIONS:
        rest = views - torch.outer(views @ axes[0], axes[0])
        _, strengths, directions = torch.linalg.svd(rest, full_matrices=False)
        weights = strengths / (strengths.square() + 0.5).sqrt()
        axes[1:] = (directions * weights[:, None])[:VARIATIONS]
    return axes


class SpeciesHead(nn.Module):
    def __init__(self, descriptors: Tensor, classes: Tensor, photo_counts: Tensor) -> None:
        super().__init__()
        mean, deviation = descriptors.mean(0), descriptors.std(0)
        standard = (descriptors - mean).div_(deviation)
        views = torch.bincount(classes, minlength=len(photo_counts)).clamp(min=1)[:, None]
        centres = torch.zeros(len(views), len(mean)).index_add_(0, classes, standard) / views
        residuals = standard.sub_(centres[classes])
        within = residuals.T @ residuals / len(residuals) + SHRINKAGE * torch.eye(len(mean))
        whiten = torch.linalg.inv(torch.linalg.cholesky(within)).T
        spread = centres @ whiten * photo_counts.clamp(max=AMPLE_PHOTOS).sqrt()[:, None]
        directions = torch.linalg.svd(spread, full_matrices=False).Vh[:DIMENSIONS].T

        self.mean = nn.Buffer(mean)
        self.projection = nn.Buffer(whiten @ directions / deviation[:, None])
        embedded = self.embed(descriptors)[0]
        axes = [_axes(embedded[classes == index]) for index in range(len(views))]
        self.axes = nn.Buffer(torch.cat(axes))
        similarities, vividness = self.compare(descriptors)
        own = torch.cat([similarities.gather(1, classes[:, None]), vividness], 1)
        usual = torch.zeros(len(views), 2).index_add_(0, classes, own) / views
        # For each species: how alike and how vivid its own photos are, and how many there are.
        self.traits = nn.Buffer(torch.cat([usual, photo_counts.log()[:, None]], 1))
        # Set by calibration.
        self.log_scale = nn.Parameter(torch.tensor(3.0))
        self.trust = nn.Sequential(
            nn.BatchNorm1d(SIGNS, momentum=None), nn.Linear(SIGNS, 10), nn.Tanh(), nn.Linear(10, 3)
        )

    def embed(self, descriptors: Tensor) -> tuple[Tensor, Tensor]:
        """Each view's direction, and its vividness: how far it is from the average bird."""
        projected = (descriptors - self.mean) @ self.projection
        length = projected.norm(dim=1, keepdim=True)
        return projected / length, length.log()

    def compare(self, descriptors: Tensor) -> tuple[Tensor, Tensor]:
        """Each view's similarity to each species, and its vividness."""
        direction, vividness = self.embed(descriptors)
        along = functional.linear(direction, self.axes).unflatten(1, (-1, 1 + VARIATIONS))
        mean, variations = along.split([1, VARIATIONS], -1)
        return torch.cat([mean.relu(), variations], -1).norm(dim=-1), vividness

    def logits(self, similarities: Tensor) -> Tensor:
        return self.log_scale.exp() * similarities + COMMONNESS * self.traits[:, 2]

    def leaders(self, similarities: Tensor, vividness: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """The likeliest classes, their chances, and the signs that trust is read from."""
        chances, classes = self.logits(similarities).softmax(1).topk(LEADERS)
        nearest = similarities.gather(1, classes)
        signs = [nearest[:, :2], nearest[:, 2:8].mean(1, keepdim=True), vividness]
        return classes, chances, torch.cat([*signs, self.traits[classes[:, 0]]], 1)

    def forward(self, looks: Tensor, prior: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        similarities, vividness = self.compare(looks)
        # A blurred or half-hidden frame resembles nothing much, and so counts for less.
        weights = (10 * similarities.amax(1)).softmax(0)[None]
        similarities = weights @ similarities
        signs = self.leaders(similarities, weights @ vividness)[2]
        placed = self.logits(similarities).softmax(1) * prior.exp()
        chances, classes = (placed / placed.sum()).topk(LEADERS)
        trust = self.trust(signs) + OUT_OF_PLACE * placed.sum().log()
        return classes.float(), chances, trust.sigmoid()
