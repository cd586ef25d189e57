"""Lays a finished pack out for a static host."""

import hashlib
import json
import math
import shutil
from pathlib import Path
from typing import Any

from training.pack import MANIFEST_NAME, read_manifest
from training.taxa import TAXON_LIST

LARGEST_PART = 32_000_000
# What the app tells users before they agree: STATED_MODEL_BYTES in src/models/modelStatus.ts.
LARGEST_PACK = 950_000_000


def _split(path: Path, digest: str, folder: Path) -> list[dict[str, Any]]:
    """Parts are named for their content, so that no cache can serve an older build's."""
    content = path.read_bytes()
    size = math.ceil(len(content) / math.ceil(len(content) / LARGEST_PART))
    parts = []
    for index, start in enumerate(range(0, len(content), size)):
        name, piece = f"{path.stem}-{digest[:8]}-{index:02}.bin", content[start : start + size]
        (folder / name).write_bytes(piece)
        parts.append({"name": name, "bytes": len(piece), "md5": hashlib.md5(piece).hexdigest()})
    return parts


def publish(built: Path, folder: Path) -> dict[str, Any]:
    """Replaces the pack that `folder` holds, and touches nothing else in it."""
    manifest = read_manifest(built)
    if (size := sum(file["bytes"] for file in manifest["files"])) > LARGEST_PACK:
        raise ValueError(f"The pack would be {size / 1e6:.0f} MB, more than the app promises.")

    folder.mkdir(parents=True, exist_ok=True)
    for file in read_manifest(folder)["files"]:
        for blob in [file, *file.get("parts", [])]:
            (folder / Path(blob["name"]).name).unlink(missing_ok=True)
    for file in manifest["files"]:
        if file["bytes"] > LARGEST_PART:
            file["parts"] = _split(built / file["name"], file["md5"], folder)
        else:
            shutil.copyfile(built / file["name"], folder / file["name"])
    for path in TAXON_LIST.parent.glob("*.json"):
        shutil.copyfile(path, folder / path.name)
    (folder / MANIFEST_NAME).write_text(json.dumps(manifest, indent=2) + "\n", encoding="utf-8")
    return manifest
