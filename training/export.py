"""Turns a PyTorch module into an ONNX file that is fit to ship."""

from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import TensorProto, helper, numpy_helper

OPSET = 20
SMALLEST_HALVED = 4096


def _halve_weights(graph: onnx.GraphProto) -> None:
    """Stores large weights in 16 bits. The runtime widens them once, when it loads the graph."""
    for weight in graph.initializer:
        values, name = numpy_helper.to_array(weight), weight.name
        if values.dtype == np.float32 and values.size >= SMALLEST_HALVED:
            weight.CopyFrom(numpy_helper.from_array(values.astype(np.float16), f"{name}.half"))
            widen = helper.make_node("Cast", [weight.name], [name], to=TensorProto.FLOAT)
            graph.node.insert(0, widen)


def to_onnx(
    module: torch.nn.Module,
    inputs: dict[str, torch.Tensor],
    outputs: list[str],
    free_axes: dict[str, list[int]] | None = None,
) -> onnx.ModelProto:
    shapes = [
        dict.fromkeys((free_axes or {}).get(name, []), torch.export.Dim.DYNAMIC) for name in inputs
    ]
    program = torch.onnx.export(
        module.eval(),
        tuple(inputs.values()),
        input_names=list(inputs),
        output_names=outputs,
        dynamic_shapes=shapes,
        opset_version=OPSET,
        verbose=False,
    )
    assert program is not None
    model = program.model_proto
    # The exporter's notes hold stack traces, with paths on the machine that built the pack.
    for node in model.graph.node:
        node.ClearField("metadata_props")
    model.graph.ClearField("metadata_props")
    model.graph.ClearField("value_info")
    return model


def export(
    module: torch.nn.Module,
    path: Path,
    inputs: dict[str, torch.Tensor],
    outputs: list[str],
    free_axes: dict[str, list[int]] | None = None,
) -> None:
    model = to_onnx(module, inputs, outputs, free_axes)
    _halve_weights(model.graph)
    onnx.save(model, path)
