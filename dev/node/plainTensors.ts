import type { Tensor, TensorConstructor } from 'onnxruntime-common';

type Tensors = Readonly<Record<string, Tensor>>;

/** Named tensors in a form that can be sent to another thread. */
export type PlainTensors = ({ name: string } & Pick<Tensor, 'type' | 'data' | 'dims'>)[];

export const toPlain = (tensors: Tensors): PlainTensors =>
  Object.entries(tensors).map(([name, { type, data, dims }]) => ({ name, type, data, dims }));

export const fromPlain = (Made: TensorConstructor, plain: PlainTensors): Tensors =>
  Object.fromEntries(plain.map(({ name, type, data, dims }) => [name, new Made(type, data, dims)]));
