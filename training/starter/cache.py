"""Backbone outputs, computed once with the graph that ships and kept on disk."""

import json
import os
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from typing import Any, TypeVar
from zlib import crc32

import numpy as np
import onnxruntime
import torch
from numpy.lib.format import open_memmap
from PIL import Image
from tqdm import tqdm

from training.starter.backbone import PATCH, WIDTH

THREADS = int(os.environ.get("OMP_NUM_THREADS", os.cpu_count() or 1))

T = TypeVar("T")
Labels = dict[str, Any]
Render = Callable[[int, np.random.Generator], tuple[Image.Image, Labels]]


@dataclass(frozen=True)
class Views:
    """A repeatable series of same-sized training pictures with their labels."""

    name: str
    count: int
    render: Render

    def draw(self, index: int) -> tuple[Image.Image, Labels]:
        return self.render(index, np.random.default_rng([crc32(self.name.encode()), index]))


class Cached:
    """Tokens are stored as bytes, with a step for each view and channel, so they fit in memory."""

    def __init__(self, folder: Path) -> None:
        self.labels: list[Labels] = json.loads((folder / "labels.json").read_text())
        self.summaries = torch.from_numpy(np.load(folder / "summaries.npy"))
        self._steps = torch.from_numpy(np.load(folder / "steps.npy"))
        self._grids = np.load(folder / "grids.npy", mmap_mode="r")

    def grids(self, indices: Sequence[int]) -> torch.Tensor:
        """Late and early tokens side by side: [view, row, column, 2 x width]."""
        rows = list(indices)
        return torch.from_numpy(self._grids[rows]).float().mul_(self._steps[rows][:, None, None])


def open_session(path: Path) -> onnxruntime.InferenceSession:
    """One thread a run: pictures side by side use the cores better than one picture shared out."""
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(path, options)


@dataclass(frozen=True)
class Cache:
    folder: Path
    backbone: Path

    def of(self, views: Views) -> Cached:
        folder = self.folder / views.name
        if not (folder / "labels.json").exists():
            folder.mkdir(parents=True, exist_ok=True)
            self._fill(folder, views)
        return Cached(folder)

    def keep(self, name: str, make: Callable[[], T]) -> T:
        """The result of a slow step, so that a build that was stopped goes on from there."""
        path = self.folder / f"{name}.pt"
        if not path.exists():
            torch.manual_seed(0)
            torch.save(make(), path)
        kept: T = torch.load(path, weights_only=False)
        return kept

    def _fill(self, folder: Path, views: Views) -> None:
        session = open_session(self.backbone)
        width, height = views.draw(0)[0].size
        shape = (views.count, height // PATCH, width // PATCH, 2 * WIDTH)
        grids = open_memmap(folder / "grids.npy", "w+", np.int8, shape)
        steps = np.empty((views.count, 2 * WIDTH), np.float32)
        summaries = np.empty((views.count, WIDTH), np.float32)

        def encode(index: int) -> Labels:
            image, labels = views.draw(index)
            tokens, detail, summary = session.run(None, {"pixels": np.asarray(image)[None]})
            grid = np.concatenate([tokens[0], detail[0]], axis=-1)
            steps[index] = np.maximum(np.abs(grid).max(axis=(0, 1)), 1e-6) / 127
            grids[index] = np.round(grid / steps[index])
            summaries[index] = summary[0]
            return labels

        with ThreadPoolExecutor(THREADS) as pool:
            encoded = pool.map(encode, range(views.count))
            labels = list(tqdm(encoded, views.name, views.count, mininterval=20))
        grids.flush()
        np.save(folder / "steps.npy", steps)
        np.save(folder / "summaries.npy", summaries)
        (folder / "labels.json").write_text(json.dumps(labels))
