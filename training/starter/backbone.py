"""DINOv2-small as an int8 ONNX graph that takes RGB bytes at any multiple of the patch size.

The graph is written node by node, because an exported one leaves attention unfused and resizes
all position embeddings on every run.
"""

from pathlib import Path
from typing import Any

import numpy as np
import onnx
from huggingface_hub import hf_hub_download
from numpy.typing import NDArray
from onnx import TensorProto, helper, numpy_helper
from safetensors.numpy import load_file

MODEL = "facebook/dinov2-small"
PATCH = 14
WIDTH = 384
LAYERS = 12
ATTENTION_HEADS = 6
# Early tokens still say where in its patch an eye or a twig lies; late ones say what it is.
DETAIL_LAYER = 4
POSITION_GRID = 37
MEAN = np.array([0.485, 0.456, 0.406], np.float32) * 255
DEVIATION = np.array([0.229, 0.224, 0.225], np.float32) * 255
# Seven bits: x86 processors without VNNI add byte products in 16 bits, which eight would overflow.
WEIGHT_LIMIT = 63

Floats = NDArray[np.float32]


class _Graph:
    def __init__(self, weights: dict[str, Floats]) -> None:
        self.weights = weights
        self.nodes: list[onnx.NodeProto] = []
        self.constants: list[TensorProto] = []

    def constant(self, value: NDArray[Any]) -> str:
        self.constants.append(numpy_helper.from_array(value, f"c{len(self.constants)}"))
        return self.constants[-1].name

    def ints(self, *values: int) -> str:
        return self.constant(np.array(values, np.int64))

    def halved(self, value: Floats) -> str:
        """Stored in 16 bits; the runtime widens it once, when it loads the graph."""
        return self.op("Cast", self.constant(value.astype(np.float16)), to=TensorProto.FLOAT)

    def op(self, kind: str, *inputs: str, output: str = "", **attributes: Any) -> str:
        output = output or f"v{len(self.nodes)}"
        self.nodes.append(helper.make_node(kind, inputs, [output], **attributes))
        return output

    def pair(self, name: str) -> tuple[Floats, Floats]:
        return self.weights[f"{name}.weight"], self.weights[f"{name}.bias"]

    def norm(self, x: str, name: str | None = None) -> str:
        plain = np.ones(WIDTH, np.float32), np.zeros(WIDTH, np.float32)
        gain, bias = self.pair(name) if name else plain
        return self.op(
            "LayerNormalization", x, self.constant(gain), self.constant(bias), epsilon=1e-6
        )

    def linear(self, x: str, weight: Floats, bias: Floats) -> str:
        step = np.maximum(np.abs(weight).max(axis=1), 1e-12) / WEIGHT_LIMIT
        return self.op(
            "DynamicQuantizeMatMul",
            x,
            self.constant(np.round(weight.T / step).astype(np.int8)),
            self.constant(step.astype(np.float32)),
            "",
            self.constant(bias),
            domain="com.microsoft",
        )

    def add_branch(self, x: str, branch: str, dense: str, layer_scale: str) -> str:
        weight, bias = self.pair(dense)
        gain = self.weights[f"{layer_scale}.lambda1"]
        return self.op("Add", x, self.linear(branch, weight * gain[:, None], bias * gain))


def _positions(graph: _Graph, rows: str, columns: str) -> str:
    """Bicubic resizing is linear: two small matrix products do it far faster than Resize."""
    identity = graph.constant(np.eye(POSITION_GRID, dtype=np.float32))

    def resampler(count: str) -> str:
        size = graph.op("Concat", count, graph.ints(POSITION_GRID), axis=0)
        return graph.op("Resize", identity, "", "", size, mode="cubic")

    table = graph.weights["embeddings.position_embeddings"][0, 1:].reshape(POSITION_GRID, -1)
    by_row = graph.op("MatMul", resampler(rows), graph.halved(table))
    by_row = graph.op("Reshape", by_row, graph.ints(-1, POSITION_GRID, WIDTH))
    return graph.op("MatMul", resampler(columns), by_row)


def _embed(graph: _Graph) -> tuple[str, str]:
    """The token sequence, class token first, and the shape of the patch grid."""
    x = graph.op("Transpose", "pixels", perm=[0, 3, 1, 2])
    x = graph.op("Cast", x, to=TensorProto.FLOAT)
    x = graph.op("Sub", x, graph.constant(MEAN.reshape(1, 3, 1, 1)))
    kernel, bias = graph.pair("embeddings.patch_embeddings.projection")
    kernel = kernel / DEVIATION.reshape(1, 3, 1, 1)
    x = graph.op("Conv", x, graph.constant(kernel), graph.constant(bias), strides=[PATCH, PATCH])
    x = graph.op("Transpose", x, perm=[0, 2, 3, 1])
    grid = graph.op("Shape", x)
    rows, columns = (graph.op("Gather", grid, graph.ints(axis)) for axis in (1, 2))
    x = graph.op("Add", x, _positions(graph, rows, columns))
    x = graph.op("Reshape", x, graph.ints(1, -1, WIDTH))
    first_position = graph.weights["embeddings.position_embeddings"][:, :1]
    class_token = graph.constant(graph.weights["embeddings.cls_token"] + first_position)
    return graph.op("Concat", class_token, x, axis=1), grid


def _layer(graph: _Graph, x: str, name: str) -> str:
    normed = graph.norm(x, f"{name}.norm1")
    parts = [
        graph.linear(normed, *graph.pair(f"{name}.attention.attention.{part}"))
        for part in ("query", "key", "value")
    ]
    mixed = graph.op(
        "MultiHeadAttention", *parts, num_heads=ATTENTION_HEADS, domain="com.microsoft"
    )
    x = graph.add_branch(x, mixed, f"{name}.attention.output.dense", f"{name}.layer_scale1")
    hidden = graph.linear(graph.norm(x, f"{name}.norm2"), *graph.pair(f"{name}.mlp.fc1"))
    hidden = graph.op("Gelu", hidden)
    return graph.add_branch(x, hidden, f"{name}.mlp.fc2", f"{name}.layer_scale2")


def write_backbone(path: Path) -> None:
    graph = _Graph(load_file(hf_hub_download(MODEL, "model.safetensors")))
    x, grid = _embed(graph)

    def patches(sequence: str, output: str) -> None:
        rest = graph.op("Slice", sequence, graph.ints(1), graph.ints(2**31), graph.ints(1))
        graph.op("Reshape", rest, grid, output=output)

    for index in range(LAYERS):
        x = _layer(graph, x, f"encoder.layer.{index}")
        if index == DETAIL_LAYER:
            patches(graph.norm(x), "detail")
    x = graph.norm(x, "layernorm")
    patches(x, "tokens")
    graph.op("Gather", x, graph.constant(np.array(0, np.int64)), axis=1, output="summary")

    describe = helper.make_tensor_value_info
    body = helper.make_graph(
        graph.nodes,
        "backbone",
        [describe("pixels", TensorProto.UINT8, [1, "height", "width", 3])],
        [
            describe("tokens", TensorProto.FLOAT, [1, "rows", "columns", WIDTH]),
            describe("detail", TensorProto.FLOAT, [1, "rows", "columns", WIDTH]),
            describe("summary", TensorProto.FLOAT, [1, WIDTH]),
        ],
        graph.constants,
    )
    opsets = [helper.make_opsetid("", 20), helper.make_opsetid("com.microsoft", 1)]
    onnx.save(helper.make_model(body, opset_imports=opsets, ir_version=10), path)
