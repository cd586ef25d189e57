"""Linear verdicts on a crop: is it a bird, is it flying, is its head hidden, is it crossed."""

from zlib import crc32

import torch
from torch import Tensor, nn

from training.starter.cache import Labels
from training.starter.fitting import fit_logistic
from training.starter.model_labels import labelled_pose
from training.starter.observations import Observations, joined

DECAYS = {"flight": 0.02, "hidden": 0.1, "occluded": 0.08}
CUE_DECAY = 3e-3
# A logit past which a first fit's answer on an unlabelled photo serves as its label.
PLAIN_CASE = 3
GUESS_WEIGHT, SYNTHETIC_WEIGHT, POSITIVE_WEIGHT = 0.05, 0.25, 3.0
FOLDS = 5
# Marking down a good frame is worse than sparing a poor one, and hidden heads are rare.
FALSE_ALARM_COSTS = {"flight": 2, "hidden": 4, "occluded": 2}

# A view's answer, if it has one, and its weight.
Case = tuple[bool | None, float]


def _inputs(seen: Observations) -> Tensor:
    return torch.cat([seen.descriptors, seen.cues], 1)


def _fit(seen: Observations, cases: list[Case], decay: float) -> nn.Linear:
    known = torch.tensor([answer is not None for answer, _ in cases])
    targets, weights = torch.tensor([case for case in cases if case[0] is not None]).float().T
    inputs = _inputs(seen)[known]
    decays = torch.full((inputs.shape[1],), decay)
    decays[seen.descriptors.shape[1] :] = CUE_DECAY
    return fit_logistic(inputs, targets[:, None], decay=decays, weights=weights)


def _cases(trait: str, real: Observations, every: Observations) -> list[Case]:
    """A first fit on the labelled photos settles the plain cases among the others."""
    first = _fit(real, [(labelled_pose(view, trait), 1) for view in real.labels], DECAYS[trait])
    logits = first(_inputs(real))[:, 0].tolist()
    guesses = {
        view["photo"]: logit > 0
        for view, logit in zip(real.labels, logits, strict=True)
        if abs(logit) > PLAIN_CASE
    }

    def case(view: Labels) -> Case:
        if trait in view or (trait == "occluded" and "cover" in view):
            return view.get(trait), SYNTHETIC_WEIGHT
        label = labelled_pose(view, trait)
        if label is None:
            return guesses.get(view.get("photo")), GUESS_WEIGHT
        return label, POSITIVE_WEIGHT if label else 1

    return [case(view) for view in every.labels]


def _fit_pose(trait: str, real: Observations, every: Observations) -> nn.Linear:
    """Puts the threshold where it best parts real photos that trial fits have not seen."""
    cases = _cases(trait, real, every)
    folds = [crc32(view.get("photo", "").encode()) % FOLDS for view in every.labels]
    unseen = torch.empty(len(cases))
    for fold in range(FOLDS):
        out = [own == fold for own in folds]
        rest = [(None, 0) if is_out else case for is_out, case in zip(out, cases, strict=True)]
        unseen[out] = _fit(every, rest, DECAYS[trait])(_inputs(every)[out])[:, 0]
    yes = unseen[[case == (True, POSITIVE_WEIGHT) for case in cases]]
    no = unseen[[answer is False for answer, _ in cases]]
    levels = torch.linspace(-4, 4, 81)[:, None]
    # Soft counts, so that the choice does not hang on a photo or two.
    found, alarms = ((4 * (logits - levels)).sigmoid().mean(1) for logits in (yes, no))
    layer = _fit(every, cases, DECAYS[trait])
    layer.bias.sub_(levels[(found - FALSE_ALARM_COSTS[trait] * alarms).argmax()])
    return layer


def fit_judges(real: Observations, altered: Observations) -> nn.Linear:
    every = joined([real, altered])
    # A frame without a bird offers many crops, and each is a chance to be wrong.
    is_bird: list[Case] = [
        (False, 10) if "birdless" in view else (True, 1) for view in every.labels
    ]
    layers = [_fit(every, is_bird, 0.01), *(_fit_pose(trait, real, every) for trait in DECAYS)]
    judges = nn.Linear(layers[0].in_features, len(layers)).requires_grad_(False)
    judges.weight.copy_(torch.cat([layer.weight for layer in layers]))
    judges.bias.copy_(torch.cat([layer.bias for layer in layers]))
    return judges
