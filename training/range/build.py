"""Writes the range table into a pack: python -m training.range.build dev/starter-pack"""

import argparse
import json
from collections import defaultdict
from pathlib import Path

from training.pack import add_file
from training.range.table import read_rows
from training.range.zones import ABSENT, SEASONS, ZONES
from training.taxa import species_by_name

NAME = "range.json"


def _species_by_range() -> dict[str, list[int]]:
    """A range is written as a season's letter for each zone in turn."""
    rows = read_rows()
    ids = {species.scientific_name: species.id for species in species_by_name().values()}
    row_names = {name: name if name in rows else name.split()[0] for name in ids}
    if unknown := rows.keys() - ids.keys() - {name.split()[0] for name in ids}:
        raise ValueError(f"Not among the living birds: {', '.join(sorted(unknown))}.")
    if missing := [name for name, row in row_names.items() if row not in rows]:
        raise ValueError(f"The range tables lack {', '.join(missing)}.")

    sharing = defaultdict(list)
    for name, row in sorted(row_names.items()):
        sharing["".join(rows[row].get(zone, ABSENT) for zone in ZONES)].append(ids[name])
    return sharing


def build(pack: Path) -> None:
    """In the form that src/analysis/onnx/range/rangeTable.ts reads."""
    table = {
        "zones": [{"name": name, "regions": regions} for name, regions in ZONES.values()],
        "seasons": SEASONS,
        "ranges": sorted(_species_by_range().items()),
    }
    # A range a line keeps the diff of a correction small.
    text = json.dumps(table, separators=(",", ":")).replace('],["', '],\n["')
    (pack / NAME).write_bytes(text.encode())
    add_file(
        pack,
        NAME,
        role="range",
        licence="Same terms as Pinfeather",
        source="Model-labelled zones and seasons, written without any range data set",
    )


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("pack", type=Path)
    build(parser.parse_args().pack)
