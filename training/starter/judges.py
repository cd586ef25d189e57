"""Linear verdicts on a crop: is it a bird, is it flying, is its head hidden, is it crossed."""

import torch
from torch import Tensor, nn

from training.starter.cache import Labels
from training.starter.fitting import fit_logistic
from training.starter.model_labels import labelled_pose
from training.starter.observations import Observations, joined

CUE_DECAY = 3e-3
# A logit past which a first fit's answer on an unlabelled photo serves as its label.
PLAIN_CASE = 3
GUESS_WEIGHT = 0.08
# For each trait: how strongly weights are held back, and how much a real positive counts.
POSES = {"flight": (0.02, 1.5), "hidden": (0.1, 4.0), "occluded": (0.03, 1.5)}


def _inputs(seen: Observations) -> Tensor:
    return torch.cat([seen.descriptors, seen.cues], 1)


def _fit(seen: Observations, cases: list[tuple[bool | None, float]], decay: float) -> nn.Linear:
    """`cases` holds each view's answer, if it has one, and weight."""
    known = torch.tensor([answer is not None for answer, _ in cases])
    targets, weights = torch.tensor([case for case in cases if case[0] is not None]).float().T
    inputs = _inputs(seen)[known]
    decays = torch.full((inputs.shape[1],), decay)
    decays[seen.descriptors.shape[1] :] = CUE_DECAY
    return fit_logistic(inputs, targets[:, None], decay=decays, weights=weights)


def _fit_pose(trait: str, real: Observations, every: Observations) -> nn.Linear:
    """Learns from the labelled photos, then again with the altered views of all plain cases."""
    decay, positive_weight = POSES[trait]
    first = _fit(real, [(labelled_pose(view, trait), 1) for view in real.labels], decay)
    logits = first(_inputs(real))[:, 0].tolist()
    guesses = {
        view["photo"]: logit > 0
        for view, logit in zip(real.labels, logits, strict=True)
        if abs(logit) > PLAIN_CASE
    }

    def case(view: Labels) -> tuple[bool | None, float]:
        if trait in view or (trait == "occluded" and "cover" in view):
            return view.get(trait), GUESS_WEIGHT
        label = labelled_pose(view, trait)
        if label is None:
            return guesses.get(view.get("photo")), GUESS_WEIGHT
        return label, positive_weight if label else 1

    return _fit(every, [case(view) for view in every.labels], decay)


def fit_judges(real: Observations, altered: Observations) -> nn.Linear:
    every = joined([real, altered])
    # A frame without a bird offers many crops, and each is a chance to be wrong.
    is_bird = [(False, 10.0) if "birdless" in view else (True, 1.0) for view in every.labels]
    layers = [_fit(every, [*is_bird], 0.01), *(_fit_pose(trait, real, every) for trait in POSES)]
    judges = nn.Linear(layers[0].in_features, len(layers)).requires_grad_(False)
    judges.weight.copy_(torch.cat([layer.weight for layer in layers]))
    judges.bias.copy_(torch.cat([layer.bias for layer in layers]))
    return judges
