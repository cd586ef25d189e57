import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

import { createBirpc, type BirpcReturn } from 'birpc';
import { Tensor, type InferenceSession } from 'onnxruntime-common';

import type { InferencePort } from '@/ports/inference';

import type { ModelThread } from './modelThread';
import { fromPlain, toPlain } from './plainTensors';

/** The models are small: past this many threads, handing out the work costs more than it saves. */
const MOST_THREADS = 8;
const EXIT_PATIENCE_MS = 5000;

function startModelThread() {
  const unanswered = new Int32Array(new SharedArrayBuffer(4));
  const worker = new Worker(join(__dirname, 'modelThread.ts'), {
    execArgv: ['--require', require.resolve('tsx/cjs')],
    workerData: unanswered,
  });
  const thread = createBirpc<ModelThread>(
    {},
    {
      post(message) {
        worker.postMessage(message);
        Atomics.add(unanswered, 0, 1);
      },
      on: (listener) => worker.on('message', listener),
      timeout: -1,
    },
  );
  // A thread that is stopped in the middle of a model aborts the whole process.
  process.once('exit', () => {
    for (let left; (left = Atomics.load(unanswered, 0)) > 0;) {
      if (Atomics.wait(unanswered, 0, left, EXIT_PATIENCE_MS) === 'timed-out') return;
    }
  });
  let awaited = 0;

  /** The thread keeps the process alive only while it owes an answer. */
  return <Result>(call: (remote: BirpcReturn<ModelThread>) => Promise<Result>) => {
    if (awaited++ === 0) worker.ref();
    return call(thread).finally(() => --awaited === 0 && worker.unref());
  };
}

let started: ReturnType<typeof startModelThread> | undefined;

/**
 * onnxruntime-node holds up the thread that calls it, which would stall uploads, imports and
 * screens for most of every frame. So the models run on a thread of their own, as on a phone.
 */
export function createNodeInference(options: { threads?: number } = {}): InferencePort {
  const threads = options.threads ?? Math.min(availableParallelism(), MOST_THREADS);

  async function openSession(nativePath: string): Promise<InferenceSession> {
    const ask = (started ??= startModelThread());
    const id = await ask((thread) => thread.open(nativePath, threads));
    // The app uses nothing else of a session.
    return {
      run: async (feeds: InferenceSession.FeedsType) =>
        fromPlain(Tensor, await ask((thread) => thread.run(id, toPlain(feeds)))),
      release: () => ask((thread) => thread.release(id)),
    } as InferenceSession;
  }

  return { load: async () => ({ Tensor, openSession }) };
}
