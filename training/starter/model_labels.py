"""Labels that a model gave to training photos by looking at contact sheets.

`poses` says yes or no, or nothing where the picture left a doubt. `species` resolves the CUB
classes that name only a genus.
"""

import csv
from functools import cache
from pathlib import Path

from training.starter.cache import Labels


@cache
def model_labels(name: str) -> dict[str, dict[str, str]]:
    with (Path(__file__).parent / "labels" / f"{name}.csv").open(encoding="utf-8") as file:
        return {row["photo"]: row for row in csv.DictReader(file)}


def labelled_pose(view: Labels, trait: str) -> bool | None:
    """What is known of the photo that a view was made from."""
    label = model_labels("poses").get(view.get("photo", ""), {}).get(trait)
    return label == "yes" if label else None
