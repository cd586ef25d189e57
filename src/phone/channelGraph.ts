// Protocol buffer fields, numbered as in onnx.proto. Every value and length here is under 128, so
// each takes one byte.
type Bytes = number[];
const integer = (field: number, value: number): Bytes => [field << 3, value];
const message = (field: number, ...parts: Bytes[]): Bytes => [
  (field << 3) | 2,
  parts.flat().length,
  ...parts.flat(),
];
const text = (field: number, value: string) => message(field, [...new TextEncoder().encode(value)]);

const MODEL = { irVersion: 1, graph: 7, opsetImport: 8 };
const OPSET = { version: 2 };
const GRAPH = { node: 1, name: 2, input: 11, output: 12 };
const NODE = { input: 1, output: 2, opType: 4, attribute: 5 };
const ATTRIBUTE = { name: 1, integer: 3 };
/** Field 20, whose number takes two bytes, with the value INT. */
const OF_TYPE_INTEGER = [0xa0, 0x01, 2];
const UINT8 = 2;
const INT32 = 6;

const tensor = (field: number, name: string, elementType: number) =>
  message(field, text(1, name), message(2, message(1, integer(1, elementType))));

/** An ONNX model of one operator: `rgb = pixels[:, order]`. */
export const CHANNEL_GRAPH = Uint8Array.from([
  ...integer(MODEL.irVersion, 8),
  ...message(MODEL.opsetImport, integer(OPSET.version, 13)),
  ...message(
    MODEL.graph,
    text(GRAPH.name, 'channels'),
    message(
      GRAPH.node,
      text(NODE.opType, 'Gather'),
      text(NODE.input, 'pixels'),
      text(NODE.input, 'order'),
      text(NODE.output, 'rgb'),
      message(
        NODE.attribute,
        text(ATTRIBUTE.name, 'axis'),
        integer(ATTRIBUTE.integer, 1),
        OF_TYPE_INTEGER,
      ),
    ),
    tensor(GRAPH.input, 'pixels', UINT8),
    tensor(GRAPH.input, 'order', INT32),
    tensor(GRAPH.output, 'rgb', UINT8),
  ),
]);
