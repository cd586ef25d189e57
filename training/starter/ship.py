"""Writes the fitted heads into a pack, each with its source and terms."""

import json
from pathlib import Path

import torch

from training.export import export
from training.pack import FORMULA, add_file
from training.starter.anatomy import SIDE
from training.starter.anatomy_graph import OUTPUTS, AnatomyGraph
from training.starter.backbone import MODEL, WIDTH, write_backbone
from training.starter.drift import write_drift
from training.starter.finder import Finder, FinderGraph
from training.starter.species import SpeciesHead
from training.taxa import Species

RESTRICTED = "Not cleared for commercial use: fitted on photos that are for research only"
GEOMETRY_SETS = "Caltech-UCSD Birds-200-2011, Gerald Piosenka's BIRDS 525 and ImageNet samples"
SPECIES_SETS = (
    "Caltech-UCSD Birds-200-2011, Gerald Piosenka's BIRDS 525, 20 UK Garden Birds"
    " and Macaulay Library photos from Kinmen"
)


def ship_backbone(pack: Path) -> Path:
    path = pack / "backbone.onnx"
    write_backbone(path)
    source = f"{MODEL} (Meta AI, trained on LVD-142M), quantised to int8"
    add_file(pack, path.name, role="backbone", licence="Apache-2.0", source=source)
    return path


def ship_drift(pack: Path) -> None:
    write_drift(pack / "drift.onnx")
    licence, source = FORMULA
    add_file(pack, "drift.onnx", role="drift", licence=licence, source=source)


def _add_head(pack: Path, role: str, sets: list[str]) -> None:
    source = f"Pinfeather, fitted on {'; '.join(sets)}"
    add_file(pack, f"{role}.onnx", role=role, licence=RESTRICTED, source=source)


def ship_geometry(pack: Path, finder: Finder, anatomy: AnatomyGraph, extra: list[str]) -> None:
    frame = {name: torch.randn(1, 19, 28, WIDTH) for name in ("tokens", "detail")}
    any_grid = {name: [1, 2] for name in frame}
    export(FinderGraph(finder), pack / "finder.onnx", frame, ["peaks"], any_grid)
    _add_head(pack, "finder", [GEOMETRY_SETS, *extra])
    crop = {name: torch.randn(1, SIDE, SIDE, WIDTH) for name in frame}
    export(anatomy, pack / "anatomy.onnx", {**crop, "summary": torch.randn(1, WIDTH)}, OUTPUTS)
    _add_head(pack, "anatomy", [GEOMETRY_SETS, *extra])


def ship_species(pack: Path, head: SpeciesHead, labels: list[Species], extra: list[str]) -> None:
    inputs = {"looks": torch.randn(3, len(head.mean)), "prior": torch.zeros(len(labels))}
    outputs = ["indices", "probabilities", "trust"]
    export(head, pack / "species.onnx", inputs, outputs, {"looks": [0]})
    _add_head(pack, "species", [SPECIES_SETS, *extra])
    rows = (json.dumps({"id": one.id, "scientificName": one.scientific_name}) for one in labels)
    (pack / "labels.json").write_bytes(("[" + ",".join(rows) + "]").encode())
    add_file(
        pack,
        "labels.json",
        role="labels",
        licence="CC-BY-4.0",
        source="AviList: The Global Avian Checklist, v2025",
        species_count=len(labels),
    )
