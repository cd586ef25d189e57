import { InferenceSession, Tensor } from 'onnxruntime-node';

type Numbers = Uint8Array | Float32Array;

/** TensorUtils.cpp takes the view's whole buffer, from its first byte. */
function asRead({ type, data, dims }: Tensor): Tensor {
  const view = data as Numbers;
  const View = view.constructor as new (...args: [ArrayBufferLike, number, number]) => Numbers;
  return new Tensor(type, new View(view.buffer, 0, view.length), dims);
}

/** onnxruntime-react-native on the Node runtime, after its cpp/ folder. */
export function createOnnx(crashes: string[]) {
  let running = 0;

  async function onThread<Result>(work: Promise<Result>): Promise<Result> {
    running += 1;
    return work
      .catch((error: Error) => Promise.reject(error.message))
      .finally(() => (running -= 1));
  }

  async function create(path: string) {
    const session = await onThread(InferenceSession.create(path, { intraOpNumThreads: 1 }));
    return {
      run(feeds: Record<string, Tensor>) {
        const read = Object.entries(feeds).map(([name, tensor]) => [name, asRead(tensor)]);
        return onThread(session.run(Object.fromEntries(read)));
      },
      async release() {
        if (running > 0) crashes.push('A session was released during a run');
        await session.release();
      },
    };
  }

  return { InferenceSession: { create }, Tensor };
}
