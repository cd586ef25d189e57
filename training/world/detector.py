"""Exports a COCO detector of the DETR family, such as D-FINE or RT-DETR, as a bird finder."""

import os
from pathlib import Path
from typing import Any

import onnx
import torch
from onnxscript import optimizer
from torch import Tensor, nn
from transformers import AutoImageProcessor, AutoModelForObjectDetection

from training.export import to_onnx
from training.world.pixels import Normalise, Size, open_graph, pixels_of, sample_photos

PEAKS = 24
# A distant bird in flight is often taken for one of these.
LOOK_ALIKES = {"aeroplane", "airplane", "kite"}
# Under CLEAR_SCORE in src/analysis/onnx/birdFinder.ts, so they count only while no bird is found.
LOOK_ALIKE_WEIGHT = 0.3
FRAME_SHAPE = 3 / 2
FOLDED = 1 << 20
LARGEST_DRIFT = 0.01


class DetectorGraph(nn.Module):
    def __init__(self, model: Any, processor: Any) -> None:
        super().__init__()
        labels = {label.lower(): index for index, label in model.config.id2label.items()}
        if "bird" not in labels:
            raise ValueError("The detector has no class named bird.")
        look_alikes = sorted(labels[label] for label in LOOK_ALIKES & labels.keys())
        self.classes = nn.Buffer(torch.tensor([labels["bird"], *look_alikes]))
        self.weights = nn.Buffer(torch.tensor([1.0] + [LOOK_ALIKE_WEIGHT] * len(look_alikes)))
        self.normalise = (
            Normalise(processor.image_mean, processor.image_std)
            if processor.do_normalize
            else Normalise([0.0] * 3, [1.0] * 3)
        )
        self.model = model

    def forward(self, pixels: Tensor) -> Tensor:
        found = self.model(pixel_values=self.normalise(pixels))
        logits = found.logits[0]
        # DETR adds a class for "nothing here"; its successors judge each class by itself.
        exclusive = logits.shape[1] > self.model.config.num_labels
        chances = logits.softmax(1) if exclusive else logits.sigmoid()
        scores, queries = (chances[:, self.classes] * self.weights).amax(1).topk(PEAKS)
        middles, sizes = found.pred_boxes[0][queries].split(2, 1)
        edges = torch.cat([middles - sizes / 2, middles + sizes / 2], 1).clamp(0, 1)
        return torch.cat([scores[:, None], edges], 1)


def _input_size(processor: Any) -> Size:
    """A model that takes any shape is given a camera frame's."""
    size = processor.size
    if size.height:
        return size.width, size.height
    return round(size.shortest_edge * FRAME_SHAPE), size.shortest_edge


def export_detector(name: str, path: Path) -> Size:
    """`name` is a model on Hugging Face, or a folder."""
    # ONNX has no form for the assertions that Transformers puts in a traced model.
    os.environ["TRANSFORMERS_DISABLE_TORCH_CHECK"] = "1"
    processor = AutoImageProcessor.from_pretrained(name)
    graph = DetectorGraph(AutoModelForObjectDetection.from_pretrained(name), processor)
    size = _input_size(processor)
    photos = sample_photos()
    model = to_onnx(graph, {"pixels": pixels_of(photos[0], size)}, ["peaks"])
    # D-FINE makes its position table with 64-bit cosines, which ONNX Runtime lacks. The table is
    # constant, but larger than the exporter folds by itself.
    onnx.save(optimizer.optimize(model, input_size_limit=FOLDED, output_size_limit=FOLDED), path)

    exported = open_graph(path)
    with torch.no_grad():
        gaps = [exported(one, None) - graph(pixels_of(one, size))[0] for one in photos]
    # Birds with nearly equal scores may swap places, so the best is matched to its nearest row.
    drift = float(torch.stack(gaps).abs().amax(2).amin(1).max())
    print(f"Detector: best boxes and scores within {drift:.5f} of PyTorch's.")
    if not drift <= LARGEST_DRIFT:
        raise ValueError(f"The exported detector does not agree with {name}.")
    return size
