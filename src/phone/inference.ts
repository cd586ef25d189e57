import type { InferenceSession, Tensor } from 'onnxruntime-common';
import { Platform } from 'react-native';

import type { InferencePort } from '@/ports/inference';
import { createSerial, type Serial } from '@/utils/serial';

import { createBackgroundPace } from './backgroundPace';

export function createPhoneInference(): InferencePort {
  // The fast cores only: work that is shared with a slow core waits for it.
  const threads = Platform.OS === 'ios' ? 2 : 4;
  const inTurn = createSerial();
  const paced: Serial = Platform.OS === 'ios' ? createBackgroundPace(threads) : (work) => work();

  /** The library starts a thread for every call, locks nothing and rejects with bare strings. */
  const call: Serial = (work) =>
    inTurn(() => paced(work)).catch((error) => {
      throw typeof error === 'string' ? new Error(error) : error;
    });

  return {
    async load() {
      const ort = await import('onnxruntime-react-native');

      /** The library reads from the start of a buffer, wherever the view of it begins. */
      function fromBufferStart(tensor: Tensor): Tensor {
        const { type, data, dims } = tensor;
        const isOffset = ArrayBuffer.isView(data) && data.byteOffset > 0;
        return isOffset ? new ort.Tensor(type, data.slice(), dims) : tensor;
      }

      async function openSession(nativePath: string): Promise<InferenceSession> {
        const options = { executionProviders: ['cpu'], intraOpNumThreads: threads };
        const session = await call(() => ort.InferenceSession.create(nativePath, options));
        const run = session.run.bind(session);
        const release = session.release.bind(session);
        session.run = (feeds: InferenceSession.FeedsType, ...fetchesAndOptions: unknown[]) => {
          const own = Object.entries(feeds).map(([name, feed]) => [name, fromBufferStart(feed)]);
          return call(() => run(Object.fromEntries(own), ...(fetchesAndOptions as [])));
        };
        session.release = () => call(release);
        return session;
      }

      return { Tensor: ort.Tensor, openSession };
    },
  };
}
