"""Turns every species' names into embeddings, so that the text tower need not ship."""

import json
from dataclasses import dataclass
from typing import Any

import torch
from torch import Tensor
from torch.nn import functional
from tqdm import tqdm

from training.taxa import TAXON_LIST, Species

BATCH = 256


@dataclass(frozen=True)
class Form:
    """A species under one pair of names. eBird's may differ from AviList's, or split it."""

    label: int
    lineage: str
    scientific_name: str
    english_name: str

    @property
    def captions(self) -> tuple[str, str]:
        """Two of the wordings that BioCLIP learned from. The first outlasts a change of genus."""
        taxonomy = f"Animalia Chordata Aves {self.lineage} {self.scientific_name}"
        return (
            f"a photo of {self.english_name}.",
            f"a photo of {taxonomy} with common name {self.english_name}.",
        )


def forms_of(labels: list[Species]) -> list[Form]:
    listed = json.loads(TAXON_LIST.read_text(encoding="utf-8"))
    places = {species.id: place for place, species in enumerate(labels)}
    forms = {}
    for taxon_id, _rank, _parent, scientific, english, _folded, family_index, *_ in listed["taxa"]:
        if taxon_id in places:
            family, order, _words = listed["families"][family_index]
            forms[taxon_id] = Form(places[taxon_id], f"{order} {family}", scientific, english)
    in_ebird = [
        Form(places[taxon_id], forms[taxon_id].lineage, scientific, english)
        for taxon_id, _code, scientific, english, _regions in listed["ebirdForms"]
        if taxon_id in places
    ]
    return list(dict.fromkeys([*forms.values(), *in_ebird]))


@torch.no_grad()
def embed_captions(model: Any, tokenizer: Any, captions: list[str]) -> Tensor:
    tokens = tokenizer(captions)
    lengths = ((tokens != 0) * torch.arange(1, tokens.shape[1] + 1)).amax(1)
    # A tower that reads left to right and stops at the end mark never sees the padding, which is
    # most of the work.
    ignores_padding = model.text.attn_mask is not None and model.text.pool_type == "argmax"
    order = lengths.argsort()
    embeddings = []
    for batch in tqdm(order.split(BATCH), "Names"):
        length = int(lengths[batch].max()) if ignores_padding else None
        embeddings.append(model.encode_text(tokens[batch, :length], normalize=True))
    return torch.cat(embeddings)[order.argsort()]


def embed_forms(model: Any, tokenizer: Any, forms: list[Form]) -> Tensor:
    each = embed_captions(model, tokenizer, [text for form in forms for text in form.captions])
    return functional.normalize(each.unflatten(0, (len(forms), -1)).mean(1))
