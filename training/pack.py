"""A pack's manifest, in the form that src/models/manifest.ts reads."""

import hashlib
import json
from pathlib import Path
from typing import Any

MANIFEST_NAME = "manifest.json"
#: The licence and source of a graph that learned from nothing.
FORMULA = ("Same terms as Pinfeather", "A formula, with no learned weights")


def read_manifest(folder: Path) -> dict[str, Any]:
    path = folder / MANIFEST_NAME
    if not path.exists():
        return {"version": "", "speciesCount": 0, "files": []}
    manifest: dict[str, Any] = json.loads(path.read_text(encoding="utf-8"))
    return manifest


def add_file(
    folder: Path,
    name: str,
    *,
    role: str,
    licence: str,
    source: str,
    species_count: int | None = None,
    pack_name: str = "starter",
) -> None:
    """Lists a file that lies in `folder`, in place of whichever file had its role."""
    content = (folder / name).read_bytes()
    entry = {
        "name": name,
        "bytes": len(content),
        "md5": hashlib.md5(content).hexdigest(),
        "role": role,
        "licence": licence,
        "source": source,
    }
    manifest = read_manifest(folder)
    others = [file for file in manifest["files"] if file["role"] != role]
    manifest["files"] = sorted([*others, entry], key=lambda file: file["name"])
    if species_count is not None:
        manifest["speciesCount"] = species_count
    # The version follows the content, so the app never mistakes a rebuilt pack for the one it has.
    digests = "".join(file["md5"] for file in manifest["files"])
    manifest["version"] = f"{pack_name}-{hashlib.md5(digests.encode()).hexdigest()[:8]}"
    text = json.dumps(manifest, indent=2, ensure_ascii=False)
    (folder / MANIFEST_NAME).write_text(text + "\n", encoding="utf-8")
