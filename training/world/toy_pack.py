"""Writes the world pack's graphs in miniature, for `npm test`: python -m training.world.toy_pack

They go through the real export code, but know only four sample photos, learned by heart. The
embedding of a photo's bird stands in for the embedding of its name.
"""

from pathlib import Path
from types import SimpleNamespace

import numpy as np
import open_clip
import torch
from PIL import Image
from torch import Tensor, nn
from torch.nn import functional

from training.export import export
from training.starter.crops import crop_region, jitter
from training.starter.fitting import minimise
from training.taxa import species_by_name
from training.world.detector import PEAKS, DetectorGraph
from training.world.embedder import export_embedder
from training.world.pixels import SAMPLE_PHOTOS, open_graph, pixels_of
from training.world.ranker import LEADERS, Ranker, export_ranker
from training.world.roles import add_role, write_input_sizes, write_labels

PACK = Path(__file__).parents[2] / "test" / "world" / "toy-pack"
DETECTOR_SIZE = (12, 8)
SIDE = 16
WIDTH = 64
# Each photo's box, and the species that are given its bird's embedding and so look just alike.
BIRDS = {
    "scarlet-macaw": ((0.23, 0.11, 0.91, 0.98), ["Ara macao"]),
    "northern-harrier": ((0.05, 0.06, 0.66, 0.66), ["Circus hudsonius", "Circus cyaneus"]),
    "purple-heron": ((0.05, 0.04, 0.66, 0.87), ["Ardea purpurea", "Ardea cinerea"]),
    "common-kingfisher": ((0.28, 0.09, 0.63, 0.9), ["Alcedo atthis", "Corythornis cristatus"]),
}


class RoteDetector(nn.Module):
    """Each query answers to one photo, with that photo's box."""

    config = SimpleNamespace(id2label={0: "kite", 1: "bird"}, num_labels=2)

    def __init__(self, pixel_values: Tensor, edges: Tensor) -> None:
        super().__init__()
        idle = (0, 0, 0, PEAKS - len(edges))
        starts, ends = edges.split(2, 1)
        boxes = torch.cat([(starts + ends) / 2, ends - starts], 1)
        self.photos = nn.Buffer(functional.pad(pixel_values.flatten(1), idle, value=-1))
        self.boxes = nn.Buffer(functional.pad(boxes, idle))

    def forward(self, pixel_values: Tensor) -> SimpleNamespace:
        bird = 5 - 100 * (pixel_values.flatten(1) - self.photos).abs().mean(1)
        logits = torch.stack([bird - 10, bird], 1)
        return SimpleNamespace(logits=logits[None], pred_boxes=self.boxes[None])


def _write_detector(photos: list[Image.Image]) -> None:
    pixels = torch.cat([pixels_of(photo, DETECTOR_SIZE) for photo in photos])
    edges = torch.tensor([box for box, _ in BIRDS.values()])
    model = RoteDetector(pixels.permute(0, 3, 1, 2) / 255, edges)
    graph = DetectorGraph(model, SimpleNamespace(do_normalize=False))
    export(graph, PACK / "detector.onnx", {"pixels": pixels[:1]}, ["peaks"])


def _crops(photos: list[Image.Image], spread: float, seed: int = 0) -> list[Image.Image]:
    rng = np.random.default_rng(seed)
    crops = []
    for photo, ((left, top, right, bottom), _) in zip(photos, BIRDS.values(), strict=True):
        box = left * photo.width, top * photo.height, right * photo.width, bottom * photo.height
        region = crop_region(jitter(box, spread, rng), photo.size)
        crops.append(photo.resize((SIDE, SIDE), box=region))
    return crops


def _write_embedder(photos: list[Image.Image]) -> None:
    """Fitted to tell the birds apart however the starter pack's heads may frame them."""
    tower = {"width": WIDTH, "layers": 1, "mlp_ratio": 1}
    model = open_clip.CLIP(WIDTH, {**tower, "image_size": SIDE, "patch_size": 4}, tower)
    colours = {"mean": open_clip.OPENAI_DATASET_MEAN, "std": open_clip.OPENAI_DATASET_STD}
    open_clip.set_model_preprocess_cfg(model, colours)
    prepare = open_clip.image_transform(SIDE, is_train=False, **colours)
    views = torch.stack([prepare(crop) for seed in range(24) for crop in _crops(photos, 0.2, seed)])
    wanted = torch.eye(WIDTH)[torch.arange(len(views)) % len(photos)]
    minimise(model.visual.parameters(), lambda: functional.mse_loss(model.visual(views), wanted))
    export_embedder(model.eval(), prepare, PACK / "embedder.onnx")


def _write_ranker(photos: list[Image.Image]) -> None:
    embed = open_graph(PACK / "embedder.onnx")
    embeddings: dict[str, Tensor] = {}
    for crop, (_, names) in zip(_crops(photos, 0), BIRDS.values(), strict=True):
        embeddings |= dict.fromkeys(names, embed(crop, None))
    known = species_by_name()
    labels = [known[name] for name in [*embeddings, *sorted(known)[:LEADERS]]]
    labels = list(dict.fromkeys(labels))
    write_labels(PACK, labels)
    # Every species has a name that matches nothing, so the birds above are known by their second.
    unmatched = functional.normalize(torch.randn(len(labels), WIDTH))
    rows = torch.cat([unmatched, torch.stack([*embeddings.values()])])
    owners = torch.cat([torch.arange(len(labels)), torch.arange(len(embeddings))])
    export_ranker(Ranker(rows, owners, log_scale=4.6), PACK / "species.onnx")


def main() -> None:
    torch.manual_seed(0)
    photos = [Image.open(SAMPLE_PHOTOS / f"{name}.jpg").convert("RGB") for name in BIRDS]
    _write_detector(photos)
    _write_embedder(photos)
    _write_ranker(photos)
    write_input_sizes(PACK, detector=DETECTOR_SIZE, embedder=(SIDE, SIDE))
    for role in ("detector", "embedder", "species"):
        add_role(PACK / f"{role}.onnx", "Same terms as Pinfeather", "A toy, for tests only")


if __name__ == "__main__":
    main()
