import { basename } from 'node:path';

import type { InferencePort } from '@/ports/inference';

import { createNodeInference } from '../../dev/node/inference';

/** Real inference that counts the runs of each model file. */
export function createCountingInference() {
  const runs: string[] = [];
  const open = new Set<object>();
  const inference: InferencePort = {
    async load() {
      const runtime = await createNodeInference({ threads: 2 }).load();
      async function openSession(path: string) {
        const session = await runtime.openSession(path);
        const run = session.run.bind(session);
        session.run = (feeds) => {
          runs.push(basename(path, '.onnx'));
          return run(feeds);
        };
        const release = session.release.bind(session);
        session.release = () => release().finally(() => open.delete(session));
        open.add(session);
        return session;
      }
      return { ...runtime, openSession };
    },
  };
  return {
    inference,
    timesRun: (name: string) => runs.filter((run) => run === name).length,
    openSessions: () => open.size,
    forgetRuns: () => void runs.splice(0),
  };
}
