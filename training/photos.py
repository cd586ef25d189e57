"""Labelled photo sets: each is a folder with a `labels.jsonl`."""

import json
import zlib
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from PIL import Image

HELD_OUT_ONE_IN = 8


@dataclass(frozen=True)
class Photo:
    folder: Path
    labels: dict[str, Any]

    @property
    def key(self) -> str:
        return f"{self.folder.name}/{self.labels['file']}"

    def open(self) -> Image.Image:
        return Image.open(self.folder / self.labels["file"]).convert("RGB")


def training_photos(folder: Path) -> list[Photo]:
    """The set's train split. Nothing in this package reads any other."""
    lines = (folder / "labels.jsonl").read_text(encoding="utf-8").splitlines()
    rows = [json.loads(line) for line in lines if line]
    return [Photo(folder, row) for row in rows if row["split"] == "train"]


def is_held_out(key: str) -> bool:
    """Whether a training photo is kept aside, to check a fit and to choose thresholds."""
    return zlib.crc32(key.encode()) % HELD_OUT_ONE_IN == 0
