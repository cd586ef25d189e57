import { availableParallelism } from 'node:os';

import type { InferencePort } from '@/ports/inference';

/** The models are small: past this many threads, handing out the work costs more than it saves. */
const MOST_THREADS = 8;

export function createNodeInference(options: { threads?: number } = {}): InferencePort {
  const threads = options.threads ?? Math.min(availableParallelism(), MOST_THREADS);
  return {
    async load() {
      const { InferenceSession, Tensor } = await import('onnxruntime-node');
      return {
        Tensor,
        openSession: (nativePath) =>
          InferenceSession.create(nativePath, {
            executionProviders: ['cpu'],
            intraOpNumThreads: threads,
            logSeverityLevel: 3,
            // Each session has its own threads. Spinning, they would take the cores from the
            // next session and from the decoding of the next photo.
            extra: { session: { intra_op: { allow_spinning: '0' } } },
          }),
      };
    },
  };
}
