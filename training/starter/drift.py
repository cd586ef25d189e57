"""Finds where a small patch of one frame lies in the next. It has no learned weights."""

from pathlib import Path

import onnx

from training.export import OPSET

# The patch is the kernel of a convolution: the squared difference at each place is
# sum(scene * scene) - 2 * sum(scene * patch), plus a constant.
GRAPH = """
drift (uint8[h, w, 3] before, int32[2] corner, int32[2] size, uint8[rows, columns, 3] now)
    => (float[2] place)
<
    int64[1] zero = {0}, int64[1] one = {1}, int64[1] flat = {-1}, int32[2] plane = {0, 1},
    float grey = {128}, float two = {2}
>
{
    end = Add(corner, size)
    patchBytes = Slice(before, corner, end, plane)
    %(patch)s
    %(scene)s
    squares = ReduceSumSquare(scene, one)
    patchPlane = ReduceSum(patch, one)
    window = Shape(patchPlane)
    ones = ConstantOfShape<value = float[1] {1}>(window)
    energy = Conv(squares, ones)
    products = Conv(scene, patch)
    doubled = Mul(products, two)
    differences = Sub(energy, doubled)
    listed = Reshape(differences, flat)
    best = ArgMin(listed)
    across = Shape<start = 3>(differences)
    row = Div(best, across)
    column = Mod(best, across)
    cell = Concat<axis = 0>(row, column)
    place = Cast<to = 1>(cell)
}
"""


def _planes(source: str, name: str) -> str:
    return f"""
    {name}Turned = Transpose<perm = [2, 0, 1]>({source})
    {name}Batch = Unsqueeze({name}Turned, zero)
    {name}Floats = Cast<to = 1>({name}Batch)
    {name} = Sub({name}Floats, grey)
    """


def write_drift(path: Path) -> None:
    text = GRAPH % {"patch": _planes("patchBytes", "patch"), "scene": _planes("now", "scene")}
    onnx.save(onnx.parser.parse_model(f'<ir_version: 10, opset_import: ["": {OPSET}]>{text}'), path)
