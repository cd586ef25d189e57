"""The app's taxon list, whose ids a pack's labels use."""

import json
from dataclasses import dataclass
from pathlib import Path

TAXON_LIST = Path(__file__).parent.parent / "assets" / "taxa" / "taxa.json"


@dataclass(frozen=True)
class Species:
    id: int
    scientific_name: str
    genus_id: int
    family_id: int


def species_by_name() -> dict[str, Species]:
    """Living species by scientific name: AviList's, and eBird's where that differs."""
    listed = json.loads(TAXON_LIST.read_text(encoding="utf-8"))
    parents = {row[0]: row[2] for row in listed["taxa"]}
    by_id = {
        taxon_id: Species(taxon_id, name, genus_id, parents[genus_id])
        for taxon_id, rank, genus_id, name, *_, extinct, _code, _subspecies in listed["taxa"]
        if rank == "species" and not extinct
    }
    in_ebird = {row[2]: by_id[row[0]] for row in listed["ebirdForms"] if row[0] in by_id}
    return in_ebird | {species.scientific_name: species for species in by_id.values()}
