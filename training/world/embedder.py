"""Exports the image tower of an OpenCLIP model, such as BioCLIP 2, with 8-bit weights."""

from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import onnx
import onnxruntime
import open_clip
import torch
from onnxruntime.quantization.matmul_nbits_quantizer import MatMulNBitsQuantizer
from torch import Tensor, nn
from torch.nn import functional

from training.export import to_onnx
from training.world.pixels import Normalise, Size, open_graph, pixels_of, sample_photos

BLOCK = 128
# ONNX Runtime's name for multiplying in 8 bits too.
INT8_ARITHMETIC = 4
LEAST_AGREEMENT = 0.98


class EmbedderGraph(nn.Module):
    def __init__(self, model: Any) -> None:
        super().__init__()
        preparation = open_clip.get_model_preprocess_cfg(model)
        self.normalise = Normalise(preparation["mean"], preparation["std"])
        self.tower = model.visual

    def forward(self, pixels: Tensor) -> Tensor:
        return functional.normalize(self.tower(self.normalise(pixels)))[0]


def _fold_constants(source: Path, path: Path) -> None:
    """The exporter leaves attention's weights behind a Split, where no quantiser would see them."""
    options = onnxruntime.SessionOptions()
    options.graph_optimization_level = onnxruntime.GraphOptimizationLevel.ORT_ENABLE_BASIC
    options.optimized_model_filepath = str(path)
    # That fusion makes Gemm nodes, which the quantiser passes over too.
    onnxruntime.InferenceSession(
        source, options, ["CPUExecutionProvider"], disabled_optimizers=["MatMulAddFusion"]
    )


def _quantise(source: Path, path: Path) -> None:
    """In blocks: CLIP towers have a few huge activations, which would swamp a single scale."""
    quantiser = MatMulNBitsQuantizer(
        str(source), bits=8, block_size=BLOCK, is_symmetric=True, accuracy_level=INT8_ARITHMETIC
    )
    quantiser.process()
    quantiser.model.save_model_to_file(path)


def export_embedder(model: Any, prepare: Any, path: Path) -> Size:
    """`prepare` is the model's own preprocessing, against which the graph's is checked."""
    height, width = model.visual.image_size
    size = width, height
    photos = [photo.resize(size) for photo in sample_photos()]
    inputs = {"pixels": pixels_of(photos[0], size)}
    with TemporaryDirectory() as folder:
        plain, folded = Path(folder, "plain.onnx"), Path(folder, "folded.onnx")
        onnx.save(to_onnx(EmbedderGraph(model), inputs, ["embedding"]), plain)
        _fold_constants(plain, folded)
        _quantise(folded, path)

    exported = open_graph(path)
    with torch.no_grad():
        wanted = model.encode_image(torch.stack([prepare(one) for one in photos]), normalize=True)
    agreement = float((torch.stack([exported(one, None) for one in photos]) * wanted).sum(1).min())
    print(f"Image tower: cosine of at least {agreement:.5f} with PyTorch's embeddings.")
    if not agreement >= LEAST_AGREEMENT:
        raise ValueError("The exported image tower does not agree with its model.")
    return size
