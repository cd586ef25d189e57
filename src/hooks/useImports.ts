import type { ImportJob } from '@/types/import';

import { useCoreQuery } from './useCoreQuery';
import { useKeepScreenOn } from './useKeepScreenOn';

const NONE: ImportJob[] = [];

/** The imports to show. The screen stays on while one runs, since locking would suspend it. */
export function useImports(): ImportJob[] {
  const { data: jobs = NONE } = useCoreQuery(
    ['imports.current'],
    (core) => core.imports.current(),
    ['imports', 'trips'],
    { always: true },
  );
  useKeepScreenOn(jobs.some((job) => job.state === 'running'));
  return jobs;
}
