"""A small network that says whether an eye has a catchlight."""

import csv
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from training.export import export
from training.photos import is_held_out
from training.quality.eye_samples import VIEW, Eye, cut_eye, repaint, vary
from training.quality.fitting import Conv, Fitter, to_planes
from training.quality.heads import Head

#: Model-labelled from contact sheets. Eyes that could go either way are not listed.
LABELS = Path(__file__).with_name("catchlight-labels.csv")
STEPS = 3000
BATCH = 48
SMALLEST_HEAD = 45
PAINTED_SHARE = 0.25
#: Half way through, the unlabelled eyes that the network is this sure of join in.
SURE = 0.85


class CatchlightNet(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        shapes = [(3, 16, 1), (16, 32, 2), (32, 32, 1), (32, 48, 2), (48, 48, 1)]
        self.body = nn.Sequential(
            *(nn.Sequential(Conv(*shape), nn.BatchNorm2d(shape[1]), nn.ReLU()) for shape in shapes),
            nn.Conv2d(48, 1, 1),
        )
        self.off_centre = torch.linspace(-1.3, 1.3, VIEW // 4) ** 4

    def forward(self, planes: Tensor) -> Tensor:
        glints: Tensor = self.body(planes - 0.4) - self.off_centre - self.off_centre[:, None]
        return glints.flatten(1).logsumexp(dim=1) - 4


class CatchlightGraph(nn.Module):
    def __init__(self, net: CatchlightNet) -> None:
        super().__init__()
        self.net = net

    def forward(self, rgb: Tensor) -> Tensor:
        logit: Tensor = self.net(to_planes(rgb))
        return logit.sigmoid()


@torch.no_grad()
def _chances(net: CatchlightNet, eyes: list[Eye]) -> list[tuple[Eye, float]]:
    graph = CatchlightGraph(net).eval()
    return [(eye, float(graph(torch.from_numpy(np.array(eye.view()))))) for eye in eyes]


def fit_catchlight(heads: list[Head], steps: int = STEPS) -> CatchlightNet:
    torch.manual_seed(0)
    rng = np.random.default_rng(0)
    with LABELS.open(encoding="utf-8") as rows:
        labels = {row["file"]: row["catchlight"] == "yes" for row in csv.DictReader(rows)}
    eyes = [cut_eye(head, head.eye) for head in heads if head.eye and head.side >= SMALLEST_HEAD]
    labelled = [eye for eye in eyes if eye.file in labels]
    kinds = {
        lit: [eye for eye in labelled if labels[eye.file] == lit and not is_held_out(eye.file)]
        for lit in (False, True)
    }

    def draw(lit: bool) -> Eye:
        painted = rng.random() < PAINTED_SHARE
        pool = kinds[lit and not painted]
        eye = pool[rng.integers(len(pool))]
        return repaint(eye, lit, rng) if painted else eye

    net = CatchlightNet()
    fitter = Fitter(net, steps)
    wanted = [False, True] * (BATCH // 2)
    targets = torch.tensor(wanted) * 0.94 + 0.03
    for step in range(steps):
        if step == steps // 2:
            # Repeated, so that the labelled eyes still make up half of what is drawn.
            kinds = {lit: pool * 5 for lit, pool in kinds.items()}
            for eye, chance in _chances(net, [eye for eye in eyes if eye.file not in labels]):
                if max(chance, 1 - chance) >= SURE:
                    kinds[chance > 0.5].append(eye)
        views = torch.from_numpy(np.stack([vary(draw(lit), rng) for lit in wanted]))
        logits = net.train()(views.permute(0, 3, 1, 2))
        fitter.step(functional.binary_cross_entropy_with_logits(logits, targets))

    checked = _chances(net, [eye for eye in labelled if is_held_out(eye.file)])
    right = sum((chance >= 0.5) == labels[eye.file] for eye, chance in checked)
    print(f"catchlight: {right} of {len(checked)} held-out eyes right")
    return net


def export_catchlight(net: CatchlightNet, path: Path) -> None:
    inputs = {"rgb": torch.zeros(VIEW, VIEW, 3, dtype=torch.uint8)}
    export(CatchlightGraph(net), path, inputs, ["chance"])
