"""Lists the world pack's files in its manifest, and writes those that hold no model."""

import json
import shutil
from pathlib import Path

from training.pack import add_file, read_manifest
from training.taxa import Species
from training.world.pixels import Size

STARTER_PACK = Path(__file__).parents[2] / "dev" / "starter-pack"
REPLACED_ROLES = {"finder", "labels", "species"}


def add_role(path: Path, licence: str, source: str, species_count: int | None = None) -> None:
    """A file's name is its role."""
    add_file(
        path.parent,
        path.name,
        role=path.stem,
        licence=licence,
        source=source,
        species_count=species_count,
        pack_name="world",
    )


def copy_starter_roles(pack: Path) -> None:
    for file in read_manifest(STARTER_PACK)["files"]:
        if file["role"] not in REPLACED_ROLES:
            copy = (pack / file["name"]).with_stem(file["role"])
            shutil.copyfile(STARTER_PACK / file["name"], copy)
            add_role(copy, file["licence"], file["source"])


def write_labels(pack: Path, labels: list[Species]) -> None:
    rows = [{"id": one.id, "scientificName": one.scientific_name} for one in labels]
    (pack / "labels.json").write_text(json.dumps(rows))
    add_role(pack / "labels.json", "CC-BY-4.0", "AviList: The Global Avian Checklist", len(labels))


def write_input_sizes(pack: Path, **sizes: Size) -> None:
    inputs = {role: {"width": width, "height": height} for role, (width, height) in sizes.items()}
    (pack / "inputs.json").write_text(json.dumps(inputs))
    add_role(pack / "inputs.json", "Same terms as Pinfeather", "The sizes of the graphs' inputs")
