import { parentPort, workerData } from 'node:worker_threads';

import { createBirpc } from 'birpc';
import { InferenceSession, Tensor } from 'onnxruntime-node';

import { fromPlain, toPlain, type PlainTensors } from './plainTensors';

export type ModelThread = typeof calls;

const unanswered: Int32Array = workerData;
const sessions = new Map<number, InferenceSession>();
let lastId = 0;

const calls = {
  async open(nativePath: string, threads: number): Promise<number> {
    const session = await InferenceSession.create(nativePath, {
      executionProviders: ['cpu'],
      intraOpNumThreads: threads,
      logSeverityLevel: 3,
      // Each session has its own threads. Spinning, they would take the cores from the next
      // session and from the decoding of the next photo.
      extra: { session: { intra_op: { allow_spinning: '0' } } },
    });
    sessions.set(++lastId, session);
    return lastId;
  },

  async run(id: number, feeds: PlainTensors): Promise<PlainTensors> {
    const session = sessions.get(id);
    if (!session) throw new Error('The model has been released.');
    return toPlain(await session.run(fromPlain(Tensor, feeds)));
  },

  async release(id: number): Promise<void> {
    const session = sessions.get(id);
    sessions.delete(id);
    await session?.release();
  },
};

createBirpc(calls, {
  post(message) {
    parentPort?.postMessage(message);
    Atomics.sub(unanswered, 0, 1);
    Atomics.notify(unanswered, 0);
  },
  on: (listener) => parentPort?.on('message', listener),
});
