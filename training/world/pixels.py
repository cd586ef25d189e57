"""Both ends of a graph's `pixels` input: RGB bytes of shape [1, height, width, 3]."""

from collections.abc import Callable, Sequence
from pathlib import Path

import numpy as np
import onnxruntime
import torch
from PIL import Image
from torch import Tensor, nn

from training.starter.crops import Edges

SAMPLE_PHOTOS = Path(__file__).parents[2] / "dev" / "samples" / "photos"

# Width, height.
Size = tuple[int, int]
# Runs an exported graph on a photo, or on a region of it.
Graph = Callable[[Image.Image, Edges | None], Tensor]


class Normalise(nn.Module):
    """`mean` and `deviation` are for values of 0 to 1, as model cards give them."""

    def __init__(self, mean: Sequence[float], deviation: Sequence[float]) -> None:
        super().__init__()
        self.mean = nn.Buffer(255 * torch.tensor(mean).view(3, 1, 1))
        self.deviation = nn.Buffer(255 * torch.tensor(deviation).view(3, 1, 1))

    def forward(self, pixels: Tensor) -> Tensor:
        return (pixels.permute(0, 3, 1, 2).float() - self.mean) / self.deviation


def pixels_of(image: Image.Image, size: Size, region: Edges | None = None) -> Tensor:
    return torch.from_numpy(np.array(image.resize(size, Image.Resampling.BICUBIC, region)))[None]


def sample_photos() -> list[Image.Image]:
    """A few real photos, on which an exported graph is compared with its model."""
    return [Image.open(path).convert("RGB") for path in sorted(SAMPLE_PHOTOS.glob("*.jpg"))[::4]]


def open_graph(path: Path) -> Graph:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = torch.get_num_threads()
    session = onnxruntime.InferenceSession(path, options, providers=["CPUExecutionProvider"])
    _, height, width, _ = session.get_inputs()[0].shape

    def run(image: Image.Image, region: Edges | None) -> Tensor:
        pixels = pixels_of(image, (width, height), region).numpy()
        return torch.from_numpy(session.run(None, {"pixels": pixels})[0])

    return run
