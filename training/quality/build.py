"""Builds the sharpness, catchlight and separation graphs into a pack."""

from pathlib import Path

from training.pack import FORMULA, add_file
from training.photos import training_photos
from training.quality.catchlight import export_catchlight, fit_catchlight
from training.quality.heads import heads_of
from training.quality.separation import export_separation
from training.quality.sharpness import export_sharpness, fit_sharpness

CUB = "Fitted on the training photos of Caltech-UCSD Birds-200-2011"
CUB_TERMS = "Non-commercial research and education only, as its training photos are"
CREDITS = {
    "sharpness": (CUB_TERMS, f"{CUB}, under synthetic blur and noise"),
    "catchlight": (CUB_TERMS, f"{CUB} (model-labelled eyes) and on painted eyes"),
    "separation": FORMULA,
}


def list_in(pack: Path) -> None:
    for role, (licence, source) in CREDITS.items():
        add_file(pack, f"{role}.onnx", role=role, licence=licence, source=source)


def build(data: Path, pack: Path) -> None:
    """`data` is the folder that holds the `cub` set."""
    heads = heads_of(training_photos(data / "cub"))
    export_sharpness(fit_sharpness(heads), pack / "sharpness.onnx")
    export_catchlight(fit_catchlight(heads), pack / "catchlight.onnx")
    export_separation(pack / "separation.onnx")
    list_in(pack)
