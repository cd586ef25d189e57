"""Builds the world pack from open models: npm run models:build"""

import argparse
import logging
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

import open_clip
import torch

from training.photos import Photo
from training.taxa import Species, species_by_name
from training.world.calibration import calibrate, embed_birds, labelled_photos
from training.world.detector import export_detector
from training.world.embedder import export_embedder
from training.world.names import embed_forms, forms_of
from training.world.pixels import open_graph
from training.world.publish import publish
from training.world.ranker import Ranker, export_ranker
from training.world.roles import (
    STARTER_PACK,
    add_role,
    copy_starter_roles,
    write_input_sizes,
    write_labels,
)

DETECTOR = "ustc-community/dfine-small-coco"
NAMER = "imageomics/bioclip-2"
LICENCES = {
    DETECTOR: "Apache-2.0",
    NAMER: "MIT",
    "PekingU/rtdetr_v2_r18vd": "Apache-2.0",
    "facebook/detr-resnet-50": "Apache-2.0",
    "imageomics/bioclip": "MIT",
    "laion/CLIP-ViT-B-32-laion2B-s34B-b79K": "MIT",
}


def _licence(model: str) -> str:
    return LICENCES.get(model, "See the model's card")


def assemble(pack: Path, detector: str, namer: str, photos: list[tuple[Photo, Species]]) -> None:
    address = f"{'local-dir' if Path(namer).is_dir() else 'hf-hub'}:{namer}"
    model, prepare = open_clip.create_model_from_pretrained(address, force_custom_text=True)
    tokenizer = open_clip.get_tokenizer(address)
    model.eval().requires_grad_(False)

    detector_path, embedder_path = pack / "detector.onnx", pack / "embedder.onnx"
    write_input_sizes(
        pack,
        detector=export_detector(detector, detector_path),
        embedder=export_embedder(model, prepare, embedder_path),
    )
    add_role(detector_path, _licence(detector), detector)
    add_role(embedder_path, _licence(namer), f"The image tower of {namer}, quantised to 8 bits")
    copy_starter_roles(pack)

    labels = sorted(set(species_by_name().values()), key=lambda one: one.scientific_name)
    write_labels(pack, labels)
    forms = forms_of(labels)
    owners = torch.tensor([form.label for form in forms])
    ranker = Ranker(embed_forms(model, tokenizer, forms), owners, float(model.logit_scale))
    source = f"AviList and eBird names through the text tower of {namer}"
    if photos:
        birds = [photo for photo, _ in photos]
        truth = torch.tensor([labels.index(species) for _, species in photos])
        embeddings = embed_birds(birds, open_graph(detector_path), open_graph(embedder_path))
        calibrate(ranker, embeddings, truth, labels)
        sets = sorted({photo.folder.resolve().name for photo in birds})
        source += f", calibrated on {len(birds)} photos of {', '.join(sets)}"
    export_ranker(ranker, pack / "species.onnx")
    add_role(pack / "species.onnx", _licence(namer), source)


def main() -> None:
    parser = argparse.ArgumentParser(
        prog="npm run models:build --", formatter_class=argparse.ArgumentDefaultsHelpFormatter
    )
    parser.add_argument("--out", type=Path, default=Path("packs/world"), help="folder to write")
    parser.add_argument("--detector", default=DETECTOR, help="Hugging Face name, or a folder")
    parser.add_argument("--namer", default=NAMER, help="the same, for an OpenCLIP model")
    parser.add_argument("--photos", type=Path, help="labelled photos to calibrate confidence on")
    options = parser.parse_args()
    if options.out.resolve() == STARTER_PACK.resolve():
        parser.error("--out would replace the starter pack")

    # The exporter and the quantiser each log a line for every layer.
    logging.disable(logging.WARNING)
    photos = labelled_photos(options.photos) if options.photos else []
    with TemporaryDirectory() as built:
        assemble(Path(built), options.detector, options.namer, photos)
        manifest = publish(Path(built), options.out)
    megabytes = sum(file["bytes"] for file in manifest["files"]) / 1e6
    print(f"{options.out}: {manifest['speciesCount']} species, {megabytes:.0f} MB.")
    if not photos:
        print("Confidence is not calibrated: see --photos.")


if __name__ == "__main__":
    try:
        main()
    except (OSError, RuntimeError, ValueError) as error:
        sys.exit(f"The pack was not built. {error}")
