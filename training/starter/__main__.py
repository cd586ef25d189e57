"""Rebuilds the starter pack: python -m training.starter DATA [MORE...]"""

import argparse
from pathlib import Path

from training.photos import training_photos
from training.quality.build import build as build_quality
from training.range.build import build as build_range
from training.starter.build import build_geometry, build_species
from training.starter.cache import Cache
from training.starter.ship import ship_backbone, ship_drift


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m training.starter")
    parser.add_argument("data", type=Path, help="holds cub, world, asia, uk-garden and no-bird")
    parser.add_argument(
        "more", type=Path, nargs="*", help="folders of further sets, each with a source.json"
    )
    parser.add_argument("--pack", type=Path, default=Path("dev/starter-pack"))
    parser.add_argument(
        "--cache",
        type=Path,
        default=Path("packs/cache"),
        help="keeps each finished step (8 GB); empty it after a change of photos or code",
    )
    arguments = parser.parse_args()
    data, pack = arguments.data, arguments.pack
    if not (data / "cub" / "labels.jsonl").exists():
        parser.error(f"{data} holds no cub/labels.jsonl")

    more = sorted(note.parent for root in arguments.more for note in root.glob("*/source.json"))
    named = [folder for folder in more if "species" in training_photos(folder)[0].labels]
    birdless = [folder for folder in more if folder not in named]
    for folder in (pack, arguments.cache):
        folder.mkdir(parents=True, exist_ok=True)
    cache = Cache(arguments.cache, ship_backbone(pack))
    build_species(cache, data, named, pack, *build_geometry(cache, data, birdless, pack))
    ship_drift(pack)
    build_quality(data, pack)
    build_range(pack)


if __name__ == "__main__":
    main()
