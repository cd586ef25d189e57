import type { InferenceSession, TensorConstructor } from 'onnxruntime-common';

export type InferenceRuntime = {
  /** Opens the model at a native path with the options that suit this machine. */
  openSession(nativePath: string): Promise<InferenceSession>;
  Tensor: TensorConstructor;
};

/** Loading the runtime starts native code, so it waits until there is a model to run. */
export type InferencePort = { load(): Promise<InferenceRuntime> };
